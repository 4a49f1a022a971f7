package fleet_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestPutBooking_RejectsOverlapAndNamesIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	existing := f.createTrip("01-15 10:00", "01-15 12:00")

	response := putNewBooking(f.CreateUser(api.RoleCaseworker), f.buildTripInput("01-15 11:00", "01-15 13:00"))

	assert.Equal(t, &existing.ID, response.RequireProblem(http.StatusConflict, "vehicle_unavailable").ConflictingID)
	assert.NotContains(t, string(response.Body), "Özdemir")
}

func TestPutBooking_AcceptsAdjacentSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createTrip("01-15 10:00", "01-15 12:00")

	putNewBooking(f.coordinator, f.buildTripInput("01-15 12:00", "01-15 13:00")).RequireSuccess()
}

func TestPutBooking_AcceptsExactlyOneOf50ConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	callers := []apitest.Caller{f.driver, f.coordinator.WithServer(f.StartSecondInstance())}
	responses := make([]apitest.Response, 50)

	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() {
			responses[index] = putNewBooking(callers[index%len(callers)], f.buildTripInput("01-15 10:00", "01-15 12:00"))
		})
	}
	requests.Wait()

	countsByStatus := map[int]int{}
	for _, response := range responses {
		countsByStatus[response.Status]++
	}
	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 49}, countsByStatus)
	assert.Equal(t, 1, apitest.QueryValue[int](f.Server, "SELECT count(*) FROM vehicle_bookings"))
}

func TestVehicleBookingsTable_ExcludesOverlap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.createTrip("01-15 10:00", "01-15 12:00"), f.createTrip("01-15 12:00", "01-15 13:00")

	_, err := f.Store.Pool.Exec(t.Context(), "UPDATE vehicle_bookings SET end_at = $1 WHERE id = $2", second.End, first.ID)

	require.ErrorContains(t, err, "vehicle_bookings_no_overlap")
}

func TestPutBooking_AppliesSlotRules(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	type slotCase struct {
		Name, ExpectedCode string
		Start, End         time.Time
	}
	for _, rule := range apitest.LoadRuleCases[slotCase](t, "vehicle-booking-slot") {
		response := putNewBooking(f.driver, api.VehicleBookingInput{
			VehicleID: f.createVehicle(nil).ID, Start: rule.Start, End: rule.End, Purpose: "Ausflug",
		})

		assert.Equal(t, rule.ExpectedCode, response.GetProblemCode(), rule.Name)
	}
}

func TestPutBooking_ExtendsWithoutOverlappingItself(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-15 10:00", "01-15 12:00")
	input := f.buildTripInput("01-15 10:00", "01-15 13:00")
	input.Revision = &trip.Revision

	extended := apitest.Decode[api.VehicleBooking](f.driver.Put(getBookingPath(trip), input))

	assert.Equal(t, input.End, extended.End)
	assert.Equal(t, trip.Revision+1, extended.Revision)
}

func TestPutBooking_RejectsStaleRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-15 10:00", "01-15 12:00")
	input := f.buildTripInput("01-15 10:00", "01-15 13:00")
	input.Revision = new(trip.Revision - 1)

	f.driver.Put(getBookingPath(trip), input).RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestPutBooking_ForbidsChangeByColleague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-15 10:00", "01-15 12:00")
	input := f.buildTripInput("01-15 10:00", "01-15 11:00")
	input.Revision = &trip.Revision

	f.CreateUser(api.RoleCaseworker).Put(getBookingPath(trip), input).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestPutBooking_DoesNotReviveCancelledBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-15 10:00", "01-15 12:00")
	f.coordinator.Post(getBookingPath(trip)+"/cancel", nil).RequireSuccess()
	input := f.buildTripInput("01-15 10:00", "01-15 13:00")
	input.Revision = &trip.Revision

	f.driver.Put(getBookingPath(trip), input).RequireProblem(http.StatusConflict, "invalid_status_transition")
}

func TestPutBooking_DropsLinkToMissingAssignment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.buildTripInput("01-15 10:00", "01-15 12:00")
	input.AssignmentID = new(uuid.New())

	trip := apitest.Decode[api.VehicleBooking](putNewBooking(f.driver, input))

	assert.Nil(t, trip.AssignmentID)
}

func TestBookings_AreHiddenFromOtherOrganisation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-15 10:00", "01-15 12:00")
	outsider := f.CreateOrganisation().CreateUser(api.RoleManager)
	input := f.buildTripInput("01-16 10:00", "01-16 12:00")

	putNewBooking(outsider, input).RequireProblem(http.StatusNotFound, "not_found")
	outsider.Post(getBookingPath(trip)+"/cancel", nil).RequireProblem(http.StatusNotFound, "not_found")
	input.VehicleID = apitest.Decode[api.Vehicle](outsider.Put("/vehicles/"+uuid.NewString(), buildVehicleInput())).ID
	outsider.Put(getBookingPath(trip), input).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPull_SendsPurposeOnlyToOwnerAndCoordinators(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trip := f.createTrip("01-15 10:00", "01-15 12:00")
	redacted := trip
	redacted.Purpose = nil
	pullBookings := func(caller apitest.Caller) []api.VehicleBooking {
		return apitest.ListSynced[api.VehicleBooking](caller.Pull(""), api.EntityVehicleBooking)
	}

	require.NotNil(t, trip.Purpose)
	assert.Equal(t, []api.VehicleBooking{trip}, pullBookings(f.coordinator))
	assert.Equal(t, []api.VehicleBooking{redacted}, pullBookings(f.CreateUser(api.RoleCaseworker)))
}
