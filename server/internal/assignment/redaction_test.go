package assignment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestListPool_ShowsOnlyTimeKindAndTownToOthers(t *testing.T) {
	t.Parallel()
	team := newTeam(t)

	team.releaseVisit(team.owner)

	expected := []api.Assignment{{
		ID: team.visit.ID, Start: team.visit.Start, End: team.visit.End, Kind: "home_visit",
		Status: api.AssignmentStatusPooled, Postcode: new("34127"), Town: new("Kassel"), Revision: 1,
	}}
	assert.Equal(t, expected, team.colleague.ListPool())
	assert.Equal(t, expected, apitest.ListSynced[api.Assignment](team.colleague.Pull(""), api.EntityAssignment))
}

func TestListPool_ShowsReasonToReleaserAndCoordinator(t *testing.T) {
	t.Parallel()
	team := newTeam(t)

	team.releaseVisit(team.owner)

	assert.Equal(t, new(poolReason), team.owner.ListPool()[0].PoolReason)
	assert.Equal(t, new(poolReason), team.coordinator.ListPool()[0].PoolReason)
}

func TestPull_AddsClientAndReleaserWhenReaderGainsClient(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)
	cursor := team.colleague.Pull("").Cursor

	team.UpdateClient(team.client, team.owner, team.colleague)

	synced := apitest.ListSynced[api.Assignment](team.colleague.Pull(cursor), api.EntityAssignment)
	require.Len(t, synced, 1)
	assert.Equal(t, &team.client.ID, synced[0].ClientID)
	assert.Equal(t, &team.owner.ID, synced[0].ReleasedBy)
	assert.Nil(t, synced[0].PoolReason)
	assert.Nil(t, synced[0].HandoverNote)
}

func TestPull_RemovesClientAndReleaserWhenReaderLosesClient(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.UpdateClient(team.client, team.owner, team.colleague)
	team.releaseVisit(team.owner)
	cursor := team.colleague.Pull("").Cursor

	team.UpdateClient(team.client, team.owner)

	synced := apitest.ListSynced[api.Assignment](team.colleague.Pull(cursor), api.EntityAssignment)
	require.Len(t, synced, 1)
	assert.Nil(t, synced[0].ClientID)
	assert.Nil(t, synced[0].ReleasedBy)
}

func TestPull_SendsNewTownOfPooledAssignment(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.releaseVisit(team.owner)
	cursor := team.colleague.Pull("").Cursor

	team.client.Town = new("Vellmar")
	team.UpdateClient(team.client, team.owner)

	synced := apitest.ListSynced[api.Assignment](team.colleague.Pull(cursor), api.EntityAssignment)
	require.Len(t, synced, 1)
	assert.Equal(t, new("Vellmar"), synced[0].Town)
}

func TestPull_RemovesTakenAssignmentFromOthers(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	bystander := team.CreateUser(api.RoleCaseworker)
	team.releaseVisit(team.owner)
	cursor := bystander.Pull("").Cursor

	team.colleague.Post(team.visitPath+"/accept", nil).RequireSuccess()

	page := bystander.Pull(cursor)
	assert.Equal(t, []api.Removal{{Entity: api.EntityAssignment, ID: team.visit.ID}}, page.Removals)
	assert.Empty(t, page.Changes)
}

func TestAcceptAssignment_RevealsHandoverNoteButNotReason(t *testing.T) {
	t.Parallel()
	team := newTeam(t)

	actual := team.coverVisit()

	assert.Equal(t, new(handoverNote), actual.HandoverNote)
	assert.Nil(t, actual.PoolReason)
	assert.Nil(t, actual.PoolCause)
}
