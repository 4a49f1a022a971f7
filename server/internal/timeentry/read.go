// Package timeentry stores running timers and booked time.
package timeentry

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
)

type listPosition struct {
	Start time.Time
	ID    uuid.UUID
}

// List returns one page of a user's month. Only a manager lists another user's.
func List(ctx context.Context, store *database.Store, actor access.Actor, params api.ListTimeEntriesParams) (api.TimeEntryList, error) {
	userID := api.GetValueOr(params.UserID, actor.ID)
	if userID != actor.ID {
		if err := actor.RequireManager(); err != nil {
			return api.TimeEntryList{}, err
		}
	}
	after, err := paging.DecodeCursor(params.Cursor, listPosition{})
	if err != nil {
		return api.TimeEntryList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageReadableTimeEntries(ctx, queries.PageReadableTimeEntriesParams{
		ReaderID: actor.ID, UserID: userID, Month: params.Month,
		AfterStart: after.Start, AfterID: after.ID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.TimeEntryList{}, fmt.Errorf("list time entries of user %s in %s: %w", userID, params.Month, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableTimeEntry) listPosition {
		return listPosition{Start: row.StartAt, ID: row.ID}
	})
	return api.TimeEntryList{Items: api.MapSlice(rows, ConvertRow), NextCursor: nextCursor}, err
}

// ListByIDs returns the entries among ids that actor reads, in no particular order.
func ListByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.TimeEntry, error) {
	rows, err := q.ListReadableTimeEntries(ctx, actor.ID, ids)
	return api.MapSlice(rows, ConvertRow), err
}

func getEntry(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.TimeEntry, error) {
	row, err := tx.GetReadableTimeEntry(ctx, tx.Actor.ID, id)
	if err != nil {
		return api.TimeEntry{}, problem.WrapLookup(err, "time entry", id)
	}
	return ConvertRow(row), nil
}

// ConvertRow returns the API record of a readable row.
func ConvertRow(row queries.ReadableTimeEntry) api.TimeEntry {
	return api.TimeEntry{
		ID:               row.ID,
		UserID:           row.UserID,
		ClientID:         row.ClientID,
		ClientFileNumber: row.ClientFileNumber,
		AssignmentID:     row.AssignmentID,
		DocID:            row.DocID,
		Activity:         api.Activity(row.Activity),
		Start:            row.StartAt,
		End:              row.EndAt,
		PausedAt:         row.PausedAt,
		BreakMin:         row.BreakMin,
		Source:           api.TimeEntrySource(row.Source),
		Note:             row.Note,
		Month:            row.Month,
		BillableMinutes:  row.BillableMinutes,
		Revision:         row.Revision,
	}
}
