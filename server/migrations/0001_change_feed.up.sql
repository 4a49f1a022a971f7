CREATE EXTENSION IF NOT EXISTS btree_gist;

-- Every write transaction starts by incrementing its organisation's row and holds that row lock
-- until it commits, so version order is commit order.
CREATE TABLE sync_versions (
    org_id       uuid PRIMARY KEY,
    sync_version bigint NOT NULL
);

-- A cursor names a version and its nonce. After a database restore the pair no longer exists.
CREATE TABLE sync_commits (
    org_id       uuid NOT NULL,
    sync_version bigint NOT NULL,
    nonce        uuid NOT NULL DEFAULT gen_random_uuid(),
    PRIMARY KEY (org_id, sync_version)
);

-- One row per record and channel. A channel is 'organisation', 'coordinators', 'managers',
-- 'platform', the id of a user or client, or 'thread <id>'. The prefix is needed because users
-- choose a thread's id. Channels decide which records a phone caches.
-- They grant nothing: the readable_* views decide access.
CREATE TABLE feed_entries (
    record_id       uuid NOT NULL,
    entity          text NOT NULL,
    org_id          uuid NOT NULL,
    channel         text COLLATE "C" NOT NULL,
    created_version bigint NOT NULL,
    sync_version    bigint NOT NULL,
    -- The record was deleted or left this channel.
    removed         boolean NOT NULL,
    -- The latest end that the record has had. Team channels skip records that ended long ago.
    ends_at         timestamptz,
    PRIMARY KEY (record_id, entity, org_id, channel)
);
CREATE INDEX feed_entries_by_channel ON feed_entries (org_id, channel, sync_version, record_id, entity)
    INCLUDE (removed, ends_at);
CREATE INDEX feed_entries_by_version ON feed_entries (org_id, sync_version);

-- The functions in this file use PL/pgSQL because it keeps its query plans between calls.
CREATE FUNCTION get_sync_version(target_org_id uuid) RETURNS bigint
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (SELECT sync_version FROM sync_versions WHERE org_id = target_org_id);
END
$$;

CREATE FUNCTION publish_record(
    target_org_id uuid, target_entity text, target_id uuid, channels text[], record_end timestamptz
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    current_version bigint := get_sync_version(target_org_id);
BEGIN
    channels := array_remove(channels, NULL);
    UPDATE feed_entries SET removed = true, sync_version = current_version
    WHERE record_id = target_id AND entity = target_entity AND org_id = target_org_id
      AND NOT removed AND channel <> ALL (channels);

    INSERT INTO feed_entries AS entry
        (record_id, entity, org_id, channel, created_version, sync_version, removed, ends_at)
    SELECT DISTINCT target_id, target_entity, target_org_id, channel,
           current_version, current_version, false, record_end
    FROM unnest(channels) AS channel
    ON CONFLICT (record_id, entity, org_id, channel) DO UPDATE
    SET sync_version = current_version, removed = false, ends_at = greatest(entry.ends_at, record_end);
END
$$;

-- Row trigger for tables with id, org_id and feed_channels.
-- Arguments: the entity name, and optionally the column that holds the record's end.
CREATE FUNCTION publish_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE' THEN
        PERFORM publish_record(OLD.org_id, TG_ARGV[0], OLD.id, '{}', NULL);
    ELSE
        PERFORM publish_record(NEW.org_id, TG_ARGV[0], NEW.id, NEW.feed_channels,
            CASE WHEN TG_NARGS = 2 THEN (to_jsonb(NEW) ->> TG_ARGV[1])::timestamptz END);
    END IF;
    RETURN NULL;
END
$$;

-- Sends records again whose representation or readers changed although their own rows did not.
CREATE FUNCTION republish_records(target_org_id uuid, target_entity text, target_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    current_version bigint := get_sync_version(target_org_id);
BEGIN
    UPDATE feed_entries SET sync_version = current_version
    WHERE record_id = ANY (target_ids) AND entity = target_entity AND org_id = target_org_id AND NOT removed;
END
$$;

CREATE FUNCTION set_granted_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.granted_version := get_sync_version(NEW.org_id);
    RETURN NEW;
END
$$;

-- Row trigger for membership tables with org_id and user_id. It republishes the parent record,
-- and tells a removed member through their own channel.
-- Arguments: the parent's entity name and the column that holds the parent's id.
CREATE FUNCTION publish_membership() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    membership record := coalesce(NEW, OLD);
    parent_id uuid := to_jsonb(membership) ->> TG_ARGV[1];
    current_version bigint := get_sync_version(membership.org_id);
BEGIN
    PERFORM republish_records(membership.org_id, TG_ARGV[0], ARRAY[parent_id]);
    IF TG_OP = 'DELETE' THEN
        INSERT INTO feed_entries (record_id, entity, org_id, channel, created_version, sync_version, removed)
        VALUES (parent_id, TG_ARGV[0], OLD.org_id, OLD.user_id::text, current_version, current_version, true)
        ON CONFLICT (record_id, entity, org_id, channel) DO UPDATE SET sync_version = current_version;
    END IF;
    RETURN NULL;
END
$$;

CREATE TABLE idempotency_keys (
    actor_id     uuid NOT NULL,
    key          text NOT NULL,
    request_hash bytea NOT NULL,
    result       bytea NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (actor_id, key)
);
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);
