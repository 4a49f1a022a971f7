paths:
  /admin/service-quotas/{id}:
    put:
      operationId: putServiceQuota
      summary: Creates or replaces a quota, and derives the billable minutes of the entries that it covers.
      description: |
        409 `quota_overlap` if another quota of the client covers one of the days. 409 `quota_locked` if the quota
        covers entries of a locked statement and the request changes its client, minutes, period, activities or
        rounding, or which locked entries it covers.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServiceQuotaInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceQuota' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteServiceQuota
      summary: Deletes a quota. 409 `quota_locked` if it covers entries of a locked statement.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    QuotaPeriod: { type: string, enum: [week, month, total] }
    ServiceQuota:
      type: object
      required:
        [
          id,
          clientId,
          payerName,
          payerReference,
          legalBasis,
          validFrom,
          validUntil,
          quotaMinutes,
          quotaPeriod,
          billableActivities,
          roundingMinutes,
          usedMinutesByMonth,
          usedMinutesByWeek,
        ]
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
        usedMinutesByMonth:
          type: object
          description: The billable minutes of all staff, by month. A month without any is omitted.
          additionalProperties: { type: integer }
        usedMinutesByWeek:
          type: object
          description: The same by the date of the week's Monday. Empty unless `quotaPeriod` is `week`.
          additionalProperties: { type: integer }
    ServiceQuotaInput:
      type: object
      additionalProperties: false
      required:
        [clientId, payerName, payerReference, legalBasis, validFrom, validUntil, quotaMinutes, quotaPeriod]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        payerName: { $ref: '#/components/schemas/Identifier' }
        payerReference: { $ref: '#/components/schemas/Identifier' }
        legalBasis: { $ref: '#/components/schemas/Identifier' }
        validFrom: { $ref: '#/components/schemas/Date' }
        validUntil: { $ref: '#/components/schemas/Date' }
        quotaMinutes: { type: integer, minimum: 1, maximum: 10000000 }
        quotaPeriod: { $ref: '#/components/schemas/QuotaPeriod' }
        billableActivities:
          type: array
          description: Defaults to `direct_contact`. `internal` is never billable.
          minItems: 1
          maxItems: 5
          items: { $ref: '#/components/schemas/Activity' }
        roundingMinutes: { type: integer, minimum: 1, maximum: 1440, default: 1 }
