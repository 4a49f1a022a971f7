paths:
  /alerts/{id}/read:
    post:
      operationId: markAlertRead
      summary: Marks an alert as read.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AlertKind:
      {
        type: string,
        enum:
          [
            absence_decided,
            absence_requested,
            assignment_assigned,
            booking_cancelled,
            concern_raised,
            cover_requested,
            pool_starting_soon,
            statement_due,
            statement_reopened,
            task_assigned,
          ],
      }
    Alert:
      type: object
      required: [id, userId, kind, entity, recordId, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/AlertKind' }
        entity: { $ref: '#/components/schemas/Entity' }
        recordId: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        readAt: { $ref: '#/components/schemas/Timestamp' }
