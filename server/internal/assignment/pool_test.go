package assignment_test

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

func TestAcceptAssignment_HasOneWinnerAmongFiftyConcurrentCallers(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)
	const callerCount = 50
	callers := make([]apitest.Caller, callerCount)
	instances := []*apitest.Server{team.Server, team.StartSecondInstance()}
	for index := range callers {
		callers[index] = team.CreateUser(api.RoleCaseworker).WithServer(instances[index%2])
	}

	responses := make([]apitest.Response, callerCount)
	var group sync.WaitGroup
	for index, caller := range callers {
		group.Go(func() { responses[index] = caller.Post(team.visitPath+"/accept", nil) })
	}
	group.Wait()

	var winnerIDs []uuid.UUID
	for index, response := range responses {
		if response.Status == http.StatusOK {
			winnerIDs = append(winnerIDs, callers[index].ID)
		} else {
			response.RequireProblem(http.StatusConflict, "assignment_already_accepted")
		}
	}
	require.Len(t, winnerIDs, 1)
	assert.Equal(t, &winnerIDs[0], team.coordinator.GetAssignment(team.visit.ID).OwnerID)
	assert.ElementsMatch(t, append(winnerIDs, team.owner.ID), apitest.Decode[api.Client](team.getClient(team.owner)).AssignedUserIds)
}

func TestAcceptAssignment_SucceedsOnRetryByWinner(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	expected := team.coverVisit()

	actual := apitest.Decode[api.Assignment](team.colleague.Post(team.visitPath+"/accept", nil))

	assert.Equal(t, expected, actual)
}

func TestAcceptAndAssign_RejectAbsentUser(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)
	team.reportSick(team.colleague)

	team.colleague.Post(team.visitPath+"/accept", nil).RequireProblem(http.StatusConflict, "absence_conflict")
	team.coordinator.Post(team.visitPath+"/assign", api.AssignInput{OwnerID: team.colleague.ID}).
		RequireProblem(http.StatusConflict, "absence_conflict")
}

func TestAcceptAssignment_AllowsClashWithOwnCalendar(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.colleague.CreateAssignment(team.CreateClient(team.colleague), visitStart)

	assert.Equal(t, &team.colleague.ID, team.coverVisit().OwnerID)
}

func TestPool_DropsEndedAssignment(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)

	team.SetNow(team.visit.End)

	assert.Empty(t, team.colleague.ListPool())
	team.colleague.Post(team.visitPath+"/accept", nil).RequireProblem(http.StatusConflict, "assignment_ended")
}

func TestReleaseAssignment_RequiresReason(t *testing.T) {
	t.Parallel()
	team := newTeam(t)

	team.owner.Post(team.visitPath+"/release", api.ReleaseInput{PoolReason: " "}).RequireProblem(http.StatusUnprocessableEntity, "invalid_request")
}

func TestPooledAssignment_RejectsChangesByColleague(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)

	for verb, body := range map[string]any{
		"/release": api.ReleaseInput{PoolReason: poolReason}, "/assign": api.AssignInput{OwnerID: team.colleague.ID},
		"/take-back": nil, "/cancel": nil,
	} {
		team.colleague.Post(team.visitPath+verb, body).RequireProblem(http.StatusForbidden, "forbidden")
	}
	team.colleague.Get(team.visitPath+"/candidates").RequireProblem(http.StatusForbidden, "forbidden")
	team.moveVisit(team.colleague, "2027-01-19 09:00").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCoverRequest_ReachesOnlyRecipient(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	bystander := team.CreateUser(api.RoleCaseworker)

	team.requestCover(team.colleague)

	assert.Equal(t, &team.colleague.ID, team.colleague.ListPool()[0].CoverRecipientID)
	assert.Equal(t, []api.AlertKind{api.AlertKindCoverRequested}, team.colleague.ListAlertKinds())
	assert.Empty(t, bystander.ListPool())
	bystander.Post(team.visitPath+"/accept", nil).RequireProblem(http.StatusNotFound, "not_found")
}

