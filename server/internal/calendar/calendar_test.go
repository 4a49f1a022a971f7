package calendar_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

type team struct {
	apitest.Organisation
	caseworker, coordinator apitest.Caller
	itemPath                string
}

func newTeam(t *testing.T) team {
	t.Helper()
	org := apitest.NewOrganisation(t)
	return team{
		Organisation: org, caseworker: org.CreateUser(api.RoleCaseworker), coordinator: org.CreateUser(api.RoleCoordinator),
		itemPath: "/calendar-items/" + uuid.NewString(),
	}
}

func newItemInput(kind api.CalendarItemKind, user apitest.Caller) api.CalendarItemInput {
	return api.CalendarItemInput{
		UserID: &user.ID, Kind: kind, Title: "On call", Revision: new(1),
		Start: apitest.ParseBerlinTime("2027-06-14 23:00"), End: apitest.ParseBerlinTime("2027-06-15 01:00"),
	}
}

func listSyncedItems(page api.SyncPage) []api.CalendarItem {
	return apitest.ListSynced[api.CalendarItem](page, api.EntityCalendarItem)
}

func TestCalendarItem_ReachesOnlyItsUserAndCoordinators(t *testing.T) {
	t.Parallel()
	team := newTeam(t)

	item := apitest.Decode[api.CalendarItem](team.caseworker.Put(team.itemPath, newItemInput("appointment", team.caseworker)))

	assert.Equal(t, []api.CalendarItem{item}, listSyncedItems(team.caseworker.Pull("")))
	assert.Equal(t, []api.CalendarItem{item}, listSyncedItems(team.coordinator.Pull("")))
	assert.Empty(t, listSyncedItems(team.CreateUser(api.RoleCaseworker).Pull("")))
}

func TestListCalendarItems_ReturnsOvernightShiftOnBothDays(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	shift := apitest.Decode[api.CalendarItem](team.coordinator.Put(team.itemPath, newItemInput("shift", team.caseworker)))

	for query, expected := range map[string][]api.CalendarItem{
		"from=2027-06-13T22:00:00Z&until=2027-06-14T22:00:00Z": {shift},
		"from=2027-06-14T22:00:00Z&until=2027-06-15T22:00:00Z": {shift},
		"from=2027-06-15T22:00:00Z&until=2027-06-16T22:00:00Z": {},
	} {
		assert.Equal(t, expected, apitest.Decode[api.CalendarItemList](team.caseworker.Get("/calendar-items?"+query)).Items, query)
	}
}

func TestPutCalendarItem_RejectsCaseworkerPlanningForOthers(t *testing.T) {
	t.Parallel()
	team := newTeam(t)

	team.caseworker.Put(team.itemPath, newItemInput("appointment", team.coordinator)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestPlannedShift_RejectsChangesByCaseworker(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	input := newItemInput("shift", team.caseworker)
	team.coordinator.Put(team.itemPath, input).RequireSuccess()

	team.caseworker.Put(team.itemPath, input).RequireProblem(http.StatusForbidden, "forbidden")
	team.caseworker.Delete(team.itemPath).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestPutCalendarItem_RejectsStaleRevision(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	input := newItemInput("appointment", team.caseworker)
	team.caseworker.Put(team.itemPath, input).RequireSuccess()
	input.Title = "Supervision"
	team.coordinator.Put(team.itemPath, input).RequireSuccess()

	team.caseworker.Put(team.itemPath, input).RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestPutCalendarItem_RejectsUnreadableClient(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	input := newItemInput("appointment", team.caseworker)
	input.ClientID = new(team.CreateClient().ID)

	team.caseworker.Put(team.itemPath, input).RequireProblem(http.StatusNotFound, "not_found")
}

func TestCalendarItem_LosesClientWithAccess(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	client := team.CreateClient(team.caseworker)
	input := newItemInput("appointment", team.caseworker)
	input.ClientID = &client.ID
	team.caseworker.Put(team.itemPath, input).RequireSuccess()
	cursor := team.caseworker.Pull("").Cursor

	team.UpdateClient(client)

	synced := listSyncedItems(team.caseworker.Pull(cursor))
	require.Len(t, synced, 1)
	assert.Nil(t, synced[0].ClientID)
}

func TestDeleteCalendarItem_SucceedsTwice(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	team.caseworker.Put(team.itemPath, newItemInput("appointment", team.caseworker)).RequireSuccess()

	team.caseworker.Delete(team.itemPath).RequireSuccess()
	team.caseworker.Delete(team.itemPath).RequireSuccess()

	assert.Empty(t, listSyncedItems(team.caseworker.Pull("")))
}

func TestCalendarItem_RejectsChangesByColleague(t *testing.T) {
	t.Parallel()
	team := newTeam(t)
	colleague := team.CreateUser(api.RoleCaseworker)
	item := apitest.Decode[api.CalendarItem](team.caseworker.Put(team.itemPath, newItemInput("appointment", team.caseworker)))

	colleague.Put(team.itemPath, newItemInput("appointment", colleague)).RequireProblem(http.StatusNotFound, "not_found")
	colleague.Delete(team.itemPath).RequireSuccess()

	assert.Equal(t, []api.CalendarItem{item}, listSyncedItems(team.caseworker.Pull("")))
}
