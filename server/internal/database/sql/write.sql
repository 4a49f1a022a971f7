-- name: IncrementSyncVersion :exec
-- PostgreSQL delivers the notification only if the transaction commits.
WITH incremented AS (
    INSERT INTO sync_versions (org_id, sync_version) VALUES (@org_id, 1)
    ON CONFLICT (org_id) DO UPDATE SET sync_version = sync_versions.sync_version + 1
    RETURNING org_id, sync_version
), logged AS (
    INSERT INTO sync_commits (org_id, sync_version) SELECT org_id, sync_version FROM incremented
)
SELECT pg_notify('fallbuch_events', json_build_object('orgId', org_id, 'syncVersion', sync_version)::text)
FROM incremented;

-- name: GetIdempotencyKey :one
SELECT request_hash, result FROM idempotency_keys WHERE actor_id = @actor_id AND key = @key;

-- name: InsertIdempotencyKey :exec
INSERT INTO idempotency_keys (actor_id, key, request_hash, result, created_at)
VALUES (@actor_id, @key, @request_hash, @result, @created_at);

-- name: DeleteIdempotencyKeys :exec
DELETE FROM idempotency_keys WHERE created_at < @created_before;

-- name: RepublishRecords :exec
SELECT republish_records(@org_id, @entity, @ids::uuid[]);
