components:
  schemas:
    UploadState: { type: string, enum: [queued, uploading, done, failed] }
    FileAsset:
      type: object
      required: [id, name, storageKey, mime, sizeBytes, uploadedBy, createdAt, uploadState]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        docId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        threadId: { $ref: '#/components/schemas/Id' }
        vehicleBookingId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        storageKey: { type: string }
        mime: { type: string }
        sizeBytes: { type: integer }
        uploadedBy: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        uploadState: { $ref: '#/components/schemas/UploadState' }
