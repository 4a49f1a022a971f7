components:
  schemas:
    StatementStatus: { type: string, enum: [open, submitted, locked] }
    MonthStatement:
      type: object
      required: [id, userId, month, totalMinutes, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        month: { $ref: '#/components/schemas/Month' }
        totalMinutes: { type: integer }
        status: { $ref: '#/components/schemas/StatementStatus' }
        lockedBy: { $ref: '#/components/schemas/Id' }
