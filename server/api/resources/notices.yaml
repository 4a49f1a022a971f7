components:
  schemas:
    Notice:
      type: object
      required: [id, orgId, authorId, title, body, publishedAt, readBy, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        body: { type: string }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        readBy: { type: array, items: { $ref: '#/components/schemas/Id' } }
        revision: { $ref: '#/components/schemas/Revision' }
