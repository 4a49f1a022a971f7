paths:
  /time-entries:
    get:
      operationId: listTimeEntries
      summary: Lists one user's time entries of a month by start.
      parameters:
        - { name: month, in: query, required: true, schema: { $ref: '#/components/schemas/Month' } }
        - name: userId
          in: query
          description: Defaults to the caller. Only a manager names another user.
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntryList' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/TimeEntryInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTimeEntry
      summary: Deletes one of the caller's time entries in an open month.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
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
    TimeEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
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
        clientId: { $ref: '#/components/schemas/Id' }
        assignmentId: { $ref: '#/components/schemas/Id' }
        docId: { $ref: '#/components/schemas/Id' }
        activity: { $ref: '#/components/schemas/Activity' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        pausedAt: { $ref: '#/components/schemas/Timestamp' }
        breakMin: { type: integer, maximum: 1000000 }
        source: { $ref: '#/components/schemas/TimeEntrySource' }
        note: { $ref: '#/components/schemas/Text' }
        revision: { $ref: '#/components/schemas/Revision' }
