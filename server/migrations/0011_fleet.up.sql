CREATE TABLE vehicles (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations,
    label         text NOT NULL,
    plate         text NOT NULL,
    seats         integer NOT NULL,
    active        boolean NOT NULL,
    revision      integer NOT NULL DEFAULT 1,
    feed_channels text[] NOT NULL DEFAULT '{organisation,platform}',
    UNIQUE (org_id, id)
);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON vehicles
    FOR EACH ROW EXECUTE FUNCTION publish_row('vehicle');

CREATE TABLE vehicle_bookings (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    vehicle_id    uuid NOT NULL,
    user_id       uuid NOT NULL,
    start_at      timestamptz NOT NULL,
    end_at        timestamptz NOT NULL,
    purpose       text NOT NULL,
    status        text NOT NULL CHECK (status IN ('booked', 'cancelled')),
    revision      integer NOT NULL DEFAULT 1,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (ARRAY[user_id::text, 'organisation', 'platform']) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, vehicle_id) REFERENCES vehicles (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    CONSTRAINT vehicle_bookings_no_overlap
        EXCLUDE USING gist (vehicle_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (status = 'booked')
);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON vehicle_bookings
    FOR EACH ROW EXECUTE FUNCTION publish_row('vehicle_booking', 'end_at');

-- reads_purpose covers the purpose and everything else that can name a family, photos included.
CREATE VIEW readable_vehicle_bookings AS
SELECT reader.id AS reader_id, (reader.is_coordinator OR reader.id = user_id)::boolean AS reads_purpose,
       vehicle_bookings.*
FROM vehicle_bookings JOIN readers reader ON reader.org_id = vehicle_bookings.org_id;
