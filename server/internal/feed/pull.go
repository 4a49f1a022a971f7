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
		batch, err := readEntries(ctx, q, actor, position)
		if err != nil {
			return page, fmt.Errorf("read feed entries for reader %s: %w", actor.ID, err)
		}
		if page.Changes, page.Removals, err = loadEntries(ctx, q, entities, actor, batch.entries); err != nil {
			return page, err
		}
		if page.ClientIds, err = listReadableClientIDs(ctx, q, actor); err != nil {
			return page, fmt.Errorf("list client ids for reader %s: %w", actor.ID, err)
		}
		if page.ThreadIds, err = q.ListReadableThreadIDs(ctx, actor.ID); err != nil {
			return page, fmt.Errorf("list thread ids for reader %s: %w", actor.ID, err)
		}
		page.RemainingChannelCount = batch.remainingChannelCount
		// What was written during a pass of several pages belongs to the next pass.
		page.HasMore = batch.next.SinceVersion <= position.CommitVersion
		page.Cursor, err = paging.EncodeCursor(batch.next)
		return page, err
	})
}

func listReadableClientIDs(ctx context.Context, q *queries.Queries, actor access.Actor) ([]uuid.UUID, error) {
	if actor.IsCoordinator() {
		return q.ListOrganisationClientIDs(ctx, actor.OrgID)
	}
	return q.ListAssignedClientIDs(ctx, actor.ID)
}

type entryBatch struct {
	entries               []queries.ListFeedEntriesRow
	next                  cursor
	remainingChannelCount int
}

// readEntries continues the pass at position, for up to PageSize entries.
func readEntries(ctx context.Context, q *queries.Queries, actor access.Actor, position cursor) (entryBatch, error) {
	channels, err := q.ListChangedChannels(ctx, position.SinceVersion, actor.ID, position.Channel)
	if err != nil {
		return entryBatch{}, err
	}
	var entries []queries.ListFeedEntriesRow
	for index, channel := range channels {
		if channel.Channel != position.Channel {
			position.Channel, position.AfterVersion = channel.Channel, channel.FirstVersion
			position.AfterID, position.AfterEntity = uuid.Nil, ""
		}
		rows, err := q.ListFeedEntries(ctx, queries.ListFeedEntriesParams{
			OrgID:        actor.OrgID,
			Channel:      position.Channel,
			UntilVersion: position.UntilVersion,
			AfterVersion: position.AfterVersion,
			AfterID:      position.AfterID,
			AfterEntity:  position.AfterEntity,
			FirstVersion: position.FirstVersion,
			TeamHorizon:  position.getTeamHorizon(),
			RowLimit:     PageSize - len(entries),
		})
		if err != nil {
			return entryBatch{}, err
		}
		if entries = append(entries, rows...); len(entries) == PageSize {
			last := entries[PageSize-1]
			position.AfterVersion, position.AfterID, position.AfterEntity = last.SyncVersion, last.RecordID, last.Entity
			return entryBatch{entries: entries, next: position, remainingChannelCount: len(channels) - index}, nil
		}
	}
	return entryBatch{entries: entries, next: position.finishPass()}, nil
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
