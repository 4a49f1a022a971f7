package fleet

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/task"
)

// maxDistanceKm catches a digit too many, which would block every later reading.
const maxDistanceKm = 10_000

// ReturnBooking records the end of a trip. For a returned trip it corrects the reading.
func ReturnBooking(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.VehicleReturnInput) (api.VehicleBooking, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.VehicleBooking, error) {
		booking, err := getManagedBooking(ctx, tx, id)
		if err != nil {
			return api.VehicleBooking{}, err
		}
		if err := saveReturn(ctx, tx, booking, input); err != nil {
			return api.VehicleBooking{}, fmt.Errorf("return vehicle booking %s: %w", id, err)
		}
		return getBooking(ctx, tx.Queries, actor, id)
	})
}

func saveReturn(ctx context.Context, tx *database.Tx, booking api.VehicleBooking, input api.VehicleReturnInput) error {
	if booking.Kind != api.VehicleBookingKindTrip || booking.Status != api.VehicleBookingStatusBooked {
		return problem.Conflict("invalid_status_transition", "vehicle booking %s is cancelled or a maintenance block", booking.ID)
	}
	returnedAt := api.GetValueOr(booking.ReturnedAt, getEarliest(tx.Now, api.GetValueOr(input.ReturnedAt, tx.Now)))
	if returnedAt.Before(booking.Start) {
		return problem.Conflict("booking_not_started", "returnedAt must not be before the start of vehicle booking %s", booking.ID)
	}
	vehicle, err := getVehicle(ctx, tx.Queries, tx.Actor, booking.VehicleID)
	if err != nil {
		return err
	}
	if err := checkReading(ctx, tx.Queries, vehicle, booking.Start, input.OdometerKm); err != nil {
		return err
	}
	err = tx.ReturnVehicleBooking(ctx, queries.ReturnVehicleBookingParams{
		ID: booking.ID, EndAt: getEndAfterReturn(booking, returnedAt), ReturnedAt: returnedAt,
		OdometerKm: input.OdometerKm, DamageNote: cmp.Or(input.DamageNote, booking.DamageNote),
	})
	if err != nil {
		return err
	}
	if input.DamageNote != nil && *input.DamageNote != api.GetValueOr(booking.DamageNote, "") {
		if err := task.CreateForDamage(ctx, tx, vehicle, booking.ID, *input.DamageNote); err != nil {
			return err
		}
	}
	return tx.RefreshVehicleOdometer(ctx, vehicle.ID)
}

// getEndAfterReturn frees the slot from the minute of the return. A trip keeps at least one minute,
// and a late return does not reach into the next booking.
func getEndAfterReturn(booking api.VehicleBooking, returnedAt time.Time) time.Time {
	end := returnedAt.Truncate(time.Minute)
	if !end.After(booking.Start) {
		end = booking.Start.Add(time.Minute)
	}
	return getEarliest(end, booking.End)
}

func getEarliest(instants ...time.Time) time.Time {
	return slices.MinFunc(instants, time.Time.Compare)
}

// checkReading compares with the neighbouring trips, because offline returns can arrive in any order.
func checkReading(ctx context.Context, q *queries.Queries, vehicle api.Vehicle, tripStart time.Time, odometerKm int) error {
	previousKm, err := getPreviousReading(ctx, q, vehicle, tripStart)
	if err != nil {
		return err
	}
	nextKm, err := getNextReading(ctx, q, vehicle.ID, tripStart)
	switch {
	case err != nil:
		return err
	case previousKm != nil && odometerKm < *previousKm:
		return problem.Conflict("odometer_below_previous", "odometerKm must be at least the previous reading %d", *previousKm)
	case nextKm != nil && odometerKm > *nextKm:
		return problem.Conflict("odometer_above_next", "odometerKm must be at most the next reading %d", *nextKm)
	case previousKm != nil && odometerKm > *previousKm+maxDistanceKm:
		return problem.Conflict("odometer_implausible", "odometerKm must be at most %d above the previous reading %d", maxDistanceKm, *previousKm)
	}
	return nil
}

// getPreviousReading returns nil if the vehicle has no reading before instant, not even an initial one.
func getPreviousReading(ctx context.Context, q *queries.Queries, vehicle api.Vehicle, instant time.Time) (*int, error) {
	odometerKm, err := q.GetPreviousVehicleOdometer(ctx, vehicle.ID, instant)
	if err != nil && !database.IsNoRows(err) {
		return nil, fmt.Errorf("get previous reading of vehicle %s: %w", vehicle.ID, err)
	}
	return cmp.Or(odometerKm, vehicle.InitialOdometerKm), nil
}

// getNextReading returns nil if no trip after instant has a reading.
func getNextReading(ctx context.Context, q *queries.Queries, vehicleID uuid.UUID, instant time.Time) (*int, error) {
	odometerKm, err := q.GetNextVehicleOdometer(ctx, vehicleID, instant)
	if err != nil && !database.IsNoRows(err) {
		return nil, fmt.Errorf("get next reading of vehicle %s: %w", vehicleID, err)
	}
	return odometerKm, nil
}
