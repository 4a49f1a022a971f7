package assignment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestPutAssignment_SchedulesForCaller(t *testing.T) {
	t.Parallel()
	team := newTeam(t)

	expected := api.Assignment{
		ID: team.visit.ID, ClientID: &team.client.ID, OwnerID: &team.owner.ID, Kind: "home_visit",
		Start: apitest.ParseBerlinTime(visitStart), End: apitest.ParseBerlinTime("2027-01-18 10:00"),
		Status: api.AssignmentStatusScheduled, Revision: 1,
	}

	assert.Equal(t, []api.Assignment{expected}, apitest.ListSynced[api.Assignment](team.owner.Pull(""), api.EntityAssignment))
}

func TestGetAssignment_HidesScheduledAssignmentFromOthers(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	outsider := team.CreateOrganisation().CreateUser(api.RoleManager)

	team.colleague.Get(team.visitPath).RequireProblem(http.StatusNotFound, "not_found")
	team.colleague.Post(team.visitPath+"/accept", nil).RequireProblem(http.StatusNotFound, "not_found")
	outsider.Get(team.visitPath).RequireProblem(http.StatusNotFound, "not_found")
	outsider.Put(team.visitPath, apitest.NewAssignmentInput(team.client, visitStart)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutAssignment_RejectsInvalidInput(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.reportSick(team.coordinator)
	testCases := []struct {
		caller         apitest.Caller
		change         func(*api.AssignmentInput)
		expectedStatus int
		expectedCode   string
	}{
		{team.owner, func(input *api.AssignmentInput) { input.End = input.Start }, 422, "invalid_time_range"},
		{team.owner, func(input *api.AssignmentInput) { input.End = input.End.AddDate(0, 0, 31) }, 422, "item_too_long"},
		{team.owner, func(input *api.AssignmentInput) { input.OwnerID = &team.colleague.ID }, 403, "forbidden"},
		{team.owner, func(input *api.AssignmentInput) { input.Pooled = new(true) }, 403, "forbidden"},
		{team.colleague, func(*api.AssignmentInput) {}, 404, "not_found"},
		{team.coordinator, func(input *api.AssignmentInput) { input.OwnerID = new(uuid.New()) }, 422, "unknown_user"},
		{team.coordinator, func(*api.AssignmentInput) {}, 409, "absence_conflict"},
	}

	for _, testCase := range testCases {
		input := apitest.NewAssignmentInput(team.client, visitStart)
		testCase.change(&input)
		testCase.caller.Put("/assignments/"+uuid.NewString(), input).RequireProblem(testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestPutAssignment_RejectsDayAfterClientClosed(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.client.Status = api.ClientStatusClosed
	team.UpdateClient(team.client, team.owner)

	team.moveVisit(team.owner, "2027-01-19 09:00").RequireProblem(http.StatusConflict, "client_closed")
}

func TestPutAssignment_RejectsStaleRevision(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.moveVisit(team.coordinator, "2027-01-19 09:00").RequireSuccess()
	input := apitest.NewAssignmentInput(team.client, "2027-01-20 09:00")
	input.Revision = &team.visit.Revision

	team.owner.Put(team.visitPath, input).RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestPutAssignment_AlertsOwnerOncePerSeries(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	seriesID := uuid.New()

	for _, start := range []string{"2027-01-19 09:00", "2027-01-26 09:00"} {
		input := apitest.NewAssignmentInput(team.client, start)
		input.OwnerID, input.SeriesID = &team.colleague.ID, &seriesID
		team.coordinator.Put("/assignments/"+uuid.NewString(), input).RequireSuccess()
	}

	assert.Equal(t, []api.AlertKind{api.AlertKindAssignmentAssigned}, team.colleague.ListAlertKinds())
}

func TestCancelAssignment_IsFinal(t *testing.T) {
	t.Parallel()
	team := newTeam(t)

	team.owner.Post(team.visitPath+"/cancel", nil).RequireSuccess()

	assert.Equal(t, api.AssignmentStatusCancelled, apitest.Decode[api.Assignment](team.owner.Post(team.visitPath+"/cancel", nil)).Status)
	team.moveVisit(team.owner, "2027-01-19 09:00").RequireProblem(http.StatusConflict, "assignment_closed")
}

func TestListAssignments_PagesThroughOverlappingRange(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	second := team.owner.CreateAssignment(team.client, "2027-01-18 11:00")
	team.owner.CreateAssignment(team.client, "2027-01-18 08:30")
	team.owner.CreateAssignment(team.client, "2027-01-18 12:00")
	team.coordinator.CreateAssignment(team.client, "2027-01-18 10:00")
	path := "/assignments?from=2027-01-18T08:30:00Z&until=2027-01-18T11:00:00Z&limit=1&userId=" + team.owner.ID.String()

	firstPage := apitest.Decode[api.AssignmentList](team.coordinator.Get(path))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := apitest.Decode[api.AssignmentList](team.coordinator.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []uuid.UUID{team.visit.ID, second.ID}, listIDs(append(firstPage.Items, secondPage.Items...)))
	assert.Nil(t, secondPage.NextCursor)
}

func TestPutAdminAssignment_PoolsAssignmentWithoutOwner(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	id := uuid.New()

	team.Platform.Put("/admin/assignments/"+id.String(), apitest.NewAssignmentInput(team.client, visitStart)).RequireSuccess()

	assert.Equal(t, []uuid.UUID{id}, listIDs(team.colleague.ListPool()))
	assert.Equal(t, []string{"save"}, team.ListAuditActions(id))
}

func TestPutAdminAssignment_ReassignsToNewOwner(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	input := apitest.NewAssignmentInput(team.client, "2027-01-19 09:00")
	input.OwnerID = &team.colleague.ID

	team.Platform.Put("/admin"+team.visitPath, input).RequireSuccess()

	assert.Equal(t, input.Start, team.colleague.GetAssignment(team.visit.ID).Start)
	team.getClient(team.colleague).RequireSuccess()
}

func TestPutAdminAssignment_KeepsCoverWhenReleaserIsResent(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()
	input := apitest.NewAssignmentInput(team.client, visitStart)
	input.OwnerID = &team.owner.ID

	actual := apitest.Decode[api.Assignment](team.Platform.Put("/admin"+team.visitPath, input))

	assert.Equal(t, &team.colleague.ID, actual.OwnerID)
}

func TestCancelAssignment_AllowsReleaserWhoReadsClient(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)

	team.owner.Post(team.visitPath+"/cancel", nil).RequireSuccess()

	assert.Empty(t, team.colleague.ListPool())
}

func TestCancelAssignment_RejectsReleaserWhoLostClient(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()
	team.releaseVisit(team.colleague)

	team.colleague.Post(team.visitPath+"/cancel", nil).RequireProblem(http.StatusForbidden, "forbidden")
}
