paths:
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
              schema: { $ref: '#/components/schemas/NoticeList' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/NoticeInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notice' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: withdrawNotice
      summary: Withdraws a notice. Coordinators only.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
  /notices/{id}/read:
    post:
      operationId: markNoticeRead
      summary: Marks a notice as read. It does nothing for a withdrawn notice.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Notice:
      type: object
      description: For a caseworker, `readBy` holds at most their own id.
      required: [id, orgId, authorId, title, body, pinned, publishedAt, readBy, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        body: { type: string }
        pinned: { type: boolean }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        editedAt: { $ref: '#/components/schemas/Timestamp' }
        readBy: { type: array, items: { $ref: '#/components/schemas/Id' } }
        revision: { $ref: '#/components/schemas/Revision' }
    NoticeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notice' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    NoticeInput:
      type: object
      additionalProperties: false
      required: [title, body]
      properties:
        title: { $ref: '#/components/schemas/Identifier' }
        body: { $ref: '#/components/schemas/RequiredText' }
        pinned: { type: boolean }
        revision: { $ref: '#/components/schemas/Revision' }
