package timeentry_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestPull_SendsTimeEntryToClientReadersOnly(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	assignedUser, unassignedUser := f.org.CreateUser(api.RoleCaseworker), f.org.CreateUser(api.RoleCaseworker)
	f.org.UpdateClient(f.client, f.owner, assignedUser)

	entry := f.createMorningEntry()

	assert.Equal(t, []api.TimeEntry{entry}, apitest.ListSynced[api.TimeEntry](assignedUser.Pull(""), api.EntityTimeEntry))
	assert.Empty(t, apitest.ListSynced[api.TimeEntry](unassignedUser.Pull(""), api.EntityTimeEntry))
}

func TestPull_KeepsOwnTimeEntryAfterLosingClient(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()

	f.org.UpdateClient(f.client)

	assert.Equal(t, []api.TimeEntry{entry}, apitest.ListSynced[api.TimeEntry](f.owner.Pull(""), api.EntityTimeEntry))
	assert.Equal(t, &f.client.FileNumber, entry.ClientFileNumber)
}

func TestPutTimeEntry_RejectsUnassignedClient(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildTimerInput("2027-01-14 09:00")
	input.ClientID = new(f.org.CreateClient().ID)

	f.putEntry(uuid.New(), input).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutTimeEntry_RejectsNewDayAfterLosingClient(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()
	f.org.UpdateClient(f.client)
	input := f.buildManualInput("2027-01-15 09:00", "2027-01-15 10:00")
	input.Revision = &entry.Revision

	f.putEntry(entry.ID, input).RequireProblem(http.StatusNotFound, "not_found")
}

func TestTimeEntry_RejectsWritesByOtherUsers(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()
	cases := []struct {
		caller         apitest.Caller
		expectedStatus int
		expectedCode   string
	}{
		{f.org.CreateUser(api.RoleManager), http.StatusForbidden, "forbidden"},
		{f.org.CreateUser(api.RoleCaseworker), http.StatusNotFound, "not_found"},
		{f.org.CreateOrganisation().CreateUser(api.RoleManager), http.StatusNotFound, "not_found"},
	}

	for _, other := range cases {
		other.caller.Put(getPath(entry.ID), buildUpdate(entry)).RequireProblem(other.expectedStatus, other.expectedCode)
		other.caller.Delete(getPath(entry.ID)).RequireProblem(other.expectedStatus, other.expectedCode)
	}

	assert.Equal(t, []api.TimeEntry{entry}, f.listJanuary())
}

func TestListTimeEntries_ListsOtherUserForOwnManagerOnly(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()
	path := "/time-entries?month=2027-01&userId=" + f.owner.ID.String()

	assert.Equal(t, []api.TimeEntry{entry}, apitest.Decode[api.TimeEntryList](f.org.CreateUser(api.RoleManager).Get(path)).Items)
	assert.Empty(t, apitest.Decode[api.TimeEntryList](f.org.CreateOrganisation().CreateUser(api.RoleManager).Get(path)).Items)
	f.org.CreateUser(api.RoleCoordinator).Get(path).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestListTimeEntries_PagesOneMonthByStart(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	later := f.createMorningEntry()
	earlier := f.createEntry(f.buildManualInput("2027-01-01 00:00", "2027-01-01 01:00"))
	f.createEntry(f.buildManualInput("2026-12-31 23:00", "2027-01-01 00:00"))

	firstPage := apitest.Decode[api.TimeEntryList](f.owner.Get("/time-entries?month=2027-01&limit=1"))
	secondPage := apitest.Decode[api.TimeEntryList](f.owner.Get("/time-entries?month=2027-01&limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.TimeEntry{earlier}, firstPage.Items)
	assert.Equal(t, api.TimeEntryList{Items: []api.TimeEntry{later}}, secondPage)
}
