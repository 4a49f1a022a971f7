CREATE TABLE audit_events (
    org_id      uuid NOT NULL REFERENCES organisations,
    -- Position in the organisation's chain, from 1.
    sequence    bigint NOT NULL,
    id          uuid NOT NULL,
    entity      text NOT NULL,
    entity_id   uuid NOT NULL,
    -- NULL for the web platform, the command line and jobs.
    user_id     uuid,
    action      text NOT NULL,
    at          timestamptz NOT NULL,
    record_hash text NOT NULL,
    prev_hash   text NOT NULL,
    hash        text NOT NULL,
    PRIMARY KEY (org_id, sequence),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX audit_events_by_record ON audit_events (entity_id, sequence);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is not allowed: the row is immutable', TG_OP, TG_TABLE_NAME;
END
$$;
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
