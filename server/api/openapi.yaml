# Generated from base.yaml and resources/*.yaml. Do not edit.
openapi: 3.0.3
info:
  title: Fallbuch
  version: 1.0.0
  description: |
    The contract between the server, the app and the web platform.

    `PUT /<collection>/{id}` creates or updates a record under an id that the caller chose. An update
    names the `revision` that it is based on; a stale one answers 409 `revision_conflict`.

    Every write accepts an `Idempotency-Key` header of up to 100 characters. A replay returns the first result.

    A record that the caller may not read answers 404. Optional fields are omitted, never null.
    Dates and timestamps lie in the years 1900 to 2199.
security:
  - accessToken: []
paths:
  /absences:
    get:
      operationId: listAbsences
      summary: Lists the readable absences, latest start first.
      parameters:
        - {name: userId, in: query, schema: {$ref: '#/components/schemas/Id'}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/AbsenceStatus'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AbsenceList'}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/Absence'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: putAbsence
      summary: Reports or changes an absence. A sick report is approved at once. Any other approved absence can only be shortened.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AbsenceInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Absence'}
        default: {$ref: '#/components/responses/Problem'}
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
            schema: {$ref: '#/components/schemas/AbsenceApproval'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Absence'}
        default: {$ref: '#/components/responses/Problem'}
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
            schema: {$ref: '#/components/schemas/AbsenceRejection'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Absence'}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/Absence'}
        default: {$ref: '#/components/responses/Problem'}
  /users/{id}/vacation-balances/{year}:
    get:
      operationId: getVacationBalance
      summary: Returns a user's vacation balance for a calendar year, to that user, coordinators and the web platform.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: year, in: path, required: true, schema: {type: integer, minimum: 1900, maximum: 2199}}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VacationBalance'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a single-use code. The answer does not reveal whether the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetInput'}
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets the password with a mailed code and ends all sessions of the account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetConfirmation'}
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /auth/password:
    post:
      operationId: changePassword
      summary: Changes the password and ends the other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChange'}
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /auth/unlock:
    post:
      operationId: verifyPassword
      summary: Checks the password of the signed-in user, for the app lock.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordCheck'}
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /auth/sessions:
    get:
      operationId: listSessions
      summary: Lists the signed-in devices of the caller.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SessionList'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/sessions/{id}/revoke:
    post:
      operationId: revokeSession
      summary: Signs one of the caller's devices out and makes it delete its data.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /alerts/{id}/read:
    post:
      operationId: markAlertRead
      summary: Marks an alert as read.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /assignments:
    get:
      operationId: listAssignments
      summary: Lists the readable assignments that overlap a range, by start.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/PlanningFrom'
        - $ref: '#/components/parameters/PlanningUntil'
        - $ref: '#/components/parameters/PlanningUserId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentList'}
        default: {$ref: '#/components/responses/Problem'}
  /assignments/{id}:
    get:
      operationId: getAssignment
      summary: Returns an assignment.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: putAssignment
      summary: Creates or moves an assignment. Only coordinators plan for others.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssignmentInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
        default: {$ref: '#/components/responses/Problem'}
  /assignments/{id}/cancel:
    post:
      operationId: cancelAssignment
      summary: Cancels an assignment and revokes its grant.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
        default: {$ref: '#/components/responses/Problem'}
  /admin/assignments/{id}:
    put:
      operationId: putAdminAssignment
      summary: Creates or replaces an assignment. Naming the user who released it does not undo the cover.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AdminAssignmentInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/login:
    post:
      operationId: login
      summary: Starts a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LoginResult'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. The code of a 401 or 403 says why the session ended.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TokenPair'}
        default: {$ref: '#/components/responses/Problem'}
  /auth/logout:
    post:
      operationId: logout
      summary: Ends the session of the refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshInput'}
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /auth/ws-token:
    post:
      operationId: createSocketToken
      summary: Issues a token that opens `GET /ws?token=` for 30 seconds.
      security: [{accessToken: []}, {apiKey: []}]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SocketToken'}
        default: {$ref: '#/components/responses/Problem'}
  /calendar-items:
    get:
      operationId: listCalendarItems
      summary: Lists the readable calendar items that overlap a range, by start.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/PlanningFrom'
        - $ref: '#/components/parameters/PlanningUntil'
        - $ref: '#/components/parameters/PlanningUserId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarItemList'}
        default: {$ref: '#/components/responses/Problem'}
  /calendar-items/{id}:
    put:
      operationId: putCalendarItem
      summary: Creates or updates a calendar item. Only coordinators plan for others or change a shift that was planned for its user.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CalendarItemInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CalendarItem'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteCalendarItem
      summary: Deletes a calendar item. It also succeeds for an item that is gone.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /clients:
    get:
      operationId: listClients
      summary: Lists the readable clients by id.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ClientList'}
        default: {$ref: '#/components/responses/Problem'}
  /clients/{id}:
    get:
      operationId: getClient
      summary: Returns a client. Opening a client that one is not assigned to is audited.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Client'}
        default: {$ref: '#/components/responses/Problem'}
  /admin/clients/{id}:
    put:
      operationId: putClient
      summary: Creates or replaces a client. Grants for covers are untouched.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ClientInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Client'}
        default: {$ref: '#/components/responses/Problem'}
  /clients/{id}/contacts:
    get:
      operationId: listClientContacts
      summary: Lists a client's contacts by id.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactList'}
        default: {$ref: '#/components/responses/Problem'}
  /contacts/{id}:
    put:
      operationId: putContact
      summary: Creates or updates a contact of a readable client.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ContactInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteContact
      summary: Deletes a contact.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The caller reads no such contact any more.}
        default: {$ref: '#/components/responses/Problem'}
  /admin/contacts/{id}:
    put:
      operationId: putAdminContact
      summary: Creates or replaces a contact. `revision` is ignored.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ContactInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteAdminContact
      summary: Deletes a contact.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The organisation has no such contact any more.}
        default: {$ref: '#/components/responses/Problem'}
  /documentation/{id}:
    get:
      operationId: getDocumentation
      summary: Returns an entry.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Documentation'}
        default: {$ref: '#/components/responses/Problem'}
    put:
      operationId: putDocumentation
      summary: Creates or updates the caller's draft. Changing a covered field voids the signatures that cover it.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DocumentationInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Documentation'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteDocumentation
      summary: Deletes the caller's draft with its signatures and attachments.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /documentation/{id}/finalise:
    post:
      operationId: finaliseDocumentation
      summary: Makes an entry immutable and sets its `contentHash`. Repeating it returns the same entry.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FinaliseInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Documentation'}
        default: {$ref: '#/components/responses/Problem'}
  /documentation/{id}/acknowledge-concern:
    post:
      operationId: acknowledgeConcern
      summary: Records that a coordinator has read a child protection concern.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ConcernAcknowledgementInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Documentation'}
        default: {$ref: '#/components/responses/Problem'}
  /documentation/{id}/signatures:
    get:
      operationId: listSignatures
      summary: Lists an entry's valid, voided and inherited signatures in one page.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignatureList'}
        default: {$ref: '#/components/responses/Problem'}
  /documentation/{id}/pdf:
    get:
      operationId: getDocumentationPdf
      summary: Returns a final entry as a German PDF with its signatures, hash and the audit checkpoint.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/pdf:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
  /signatures/{id}:
    put:
      operationId: putSignature
      summary: Adds a signature to the caller's draft. It is stored as voided if `signedValues` differ from the entry.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignatureInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Signature'}
        default: {$ref: '#/components/responses/Problem'}
  /signatures/{id}/void:
    post:
      operationId: voidSignature
      summary: Voids a signature of the caller's draft.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Signature'}
        default: {$ref: '#/components/responses/Problem'}
  /files:
    post:
      operationId: uploadFile
      summary: Uploads a PDF, JPEG, PNG or HEIC file of at most 25 MiB.
      description: |
        The type is detected from the bytes. The upload is aborted after 15 s without data.
        Repeating an `id` returns the first result. An entry or message lists `id` in its `fileIds` first.
        Refusals: `file_too_large`, `unsupported_file_type`, `file_not_listed`, `documentation_final`, `upload_incomplete`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/FileUpload'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileAsset'}
        default: {$ref: '#/components/responses/Problem'}
  /files/{id}:
    get:
      operationId: downloadFile
      summary: Returns a file's bytes.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          headers:
            Content-Disposition: {required: true, schema: {type: string}}
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteFile
      summary: Deletes a file of a client or a vehicle booking, as its uploader or a coordinator.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: The caller reads no such file any more.}
        default: {$ref: '#/components/responses/Problem'}
  /clients/{id}/files:
    get:
      operationId: listClientFiles
      summary: Lists a client's readable files and attachments by id.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FileAssetList'}
        default: {$ref: '#/components/responses/Problem'}
  /vehicles/{id}:
    put:
      operationId: putVehicle
      summary: Creates or updates a vehicle, for coordinators. Retiring it cancels its upcoming bookings.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VehicleInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Vehicle'}
        default: {$ref: '#/components/responses/Problem'}
  /admin/vehicles/{id}:
    put:
      operationId: putAdminVehicle
      summary: Creates or replaces a vehicle, whatever its `revision`. Retiring it cancels its upcoming bookings.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VehicleInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Vehicle'}
        default: {$ref: '#/components/responses/Problem'}
  /vehicles/{id}/trips/{month}:
    get:
      operationId: getTripLog
      summary: Returns a vehicle's trips that began in a month, for coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: month, in: path, required: true, schema: {$ref: '#/components/schemas/Month'}}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TripLog'}
        default: {$ref: '#/components/responses/Problem'}
  /vehicles/{id}/trips/{month}/export:
    get:
      operationId: exportTripLog
      summary: Returns the same trips as an XLSX workbook in German, with the month's total. The export is audited.
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: month, in: path, required: true, schema: {$ref: '#/components/schemas/Month'}}
      responses:
        '200':
          description: Success.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
  /vehicle-bookings/{id}:
    put:
      operationId: putVehicleBooking
      summary: Books a vehicle or changes a booking. 409 `vehicle_unavailable` names the overlapping booking in `conflictingId`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VehicleBookingInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VehicleBooking'}
        default: {$ref: '#/components/responses/Problem'}
  /vehicle-bookings/{id}/cancel:
    post:
      operationId: cancelVehicleBooking
      summary: Cancels a booking, for its owner and coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VehicleBooking'}
        default: {$ref: '#/components/responses/Problem'}
  /vehicle-bookings/{id}/return:
    post:
      operationId: returnVehicleBooking
      summary: Ends a trip and frees the rest of its slot, for its owner and coordinators. A second call corrects the reading.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VehicleReturnInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VehicleBooking'}
        default: {$ref: '#/components/responses/Problem'}
  /clients/{id}/history:
    get:
      operationId: listClientHistory
      summary: Lists a client's documentation and time entries, newest first. Opening a client that one is not assigned to is audited.
      security: [{accessToken: []}, {apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HistoryList'}
        default: {$ref: '#/components/responses/Problem'}
  /threads:
    get:
      operationId: listThreads
      summary: Lists the caller's threads by id.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ThreadList'}
        default: {$ref: '#/components/responses/Problem'}
  /threads/{id}:
    put:
      operationId: putThread
      summary: Creates a thread or renames a group. If the direct thread of the two users exists, it is returned under its own id.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ThreadInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Thread'}
        default: {$ref: '#/components/responses/Problem'}
  /threads/{id}/add-members:
    post:
      operationId: addThreadMembers
      summary: Adds members to a group. They receive its whole history.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ThreadMembersInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Thread'}
        default: {$ref: '#/components/responses/Problem'}
  /threads/{id}/membership:
    delete:
      operationId: leaveThread
      summary: Removes the caller from a group.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /threads/{id}/read:
    post:
      operationId: markThreadRead
      summary: Marks the messages up to `sequence` as read. It does nothing in a thread that the caller does not read.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ThreadReadInput'}
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /threads/{id}/messages:
    get:
      operationId: listMessages
      summary: Lists a thread's messages, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageList'}
        default: {$ref: '#/components/responses/Problem'}
  /messages/{id}:
    put:
      operationId: putMessage
      summary: Sends a message. Sending it again returns the stored one; it cannot be changed.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MessageInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Problem'}
  /notices:
    get:
      operationId: listNotices
      summary: Lists the notices, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NoticeList'}
        default: {$ref: '#/components/responses/Problem'}
  /notices/{id}:
    put:
      operationId: putNotice
      summary: Posts, edits or pins a notice. Coordinators only.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NoticeInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Notice'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: withdrawNotice
      summary: Withdraws a notice. Coordinators only.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /notices/{id}/read:
    post:
      operationId: markNoticeRead
      summary: Marks a notice as read. It does nothing for a withdrawn notice.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /admin/organisation:
    put:
      operationId: putOrganisation
      summary: Replaces the organisation's settings.
      security: [{apiKey: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrganisationInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Organisation'}
        default: {$ref: '#/components/responses/Problem'}
  /admin/api-key/rotate:
    post:
      operationId: rotateApiKey
      summary: Replaces the API key. The old key stops working at once.
      security: [{apiKey: []}]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ApiKey'}
        default: {$ref: '#/components/responses/Problem'}
  /pool:
    get:
      operationId: listPool
      summary: Lists the pooled assignments that have not ended, by start, the caller's own releases included.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AssignmentList'}
        default: {$ref: '#/components/responses/Problem'}
  /assignments/{id}/release:
    post:
      operationId: releaseAssignment
      summary: Moves an assignment to the pool, or asks one colleague to cover it.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReleaseInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
        default: {$ref: '#/components/responses/Problem'}
  /assignments/{id}/take-back:
    post:
      operationId: takeBackAssignment
      summary: Returns a pooled assignment to its releaser.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
        default: {$ref: '#/components/responses/Problem'}
  /assignments/{id}/accept:
    post:
      operationId: acceptAssignment
      summary: Takes over a pooled assignment. The loser of a race gets 409 `assignment_already_accepted`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
        default: {$ref: '#/components/responses/Problem'}
  /assignments/{id}/decline:
    post:
      operationId: declineAssignment
      summary: Declines a cover request, which opens it to everyone.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
        default: {$ref: '#/components/responses/Problem'}
  /assignments/{id}/assign:
    post:
      operationId: assignAssignment
      summary: Gives a pooled or scheduled assignment to a user. For coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AssignInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Assignment'}
        default: {$ref: '#/components/responses/Problem'}
  /assignments/{id}/candidates:
    get:
      operationId: listAssignmentCandidates
      summary: Ranks all active users for an assignment, best first. For coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CandidateList'}
        default: {$ref: '#/components/responses/Problem'}
  /admin/service-quotas/{id}:
    put:
      operationId: putServiceQuota
      summary: Creates or replaces a quota, and derives the billable minutes of the entries that it covers.
      description: |
        409 `quota_overlap` if another quota of the client covers one of the days. 409 `quota_locked` if the quota
        covers entries of a locked statement and the request changes its client, minutes, period, activities or
        rounding, or which locked entries it covers.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ServiceQuotaInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ServiceQuota'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteServiceQuota
      summary: Deletes a quota. 409 `quota_locked` if it covers entries of a locked statement.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/ServiceRecord'}
            application/pdf:
              schema: {type: string, format: binary}
            text/csv:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/ServiceRecordSummaryList'}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
  /staff:
    get:
      operationId: listStaff
      summary: Lists the active users by id, with their status now and their minutes this month. Coordinators only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StaffList'}
        default: {$ref: '#/components/responses/Problem'}
  /statements:
    get:
      operationId: getStatementOverview
      summary: Returns a month's statement of every active user and of every user with entries in it. Managers only.
      parameters:
        - {name: month, in: query, required: true, schema: {$ref: '#/components/schemas/Month'}}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MonthStatementList'}
        default: {$ref: '#/components/responses/Problem'}
  /statements/lock:
    post:
      operationId: lockSubmittedStatements
      summary: Locks all submitted statements of a month that has ended, and returns them. Managers only.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LockStatementsInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MonthStatementList'}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/StatementDetail'}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/MonthStatement'}
        default: {$ref: '#/components/responses/Problem'}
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
            schema: {$ref: '#/components/schemas/ReopenStatementInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MonthStatement'}
        default: {$ref: '#/components/responses/Problem'}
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
              schema: {$ref: '#/components/schemas/MonthStatement'}
        default: {$ref: '#/components/responses/Problem'}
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
          schema: {$ref: '#/components/schemas/Id'}
      responses:
        '200':
          description: Success.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: {type: string, format: binary}
            text/csv:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}
  /sync:
    get:
      operationId: pullChanges
      summary: Returns the next page of changes to the caller's offline records. 409 `cursor_invalid` asks for a reload without a cursor.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SyncPage'}
        default: {$ref: '#/components/responses/Problem'}
  /admin/changes:
    get:
      operationId: pullPlatformChanges
      summary: Returns the next page of records made in the app, without messages, drafts or confidential text.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChangePage'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}:
    put:
      operationId: putTask
      summary: Creates or updates a task. Only coordinators assign one to somebody else.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteTask
      summary: Deletes a task, for its assignee and coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/complete:
    post:
      operationId: completeTask
      summary: Marks a task as done.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /tasks/{id}/reopen:
    post:
      operationId: reopenTask
      summary: Marks a task as open.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
  /time-entries:
    get:
      operationId: listTimeEntries
      summary: Lists one user's time entries of a month by start.
      parameters:
        - {name: month, in: query, required: true, schema: {$ref: '#/components/schemas/Month'}}
        - name: userId
          in: query
          description: Defaults to the caller. Only a manager names another user.
          schema: {$ref: '#/components/schemas/Id'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntryList'}
        default: {$ref: '#/components/responses/Problem'}
  /time-entries/{id}:
    put:
      operationId: putTimeEntry
      summary: Creates or updates one of the caller's time entries.
      description: |
        The refusals, in the order of their checks: `statement_not_open`, `invalid_time_range`, `invalid_break`,
        `duration_too_long`, `entry_spans_midnight`, `start_date_in_future`, `timer_already_running`,
        `time_entry_overlap`, `client_required`, `invalid_activity`, `client_closed`.
        `timer_already_running` and `time_entry_overlap` name the other entry in `conflictingId`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TimeEntryInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TimeEntry'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteTimeEntry
      summary: Deletes one of the caller's time entries in an open month.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Success.}
        default: {$ref: '#/components/responses/Problem'}
  /admin/users/{id}:
    put:
      operationId: putUser
      summary: Creates or updates a user. An omitted optional field keeps its value.
      security: [{apiKey: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserInput'}
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
components:
  securitySchemes:
    accessToken: {type: http, scheme: bearer, bearerFormat: JWT}
    apiKey: {type: http, scheme: bearer, description: The organisation's API key.}
  parameters:
    Id: {name: id, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    Cursor: {name: cursor, in: query, schema: {type: string, maxLength: 500}}
    Limit: {name: limit, in: query, schema: {type: integer, minimum: 1, maximum: 200, default: 50}}
    PlanningFrom: {name: from, in: query, required: true, schema: {$ref: '#/components/schemas/Timestamp'}}
    PlanningUntil: {name: until, in: query, required: true, description: Exclusive., schema: {$ref: '#/components/schemas/Timestamp'}}
    PlanningUserId: {name: userId, in: query, description: Limits the list to one user's calendar., schema: {$ref: '#/components/schemas/Id'}}
    StatementUserId: {name: userId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    MonthPath: {name: month, in: path, required: true, schema: {$ref: '#/components/schemas/Month'}}
    Accept: {name: Accept, in: header, schema: {type: string}}
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
  schemas:
    Id: {type: string, format: uuid}
    Timestamp: {type: string, format: date-time}
    Date: {type: string, format: date}
    Month: {type: string, pattern: '^(19|20|21)\d\d-(0[1-9]|1[0-2])$'}
    Text: {type: string, maxLength: 2000}
    RequiredText: {type: string, maxLength: 2000, pattern: '\S'}
    Identifier: {type: string, maxLength: 200, pattern: '\S'}
    Revision: {type: integer, minimum: 0, maximum: 2000000000}
    NextCursor: {type: string, nullable: true}
    Entity:
      type: string
      enum:
        - absence
        - alert
        - assignment
        - calendar_item
        - client
        - contact
        - documentation
        - file_asset
        - message
        - month_statement
        - notice
        - organisation
        - service_quota
        - signature
        - task
        - thread
        - time_entry
        - user
        - vehicle
        - vehicle_booking
    Problem:
      type: object
      description: An RFC 9457 problem document. Programs branch on `code`.
      required: [status, title, code, detail]
      properties:
        status: {type: integer}
        title: {type: string}
        code: {type: string}
        detail: {type: string}
        conflictingId: {$ref: '#/components/schemas/Id'}
    AbsenceKind: {type: string, enum: [sick, vacation, other]}
    AbsenceStatus: {type: string, enum: [requested, approved, rejected, cancelled]}
    HalfDayPeriod: {type: string, enum: [morning, afternoon]}
    Absence:
      type: object
      required: [id, userId, kind, startDate, endDate, halfDay, status, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        userId: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/AbsenceKind'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        halfDay: {type: boolean}
        halfDayPeriod: {$ref: '#/components/schemas/HalfDayPeriod'}
        note: {type: string}
        status: {$ref: '#/components/schemas/AbsenceStatus'}
        decidedBy: {$ref: '#/components/schemas/Id'}
        decidedAt: {$ref: '#/components/schemas/Timestamp'}
        rejectionReason: {type: string}
        coverRecipientId: {$ref: '#/components/schemas/Id'}
        handoverNote: {type: string}
        revision: {$ref: '#/components/schemas/Revision'}
    AbsenceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Absence'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    AbsenceInput:
      type: object
      description: |
        `endDate` is the last day. `halfDayPeriod` defaults to `morning` when `halfDay` is true.
        `userId` lets a coordinator report a colleague sick; an update ignores it.
      additionalProperties: false
      required: [kind, startDate, endDate]
      properties:
        userId: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/AbsenceKind'}
        startDate: {$ref: '#/components/schemas/Date'}
        endDate: {$ref: '#/components/schemas/Date'}
        halfDay: {type: boolean}
        halfDayPeriod: {$ref: '#/components/schemas/HalfDayPeriod'}
        note: {$ref: '#/components/schemas/Text'}
        coverRecipientId: {$ref: '#/components/schemas/Id'}
        handoverNote: {$ref: '#/components/schemas/Text'}
        revision: {$ref: '#/components/schemas/Revision'}
    AbsenceApproval:
      type: object
      description: '`revision` is the one that the approver saw. A request that changed since answers `revision_conflict`.'
      additionalProperties: false
      properties:
        revision: {$ref: '#/components/schemas/Revision'}
    AbsenceRejection:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: {$ref: '#/components/schemas/RequiredText'}
        revision: {$ref: '#/components/schemas/Revision'}
    VacationBalance:
      type: object
      description: '`remainingDays` is `entitlementDays`, which includes the carry-over, minus approved and requested days. It can be negative.'
      required: [entitlementDays, approvedDays, requestedDays, remainingDays]
      properties:
        entitlementDays: {type: number, format: double}
        approvedDays: {type: number, format: double}
        requestedDays: {type: number, format: double}
        remainingDays: {type: number, format: double}
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [organisationCode, username]
      properties:
        organisationCode: {$ref: '#/components/schemas/Identifier'}
        username: {$ref: '#/components/schemas/Identifier'}
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [organisationCode, username, code, newPassword]
      properties:
        organisationCode: {$ref: '#/components/schemas/Identifier'}
        username: {$ref: '#/components/schemas/Identifier'}
        code: {$ref: '#/components/schemas/Identifier'}
        newPassword: {$ref: '#/components/schemas/Password'}
    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: {$ref: '#/components/schemas/Password'}
        newPassword: {$ref: '#/components/schemas/Password'}
    PasswordCheck:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: {$ref: '#/components/schemas/Password'}
    Session:
      type: object
      required: [id, deviceName, createdAt, lastUsedAt, current]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        deviceName: {type: string}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        lastUsedAt: {$ref: '#/components/schemas/Timestamp'}
        current: {type: boolean}
    SessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Session'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    AlertKind: {type: string, enum: [absence_decided, absence_requested, assignment_assigned, booking_cancelled, concern_raised, cover_requested, pool_starting_soon, statement_due, statement_reopened, task_assigned]}
    Alert:
      type: object
      required: [id, userId, kind, entity, recordId, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        userId: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/AlertKind'}
        entity: {$ref: '#/components/schemas/Entity'}
        recordId: {$ref: '#/components/schemas/Id'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        readAt: {$ref: '#/components/schemas/Timestamp'}
    AssignmentStatus: {type: string, enum: [scheduled, pooled, done, cancelled]}
    PoolCause: {type: string, enum: [released, absence, access_ended, planned]}
    AssignmentKind:
      type: string
      maxLength: 200
      pattern: '\S'
      description: |
        The app translates `home_visit`, `parent_meeting`, `supervised_contact`, `accompaniment`,
        `help_plan_meeting` and `other`, and shows any other text as it is. Everyone sees it in the pool.
    Assignment:
      type: object
      description: |
        A field that the caller may not read is omitted. `clientId`, `seriesId`, and the ids of other
        users go to readers of the client. `poolCause` and `poolReason` go to the releaser and
        coordinators, and `handoverNote` also to the owner. `postcode` and `town` are set in the pool.
      required: [id, start, end, kind, status, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientId: {$ref: '#/components/schemas/Id'}
        ownerId: {$ref: '#/components/schemas/Id'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        kind: {type: string}
        status: {$ref: '#/components/schemas/AssignmentStatus'}
        postcode: {type: string}
        town: {type: string}
        poolCause: {$ref: '#/components/schemas/PoolCause'}
        poolReason: {type: string}
        releasedBy: {$ref: '#/components/schemas/Id'}
        coverRecipientId: {$ref: '#/components/schemas/Id'}
        handoverNote: {type: string}
        seriesId: {$ref: '#/components/schemas/Id'}
        revision: {$ref: '#/components/schemas/Revision'}
    AssignmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Assignment'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    AssignmentInput:
      type: object
      additionalProperties: false
      description: |
        `ownerId`, `pooled` and `seriesId` apply on creation only. The owner defaults to the caller;
        with `pooled` a coordinator plans straight into the pool. `clientId` cannot change.
        An assignment lasts at most 31 days.
      required: [clientId, start, end, kind]
      properties:
        clientId: {$ref: '#/components/schemas/Id'}
        ownerId: {$ref: '#/components/schemas/Id'}
        pooled: {type: boolean}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        kind: {$ref: '#/components/schemas/AssignmentKind'}
        seriesId: {$ref: '#/components/schemas/Id'}
        revision: {$ref: '#/components/schemas/Revision'}
    AdminAssignmentInput:
      type: object
      additionalProperties: false
      description: Without `ownerId`, a new assignment enters the pool and an existing one keeps its owner.
      required: [clientId, start, end, kind]
      properties:
        clientId: {$ref: '#/components/schemas/Id'}
        ownerId: {$ref: '#/components/schemas/Id'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        kind: {$ref: '#/components/schemas/AssignmentKind'}
        seriesId: {$ref: '#/components/schemas/Id'}
    Password: {type: string, maxLength: 2000, description: 12 characters to 72 bytes.}
    LoginInput:
      type: object
      additionalProperties: false
      required: [organisationCode, username, password]
      properties:
        organisationCode: {$ref: '#/components/schemas/Identifier'}
        username: {$ref: '#/components/schemas/Identifier'}
        password: {$ref: '#/components/schemas/Password'}
        deviceName: {$ref: '#/components/schemas/Identifier'}
    LoginResult:
      type: object
      required: [accessToken, refreshToken, user, organisation]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
        user: {$ref: '#/components/schemas/User'}
        organisation: {$ref: '#/components/schemas/Organisation'}
    RefreshInput:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: {$ref: '#/components/schemas/Identifier'}
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
    SocketToken:
      type: object
      required: [token]
      properties:
        token: {type: string}
    CalendarItemKind: {type: string, enum: [appointment, shift, assignment]}
    CalendarItem:
      type: object
      description: '`clientId` goes to readers of that client. `plannedBy` is set when another user created the item.'
      required: [id, userId, kind, title, start, end, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        userId: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/CalendarItemKind'}
        title: {type: string}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        clientId: {$ref: '#/components/schemas/Id'}
        seriesId: {$ref: '#/components/schemas/Id'}
        plannedBy: {$ref: '#/components/schemas/Id'}
        revision: {$ref: '#/components/schemas/Revision'}
    CalendarItemList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CalendarItem'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    CalendarItemInput:
      type: object
      additionalProperties: false
      description: |
        `userId` defaults to the caller on creation and to the stored user afterwards. `seriesId`
        applies on creation only. An item lasts at most 31 days.
      required: [kind, title, start, end]
      properties:
        userId: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/CalendarItemKind'}
        title: {$ref: '#/components/schemas/RequiredText'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        clientId: {$ref: '#/components/schemas/Id'}
        seriesId: {$ref: '#/components/schemas/Id'}
        revision: {$ref: '#/components/schemas/Revision'}
    ClientStatus: {type: string, enum: [active, closed]}
    Client:
      type: object
      description: '`assignedUserIds` is `permanentUserIds` plus the users who cover. `accessExpiresAt` is set when the caller reads the client only through a cover.'
      required: [id, orgId, fileNumber, firstName, lastName, birthDate, assignedUserIds, permanentUserIds, status]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        orgId: {$ref: '#/components/schemas/Id'}
        fileNumber: {type: string}
        firstName: {type: string}
        lastName: {type: string}
        birthDate: {$ref: '#/components/schemas/Date'}
        assignedUserIds: {type: array, items: {$ref: '#/components/schemas/Id'}}
        permanentUserIds: {type: array, items: {$ref: '#/components/schemas/Id'}}
        accessExpiresAt: {$ref: '#/components/schemas/Timestamp'}
        status: {$ref: '#/components/schemas/ClientStatus'}
        closedOn: {$ref: '#/components/schemas/Date'}
        street: {type: string}
        postcode: {type: string}
        town: {type: string}
        custody: {type: string}
        language: {type: string}
        safetyNote: {type: string}
    ClientList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Client'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    ClientInput:
      type: object
      additionalProperties: false
      required: [fileNumber, firstName, lastName, birthDate, assignedUserIds, status]
      properties:
        fileNumber: {$ref: '#/components/schemas/Identifier'}
        firstName: {$ref: '#/components/schemas/Identifier'}
        lastName: {$ref: '#/components/schemas/Identifier'}
        birthDate: {$ref: '#/components/schemas/Date'}
        assignedUserIds: {type: array, maxItems: 200, items: {$ref: '#/components/schemas/Id'}}
        status: {$ref: '#/components/schemas/ClientStatus'}
        closedOn: {$ref: '#/components/schemas/Date'}
        street: {$ref: '#/components/schemas/Text'}
        postcode: {$ref: '#/components/schemas/Text'}
        town: {$ref: '#/components/schemas/Text'}
        custody: {$ref: '#/components/schemas/Text'}
        language: {$ref: '#/components/schemas/Text'}
        safetyNote: {$ref: '#/components/schemas/Text'}
    Contact:
      type: object
      required: [id, clientId, name, relation, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        relation: {type: string}
        phone: {type: string}
        email: {type: string}
        revision: {$ref: '#/components/schemas/Revision'}
    ContactList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Contact'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    ContactInput:
      type: object
      additionalProperties: false
      required: [clientId, name, relation]
      properties:
        clientId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/RequiredText'}
        relation: {$ref: '#/components/schemas/Text'}
        phone: {type: string, maxLength: 50, pattern: '^\+?[ ()/.-]*[0-9][0-9 ()/.-]*$'}
        email: {type: string, maxLength: 254, pattern: '^[^\s@]+@[^\s@]+\.[^\s@]+$'}
        revision: {$ref: '#/components/schemas/Revision'}
    DocumentationType: {type: string, enum: [home_visit, parent_meeting, assignment, other]}
    DocumentationStatus: {type: string, enum: [draft, signed, final]}
    SignerRole: {type: string, enum: [parent, guardian, client, other]}
    SignatureScope: {type: string, enum: [attendance, content]}
    Documentation:
      type: object
      description: |
        `participants`, `bodyHtml`, `fileIds` and `correctionReason` are omitted for a caller who may not read the text.
        `signatureIds` lists the entry's valid signatures in the order in which `contentHash` takes them.
        `inheritedSignatureIds` lists the attendance signatures of earlier versions that count for a correction.
        `originalId` is the id of version 1, and is omitted on version 1.
      required: [id, clientId, authorId, type, occurredAt, status, signatureIds, inheritedSignatureIds, version, confidential, childProtectionConcern, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientId: {$ref: '#/components/schemas/Id'}
        assignmentId: {$ref: '#/components/schemas/Id'}
        authorId: {$ref: '#/components/schemas/Id'}
        type: {$ref: '#/components/schemas/DocumentationType'}
        occurredAt: {$ref: '#/components/schemas/Timestamp'}
        endedAt: {$ref: '#/components/schemas/Timestamp'}
        participants: {type: string}
        bodyHtml: {type: string}
        fileIds: {type: array, items: {$ref: '#/components/schemas/Id'}}
        status: {$ref: '#/components/schemas/DocumentationStatus'}
        signatureIds: {type: array, items: {$ref: '#/components/schemas/Id'}}
        inheritedSignatureIds: {type: array, items: {$ref: '#/components/schemas/Id'}}
        finalizedAt: {$ref: '#/components/schemas/Timestamp'}
        contentHash: {type: string}
        version: {type: integer}
        supersedesId: {$ref: '#/components/schemas/Id'}
        originalId: {$ref: '#/components/schemas/Id'}
        correctionReason: {type: string}
        confidential: {type: boolean}
        childProtectionConcern: {type: boolean}
        concernSummary: {type: string}
        concernAcknowledgedAt: {$ref: '#/components/schemas/Timestamp'}
        concernAcknowledgedBy: {$ref: '#/components/schemas/Id'}
        revision: {$ref: '#/components/schemas/Revision'}
    Signature:
      type: object
      required: [id, docId, clientId, signerName, signerRole, svgPath, signedAt, signatureScope]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        docId: {$ref: '#/components/schemas/Id'}
        clientId: {$ref: '#/components/schemas/Id'}
        signerName: {type: string}
        signerRole: {$ref: '#/components/schemas/SignerRole'}
        svgPath: {type: string}
        signedAt: {$ref: '#/components/schemas/Timestamp'}
        signatureScope: {$ref: '#/components/schemas/SignatureScope'}
        voidedAt: {$ref: '#/components/schemas/Timestamp'}
    SignatureList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Signature'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    BodyHtml:
      type: string
      maxLength: 200000
      description: The server keeps `p br b strong i em u h2 h3 ul ol li` and removes every other tag and all attributes.
    AttachmentIds: {type: array, maxItems: 50, uniqueItems: true, items: {$ref: '#/components/schemas/Id'}}
    DocumentationInput:
      type: object
      additionalProperties: false
      description: '`clientId` and `supersedesId` cannot change. Timestamps are truncated to the second.'
      required: [clientId, type, occurredAt, participants, bodyHtml]
      properties:
        clientId: {$ref: '#/components/schemas/Id'}
        assignmentId: {$ref: '#/components/schemas/Id'}
        type: {$ref: '#/components/schemas/DocumentationType'}
        occurredAt: {$ref: '#/components/schemas/Timestamp'}
        endedAt: {$ref: '#/components/schemas/Timestamp'}
        participants: {$ref: '#/components/schemas/Text'}
        bodyHtml: {$ref: '#/components/schemas/BodyHtml'}
        fileIds: {$ref: '#/components/schemas/AttachmentIds'}
        supersedesId: {$ref: '#/components/schemas/Id'}
        correctionReason: {$ref: '#/components/schemas/Text'}
        confidential: {type: boolean}
        childProtectionConcern: {type: boolean}
        concernSummary: {$ref: '#/components/schemas/Text'}
        revision: {$ref: '#/components/schemas/Revision'}
    FinaliseInput:
      type: object
      additionalProperties: false
      description: The revision, valid signatures and attachments that the user saw. An omitted list is empty.
      required: [revision]
      properties:
        revision: {$ref: '#/components/schemas/Revision'}
        signatureIds: {type: array, maxItems: 200, items: {$ref: '#/components/schemas/Id'}}
        fileIds: {$ref: '#/components/schemas/AttachmentIds'}
    ConcernAcknowledgementInput:
      type: object
      additionalProperties: false
      description: '`concernSummary` is the wording that the coordinator read.'
      required: [concernSummary]
      properties:
        concernSummary: {$ref: '#/components/schemas/Text'}
    SignedValues:
      type: object
      additionalProperties: false
      description: What the signer saw. Only scope `content` covers `participants`, `bodyHtml` and `fileIds`.
      required: [type, occurredAt]
      properties:
        clientId: {$ref: '#/components/schemas/Id'}
        authorId: {$ref: '#/components/schemas/Id'}
        type: {$ref: '#/components/schemas/DocumentationType'}
        occurredAt: {$ref: '#/components/schemas/Timestamp'}
        endedAt: {$ref: '#/components/schemas/Timestamp'}
        participants: {$ref: '#/components/schemas/Text'}
        bodyHtml: {$ref: '#/components/schemas/BodyHtml'}
        fileIds: {$ref: '#/components/schemas/AttachmentIds'}
    SignatureInput:
      type: object
      additionalProperties: false
      required: [docId, signerName, signerRole, svgPath, signedAt]
      properties:
        docId: {$ref: '#/components/schemas/Id'}
        signerName: {$ref: '#/components/schemas/RequiredText'}
        signerRole: {$ref: '#/components/schemas/SignerRole'}
        svgPath:
          type: string
          maxLength: 50000
          description: '`M` and `L` commands with integer coordinates in a 600 × 300 view box.'
        signedAt: {$ref: '#/components/schemas/Timestamp'}
        signatureScope: {$ref: '#/components/schemas/SignatureScope'}
        signedValues: {$ref: '#/components/schemas/SignedValues'}
    UploadState: {type: string, enum: [queued, uploading, done, failed]}
    FileUpload:
      type: object
      description: Takes exactly one of the four parent ids. `file` is the last part; `name` overrides its file name.
      required: [id, file]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientId: {$ref: '#/components/schemas/Id'}
        docId: {$ref: '#/components/schemas/Id'}
        messageId: {$ref: '#/components/schemas/Id'}
        vehicleBookingId: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Text'}
        file: {type: string, format: binary}
    FileAsset:
      type: object
      description: An attachment of documentation also has `clientId`, and one of a message `threadId`.
      required: [id, name, storageKey, mime, sizeBytes, sha256, uploadedBy, createdAt, uploadState]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientId: {$ref: '#/components/schemas/Id'}
        docId: {$ref: '#/components/schemas/Id'}
        messageId: {$ref: '#/components/schemas/Id'}
        threadId: {$ref: '#/components/schemas/Id'}
        vehicleBookingId: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        storageKey: {type: string}
        mime: {type: string}
        sizeBytes: {type: integer}
        sha256: {type: string}
        uploadedBy: {$ref: '#/components/schemas/Id'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        uploadState: {$ref: '#/components/schemas/UploadState'}
    FileAssetList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/FileAsset'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    VehicleEquipment: {type: string, enum: [automatic, child_seat, electric]}
    VehicleBookingStatus: {type: string, enum: [booked, cancelled]}
    VehicleBookingKind: {type: string, enum: [maintenance, trip]}
    BookingCancellationReason: {type: string, enum: [coordinator, maintenance, vehicle_retired]}
    OdometerKm: {type: integer, minimum: 0, maximum: 9999999}
    Vehicle:
      type: object
      description: '`odometerKm` is the latest reading, or `initialOdometerKm` before the first return.'
      required: [id, orgId, label, plate, seats, active, equipment, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        orgId: {$ref: '#/components/schemas/Id'}
        label: {type: string}
        plate: {type: string}
        seats: {type: integer}
        active: {type: boolean}
        location: {type: string}
        equipment: {type: array, items: {$ref: '#/components/schemas/VehicleEquipment'}}
        nextInspectionOn: {$ref: '#/components/schemas/Date'}
        initialOdometerKm: {$ref: '#/components/schemas/OdometerKm'}
        odometerKm: {$ref: '#/components/schemas/OdometerKm'}
        revision: {$ref: '#/components/schemas/Revision'}
    VehicleInput:
      type: object
      additionalProperties: false
      required: [label, plate, seats, active]
      properties:
        label: {$ref: '#/components/schemas/Identifier'}
        plate: {$ref: '#/components/schemas/Identifier'}
        seats: {type: integer, minimum: 1, maximum: 99}
        active: {type: boolean}
        location: {$ref: '#/components/schemas/Text'}
        equipment: {type: array, maxItems: 3, uniqueItems: true, items: {$ref: '#/components/schemas/VehicleEquipment'}}
        nextInspectionOn: {$ref: '#/components/schemas/Date'}
        initialOdometerKm: {$ref: '#/components/schemas/OdometerKm'}
        revision: {$ref: '#/components/schemas/Revision'}
    VehicleBooking:
      type: object
      description: |
        Only the owner and coordinators receive `purpose`, `assignmentId`, `calendarItemId` and `damageNote`.
        `cancellationReason` is set when somebody other than the owner cancelled the booking. With the
        status `booked`, a maintenance block cancelled the rest of a trip that had begun.
      required: [id, vehicleId, userId, kind, start, end, status, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        vehicleId: {$ref: '#/components/schemas/Id'}
        userId: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/VehicleBookingKind'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        purpose: {type: string}
        status: {$ref: '#/components/schemas/VehicleBookingStatus'}
        cancellationReason: {$ref: '#/components/schemas/BookingCancellationReason'}
        assignmentId: {$ref: '#/components/schemas/Id'}
        calendarItemId: {$ref: '#/components/schemas/Id'}
        returnedAt: {$ref: '#/components/schemas/Timestamp'}
        odometerKm: {$ref: '#/components/schemas/OdometerKm'}
        damageNote: {type: string}
        revision: {$ref: '#/components/schemas/Revision'}
    VehicleBookingInput:
      type: object
      description: |
        `kind` defaults to `trip` and is ignored in an update. A trip lasts at most 7 days. A `maintenance`
        block is for coordinators, has no such limit, and cancels the open trips that it overlaps.
      additionalProperties: false
      required: [vehicleId, start, end, purpose]
      properties:
        vehicleId: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/VehicleBookingKind'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        purpose: {$ref: '#/components/schemas/RequiredText'}
        assignmentId: {$ref: '#/components/schemas/Id'}
        calendarItemId: {$ref: '#/components/schemas/Id'}
        revision: {$ref: '#/components/schemas/Revision'}
    VehicleReturnInput:
      type: object
      description: '`returnedAt` defaults to now. A `damageNote` becomes a task for the coordinators.'
      additionalProperties: false
      required: [odometerKm]
      properties:
        odometerKm: {$ref: '#/components/schemas/OdometerKm'}
        returnedAt: {$ref: '#/components/schemas/Timestamp'}
        damageNote: {$ref: '#/components/schemas/RequiredText'}
    Trip:
      type: object
      description: '`distanceKm` is counted from the previous reading, so it includes earlier trips that have none.'
      required: [bookingId, driverName, start, end, purpose]
      properties:
        bookingId: {$ref: '#/components/schemas/Id'}
        driverName: {type: string}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        purpose: {type: string}
        previousOdometerKm: {$ref: '#/components/schemas/OdometerKm'}
        odometerKm: {$ref: '#/components/schemas/OdometerKm'}
        distanceKm: {type: integer}
        damageNote: {type: string}
    TripLog:
      type: object
      required: [vehicle, month, trips, totalKm]
      properties:
        vehicle: {$ref: '#/components/schemas/Vehicle'}
        month: {$ref: '#/components/schemas/Month'}
        trips: {type: array, items: {$ref: '#/components/schemas/Trip'}}
        totalKm: {type: integer}
    HistoryItem:
      type: object
      description: Has either `documentation` or `timeEntry`. `at` is its `occurredAt` or `start`.
      required: [id, at]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        at: {$ref: '#/components/schemas/Timestamp'}
        documentation: {$ref: '#/components/schemas/Documentation'}
        timeEntry: {$ref: '#/components/schemas/TimeEntry'}
    HistoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/HistoryItem'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    ThreadKind: {type: string, enum: [direct, group]}
    MessageSequence: {type: integer, minimum: 0, maximum: 2000000000, description: A message's position in its thread. The first is 1.}
    ThreadMemberIds: {type: array, minItems: 1, maxItems: 500, uniqueItems: true, items: {$ref: '#/components/schemas/Id'}}
    ReadPosition:
      type: object
      description: The member has read the messages after `joinedSequence`, up to and including `readSequence`.
      required: [userId, joinedSequence, readSequence]
      properties:
        userId: {$ref: '#/components/schemas/Id'}
        joinedSequence: {$ref: '#/components/schemas/MessageSequence'}
        readSequence: {$ref: '#/components/schemas/MessageSequence'}
    Thread:
      type: object
      required: [id, kind, memberIds, readPositions, lastMessageAt, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/ThreadKind'}
        memberIds: {type: array, items: {$ref: '#/components/schemas/Id'}}
        readPositions: {type: array, items: {$ref: '#/components/schemas/ReadPosition'}}
        title: {type: string}
        lastMessageAt: {$ref: '#/components/schemas/Timestamp'}
        revision: {$ref: '#/components/schemas/Revision'}
    ThreadList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Thread'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    ThreadInput:
      type: object
      description: |
        The caller is always a member. One other member and no `title` make a direct thread. An update changes only `title`.

        Ids of UUID version 8 are reserved, so that two offline phones choose the same id for their direct thread:
        the first 16 bytes of the SHA-256 of `<lower user id>:<higher user id>`, with the version and variant bits set.
      additionalProperties: false
      required: [memberIds]
      properties:
        memberIds: {$ref: '#/components/schemas/ThreadMemberIds'}
        title: {$ref: '#/components/schemas/Identifier'}
        revision: {$ref: '#/components/schemas/Revision'}
    ThreadMembersInput:
      type: object
      additionalProperties: false
      required: [memberIds]
      properties:
        memberIds: {$ref: '#/components/schemas/ThreadMemberIds'}
    ThreadReadInput:
      type: object
      additionalProperties: false
      required: [sequence]
      properties:
        sequence: {$ref: '#/components/schemas/MessageSequence'}
    Message:
      type: object
      description: '`sentAt` is the time at which the server received it. A receipt resends the thread, not its messages, so a cache derives `readBy` from `readPositions`.'
      required: [id, threadId, sequence, senderId, text, fileIds, sentAt, readBy]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        threadId: {$ref: '#/components/schemas/Id'}
        sequence: {$ref: '#/components/schemas/MessageSequence'}
        senderId: {$ref: '#/components/schemas/Id'}
        text: {type: string}
        fileIds: {type: array, items: {$ref: '#/components/schemas/Id'}}
        sentAt: {$ref: '#/components/schemas/Timestamp'}
        readBy: {type: array, items: {$ref: '#/components/schemas/Id'}}
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Message'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    MessageInput:
      type: object
      description: '`text` may be blank only if `fileIds` names a file.'
      additionalProperties: false
      required: [threadId, text]
      properties:
        threadId: {$ref: '#/components/schemas/Id'}
        text: {type: string, maxLength: 10000}
        fileIds: {type: array, maxItems: 10, uniqueItems: true, items: {$ref: '#/components/schemas/Id'}}
    Notice:
      type: object
      description: For a caseworker, `readBy` holds at most their own id.
      required: [id, orgId, authorId, title, body, pinned, publishedAt, readBy, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        orgId: {$ref: '#/components/schemas/Id'}
        authorId: {$ref: '#/components/schemas/Id'}
        title: {type: string}
        body: {type: string}
        pinned: {type: boolean}
        publishedAt: {$ref: '#/components/schemas/Timestamp'}
        editedAt: {$ref: '#/components/schemas/Timestamp'}
        readBy: {type: array, items: {$ref: '#/components/schemas/Id'}}
        revision: {$ref: '#/components/schemas/Revision'}
    NoticeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notice'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    NoticeInput:
      type: object
      additionalProperties: false
      required: [title, body]
      properties:
        title: {$ref: '#/components/schemas/Identifier'}
        body: {$ref: '#/components/schemas/RequiredText'}
        pinned: {type: boolean}
        revision: {$ref: '#/components/schemas/Revision'}
    FederalState: {type: string, enum: [BB, BE, BW, BY, HB, HE, HH, MV, NI, NW, RP, SH, SL, SN, ST, TH]}
    Holiday:
      type: object
      required: [date, name]
      properties:
        date: {$ref: '#/components/schemas/Date'}
        name: {type: string}
    ApiKey:
      type: object
      required: [apiKey]
      properties:
        apiKey: {type: string}
    Organisation:
      type: object
      description: '`holidays` lists the public holidays from 3 years ago to 10 years ahead.'
      required: [id, code, name, timeZone, federalState, extraDaysOff, holidays]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        code: {type: string}
        name: {type: string}
        timeZone: {type: string}
        federalState: {$ref: '#/components/schemas/FederalState'}
        extraDaysOff: {type: array, items: {$ref: '#/components/schemas/Date'}}
        holidays: {type: array, items: {$ref: '#/components/schemas/Holiday'}}
        street: {type: string}
        postcode: {type: string}
        town: {type: string}
    OrganisationInput:
      type: object
      additionalProperties: false
      required: [name, federalState]
      properties:
        name: {$ref: '#/components/schemas/RequiredText'}
        federalState: {$ref: '#/components/schemas/FederalState'}
        timeZone: {$ref: '#/components/schemas/Identifier'}
        extraDaysOff: {type: array, maxItems: 500, items: {$ref: '#/components/schemas/Date'}}
        street: {$ref: '#/components/schemas/Text'}
        postcode: {$ref: '#/components/schemas/Text'}
        town: {$ref: '#/components/schemas/Text'}
    ReleaseInput:
      type: object
      additionalProperties: false
      description: An omitted `handoverNote` keeps the stored note, and an empty one removes it.
      required: [poolReason]
      properties:
        poolReason: {$ref: '#/components/schemas/RequiredText'}
        handoverNote: {$ref: '#/components/schemas/Text'}
        coverRecipientId: {$ref: '#/components/schemas/Id'}
    AssignInput:
      type: object
      additionalProperties: false
      description: With `onlyIfPooled`, an assignment that someone accepted meanwhile answers 409 `assignment_already_accepted`.
      required: [ownerId]
      properties:
        ownerId: {$ref: '#/components/schemas/Id'}
        onlyIfPooled: {type: boolean}
    CandidateAvailability: {type: string, enum: [free, busy, absent]}
    Candidate:
      type: object
      description: "`plannedMinutes` sums the user's assignments in the ISO week of this one."
      required: [userId, displayName, availability, knowsClient, plannedMinutes]
      properties:
        userId: {$ref: '#/components/schemas/Id'}
        displayName: {type: string}
        availability: {$ref: '#/components/schemas/CandidateAvailability'}
        knowsClient: {type: boolean}
        plannedMinutes: {type: integer}
    CandidateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Candidate'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    QuotaPeriod: {type: string, enum: [week, month, total]}
    ServiceQuota:
      type: object
      required: [id, clientId, payerName, payerReference, legalBasis, validFrom, validUntil, quotaMinutes, quotaPeriod, billableActivities, roundingMinutes, usedMinutesByMonth, usedMinutesByWeek]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientId: {$ref: '#/components/schemas/Id'}
        payerName: {type: string}
        payerReference: {type: string}
        legalBasis: {type: string}
        validFrom: {$ref: '#/components/schemas/Date'}
        validUntil: {$ref: '#/components/schemas/Date'}
        quotaMinutes: {type: integer}
        quotaPeriod: {$ref: '#/components/schemas/QuotaPeriod'}
        billableActivities: {type: array, items: {$ref: '#/components/schemas/Activity'}}
        roundingMinutes: {type: integer}
        usedMinutesByMonth:
          type: object
          description: The billable minutes of all staff, by month. A month without any is omitted.
          additionalProperties: {type: integer}
        usedMinutesByWeek:
          type: object
          description: The same by the date of the week's Monday. Empty unless `quotaPeriod` is `week`.
          additionalProperties: {type: integer}
    ServiceQuotaInput:
      type: object
      additionalProperties: false
      required: [clientId, payerName, payerReference, legalBasis, validFrom, validUntil, quotaMinutes, quotaPeriod]
      properties:
        clientId: {$ref: '#/components/schemas/Id'}
        payerName: {$ref: '#/components/schemas/Identifier'}
        payerReference: {$ref: '#/components/schemas/Identifier'}
        legalBasis: {$ref: '#/components/schemas/Identifier'}
        validFrom: {$ref: '#/components/schemas/Date'}
        validUntil: {$ref: '#/components/schemas/Date'}
        quotaMinutes: {type: integer, minimum: 1, maximum: 10000000}
        quotaPeriod: {$ref: '#/components/schemas/QuotaPeriod'}
        billableActivities:
          type: array
          description: Defaults to `direct_contact`. `internal` is never billable.
          minItems: 1
          maxItems: 5
          items: {$ref: '#/components/schemas/Activity'}
        roundingMinutes: {type: integer, minimum: 1, maximum: 1440, default: 1}
    ServiceRecord:
      type: object
      description: '`provisional` holds until the month has ended and every statement that feeds the record is locked.'
      required: [clientId, clientName, fileNumber, birthDate, month, providerName, provisional, workedMinutes, billableMinutes, overQuotaMinutes, sections]
      properties:
        clientId: {$ref: '#/components/schemas/Id'}
        clientName: {type: string}
        fileNumber: {type: string}
        birthDate: {$ref: '#/components/schemas/Date'}
        month: {$ref: '#/components/schemas/Month'}
        providerName: {type: string}
        providerAddress: {type: string}
        provisional: {type: boolean}
        workedMinutes: {type: integer}
        billableMinutes: {type: integer}
        overQuotaMinutes: {type: integer, description: The part of `billableMinutes` that exceeds a quota.}
        sections: {type: array, items: {$ref: '#/components/schemas/ServiceRecordSection'}}
    ServiceRecordSection:
      type: object
      description: One quota that the month touches. A last section without `quota` holds the entries outside every quota.
      required: [entries, periods, workedMinutes, billableMinutes, overQuotaMinutes]
      properties:
        quota: {$ref: '#/components/schemas/ServiceRecordQuota'}
        entries: {type: array, items: {$ref: '#/components/schemas/ServiceRecordEntry'}}
        periods: {type: array, items: {$ref: '#/components/schemas/ServiceRecordPeriod'}}
        workedMinutes: {type: integer}
        billableMinutes: {type: integer}
        overQuotaMinutes: {type: integer}
    ServiceRecordQuota:
      type: object
      required: [id, payerName, payerReference, legalBasis, validFrom, validUntil, quotaMinutes, quotaPeriod, roundingMinutes]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        payerName: {type: string}
        payerReference: {type: string}
        legalBasis: {type: string}
        validFrom: {$ref: '#/components/schemas/Date'}
        validUntil: {$ref: '#/components/schemas/Date'}
        quotaMinutes: {type: integer}
        quotaPeriod: {$ref: '#/components/schemas/QuotaPeriod'}
        roundingMinutes: {type: integer}
    ServiceRecordPeriod:
      type: object
      description: A week, month or whole approval that the month touches, cut to the quota's dates.
      required: [from, until, earlierMinutes, billableMinutes, remainingMinutes, overQuotaMinutes]
      properties:
        from: {$ref: '#/components/schemas/Date'}
        until: {$ref: '#/components/schemas/Date'}
        earlierMinutes: {type: integer, description: The billable minutes of this period in earlier months.}
        billableMinutes: {type: integer}
        remainingMinutes: {type: integer}
        overQuotaMinutes: {type: integer}
    ServiceRecordEntry:
      type: object
      required: [timeEntryId, userId, workerName, date, start, end, breakMin, activity, workedMinutes, billableMinutes, overQuotaMinutes, signatures, signedTimesDiffer]
      properties:
        timeEntryId: {$ref: '#/components/schemas/Id'}
        userId: {$ref: '#/components/schemas/Id'}
        workerName: {type: string}
        date: {$ref: '#/components/schemas/Date'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        breakMin: {type: integer}
        activity: {$ref: '#/components/schemas/Activity'}
        workedMinutes: {type: integer}
        billableMinutes: {type: integer}
        overQuotaMinutes: {type: integer}
        signatures: {type: array, items: {$ref: '#/components/schemas/ServiceRecordSignature'}}
        signedStart: {$ref: '#/components/schemas/Timestamp'}
        signedEnd: {$ref: '#/components/schemas/Timestamp'}
        signedTimesDiffer: {type: boolean}
    ServiceRecordSignature:
      type: object
      required: [signerName, signerRole, svgPath]
      properties:
        signerName: {type: string}
        signerRole: {$ref: '#/components/schemas/SignerRole'}
        svgPath: {type: string}
    ServiceRecordSummary:
      type: object
      required: [clientId, clientName, fileNumber, provisional, workedMinutes, billableMinutes, overQuotaMinutes, outsideQuotaMinutes]
      properties:
        clientId: {$ref: '#/components/schemas/Id'}
        clientName: {type: string}
        fileNumber: {type: string}
        provisional: {type: boolean}
        workedMinutes: {type: integer}
        billableMinutes: {type: integer}
        overQuotaMinutes: {type: integer}
        outsideQuotaMinutes: {type: integer}
    ServiceRecordSummaryList:
      type: object
      description: Always complete, so `nextCursor` is null.
      required: [items, nextCursor, estimatedArchiveBytes]
      properties:
        estimatedArchiveBytes: {type: integer, description: 'For a progress bar, since the archive is streamed without a length.'}
        items: {type: array, items: {$ref: '#/components/schemas/ServiceRecordSummary'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    StaffStatus: {type: string, enum: [working, on_assignment, absent, 'off']}
    StaffMember:
      type: object
      required: [userId, displayName, role, status, hasRunningTimer, monthMinutes]
      properties:
        userId: {$ref: '#/components/schemas/Id'}
        displayName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        status: {$ref: '#/components/schemas/StaffStatus'}
        hasRunningTimer: {type: boolean}
        monthMinutes: {type: integer}
    StaffList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StaffMember'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    StatementStatus: {type: string, enum: [open, submitted, locked]}
    MonthStatement:
      type: object
      description: A month that has no statement in the change feed is open. `reopenReason` is set from a reopening until the next submission.
      required: [id, userId, month, totalMinutes, status]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        userId: {$ref: '#/components/schemas/Id'}
        month: {$ref: '#/components/schemas/Month'}
        totalMinutes: {type: integer}
        status: {$ref: '#/components/schemas/StatementStatus'}
        submittedBy: {$ref: '#/components/schemas/Id'}
        submittedAt: {$ref: '#/components/schemas/Timestamp'}
        lockedBy: {$ref: '#/components/schemas/Id'}
        lockedAt: {$ref: '#/components/schemas/Timestamp'}
        reopenReason: {type: string}
    MonthStatementList:
      type: object
      description: Always complete, so `nextCursor` is null.
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MonthStatement'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    StatementDetail:
      allOf:
        - $ref: '#/components/schemas/MonthStatement'
        - type: object
          required: [billableMinutes, entries, findings]
          properties:
            billableMinutes: {type: integer}
            entries: {type: array, items: {$ref: '#/components/schemas/TimeEntry'}}
            findings: {type: array, items: {$ref: '#/components/schemas/StatementFinding'}}
    StatementFindingKind:
      type: string
      enum: [timer_running, documentation_missing, documentation_not_final, signature_missing, signed_times_differ, time_entry_missing, over_quota, outside_quota]
    StatementFinding:
      type: object
      description: |
        Something to check before the month is submitted. Only `timer_running` refuses a submission.
        Findings about documentation and quotas cover the clients that the caller reads.
      required: [kind, clientId, start]
      properties:
        kind: {$ref: '#/components/schemas/StatementFindingKind'}
        clientId: {$ref: '#/components/schemas/Id'}
        timeEntryId: {$ref: '#/components/schemas/Id'}
        docId: {$ref: '#/components/schemas/Id'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        minutes: {type: integer, description: The minutes over or outside the quota.}
    ReopenStatementInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: {$ref: '#/components/schemas/RequiredText'}
    LockStatementsInput:
      type: object
      additionalProperties: false
      required: [month]
      properties:
        month: {$ref: '#/components/schemas/Month'}
        userIds:
          type: array
          description: Limits the lock to the statements that the manager has seen.
          maxItems: 5000
          items: {$ref: '#/components/schemas/Id'}
    Change:
      type: object
      required: [entity, id, record]
      properties:
        entity: {$ref: '#/components/schemas/Entity'}
        id: {$ref: '#/components/schemas/Id'}
        record: {type: object, x-go-type: any, description: The schema that `entity` names.}
    Removal:
      type: object
      required: [entity, id]
      properties:
        entity: {$ref: '#/components/schemas/Entity'}
        id: {$ref: '#/components/schemas/Id'}
    ChangePage:
      type: object
      required: [changes, removals, cursor, hasMore]
      properties:
        changes: {type: array, items: {$ref: '#/components/schemas/Change'}}
        removals: {type: array, items: {$ref: '#/components/schemas/Removal'}}
        cursor: {type: string}
        hasMore: {type: boolean}
    SyncPage:
      type: object
      required: [changes, removals, clientIds, threadIds, cursor, hasMore, remainingChannelCount, serverTime]
      properties:
        changes: {type: array, items: {$ref: '#/components/schemas/Change'}}
        removals: {type: array, items: {$ref: '#/components/schemas/Removal'}}
        clientIds: {type: array, items: {$ref: '#/components/schemas/Id'}}
        threadIds: {type: array, items: {$ref: '#/components/schemas/Id'}}
        cursor: {type: string}
        hasMore: {type: boolean}
        remainingChannelCount:
          type: integer
          description: The clients, threads and groups of records that still have changes. It serves to show progress.
        serverTime: {$ref: '#/components/schemas/Timestamp'}
    SocketEvent:
      type: object
      required: [type]
      properties:
        type: {type: string, enum: [message.new, notice.new, sync.changed, user.deactivated]}
        entity: {$ref: '#/components/schemas/Entity'}
        id: {$ref: '#/components/schemas/Id'}
    Task:
      type: object
      description: |
        A task with a client is read by whoever reads that client, any other by its assignee and the
        coordinator who assigned it. A damage report is `forCoordinators` until one of them assigns it.
      required: [id, userId, title, done, forCoordinators, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        userId: {$ref: '#/components/schemas/Id'}
        title: {type: string}
        note: {type: string}
        dueAt: {$ref: '#/components/schemas/Timestamp'}
        clientId: {$ref: '#/components/schemas/Id'}
        done: {type: boolean}
        doneAt: {$ref: '#/components/schemas/Timestamp'}
        assignedBy: {$ref: '#/components/schemas/Id'}
        forCoordinators: {type: boolean}
        vehicleBookingId: {$ref: '#/components/schemas/Id'}
        revision: {$ref: '#/components/schemas/Revision'}
    TaskInput:
      type: object
      description: An omitted `userId` or `done` keeps the stored value. A new task is open and the caller's own.
      additionalProperties: false
      required: [title]
      properties:
        userId: {$ref: '#/components/schemas/Id'}
        title: {$ref: '#/components/schemas/RequiredText'}
        note: {$ref: '#/components/schemas/Text'}
        dueAt: {$ref: '#/components/schemas/Timestamp'}
        clientId: {$ref: '#/components/schemas/Id'}
        done: {type: boolean}
        revision: {$ref: '#/components/schemas/Revision'}
    Activity: {type: string, enum: [direct_contact, indirect_work, travel, no_show, internal]}
    TimeEntrySource: {type: string, enum: [timer, manual]}
    TimeEntry:
      type: object
      description: A running timer has no `end`.
      required: [id, userId, activity, start, breakMin, source, month, billableMinutes, revision]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        userId: {$ref: '#/components/schemas/Id'}
        clientId: {$ref: '#/components/schemas/Id'}
        clientFileNumber: {type: string}
        assignmentId: {$ref: '#/components/schemas/Id'}
        docId: {$ref: '#/components/schemas/Id'}
        activity: {$ref: '#/components/schemas/Activity'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        pausedAt: {$ref: '#/components/schemas/Timestamp'}
        breakMin: {type: integer}
        source: {$ref: '#/components/schemas/TimeEntrySource'}
        note: {type: string}
        month: {$ref: '#/components/schemas/Month'}
        billableMinutes: {type: integer}
        revision: {$ref: '#/components/schemas/Revision'}
    TimeEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TimeEntry'}}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
    TimeEntryInput:
      type: object
      description: |
        Times are truncated to the minute. A running timer has no `end`. `activity` defaults to
        `direct_contact`, and an update keeps the stored `source`.

        `docId` takes effect if it names the caller's documentation for the same client. Otherwise the entry
        keeps its link, or is linked to the caller's documentation for that client and time.
      additionalProperties: false
      required: [start, source]
      properties:
        clientId: {$ref: '#/components/schemas/Id'}
        assignmentId: {$ref: '#/components/schemas/Id'}
        docId: {$ref: '#/components/schemas/Id'}
        activity: {$ref: '#/components/schemas/Activity'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        pausedAt: {$ref: '#/components/schemas/Timestamp'}
        breakMin: {type: integer, maximum: 1000000}
        source: {$ref: '#/components/schemas/TimeEntrySource'}
        note: {$ref: '#/components/schemas/Text'}
        revision: {$ref: '#/components/schemas/Revision'}
    Role: {type: string, enum: [caseworker, coordinator, manager]}
    Language: {type: string, enum: [de, en]}
    WorkingWeekdays:
      type: array
      description: ISO weekdays, where 1 is Monday.
      uniqueItems: true
      minItems: 1
      items: {type: integer, minimum: 1, maximum: 7}
    LeaveCarryOver:
      type: object
      description: Vacation days carried into a year, by year.
      maxProperties: 100
      additionalProperties: {type: number, format: double, minimum: 0, maximum: 366}
    User:
      type: object
      description: Only the user and coordinators receive `employment`.
      required: [id, orgId, displayName, role, active]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        orgId: {$ref: '#/components/schemas/Id'}
        displayName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        active: {type: boolean}
        employment: {$ref: '#/components/schemas/Employment'}
    Employment:
      type: object
      required: [username, weeklyMinutes, workingWeekdays, annualLeaveDays, leaveCarryOver]
      properties:
        username: {type: string}
        email: {type: string}
        weeklyMinutes: {type: integer}
        workingWeekdays: {$ref: '#/components/schemas/WorkingWeekdays'}
        annualLeaveDays: {type: number, format: double}
        leaveCarryOver: {$ref: '#/components/schemas/LeaveCarryOver'}
    UserInput:
      type: object
      additionalProperties: false
      required: [username, displayName, role, active]
      properties:
        username: {$ref: '#/components/schemas/Identifier'}
        displayName: {$ref: '#/components/schemas/Identifier'}
        role: {$ref: '#/components/schemas/Role'}
        active: {type: boolean}
        email: {type: string, maxLength: 254, description: An empty string removes the address.}
        password: {$ref: '#/components/schemas/Password'}
        language: {$ref: '#/components/schemas/Language'}
        weeklyMinutes: {type: integer, minimum: 0, maximum: 4800}
        workingWeekdays: {$ref: '#/components/schemas/WorkingWeekdays'}
        annualLeaveDays: {type: number, format: double, minimum: 0, maximum: 366}
        leaveCarryOver: {$ref: '#/components/schemas/LeaveCarryOver'}
