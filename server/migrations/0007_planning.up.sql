CREATE TABLE assignments (
    id                 uuid PRIMARY KEY,
    org_id             uuid NOT NULL,
    client_id          uuid NOT NULL,
    owner_id           uuid,
    start_at           timestamptz NOT NULL,
    end_at             timestamptz NOT NULL,
    kind               text NOT NULL,
    status             text NOT NULL CHECK (status IN ('scheduled', 'pooled', 'done', 'cancelled')),
    -- When the assignment last entered the pool. It is never cleared.
    pooled_at          timestamptz,
    pool_cause         text CHECK (pool_cause IN ('released', 'absence', 'access_ended', 'planned')),
    pool_reason        text,
    released_by        uuid,
    -- The absence whose approval pooled the assignment.
    absence_id         uuid,
    cover_recipient_id uuid,
    handover_note      text,
    -- The expiry of the grant that the owner holds, or that the releaser held. Taking a release
    -- back restores this value, so that moving, releasing and taking back extends no access.
    grant_expires_at   timestamptz,
    series_id          uuid,
    revision           integer NOT NULL DEFAULT 1,
    feed_channels      text[] NOT NULL GENERATED ALWAYS AS (array_remove(ARRAY[
        owner_id::text, released_by::text, 'coordinators', 'platform',
        CASE WHEN status = 'pooled' THEN coalesce(cover_recipient_id::text, 'organisation') END
    ], NULL)) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, released_by) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, absence_id) REFERENCES absences (org_id, id),
    FOREIGN KEY (org_id, cover_recipient_id) REFERENCES users (org_id, id),
    CHECK (end_at > start_at),
    CHECK (status = 'cancelled' OR (status = 'pooled') = (owner_id IS NULL))
);
CREATE INDEX assignments_by_owner ON assignments (owner_id, end_at);
CREATE INDEX assignments_by_client ON assignments (client_id, owner_id);
CREATE INDEX assignments_by_start ON assignments (org_id, start_at, id);
CREATE INDEX assignments_in_pool ON assignments (org_id, end_at) WHERE status = 'pooled';
CREATE INDEX assignments_by_series ON assignments (series_id) WHERE series_id IS NOT NULL;
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON assignments
    FOR EACH ROW EXECUTE FUNCTION publish_row('assignment', 'end_at');

ALTER TABLE client_access ADD FOREIGN KEY (org_id, assignment_id) REFERENCES assignments (org_id, id);
CREATE UNIQUE INDEX client_access_by_assignment ON client_access (assignment_id) WHERE assignment_id IS NOT NULL;
CREATE INDEX client_access_by_expiry ON client_access (org_id, expires_at) WHERE expires_at IS NOT NULL;

CREATE VIEW readable_assignments AS
SELECT reader.id AS reader_id, reader.is_coordinator AS reader_is_coordinator, assignments.*,
       clients.postcode, clients.town,
       EXISTS (SELECT FROM client_readers WHERE client_id = assignments.client_id AND reader_id = reader.id)
           AS reads_client
FROM assignments
JOIN readers reader ON reader.org_id = assignments.org_id
JOIN clients ON clients.id = assignments.client_id
WHERE reader.is_coordinator
   OR reader.id IN (assignments.owner_id, assignments.released_by)
   OR (assignments.status = 'pooled' AND reader.id = coalesce(assignments.cover_recipient_id, reader.id));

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
    -- NULL for an item that its user created.
    planned_by    uuid,
    revision      integer NOT NULL,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (ARRAY[user_id::text, 'coordinators', 'platform']) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    FOREIGN KEY (org_id, planned_by) REFERENCES users (org_id, id),
    CHECK (end_at > start_at)
);
CREATE INDEX calendar_items_by_user ON calendar_items (user_id, end_at);
CREATE INDEX calendar_items_by_client ON calendar_items (client_id, user_id) WHERE client_id IS NOT NULL;
CREATE INDEX calendar_items_by_start ON calendar_items (org_id, start_at, id);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON calendar_items
    FOR EACH ROW EXECUTE FUNCTION publish_row('calendar_item', 'end_at');

CREATE VIEW readable_calendar_items AS
SELECT reader.id AS reader_id, calendar_items.*,
       EXISTS (SELECT FROM client_readers WHERE client_id = calendar_items.client_id AND reader_id = reader.id)
           AS reads_client
FROM calendar_items JOIN readers reader ON reader.org_id = calendar_items.org_id
WHERE reader.is_coordinator OR reader.id = calendar_items.user_id;

-- Assignments and calendar items name their client only to readers of that client, so a user
-- who gains or loses a client receives them again.
CREATE FUNCTION republish_planning_of_access() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    access client_access := coalesce(NEW, OLD);
BEGIN
    PERFORM republish_records(access.org_id, 'assignment', ARRAY(
        SELECT id FROM assignments
        WHERE client_id = access.client_id AND (status = 'pooled' OR access.user_id IN (owner_id, released_by))));
    PERFORM republish_records(access.org_id, 'calendar_item', ARRAY(
        SELECT id FROM calendar_items WHERE client_id = access.client_id AND user_id = access.user_id));
    RETURN NULL;
END
$$;
CREATE TRIGGER republish_planning AFTER INSERT OR DELETE ON client_access
    FOR EACH ROW EXECUTE FUNCTION republish_planning_of_access();

-- A pooled assignment carries its client's postcode and town.
CREATE FUNCTION republish_pool_of_client() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM republish_records(NEW.org_id, 'assignment', ARRAY(
        SELECT id FROM assignments WHERE client_id = NEW.id AND status = 'pooled'));
    RETURN NULL;
END
$$;
CREATE TRIGGER republish_pool AFTER UPDATE ON clients
    FOR EACH ROW WHEN ((OLD.postcode, OLD.town) IS DISTINCT FROM (NEW.postcode, NEW.town))
    EXECUTE FUNCTION republish_pool_of_client();
