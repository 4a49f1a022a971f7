components:
  schemas:
    AssignmentStatus: { type: string, enum: [scheduled, pooled, done, cancelled] }
    Assignment:
      type: object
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
        poolReason: { type: string }
        releasedBy: { $ref: '#/components/schemas/Id' }
        coverRecipientId: { $ref: '#/components/schemas/Id' }
        handoverNote: { type: string }
        seriesId: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
