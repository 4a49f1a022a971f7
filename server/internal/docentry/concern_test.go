package docentry_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

const concernSummary = "Mia berichtet, abends oft allein zu sein."

func addConcern(input *api.DocumentationInput, summary string) {
	input.ChildProtectionConcern, input.ConcernSummary = new(true), &summary
}

func acknowledgeConcern(caller apitest.Caller, entry api.Documentation) apitest.Response {
	return caller.Post(getPath(entry.ID)+"/acknowledge-concern", api.ConcernAcknowledgementInput{ConcernSummary: concernSummary})
}

func listAlerts(caller apitest.Caller) []api.Alert {
	return apitest.ListSynced[api.Alert](caller.Pull(""), api.EntityAlert)
}

func TestConcern_ReachesCoordinatorFromConfidentialDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	coordinator := f.org.CreateUser(api.RoleCoordinator)
	f.input.Confidential = new(true)
	addConcern(&f.input, concernSummary)

	f.createDraft()

	entries := apitest.ListSynced[api.Documentation](coordinator.Pull(""), api.EntityDocumentation)
	require.Len(t, entries, 1)
	assert.Equal(t, new(concernSummary), entries[0].ConcernSummary)
	assert.Nil(t, entries[0].BodyHTML)
	assert.Len(t, listAlerts(coordinator), 1)
}

func TestConcern_OfConfidentialEntryIsHiddenFromColleagueAndPlatform(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.Confidential = new(true)
	addConcern(&f.input, concernSummary)
	entry := f.createFinal()

	assert.Nil(t, f.colleague.GetDocumentation(entry.ID).ConcernSummary)
	assert.Nil(t, f.org.Platform.GetDocumentation(entry.ID).ConcernSummary)
}

func TestAcknowledgeConcern_ReachesAuthorOfFinalEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	coordinator := f.org.CreateUser(api.RoleCoordinator)
	addConcern(&f.input, concernSummary)
	entry := f.createFinal()
	cursor := f.author.Pull("").Cursor

	acknowledgeConcern(coordinator, entry).RequireSuccess()

	entry.ConcernAcknowledgedAt, entry.ConcernAcknowledgedBy = &apitest.DefaultNow, &coordinator.ID
	assert.Equal(t, []api.Documentation{entry}, apitest.ListSynced[api.Documentation](f.author.Pull(cursor), api.EntityDocumentation))
	assert.Empty(t, listAlerts(coordinator))
}

func TestAcknowledgeConcern_KeepsFirstAcknowledgement(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.org.CreateUser(api.RoleCoordinator), f.org.CreateUser(api.RoleManager)
	addConcern(&f.input, concernSummary)
	entry := f.createDraft()
	acknowledgeConcern(first, entry).RequireSuccess()

	actual := apitest.Decode[api.Documentation](acknowledgeConcern(second, entry))

	assert.Equal(t, &first.ID, actual.ConcernAcknowledgedBy)
}

func TestAcknowledgeConcern_RejectsCaseworker(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	addConcern(&f.input, concernSummary)

	acknowledgeConcern(f.colleague, f.createDraft()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAcknowledgeConcern_RejectsAuthorWhileAnotherCoordinatorExists(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	author := f.org.CreateUser(api.RoleCoordinator)
	f.org.CreateUser(api.RoleManager)
	addConcern(&f.input, concernSummary)

	acknowledgeConcern(author, author.CreateDocumentation(f.input)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAcknowledgeConcern_RejectsOutdatedSummary(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	addConcern(&f.input, "Anderer Wortlaut")

	acknowledgeConcern(f.org.CreateUser(api.RoleCoordinator), f.createDraft()).RequireProblem(http.StatusConflict, "concern_changed")
}

func TestConcern_ReopensWhenSummaryChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	coordinator := f.org.CreateUser(api.RoleCoordinator)
	addConcern(&f.input, concernSummary)
	entry := f.createDraft()
	acknowledgeConcern(coordinator, entry).RequireSuccess()

	addConcern(&f.input, concernSummary+" Auch über Nacht.")
	actual := apitest.Decode[api.Documentation](f.update(entry))

	assert.Nil(t, actual.ConcernAcknowledgedAt)
	assert.Len(t, listAlerts(coordinator), 1)
}

func TestConcern_StaysAcknowledgedInCorrection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	coordinator := f.org.CreateUser(api.RoleCoordinator)
	addConcern(&f.input, concernSummary)
	original := f.createFinal()
	acknowledgeConcern(coordinator, original).RequireSuccess()
	input := f.newCorrectionInput(original)
	addConcern(&input, concernSummary)

	correction := f.author.CreateDocumentation(input)

	assert.Equal(t, &coordinator.ID, correction.ConcernAcknowledgedBy)
	assert.Empty(t, listAlerts(coordinator))
}

func TestConcern_CannotBeRemovedBeforeAcknowledgement(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	addConcern(&f.input, concernSummary)
	entry := f.createDraft()

	f.input.ChildProtectionConcern = new(false)

	f.update(entry).RequireProblem(http.StatusConflict, "concern_not_acknowledged")
	f.author.Delete(getPath(entry.ID)).RequireProblem(http.StatusConflict, "concern_not_acknowledged")
}
