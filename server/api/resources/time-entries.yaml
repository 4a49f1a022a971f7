components:
  schemas:
    Activity: { type: string, enum: [direct_contact, indirect_work, travel, no_show, internal] }
    TimeEntrySource: { type: string, enum: [timer, manual] }
    TimeEntry:
      type: object
      description: A running timer has no `end`.
      required: [id, userId, activity, start, breakMin, source, month, billableMinutes, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        clientFileNumber: { type: string }
        assignmentId: { $ref: '#/components/schemas/Id' }
        docId: { $ref: '#/components/schemas/Id' }
        activity: { $ref: '#/components/schemas/Activity' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        pausedAt: { $ref: '#/components/schemas/Timestamp' }
        breakMin: { type: integer }
        source: { $ref: '#/components/schemas/TimeEntrySource' }
        note: { type: string }
        month: { $ref: '#/components/schemas/Month' }
        billableMinutes: { type: integer }
        revision: { $ref: '#/components/schemas/Revision' }
