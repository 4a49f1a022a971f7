paths:
  /assignments:
    get:
      operationId: listAssignments
      summary: Lists the readable assignments that overlap a range, by start.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/PlanningFrom'
        - $ref: '#/components/parameters/PlanningUntil'
        - $ref: '#/components/parameters/PlanningUserId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentList' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}:
    get:
      operationId: getAssignment
      summary: Returns an assignment.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putAssignment
      summary: Creates or moves an assignment. Only coordinators plan for others.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/cancel:
    post:
      operationId: cancelAssignment
      summary: Cancels an assignment and revokes its grant.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/assignments/{id}:
    put:
      operationId: putAdminAssignment
      summary: Creates or replaces an assignment. Naming the user who released it does not undo the cover.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AdminAssignmentInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    PlanningFrom:
      { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/Timestamp' } }
    PlanningUntil:
      {
        name: until,
        in: query,
        required: true,
        description: Exclusive.,
        schema: { $ref: '#/components/schemas/Timestamp' },
      }
    PlanningUserId:
      {
        name: userId,
        in: query,
        description: Limits the list to one user's calendar.,
        schema: { $ref: '#/components/schemas/Id' },
      }
  schemas:
    AssignmentStatus: { type: string, enum: [scheduled, pooled, done, cancelled] }
    PoolCause: { type: string, enum: [released, absence, access_ended, planned] }
    AssignmentKind:
      type: string
      maxLength: 200
      pattern: '\S'
      description: |
        The app translates `home_visit`, `parent_meeting`, `supervised_contact`, `accompaniment`,
        `help_plan_meeting` and `other`, and shows any other text as it is. Everyone sees it in the pool.
    Assignment:
      type: object
      description: |
        A field that the caller may not read is omitted. `clientId`, `seriesId`, and the ids of other
        users go to readers of the client. `poolCause` and `poolReason` go to the releaser and
        coordinators, and `handoverNote` also to the owner. `postcode` and `town` are set in the pool.
      required: [id, start, end, kind, status, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        kind: { type: string }
        status: { $ref: '#/components/schemas/AssignmentStatus' }
        postcode: { type: string }
        town: { type: string }
        poolCause: { $ref: '#/components/schemas/PoolCause' }
        poolReason: { type: string }
        releasedBy: { $ref: '#/components/schemas/Id' }
        coverRecipientId: { $ref: '#/components/schemas/Id' }
        handoverNote: { type: string }
        seriesId: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
    AssignmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AssignmentInput:
      type: object
      additionalProperties: false
      description: |
        `ownerId`, `pooled` and `seriesId` apply on creation only. The owner defaults to the caller;
        with `pooled` a coordinator plans straight into the pool. `clientId` cannot change.
        An assignment lasts at most 31 days.
      required: [clientId, start, end, kind]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        pooled: { type: boolean }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        kind: { $ref: '#/components/schemas/AssignmentKind' }
        seriesId: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
    AdminAssignmentInput:
      type: object
      additionalProperties: false
      description: Without `ownerId`, a new assignment enters the pool and an existing one keeps its owner.
      required: [clientId, start, end, kind]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        kind: { $ref: '#/components/schemas/AssignmentKind' }
        seriesId: { $ref: '#/components/schemas/Id' }
