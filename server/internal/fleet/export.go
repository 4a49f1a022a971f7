package fleet

import (
	"context"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/spreadsheet"
)

var tripLogHeader = []string{
	"Kennzeichen", "Abfahrt", "Uhrzeit", "Rückkehr", "Uhrzeit", "Fahrer/in", "Zweck", "km-Stand Beginn", "km-Stand Ende", "km", "Schaden",
}

// ExportTripLog returns GetTripLog as an XLSX workbook.
func ExportTripLog(ctx context.Context, store *database.Store, actor access.Actor, vehicleID uuid.UUID, month string) ([]byte, error) {
	tripLog, err := GetTripLog(ctx, store, actor, vehicleID, month)
	if err != nil {
		return nil, err
	}
	workbook, err := spreadsheet.RenderXLSX(buildTripSheet(tripLog, actor.Location))
	if err != nil {
		return nil, err
	}
	return workbook, database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		return audit.Append(ctx, tx, api.EntityVehicle, vehicleID, "export_trips")
	})
}

func buildTripSheet(tripLog api.TripLog, location *time.Location) spreadsheet.Sheet {
	rows := api.MapSlice(tripLog.Trips, func(trip api.Trip) []spreadsheet.Cell {
		start, end := trip.Start.In(location), trip.End.In(location)
		return []spreadsheet.Cell{
			spreadsheet.Text(tripLog.Vehicle.Plate),
			spreadsheet.Date(start), spreadsheet.Text(start.Format("15:04")),
			spreadsheet.Date(end), spreadsheet.Text(end.Format("15:04")),
			spreadsheet.Text(trip.DriverName), spreadsheet.Text(trip.Purpose),
			buildKmCell(trip.PreviousOdometerKm), buildKmCell(trip.OdometerKm), buildKmCell(trip.DistanceKm),
			spreadsheet.Text(api.GetValueOr(trip.DamageNote, "")),
		}
	})
	const distanceColumnIndex = 9
	totalRow := []spreadsheet.Cell{0: spreadsheet.Text("Summe"), distanceColumnIndex: spreadsheet.Integer(tripLog.TotalKm)}
	return spreadsheet.Sheet{Name: "Fahrten " + tripLog.Month, Header: tripLogHeader, Rows: append(rows, totalRow)}
}

func buildKmCell(km *int) spreadsheet.Cell {
	if km == nil {
		return spreadsheet.Cell{}
	}
	return spreadsheet.Integer(*km)
}
