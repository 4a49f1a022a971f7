paths:
  /clients:
    get:
      operationId: listClients
      summary: Lists the readable clients by id.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientList' }
        default: { $ref: '#/components/responses/Problem' }
  /clients/{id}:
    get:
      operationId: getClient
      summary: Returns a client. Opening a client that one is not assigned to is audited.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/clients/{id}:
    put:
      operationId: putClient
      summary: Creates or replaces a client. Grants for covers are untouched.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClientInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ClientStatus: { type: string, enum: [active, closed] }
    Client:
      type: object
      description: '`assignedUserIds` is `permanentUserIds` plus the users who cover. `accessExpiresAt` is set when the caller reads the client only through a cover.'
      required:
        [id, orgId, fileNumber, firstName, lastName, birthDate, assignedUserIds, permanentUserIds, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        fileNumber: { type: string }
        firstName: { type: string }
        lastName: { type: string }
        birthDate: { $ref: '#/components/schemas/Date' }
        assignedUserIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        permanentUserIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        accessExpiresAt: { $ref: '#/components/schemas/Timestamp' }
        status: { $ref: '#/components/schemas/ClientStatus' }
        closedOn: { $ref: '#/components/schemas/Date' }
        street: { type: string }
        postcode: { type: string }
        town: { type: string }
        custody: { type: string }
        language: { type: string }
        safetyNote: { type: string }
    ClientList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Client' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ClientInput:
      type: object
      additionalProperties: false
      required: [fileNumber, firstName, lastName, birthDate, assignedUserIds, status]
      properties:
        fileNumber: { $ref: '#/components/schemas/Identifier' }
        firstName: { $ref: '#/components/schemas/Identifier' }
        lastName: { $ref: '#/components/schemas/Identifier' }
        birthDate: { $ref: '#/components/schemas/Date' }
        assignedUserIds: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Id' } }
        status: { $ref: '#/components/schemas/ClientStatus' }
        closedOn: { $ref: '#/components/schemas/Date' }
        street: { $ref: '#/components/schemas/Text' }
        postcode: { $ref: '#/components/schemas/Text' }
        town: { $ref: '#/components/schemas/Text' }
        custody: { $ref: '#/components/schemas/Text' }
        language: { $ref: '#/components/schemas/Text' }
        safetyNote: { $ref: '#/components/schemas/Text' }
