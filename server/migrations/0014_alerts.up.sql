-- Tells one user that a record needs their attention. It holds ids only.
CREATE TABLE alerts (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    user_id       uuid NOT NULL,
    kind          text NOT NULL,
    entity        text NOT NULL,
    record_id     uuid NOT NULL,
    created_at    timestamptz NOT NULL,
    read_at       timestamptz,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (ARRAY[user_id::text]) STORED,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX alerts_by_record ON alerts (record_id, kind, user_id);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON alerts
    FOR EACH ROW EXECUTE FUNCTION publish_row('alert');

CREATE VIEW readable_alerts AS SELECT user_id AS reader_id, alerts.* FROM alerts;
