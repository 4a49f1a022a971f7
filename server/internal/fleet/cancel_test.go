package fleet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
)

func TestCancelBooking_FreesSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-15 10:00", "01-15 12:00")

	f.driver.Post(getBookingPath(trip)+"/cancel", nil).RequireSuccess()

	putNewBooking(f.coordinator, f.buildTripInput("01-15 10:00", "01-15 12:00")).RequireSuccess()
}

func TestCancelBooking_ForbidsColleague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-15 10:00", "01-15 12:00")

	f.CreateUser(api.RoleCaseworker).Post(getBookingPath(trip)+"/cancel", nil).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCancelBooking_ByCoordinatorAlertsDriverOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-15 10:00", "01-15 12:00")

	f.coordinator.Post(getBookingPath(trip)+"/cancel", nil).RequireSuccess()
	f.coordinator.Post(getBookingPath(trip)+"/cancel", nil).RequireSuccess()

	assert.Equal(t, new(api.BookingCancellationReasonCoordinator), f.pullTrip(trip).CancellationReason)
	assert.Equal(t, []uuid.UUID{trip.ID}, f.listDriverAlertRecordIDs())
}

func TestCancelBooking_RejectsReturnedTrip(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-14 10:00", "01-14 11:00")
	f.returnTrip(trip, 48020).RequireSuccess()

	f.driver.Post(getBookingPath(trip)+"/cancel", nil).RequireProblem(http.StatusConflict, "invalid_status_transition")
}

func TestMaintenanceBlock_CancelsOverlappingTripsAndAlertsDrivers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	affected, unaffected := f.createTrip("01-15 10:00", "01-15 12:00"), f.createTrip("01-29 12:00", "01-29 13:00")

	putNewBooking(f.coordinator, f.buildBlockInput("01-15 11:00", "01-29 12:00")).RequireSuccess()

	assert.Equal(t, api.VehicleBookingStatusCancelled, f.pullTrip(affected).Status)
	assert.Equal(t, unaffected, f.pullTrip(unaffected))
	assert.Equal(t, []uuid.UUID{affected.ID}, f.listDriverAlertRecordIDs())
}

func TestMaintenanceBlock_ShortensRunningTrip(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	running := f.createTrip("01-14 10:00", "01-16 12:00")
	block := f.buildBlockInput("01-15 08:00", "01-15 16:00")

	putNewBooking(f.coordinator, block).RequireSuccess()

	shortened := f.pullTrip(running)
	assert.Equal(t, api.VehicleBookingStatusBooked, shortened.Status)
	assert.Equal(t, block.Start, shortened.End)
	assert.Equal(t, []uuid.UUID{running.ID}, f.listDriverAlertRecordIDs())
}

func TestMaintenanceBlock_RejectsOverlapWithPastTrip(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createTrip("01-14 08:00", "01-14 10:00")

	putNewBooking(f.coordinator, f.buildBlockInput("01-14 09:00", "01-14 16:00")).RequireProblem(http.StatusConflict, "vehicle_unavailable")
}

func TestMaintenanceBlock_RefusesLaterTrip(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	putNewBooking(f.coordinator, f.buildBlockInput("01-15 08:00", "01-15 16:00")).RequireSuccess()

	putNewBooking(f.driver, f.buildTripInput("01-15 10:00", "01-15 12:00")).RequireProblem(http.StatusConflict, "vehicle_unavailable")
}

func TestMaintenanceBlock_ForbidsCaseworker(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	putNewBooking(f.driver, f.buildBlockInput("01-15 08:00", "01-15 16:00")).RequireProblem(http.StatusForbidden, "forbidden")
}
