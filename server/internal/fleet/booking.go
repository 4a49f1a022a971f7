package fleet

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

const maxTripDays = 7

// PutBooking creates or changes a trip or a maintenance block.
func PutBooking(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.VehicleBookingInput) (api.VehicleBooking, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.VehicleBooking, error) {
		booking := queries.UpsertVehicleBookingParams{
			ID: id, OrgID: actor.OrgID, VehicleID: input.VehicleID, UserID: actor.ID,
			Kind:    string(api.GetValueOr(input.Kind, api.VehicleBookingKindTrip)),
			StartAt: input.Start.Truncate(time.Microsecond), EndAt: input.End.Truncate(time.Microsecond),
			Purpose: strings.TrimSpace(input.Purpose), AssignmentID: input.AssignmentID, CalendarItemID: input.CalendarItemID,
		}
		stored, err := tx.GetReadableVehicleBooking(ctx, actor.ID, id)
		if err != nil && !database.IsNoRows(err) {
			return api.VehicleBooking{}, fmt.Errorf("get vehicle booking %s: %w", id, err)
		}
		if err == nil {
			if err := checkEditable(actor, stored, input.Revision); err != nil {
				return api.VehicleBooking{}, err
			}
			booking.Kind = stored.Kind
		}
		if err := checkBooking(ctx, tx, booking); err != nil {
			return api.VehicleBooking{}, err
		}
		if err := saveBooking(ctx, tx, booking); err != nil {
			return api.VehicleBooking{}, err
		}
		return getBooking(ctx, tx.Queries, actor, id)
	})
}

func checkEditable(actor access.Actor, stored queries.ReadableVehicleBooking, revision *int) error {
	if !isMaintenance(stored.Kind) && stored.UserID != actor.ID {
		return problem.Forbidden("only the owner changes vehicle booking %s", stored.ID)
	}
	if stored.Status == string(api.VehicleBookingStatusCancelled) || stored.ReturnedAt != nil {
		return problem.Conflict("invalid_status_transition", "vehicle booking %s is cancelled or returned", stored.ID)
	}
	return problem.CheckRevision(revision, stored.Revision)
}

func checkBooking(ctx context.Context, tx *database.Tx, booking queries.UpsertVehicleBookingParams) error {
	if isMaintenance(booking.Kind) {
		if err := tx.Actor.RequireCoordinator(); err != nil {
			return err
		}
	}
	if !booking.EndAt.After(booking.StartAt) {
		return problem.Invalid("invalid_time_range", "end must be after start")
	}
	// AddDate keeps the wall-clock time across a change of daylight saving time.
	latestEnd := booking.StartAt.In(tx.Actor.Location).AddDate(0, 0, maxTripDays)
	if !isMaintenance(booking.Kind) && booking.EndAt.After(latestEnd) {
		return problem.Invalid("booking_too_long", "end must be at most %d days after start", maxTripDays)
	}
	vehicle, err := getVehicle(ctx, tx.Queries, tx.Actor, booking.VehicleID)
	if err == nil && !vehicle.Active {
		return problem.Conflict("vehicle_retired", "vehicle %s is retired", vehicle.ID)
	}
	return err
}

// saveBooking looks up the overlaps first, because a violation of the exclusion constraint would not name them.
func saveBooking(ctx context.Context, tx *database.Tx, booking queries.UpsertVehicleBookingParams) error {
	overlaps, err := tx.ListOverlappingVehicleBookings(ctx, queries.ListOverlappingVehicleBookingsParams{
		VehicleID: booking.VehicleID, ExcludedID: booking.ID, StartAt: booking.StartAt, EndAt: booking.EndAt,
	})
	if err != nil {
		return fmt.Errorf("list bookings of vehicle %s: %w", booking.VehicleID, err)
	}
	for _, overlap := range overlaps {
		if !isMaintenance(booking.Kind) || !isOpenTrip(overlap, tx.Now) {
			return problem.Conflict("vehicle_unavailable", "vehicle %s is booked in this range", booking.VehicleID).
				WithConflictingID(overlap.ID)
		}
		if err := cancelTripForMaintenance(ctx, tx, overlap, booking.StartAt); err != nil {
			return err
		}
	}
	savedCount, err := tx.UpsertVehicleBooking(ctx, booking)
	if err != nil {
		return fmt.Errorf("save vehicle booking %s: %w", booking.ID, err)
	}
	if savedCount == 0 {
		return problem.NotFound("vehicle booking", booking.ID)
	}
	return nil
}

func isMaintenance(kind string) bool {
	return kind == string(api.VehicleBookingKindMaintenance)
}

// isOpenTrip is false for a trip that is over, which stays in the trip log unchanged.
func isOpenTrip(booking queries.VehicleBooking, now time.Time) bool {
	return !isMaintenance(booking.Kind) && booking.ReturnedAt == nil && booking.EndAt.After(now)
}

func getBooking(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID) (api.VehicleBooking, error) {
	row, err := q.GetReadableVehicleBooking(ctx, actor.ID, id)
	if err != nil {
		return api.VehicleBooking{}, problem.WrapLookup(err, "vehicle booking", id)
	}
	return convertBookingRow(row), nil
}

// getManagedBooking returns a booking that the actor may cancel or return.
func getManagedBooking(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.VehicleBooking, error) {
	booking, err := getBooking(ctx, tx.Queries, tx.Actor, id)
	if err == nil && booking.UserID != tx.Actor.ID && !tx.Actor.IsCoordinator() {
		return api.VehicleBooking{}, problem.Forbidden("only the owner or a coordinator ends vehicle booking %s", id)
	}
	return booking, err
}

func listBookingsByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.VehicleBooking, error) {
	rows, err := q.ListReadableVehicleBookings(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertBookingRow), err
}

func convertBookingRow(row queries.ReadableVehicleBooking) api.VehicleBooking {
	record := api.VehicleBooking{
		ID:                 row.ID,
		VehicleID:          row.VehicleID,
		UserID:             row.UserID,
		Kind:               api.VehicleBookingKind(row.Kind),
		Start:              row.StartAt,
		End:                row.EndAt,
		Status:             api.VehicleBookingStatus(row.Status),
		CancellationReason: (*api.BookingCancellationReason)(row.CancellationReason),
		ReturnedAt:         row.ReturnedAt,
		OdometerKm:         row.OdometerKm,
		Revision:           row.Revision,
	}
	if row.ReadsPurpose {
		record.Purpose, record.DamageNote = &row.Purpose, row.DamageNote
		record.AssignmentID, record.CalendarItemID = row.AssignmentID, row.CalendarItemID
	}
	return record
}
