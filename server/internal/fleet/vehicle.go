package fleet

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// PutVehicle creates or updates a vehicle. The web platform replaces it whatever its revision.
func PutVehicle(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.VehicleInput) (api.Vehicle, error) {
	if err := actor.RequireCoordinator(); err != nil {
		return api.Vehicle{}, err
	}
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Vehicle, error) {
		if err := checkVehicleRevision(ctx, tx, id, input.Revision); err != nil {
			return api.Vehicle{}, err
		}
		if err := saveVehicle(ctx, tx, id, input); err != nil {
			return api.Vehicle{}, err
		}
		if !input.Active {
			if err := cancelUpcomingBookings(ctx, tx, id); err != nil {
				return api.Vehicle{}, err
			}
		}
		if err := audit.Append(ctx, tx, api.EntityVehicle, id, "save"); err != nil {
			return api.Vehicle{}, err
		}
		return getVehicle(ctx, tx.Queries, actor, id)
	})
}

func checkVehicleRevision(ctx context.Context, tx *database.Tx, id uuid.UUID, revision *int) error {
	if tx.Actor.Role == access.RolePlatform {
		return nil
	}
	stored, err := tx.GetReadableVehicle(ctx, tx.Actor.ID, id)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get vehicle %s: %w", id, err)
	}
	return problem.CheckRevision(revision, stored.Revision)
}

func saveVehicle(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.VehicleInput) error {
	var nextInspectionOn *time.Time
	if input.NextInspectionOn != nil {
		nextInspectionOn = &input.NextInspectionOn.Time
	}
	savedCount, err := tx.UpsertVehicle(ctx, queries.UpsertVehicleParams{
		ID:                id,
		OrgID:             tx.Actor.OrgID,
		Label:             strings.TrimSpace(input.Label),
		Plate:             strings.TrimSpace(input.Plate),
		Seats:             input.Seats,
		Active:            input.Active,
		Location:          input.Location,
		Equipment:         api.MapSlice(api.GetValueOr(input.Equipment, nil), func(item api.VehicleEquipment) string { return string(item) }),
		NextInspectionOn:  nextInspectionOn,
		InitialOdometerKm: input.InitialOdometerKm,
	})
	if err != nil {
		return fmt.Errorf("save vehicle %s: %w", id, err)
	}
	if savedCount == 0 {
		return problem.NotFound("vehicle", id)
	}
	// The first trip's distance is counted from the initial reading.
	firstKm, err := getNextReading(ctx, tx.Queries, id, time.Time{})
	if err == nil && firstKm != nil && api.GetValueOr(input.InitialOdometerKm, 0) > *firstKm {
		return problem.Conflict("odometer_above_next", "initialOdometerKm must be at most the first reading %d", *firstKm)
	}
	return err
}

func getVehicle(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID) (api.Vehicle, error) {
	row, err := q.GetReadableVehicle(ctx, actor.ID, id)
	if err != nil {
		return api.Vehicle{}, problem.WrapLookup(err, "vehicle", id)
	}
	return convertVehicleRow(row), nil
}

func listVehiclesByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Vehicle, error) {
	rows, err := q.ListReadableVehicles(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertVehicleRow), err
}

func convertVehicleRow(row queries.ReadableVehicle) api.Vehicle {
	return api.Vehicle{
		ID:                row.ID,
		OrgID:             row.OrgID,
		Label:             row.Label,
		Plate:             row.Plate,
		Seats:             row.Seats,
		Active:            row.Active,
		Location:          row.Location,
		Equipment:         api.MapSlice(row.Equipment, func(item string) api.VehicleEquipment { return api.VehicleEquipment(item) }),
		NextInspectionOn:  api.ToOptionalDate(row.NextInspectionOn),
		InitialOdometerKm: row.InitialOdometerKm,
		OdometerKm:        cmp.Or(row.LastOdometerKm, row.InitialOdometerKm),
		Revision:          row.Revision,
	}
}
