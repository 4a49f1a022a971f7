package message

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
)

// PutThread creates a thread, renames a group, or returns the direct thread that two users already have.
func PutThread(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.ThreadInput) (api.Thread, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Thread, error) {
		stored, err := tx.GetReadableThread(ctx, actor.ID, id)
		switch {
		case database.IsNoRows(err):
			return createThread(ctx, tx, id, input)
		case err != nil:
			return api.Thread{}, fmt.Errorf("get thread %s: %w", id, err)
		case stored.PairID != nil && input.Title == nil:
			return getThread(ctx, tx, id)
		default:
			return renameGroup(ctx, tx, stored, input)
		}
	})
}

func createThread(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.ThreadInput) (api.Thread, error) {
	colleagueIDs := slices.DeleteFunc(slices.Clone(input.MemberIds), func(userID uuid.UUID) bool { return userID == tx.Actor.ID })
	if len(colleagueIDs) == 0 {
		return api.Thread{}, problem.Invalid("member_invalid", "memberIds must name a user other than the caller")
	}
	var pairID *uuid.UUID
	if len(colleagueIDs) == 1 && input.Title == nil {
		pairID = new(DerivePairID(tx.Actor.ID, colleagueIDs[0]))
		existing, err := tx.GetDirectThread(ctx, tx.Actor.ID, *pairID)
		if err == nil {
			return getThread(ctx, tx, existing.ID)
		}
		if !database.IsNoRows(err) {
			return api.Thread{}, fmt.Errorf("get direct thread of pair %s: %w", pairID, err)
		}
	}
	if id.Version() == pairIDVersion && (pairID == nil || id != *pairID) {
		return api.Thread{}, problem.Invalid("thread_id_reserved", "id %s has UUID version 8 but is not derived from memberIds", id)
	}

	insertedCount, err := tx.InsertThread(ctx, queries.InsertThreadParams{
		ID: id, OrgID: tx.Actor.OrgID, PairID: pairID, Title: input.Title, CreatedAt: tx.Now,
	})
	if err != nil {
		return api.Thread{}, fmt.Errorf("insert thread %s: %w", id, err)
	}
	if insertedCount == 0 {
		return api.Thread{}, problem.NotFound("thread", id)
	}
	if err := insertMembers(ctx, tx, id, append(colleagueIDs, tx.Actor.ID)); err != nil {
		return api.Thread{}, err
	}
	return getThread(ctx, tx, id)
}

func renameGroup(ctx context.Context, tx *database.Tx, stored queries.ReadableThread, input api.ThreadInput) (api.Thread, error) {
	if err := requireGroup(stored); err != nil {
		return api.Thread{}, err
	}
	if err := problem.CheckRevision(input.Revision, stored.Revision); err != nil {
		return api.Thread{}, err
	}
	if err := tx.RenameThread(ctx, input.Title, stored.ID); err != nil {
		return api.Thread{}, fmt.Errorf("rename thread %s: %w", stored.ID, err)
	}
	return getThread(ctx, tx, stored.ID)
}

func requireGroup(thread queries.ReadableThread) error {
	if thread.PairID != nil {
		return problem.Conflict("thread_is_direct", "thread %s is a direct thread, whose title and members are fixed", thread.ID)
	}
	return nil
}

// ListThreads returns one page of the actor's threads.
func ListThreads(ctx context.Context, store *database.Store, actor access.Actor, params api.ListThreadsParams) (api.ThreadList, error) {
	afterID, err := paging.DecodeCursor(params.Cursor, uuid.Nil)
	if err != nil {
		return api.ThreadList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageReadableThreads(ctx, actor.ID, afterID, limit+1)
	if err != nil {
		return api.ThreadList{}, fmt.Errorf("list threads for reader %s: %w", actor.ID, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableThread) uuid.UUID { return row.ID })
	if err != nil {
		return api.ThreadList{}, err
	}
	threads, err := convertThreads(ctx, store.Queries, rows)
	return api.ThreadList{Items: threads, NextCursor: nextCursor}, err
}

func getThread(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Thread, error) {
	row, err := tx.GetReadableThread(ctx, tx.Actor.ID, id)
	if err != nil {
		return api.Thread{}, problem.WrapLookup(err, "thread", id)
	}
	threads, err := convertThreads(ctx, tx.Queries, []queries.ReadableThread{row})
	if err != nil {
		return api.Thread{}, err
	}
	return threads[0], nil
}

func listThreadsByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Thread, error) {
	rows, err := q.ListReadableThreads(ctx, actor.ID, ids)
	if err != nil {
		return nil, err
	}
	return convertThreads(ctx, q, rows)
}

func convertThreads(ctx context.Context, q *queries.Queries, rows []queries.ReadableThread) ([]api.Thread, error) {
	positionsByThread, err := loadReadPositions(ctx, q, api.MapSlice(rows, func(row queries.ReadableThread) uuid.UUID { return row.ID }))
	return api.MapSlice(rows, func(row queries.ReadableThread) api.Thread {
		kind := api.ThreadKindGroup
		if row.PairID != nil {
			kind = api.ThreadKindDirect
		}
		positions := positionsByThread[row.ID]
		return api.Thread{
			ID:            row.ID,
			Kind:          kind,
			Title:         row.Title,
			MemberIds:     api.MapSlice(positions, func(position api.ReadPosition) uuid.UUID { return position.UserID }),
			ReadPositions: positions,
			LastMessageAt: row.LastMessageAt,
			Revision:      row.Revision,
		}
	}), err
}
