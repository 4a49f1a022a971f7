package audit

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
)

const (
	verifyPageSize = 1000
	// MaxFindings bounds the memory and output of a verification.
	MaxFindings = 100
)

// Finding is evidence of a change that bypassed the server.
type Finding struct {
	Entity   api.Entity
	RecordID uuid.UUID
	Reason   string
}

func (f Finding) String() string {
	return fmt.Sprintf("%s %s: %s", f.Entity, f.RecordID, f.Reason)
}

// Report is the result of Verify. The chain is intact if it has no findings.
type Report struct {
	// End is the checkpoint of the chain as it was read.
	End Checkpoint
	// Findings are in the order of the chain, followed by the records without an event.
	Findings []Finding
}

type verifier struct {
	Report
	tx       pgx.Tx
	orgID    uuid.UUID
	expected *Checkpoint
}

// Verify checks the organisation's chain, and every hashed record against its events, on one
// snapshot and in constant memory. Only with expected does it see a removed tail or a rewritten chain.
func Verify(ctx context.Context, store *database.Store, orgID uuid.UUID, expected *Checkpoint) (Report, error) {
	v := verifier{orgID: orgID, expected: expected}
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, store.Pool, options, func(tx pgx.Tx) error {
		v.tx = tx
		if err := v.checkChain(ctx); err != nil {
			return err
		}
		return v.findRecordsWithoutEvent(ctx)
	})
	if err != nil {
		return Report{}, fmt.Errorf("verify audit chain of organisation %s: %w", orgID, err)
	}
	return v.Report, nil
}

func (v *verifier) checkChain(ctx context.Context) error {
	for {
		page, err := queries.New(v.tx).PageAuditEvents(ctx, v.orgID, v.End.EventCount, verifyPageSize)
		if err != nil {
			return err
		}
		if len(page) == 0 {
			break
		}
		recordHashes, err := v.hashDescribedRecords(ctx, page)
		if err != nil {
			return err
		}
		for _, row := range page {
			event := row.AuditEvent
			v.checkEvent(event)
			if actualHash, isHashed := recordHashes[api.Entity(event.Entity)][event.EntityID]; isHashed && row.DescribesRecord {
				v.checkRecord(event, actualHash)
			}
			v.End = Checkpoint{EventCount: event.Sequence, Hash: event.Hash}
		}
	}
	if v.expected != nil && v.End.EventCount < v.expected.EventCount {
		v.addFinding(api.EntityOrganisation, v.orgID,
			"the chain ends at event %d, but the checkpoint has %d events", v.End.EventCount, v.expected.EventCount)
	}
	return nil
}

func (v *verifier) hashDescribedRecords(ctx context.Context, page []queries.PageAuditEventsRow) (map[api.Entity]map[uuid.UUID]string, error) {
	idsByEntity := map[api.Entity][]uuid.UUID{}
	for _, row := range page {
		if entity := api.Entity(row.AuditEvent.Entity); row.DescribesRecord && hasRecordHash(entity, row.AuditEvent.Action) {
			idsByEntity[entity] = append(idsByEntity[entity], row.AuditEvent.EntityID)
		}
	}
	hashesByEntity := map[api.Entity]map[uuid.UUID]string{}
	for entity, ids := range idsByEntity {
		hashes, err := hashRecords(ctx, v.tx, v.orgID, entity, ids)
		if err != nil {
			return nil, err
		}
		hashesByEntity[entity] = hashes
	}
	return hashesByEntity, nil
}

// checkEvent expects v.End to be the event before.
func (v *verifier) checkEvent(event queries.AuditEvent) {
	entity, previous := api.Entity(event.Entity), v.End
	switch {
	case event.Sequence != previous.EventCount+1:
		v.addFinding(entity, event.EntityID, "event %d is missing before this record's event %d", previous.EventCount+1, event.Sequence)
	case event.Hash != hashEvent(event):
		v.addFinding(entity, event.EntityID, "event %d was altered or moved", event.Sequence)
	case event.PrevHash != previous.Hash:
		v.addFinding(entity, event.EntityID, "event %d does not continue event %d", event.Sequence, previous.EventCount)
	case v.expected != nil && event.Sequence == v.expected.EventCount && event.Hash != v.expected.Hash:
		v.addFinding(entity, event.EntityID, "event %d differs from the checkpoint: the chain was rewritten at or before it", event.Sequence)
	}
}

func (v *verifier) checkRecord(event queries.AuditEvent, actualHash string) {
	if actualHash == event.RecordHash {
		return
	}
	change := "altered"
	if actualHash == absentRecordHash {
		change = "deleted"
	}
	v.addFinding(api.Entity(event.Entity), event.EntityID, "the record was %s after event %d (%s)", change, event.Sequence, event.Action)
}

func (v *verifier) findRecordsWithoutEvent(ctx context.Context) error {
	for _, entity := range slices.Sorted(maps.Keys(recordTables)) {
		// The error is returned by CollectRows.
		rows, _ := v.tx.Query(ctx, `SELECT id FROM `+recordTables[entity].name+` stored WHERE org_id = $1 AND NOT EXISTS (
			SELECT FROM audit_events WHERE entity_id = stored.id AND org_id = $1 AND entity = $2 AND record_hash <> '')`+
			` ORDER BY id LIMIT $3`, v.orgID, entity, MaxFindings)
		ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
		if err != nil {
			return fmt.Errorf("find %s records without an event: %w", entity, err)
		}
		for _, id := range ids {
			v.addFinding(entity, id, "the record has no event")
		}
	}
	return nil
}

func (v *verifier) addFinding(entity api.Entity, recordID uuid.UUID, format string, args ...any) {
	if len(v.Findings) < MaxFindings {
		v.Findings = append(v.Findings, Finding{Entity: entity, RecordID: recordID, Reason: fmt.Sprintf(format, args...)})
	}
}
