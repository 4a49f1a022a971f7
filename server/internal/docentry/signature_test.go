package docentry_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

type voidingCase struct {
	Name                          string
	Signed, Change                json.RawMessage
	VoidsAttendance, VoidsContent bool
}

// signInBothScopes returns the ids of an attendance signature and a content signature.
func signInBothScopes(f fixture, entry api.Documentation, signedValues *api.SignedValues) (attendanceID, contentID uuid.UUID) {
	input := apitest.NewSignatureInput(entry.ID)
	input.SignedValues = signedValues
	attendanceID = f.author.CreateSignature(input).ID
	input.SignatureScope = new(api.SignatureScopeContent)
	return attendanceID, f.author.CreateSignature(input).ID
}

func TestPut_VoidsSignaturesAsInSharedTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, testCase := range apitest.LoadRuleCases[voidingCase](t, "signature-voiding") {
		f.input = api.DocumentationInput{ClientID: f.client.ID}
		require.NoError(t, json.Unmarshal(testCase.Signed, &f.input))
		entry := f.createDraft()
		attendanceID, contentID := signInBothScopes(f, entry, nil)
		require.NoError(t, json.Unmarshal(testCase.Change, &f.input))

		validIDs := apitest.Decode[api.Documentation](f.update(entry)).SignatureIds

		assert.Equal(t, testCase.VoidsAttendance, !slices.Contains(validIDs, attendanceID), testCase.Name)
		assert.Equal(t, testCase.VoidsContent, !slices.Contains(validIDs, contentID), testCase.Name)
	}
}

func TestPutSignature_ComparesSignedValuesAsInSharedTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, testCase := range apitest.LoadRuleCases[voidingCase](t, "signature-voiding") {
		require.NoError(t, json.Unmarshal(testCase.Signed, &f.input))
		entry := f.createDraft()
		var signedValues api.SignedValues
		require.NoError(t, json.Unmarshal(testCase.Signed, &signedValues))
		require.NoError(t, json.Unmarshal(testCase.Change, &signedValues))

		attendanceID, contentID := signInBothScopes(f, entry, &signedValues)

		validIDs := f.author.GetDocumentation(entry.ID).SignatureIds
		assert.Equal(t, testCase.VoidsAttendance, !slices.Contains(validIDs, attendanceID), testCase.Name)
		assert.Equal(t, testCase.VoidsContent, !slices.Contains(validIDs, contentID), testCase.Name)
	}
}

func TestPutSignature_SetsStatusAndKeepsRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()

	f.sign(entry)

	actual := f.author.GetDocumentation(entry.ID)
	assert.Equal(t, api.DocumentationStatusSigned, actual.Status)
	assert.Equal(t, entry.Revision, actual.Revision)
}

func TestPutSignature_RejectsEmptyPathsOfSharedTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := apitest.NewSignatureInput(f.createDraft().ID)
	for _, testCase := range apitest.LoadRuleCases[struct {
		SvgPath string
		IsEmpty bool
	}](t, "signature-path") {
		input.SvgPath = testCase.SvgPath

		response := f.author.Put("/signatures/"+uuid.NewString(), input)

		if testCase.IsEmpty {
			response.RequireProblem(http.StatusUnprocessableEntity, "signature_empty")
		} else {
			response.RequireSuccess()
		}
	}
}

func TestPutSignature_RejectsMalformedPath(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := apitest.NewSignatureInput(f.createDraft().ID)
	for _, path := range []string{"L10 10 L90 90", "M10 10 C20 20 30 30 90 90", "M10.5 10 L90 90", "M-1 10 L90 90", "M10 10 L601 90", "M10 10 L90 301", `M10 10 L90 90"/>`} {
		input.SvgPath = path

		f.author.Put("/signatures/"+uuid.NewString(), input).RequireProblem(http.StatusUnprocessableEntity, "signature_invalid")
	}
}

func TestPutSignature_ReturnsStoredSignatureWhenRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	signature := f.sign(entry)

	response := f.author.Put("/signatures/"+signature.ID.String(), apitest.NewSignatureInput(entry.ID))

	assert.Equal(t, signature, apitest.Decode[api.Signature](response))
}

func TestPutSignature_RejectsChangeOfSigner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	signature := f.sign(entry)
	input := apitest.NewSignatureInput(entry.ID)
	input.SignerName = "Emre Özdemir"

	f.author.Put("/signatures/"+signature.ID.String(), input).RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestVoidSignature_ReturnsEntryToDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	signature := f.sign(entry)

	f.author.Post("/signatures/"+signature.ID.String()+"/void", nil).RequireSuccess()

	assert.Equal(t, api.DocumentationStatusDraft, f.author.GetDocumentation(entry.ID).Status)
}

func TestVoidedSignature_IsKeptAndAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	signature := f.sign(entry)

	f.input.Type = api.DocumentationTypeOther
	f.update(entry).RequireSuccess()

	signature.VoidedAt = &apitest.DefaultNow
	assert.Equal(t, []api.Signature{signature}, apitest.Decode[api.SignatureList](f.author.Get(getPath(entry.ID)+"/signatures")).Items)
	assert.Equal(t, []string{"create", "void"}, f.org.ListAuditActions(signature.ID))
}
