components:
  schemas:
    AbsenceKind: { type: string, enum: [sick, vacation, other] }
    AbsenceStatus: { type: string, enum: [requested, approved, rejected, cancelled] }
    HalfDayPeriod: { type: string, enum: [morning, afternoon] }
    Absence:
      type: object
      required: [id, userId, kind, startDate, endDate, halfDay, status, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AbsenceKind' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        halfDay: { type: boolean }
        halfDayPeriod: { $ref: '#/components/schemas/HalfDayPeriod' }
        note: { type: string }
        status: { $ref: '#/components/schemas/AbsenceStatus' }
        decidedBy: { $ref: '#/components/schemas/Id' }
        decidedAt: { $ref: '#/components/schemas/Timestamp' }
        rejectionReason: { type: string }
        coverRecipientId: { $ref: '#/components/schemas/Id' }
        handoverNote: { type: string }
        revision: { $ref: '#/components/schemas/Revision' }
