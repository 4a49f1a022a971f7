package history_test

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

func getHistoryPath(client api.Client) string {
	return "/clients/" + client.ID.String() + "/history"
}

func TestList_PagesThroughBothKindsNewestFirst(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	author := org.CreateUser(api.RoleCaseworker)
	client := org.CreateClient(author)
	var expected []time.Time
	for _, day := range []string{"2027-01-13", "2027-01-12", "2027-01-11"} {
		input := apitest.NewDocumentationInput(client.ID)
		input.OccurredAt, input.EndedAt = apitest.ParseBerlinTime(day+" 10:00"), new(apitest.ParseBerlinTime(day+" 11:00"))
		author.CreateDocumentation(input)
		author.Put("/time-entries/"+uuid.NewString(), api.TimeEntryInput{
			ClientID: &client.ID, Start: input.OccurredAt, End: input.EndedAt, Source: api.TimeEntrySourceManual,
		}).RequireSuccess()
		expected = append(expected, input.OccurredAt, input.OccurredAt)
	}

	first := apitest.Decode[api.HistoryList](author.Get(getHistoryPath(client) + "?limit=3"))
	second := apitest.Decode[api.HistoryList](author.Get(getHistoryPath(client) + "?limit=3&cursor=" + *first.NextCursor))

	assert.Equal(t, expected, api.MapSlice(append(first.Items, second.Items...), func(item api.HistoryItem) time.Time { return item.At }))
	assert.NotEqual(t, first.Items[2].ID, second.Items[0].ID)
	assert.Nil(t, second.NextCursor)
}

func TestList_HidesDraftTextFromCoordinator(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	author := org.CreateUser(api.RoleCaseworker)
	client := org.CreateClient(author)
	author.CreateDocumentation(apitest.NewDocumentationInput(client.ID))

	items := apitest.Decode[api.HistoryList](org.CreateUser(api.RoleCoordinator).Get(getHistoryPath(client))).Items

	require.Len(t, items, 1)
	assert.Nil(t, items[0].Documentation.BodyHTML)
}

func TestList_AuditsUnassignedCoordinator(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	client := org.CreateClient()

	org.CreateUser(api.RoleCoordinator).Get(getHistoryPath(client)).RequireSuccess()

	assert.Contains(t, org.ListAuditActions(client.ID), "open")
}

func TestList_IsNotFoundForUnassignedCaseworker(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)

	org.CreateUser(api.RoleCaseworker).Get(getHistoryPath(org.CreateClient())).RequireProblem(http.StatusNotFound, "not_found")
}
