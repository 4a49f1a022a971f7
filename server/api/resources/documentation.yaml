paths:
  /documentation/{id}:
    get:
      operationId: getDocumentation
      summary: Returns an entry.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Documentation' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putDocumentation
      summary: Creates or updates the caller's draft. Changing a covered field voids the signatures that cover it.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentationInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Documentation' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDocumentation
      summary: Deletes the caller's draft with its signatures and attachments.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/FinaliseInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Documentation' }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/ConcernAcknowledgementInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Documentation' }
        default: { $ref: '#/components/responses/Problem' }
  /documentation/{id}/signatures:
    get:
      operationId: listSignatures
      summary: Lists an entry's valid, voided and inherited signatures in one page.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignatureList' }
        default: { $ref: '#/components/responses/Problem' }
  /documentation/{id}/pdf:
    get:
      operationId: getDocumentationPdf
      summary: Returns a final entry as a German PDF with its signatures, hash and the audit checkpoint.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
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
            schema: { $ref: '#/components/schemas/SignatureInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Signature' }
        default: { $ref: '#/components/responses/Problem' }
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
              schema: { $ref: '#/components/schemas/Signature' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    DocumentationType: { type: string, enum: [home_visit, parent_meeting, assignment, other] }
    DocumentationStatus: { type: string, enum: [draft, signed, final] }
    SignerRole: { type: string, enum: [parent, guardian, client, other] }
    SignatureScope: { type: string, enum: [attendance, content] }
    Documentation:
      type: object
      description: |
        `participants`, `bodyHtml`, `fileIds` and `correctionReason` are omitted for a caller who may not read the text.
        `signatureIds` lists the entry's valid signatures in the order in which `contentHash` takes them.
        `inheritedSignatureIds` lists the attendance signatures of earlier versions that count for a correction.
        `originalId` is the id of version 1, and is omitted on version 1.
      required:
        [
          id,
          clientId,
          authorId,
          type,
          occurredAt,
          status,
          signatureIds,
          inheritedSignatureIds,
          version,
          confidential,
          childProtectionConcern,
          revision,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        assignmentId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/DocumentationType' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        endedAt: { $ref: '#/components/schemas/Timestamp' }
        participants: { type: string }
        bodyHtml: { type: string }
        fileIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        status: { $ref: '#/components/schemas/DocumentationStatus' }
        signatureIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        inheritedSignatureIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        finalizedAt: { $ref: '#/components/schemas/Timestamp' }
        contentHash: { type: string }
        version: { type: integer }
        supersedesId: { $ref: '#/components/schemas/Id' }
        originalId: { $ref: '#/components/schemas/Id' }
        correctionReason: { type: string }
        confidential: { type: boolean }
        childProtectionConcern: { type: boolean }
        concernSummary: { type: string }
        concernAcknowledgedAt: { $ref: '#/components/schemas/Timestamp' }
        concernAcknowledgedBy: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
    Signature:
      type: object
      required: [id, docId, clientId, signerName, signerRole, svgPath, signedAt, signatureScope]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        docId: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        signerName: { type: string }
        signerRole: { $ref: '#/components/schemas/SignerRole' }
        svgPath: { type: string }
        signedAt: { $ref: '#/components/schemas/Timestamp' }
        signatureScope: { $ref: '#/components/schemas/SignatureScope' }
        voidedAt: { $ref: '#/components/schemas/Timestamp' }
    SignatureList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Signature' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    BodyHtml:
      type: string
      maxLength: 200000
      description: The server keeps `p br b strong i em u h2 h3 ul ol li` and removes every other tag and all attributes.
    AttachmentIds:
      { type: array, maxItems: 50, uniqueItems: true, items: { $ref: '#/components/schemas/Id' } }
    DocumentationInput:
      type: object
      additionalProperties: false
      description: '`clientId` and `supersedesId` cannot change. Timestamps are truncated to the second.'
      required: [clientId, type, occurredAt, participants, bodyHtml]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        assignmentId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/DocumentationType' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        endedAt: { $ref: '#/components/schemas/Timestamp' }
        participants: { $ref: '#/components/schemas/Text' }
        bodyHtml: { $ref: '#/components/schemas/BodyHtml' }
        fileIds: { $ref: '#/components/schemas/AttachmentIds' }
        supersedesId: { $ref: '#/components/schemas/Id' }
        correctionReason: { $ref: '#/components/schemas/Text' }
        confidential: { type: boolean }
        childProtectionConcern: { type: boolean }
        concernSummary: { $ref: '#/components/schemas/Text' }
        revision: { $ref: '#/components/schemas/Revision' }
    FinaliseInput:
      type: object
      additionalProperties: false
      description: The revision, valid signatures and attachments that the user saw. An omitted list is empty.
      required: [revision]
      properties:
        revision: { $ref: '#/components/schemas/Revision' }
        signatureIds: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Id' } }
        fileIds: { $ref: '#/components/schemas/AttachmentIds' }
    ConcernAcknowledgementInput:
      type: object
      additionalProperties: false
      description: '`concernSummary` is the wording that the coordinator read.'
      required: [concernSummary]
      properties:
        concernSummary: { $ref: '#/components/schemas/Text' }
    SignedValues:
      type: object
      additionalProperties: false
      description: What the signer saw. Only scope `content` covers `participants`, `bodyHtml` and `fileIds`.
      required: [type, occurredAt]
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/DocumentationType' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        endedAt: { $ref: '#/components/schemas/Timestamp' }
        participants: { $ref: '#/components/schemas/Text' }
        bodyHtml: { $ref: '#/components/schemas/BodyHtml' }
        fileIds: { $ref: '#/components/schemas/AttachmentIds' }
    SignatureInput:
      type: object
      additionalProperties: false
      required: [docId, signerName, signerRole, svgPath, signedAt]
      properties:
        docId: { $ref: '#/components/schemas/Id' }
        signerName: { $ref: '#/components/schemas/RequiredText' }
        signerRole: { $ref: '#/components/schemas/SignerRole' }
        svgPath:
          type: string
          maxLength: 50000
          description: '`M` and `L` commands with integer coordinates in a 600 × 300 view box.'
        signedAt: { $ref: '#/components/schemas/Timestamp' }
        signatureScope: { $ref: '#/components/schemas/SignatureScope' }
        signedValues: { $ref: '#/components/schemas/SignedValues' }
