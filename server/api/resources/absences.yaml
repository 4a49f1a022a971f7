paths:
  /absences:
    get:
      operationId: listAbsences
      summary: Lists the readable absences, latest start first.
      parameters:
        - { name: userId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/AbsenceStatus' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AbsenceList' }
        default: { $ref: '#/components/responses/Problem' }
  /absences/{id}:
    get:
      operationId: getAbsence
      summary: Returns an absence.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Absence' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putAbsence
      summary: Reports or changes an absence. A sick report is approved at once. Any other approved absence can only be shortened.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Absence' }
        default: { $ref: '#/components/responses/Problem' }
  /absences/{id}/approve:
    post:
      operationId: approveAbsence
      summary: Approves a request and pools the user's assignments in its range. Coordinators only.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceApproval' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Absence' }
        default: { $ref: '#/components/responses/Problem' }
  /absences/{id}/reject:
    post:
      operationId: rejectAbsence
      summary: Rejects a request. Coordinators only.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceRejection' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Absence' }
        default: { $ref: '#/components/responses/Problem' }
  /absences/{id}/cancel:
    post:
      operationId: cancelAbsence
      summary: Cancels an absence and returns its pooled assignments that nobody has taken.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Absence' }
        default: { $ref: '#/components/responses/Problem' }
  /users/{id}/vacation-balances/{year}:
    get:
      operationId: getVacationBalance
      summary: Returns a user's vacation balance for a calendar year, to that user, coordinators and the web platform.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: year, in: path, required: true, schema: { type: integer, minimum: 1900, maximum: 2199 } }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VacationBalance' }
        default: { $ref: '#/components/responses/Problem' }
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
    AbsenceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Absence' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AbsenceInput:
      type: object
      description: |
        `endDate` is the last day. `halfDayPeriod` defaults to `morning` when `halfDay` is true.
        `userId` lets a coordinator report a colleague sick; an update ignores it.
      additionalProperties: false
      required: [kind, startDate, endDate]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AbsenceKind' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        halfDay: { type: boolean }
        halfDayPeriod: { $ref: '#/components/schemas/HalfDayPeriod' }
        note: { $ref: '#/components/schemas/Text' }
        coverRecipientId: { $ref: '#/components/schemas/Id' }
        handoverNote: { $ref: '#/components/schemas/Text' }
        revision: { $ref: '#/components/schemas/Revision' }
    AbsenceApproval:
      type: object
      description: '`revision` is the one that the approver saw. A request that changed since answers `revision_conflict`.'
      additionalProperties: false
      properties:
        revision: { $ref: '#/components/schemas/Revision' }
    AbsenceRejection:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/RequiredText' }
        revision: { $ref: '#/components/schemas/Revision' }
    VacationBalance:
      type: object
      description: '`remainingDays` is `entitlementDays`, which includes the carry-over, minus approved and requested days. It can be negative.'
      required: [entitlementDays, approvedDays, requestedDays, remainingDays]
      properties:
        entitlementDays: { type: number, format: double }
        approvedDays: { type: number, format: double }
        requestedDays: { type: number, format: double }
        remainingDays: { type: number, format: double }
