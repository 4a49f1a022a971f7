CREATE TABLE time_entries (
    id               uuid PRIMARY KEY,
    org_id           uuid NOT NULL,
    user_id          uuid NOT NULL,
    client_id        uuid,
    assignment_id    uuid,
    doc_id           uuid,
    activity         text NOT NULL
        CHECK (activity IN ('direct_contact', 'indirect_work', 'travel', 'no_show', 'internal')),
    start_at         timestamptz NOT NULL,
    -- NULL while the timer runs.
    end_at           timestamptz,
    paused_at        timestamptz,
    break_min        integer NOT NULL CHECK (break_min >= 0),
    source           text NOT NULL CHECK (source IN ('timer', 'manual')),
    note             text,
    -- The day and month of start_at in the organisation's time zone.
    day              date NOT NULL,
    month            text NOT NULL,
    worked_minutes   integer NOT NULL GENERATED ALWAYS AS
        (coalesce((extract(epoch FROM end_at - start_at) / 60)::integer - break_min, 0)) STORED,
    billable_minutes integer NOT NULL DEFAULT 0,
    revision         integer NOT NULL DEFAULT 1,
    feed_channels    text[] NOT NULL GENERATED ALWAYS AS
        (array_remove(ARRAY[user_id::text, client_id::text, 'platform'], NULL)) STORED,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    FOREIGN KEY (org_id, assignment_id) REFERENCES assignments (org_id, id),
    FOREIGN KEY (org_id, doc_id) REFERENCES documentation (org_id, id) ON DELETE SET NULL (doc_id),
    CHECK ((activity = 'internal') = (client_id IS NULL)),
    CHECK (end_at IS NULL OR worked_minutes > 0),
    CONSTRAINT time_entries_no_overlap
        EXCLUDE USING gist (user_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (end_at IS NOT NULL)
);
CREATE UNIQUE INDEX time_entries_one_running_timer ON time_entries (user_id) WHERE end_at IS NULL;
CREATE INDEX time_entries_by_user ON time_entries (user_id, month, start_at) INCLUDE (worked_minutes);
CREATE INDEX time_entries_by_client ON time_entries (client_id, start_at, id);
CREATE INDEX time_entries_by_documentation ON time_entries (doc_id) WHERE doc_id IS NOT NULL;
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON time_entries
    FOR EACH ROW EXECUTE FUNCTION publish_row('time_entry');

CREATE VIEW readable_time_entries AS
SELECT reader.id AS reader_id, time_entries.*, clients.file_number AS client_file_number
FROM time_entries
JOIN readers reader ON reader.org_id = time_entries.org_id
LEFT JOIN clients ON clients.id = time_entries.client_id
WHERE reader.id = time_entries.user_id
   OR reader.is_manager
   OR EXISTS (SELECT FROM client_readers WHERE client_id = time_entries.client_id AND reader_id = reader.id);

-- The half-open range of a visit, at least one minute long, so that a visit without an end can overlap.
CREATE FUNCTION get_visit_range(start_at timestamptz, end_at timestamptz) RETURNS tstzrange
LANGUAGE sql STABLE AS $$
    SELECT tstzrange(start_at, greatest(end_at, start_at + interval '1 minute'))
$$;
