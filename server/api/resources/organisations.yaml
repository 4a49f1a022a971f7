paths:
  /admin/organisation:
    put:
      operationId: putOrganisation
      summary: Replaces the organisation's settings.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganisationInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/api-key/rotate:
    post:
      operationId: rotateApiKey
      summary: Replaces the API key. The old key stops working at once.
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiKey' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    FederalState: { type: string, enum: [BB, BE, BW, BY, HB, HE, HH, MV, NI, NW, RP, SH, SL, SN, ST, TH] }
    Holiday:
      type: object
      required: [date, name]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        name: { type: string }
    ApiKey:
      type: object
      required: [apiKey]
      properties:
        apiKey: { type: string }
    Organisation:
      type: object
      description: '`holidays` lists the public holidays from 3 years ago to 10 years ahead.'
      required: [id, code, name, timeZone, federalState, extraDaysOff, holidays]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        code: { type: string }
        name: { type: string }
        timeZone: { type: string }
        federalState: { $ref: '#/components/schemas/FederalState' }
        extraDaysOff: { type: array, items: { $ref: '#/components/schemas/Date' } }
        holidays: { type: array, items: { $ref: '#/components/schemas/Holiday' } }
        street: { type: string }
        postcode: { type: string }
        town: { type: string }
    OrganisationInput:
      type: object
      additionalProperties: false
      required: [name, federalState]
      properties:
        name: { $ref: '#/components/schemas/RequiredText' }
        federalState: { $ref: '#/components/schemas/FederalState' }
        timeZone: { $ref: '#/components/schemas/Identifier' }
        extraDaysOff: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Date' } }
        street: { $ref: '#/components/schemas/Text' }
        postcode: { $ref: '#/components/schemas/Text' }
        town: { $ref: '#/components/schemas/Text' }
