package feed

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/paging"
)

// PageSize is the number of feed entries in one pull.
const PageSize = 1000

// Pull returns the page after encodedCursor, from one snapshot.
func Pull(ctx context.Context, store *database.Store, entities Entities, actor access.Actor, encodedCursor *string) (api.SyncPage, error) {
	return database.ReadSnapshot(ctx, store, func(q *queries.Queries) (api.SyncPage, error) {
		page := api.SyncPage{ServerTime: store.Now()}
		position, err := openCursor(ctx, q, actor, encodedCursor, page.ServerTime)
		if err != nil {
			return page, err
		}
		entries, err := q.ListFeedEntries(ctx, queries.ListFeedEntriesParams{
			ReaderID:     actor.ID,
			AfterVersion: position.AfterVersion,
			AfterID:      position.AfterID,
			AfterEntity:  position.AfterEntity,
			FirstVersion: position.FirstVersion,
			TeamHorizon:  position.getTeamHorizon(),
			PageSize:     PageSize,
		})
		if err != nil {
			return page, fmt.Errorf("list feed entries for reader %s: %w", actor.ID, err)
		}
		if page.Changes, page.Removals, err = loadEntries(ctx, q, entities, actor, entries); err != nil {
			return page, err
		}
		if page.ClientIds, err = q.ListReadableClientIDs(ctx, actor.OrgID, actor.IsCoordinator(), actor.ID); err != nil {
			return page, fmt.Errorf("list client ids for reader %s: %w", actor.ID, err)
		}
		if page.ThreadIds, err = q.ListReadableThreadIDs(ctx, actor.ID); err != nil {
			return page, fmt.Errorf("list thread ids for reader %s: %w", actor.ID, err)
		}
		if len(entries) > 0 {
			page.RemainingCount = int(entries[0].PendingCount) - len(entries)
		}
		page.HasMore = page.RemainingCount > 0
		page.Cursor, err = paging.EncodeCursor(advanceCursor(position, entries, page.HasMore))
		return page, err
	})
}

func advanceCursor(position cursor, entries []queries.ListFeedEntriesRow, hasMore bool) cursor {
	if hasMore {
		last := entries[len(entries)-1]
		position.AfterVersion, position.AfterID, position.AfterEntity = last.Version, last.RecordID, last.Entity
	} else {
		position.AfterVersion, position.AfterID, position.AfterEntity = position.CommitVersion+1, uuid.Nil, ""
	}
	return position
}

func loadEntries(
	ctx context.Context, q *queries.Queries, entities Entities, actor access.Actor, entries []queries.ListFeedEntriesRow,
) ([]api.Change, []api.Removal, error) {
	// A record appears once per channel, so its id can repeat.
	idsByEntity := map[api.Entity]map[uuid.UUID]bool{}
	for _, entry := range entries {
		name := api.Entity(entry.Entity)
		if idsByEntity[name] == nil {
			idsByEntity[name] = map[uuid.UUID]bool{}
		}
		idsByEntity[name][entry.RecordID] = true
	}

	changes, removals := []api.Change{}, []api.Removal{}
	for name, ids := range idsByEntity {
		entity, isRegistered := entities[name]
		if !isRegistered {
			return nil, nil, fmt.Errorf("entity %s is in the feed but in no feature module", name)
		}
		loaded, err := entity.load(ctx, q, actor, slices.Collect(maps.Keys(ids)))
		if err != nil {
			return nil, nil, err
		}
		changes = append(changes, loaded...)
		for _, change := range loaded {
			delete(ids, change.ID)
		}
		for id := range ids {
			removals = append(removals, api.Removal{Entity: name, ID: id})
		}
	}
	return changes, removals, nil
}
