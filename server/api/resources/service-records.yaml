paths:
  /clients/{id}/service-records/{month}:
    get:
      operationId: getServiceRecord
      summary: Returns a client's service record (Leistungsnachweis) as JSON, or as PDF or CSV if `Accept` names one. PDF and CSV are audited.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/MonthPath'
        - $ref: '#/components/parameters/Accept'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceRecord' }
            application/pdf:
              schema: { type: string, format: binary }
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /service-records/{month}:
    get:
      operationId: listServiceRecords
      summary: Summarises the service record of every client with entries in a month. Managers only.
      parameters:
        - $ref: '#/components/parameters/MonthPath'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceRecordSummaryList' }
        default: { $ref: '#/components/responses/Problem' }
  /service-records/{month}/archive:
    get:
      operationId: exportServiceRecords
      summary: Streams the same service records as a ZIP with one PDF each. Managers only. Audited.
      parameters:
        - $ref: '#/components/parameters/MonthPath'
      responses:
        '200':
          description: Success.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ServiceRecord:
      type: object
      description: '`provisional` holds until the month has ended and every statement that feeds the record is locked.'
      required:
        [
          clientId,
          clientName,
          fileNumber,
          birthDate,
          month,
          providerName,
          provisional,
          workedMinutes,
          billableMinutes,
          overQuotaMinutes,
          sections,
        ]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        clientName: { type: string }
        fileNumber: { type: string }
        birthDate: { $ref: '#/components/schemas/Date' }
        month: { $ref: '#/components/schemas/Month' }
        providerName: { type: string }
        providerAddress: { type: string }
        provisional: { type: boolean }
        workedMinutes: { type: integer }
        billableMinutes: { type: integer }
        overQuotaMinutes: { type: integer, description: The part of `billableMinutes` that exceeds a quota. }
        sections: { type: array, items: { $ref: '#/components/schemas/ServiceRecordSection' } }
    ServiceRecordSection:
      type: object
      description: One quota that the month touches. A last section without `quota` holds the entries outside every quota.
      required: [entries, periods, workedMinutes, billableMinutes, overQuotaMinutes]
      properties:
        quota: { $ref: '#/components/schemas/ServiceRecordQuota' }
        entries: { type: array, items: { $ref: '#/components/schemas/ServiceRecordEntry' } }
        periods: { type: array, items: { $ref: '#/components/schemas/ServiceRecordPeriod' } }
        workedMinutes: { type: integer }
        billableMinutes: { type: integer }
        overQuotaMinutes: { type: integer }
    ServiceRecordQuota:
      type: object
      required:
        [
          id,
          payerName,
          payerReference,
          legalBasis,
          validFrom,
          validUntil,
          quotaMinutes,
          quotaPeriod,
          roundingMinutes,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        payerName: { type: string }
        payerReference: { type: string }
        legalBasis: { type: string }
        validFrom: { $ref: '#/components/schemas/Date' }
        validUntil: { $ref: '#/components/schemas/Date' }
        quotaMinutes: { type: integer }
        quotaPeriod: { $ref: '#/components/schemas/QuotaPeriod' }
        roundingMinutes: { type: integer }
    ServiceRecordPeriod:
      type: object
      description: A week, month or whole approval that the month touches, cut to the quota's dates.
      required: [from, until, earlierMinutes, billableMinutes, remainingMinutes, overQuotaMinutes]
      properties:
        from: { $ref: '#/components/schemas/Date' }
        until: { $ref: '#/components/schemas/Date' }
        earlierMinutes: { type: integer, description: The billable minutes of this period in earlier months. }
        billableMinutes: { type: integer }
        remainingMinutes: { type: integer }
        overQuotaMinutes: { type: integer }
    ServiceRecordEntry:
      type: object
      required:
        [
          timeEntryId,
          userId,
          workerName,
          date,
          start,
          end,
          breakMin,
          activity,
          workedMinutes,
          billableMinutes,
          overQuotaMinutes,
          signatures,
          signedTimesDiffer,
        ]
      properties:
        timeEntryId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        workerName: { type: string }
        date: { $ref: '#/components/schemas/Date' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        breakMin: { type: integer }
        activity: { $ref: '#/components/schemas/Activity' }
        workedMinutes: { type: integer }
        billableMinutes: { type: integer }
        overQuotaMinutes: { type: integer }
        signatures: { type: array, items: { $ref: '#/components/schemas/ServiceRecordSignature' } }
        signedStart: { $ref: '#/components/schemas/Timestamp' }
        signedEnd: { $ref: '#/components/schemas/Timestamp' }
        signedTimesDiffer: { type: boolean }
    ServiceRecordSignature:
      type: object
      required: [signerName, signerRole, svgPath]
      properties:
        signerName: { type: string }
        signerRole: { $ref: '#/components/schemas/SignerRole' }
        svgPath: { type: string }
    ServiceRecordSummary:
      type: object
      required:
        [
          clientId,
          clientName,
          fileNumber,
          provisional,
          workedMinutes,
          billableMinutes,
          overQuotaMinutes,
          outsideQuotaMinutes,
        ]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        clientName: { type: string }
        fileNumber: { type: string }
        provisional: { type: boolean }
        workedMinutes: { type: integer }
        billableMinutes: { type: integer }
        overQuotaMinutes: { type: integer }
        outsideQuotaMinutes: { type: integer }
    ServiceRecordSummaryList:
      type: object
      description: Always complete, so `nextCursor` is null.
      required: [items, nextCursor, estimatedArchiveBytes]
      properties:
        estimatedArchiveBytes:
          {
            type: integer,
            description: 'For a progress bar, since the archive is streamed without a length.',
          }
        items: { type: array, items: { $ref: '#/components/schemas/ServiceRecordSummary' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
