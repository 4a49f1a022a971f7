paths:
  /clients/{id}/history:
    get:
      operationId: listClientHistory
      summary: Lists a client's documentation and time entries, newest first. Opening a client that one is not assigned to is audited.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    HistoryItem:
      type: object
      description: Has either `documentation` or `timeEntry`. `at` is its `occurredAt` or `start`.
      required: [id, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Timestamp' }
        documentation: { $ref: '#/components/schemas/Documentation' }
        timeEntry: { $ref: '#/components/schemas/TimeEntry' }
    HistoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HistoryItem' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
