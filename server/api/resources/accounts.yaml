paths:
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a single-use code. The answer does not reveal whether the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetInput' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets the password with a mailed code and ends all sessions of the account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password:
    post:
      operationId: changePassword
      summary: Changes the password and ends the other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/unlock:
    post:
      operationId: verifyPassword
      summary: Checks the password of the signed-in user, for the app lock.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordCheck' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sessions:
    get:
      operationId: listSessions
      summary: Lists the signed-in devices of the caller.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sessions/{id}/revoke:
    post:
      operationId: revokeSession
      summary: Signs one of the caller's devices out and makes it delete its data.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [organisationCode, username]
      properties:
        organisationCode: { $ref: '#/components/schemas/Identifier' }
        username: { $ref: '#/components/schemas/Identifier' }
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [organisationCode, username, code, newPassword]
      properties:
        organisationCode: { $ref: '#/components/schemas/Identifier' }
        username: { $ref: '#/components/schemas/Identifier' }
        code: { $ref: '#/components/schemas/Identifier' }
        newPassword: { $ref: '#/components/schemas/Password' }
    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/Password' }
    PasswordCheck:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
    Session:
      type: object
      required: [id, deviceName, createdAt, lastUsedAt, current]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deviceName: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastUsedAt: { $ref: '#/components/schemas/Timestamp' }
        current: { type: boolean }
    SessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
