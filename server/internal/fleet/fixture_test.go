package fleet_test

import (
	"testing"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// fixture is an organisation with one vehicle. The clock shows 14 January 2027, 12:00.
type fixture struct {
	apitest.Organisation
	driver      apitest.Caller
	coordinator apitest.Caller
	vehicle     api.Vehicle
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganisation(t)
	f := fixture{Organisation: org, driver: org.CreateUser(api.RoleCaseworker), coordinator: org.CreateUser(api.RoleCoordinator)}
	f.vehicle = f.createVehicle(new(48000))
	return f
}

func buildVehicleInput() api.VehicleInput {
	return api.VehicleInput{Label: "Polo", Plate: "KS-LH 204", Seats: 5, Active: true}
}

func (f fixture) createVehicle(initialOdometerKm *int) api.Vehicle {
	input := buildVehicleInput()
	input.InitialOdometerKm = initialOdometerKm
	return apitest.Decode[api.Vehicle](f.coordinator.Put("/vehicles/"+uuid.NewString(), input))
}

// buildTripInput takes Berlin times of 2027 without the year, such as "01-15 10:00".
func (f fixture) buildTripInput(start, end string) api.VehicleBookingInput {
	return api.VehicleBookingInput{
		VehicleID: f.vehicle.ID, Purpose: "Hausbesuch Familie Özdemir",
		Start: apitest.ParseBerlinTime("2027-" + start), End: apitest.ParseBerlinTime("2027-" + end),
	}
}

func (f fixture) buildBlockInput(start, end string) api.VehicleBookingInput {
	input := f.buildTripInput(start, end)
	input.Kind, input.Purpose = new(api.VehicleBookingKindMaintenance), "Reifenwechsel"
	return input
}

func (f fixture) createTrip(start, end string) api.VehicleBooking {
	return apitest.Decode[api.VehicleBooking](putNewBooking(f.driver, f.buildTripInput(start, end)))
}

func (f fixture) returnTrip(trip api.VehicleBooking, odometerKm int) apitest.Response {
	return f.driver.Post(getBookingPath(trip)+"/return", api.VehicleReturnInput{OdometerKm: odometerKm})
}

// pullTrip returns trip as the driver's phone receives it.
func (f fixture) pullTrip(trip api.VehicleBooking) api.VehicleBooking {
	for _, synced := range apitest.ListSynced[api.VehicleBooking](f.driver.Pull(""), api.EntityVehicleBooking) {
		if synced.ID == trip.ID {
			return synced
		}
	}
	f.T.Fatalf("vehicle booking %s was not synced", trip.ID)
	return api.VehicleBooking{}
}

func (f fixture) listDriverAlertRecordIDs() []uuid.UUID {
	alerts := apitest.ListSynced[api.Alert](f.driver.Pull(""), api.EntityAlert)
	return api.MapSlice(alerts, func(alert api.Alert) uuid.UUID { return alert.RecordID })
}

func putNewBooking(caller apitest.Caller, input api.VehicleBookingInput) apitest.Response {
	return caller.Put("/vehicle-bookings/"+uuid.NewString(), input)
}

func getBookingPath(booking api.VehicleBooking) string {
	return "/vehicle-bookings/" + booking.ID.String()
}
