package audit_test

import (
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database/queries"
)

// fixture is a chain that ends with a time entry, after a final visit and a signed draft.
type fixture struct {
	t            *testing.T
	org          apitest.Organisation
	caseworker   apitest.Caller
	clientID     uuid.UUID
	final, draft apitest.Visit
	timeEntryID  uuid.UUID
	checkpoint   audit.Checkpoint
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{t: t, org: apitest.NewOrganisation(t), timeEntryID: uuid.New()}
	f.caseworker = f.org.CreateUser(api.RoleCaseworker)
	f.clientID = f.org.CreateClient(f.caseworker).ID
	f.final = f.caseworker.CreateSignedVisit(f.clientID, func(input *api.DocumentationInput) {
		input.ChildProtectionConcern, input.ConcernSummary = new(true), new("Blaue Flecken")
	}).Finalise()
	f.draft = f.caseworker.CreateSignedVisit(f.clientID, nil)
	f.caseworker.Put("/time-entries/"+f.timeEntryID.String(), api.TimeEntryInput{
		ClientID: &f.clientID, Source: api.TimeEntrySourceManual,
		Start: apitest.DefaultNow.Add(-2 * time.Hour), End: new(apitest.DefaultNow.Add(-time.Hour)),
	}).RequireSuccess()
	var err error
	f.checkpoint, err = audit.GetCheckpoint(t.Context(), f.org.Store.Queries, f.org.ID)
	require.NoError(t, err)
	return f
}

// execWithoutTriggers changes the database as a superuser would, past the triggers.
func (f fixture) execWithoutTriggers(statement string, args ...any) {
	f.t.Helper()
	tx, err := f.org.Store.Pool.Begin(f.t.Context())
	require.NoError(f.t, err)
	defer func() { assert.NoError(f.t, tx.Commit(f.t.Context())) }()
	_, err = tx.Exec(f.t.Context(), "SET LOCAL session_replication_role = replica")
	require.NoError(f.t, err)
	result, err := tx.Exec(f.t.Context(), statement, args...)
	require.NoError(f.t, err)
	require.Positive(f.t, result.RowsAffected())
}

func (f fixture) verify(checkpoint *audit.Checkpoint) []audit.Finding {
	f.t.Helper()
	report, err := audit.Verify(f.t.Context(), f.org.Store, f.org.ID, checkpoint)
	require.NoError(f.t, err)
	return report.Findings
}

func (f fixture) listNamedIDs(checkpoint *audit.Checkpoint) []uuid.UUID {
	f.t.Helper()
	return slices.Compact(api.MapSlice(f.verify(checkpoint), func(finding audit.Finding) uuid.UUID { return finding.RecordID }))
}

func (f fixture) changeFinalText() {
	f.execWithoutTriggers("UPDATE documentation SET body_html = '<p>Nichts.</p>' WHERE id = $1", f.final.DocID)
}

func TestVerify_AcceptsChangesThroughAPI(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.caseworker.Delete(f.draft.Path).RequireSuccess()
	f.caseworker.Get(f.final.Path + "/pdf").RequireSuccess()
	f.org.CreateOrganisation().CreateClient()

	assert.Empty(t, f.verify(&f.checkpoint))
}

func TestVerify_NamesChangedText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changeFinalText()

	assert.Equal(t, []uuid.UUID{f.final.DocID}, f.listNamedIDs(nil))
}

func TestVerify_NamesChangedTextAfterLaterEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changeFinalText()
	f.org.CreateUser(api.RoleCoordinator).
		Post(f.final.Path+"/acknowledge-concern", api.ConcernAcknowledgementInput{ConcernSummary: "Blaue Flecken"}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{f.final.DocID}, f.listNamedIDs(nil))
}

func TestVerify_NamesChangedClientAfterItIsOpened(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("UPDATE clients SET safety_note = 'Keine'")
	f.org.CreateUser(api.RoleCoordinator).Get("/clients/" + f.clientID.String()).RequireSuccess()

	assert.Equal(t, []uuid.UUID{f.clientID}, f.listNamedIDs(nil))
}

func TestVerify_NamesChangedSigner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("UPDATE signatures SET signer_name = 'Kemal Özdemir' WHERE id = $1", f.final.SignatureID)

	assert.Equal(t, []uuid.UUID{f.final.SignatureID, f.final.DocID}, f.listNamedIDs(nil))
}

func TestVerify_NamesSwappedAttachment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("UPDATE files SET (storage_key, sha256) = (SELECT storage_key, sha256 FROM files WHERE id = $2) WHERE id = $1",
		f.final.FileID, f.draft.FileID)

	assert.Equal(t, []uuid.UUID{f.final.FileID, f.final.DocID}, f.listNamedIDs(nil))
}

func TestVerify_NamesChangedTimeEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("UPDATE time_entries SET end_at = end_at + interval '30 minutes'")

	assert.Equal(t, []uuid.UUID{f.timeEntryID}, f.listNamedIDs(nil))
}

