paths:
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
            schema: { $ref: '#/components/schemas/TaskInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTask
      summary: Deletes a task, for its assignee and coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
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
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Problem' }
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
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Task:
      type: object
      description: |
        A task with a client is read by whoever reads that client, any other by its assignee and the
        coordinator who assigned it. A damage report is `forCoordinators` until one of them assigns it.
      required: [id, userId, title, done, forCoordinators, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        note: { type: string }
        dueAt: { $ref: '#/components/schemas/Timestamp' }
        clientId: { $ref: '#/components/schemas/Id' }
        done: { type: boolean }
        doneAt: { $ref: '#/components/schemas/Timestamp' }
        assignedBy: { $ref: '#/components/schemas/Id' }
        forCoordinators: { type: boolean }
        vehicleBookingId: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
    TaskInput:
      type: object
      description: An omitted `userId` or `done` keeps the stored value. A new task is open and the caller's own.
      additionalProperties: false
      required: [title]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/RequiredText' }
        note: { $ref: '#/components/schemas/Text' }
        dueAt: { $ref: '#/components/schemas/Timestamp' }
        clientId: { $ref: '#/components/schemas/Id' }
        done: { type: boolean }
        revision: { $ref: '#/components/schemas/Revision' }
