-- name: GetClientIDByFileNumber :one
SELECT id FROM clients WHERE org_id = @org_id AND file_number = @file_number;

-- name: ListClientRecordIDs :many
-- Everything that belongs to a client, oldest first. The readable_* views decide what is exported.
SELECT entity::text, id::uuid FROM (
    SELECT 'contact' AS entity, id, NULL::timestamptz AS at FROM contacts WHERE contacts.client_id = @client_id
    UNION ALL SELECT 'service_quota', id, valid_from FROM service_quotas WHERE service_quotas.client_id = @client_id
    UNION ALL SELECT 'documentation', id, occurred_at FROM documentation WHERE documentation.client_id = @client_id
    UNION ALL SELECT 'signature', id, signed_at FROM signatures WHERE signatures.client_id = @client_id
    UNION ALL SELECT 'file_asset', id, created_at FROM files WHERE files.client_id = @client_id
    UNION ALL SELECT 'time_entry', id, start_at FROM time_entries WHERE time_entries.client_id = @client_id
    UNION ALL SELECT 'assignment', id, start_at FROM assignments WHERE assignments.client_id = @client_id
    UNION ALL SELECT 'calendar_item', id, start_at FROM calendar_items WHERE calendar_items.client_id = @client_id
    UNION ALL SELECT 'task', id, due_at FROM tasks WHERE tasks.client_id = @client_id
) records ORDER BY at, id;

-- name: CountClientDrafts :one
SELECT count(*)::integer FROM documentation WHERE client_id = @client_id AND status <> 'final';

-- name: ListUserDisplayNames :many
SELECT id, display_name FROM users WHERE org_id = @org_id;
