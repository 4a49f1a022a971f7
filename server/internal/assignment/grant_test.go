package assignment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

var expectedGrantExpiry = apitest.ParseBerlinTime("2027-01-25 10:00")

func (team team) getAccessExpiry(reader apitest.Caller) *time.Time {
	return apitest.Decode[api.Client](team.getClient(reader)).AccessExpiresAt
}

func TestGrant_LastsUntilSevenDaysAfterEnd(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()
	team.SetNow(expectedGrantExpiry.Add(-time.Minute))
	team.RunPeriodicJob("revoke_expired_grants")
	require.Equal(t, &expectedGrantExpiry, team.getAccessExpiry(team.colleague))

	team.SetNow(expectedGrantExpiry)
	team.RunPeriodicJob("revoke_expired_grants")

	team.getClient(team.colleague).RequireProblem(http.StatusNotFound, "not_found")
	actions := team.ListAuditActions(team.client.ID)
	assert.Equal(t, []string{"grant_access:" + team.colleague.ID.String(), "expire_access:" + team.colleague.ID.String()}, actions[len(actions)-2:])
}

func TestReleaseAssignment_RemovesClientFromPhoneOfCover(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()
	cursor := team.colleague.Pull("").Cursor

	team.releaseVisit(team.colleague)

	page := team.colleague.Pull(cursor)
	assert.Empty(t, page.ClientIds)
	assert.Equal(t, []api.Removal{{Entity: api.EntityClient, ID: team.client.ID}}, page.Removals)
	synced := apitest.ListSynced[api.Assignment](page, api.EntityAssignment)
	require.Len(t, synced, 1)
	assert.Nil(t, synced[0].ClientID)
	assert.Nil(t, synced[0].HandoverNote)
}

func TestAssignAssignment_MovesGrantToNewOwner(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	successor := team.CreateUser(api.RoleCaseworker)
	team.coverVisit()

	team.coordinator.Post(team.visitPath+"/assign", api.AssignInput{OwnerID: successor.ID}).RequireSuccess()

	team.getClient(team.colleague).RequireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, &expectedGrantExpiry, team.getAccessExpiry(successor))
}

func TestCancelAssignment_RevokesGrant(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()

	team.colleague.Post(team.visitPath+"/cancel", nil).RequireSuccess()

	team.getClient(team.colleague).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutAssignment_GrantsAccessWhenCoordinatorPlans(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	input := apitest.NewAssignmentInput(team.client, visitStart)
	input.OwnerID = &team.colleague.ID

	team.coordinator.Put("/assignments/"+uuid.NewString(), input).RequireSuccess()

	assert.Equal(t, &expectedGrantExpiry, team.getAccessExpiry(team.colleague))
}

func TestGrant_FollowsMoveByCoordinator(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()

	team.moveVisit(team.coordinator, "2027-01-20 09:00").RequireSuccess()

	assert.Equal(t, new(expectedGrantExpiry.AddDate(0, 0, 2)), team.getAccessExpiry(team.colleague))
}

func TestGrant_IsNotExtendedByMovingReleasingAndAccepting(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()

	team.moveVisit(team.colleague, "2027-06-01 09:00").RequireSuccess()
	team.releaseVisit(team.colleague)
	team.colleague.Post(team.visitPath+"/accept", nil).RequireSuccess()

	assert.Equal(t, &expectedGrantExpiry, team.getAccessExpiry(team.colleague))
}

func TestGrant_IsNotExtendedByCreatingReleasingAndAccepting(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()

	path := getPath(team.colleague.CreateAssignment(team.client, "2027-06-01 09:00"))
	team.colleague.Post(path+"/release", api.ReleaseInput{PoolReason: poolReason}).RequireSuccess()
	team.colleague.Post(path+"/accept", nil).RequireSuccess()

	assert.Equal(t, &expectedGrantExpiry, team.getAccessExpiry(team.colleague))
}

func TestGrantExpiry_PoolsLaterAssignmentsOfCover(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()
	followUp := team.colleague.CreateAssignment(team.client, "2027-06-01 09:00")

	team.SetNow(expectedGrantExpiry)
	team.RunPeriodicJob("revoke_expired_grants")

	assert.Equal(t, []uuid.UUID{followUp.ID}, listIDs(team.owner.ListPool()))
	team.colleague.Post(getPath(followUp)+"/accept", nil).RequireProblem(http.StatusConflict, "client_access_ended")
}

func TestGrant_SurvivesAdministration(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.coverVisit()

	team.UpdateClient(team.client, team.colleague)
	team.UpdateClient(team.client)

	assert.Equal(t, &expectedGrantExpiry, team.getAccessExpiry(team.colleague))
	assert.Empty(t, team.coordinator.ListPool())
}

func TestUnassigningUser_PoolsOnlyFutureAssignmentsForThatClient(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.owner.CreateAssignment(team.client, "2027-01-11 09:00")
	team.owner.CreateAssignment(team.CreateClient(team.owner), visitStart)

	team.UpdateClient(team.client)

	assert.Equal(t, []uuid.UUID{team.visit.ID}, listIDs(team.colleague.ListPool()))
	assert.Nil(t, team.owner.GetAssignment(team.visit.ID).ClientID)
}

func TestDeactivatingUser_PoolsFutureAssignments(t *testing.T) {
	t.Parallel()
	team := newTeam(t)

	team.UpdateUser(team.owner, func(input *api.UserInput) { input.Active = false })

	assert.Equal(t, []uuid.UUID{team.visit.ID}, listIDs(team.colleague.ListPool()))
}
