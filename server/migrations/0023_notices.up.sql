CREATE TABLE notices (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    author_id     uuid NOT NULL,
    title         text NOT NULL,
    body          text NOT NULL,
    pinned        boolean NOT NULL,
    published_at  timestamptz NOT NULL,
    edited_at     timestamptz,
    -- The row stays, so that a late edit from an offline phone cannot publish the notice again.
    withdrawn_at  timestamptz,
    revision      integer NOT NULL DEFAULT 1,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (
        CASE WHEN withdrawn_at IS NULL THEN ARRAY['organisation', 'platform'] ELSE ARRAY[]::text[] END
    ) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES users (org_id, id)
);
CREATE INDEX notices_by_organisation ON notices (org_id, published_at, id);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON notices
    FOR EACH ROW EXECUTE FUNCTION publish_row('notice');

CREATE TABLE notice_reads (
    org_id    uuid NOT NULL,
    notice_id uuid NOT NULL,
    user_id   uuid NOT NULL,
    PRIMARY KEY (notice_id, user_id),
    FOREIGN KEY (org_id, notice_id) REFERENCES notices (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);

-- Sends the notice again only to those whose readBy changed. Republishing it to the organisation
-- would cost one pull per pair of users. created_version 0 keeps the event from being notice.new.
CREATE FUNCTION publish_notice_read() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO feed_entries (record_id, entity, org_id, channel, created_version, sync_version, removed)
    SELECT NEW.notice_id, 'notice', NEW.org_id, channel, 0, get_sync_version(NEW.org_id), false
    FROM unnest(ARRAY[NEW.user_id::text, 'coordinators', 'platform']) AS channel
    ON CONFLICT (record_id, entity, org_id, channel) DO UPDATE SET sync_version = excluded.sync_version, removed = false;
    RETURN NULL;
END
$$;
CREATE TRIGGER publish AFTER INSERT ON notice_reads FOR EACH ROW EXECUTE FUNCTION publish_notice_read();

-- A caseworker receives only their own receipt.
CREATE VIEW readable_notices AS
SELECT reader.id AS reader_id, notices.*,
       ARRAY(SELECT user_id FROM notice_reads
             WHERE notice_id = notices.id AND (reader.is_coordinator OR user_id = reader.id)
             ORDER BY user_id)::uuid[] AS read_by
FROM notices JOIN readers reader ON reader.org_id = notices.org_id
WHERE withdrawn_at IS NULL;
