components:
  schemas:
    Thread:
      type: object
      required: [id, memberIds, lastMessageAt, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        memberIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        title: { type: string }
        lastMessageAt: { $ref: '#/components/schemas/Timestamp' }
        revision: { $ref: '#/components/schemas/Revision' }
    Message:
      type: object
      required: [id, threadId, senderId, text, fileIds, sentAt, readBy]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        threadId: { $ref: '#/components/schemas/Id' }
        senderId: { $ref: '#/components/schemas/Id' }
        text: { type: string }
        fileIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        sentAt: { $ref: '#/components/schemas/Timestamp' }
        readBy: { type: array, items: { $ref: '#/components/schemas/Id' } }
