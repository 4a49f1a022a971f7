package docentry_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestGet_HidesDraftTextFromOtherReaders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()

	for _, reader := range []apitest.Caller{f.colleague, f.org.CreateUser(api.RoleManager)} {
		actual := reader.GetDocumentation(entry.ID)

		assert.Nil(t, actual.BodyHTML)
		assert.Nil(t, actual.Participants)
		assert.Nil(t, actual.FileIds)
	}
}

func TestPull_SendsTextToColleagueOnceFinal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.createDraft()
	cursor := f.colleague.Pull("").Cursor

	entry := f.finalise(draft)

	assert.Equal(t, []api.Documentation{entry}, apitest.ListSynced[api.Documentation](f.colleague.Pull(cursor), api.EntityDocumentation))
}

func TestGet_HidesConfidentialTextFromEveryoneButAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.Confidential = new(true)
	entry := f.createFinal()

	for _, reader := range []apitest.Caller{f.colleague, f.org.CreateUser(api.RoleManager), f.org.Platform} {
		actual := reader.GetDocumentation(entry.ID)

		assert.Nil(t, actual.BodyHTML)
		assert.Nil(t, actual.Participants)
		assert.Equal(t, entry.ContentHash, actual.ContentHash)
	}
}

func TestEntry_IsNotFoundWithoutClientAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createFinal()

	for _, outsider := range []apitest.Caller{f.org.CreateUser(api.RoleCaseworker), f.org.CreateOrganisation().CreateUser(api.RoleManager)} {
		for _, suffix := range []string{"", "/signatures", "/pdf"} {
			outsider.Get(getPath(entry.ID)+suffix).RequireProblem(http.StatusNotFound, "not_found")
		}
		outsider.Put(getPath(entry.ID), f.input).RequireProblem(http.StatusNotFound, "not_found")
		outsider.Put(getPath(uuid.New()), f.input).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestDraft_IsChangedByAuthorOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	signature := f.sign(entry)
	f.input.Revision = &entry.Revision

	for _, reader := range []apitest.Caller{f.colleague, f.org.CreateUser(api.RoleManager)} {
		for _, response := range []apitest.Response{
			reader.Put(getPath(entry.ID), f.input),
			reader.Delete(getPath(entry.ID)),
			reader.Put("/signatures/"+uuid.NewString(), apitest.NewSignatureInput(entry.ID)),
			reader.Post("/signatures/"+signature.ID.String()+"/void", nil),
			reader.FinaliseDocumentation(entry.ID),
		} {
			response.RequireProblem(http.StatusForbidden, "forbidden")
		}
	}
}

func TestPlatform_ReceivesEntryAndSignaturesOnlyOnceFinal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	signature := f.sign(entry)
	before := f.org.Platform.Pull("")

	f.finalise(entry)

	after := f.org.Platform.Pull(before.Cursor)
	assert.Empty(t, apitest.ListSynced[api.Documentation](before, api.EntityDocumentation))
	assert.Empty(t, apitest.ListSynced[api.Signature](before, api.EntitySignature))
	assert.Len(t, apitest.ListSynced[api.Documentation](after, api.EntityDocumentation), 1)
	assert.Equal(t, []api.Signature{signature}, apitest.ListSynced[api.Signature](after, api.EntitySignature))
}

func TestGet_AuditsUnassignedCoordinator(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createFinal()

	f.org.CreateUser(api.RoleCoordinator).GetDocumentation(entry.ID)

	assert.Contains(t, f.org.ListAuditActions(f.client.ID), "open")
}
