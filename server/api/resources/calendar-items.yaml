paths:
  /calendar-items:
    get:
      operationId: listCalendarItems
      summary: Lists the readable calendar items that overlap a range, by start.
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
              schema: { $ref: '#/components/schemas/CalendarItemList' }
        default: { $ref: '#/components/responses/Problem' }
  /calendar-items/{id}:
    put:
      operationId: putCalendarItem
      summary: Creates or updates a calendar item. Only coordinators plan for others or change a shift that was planned for its user.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CalendarItemInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarItem' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCalendarItem
      summary: Deletes a calendar item. It also succeeds for an item that is gone.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    CalendarItemKind: { type: string, enum: [appointment, shift, assignment] }
    CalendarItem:
      type: object
      description: '`clientId` goes to readers of that client. `plannedBy` is set when another user created the item.'
      required: [id, userId, kind, title, start, end, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/CalendarItemKind' }
        title: { type: string }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        clientId: { $ref: '#/components/schemas/Id' }
        seriesId: { $ref: '#/components/schemas/Id' }
        plannedBy: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
    CalendarItemList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CalendarItem' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    CalendarItemInput:
      type: object
      additionalProperties: false
      description: |
        `userId` defaults to the caller on creation and to the stored user afterwards. `seriesId`
        applies on creation only. An item lasts at most 31 days.
      required: [kind, title, start, end]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/CalendarItemKind' }
        title: { $ref: '#/components/schemas/RequiredText' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        clientId: { $ref: '#/components/schemas/Id' }
        seriesId: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
