-- name: GetReadableClient :one
SELECT * FROM readable_clients WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableClients :many
SELECT * FROM readable_clients WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageReadableClients :many
SELECT * FROM readable_clients WHERE reader_id = @reader_id AND org_id = @org_id AND id > @after_id
ORDER BY id LIMIT @row_limit::integer;

-- name: UpsertClient :execrows
INSERT INTO clients (id, org_id, file_number, first_name, last_name, birth_date, status, closed_on,
                     street, postcode, town, custody, language, safety_note)
VALUES (@id, @org_id, @file_number, @first_name, @last_name, @birth_date, @status, @closed_on,
        @street, @postcode, @town, @custody, @language, @safety_note)
ON CONFLICT (id) DO UPDATE SET
    file_number = excluded.file_number, first_name = excluded.first_name, last_name = excluded.last_name,
    birth_date = excluded.birth_date, status = excluded.status, closed_on = excluded.closed_on,
    street = excluded.street, postcode = excluded.postcode, town = excluded.town, custody = excluded.custody,
    language = excluded.language, safety_note = excluded.safety_note
WHERE clients.org_id = excluded.org_id;

-- name: AssignClientUsers :execrows
INSERT INTO client_access (org_id, client_id, user_id)
SELECT @org_id, @client_id, unnest(@user_ids::uuid[]) ON CONFLICT DO NOTHING;

-- name: UnassignOtherClientUsers :many
DELETE FROM client_access
WHERE client_id = @client_id AND assignment_id IS NULL AND user_id <> ALL (@kept_user_ids::uuid[])
RETURNING user_id;
