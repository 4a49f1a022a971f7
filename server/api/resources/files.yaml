paths:
  /files:
    post:
      operationId: uploadFile
      summary: Uploads a PDF, JPEG, PNG or HEIC file of at most 25 MiB.
      description: |
        The type is detected from the bytes. The upload is aborted after 15 s without data.
        Repeating an `id` returns the first result. An entry or message lists `id` in its `fileIds` first.
        Refusals: `file_too_large`, `unsupported_file_type`, `file_not_listed`, `documentation_final`, `upload_incomplete`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileAsset' }
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}:
    get:
      operationId: downloadFile
      summary: Returns a file's bytes.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteFile
      summary: Deletes a file of a client or a vehicle booking, as its uploader or a coordinator.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The caller reads no such file any more. }
        default: { $ref: '#/components/responses/Problem' }
  /clients/{id}/files:
    get:
      operationId: listClientFiles
      summary: Lists a client's readable files and attachments by id.
      security: [{ accessToken: [] }, { apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileAssetList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    UploadState: { type: string, enum: [queued, uploading, done, failed] }
    FileUpload:
      type: object
      description: Takes exactly one of the four parent ids. `file` is the last part; `name` overrides its file name.
      required: [id, file]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        docId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        vehicleBookingId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Text' }
        file: { type: string, format: binary }
    FileAsset:
      type: object
      description: An attachment of documentation also has `clientId`, and one of a message `threadId`.
      required: [id, name, storageKey, mime, sizeBytes, sha256, uploadedBy, createdAt, uploadState]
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
        sha256: { type: string }
        uploadedBy: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        uploadState: { $ref: '#/components/schemas/UploadState' }
    FileAssetList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FileAsset' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
