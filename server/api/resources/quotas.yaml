components:
  schemas:
    QuotaPeriod: { type: string, enum: [week, month, total] }
    ServiceQuota:
      type: object
      required: [id, clientId, payerName, payerReference, legalBasis, validFrom, validUntil, quotaMinutes, quotaPeriod, billableActivities, roundingMinutes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        payerName: { type: string }
        payerReference: { type: string }
        legalBasis: { type: string }
        validFrom: { $ref: '#/components/schemas/Date' }
        validUntil: { $ref: '#/components/schemas/Date' }
        quotaMinutes: { type: integer }
        quotaPeriod: { $ref: '#/components/schemas/QuotaPeriod' }
        billableActivities: { type: array, items: { $ref: '#/components/schemas/Activity' } }
        roundingMinutes: { type: integer }
