components:
  schemas:
    Task:
      type: object
      required: [id, userId, title, done, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        dueAt: { $ref: '#/components/schemas/Timestamp' }
        clientId: { $ref: '#/components/schemas/Id' }
        done: { type: boolean }
        revision: { $ref: '#/components/schemas/Revision' }
