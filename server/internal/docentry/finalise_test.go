package docentry_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestFinalise_HashesAsInSharedTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, testCase := range apitest.LoadRuleCases[struct {
		Name, BodyHTML, Expected string
		OccurredAt               time.Time
		Signatures               []api.Signature
	}](t, "content-hash") {
		f.input.BodyHTML, f.input.OccurredAt = testCase.BodyHTML, testCase.OccurredAt
		entry := f.createDraft()
		for _, signature := range testCase.Signatures {
			input := apitest.NewSignatureInput(entry.ID)
			input.SvgPath, input.SignedAt = signature.SvgPath, signature.SignedAt
			f.author.Put("/signatures/"+signature.ID.String(), input).RequireSuccess()
		}

		assert.Equal(t, testCase.Expected, *f.finalise(entry).ContentHash, testCase.Name)
	}
}

func TestFinalise_LeavesVoidedSignatureOutOfHash(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	f.author.Post("/signatures/"+f.sign(entry).ID.String()+"/void", nil).RequireSuccess()

	assert.Equal(t, f.createFinal().ContentHash, f.finalise(entry).ContentHash)
}

func TestFinalise_ReturnsSameResultTwice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.createFinal()
	f.org.SetNow(apitest.DefaultNow.Add(time.Hour))

	second := f.finalise(first)

	assert.Equal(t, first, second)
	assert.Equal(t, []string{"create", "finalise"}, f.org.ListAuditActions(first.ID))
}

func TestFinalise_RejectsStateThatUserDidNotSee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	signatureIDs := []uuid.UUID{f.sign(entry).ID}

	for _, input := range []api.FinaliseInput{
		{Revision: entry.Revision + 1, SignatureIds: &signatureIDs},
		{Revision: entry.Revision},
		{Revision: entry.Revision, SignatureIds: &[]uuid.UUID{uuid.New()}},
		{Revision: entry.Revision, SignatureIds: &signatureIDs, FileIds: &[]uuid.UUID{uuid.New()}},
	} {
		f.author.Post(getPath(entry.ID)+"/finalise", input).RequireProblem(http.StatusConflict, "revision_conflict")
	}
}

func TestFinalise_WaitsForUploads(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := uuid.New()
	f.input.FileIds = &[]uuid.UUID{fileID}
	entry := f.createDraft()

	f.author.FinaliseDocumentation(entry.ID).RequireProblem(http.StatusConflict, "attachments_not_uploaded")
	f.author.Upload(fileID, "docId", entry.ID, apitest.NewPDF("Zeugnis")).RequireSuccess()
	f.author.FinaliseDocumentation(entry.ID).RequireSuccess()
}

func TestFinalEntry_RejectsEveryWrite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	signature := f.sign(entry)
	f.finalise(entry)

	for _, response := range []apitest.Response{
		f.update(entry),
		f.author.Delete(getPath(entry.ID)),
		f.author.Put("/signatures/"+uuid.NewString(), apitest.NewSignatureInput(entry.ID)),
		f.author.Post("/signatures/"+signature.ID.String()+"/void", nil),
	} {
		response.RequireProblem(http.StatusConflict, "documentation_final")
	}
}

func TestFinalEntry_IsImmutableInDatabase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	f.sign(entry)
	f.finalise(entry)

	for _, statement := range []string{
		"UPDATE documentation SET body_html = ''", "DELETE FROM documentation", "TRUNCATE documentation CASCADE",
		"UPDATE signatures SET signer_name = ''", "DELETE FROM signatures", "TRUNCATE signatures",
	} {
		_, err := f.org.Store.Pool.Exec(t.Context(), statement)

		assert.ErrorContains(t, err, "immutable", statement)
	}
}

func TestFinalise_AdmitsCoordinatorAfterAuthorLostAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	f.org.UpdateClient(f.client, f.colleague)
	coordinator := f.org.CreateUser(api.RoleCoordinator)

	actual := apitest.Decode[api.Documentation](coordinator.FinaliseDocumentation(entry.ID))

	assert.Equal(t, entry.BodyHTML, actual.BodyHTML)
	assert.Equal(t, f.author.ID, actual.AuthorID)
	assert.Equal(t, coordinator.ID, apitest.QueryValue[uuid.UUID](f.org.Server, "SELECT user_id FROM audit_events WHERE action = 'finalise'"))
}

func TestFinalise_RejectsCaseworkerAfterAuthorLostAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	f.org.UpdateUser(f.author, func(input *api.UserInput) { input.Active = false })

	f.colleague.FinaliseDocumentation(entry.ID).RequireProblem(http.StatusForbidden, "forbidden")
}
