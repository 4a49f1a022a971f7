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
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON service_quotas
    FOR EACH ROW EXECUTE FUNCTION publish_row('service_quota');

-- A month without a row is open.
CREATE TABLE month_statements (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    user_id       uuid NOT NULL,
    month         text NOT NULL,
    total_minutes integer NOT NULL DEFAULT 0,
    status        text NOT NULL CHECK (status IN ('open', 'submitted', 'locked')),
    locked_by     uuid,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (ARRAY[user_id::text, 'managers', 'platform']) STORED,
    UNIQUE (user_id, month),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, locked_by) REFERENCES users (org_id, id)
);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON month_statements
    FOR EACH ROW EXECUTE FUNCTION publish_row('month_statement');
