package assignment

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/schedule"
)

const (
	statusScheduled = string(api.AssignmentStatusScheduled)
	statusPooled    = string(api.AssignmentStatusPooled)
	statusCancelled = string(api.AssignmentStatusCancelled)
)

// Get returns an assignment as actor may read it, or 404.
func Get(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID) (api.Assignment, error) {
	row, err := q.GetReadableAssignment(ctx, actor.ID, id)
	if err != nil {
		return api.Assignment{}, problem.WrapLookup(err, "assignment", id)
	}
	return convertRow(row), nil
}

// List returns one page of the readable assignments that overlap a range.
func List(ctx context.Context, store *database.Store, actor access.Actor, params api.ListAssignmentsParams) (api.AssignmentList, error) {
	after, err := schedule.DecodePosition(params.Cursor, params.From)
	if err != nil {
		return api.AssignmentList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageReadableAssignments(ctx, queries.PageReadableAssignmentsParams{
		ReaderID: actor.ID, OrgID: actor.OrgID, OwnerID: params.UserID, RangeStart: params.From, RangeEnd: params.Until,
		AfterStart: after.Start, AfterID: after.ID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.AssignmentList{}, fmt.Errorf("list assignments for reader %s: %w", actor.ID, err)
	}
	return convertPage(rows, limit)
}

// ListPool returns one page of the readable pooled assignments that have not ended.
func ListPool(ctx context.Context, store *database.Store, actor access.Actor, params api.ListPoolParams) (api.AssignmentList, error) {
	now := store.Now()
	after, err := schedule.DecodePosition(params.Cursor, now)
	if err != nil {
		return api.AssignmentList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageReadablePool(ctx, queries.PageReadablePoolParams{
		ReaderID: actor.ID, OrgID: actor.OrgID, Now: now, AfterStart: after.Start, AfterID: after.ID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.AssignmentList{}, fmt.Errorf("list pool for reader %s: %w", actor.ID, err)
	}
	return convertPage(rows, limit)
}

func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Assignment, error) {
	rows, err := q.ListReadableAssignments(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertRow), err
}

// getReadableRow returns the unredacted row of an assignment that the actor reads, or 404.
func getReadableRow(ctx context.Context, tx *database.Tx, id uuid.UUID) (queries.Assignment, error) {
	if _, err := Get(ctx, tx.Queries, tx.Actor, id); err != nil {
		return queries.Assignment{}, err
	}
	return getRow(ctx, tx, id)
}

// getRow checks no access beyond the organisation.
func getRow(ctx context.Context, tx *database.Tx, id uuid.UUID) (queries.Assignment, error) {
	row, err := tx.GetAssignment(ctx, tx.Actor.OrgID, id)
	if err != nil {
		return row, problem.WrapLookup(err, "assignment", id)
	}
	return row, nil
}

// writeAssignment runs change in a write transaction and returns the assignment as it is afterwards.
func writeAssignment(
	ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, change func(*database.Tx) error,
) (api.Assignment, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Assignment, error) {
		if err := change(tx); err != nil {
			return api.Assignment{}, err
		}
		return Get(ctx, tx.Queries, actor, id)
	})
}

func convertPage(rows []queries.ReadableAssignment, limit int) (api.AssignmentList, error) {
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableAssignment) schedule.Position {
		return schedule.Position{Start: row.StartAt, ID: row.ID}
	})
	return api.AssignmentList{Items: api.MapSlice(rows, convertRow), NextCursor: nextCursor}, err
}

// convertRow is the only place that redacts an assignment.
func convertRow(row queries.ReadableAssignment) api.Assignment {
	record := api.Assignment{
		ID: row.ID, Start: row.StartAt, End: row.EndAt, Kind: row.Kind,
		Status: api.AssignmentStatus(row.Status), Revision: row.Revision,
	}
	isOwner, isReleaser := isUser(row.OwnerID, row.ReaderID), isUser(row.ReleasedBy, row.ReaderID)
	readsRelease := row.ReaderIsCoordinator || isReleaser

	if row.Status == statusPooled {
		record.Postcode, record.Town = row.Postcode, row.Town
	}
	if row.ReadsClient {
		record.ClientID, record.SeriesID = &row.ClientID, row.SeriesID
	}
	if row.ReadsClient || isOwner {
		record.OwnerID = row.OwnerID
	}
	if row.ReadsClient || isReleaser {
		record.ReleasedBy = row.ReleasedBy
	}
	if readsRelease {
		record.PoolCause, record.PoolReason = (*api.PoolCause)(row.PoolCause), row.PoolReason
	}
	if readsRelease || isUser(row.CoverRecipientID, row.ReaderID) {
		record.CoverRecipientID = row.CoverRecipientID
	}
	if row.ReadsClient && (readsRelease || isOwner) {
		record.HandoverNote = row.HandoverNote
	}
	return record
}

func isUser(optionalID *uuid.UUID, userID uuid.UUID) bool {
	return optionalID != nil && *optionalID == userID
}

func isNotFound(err error) bool {
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	return isRefusal && refusal.Status == http.StatusNotFound
}
