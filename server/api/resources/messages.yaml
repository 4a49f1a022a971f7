paths:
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
              schema: { $ref: '#/components/schemas/ThreadList' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/ThreadInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/ThreadMembersInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Problem' }
  /threads/{id}/membership:
    delete:
      operationId: leaveThread
      summary: Removes the caller from a group.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/ThreadReadInput' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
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
              schema: { $ref: '#/components/schemas/MessageList' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ThreadKind: { type: string, enum: [direct, group] }
    MessageSequence:
      {
        type: integer,
        minimum: 0,
        maximum: 2000000000,
        description: A message's position in its thread. The first is 1.,
      }
    ThreadMemberIds:
      {
        type: array,
        minItems: 1,
        maxItems: 500,
        uniqueItems: true,
        items: { $ref: '#/components/schemas/Id' },
      }
    ReadPosition:
      type: object
      description: The member has read the messages after `joinedSequence`, up to and including `readSequence`.
      required: [userId, joinedSequence, readSequence]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        joinedSequence: { $ref: '#/components/schemas/MessageSequence' }
        readSequence: { $ref: '#/components/schemas/MessageSequence' }
    Thread:
      type: object
      required: [id, kind, memberIds, readPositions, lastMessageAt, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/ThreadKind' }
        memberIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        readPositions: { type: array, items: { $ref: '#/components/schemas/ReadPosition' } }
        title: { type: string }
        lastMessageAt: { $ref: '#/components/schemas/Timestamp' }
        revision: { $ref: '#/components/schemas/Revision' }
    ThreadList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ThreadInput:
      type: object
      description: |
        The caller is always a member. One other member and no `title` make a direct thread. An update changes only `title`.

        Ids of UUID version 8 are reserved, so that two offline phones choose the same id for their direct thread:
        the first 16 bytes of the SHA-256 of `<lower user id>:<higher user id>`, with the version and variant bits set.
      additionalProperties: false
      required: [memberIds]
      properties:
        memberIds: { $ref: '#/components/schemas/ThreadMemberIds' }
        title: { $ref: '#/components/schemas/Identifier' }
        revision: { $ref: '#/components/schemas/Revision' }
    ThreadMembersInput:
      type: object
      additionalProperties: false
      required: [memberIds]
      properties:
        memberIds: { $ref: '#/components/schemas/ThreadMemberIds' }
    ThreadReadInput:
      type: object
      additionalProperties: false
      required: [sequence]
      properties:
        sequence: { $ref: '#/components/schemas/MessageSequence' }
    Message:
      type: object
      description: '`sentAt` is the time at which the server received it. A receipt resends the thread, not its messages, so a cache derives `readBy` from `readPositions`.'
      required: [id, threadId, sequence, senderId, text, fileIds, sentAt, readBy]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        threadId: { $ref: '#/components/schemas/Id' }
        sequence: { $ref: '#/components/schemas/MessageSequence' }
        senderId: { $ref: '#/components/schemas/Id' }
        text: { type: string }
        fileIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        sentAt: { $ref: '#/components/schemas/Timestamp' }
        readBy: { type: array, items: { $ref: '#/components/schemas/Id' } }
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    MessageInput:
      type: object
      description: '`text` may be blank only if `fileIds` names a file.'
      additionalProperties: false
      required: [threadId, text]
      properties:
        threadId: { $ref: '#/components/schemas/Id' }
        text: { type: string, maxLength: 10000 }
        fileIds: { type: array, maxItems: 10, uniqueItems: true, items: { $ref: '#/components/schemas/Id' } }
