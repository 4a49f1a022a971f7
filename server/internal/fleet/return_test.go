package fleet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestReturnBooking_FreesRestOfSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-14 10:00", "01-14 16:00")

	f.returnTrip(trip, 48042).RequireSuccess()

	putNewBooking(f.coordinator, f.buildTripInput("01-14 12:00", "01-14 16:00")).RequireSuccess()
}

func TestReturnBooking_EndsAtTimeOfOfflineReturn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-13 10:00", "01-13 16:00")
	returnedAt := apitest.ParseBerlinTime("2027-01-13 11:30")

	response := f.driver.Post(getBookingPath(trip)+"/return", api.VehicleReturnInput{OdometerKm: 48042, ReturnedAt: &returnedAt})

	assert.Equal(t, returnedAt, apitest.Decode[api.VehicleBooking](response).End)
}

func TestReturnBooking_KeepsEndOfLateReturn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-14 10:00", "01-14 11:00")
	f.createTrip("01-14 11:00", "01-14 13:00")

	returned := apitest.Decode[api.VehicleBooking](f.returnTrip(trip, 48042))

	assert.Equal(t, trip.End, returned.End)
}

func TestReturnBooking_KeepsOneMinuteOfImmediateReturn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-14 12:00", "01-14 16:00")

	returned := apitest.Decode[api.VehicleBooking](f.returnTrip(trip, 48000))

	assert.Equal(t, apitest.ParseBerlinTime("2027-01-14 12:01"), returned.End)
}

func TestReturnBooking_RejectsFutureTrip(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.returnTrip(f.createTrip("01-15 10:00", "01-15 12:00"), 48042).RequireProblem(http.StatusConflict, "booking_not_started")
}

func TestReturnBooking_ForbidsColleague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-14 10:00", "01-14 16:00")

	response := f.CreateUser(api.RoleCaseworker).Post(getBookingPath(trip)+"/return", api.VehicleReturnInput{OdometerKm: 48042})

	response.RequireProblem(http.StatusForbidden, "forbidden")
}

func TestReturnBooking_AppliesOdometerRules(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	type readingCase struct {
		Name, ExpectedCode string
		PreviousKm, NextKm *int
		OdometerKm         int
	}
	for _, rule := range apitest.LoadRuleCases[readingCase](t, "odometer-reading") {
		f.vehicle = f.createVehicle(rule.PreviousKm)
		if rule.NextKm != nil {
			f.returnTrip(f.createTrip("01-14 10:00", "01-14 11:00"), *rule.NextKm).RequireSuccess()
		}

		response := f.returnTrip(f.createTrip("01-13 10:00", "01-13 11:00"), rule.OdometerKm)

		assert.Equal(t, rule.ExpectedCode, response.GetProblemCode(), rule.Name)
	}
}

func TestReturnBooking_CorrectionUpdatesVehicleOdometer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-14 10:00", "01-14 11:00")
	f.returnTrip(trip, 48420).RequireSuccess()
	cursor := f.driver.Pull("").Cursor

	f.returnTrip(trip, 48042).RequireSuccess()

	vehicles := apitest.ListSynced[api.Vehicle](f.driver.Pull(cursor), api.EntityVehicle)
	require.Len(t, vehicles, 1)
	assert.Equal(t, new(48042), vehicles[0].OdometerKm)
}

func TestReturnBooking_DamageCreatesOneTaskForAllCoordinators(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	manager := f.CreateUser(api.RoleManager)
	trip := f.createTrip("01-14 10:00", "01-14 11:00")
	input := api.VehicleReturnInput{OdometerKm: 48042, DamageNote: new("Kratzer hinten links")}

	f.driver.Post(getBookingPath(trip)+"/return", input).RequireSuccess()
	f.driver.Post(getBookingPath(trip)+"/return", input).RequireSuccess()

	tasks := apitest.ListSynced[api.Task](f.coordinator.Pull(""), api.EntityTask)
	require.Len(t, tasks, 1)
	assert.Equal(t, "Schaden prüfen: Polo · KS-LH 204", tasks[0].Title)
	assert.Equal(t, input.DamageNote, tasks[0].Note)
	assert.True(t, tasks[0].ForCoordinators)
	assert.Equal(t, tasks, apitest.ListSynced[api.Task](manager.Pull(""), api.EntityTask))
	assert.Empty(t, apitest.ListSynced[api.Task](f.driver.Pull(""), api.EntityTask))
}

func TestPull_HidesDamageNoteFromColleague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-14 10:00", "01-14 11:00")
	input := api.VehicleReturnInput{OdometerKm: 48042, DamageNote: new("Mia hat den Sitz bemalt")}
	f.driver.Post(getBookingPath(trip)+"/return", input).RequireSuccess()

	response := f.CreateUser(api.RoleCaseworker).Get("/sync")

	assert.Contains(t, string(response.Body), trip.ID.String())
	assert.NotContains(t, string(response.Body), "Mia")
}
