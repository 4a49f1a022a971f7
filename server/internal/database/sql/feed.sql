-- name: GetLatestCommit :one
SELECT sync_version, nonce FROM sync_commits WHERE org_id = @org_id ORDER BY sync_version DESC LIMIT 1;

-- name: HasCommit :one
SELECT EXISTS (SELECT FROM sync_commits WHERE org_id = @org_id AND sync_version = @sync_version AND nonce = @nonce);

-- name: ListFeedEntries :many
WITH pending AS (
    SELECT entry.entity, entry.record_id,
           greatest(entry.sync_version, subscription.granted_version)::bigint AS version
    FROM feed_subscriptions subscription
    CROSS JOIN LATERAL (
        SELECT entity, record_id, sync_version FROM feed_entries
        WHERE org_id = subscription.org_id AND channel = subscription.channel
          AND sync_version >= CASE WHEN subscription.granted_version >= @after_version::bigint THEN 0
                                   ELSE @after_version::bigint END
          AND (ends_at IS NULL OR ends_at >= @team_horizon::timestamptz
               OR channel NOT IN ('organisation', 'coordinators'))
          -- A phone holds no record that was removed before its first pull.
          AND (NOT removed OR sync_version > @first_version::bigint)
        -- OFFSET 0 keeps the planner on one index range scan per channel.
        OFFSET 0
    ) entry
    WHERE subscription.reader_id = @reader_id
)
SELECT entity, record_id, version, count(*) OVER () AS pending_count
FROM pending
WHERE (version, record_id, entity) > (@after_version::bigint, @after_id::uuid, @after_entity::text)
ORDER BY version, record_id, entity
LIMIT @page_size::integer;

-- name: ListReadableClientIDs :many
SELECT clients.id FROM clients WHERE clients.org_id = @org_id AND @is_coordinator::boolean
UNION ALL
SELECT DISTINCT client_id FROM client_access WHERE user_id = @reader_id AND NOT @is_coordinator::boolean
ORDER BY 1;

-- name: ListReadableThreadIDs :many
SELECT id FROM readable_threads WHERE reader_id = @reader_id ORDER BY id;

-- name: ListChangedEntities :many
SELECT DISTINCT entity FROM feed_entries WHERE org_id = @org_id AND sync_version = @sync_version;
