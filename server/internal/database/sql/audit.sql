-- name: GetLastAuditEvent :one
SELECT sequence, hash FROM audit_events WHERE org_id = @org_id ORDER BY sequence DESC LIMIT 1;

-- name: InsertAuditEvent :exec
INSERT INTO audit_events (org_id, sequence, id, entity, entity_id, user_id, action, at, record_hash, prev_hash, hash)
VALUES (@org_id, @sequence, @id, @entity, @entity_id, @user_id, @action, @at, @record_hash, @prev_hash, @hash);
