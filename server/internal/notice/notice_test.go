package notice_test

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

func createTeam(t *testing.T) (org apitest.Organisation, coordinator, caseworker apitest.Caller) {
	t.Helper()
	org = apitest.NewOrganisation(t)
	return org, org.CreateUser(api.RoleCoordinator), org.CreateUser(api.RoleCaseworker)
}

func putNotice(caller apitest.Caller, record api.Notice) apitest.Response {
	return caller.Put("/notices/"+record.ID.String(), api.NoticeInput{
		Title: record.Title, Body: record.Body, Pinned: &record.Pinned, Revision: &record.Revision,
	})
}

func postNotice(caller apitest.Caller) api.Notice {
	return apitest.Decode[api.Notice](putNotice(caller, api.Notice{ID: uuid.New(), Title: "Teamtag", Body: "Am Freitag um 9 Uhr."}))
}

func markRead(caller apitest.Caller, record api.Notice) {
	caller.Post("/notices/"+record.ID.String()+"/read", nil).RequireSuccess()
}

func pullNotices(caller apitest.Caller, cursor string) []api.Notice {
	return apitest.ListSynced[api.Notice](caller.Pull(cursor), api.EntityNotice)
}

func TestPutNotice_SendsNoticeNew(t *testing.T) {
	t.Parallel()
	_, coordinator, caseworker := createTeam(t)
	socket := caseworker.OpenSocket()

	posted := postNotice(coordinator)

	expected := api.SocketEvent{Type: api.SocketEventTypeNoticeNew, Entity: new(api.EntityNotice), ID: &posted.ID}
	assert.Equal(t, expected, socket.ReadEvent())
}

func TestNotice_IsReadOnlyForCaseworker(t *testing.T) {
	t.Parallel()
	_, coordinator, caseworker := createTeam(t)
	posted := postNotice(coordinator)

	putNotice(caseworker, posted).RequireProblem(http.StatusForbidden, "forbidden")
	caseworker.Delete("/notices/"+posted.ID.String()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestNotice_IsHiddenFromOtherOrganisation(t *testing.T) {
	t.Parallel()
	org, coordinator, _ := createTeam(t)
	posted := postNotice(coordinator)
	foreignManager := org.CreateOrganisation().CreateUser(api.RoleManager)

	putNotice(foreignManager, posted).RequireProblem(http.StatusNotFound, "not_found")
	foreignManager.Delete("/notices/" + posted.ID.String()).RequireSuccess()
	markRead(foreignManager, posted)

	assert.Empty(t, pullNotices(foreignManager, ""))
	assert.Equal(t, []api.Notice{posted}, pullNotices(coordinator, ""))
}

func TestPutNotice_SetsEditedAtForTextButNotForPin(t *testing.T) {
	t.Parallel()
	_, coordinator, _ := createTeam(t)
	record := postNotice(coordinator)

	record.Pinned = true
	record = apitest.Decode[api.Notice](putNotice(coordinator, record))
	assert.True(t, record.Pinned)
	assert.Nil(t, record.EditedAt)

	record.Body = "Am Freitag um 10 Uhr."
	assert.Equal(t, &apitest.DefaultNow, apitest.Decode[api.Notice](putNotice(coordinator, record)).EditedAt)
}

func TestPutNotice_RejectsStaleRevision(t *testing.T) {
	t.Parallel()
	_, coordinator, _ := createTeam(t)
	record := postNotice(coordinator)
	record.Title = "Fachtag"
	putNotice(coordinator, record).RequireSuccess()

	putNotice(coordinator, record).RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestMarkNoticeRead_ShowsColleaguesReceiptsOnlyToCoordinators(t *testing.T) {
	t.Parallel()
	_, coordinator, caseworker := createTeam(t)
	posted := postNotice(coordinator)
	coordinatorCursor, caseworkerCursor := coordinator.Pull("").Cursor, caseworker.Pull("").Cursor

	markRead(caseworker, posted)

	assert.ElementsMatch(t, []uuid.UUID{coordinator.ID, caseworker.ID}, pullNotices(coordinator, coordinatorCursor)[0].ReadBy)
	assert.Equal(t, []uuid.UUID{caseworker.ID}, pullNotices(caseworker, caseworkerCursor)[0].ReadBy)
}

func TestMarkNoticeRead_SendsNothingToOtherCaseworkers(t *testing.T) {
	t.Parallel()
	org, coordinator, caseworker := createTeam(t)
	colleague := org.CreateUser(api.RoleCaseworker)
	posted := postNotice(coordinator)
	cursor := colleague.Pull("").Cursor

	markRead(caseworker, posted)

	assert.Empty(t, colleague.Pull(cursor).Changes)
}

func TestWithdrawNotice_RemovesItFromPhones(t *testing.T) {
	t.Parallel()
	_, coordinator, caseworker := createTeam(t)
	posted := postNotice(coordinator)
	cursor := caseworker.Pull("").Cursor

	coordinator.Delete("/notices/" + posted.ID.String()).RequireSuccess()
	markRead(caseworker, posted)

	page := caseworker.Pull(cursor)
	assert.Empty(t, page.Changes)
	assert.Equal(t, []api.Removal{{Entity: api.EntityNotice, ID: posted.ID}}, page.Removals)
}

func TestPutNotice_DoesNotRestoreWithdrawnNotice(t *testing.T) {
	t.Parallel()
	_, coordinator, _ := createTeam(t)
	posted := postNotice(coordinator)
	coordinator.Delete("/notices/" + posted.ID.String()).RequireSuccess()

	putNotice(coordinator, posted).RequireProblem(http.StatusNotFound, "not_found")
}

func TestListNotices_PagesFromNewestToOldest(t *testing.T) {
	t.Parallel()
	org, coordinator, _ := createTeam(t)
	older := postNotice(coordinator)
	org.SetNow(apitest.DefaultNow.Add(time.Minute))
	newer := postNotice(coordinator)

	firstPage := apitest.Decode[api.NoticeList](coordinator.Get("/notices?limit=1"))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := apitest.Decode[api.NoticeList](coordinator.Get("/notices?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.Notice{newer, older}, append(firstPage.Items, lastPage.Items...))
	assert.Nil(t, lastPage.NextCursor)
}
