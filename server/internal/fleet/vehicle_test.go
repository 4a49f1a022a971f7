package fleet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestPutVehicle_ForbidsCaseworker(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.driver.Put("/vehicles/"+uuid.NewString(), buildVehicleInput()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestPutVehicle_RejectsUpdateWithoutRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.coordinator.Put("/vehicles/"+f.vehicle.ID.String(), buildVehicleInput()).RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestPutVehicle_HidesVehicleOfOtherOrganisation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.CreateOrganisation().Platform.Put("/admin/vehicles/"+f.vehicle.ID.String(), buildVehicleInput())

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutAdminVehicle_ReplacesVehicleWithoutRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := buildVehicleInput()
	input.Equipment = &[]api.VehicleEquipment{api.VehicleEquipmentChildSeat}

	saved := apitest.Decode[api.Vehicle](f.Platform.Put("/admin/vehicles/"+f.vehicle.ID.String(), input))

	assert.Equal(t, *input.Equipment, saved.Equipment)
	assert.Equal(t, []api.Vehicle{saved}, apitest.ListSynced[api.Vehicle](f.driver.Pull(""), api.EntityVehicle))
}

func TestPutVehicle_RetiringCancelsOnlyUpcomingTrips(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	running, upcoming := f.createTrip("01-14 10:00", "01-14 14:00"), f.createTrip("01-15 10:00", "01-15 12:00")

	f.retireVehicle()

	assert.Equal(t, running, f.pullTrip(running))
	assert.Equal(t, new(api.BookingCancellationReasonVehicleRetired), f.pullTrip(upcoming).CancellationReason)
	assert.Equal(t, []uuid.UUID{upcoming.ID}, f.listDriverAlertRecordIDs())
}

func TestPutBooking_RejectsRetiredVehicle(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.retireVehicle()

	putNewBooking(f.driver, f.buildTripInput("01-15 10:00", "01-15 12:00")).RequireProblem(http.StatusConflict, "vehicle_retired")
}

func (f fixture) retireVehicle() {
	input := buildVehicleInput()
	input.Active, input.Revision = false, &f.vehicle.Revision
	f.coordinator.Put("/vehicles/"+f.vehicle.ID.String(), input).RequireSuccess()
}
