paths:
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
              schema: { $ref: '#/components/schemas/StaffList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    StaffStatus: { type: string, enum: [working, on_assignment, absent, 'off'] }
    StaffMember:
      type: object
      required: [userId, displayName, role, status, hasRunningTimer, monthMinutes]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/StaffStatus' }
        hasRunningTimer: { type: boolean }
        monthMinutes: { type: integer }
    StaffList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
