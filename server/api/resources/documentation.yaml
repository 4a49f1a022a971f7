components:
  schemas:
    DocumentationType: { type: string, enum: [home_visit, parent_meeting, assignment, other] }
    DocumentationStatus: { type: string, enum: [draft, signed, final] }
    SignerRole: { type: string, enum: [parent, guardian, client, other] }
    SignatureScope: { type: string, enum: [attendance, content] }
    Documentation:
      type: object
      description: '`participants`, `bodyHtml` and `fileIds` are omitted for a caller who may not read the text.'
      required: [id, clientId, authorId, type, occurredAt, status, version, confidential, childProtectionConcern, revision]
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
        finalizedAt: { $ref: '#/components/schemas/Timestamp' }
        contentHash: { type: string }
        version: { type: integer }
        supersedesId: { $ref: '#/components/schemas/Id' }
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