func TestVerify_NamesDeletedRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("DELETE FROM time_entries")

	assert.Equal(t, []uuid.UUID{f.timeEntryID}, f.listNamedIDs(nil))
}

func TestVerify_ChecksEveryEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("UPDATE audit_events SET at = at + interval '1 second'")

	assert.Len(t, f.verify(nil), int(f.checkpoint.EventCount))
}

func TestVerify_NamesRecordOfDeletedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("DELETE FROM audit_events WHERE action = 'finalise'")

	findings := f.verify(nil)
	require.Len(t, findings, 2)
	assert.Equal(t, f.final.DocID, findings[0].RecordID)
	assert.Contains(t, findings[1].Reason, "is missing")
}

func TestVerify_NamesRecordsOfReorderedEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("UPDATE audit_events SET sequence = -sequence WHERE entity = 'file_asset'")
	f.execWithoutTriggers("UPDATE audit_events SET sequence = sequence - (SELECT sum(sequence) FROM audit_events WHERE sequence < 0) WHERE sequence < 0")

	assert.Subset(t, f.listNamedIDs(nil), []uuid.UUID{f.final.FileID, f.draft.FileID})
}

func TestVerify_NamesRecordOfRemovedTail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("DELETE FROM audit_events WHERE entity_id = $1", f.timeEntryID)

	assert.Equal(t, []uuid.UUID{f.timeEntryID}, f.listNamedIDs(nil))
}

func TestVerify_DetectsTailRemovedWithItsRecordThroughCheckpoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.execWithoutTriggers("DELETE FROM audit_events WHERE entity_id = $1", f.timeEntryID)
	f.execWithoutTriggers("DELETE FROM time_entries")

	assert.Empty(t, f.verify(nil))
	assert.Equal(t, []uuid.UUID{f.org.ID}, f.listNamedIDs(&f.checkpoint))
}

func TestVerify_DetectsRecomputedChainThroughCheckpoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changeFinalText()
	f.recomputeChain()

	assert.Empty(t, f.verify(nil))
	assert.Equal(t, []uuid.UUID{f.timeEntryID}, f.listNamedIDs(&f.checkpoint))
}

func (f fixture) recomputeChain() {
	page, err := f.org.Store.Queries.PageAuditEvents(f.t.Context(), queries.PageAuditEventsParams{
		OrgID: f.org.ID, LastSequence: f.checkpoint.EventCount, RowLimit: 100,
	})
	require.NoError(f.t, err)
	recordHashes, err := audit.HashRecords(f.t.Context(), f.org.Store.Pool, f.org.ID, api.EntityDocumentation, []uuid.UUID{f.final.DocID})
	require.NoError(f.t, err)
	previousHash := ""
	for _, row := range page {
		event := row.AuditEvent
		if event.EntityID == f.final.DocID {
			event.RecordHash = recordHashes[event.EntityID]
		}
		event.PrevHash = previousHash
		previousHash = audit.HashEvent(event)
		f.execWithoutTriggers("UPDATE audit_events SET record_hash = $1, prev_hash = $2, hash = $3 WHERE id = $4",
			event.RecordHash, event.PrevHash, previousHash, event.ID)
	}
}

func TestTriggers_RefuseChangesOfEventsAndFinalDocumentation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, statement := range []string{
		"UPDATE audit_events SET action = 'open'",
		"DELETE FROM audit_events",
		"TRUNCATE audit_events",
		"UPDATE documentation SET participants = ''",
		"DELETE FROM documentation WHERE status = 'final'",
		"UPDATE signatures SET signer_name = 'Kemal'",
		"UPDATE files SET sha256 = ''",
		"DELETE FROM files",
	} {
		_, err := f.org.Store.Pool.Exec(f.t.Context(), statement)
		assert.ErrorContains(t, err, "is not allowed", statement)
	}
}

func TestRecordHash_CoversEveryColumnOfCaseRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	derivedColumns := []string{"org_id", "feed_channels", "revision", "worked_minutes", "billable_minutes"}
	fieldsByTable := audit.GetHashedFieldsByTable()
	fieldsByTable["time_entries"] += ", doc_id"

	for _, table := range []string{"documentation", "signatures", "files", "time_entries", "month_statements", "service_quotas", "clients"} {
		columns := apitest.QueryValue[[]string](server,
			"SELECT array_agg(column_name::text) FROM information_schema.columns WHERE table_name = $1", table)
		assert.Subset(t, append(regexp.MustCompile(`\w+`).FindAllString(fieldsByTable[table], -1), derivedColumns...), columns, table)
	}
}

func TestParseCheckpoint_ReadsTypedText(t *testing.T) {
	t.Parallel()
	expected := audit.Checkpoint{EventCount: 12, Hash: strings.Repeat("9f2c", 16)}

	actual, err := audit.ParseCheckpoint("12: " + strings.Repeat("9F2C ", 16))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestParseCheckpoint_RejectsOtherText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "12", "12:9f2c", "0:" + strings.Repeat("0", 64)} {
		_, err := audit.ParseCheckpoint(text)
		assert.ErrorContains(t, err, "must be COUNT:HASH")
	}
}
