components:
  schemas:
    CalendarItemKind: { type: string, enum: [appointment, shift, assignment] }
    CalendarItem:
      type: object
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
        revision: { $ref: '#/components/schemas/Revision' }
