package fleet_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func (f fixture) getFebruaryPath() string {
	return "/vehicles/" + f.vehicle.ID.String() + "/trips/2027-02"
}

func TestGetTripLog_CountsDistancesFromPreviousReading(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetNow(apitest.ParseBerlinTime("2027-02-10 12:00"))
	f.returnTrip(f.createTrip("01-31 23:00", "01-31 23:59"), 48010).RequireSuccess()
	f.returnTrip(f.createTrip("02-01 00:30", "02-01 02:00"), 48040).RequireSuccess()
	f.createTrip("02-02 10:00", "02-02 11:00")
	f.returnTrip(f.createTrip("02-03 10:00", "02-03 11:00"), 48100).RequireSuccess()

	tripLog := apitest.Decode[api.TripLog](f.coordinator.Get(f.getFebruaryPath()))

	assert.Equal(t, []*int{new(30), nil, new(60)}, api.MapSlice(tripLog.Trips, func(trip api.Trip) *int { return trip.DistanceKm }))
	assert.Equal(t, 90, tripLog.TotalKm)
}

func TestGetTripLog_OmitsCancelledAndFutureTripsAndMaintenance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetNow(apitest.ParseBerlinTime("2027-02-10 12:00"))
	f.driver.Post(getBookingPath(f.createTrip("02-01 10:00", "02-01 11:00"))+"/cancel", nil).RequireSuccess()
	putNewBooking(f.coordinator, f.buildBlockInput("02-02 10:00", "02-02 11:00")).RequireSuccess()
	f.createTrip("02-11 10:00", "02-11 11:00")

	assert.Empty(t, apitest.Decode[api.TripLog](f.coordinator.Get(f.getFebruaryPath())).Trips)
}

func TestTripLog_ForbidsCaseworker(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.driver.Get(f.getFebruaryPath()).RequireProblem(http.StatusForbidden, "forbidden")
	f.driver.Get(f.getFebruaryPath()+"/export").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestExportTripLog_WritesLocalTimesAndTotal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetNow(apitest.ParseBerlinTime("2027-02-10 12:00"))
	f.returnTrip(f.createTrip("02-01 00:30", "02-01 02:00"), 48040).RequireSuccess()

	response := f.coordinator.Get(f.getFebruaryPath() + "/export")

	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	rows, err := workbook.GetRows("Fahrten 2027-02")
	require.NoError(t, err)
	assert.Equal(t, [][]string{
		{"KS-LH 204", "01.02.2027", "00:30", "01.02.2027", "02:00", "Jana Weber", "Hausbesuch Familie Özdemir", "48000", "48040", "40"},
		{"Summe", "", "", "", "", "", "", "", "", "40"},
	}, rows[1:])
}

func TestExportTripLog_IsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.coordinator.Get(f.getFebruaryPath() + "/export").RequireSuccess()

	assert.Equal(t, []string{"save", "export_trips"}, f.ListAuditActions(f.vehicle.ID))
}
