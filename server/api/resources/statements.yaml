paths:
  /statements:
    get:
      operationId: getStatementOverview
      summary: Returns a month's statement of every active user and of every user with entries in it. Managers only.
      parameters:
        - { name: month, in: query, required: true, schema: { $ref: '#/components/schemas/Month' } }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthStatementList' }
        default: { $ref: '#/components/responses/Problem' }
  /statements/lock:
    post:
      operationId: lockSubmittedStatements
      summary: Locks all submitted statements of a month that has ended, and returns them. Managers only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LockStatementsInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthStatementList' }
        default: { $ref: '#/components/responses/Problem' }
  /statements/{userId}/{month}:
    get:
      operationId: getStatement
      summary: Returns a statement with its entries and findings, to its owner and to managers.
      parameters:
        - $ref: '#/components/parameters/StatementUserId'
        - $ref: '#/components/parameters/MonthPath'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /statements/{userId}/{month}/submit:
    post:
      operationId: submitStatement
      summary: Submits an open statement, as its owner or a manager. 409 `timer_running` names the timer in `conflictingId`.
      parameters:
        - $ref: '#/components/parameters/StatementUserId'
        - $ref: '#/components/parameters/MonthPath'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthStatement' }
        default: { $ref: '#/components/responses/Problem' }
  /statements/{userId}/{month}/reopen:
    post:
      operationId: reopenStatement
      summary: Reopens a submitted statement and alerts its owner. Managers only.
      parameters:
        - $ref: '#/components/parameters/StatementUserId'
        - $ref: '#/components/parameters/MonthPath'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReopenStatementInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthStatement' }
        default: { $ref: '#/components/responses/Problem' }
  /statements/{userId}/{month}/lock:
    post:
      operationId: lockStatement
      summary: Locks a statement for good and mails the audit checkpoint to the managers. Managers only.
      description: 409 `invalid_status_transition` unless it is submitted, and `month_not_ended` before the month's end.
      parameters:
        - $ref: '#/components/parameters/StatementUserId'
        - $ref: '#/components/parameters/MonthPath'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthStatement' }
        default: { $ref: '#/components/responses/Problem' }
  /time-entry-exports/{month}:
    get:
      operationId: exportTimeEntries
      summary: Returns a month's finished entries as XLSX, or as CSV if `Accept` names it. Audited.
      parameters:
        - $ref: '#/components/parameters/MonthPath'
        - $ref: '#/components/parameters/Accept'
        - name: userId
          in: query
          description: Limits the export to one statement. Only a manager omits it.
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: Success.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    StatementUserId: { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    MonthPath: { name: month, in: path, required: true, schema: { $ref: '#/components/schemas/Month' } }
    Accept: { name: Accept, in: header, schema: { type: string } }
  schemas:
    StatementStatus: { type: string, enum: [open, submitted, locked] }
    MonthStatement:
      type: object
      description: A month that has no statement in the change feed is open. `reopenReason` is set from a reopening until the next submission.
      required: [id, userId, month, totalMinutes, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        month: { $ref: '#/components/schemas/Month' }
        totalMinutes: { type: integer }
        status: { $ref: '#/components/schemas/StatementStatus' }
        submittedBy: { $ref: '#/components/schemas/Id' }
        submittedAt: { $ref: '#/components/schemas/Timestamp' }
        lockedBy: { $ref: '#/components/schemas/Id' }
        lockedAt: { $ref: '#/components/schemas/Timestamp' }
        reopenReason: { type: string }
    MonthStatementList:
      type: object
      description: Always complete, so `nextCursor` is null.
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MonthStatement' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    StatementDetail:
      allOf:
        - $ref: '#/components/schemas/MonthStatement'
        - type: object
          required: [billableMinutes, entries, findings]
          properties:
            billableMinutes: { type: integer }
            entries: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
            findings: { type: array, items: { $ref: '#/components/schemas/StatementFinding' } }
    StatementFindingKind:
      type: string
      enum:
        [
          timer_running,
          documentation_missing,
          documentation_not_final,
          signature_missing,
          signed_times_differ,
          time_entry_missing,
          over_quota,
          outside_quota,
        ]
    StatementFinding:
      type: object
      description: |
        Something to check before the month is submitted. Only `timer_running` refuses a submission.
        Findings about documentation and quotas cover the clients that the caller reads.
      required: [kind, clientId, start]
      properties:
        kind: { $ref: '#/components/schemas/StatementFindingKind' }
        clientId: { $ref: '#/components/schemas/Id' }
        timeEntryId: { $ref: '#/components/schemas/Id' }
        docId: { $ref: '#/components/schemas/Id' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        minutes: { type: integer, description: The minutes over or outside the quota. }
    ReopenStatementInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/RequiredText' }
    LockStatementsInput:
      type: object
      additionalProperties: false
      required: [month]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        userIds:
          type: array
          description: Limits the lock to the statements that the manager has seen.
          maxItems: 5000
          items: { $ref: '#/components/schemas/Id' }
