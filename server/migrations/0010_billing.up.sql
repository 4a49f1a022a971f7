CREATE TABLE service_quotas (
    id                  uuid PRIMARY KEY,
    org_id              uuid NOT NULL,
    client_id           uuid NOT NULL,
    payer_name          text NOT NULL,
    payer_reference     text NOT NULL,
    legal_basis         text NOT NULL,
    valid_from          date NOT NULL,
    valid_until         date NOT NULL,
    quota_minutes       integer NOT NULL,
    quota_period        text NOT NULL CHECK (quota_period IN ('week', 'month', 'total')),
    billable_activities text[] NOT NULL,
    rounding_minutes    integer NOT NULL CHECK (rounding_minutes > 0),
    feed_channels       text[] NOT NULL GENERATED ALWAYS AS (ARRAY[client_id::text, 'coordinators']) STORED,
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    CONSTRAINT service_quotas_no_overlap
        EXCLUDE USING gist (client_id WITH =, daterange(valid_from, valid_until, '[]') WITH &&)
);
CREATE INDEX service_quotas_by_client ON service_quotas (client_id, valid_from);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON service_quotas
    FOR EACH ROW EXECUTE FUNCTION publish_row('service_quota');

CREATE VIEW readable_service_quotas AS
SELECT reader.reader_id, service_quotas.*
FROM service_quotas JOIN client_readers reader ON reader.client_id = service_quotas.client_id;

-- A month without a row is open.
CREATE TABLE month_statements (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    user_id       uuid NOT NULL,
    month         text NOT NULL,
    total_minutes integer NOT NULL DEFAULT 0,
    status        text NOT NULL CHECK (status IN ('open', 'submitted', 'locked')),
    submitted_by  uuid,
    submitted_at  timestamptz,
    locked_by     uuid,
    locked_at     timestamptz,
    -- Set from a reopening until the next submission.
    reopen_reason text,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (ARRAY[user_id::text, 'managers', 'platform']) STORED,
    UNIQUE (user_id, month),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, submitted_by) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, locked_by) REFERENCES users (org_id, id)
);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON month_statements
    FOR EACH ROW EXECUTE FUNCTION publish_row('month_statement');
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON month_statements
    FOR EACH ROW WHEN (OLD.status = 'locked') EXECUTE FUNCTION refuse_change();

-- The access predicate of a user's statements, stored or not.
CREATE VIEW statement_readers AS
SELECT reader.id AS reader_id, users.id AS user_id
FROM users JOIN readers reader ON reader.org_id = users.org_id
WHERE reader.is_manager OR reader.id = users.id;

CREATE VIEW readable_month_statements AS
SELECT reader.reader_id, month_statements.*
FROM month_statements JOIN statement_readers reader ON reader.user_id = month_statements.user_id;