func TestDeclineAssignment_OpensCoverRequestToAll(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	bystander := team.CreateUser(api.RoleCaseworker)
	team.requestCover(team.colleague)
	cursor := bystander.Pull("").Cursor

	team.colleague.Post(team.visitPath+"/decline", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{team.visit.ID}, listIDs(apitest.ListSynced[api.Assignment](bystander.Pull(cursor), api.EntityAssignment)))
	assert.Empty(t, team.colleague.ListAlertKinds())
}

func TestCoverRequest_OpensToAllWhenRecipientIsAbsent(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.reportSick(team.colleague)

	team.requestCover(team.colleague)

	assert.Nil(t, team.owner.GetAssignment(team.visit.ID).CoverRecipientID)
}

func TestCoverRequest_OpensToAllWhenRecipientReportsSick(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.requestCover(team.colleague)

	team.reportSick(team.colleague)

	assert.Nil(t, team.owner.GetAssignment(team.visit.ID).CoverRecipientID)
}

func TestTakeBackAssignment_RestoresOwner(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.owner.Post(team.visitPath+"/release", api.ReleaseInput{PoolReason: poolReason}).RequireSuccess()

	actual := apitest.Decode[api.Assignment](team.owner.Post(team.visitPath+"/take-back", nil))

	assert.Equal(t, team.visit, actual)
	assert.Empty(t, team.colleague.ListPool())
}

func TestTakeBackAndAssign_RejectAcceptedAssignment(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()

	team.owner.Post(team.visitPath+"/take-back", nil).RequireProblem(http.StatusConflict, "assignment_already_accepted")
	team.coordinator.Post(team.visitPath+"/assign", api.AssignInput{OwnerID: team.owner.ID, OnlyIfPooled: new(true)}).
		RequireProblem(http.StatusConflict, "assignment_already_accepted")
}

func TestAssignAssignment_AlertsNewOwner(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)

	team.coordinator.Post(team.visitPath+"/assign", api.AssignInput{OwnerID: team.colleague.ID}).RequireSuccess()

	assert.Equal(t, []api.AlertKind{api.AlertKindAssignmentAssigned}, team.colleague.ListAlertKinds())
}

func TestListCandidates_RanksFreeUsersWhoKnowClientFirst(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	familiar, busy := team.CreateUser(api.RoleCaseworker), team.CreateUser(api.RoleCaseworker)
	team.UpdateClient(team.client, team.owner, familiar, busy)
	familiar.CreateAssignment(team.client, "2027-01-18 10:00")
	busy.CreateAssignment(team.client, "2027-01-18 09:30")
	team.reportSick(team.owner)

	candidates := apitest.Decode[api.CandidateList](team.coordinator.Get(team.visitPath + "/candidates")).Items

	assert.Equal(t, []api.Candidate{
		{UserID: familiar.ID, DisplayName: "Jana Weber", Availability: "free", KnowsClient: true, PlannedMinutes: 60},
		{UserID: team.colleague.ID, DisplayName: "Jana Weber", Availability: "free"},
		{UserID: team.coordinator.ID, DisplayName: "Jana Weber", Availability: "free"},
		{UserID: busy.ID, DisplayName: "Jana Weber", Availability: "busy", KnowsClient: true, PlannedMinutes: 60},
		{UserID: team.owner.ID, DisplayName: "Jana Weber", Availability: "absent", KnowsClient: true},
	}, candidates)
}

func TestPoolAlertJob_AlertsCoordinatorsOnceFrom24HoursBeforeStart(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)
	team.SetNow(team.visit.Start.Add(-24*time.Hour - time.Minute))
	team.RunPeriodicJob("alert_pool_starting_soon")
	require.Empty(t, team.coordinator.ListAlertKinds())

	team.SetNow(team.visit.Start.Add(-24 * time.Hour))
	team.RunPeriodicJob("alert_pool_starting_soon")
	team.RunPeriodicJob("alert_pool_starting_soon")

	assert.Equal(t, []api.AlertKind{api.AlertKindPoolStartingSoon}, team.coordinator.ListAlertKinds())
	assert.Empty(t, team.colleague.ListAlertKinds())
}

func TestAcceptAssignment_WithdrawsPoolAlert(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)
	team.SetNow(team.visit.Start)
	team.RunPeriodicJob("alert_pool_starting_soon")

	team.colleague.Post(team.visitPath+"/accept", nil).RequireSuccess()

	assert.Empty(t, team.coordinator.ListAlertKinds())
}
