-- name: GetReadableVehicle :one
SELECT * FROM readable_vehicles WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableVehicles :many
SELECT * FROM readable_vehicles WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: UpsertVehicle :execrows
INSERT INTO vehicles (id, org_id, label, plate, seats, active, location, equipment, next_inspection_on, initial_odometer_km)
VALUES (@id, @org_id, @label, @plate, @seats, @active, @location, @equipment, @next_inspection_on, @initial_odometer_km)
ON CONFLICT (id) DO UPDATE SET
    label = excluded.label, plate = excluded.plate, seats = excluded.seats, active = excluded.active,
    location = excluded.location, equipment = excluded.equipment, next_inspection_on = excluded.next_inspection_on,
    initial_odometer_km = excluded.initial_odometer_km,
    revision = vehicles.revision + (
        (vehicles.label, vehicles.plate, vehicles.seats, vehicles.active, vehicles.location, vehicles.equipment,
         vehicles.next_inspection_on, vehicles.initial_odometer_km) IS DISTINCT FROM
        (excluded.label, excluded.plate, excluded.seats, excluded.active, excluded.location, excluded.equipment,
         excluded.next_inspection_on, excluded.initial_odometer_km))::integer
WHERE vehicles.org_id = excluded.org_id;

-- name: RefreshVehicleOdometer :exec
-- Readings never decrease from one trip to the next, so the latest is the highest.
UPDATE vehicles SET last_odometer_km = (
    SELECT odometer_km FROM vehicle_bookings WHERE vehicle_id = vehicles.id AND odometer_km IS NOT NULL
    ORDER BY start_at DESC LIMIT 1)
WHERE vehicles.id = @id;

-- name: GetReadableVehicleBooking :one
SELECT * FROM readable_vehicle_bookings WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableVehicleBookings :many
SELECT * FROM readable_vehicle_bookings WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: ListOverlappingVehicleBookings :many
SELECT * FROM vehicle_bookings
WHERE vehicle_id = @vehicle_id AND status = 'booked' AND id <> @excluded_id
  AND tstzrange(start_at, end_at) && tstzrange(@start_at::timestamptz, @end_at::timestamptz)
ORDER BY start_at;

-- name: ListUpcomingVehicleBookings :many
SELECT * FROM vehicle_bookings WHERE vehicle_id = @vehicle_id AND status = 'booked' AND start_at > @now;

-- name: UpsertVehicleBooking :execrows
-- A link to an assignment or appointment that was deleted while the phone was offline is dropped.
INSERT INTO vehicle_bookings (id, org_id, vehicle_id, user_id, kind, start_at, end_at, purpose, status,
                              assignment_id, calendar_item_id)
VALUES (@id, @org_id, @vehicle_id, @user_id, @kind, @start_at, @end_at, @purpose, 'booked',
        (SELECT assignments.id FROM assignments
         WHERE assignments.org_id = @org_id AND assignments.id = sqlc.narg(assignment_id)::uuid),
        (SELECT calendar_items.id FROM calendar_items
         WHERE calendar_items.org_id = @org_id AND calendar_items.id = sqlc.narg(calendar_item_id)::uuid))
ON CONFLICT (id) DO UPDATE SET
    vehicle_id = excluded.vehicle_id, start_at = excluded.start_at, end_at = excluded.end_at,
    purpose = excluded.purpose, assignment_id = excluded.assignment_id, calendar_item_id = excluded.calendar_item_id,
    cancellation_reason = NULL,
    revision = vehicle_bookings.revision + (
        (vehicle_bookings.vehicle_id, vehicle_bookings.start_at, vehicle_bookings.end_at, vehicle_bookings.purpose)
        IS DISTINCT FROM (excluded.vehicle_id, excluded.start_at, excluded.end_at, excluded.purpose))::integer
WHERE vehicle_bookings.org_id = excluded.org_id;

-- name: CancelVehicleBooking :exec
UPDATE vehicle_bookings SET status = 'cancelled', cancellation_reason = @cancellation_reason WHERE id = @id;

-- name: ShortenVehicleBookingForMaintenance :exec
UPDATE vehicle_bookings SET end_at = @end_at, cancellation_reason = 'maintenance', revision = revision + 1 WHERE id = @id;

-- name: ReturnVehicleBooking :exec
UPDATE vehicle_bookings SET end_at = @end_at, returned_at = @returned_at::timestamptz,
    odometer_km = @odometer_km::integer, damage_note = @damage_note
WHERE id = @id;

-- name: GetPreviousVehicleOdometer :one
SELECT odometer_km FROM vehicle_bookings
WHERE vehicle_id = @vehicle_id AND start_at < @start_at AND odometer_km IS NOT NULL ORDER BY start_at DESC LIMIT 1;

-- name: GetNextVehicleOdometer :one
SELECT odometer_km FROM vehicle_bookings
WHERE vehicle_id = @vehicle_id AND start_at > @start_at AND odometer_km IS NOT NULL ORDER BY start_at LIMIT 1;

-- name: ListVehicleTrips :many
SELECT booking.id, booking.start_at, booking.end_at, booking.purpose, booking.odometer_km,
       booking.damage_note, users.display_name AS driver_name
FROM readable_vehicle_bookings booking JOIN users ON users.id = booking.user_id
WHERE booking.reader_id = @reader_id AND booking.reads_purpose AND booking.vehicle_id = @vehicle_id
  AND booking.kind = 'trip' AND booking.status = 'booked'
  AND booking.start_at >= @month_start AND booking.start_at < @month_end AND booking.start_at <= @now
ORDER BY booking.start_at;
