paths:
  /admin/users/{id}:
    put:
      operationId: putUser
      summary: Creates or updates a user. An omitted optional field keeps its value.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Role: { type: string, enum: [caseworker, coordinator, manager] }
    Language: { type: string, enum: [de, en] }
    WorkingWeekdays:
      type: array
      description: ISO weekdays, where 1 is Monday.
      uniqueItems: true
      minItems: 1
      items: { type: integer, minimum: 1, maximum: 7 }
    LeaveCarryOver:
      type: object
      description: Vacation days carried into a year, by year.
      maxProperties: 100
      additionalProperties: { type: number, format: double, minimum: 0, maximum: 366 }
    User:
      type: object
      description: Only the user and coordinators receive `employment`.
      required: [id, orgId, displayName, role, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        employment: { $ref: '#/components/schemas/Employment' }
    Employment:
      type: object
      required: [username, weeklyMinutes, workingWeekdays, annualLeaveDays, leaveCarryOver]
      properties:
        username: { type: string }
        email: { type: string }
        weeklyMinutes: { type: integer }
        workingWeekdays: { $ref: '#/components/schemas/WorkingWeekdays' }
        annualLeaveDays: { type: number, format: double }
        leaveCarryOver: { $ref: '#/components/schemas/LeaveCarryOver' }
    UserInput:
      type: object
      additionalProperties: false
      required: [username, displayName, role, active]
      properties:
        username: { $ref: '#/components/schemas/Identifier' }
        displayName: { $ref: '#/components/schemas/Identifier' }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        email: { type: string, maxLength: 254, description: An empty string removes the address. }
        password: { $ref: '#/components/schemas/Password' }
        language: { $ref: '#/components/schemas/Language' }
        weeklyMinutes: { type: integer, minimum: 0, maximum: 4800 }
        workingWeekdays: { $ref: '#/components/schemas/WorkingWeekdays' }
        annualLeaveDays: { type: number, format: double, minimum: 0, maximum: 366 }
        leaveCarryOver: { $ref: '#/components/schemas/LeaveCarryOver' }
