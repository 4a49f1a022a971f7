package absence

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
	StartDate time.Time
	ID        uuid.UUID
}

var firstListPosition = listPosition{StartDate: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// Get returns an absence, or 404 if actor may not read it.
func Get(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID) (api.Absence, error) {
	row, err := q.GetReadableAbsence(ctx, actor.ID, id)
	if err != nil {
		return api.Absence{}, problem.WrapLookup(err, "absence", id)
	}
	return convertRow(row), nil
}

// List returns one page of the readable absences.
func List(ctx context.Context, store *database.Store, actor access.Actor, params api.ListAbsencesParams) (api.AbsenceList, error) {
	before, err := paging.DecodeCursor(params.Cursor, firstListPosition)
	if err != nil {
		return api.AbsenceList{}, err
	}
	if params.UserID == nil && !actor.IsCoordinator() {
		// The view admits only their own; the filter keeps the query on the index by user.
		params.UserID = &actor.ID
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageReadableAbsences(ctx, queries.PageReadableAbsencesParams{
		ReaderID: actor.ID, OrgID: actor.OrgID, UserID: params.UserID, Status: (*string)(params.Status),
		BeforeDate: before.StartDate, BeforeID: before.ID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.AbsenceList{}, fmt.Errorf("list absences for reader %s: %w", actor.ID, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableAbsence) listPosition {
		return listPosition{StartDate: row.StartDate, ID: row.ID}
	})
	return api.AbsenceList{Items: api.MapSlice(rows, convertRow), NextCursor: nextCursor}, err
}

// listActive returns a user's requested and approved absences that overlap a half-open range.
func listActive(ctx context.Context, q *queries.Queries, actor access.Actor, userID uuid.UUID, start, end time.Time) ([]api.Absence, error) {
	rows, err := q.ListActiveAbsences(ctx, queries.ListActiveAbsencesParams{
		ReaderID: actor.ID, UserID: userID, RangeStart: start, RangeEnd: end,
	})
	if err != nil {
		return nil, fmt.Errorf("list absences of user %s: %w", userID, err)
	}
	return api.MapSlice(rows, convertRow), nil
}

func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Absence, error) {
	rows, err := q.ListReadableAbsences(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertRow), err
}

func convertRow(row queries.ReadableAbsence) api.Absence {
	return api.Absence{
		ID:               row.ID,
		UserID:           row.UserID,
		Kind:             api.AbsenceKind(row.Kind),
		StartDate:        api.ToDate(row.StartDate),
		EndDate:          api.ToDate(row.EndDate),
		HalfDay:          row.HalfDayPeriod != nil,
		HalfDayPeriod:    (*api.HalfDayPeriod)(row.HalfDayPeriod),
		Note:             row.Note,
		Status:           api.AbsenceStatus(row.Status),
		DecidedBy:        row.DecidedBy,
		DecidedAt:        row.DecidedAt,
		RejectionReason:  row.RejectionReason,
		CoverRecipientID: row.CoverRecipientID,
		HandoverNote:     row.HandoverNote,
		Revision:         row.Revision,
	}
}
