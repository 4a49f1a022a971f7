-- name: GetLastAuditEvent :one
SELECT sequence, hash FROM audit_events WHERE org_id = @org_id ORDER BY sequence DESC LIMIT 1;

-- name: InsertAuditEvent :exec
INSERT INTO audit_events (org_id, sequence, id, entity, entity_id, user_id, action, at, record_hash, prev_hash, hash)
VALUES (@org_id, @sequence, @id, @entity, @entity_id, @user_id, @action, @at, @record_hash, @prev_hash, @hash);

-- name: PageAuditEvents :many
-- describes_record: the stored record must still have this event's record hash.
SELECT sqlc.embed(audit_events),
       (record_hash <> '' AND (action = 'lock' OR starts_with(action, 'finalise') OR NOT EXISTS (
           SELECT FROM audit_events later
           WHERE later.entity_id = audit_events.entity_id AND later.sequence > audit_events.sequence
             AND later.org_id = audit_events.org_id AND later.entity = audit_events.entity AND later.record_hash <> ''
       )))::boolean AS describes_record
FROM audit_events
WHERE audit_events.org_id = @org_id AND audit_events.sequence > @after_sequence AND audit_events.sequence <= @last_sequence
ORDER BY audit_events.sequence LIMIT @row_limit::integer;

-- name: GetLastAuditEventUpTo :one
SELECT sequence, hash FROM audit_events WHERE org_id = @org_id AND sequence <= @sequence ORDER BY sequence DESC LIMIT 1;
