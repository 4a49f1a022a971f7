package docentry

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// entryRow holds every column, whatever its reader may see. Only convertRow turns it into a response.
type entryRow = queries.ReadableDocumentation

// Get returns an entry, or 404 if actor may not read it.
func Get(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID) (api.Documentation, error) {
	entry, err := getRow(ctx, q, actor, id)
	return convertRow(entry), err
}

// Open is Get for a request that shows the entry. It audits a user who is not assigned to the client.
func Open(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.Documentation, error) {
	record, err := Get(ctx, store.Queries, actor, id)
	if err != nil {
		return api.Documentation{}, err
	}
	_, err = client.Open(ctx, store, actor, record.ClientID)
	return record, err
}

// ListByIDs returns the entries among ids that actor reads.
func ListByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Documentation, error) {
	rows, err := q.ListReadableDocumentation(ctx, actor.ID, ids)
	if err != nil {
		return nil, fmt.Errorf("list documentation for reader %s: %w", actor.ID, err)
	}
	return api.MapSlice(rows, convertRow), nil
}

func getRow(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID) (entryRow, error) {
	entry, err := q.GetReadableDocumentation(ctx, actor.ID, id)
	if err != nil {
		return entryRow{}, problem.WrapLookup(err, "documentation", id)
	}
	return entry, nil
}

func isFinal(entry entryRow) bool {
	return entry.Status == string(api.DocumentationStatusFinal)
}

func convertRow(entry entryRow) api.Documentation {
	record := api.Documentation{
		ID:                     entry.ID,
		ClientID:               entry.ClientID,
		AssignmentID:           entry.AssignmentID,
		AuthorID:               entry.AuthorID,
		Type:                   api.DocumentationType(entry.Type),
		OccurredAt:             entry.OccurredAt,
		EndedAt:                entry.EndedAt,
		Status:                 api.DocumentationStatus(entry.Status),
		SignatureIds:           entry.SignatureIds,
		InheritedSignatureIds:  entry.InheritedSignatureIds,
		FinalizedAt:            entry.FinalizedAt,
		ContentHash:            entry.ContentHash,
		Version:                entry.Version,
		SupersedesID:           entry.SupersedesID,
		OriginalID:             entry.OriginalID,
		Confidential:           entry.Confidential,
		ChildProtectionConcern: entry.ChildProtectionConcern,
		ConcernAcknowledgedAt:  entry.ConcernAcknowledgedAt,
		ConcernAcknowledgedBy:  entry.ConcernAcknowledgedBy,
		Revision:               entry.Revision,
	}
	if entry.ReadsText {
		record.Participants = &entry.Participants
		record.BodyHTML = &entry.BodyHtml
		record.FileIds = &entry.FileIds
		record.CorrectionReason = entry.CorrectionReason
	}
	if entry.ReadsText || entry.ReadsEveryConcern {
		record.ConcernSummary = entry.ConcernSummary
	}
	return record
}
