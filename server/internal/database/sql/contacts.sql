-- name: GetReadableContact :one
SELECT * FROM readable_contacts WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableContacts :many
SELECT * FROM readable_contacts WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageClientContacts :many
SELECT * FROM readable_contacts WHERE reader_id = @reader_id AND client_id = @client_id AND id > @after_id
ORDER BY id LIMIT @row_limit::integer;

-- name: InsertContact :exec
INSERT INTO contacts (id, org_id, client_id, name, relation, phone, email, revision)
VALUES (@id, @org_id, @client_id, @name, @relation, @phone, @email, 1);

-- name: UpdateContact :execrows
UPDATE contacts SET name = @name, relation = @relation, phone = @phone, email = @email, revision = revision + 1
WHERE id = @id AND (name, relation, phone, email) IS DISTINCT FROM (@name, @relation, @phone, @email);

-- name: DeleteContact :exec
DELETE FROM contacts WHERE id = @id;
