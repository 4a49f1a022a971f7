CREATE TABLE absences (
    id                 uuid PRIMARY KEY,
    org_id             uuid NOT NULL,
    user_id            uuid NOT NULL,
    kind               text NOT NULL CHECK (kind IN ('sick', 'vacation', 'other')),
    start_date         date NOT NULL,
    end_date           date NOT NULL,
    half_day_period    text CHECK (half_day_period IN ('morning', 'afternoon')),
    -- The half-open range of the absence in the organisation's time zone.
    start_at           timestamptz NOT NULL,
    end_at             timestamptz NOT NULL,
    note               text,
    status             text NOT NULL CHECK (status IN ('requested', 'approved', 'rejected', 'cancelled')),
    decided_by         uuid,
    decided_at         timestamptz,
    rejection_reason   text,
    cover_recipient_id uuid,
    handover_note      text,
    revision           integer NOT NULL,
    feed_channels      text[] NOT NULL GENERATED ALWAYS AS (ARRAY[user_id::text, 'coordinators', 'platform']) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, decided_by) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, cover_recipient_id) REFERENCES users (org_id, id),
    CHECK (end_date >= start_date),
    CHECK (half_day_period IS NULL OR end_date = start_date),
    -- Sickness may fall into a vacation, so each kind is checked against itself and against 'other'.
    CONSTRAINT absences_no_vacation_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(start_at, end_at) WITH &&)
        WHERE (status IN ('requested', 'approved') AND kind <> 'sick'),
    CONSTRAINT absences_no_sickness_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(start_at, end_at) WITH &&)
        WHERE (status IN ('requested', 'approved') AND kind <> 'vacation')
);
CREATE INDEX absences_by_user ON absences (user_id, end_at);
CREATE INDEX absences_by_start ON absences (org_id, start_date, id);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON absences
    FOR EACH ROW EXECUTE FUNCTION publish_row('absence');

CREATE VIEW readable_absences AS
SELECT reader.id AS reader_id, absences.*
FROM absences JOIN readers reader ON reader.org_id = absences.org_id
WHERE reader.is_coordinator OR reader.id = absences.user_id;
