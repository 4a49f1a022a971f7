package calendar

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/schedule"
)

// List returns one page of the readable calendar items that overlap a range.
func List(ctx context.Context, store *database.Store, actor access.Actor, params api.ListCalendarItemsParams) (api.CalendarItemList, error) {
	after, err := schedule.DecodePosition(params.Cursor, params.From)
	if err != nil {
		return api.CalendarItemList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageReadableCalendarItems(ctx, queries.PageReadableCalendarItemsParams{
		ReaderID: actor.ID, OrgID: actor.OrgID, UserID: params.UserID, RangeStart: params.From, RangeEnd: params.Until,
		AfterStart: after.Start, AfterID: after.ID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.CalendarItemList{}, fmt.Errorf("list calendar items for reader %s: %w", actor.ID, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableCalendarItem) schedule.Position {
		return schedule.Position{Start: row.StartAt, ID: row.ID}
	})
	return api.CalendarItemList{Items: api.MapSlice(rows, convertRow), NextCursor: nextCursor}, err
}

func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.CalendarItem, error) {
	rows, err := q.ListReadableCalendarItems(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertRow), err
}

func convertRow(row queries.ReadableCalendarItem) api.CalendarItem {
	record := api.CalendarItem{
		ID: row.ID, UserID: row.UserID, Kind: api.CalendarItemKind(row.Kind), Title: row.Title,
		Start: row.StartAt, End: row.EndAt, SeriesID: row.SeriesID, PlannedBy: row.PlannedBy, Revision: row.Revision,
	}
	if row.ReadsClient {
		record.ClientID = row.ClientID
	}
	return record
}
