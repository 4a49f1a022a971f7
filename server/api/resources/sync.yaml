paths:
  /sync:
    get:
      operationId: pullChanges
      summary: Returns the next page of changes to the caller's offline records. 409 `cursor_invalid` asks for a reload without a cursor.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/changes:
    get:
      operationId: pullPlatformChanges
      summary: Returns the next page of records made in the app, without messages, drafts or confidential text.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Change:
      type: object
      required: [entity, id, record]
      properties:
        entity: { $ref: '#/components/schemas/Entity' }
        id: { $ref: '#/components/schemas/Id' }
        record: { type: object, x-go-type: any, description: The schema that `entity` names. }
    Removal:
      type: object
      required: [entity, id]
      properties:
        entity: { $ref: '#/components/schemas/Entity' }
        id: { $ref: '#/components/schemas/Id' }
    ChangePage:
      type: object
      required: [changes, removals, cursor, hasMore]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/Change' } }
        removals: { type: array, items: { $ref: '#/components/schemas/Removal' } }
        cursor: { type: string }
        hasMore: { type: boolean }
    SyncPage:
      type: object
      required: [changes, removals, clientIds, threadIds, cursor, hasMore, remainingChannelCount, serverTime]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/Change' } }
        removals: { type: array, items: { $ref: '#/components/schemas/Removal' } }
        clientIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        threadIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        cursor: { type: string }
        hasMore: { type: boolean }
        remainingChannelCount:
          type: integer
          description: The clients, threads and groups of records that still have changes. It serves to show progress.
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    SocketEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [message.new, notice.new, sync.changed, user.deactivated] }
        entity: { $ref: '#/components/schemas/Entity' }
        id: { $ref: '#/components/schemas/Id' }
