CREATE TABLE vehicles (
    id                  uuid PRIMARY KEY,
    org_id              uuid NOT NULL REFERENCES organisations,
    label               text NOT NULL,
    plate               text NOT NULL,
    seats               integer NOT NULL,
    active              boolean NOT NULL,
    location            text,
    equipment           text[] NOT NULL DEFAULT '{}' CHECK (equipment <@ '{automatic,child_seat,electric}'),
    next_inspection_on  date,
    initial_odometer_km integer,
    -- The highest reading of the vehicle's bookings.
    last_odometer_km    integer,
    revision            integer NOT NULL DEFAULT 1,
    feed_channels       text[] NOT NULL DEFAULT '{organisation,platform}',
    UNIQUE (org_id, id)
);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON vehicles
    FOR EACH ROW EXECUTE FUNCTION publish_row('vehicle');

CREATE VIEW readable_vehicles AS
SELECT reader.id AS reader_id, vehicles.*
FROM vehicles JOIN readers reader ON reader.org_id = vehicles.org_id;

-- A maintenance block is a booking too, so that one constraint decides every overlap.
CREATE TABLE vehicle_bookings (
    id                  uuid PRIMARY KEY,
    org_id              uuid NOT NULL,
    vehicle_id          uuid NOT NULL,
    user_id             uuid NOT NULL,
    kind                text NOT NULL DEFAULT 'trip' CHECK (kind IN ('trip', 'maintenance')),
    start_at            timestamptz NOT NULL,
    end_at              timestamptz NOT NULL,
    purpose             text NOT NULL,
    status              text NOT NULL CHECK (status IN ('booked', 'cancelled')),
    cancellation_reason text CHECK (cancellation_reason IN ('coordinator', 'maintenance', 'vehicle_retired')),
    assignment_id       uuid,
    calendar_item_id    uuid,
    returned_at         timestamptz,
    odometer_km         integer,
    damage_note         text,
    revision            integer NOT NULL DEFAULT 1,
    feed_channels       text[] NOT NULL GENERATED ALWAYS AS (ARRAY[user_id::text, 'organisation', 'platform']) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, vehicle_id) REFERENCES vehicles (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, assignment_id) REFERENCES assignments (org_id, id) ON DELETE SET NULL (assignment_id),
    FOREIGN KEY (org_id, calendar_item_id) REFERENCES calendar_items (org_id, id) ON DELETE SET NULL (calendar_item_id),
    CHECK (end_at > start_at),
    CHECK ((returned_at IS NULL) = (odometer_km IS NULL)),
    CONSTRAINT vehicle_bookings_no_overlap
        EXCLUDE USING gist (vehicle_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (status = 'booked')
);
CREATE INDEX vehicle_bookings_by_start ON vehicle_bookings (vehicle_id, start_at);
CREATE INDEX vehicle_bookings_by_assignment ON vehicle_bookings (assignment_id) WHERE assignment_id IS NOT NULL;
CREATE INDEX vehicle_bookings_by_calendar_item ON vehicle_bookings (calendar_item_id) WHERE calendar_item_id IS NOT NULL;
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON vehicle_bookings
    FOR EACH ROW EXECUTE FUNCTION publish_row('vehicle_booking', 'end_at');

-- reads_purpose covers the purpose and everything else that can name a family, photos included.
CREATE VIEW readable_vehicle_bookings AS
SELECT reader.id AS reader_id, (reader.is_coordinator OR reader.id = user_id)::boolean AS reads_purpose,
       vehicle_bookings.*
FROM vehicle_bookings JOIN readers reader ON reader.org_id = vehicle_bookings.org_id;
