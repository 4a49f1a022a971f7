package audit

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
)

const (
	// segmentCount is the number of connections that check the chain in parallel.
	segmentCount = 4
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

// Verify checks the organisation's chain, and every hashed record against its events, in constant
// memory and while the server runs. Only with expected does it see a removed tail or a rewritten chain.
func Verify(ctx context.Context, store *database.Store, orgID uuid.UUID, expected *Checkpoint) (Report, error) {
	end, err := GetCheckpoint(ctx, store.Queries, orgID)
	if err != nil {
		return Report{}, err
	}
	findings, err := checkSegments(ctx, store, orgID, end.EventCount, expected)
	if err != nil {
		return Report{}, fmt.Errorf("verify audit chain of organisation %s: %w", orgID, err)
	}
	if expected != nil && end.EventCount < expected.EventCount {
		reason := fmt.Sprintf("the chain ends at event %d, but the checkpoint has %d events", end.EventCount, expected.EventCount)
		findings = append(findings, Finding{Entity: api.EntityOrganisation, RecordID: orgID, Reason: reason})
	}
	unaudited, err := findRecordsWithoutEvent(ctx, store, orgID)
	if err != nil {
		return Report{}, err
	}
	findings = append(findings, unaudited...)
	return Report{End: end, Findings: findings[:min(len(findings), MaxFindings)]}, nil
}

func checkSegments(ctx context.Context, store *database.Store, orgID uuid.UUID, eventCount int64, expected *Checkpoint) ([]Finding, error) {
	findingsBySegment := make([][]Finding, segmentCount)
	segmentLength := eventCount/segmentCount + 1
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	group, ctx := errgroup.WithContext(ctx)
	for index := range int64(segmentCount) {
		group.Go(func() error {
			return pgx.BeginTxFunc(ctx, store.Pool, options, func(tx pgx.Tx) error {
				verifier := segmentVerifier{tx: tx, orgID: orgID, expected: expected}
				err := verifier.checkRange(ctx, index*segmentLength, min((index+1)*segmentLength, eventCount))
				findingsBySegment[index] = verifier.findings
				return err
			})
		})
	}
	err := group.Wait()
	return slices.Concat(findingsBySegment...), err
}

func findRecordsWithoutEvent(ctx context.Context, store *database.Store, orgID uuid.UUID) ([]Finding, error) {
	var findings []Finding
	for _, entity := range slices.Sorted(maps.Keys(recordTables)) {
		// CollectRows returns the error of Query.
		rows, _ := store.Pool.Query(ctx, `SELECT id FROM `+recordTables[entity].name+` stored WHERE org_id = $1 AND NOT EXISTS (
			SELECT FROM audit_events WHERE entity_id = stored.id AND org_id = $1 AND entity = $2 AND record_hash <> '' AND sequence > 0
		) ORDER BY id LIMIT $3`, orgID, entity, MaxFindings)
		ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
		if err != nil {
			return nil, fmt.Errorf("find %s records without an event: %w", entity, err)
		}
		for _, id := range ids {
			findings = append(findings, Finding{Entity: entity, RecordID: id, Reason: "the record has no event"})
		}
	}
	return findings, nil
}
