CREATE TABLE assignments (
    id                 uuid PRIMARY KEY,
    org_id             uuid NOT NULL,
    client_id          uuid NOT NULL,
    owner_id           uuid,
    start_at           timestamptz NOT NULL,
    end_at             timestamptz NOT NULL,
    kind               text NOT NULL,
    status             text NOT NULL CHECK (status IN ('scheduled', 'pooled', 'done', 'cancelled')),
    pool_reason        text,
    released_by        uuid,
    -- The absence whose approval pooled the assignment.
    absence_id         uuid,
    cover_recipient_id uuid,
    handover_note      text,
    series_id          uuid,
    revision           integer NOT NULL DEFAULT 1,
    feed_channels      text[] NOT NULL GENERATED ALWAYS AS (ARRAY[
        owner_id::text, released_by::text, 'coordinators', 'platform',
        CASE WHEN status = 'pooled' THEN coalesce(cover_recipient_id::text, 'organisation') END
    ]) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, released_by) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, absence_id) REFERENCES absences (org_id, id),
    FOREIGN KEY (org_id, cover_recipient_id) REFERENCES users (org_id, id),
    CHECK (end_at > start_at)
);
CREATE INDEX assignments_by_owner ON assignments (owner_id, end_at);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON assignments
    FOR EACH ROW EXECUTE FUNCTION publish_row('assignment', 'end_at');

ALTER TABLE client_access ADD FOREIGN KEY (org_id, assignment_id) REFERENCES assignments (org_id, id);

CREATE TABLE calendar_items (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    user_id       uuid NOT NULL,
    kind          text NOT NULL CHECK (kind IN ('appointment', 'shift', 'assignment')),
    title         text NOT NULL,
    start_at      timestamptz NOT NULL,
    end_at        timestamptz NOT NULL,
    client_id     uuid,
    series_id     uuid,
    revision      integer NOT NULL,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (ARRAY[user_id::text, 'coordinators', 'platform']) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    CHECK (end_at > start_at)
);
CREATE INDEX calendar_items_by_user ON calendar_items (user_id, end_at);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON calendar_items
    FOR EACH ROW EXECUTE FUNCTION publish_row('calendar_item', 'end_at');
