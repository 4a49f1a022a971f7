-- name: GetLatestCommit :one
SELECT sync_version, nonce FROM sync_commits WHERE org_id = @org_id ORDER BY sync_version DESC LIMIT 1;

-- name: HasCommit :one
SELECT EXISTS (SELECT FROM sync_commits WHERE org_id = @org_id AND sync_version = @sync_version AND nonce = @nonce);

-- name: ListChangedChannels :many
-- A channel that was granted since since_version is read from its start.
SELECT subscription.channel::text AS channel, first_entry.sync_version::bigint AS first_version
FROM feed_subscriptions subscription
CROSS JOIN LATERAL (
    SELECT sync_version FROM feed_entries
    WHERE org_id = subscription.org_id AND channel = subscription.channel
      AND sync_version >= CASE WHEN subscription.granted_version >= @since_version::bigint THEN 0
                               ELSE @since_version::bigint END
    ORDER BY sync_version LIMIT 1
) first_entry
WHERE subscription.reader_id = @reader_id AND subscription.channel >= @first_channel::text
ORDER BY subscription.channel;

-- name: ListFeedEntries :many
SELECT entity, record_id, sync_version FROM feed_entries
WHERE org_id = @org_id AND channel = @channel AND sync_version <= @until_version
  AND (sync_version, record_id, entity) > (@after_version::bigint, @after_id::uuid, @after_entity::text)
  AND (ends_at IS NULL OR ends_at >= @team_horizon::timestamptz OR channel NOT IN ('organisation', 'coordinators'))
  -- A phone holds no record that was removed before its first pull.
  AND (NOT removed OR sync_version > @first_version)
ORDER BY sync_version, record_id, entity
LIMIT @row_limit::integer;

-- name: ListOrganisationClientIDs :one
SELECT ARRAY(SELECT id FROM clients WHERE org_id = @org_id ORDER BY id)::uuid[];

-- name: ListAssignedClientIDs :one
SELECT ARRAY(SELECT DISTINCT client_id FROM client_access WHERE user_id = @user_id ORDER BY client_id)::uuid[];

-- name: ListReadableThreadIDs :many
SELECT id FROM readable_threads WHERE reader_id = @reader_id ORDER BY id;

-- name: ListChangedEntities :many
SELECT DISTINCT entity FROM feed_entries WHERE org_id = @org_id AND sync_version = @sync_version;
