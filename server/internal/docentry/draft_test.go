package docentry_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestPut_CreatesDraftOfCaller(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()

	assert.Equal(t, api.Documentation{
		ID: entry.ID, ClientID: f.client.ID, AuthorID: f.author.ID, Type: f.input.Type,
		OccurredAt: f.input.OccurredAt, EndedAt: f.input.EndedAt,
		Participants: &f.input.Participants, BodyHTML: &f.input.BodyHTML, FileIds: &[]uuid.UUID{},
		SignatureIds: []uuid.UUID{}, InheritedSignatureIds: []uuid.UUID{},
		Status: api.DocumentationStatusDraft, Version: 1, Revision: 1,
	}, entry)
}

func TestPut_SanitisesBodyAsInSharedTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, testCase := range apitest.LoadRuleCases[struct{ Name, Input, Expected string }](t, "body-html") {
		f.input.BodyHTML = testCase.Input

		assert.Equal(t, testCase.Expected, *f.createDraft().BodyHTML, testCase.Name)
	}
}

func TestPut_RejectsSecondEditOfOneRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	f.input.BodyHTML = "<p>Erstes Telefon</p>"
	f.update(entry).RequireSuccess()

	f.input.BodyHTML = "<p>Zweites Telefon</p>"
	f.update(entry).RequireProblem(http.StatusConflict, "revision_conflict")

	assert.Equal(t, "<p>Erstes Telefon</p>", *f.author.GetDocumentation(entry.ID).BodyHTML)
}

func TestPut_KeepsRevisionWhenNothingChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()

	assert.Equal(t, entry, apitest.Decode[api.Documentation](f.update(entry)))
}

func TestPut_RejectsInvalidInput(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	changesByCode := map[string]func(*api.DocumentationInput){
		"invalid_time_range":         func(input *api.DocumentationInput) { input.EndedAt = &input.OccurredAt },
		"invalid_request":            func(input *api.DocumentationInput) { input.BodyHTML = strings.Repeat("a", 200_001) },
		"body_too_long":              func(input *api.DocumentationInput) { input.BodyHTML = strings.Repeat(`"`, 50_000) },
		"concern_summary_required":   func(input *api.DocumentationInput) { input.ChildProtectionConcern = new(true) },
		"correction_reason_required": func(input *api.DocumentationInput) { input.SupersedesID = new(uuid.New()) },
		"assignment_mismatch":        func(input *api.DocumentationInput) { input.AssignmentID = new(uuid.New()) },
	}
	for expectedCode, change := range changesByCode {
		input := f.input
		change(&input)

		f.author.Put(getPath(uuid.New()), input).RequireProblem(http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestPut_RejectsChangeOfClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()

	f.input.ClientID = f.org.CreateClient(f.author).ID

	f.update(entry).RequireProblem(http.StatusUnprocessableEntity, "invalid_request")
}

func TestPut_AcceptsDatesUpToClosingDayOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.client.Status, f.client.ClosedOn = api.ClientStatusClosed, new(apitest.ParseDate("2027-01-14"))
	f.org.UpdateClient(f.client, f.author)
	entry := f.createDraft()

	f.input.OccurredAt, f.input.EndedAt = apitest.ParseBerlinTime("2027-01-15 00:30"), nil

	f.update(entry).RequireProblem(http.StatusConflict, "client_closed")
}

func TestPut_LinksOverlappingTimeEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.author.Put("/time-entries/"+uuid.NewString(), api.TimeEntryInput{
		ClientID: &f.client.ID, Start: f.input.OccurredAt, End: f.input.EndedAt, Source: api.TimeEntrySourceManual,
	}).RequireSuccess()

	entry := f.createDraft()

	timeEntries := apitest.ListSynced[api.TimeEntry](f.author.Pull(""), api.EntityTimeEntry)
	require.Len(t, timeEntries, 1)
	assert.Equal(t, &entry.ID, timeEntries[0].DocID)
}

func TestPut_DeletesRemovedAttachment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := uuid.New()
	f.input.FileIds = &[]uuid.UUID{fileID}
	entry := f.createDraft()
	f.author.Upload(fileID, "docId", entry.ID, apitest.NewPDF("Zeugnis")).RequireSuccess()

	f.input.FileIds = nil
	f.update(entry).RequireSuccess()

	f.author.Get("/files/"+fileID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestDelete_RemovesDraftWithAuditedSignatures(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	entry := f.createDraft()
	signature := f.sign(entry)

	f.author.Delete(getPath(entry.ID)).RequireSuccess()

	f.author.Get(getPath(entry.ID)).RequireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, []string{"create", "delete"}, f.org.ListAuditActions(entry.ID))
	assert.Equal(t, []string{"create", "delete"}, f.org.ListAuditActions(signature.ID))
}

func TestDelete_SucceedsForMissingEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assert.Equal(t, http.StatusNoContent, f.author.Delete(getPath(uuid.New())).Status)
}
