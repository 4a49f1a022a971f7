paths:
  /pool:
    get:
      operationId: listPool
      summary: Lists the pooled assignments that have not ended, by start, the caller's own releases included.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentList' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/release:
    post:
      operationId: releaseAssignment
      summary: Moves an assignment to the pool, or asks one colleague to cover it.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReleaseInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/take-back:
    post:
      operationId: takeBackAssignment
      summary: Returns a pooled assignment to its releaser.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/accept:
    post:
      operationId: acceptAssignment
      summary: Takes over a pooled assignment. The loser of a race gets 409 `assignment_already_accepted`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/decline:
    post:
      operationId: declineAssignment
      summary: Declines a cover request, which opens it to everyone.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/assign:
    post:
      operationId: assignAssignment
      summary: Gives a pooled or scheduled assignment to a user. For coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Problem' }
  /assignments/{id}/candidates:
    get:
      operationId: listAssignmentCandidates
      summary: Ranks all active users for an assignment, best first. For coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CandidateList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ReleaseInput:
      type: object
      additionalProperties: false
      description: An omitted `handoverNote` keeps the stored note, and an empty one removes it.
      required: [poolReason]
      properties:
        poolReason: { $ref: '#/components/schemas/RequiredText' }
        handoverNote: { $ref: '#/components/schemas/Text' }
        coverRecipientId: { $ref: '#/components/schemas/Id' }
    AssignInput:
      type: object
      additionalProperties: false
      description: With `onlyIfPooled`, an assignment that someone accepted meanwhile answers 409 `assignment_already_accepted`.
      required: [ownerId]
      properties:
        ownerId: { $ref: '#/components/schemas/Id' }
        onlyIfPooled: { type: boolean }
    CandidateAvailability: { type: string, enum: [free, busy, absent] }
    Candidate:
      type: object
      description: "`plannedMinutes` sums the user's assignments in the ISO week of this one."
      required: [userId, displayName, availability, knowsClient, plannedMinutes]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        availability: { $ref: '#/components/schemas/CandidateAvailability' }
        knowsClient: { type: boolean }
        plannedMinutes: { type: integer }
    CandidateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Candidate' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
