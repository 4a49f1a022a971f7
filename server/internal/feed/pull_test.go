package feed_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/feed"
)

func TestPull_SendsOnlyAssignedClients(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	assigned := org.CreateClient(caseworker)
	org.CreateClient()
	org.CreateOrganisation().CreateClient()

	page := caseworker.Pull("")

	assert.Equal(t, []api.Client{assigned}, apitest.ListSynced[api.Client](page, api.EntityClient))
	assert.Equal(t, []uuid.UUID{assigned.ID}, page.ClientIds)
	assert.Empty(t, page.Removals)
}

func TestPull_SendsNothingTwice(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	org.CreateClient(caseworker)

	page := caseworker.Pull(caseworker.Pull("").Cursor)

	assert.Empty(t, page.Changes)
}

func TestPull_RemovesUnassignedClient(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	client := org.CreateClient(caseworker)
	cursor := caseworker.Pull("").Cursor

	org.UpdateClient(client)

	page := caseworker.Pull(cursor)
	assert.Empty(t, page.ClientIds)
	assert.Equal(t, []api.Removal{{Entity: api.EntityClient, ID: client.ID}}, page.Removals)
}

func insertClients(org apitest.Organisation, clientCount int) {
	org.Exec(`INSERT INTO clients (id, org_id, file_number, first_name, last_name, birth_date, status)
		SELECT gen_random_uuid(), $1, n::text, 'Mia', 'Özdemir', '2019-05-04', 'active' FROM generate_series(1, $2) n`,
		org.ID, clientCount)
}

func TestPull_PagesThroughOneLargeTransaction(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	coordinator := org.CreateUser(api.RoleCoordinator)
	const clientCount = 2*feed.PageSize + 1
	insertClients(org, clientCount)

	clients := apitest.ListSynced[api.Client](coordinator.Pull(""), api.EntityClient)

	distinctIDs := map[uuid.UUID]bool{}
	for _, client := range clients {
		distinctIDs[client.ID] = true
	}
	assert.Len(t, distinctIDs, clientCount)
}

func TestPull_SendsChangeMadeBetweenPages(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	coordinator := org.CreateUser(api.RoleCoordinator)
	insertClients(org, 2*feed.PageSize)
	firstPage := apitest.Decode[api.SyncPage](coordinator.Get("/sync"))
	renamed := apitest.ListSynced[api.Client](firstPage, api.EntityClient)[0]

	renamed.FirstName = "Emilia"
	renamed = org.UpdateClient(renamed)

	assert.Contains(t, apitest.ListSynced[api.Client](coordinator.Pull(firstPage.Cursor), api.EntityClient), renamed)
}

func TestPull_ThreadWithAClientsIDRevealsNothingOfTheClient(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	author, colleague := org.CreateUser(api.RoleCaseworker), org.CreateUser(api.RoleCaseworker)
	client := org.CreateClient(author)
	author.CreateDocumentation(apitest.NewDocumentationInput(client.ID))

	colleague.Put("/threads/"+client.ID.String(), api.ThreadInput{
		MemberIds: []uuid.UUID{author.ID, colleague.ID}, Title: new("Nord"),
	}).RequireSuccess()

	assert.Empty(t, colleague.Pull("").Removals)
}

func TestPull_HidesEmploymentFromColleagues(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	org.CreateUser(api.RoleCaseworker)

	users := apitest.ListSynced[api.User](caseworker.Pull(""), api.EntityUser)

	require.Len(t, users, 2)
	for _, user := range users {
		assert.Equal(t, user.ID == caseworker.ID, user.Employment != nil)
	}
}

func TestPull_RejectsCursorAfterRoleChange(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	user := org.CreateUser(api.RoleCoordinator)
	cursor := user.Pull("").Cursor

	org.UpdateUser(user, func(input *api.UserInput) { input.Role = api.RoleCaseworker })

	user.Get("/sync?cursor="+cursor).RequireProblem(http.StatusConflict, "cursor_invalid")
}

func TestPull_RejectsCursorOfLostCommit(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	cursor := caseworker.Pull("").Cursor

	org.Exec("DELETE FROM sync_commits WHERE sync_version = get_sync_version($1)", org.ID)
	org.Exec("UPDATE sync_versions SET sync_version = sync_version - 1")
	org.CreateClient()
	org.CreateClient()

	caseworker.Get("/sync?cursor="+cursor).RequireProblem(http.StatusConflict, "cursor_invalid")
}
