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
