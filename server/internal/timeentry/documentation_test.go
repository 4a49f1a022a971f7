package timeentry_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// createVisitEntry books the times of apitest.NewDocumentationInput.
func (f fixture) createVisitEntry() api.TimeEntry {
	return f.createEntry(f.buildManualInput("2027-01-14 10:00", "2027-01-14 11:30"))
}

func (f fixture) createDraft() api.Documentation {
	return f.owner.CreateDocumentation(apitest.NewDocumentationInput(f.client.ID))
}

func TestPutTimeEntry_LinksOverlappingDocumentation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	draft := f.createDraft()

	assert.Equal(t, &draft.ID, f.createVisitEntry().DocID)
	assert.Nil(t, f.createMorningEntry().DocID)
}

func TestPutTimeEntry_IgnoresDocumentationOfOtherAuthor(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	draft := f.org.CreateUser(api.RoleCoordinator).CreateDocumentation(apitest.NewDocumentationInput(f.client.ID))
	input := f.buildManualInput("2027-01-14 10:00", "2027-01-14 11:30")
	input.DocID = &draft.ID

	assert.Nil(t, f.createEntry(input).DocID)
}

func TestPutTimeEntry_PrefersRequestedDocumentation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.createDraft()
	laterInput := apitest.NewDocumentationInput(f.client.ID)
	laterInput.OccurredAt = apitest.ParseBerlinTime("2027-01-14 11:00")
	input := f.buildManualInput("2027-01-14 10:00", "2027-01-14 11:30")
	input.DocID = new(f.owner.CreateDocumentation(laterInput).ID)

	assert.Equal(t, input.DocID, f.createEntry(input).DocID)
}

func TestPutTimeEntry_AcceptsUnknownDocumentation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildManualInput("2027-01-14 10:00", "2027-01-14 11:30")
	input.DocID = new(uuid.New())

	assert.Nil(t, f.createEntry(input).DocID)
}

func TestPutTimeEntry_DropsLinkOnClientChange(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.createDraft()
	entry := f.createVisitEntry()
	input := buildUpdate(entry)
	input.ClientID, input.DocID = new(f.org.CreateClient(f.owner).ID), entry.DocID

	assert.Nil(t, apitest.Decode[api.TimeEntry](f.putEntry(entry.ID, input)).DocID)
}

func TestLinkDocumentation_KeepsRevisionOfRunningTimer(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	timer := f.createEntry(f.buildTimerInput("2027-01-14 09:55"))
	draft := f.createDraft()
	assert.Equal(t, &draft.ID, f.listJanuary()[0].DocID)

	stopped := apitest.Decode[api.TimeEntry](f.stopTimer(timer, "2027-01-14 11:30"))

	assert.Equal(t, &draft.ID, stopped.DocID)
}

func TestLinkDocumentation_LinksEntryInSubmittedMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.createVisitEntry()
	f.submitMonth("2027-01")

	draft := f.createDraft()

	assert.Equal(t, &draft.ID, f.listJanuary()[0].DocID)
}

func TestLinkDocumentation_MovesLinkWithDraftTimes(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	morningEntry := f.createMorningEntry()
	f.createVisitEntry()
	draft := f.createDraft()
	input := apitest.NewDocumentationInput(f.client.ID)
	input.OccurredAt, input.EndedAt, input.Revision = morningEntry.Start, morningEntry.End, &draft.Revision

	f.owner.Put("/documentation/"+draft.ID.String(), input).RequireSuccess()

	actual := api.MapSlice(f.listJanuary(), func(entry api.TimeEntry) *uuid.UUID { return entry.DocID })
	assert.Equal(t, []*uuid.UUID{&draft.ID, nil}, actual)
}

func TestDeleteDocumentation_KeepsTimeEntry(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	expected := f.createVisitEntry()
	draft := f.createDraft()

	f.owner.Delete("/documentation/" + draft.ID.String()).RequireSuccess()

	assert.Equal(t, []api.TimeEntry{expected}, f.listJanuary())
}
