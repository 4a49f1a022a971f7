paths:
  /clients/{id}/contacts:
    get:
      operationId: listClientContacts
      summary: Lists a client's contacts by id.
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
              schema: { $ref: '#/components/schemas/ContactList' }
        default: { $ref: '#/components/responses/Problem' }
  /contacts/{id}:
    put:
      operationId: putContact
      summary: Creates or updates a contact of a readable client.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteContact
      summary: Deletes a contact.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The caller reads no such contact any more. }
        default: { $ref: '#/components/responses/Problem' }
  /admin/contacts/{id}:
    put:
      operationId: putAdminContact
      summary: Creates or replaces a contact. `revision` is ignored.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAdminContact
      summary: Deletes a contact.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The organisation has no such contact any more. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Contact:
      type: object
      required: [id, clientId, name, relation, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        relation: { type: string }
        phone: { type: string }
        email: { type: string }
        revision: { $ref: '#/components/schemas/Revision' }
    ContactList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Contact' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ContactInput:
      type: object
      additionalProperties: false
      required: [clientId, name, relation]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/RequiredText' }
        relation: { $ref: '#/components/schemas/Text' }
        phone: { type: string, maxLength: 50, pattern: '^\+?[ ()/.-]*[0-9][0-9 ()/.-]*$' }
        email: { type: string, maxLength: 254, pattern: '^[^\s@]+@[^\s@]+\.[^\s@]+$' }
        revision: { $ref: '#/components/schemas/Revision' }
