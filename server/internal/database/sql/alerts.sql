-- name: InsertAlerts :exec
INSERT INTO alerts (id, org_id, user_id, kind, entity, record_id, created_at)
SELECT gen_random_uuid(), @org_id, unnest(@user_ids::uuid[]), @kind, @entity, @record_id, @created_at;

-- name: HasAlert :one
SELECT EXISTS (SELECT FROM alerts WHERE record_id = @record_id AND kind = @kind);

-- name: DeleteRecordAlerts :exec
DELETE FROM alerts WHERE org_id = @org_id AND record_id = @record_id AND kind = @kind;

-- name: MarkAlertRead :exec
UPDATE alerts SET read_at = @read_at WHERE user_id = @user_id AND id = @id AND read_at IS NULL;

-- name: ListReadableAlerts :many
SELECT * FROM readable_alerts WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);
