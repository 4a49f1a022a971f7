package audit

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
)

const eventPageSize = 1000

// segmentVerifier checks a range of events and their records on one snapshot, a page at a time.
type segmentVerifier struct {
	tx       pgx.Tx
	orgID    uuid.UUID
	expected *Checkpoint

	previous Checkpoint
	findings []Finding
}

func (v *segmentVerifier) checkRange(ctx context.Context, afterSequence, lastSequence int64) error {
	q := queries.New(v.tx)
	previous, err := q.GetLastAuditEventUpTo(ctx, v.orgID, afterSequence)
	if err != nil && !database.IsNoRows(err) {
		return err
	}
	v.previous = Checkpoint{EventCount: previous.Sequence, Hash: previous.Hash}
	for {
		page, err := q.PageAuditEvents(ctx, queries.PageAuditEventsParams{
			OrgID: v.orgID, AfterSequence: v.previous.EventCount, LastSequence: lastSequence, RowLimit: eventPageSize,
		})
		if err != nil || len(page) == 0 {
			return err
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
			v.previous = Checkpoint{EventCount: event.Sequence, Hash: event.Hash}
		}
	}
}

func (v *segmentVerifier) hashDescribedRecords(ctx context.Context, page []queries.PageAuditEventsRow) (map[api.Entity]map[uuid.UUID]string, error) {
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

func (v *segmentVerifier) checkEvent(event queries.AuditEvent) {
	entity, previous := api.Entity(event.Entity), v.previous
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

func (v *segmentVerifier) checkRecord(event queries.AuditEvent, actualHash string) {
	if actualHash == event.RecordHash {
		return
	}
	change := "altered"
	if actualHash == absentRecordHash {
		change = "deleted"
	}
	v.addFinding(api.Entity(event.Entity), event.EntityID, "the record was %s after event %d (%s)", change, event.Sequence, event.Action)
}

func (v *segmentVerifier) addFinding(entity api.Entity, recordID uuid.UUID, format string, args ...any) {
	if len(v.findings) < MaxFindings {
		v.findings = append(v.findings, Finding{Entity: entity, RecordID: recordID, Reason: fmt.Sprintf(format, args...)})
	}
}
