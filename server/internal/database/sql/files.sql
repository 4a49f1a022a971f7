-- name: GetReadableFile :one
SELECT * FROM readable_files WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableFiles :many
SELECT * FROM readable_files WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageClientFiles :many
SELECT * FROM readable_files WHERE reader_id = @reader_id AND client_id = @client_id::uuid AND id > @after_id
ORDER BY id LIMIT @row_limit::integer;

-- name: PageStoredFiles :many
SELECT id, storage_key, sha256 FROM files WHERE org_id = @org_id AND id > @after_id
ORDER BY id LIMIT @row_limit::integer;

-- name: IsFileIDTaken :one
SELECT EXISTS (SELECT FROM files WHERE id = @id);

-- name: GetFileParentDocumentation :one
SELECT client_id, author_id, status, file_ids FROM readable_documentation WHERE reader_id = @reader_id AND id = @id;

-- name: GetFileParentMessage :one
SELECT thread_id, sender_id, file_ids FROM readable_messages WHERE reader_id = @reader_id AND id = @id;

-- name: GetFileParentVehicleBooking :one
SELECT reads_purpose FROM readable_vehicle_bookings WHERE reader_id = @reader_id AND id = @id;

-- name: InsertFile :exec
INSERT INTO files (id, org_id, client_id, doc_id, message_id, thread_id, vehicle_booking_id,
                   name, storage_key, mime, size_bytes, sha256, uploaded_by, created_at)
VALUES (@id, @org_id, @client_id, @doc_id, @message_id, @thread_id, @vehicle_booking_id,
        @name, @storage_key, @mime, @size_bytes, @sha256, @uploaded_by, @created_at);

-- name: ListDocumentationFileIDs :many
SELECT id FROM files WHERE doc_id = @doc_id::uuid ORDER BY id;

-- name: DeleteFile :one
DELETE FROM files WHERE id = @id RETURNING storage_key;
