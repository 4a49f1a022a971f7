CREATE TABLE clients (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations,
    file_number   text NOT NULL,
    first_name    text NOT NULL,
    last_name     text NOT NULL,
    birth_date    date NOT NULL,
    status        text NOT NULL CHECK (status IN ('active', 'closed')),
    closed_on     date,
    street        text,
    postcode      text,
    town          text,
    custody       text,
    language      text,
    safety_note   text,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (ARRAY[id::text, 'coordinators']) STORED,
    UNIQUE (org_id, id),
    CONSTRAINT clients_file_number_unique UNIQUE (org_id, file_number),
    CHECK ((status = 'closed') = (closed_on IS NOT NULL))
);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON clients
    FOR EACH ROW EXECUTE FUNCTION publish_row('client');

-- A row without assignment_id is an assignment by administration. A row with one is a grant for a cover.
CREATE TABLE client_access (
    org_id          uuid NOT NULL,
    client_id       uuid NOT NULL,
    user_id         uuid NOT NULL,
    assignment_id   uuid,
    expires_at      timestamptz,
    granted_version bigint NOT NULL DEFAULT 0,
    UNIQUE NULLS NOT DISTINCT (client_id, user_id, assignment_id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    CONSTRAINT client_access_user_exists FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    CHECK ((assignment_id IS NULL) = (expires_at IS NULL))
);
CREATE INDEX client_access_by_user ON client_access (user_id, client_id);
CREATE TRIGGER set_granted_version BEFORE INSERT OR UPDATE ON client_access
    FOR EACH ROW EXECUTE FUNCTION set_granted_version();
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON client_access
    FOR EACH ROW EXECUTE FUNCTION publish_membership('client', 'client_id');

-- The access predicate of a client and of everything that inherits from it.
CREATE VIEW client_readers AS
SELECT reader.id AS reader_id, reader.role, reader.is_coordinator, clients.id AS client_id
FROM clients JOIN readers reader ON reader.org_id = clients.org_id
WHERE reader.is_coordinator
   -- OFFSET 0 keeps this an index lookup. The planner would otherwise hash every organisation's rows.
   OR EXISTS (SELECT FROM client_access WHERE client_id = clients.id AND user_id = reader.id OFFSET 0);

CREATE VIEW readable_clients AS
SELECT reader.reader_id, reader.is_coordinator AS reader_is_coordinator, clients.*,
       ARRAY(SELECT DISTINCT user_id FROM client_access WHERE client_id = clients.id ORDER BY user_id)::uuid[]
           AS assigned_user_ids,
       ARRAY(SELECT user_id FROM client_access WHERE client_id = clients.id AND assignment_id IS NULL
             ORDER BY user_id)::uuid[] AS permanent_user_ids,
       ARRAY(SELECT expires_at FROM client_access
             WHERE client_id = clients.id AND user_id = reader.reader_id AND expires_at IS NOT NULL
             ORDER BY expires_at DESC)::timestamptz[] AS grant_expiries
FROM clients JOIN client_readers reader ON reader.client_id = clients.id;
