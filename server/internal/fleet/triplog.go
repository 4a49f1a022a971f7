package fleet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
)

// GetTripLog returns the trips of a vehicle that began in month, given as "2027-01".
func GetTripLog(ctx context.Context, store *database.Store, actor access.Actor, vehicleID uuid.UUID, month string) (api.TripLog, error) {
	if err := actor.RequireCoordinator(); err != nil {
		return api.TripLog{}, err
	}
	monthStart, err := time.ParseInLocation("2006-01", month, actor.Location)
	if err != nil {
		return api.TripLog{}, fmt.Errorf("parse month %q: %w", month, err)
	}
	return database.ReadSnapshot(ctx, store, func(q *queries.Queries) (api.TripLog, error) {
		vehicle, err := getVehicle(ctx, q, actor, vehicleID)
		if err != nil {
			return api.TripLog{}, err
		}
		previousKm, err := getPreviousReading(ctx, q, vehicle, monthStart)
		if err != nil {
			return api.TripLog{}, err
		}
		rows, err := q.ListVehicleTrips(ctx, queries.ListVehicleTripsParams{
			ReaderID: actor.ID, VehicleID: vehicleID, MonthStart: monthStart, MonthEnd: monthStart.AddDate(0, 1, 0), Now: store.Now(),
		})
		if err != nil {
			return api.TripLog{}, fmt.Errorf("list trips of vehicle %s in %s: %w", vehicleID, month, err)
		}
		trips, totalKm := measureTrips(rows, previousKm)
		return api.TripLog{Vehicle: vehicle, Month: month, Trips: trips, TotalKm: totalKm}, nil
	})
}

// measureTrips counts each distance from the reading before it. previousKm is the last reading before rows.
func measureTrips(rows []queries.ListVehicleTripsRow, previousKm *int) (trips []api.Trip, totalKm int) {
	trips = make([]api.Trip, len(rows))
	for index, row := range rows {
		trip := api.Trip{
			BookingID: row.ID, DriverName: row.DriverName, Start: row.StartAt, End: row.EndAt,
			Purpose: row.Purpose, OdometerKm: row.OdometerKm, DamageNote: row.DamageNote,
		}
		if row.OdometerKm != nil {
			if previousKm != nil {
				trip.PreviousOdometerKm, trip.DistanceKm = previousKm, new(*row.OdometerKm-*previousKm)
				totalKm += *trip.DistanceKm
			}
			previousKm = row.OdometerKm
		}
		trips[index] = trip
	}
	return trips, totalKm
}
