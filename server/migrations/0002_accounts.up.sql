CREATE TABLE organisations (
    id             uuid PRIMARY KEY,
    org_id         uuid NOT NULL GENERATED ALWAYS AS (id) STORED,
    code           text NOT NULL CONSTRAINT organisations_code_unique UNIQUE,
    name           text NOT NULL,
    time_zone      text NOT NULL DEFAULT 'Europe/Berlin',
    federal_state  text NOT NULL,
    extra_days_off date[] NOT NULL DEFAULT '{}',
    street         text,
    postcode       text,
    town           text,
    api_key_hash   bytea NOT NULL UNIQUE,
    feed_channels  text[] NOT NULL DEFAULT '{organisation}'
);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON organisations
    FOR EACH ROW EXECUTE FUNCTION publish_row('organisation');

CREATE TABLE users (
    id                uuid PRIMARY KEY,
    org_id            uuid NOT NULL REFERENCES organisations,
    username          text NOT NULL,
    display_name      text NOT NULL,
    role              text NOT NULL CHECK (role IN ('caseworker', 'coordinator', 'manager')),
    active            boolean NOT NULL,
    email             text,
    language          text NOT NULL CHECK (language IN ('de', 'en')),
    password_hash     bytea,
    weekly_minutes    integer NOT NULL,
    -- ISO weekdays: 1 is Monday.
    working_weekdays  integer[] NOT NULL,
    annual_leave_days double precision NOT NULL,
    -- Days carried into a year, by year: {"2027": 2.5}.
    leave_carry_over  jsonb NOT NULL,
    feed_channels     text[] NOT NULL DEFAULT '{organisation}',
    UNIQUE (org_id, id),
    CONSTRAINT users_username_unique UNIQUE (org_id, username)
);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON users
    FOR EACH ROW EXECUTE FUNCTION publish_row('user');

-- Everyone who can read: active users, and each organisation's web platform under the organisation's id.
CREATE VIEW readers AS
SELECT id, org_id, role, (role <> 'caseworker')::boolean AS is_coordinator, (role = 'manager')::boolean AS is_manager
FROM users WHERE active
UNION ALL
SELECT id, id, 'platform', true, true FROM organisations;

CREATE VIEW readable_organisations AS
SELECT reader.id AS reader_id, organisations.*
FROM organisations JOIN readers reader ON reader.org_id = organisations.id;

CREATE VIEW readable_users AS
SELECT reader.id AS reader_id, (reader.is_coordinator OR reader.id = users.id)::boolean AS reads_employment, users.*
FROM users JOIN readers reader ON reader.org_id = users.org_id;

CREATE TABLE sessions (
    id                    uuid PRIMARY KEY,
    org_id                uuid NOT NULL,
    user_id               uuid NOT NULL,
    device_name           text NOT NULL,
    refresh_hash          bytea NOT NULL,
    -- Stays valid until its successor is used, so that a lost response ends no session.
    previous_refresh_hash bytea,
    created_at            timestamptz NOT NULL,
    last_used_at          timestamptz NOT NULL,
    end_reason            text CHECK (end_reason IN ('session_revoked', 'password_changed', 'user_deactivated')),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- account_hash covers unknown accounts too, so that the limit reveals nothing.
CREATE TABLE account_attempts (
    account_hash      bytea PRIMARY KEY,
    attempt_count     integer NOT NULL,
    window_started_at timestamptz NOT NULL
);

-- A single-use code that sets a password, from an invitation or a reset.
CREATE TABLE password_codes (
    user_id    uuid PRIMARY KEY REFERENCES users,
    code_hash  bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
