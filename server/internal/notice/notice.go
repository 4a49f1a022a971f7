package notice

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

// Put posts or changes a notice. Any coordinator can change any notice.
func Put(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.NoticeInput) (api.Notice, error) {
	if err := actor.RequireCoordinator(); err != nil {
		return api.Notice{}, err
	}
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Notice, error) {
		stored, err := tx.GetReadableNotice(ctx, actor.ID, id)
		if database.IsNoRows(err) {
			err = insertNotice(ctx, tx, id, input)
		} else if err == nil {
			err = updateNotice(ctx, tx, stored, input)
		}
		if err != nil {
			return api.Notice{}, fmt.Errorf("save notice %s: %w", id, err)
		}
		saved, err := tx.GetReadableNotice(ctx, actor.ID, id)
		return convertRow(saved), err
	})
}

func insertNotice(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.NoticeInput) error {
	insertedCount, err := tx.InsertNotice(ctx, queries.InsertNoticeParams{
		ID: id, OrgID: tx.Actor.OrgID, AuthorID: tx.Actor.ID, PublishedAt: tx.Now,
		Title: input.Title, Body: input.Body, Pinned: api.GetValueOr(input.Pinned, false),
	})
	if err != nil {
		return err
	}
	if insertedCount == 0 {
		return problem.NotFound("notice", id)
	}
	return tx.InsertNoticeRead(ctx, tx.Actor.ID, id)
}

func updateNotice(ctx context.Context, tx *database.Tx, stored queries.ReadableNotice, input api.NoticeInput) error {
	if err := problem.CheckRevision(input.Revision, stored.Revision); err != nil {
		return err
	}
	update := queries.UpdateNoticeParams{
		ID: stored.ID, Title: input.Title, Body: input.Body, Pinned: api.GetValueOr(input.Pinned, stored.Pinned), EditedAt: stored.EditedAt,
	}
	if update.Title != stored.Title || update.Body != stored.Body {
		update.EditedAt = &tx.Now
	} else if update.Pinned == stored.Pinned {
		return nil
	}
	return tx.UpdateNotice(ctx, update)
}

// Withdraw removes a notice for everyone. It also succeeds when the notice is already withdrawn.
func Withdraw(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	if err := actor.RequireCoordinator(); err != nil {
		return err
	}
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		return tx.WithdrawNotice(ctx, tx.Now, actor.OrgID, id)
	})
}

// MarkRead also succeeds for a notice that was withdrawn meanwhile, so that an offline phone gets no refusal.
func MarkRead(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		return tx.InsertNoticeRead(ctx, actor.ID, id)
	})
}

type listPosition struct {
	PublishedAt time.Time `json:"t"`
	ID          uuid.UUID `json:"i"`
}

// firstListPosition lies after every timestamp that the API allows.
var firstListPosition = listPosition{PublishedAt: time.Date(2200, time.January, 1, 0, 0, 0, 0, time.UTC)}

// List returns one page of the notices, newest first.
func List(ctx context.Context, store *database.Store, actor access.Actor, params api.ListNoticesParams) (api.NoticeList, error) {
	before, err := paging.DecodeCursor(params.Cursor, firstListPosition)
	if err != nil {
		return api.NoticeList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageReadableNotices(ctx, queries.PageReadableNoticesParams{
		ReaderID: actor.ID, OrgID: actor.OrgID, BeforePublishedAt: before.PublishedAt, BeforeID: before.ID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.NoticeList{}, fmt.Errorf("list notices for reader %s: %w", actor.ID, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableNotice) listPosition {
		return listPosition{PublishedAt: row.PublishedAt, ID: row.ID}
	})
	return api.NoticeList{Items: api.MapSlice(rows, convertRow), NextCursor: nextCursor}, err
}

func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Notice, error) {
	rows, err := q.ListReadableNotices(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertRow), err
}

func convertRow(row queries.ReadableNotice) api.Notice {
	return api.Notice{
		ID:          row.ID,
		OrgID:       row.OrgID,
		AuthorID:    row.AuthorID,
		Title:       row.Title,
		Body:        row.Body,
		Pinned:      row.Pinned,
		PublishedAt: row.PublishedAt,
		EditedAt:    row.EditedAt,
		ReadBy:      row.ReadBy,
		Revision:    row.Revision,
	}
}
