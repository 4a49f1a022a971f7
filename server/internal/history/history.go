// Package history lists a client's documentation and time entries as one timeline.
package history

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/docentry"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/timeentry"
)

type position = queries.PageClientHistoryRow

// firstPosition lies after every timestamp that the API accepts.
var firstPosition = position{At: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// List returns one page, newest first.
func List(
	ctx context.Context, store *database.Store, actor access.Actor, clientID uuid.UUID, params api.ListClientHistoryParams,
) (api.HistoryList, error) {
	before, err := paging.DecodeCursor(params.Cursor, firstPosition)
	if err != nil {
		return api.HistoryList{}, err
	}
	if _, err := client.Open(ctx, store, actor, clientID); err != nil {
		return api.HistoryList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	return database.ReadSnapshot(ctx, store, func(q *queries.Queries) (api.HistoryList, error) {
		positions, err := q.PageClientHistory(ctx, queries.PageClientHistoryParams{
			ReaderID: actor.ID, ClientID: clientID, BeforeAt: before.At, BeforeID: before.ID, RowLimit: limit + 1,
		})
		if err != nil {
			return api.HistoryList{}, fmt.Errorf("list history of client %s: %w", clientID, err)
		}
		positions, nextCursor, err := paging.TruncatePage(positions, limit, func(row position) position { return row })
		if err != nil {
			return api.HistoryList{}, err
		}
		items, err := loadItems(ctx, q, actor, positions)
		return api.HistoryList{Items: items, NextCursor: nextCursor}, err
	})
}

func loadItems(ctx context.Context, q *queries.Queries, actor access.Actor, positions []position) ([]api.HistoryItem, error) {
	ids := api.MapSlice(positions, func(row position) uuid.UUID { return row.ID })
	entries, err := docentry.ListByIDs(ctx, q, actor, ids)
	if err != nil {
		return nil, err
	}
	timeEntries, err := timeentry.ListByIDs(ctx, q, actor, ids)
	if err != nil {
		return nil, err
	}
	itemsByID := make(map[uuid.UUID]api.HistoryItem, len(ids))
	for _, entry := range entries {
		itemsByID[entry.ID] = api.HistoryItem{ID: entry.ID, At: entry.OccurredAt, Documentation: &entry}
	}
	for _, entry := range timeEntries {
		itemsByID[entry.ID] = api.HistoryItem{ID: entry.ID, At: entry.Start, TimeEntry: &entry}
	}
	return api.MapSlice(ids, func(id uuid.UUID) api.HistoryItem { return itemsByID[id] }), nil
}
