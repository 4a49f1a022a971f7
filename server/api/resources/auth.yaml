paths:
  /auth/login:
    post:
      operationId: login
      summary: Starts a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoginResult' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. The code of a 401 or 403 says why the session ended.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: logout
      summary: Ends the session of the refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshInput' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/ws-token:
    post:
      operationId: createSocketToken
      summary: Issues a token that opens `GET /ws?token=` for 30 seconds.
      security: [{ accessToken: [] }, { apiKey: [] }]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SocketToken' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Password: { type: string, maxLength: 2000, description: 12 characters to 72 bytes. }
    LoginInput:
      type: object
      additionalProperties: false
      required: [organisationCode, username, password]
      properties:
        organisationCode: { $ref: '#/components/schemas/Identifier' }
        username: { $ref: '#/components/schemas/Identifier' }
        password: { $ref: '#/components/schemas/Password' }
        deviceName: { $ref: '#/components/schemas/Identifier' }
    LoginResult:
      type: object
      required: [accessToken, refreshToken, user, organisation]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
        organisation: { $ref: '#/components/schemas/Organisation' }
    RefreshInput:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { $ref: '#/components/schemas/Identifier' }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    SocketToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
