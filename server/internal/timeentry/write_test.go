package timeentry_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestPutTimeEntry_TruncatesToMinute(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	expected := f.buildManualInput("2027-01-14 09:00", "2027-01-14 10:00")
	input := expected
	input.Start, input.End = expected.Start.Add(59*time.Second), new(expected.End.Add(30*time.Second))

	actual := f.createEntry(input)

	assert.Equal(t, expected.Start, actual.Start)
	assert.Equal(t, expected.End, actual.End)
}

func TestPutTimeEntry_NamesOverlappedEntry(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	existing := f.createMorningEntry()

	response := f.putEntry(uuid.New(), f.buildManualInput("2027-01-14 09:30", "2027-01-14 11:00"))

	assert.Equal(t, &existing.ID, response.RequireProblem(http.StatusConflict, "time_entry_overlap").ConflictingID)
}

func TestPutTimeEntry_AcceptsChangedNote(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()
	input := buildUpdate(entry)
	input.Note = new("Hausaufgaben begleitet")

	actual := apitest.Decode[api.TimeEntry](f.putEntry(entry.ID, input))

	assert.Equal(t, input.Note, actual.Note)
	assert.Equal(t, entry.Revision+1, actual.Revision)
}

func TestPutTimeEntry_KeepsRevisionWithoutChange(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()

	actual := apitest.Decode[api.TimeEntry](f.putEntry(entry.ID, buildUpdate(entry)))

	assert.Equal(t, entry, actual)
}

func TestPutTimeEntry_RejectsStaleRevision(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()
	input := buildUpdate(entry)
	input.BreakMin = new(5)
	f.putEntry(entry.ID, input).RequireSuccess()

	f.putEntry(entry.ID, input).RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestPutTimeEntry_KeepsManualLimitOnUpdate(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()
	input := buildUpdate(entry)
	input.Source, input.End = api.TimeEntrySourceTimer, new(entry.Start.Add(13*time.Hour))

	f.putEntry(entry.ID, input).RequireProblem(http.StatusUnprocessableEntity, "duration_too_long")
}

func TestPutTimeEntry_RequiresClientUnlessInternal(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildManualInput("2027-01-14 09:00", "2027-01-14 10:00")
	input.ClientID = nil

	f.putEntry(uuid.New(), input).RequireProblem(http.StatusUnprocessableEntity, "client_required")
	input.Activity = new(api.ActivityInternal)
	f.putEntry(uuid.New(), input).RequireSuccess()
}

func TestPutTimeEntry_RejectsInternalWithClient(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildManualInput("2027-01-14 09:00", "2027-01-14 10:00")
	input.Activity = new(api.ActivityInternal)

	f.putEntry(uuid.New(), input).RequireProblem(http.StatusUnprocessableEntity, "invalid_activity")
}

func TestPutTimeEntry_AcceptsClosedClientUntilClosingDay(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.client.Status, f.client.ClosedOn = api.ClientStatusClosed, new(apitest.ParseDate("2027-01-12"))
	f.org.UpdateClient(f.client, f.owner)

	f.putEntry(uuid.New(), f.buildManualInput("2027-01-12 23:00", "2027-01-13 00:00")).RequireSuccess()
	f.putEntry(uuid.New(), f.buildManualInput("2027-01-13 00:00", "2027-01-13 01:00")).
		RequireProblem(http.StatusConflict, "client_closed")
}

func TestPutTimeEntry_RejectsMoveOutOfSubmittedMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createEntry(f.buildManualInput("2026-12-30 09:00", "2026-12-30 10:00"))
	f.submitMonth("2026-12")
	input := f.buildManualInput("2027-01-04 09:00", "2027-01-04 10:00")
	input.Revision = &entry.Revision

	f.putEntry(entry.ID, input).RequireProblem(http.StatusConflict, "statement_not_open")
}

func TestDeleteTimeEntry_RejectsSubmittedMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()
	f.submitMonth("2027-01")

	f.owner.Delete(getPath(entry.ID)).RequireProblem(http.StatusConflict, "statement_not_open")
}

func TestDeleteTimeEntry_SucceedsWhenRepeated(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entry := f.createMorningEntry()

	f.owner.Delete(getPath(entry.ID)).RequireSuccess()
	f.owner.Delete(getPath(entry.ID)).RequireSuccess()

	assert.Empty(t, f.listJanuary())
}

func TestTimeEntry_AuditsEveryWrite(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	timer := f.createEntry(f.buildTimerInput("2027-01-14 09:00"))

	f.stopTimer(timer, "2027-01-14 10:00").RequireSuccess()
	f.owner.Delete(getPath(timer.ID)).RequireSuccess()

	assert.Equal(t, []string{"create", "update", "delete"}, f.org.ListAuditActions(timer.ID))
}
