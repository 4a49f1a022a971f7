openapi: 3.0.3
info:
  title: Fallbuch
  version: 1.0.0
  description: |
    The contract between the server, the app and the web platform.

    `PUT /<collection>/{id}` creates or updates a record under an id that the caller chose. An update
    names the `revision` that it is based on; a stale one answers 409 `revision_conflict`.

    Every write accepts an `Idempotency-Key` header of up to 100 characters. A replay returns the first result.

    A record that the caller may not read answers 404. Optional fields are omitted, never null.
    Dates and timestamps lie in the years 1900 to 2199.
security:
  - accessToken: []
paths: {}
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
    apiKey: { type: http, scheme: bearer, description: The organisation's API key. }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 500 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Id: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    Date: { type: string, format: date }
    Month: { type: string, pattern: '^(19|20|21)\d\d-(0[1-9]|1[0-2])$' }
    Text: { type: string, maxLength: 2000 }
    RequiredText: { type: string, maxLength: 2000, pattern: '\S' }
    Identifier: { type: string, maxLength: 200, pattern: '\S' }
    Revision: { type: integer, minimum: 0, maximum: 2000000000 }
    NextCursor: { type: string, nullable: true }
    Entity:
      type: string
      enum:
        - absence
        - alert
        - assignment
        - calendar_item
        - client
        - contact
        - documentation
        - file_asset
        - message
        - month_statement
        - notice
        - organisation
        - service_quota
        - signature
        - task
        - thread
        - time_entry
        - user
        - vehicle
        - vehicle_booking
    Problem:
      type: object
      description: An RFC 9457 problem document. Programs branch on `code`.
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { type: string }
        detail: { type: string }
        conflictingId: { $ref: '#/components/schemas/Id' }
