package docentry_test

import (
	"testing"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// fixture has a client with two caseworkers, and input for an entry about that client.
type fixture struct {
	org               apitest.Organisation
	author, colleague apitest.Caller
	client            api.Client
	input             api.DocumentationInput
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganisation(t)
	author, colleague := org.CreateUser(api.RoleCaseworker), org.CreateUser(api.RoleCaseworker)
	client := org.CreateClient(author, colleague)
	return fixture{org: org, author: author, colleague: colleague, client: client, input: apitest.NewDocumentationInput(client.ID)}
}

func (f fixture) createDraft() api.Documentation {
	return f.author.CreateDocumentation(f.input)
}

func (f fixture) createFinal() api.Documentation {
	return f.finalise(f.createDraft())
}

func (f fixture) finalise(entry api.Documentation) api.Documentation {
	return apitest.Decode[api.Documentation](f.author.FinaliseDocumentation(entry.ID))
}

func (f fixture) sign(entry api.Documentation) api.Signature {
	return f.author.CreateSignature(apitest.NewSignatureInput(entry.ID))
}

// update saves f.input as the next revision of entry.
func (f fixture) update(entry api.Documentation) apitest.Response {
	f.input.Revision = &entry.Revision
	return f.author.Put(getPath(entry.ID), f.input)
}

func (f fixture) newCorrectionInput(entry api.Documentation) api.DocumentationInput {
	input := apitest.NewDocumentationInput(f.client.ID)
	input.SupersedesID, input.CorrectionReason = &entry.ID, new("Name falsch geschrieben")
	return input
}

func getPath(id uuid.UUID) string {
	return "/documentation/" + id.String()
}
