package fleet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// CancelBooking frees a booking's slot. Cancelling twice changes nothing.
func CancelBooking(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.VehicleBooking, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.VehicleBooking, error) {
		booking, err := getManagedBooking(ctx, tx, id)
		switch {
		case err != nil || booking.Status == api.VehicleBookingStatusCancelled:
			return booking, err
		case booking.ReturnedAt != nil:
			err = problem.Conflict("invalid_status_transition", "vehicle booking %s is returned", id)
		case booking.UserID == actor.ID || booking.Kind == api.VehicleBookingKindMaintenance:
			err = tx.CancelVehicleBooking(ctx, nil, id)
		default:
			err = cancelAndAlertDriver(ctx, tx, id, booking.UserID, api.BookingCancellationReasonCoordinator)
		}
		if err != nil {
			return api.VehicleBooking{}, err
		}
		return getBooking(ctx, tx.Queries, actor, id)
	})
}

// cancelTripForMaintenance keeps the part of a running trip before blockStart, so that it can still be returned.
func cancelTripForMaintenance(ctx context.Context, tx *database.Tx, trip queries.VehicleBooking, blockStart time.Time) error {
	if trip.StartAt.After(tx.Now) || !trip.StartAt.Before(blockStart) {
		return cancelAndAlertDriver(ctx, tx, trip.ID, trip.UserID, api.BookingCancellationReasonMaintenance)
	}
	if err := tx.ShortenVehicleBookingForMaintenance(ctx, blockStart, trip.ID); err != nil {
		return fmt.Errorf("shorten vehicle booking %s: %w", trip.ID, err)
	}
	return alert.Send(ctx, tx, api.AlertKindBookingCancelled, api.EntityVehicleBooking, trip.ID, trip.UserID)
}

func cancelUpcomingBookings(ctx context.Context, tx *database.Tx, vehicleID uuid.UUID) error {
	bookings, err := tx.ListUpcomingVehicleBookings(ctx, vehicleID, tx.Now)
	if err != nil {
		return fmt.Errorf("list upcoming bookings of vehicle %s: %w", vehicleID, err)
	}
	for _, booking := range bookings {
		if err := cancelAndAlertDriver(ctx, tx, booking.ID, booking.UserID, api.BookingCancellationReasonVehicleRetired); err != nil {
			return err
		}
	}
	return nil
}

func cancelAndAlertDriver(ctx context.Context, tx *database.Tx, id, driverID uuid.UUID, reason api.BookingCancellationReason) error {
	if err := tx.CancelVehicleBooking(ctx, new(string(reason)), id); err != nil {
		return fmt.Errorf("cancel vehicle booking %s: %w", id, err)
	}
	return alert.Send(ctx, tx, api.AlertKindBookingCancelled, api.EntityVehicleBooking, id, driverID)
}
