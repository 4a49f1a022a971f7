package message

import (
	"context"
	"fmt"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
)

// Send appends a message to its thread. Sending the same message again returns the stored one.
func Send(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.MessageInput) (api.Message, error) {
	fileIDs := api.GetValueOr(input.FileIds, []uuid.UUID{})
	if strings.TrimSpace(input.Text) == "" && len(fileIDs) == 0 {
		return api.Message{}, problem.Invalid("message_empty", "text is blank and fileIds is empty")
	}
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Message, error) {
		stored, err := getMessage(ctx, tx, id)
		if database.IsNoRows(err) {
			return appendMessage(ctx, tx, queries.InsertMessageParams{
				ID: id, OrgID: actor.OrgID, ThreadID: input.ThreadID, SenderID: actor.ID,
				Text: input.Text, FileIds: fileIDs, SentAt: tx.Now,
			})
		}
		if err != nil {
			return api.Message{}, err
		}
		isReplay := stored.SenderID == actor.ID && stored.ThreadID == input.ThreadID &&
			stored.Text == input.Text && slices.Equal(stored.FileIds, fileIDs)
		if !isReplay {
			return api.Message{}, problem.Conflict("message_immutable", "message %s was sent and cannot be changed", id)
		}
		return stored, nil
	})
}

func appendMessage(ctx context.Context, tx *database.Tx, row queries.InsertMessageParams) (api.Message, error) {
	thread, err := tx.GetReadableThread(ctx, tx.Actor.ID, row.ThreadID)
	if err != nil {
		return api.Message{}, problem.WrapLookup(err, "thread", row.ThreadID)
	}
	if err := checkRecipient(ctx, tx, thread); err != nil {
		return api.Message{}, err
	}
	if row.Sequence, err = tx.IncrementThreadSequence(ctx, row.SentAt, thread.ID); err != nil {
		return api.Message{}, fmt.Errorf("increment sequence of thread %s: %w", thread.ID, err)
	}
	insertedCount, err := tx.InsertMessage(ctx, row)
	if err != nil {
		return api.Message{}, fmt.Errorf("insert message %s: %w", row.ID, err)
	}
	if insertedCount == 0 {
		return api.Message{}, problem.NotFound("message", row.ID)
	}
	return getMessage(ctx, tx, row.ID)
}

// checkRecipient refuses a direct message that nobody would read.
func checkRecipient(ctx context.Context, tx *database.Tx, thread queries.ReadableThread) error {
	if thread.PairID == nil {
		return nil
	}
	hasRecipient, err := tx.HasActiveThreadRecipient(ctx, thread.ID, tx.Actor.ID)
	if err != nil {
		return fmt.Errorf("find recipient in thread %s: %w", thread.ID, err)
	}
	if !hasRecipient {
		return problem.Conflict("recipient_inactive", "the other member of thread %s is deactivated", thread.ID)
	}
	return nil
}

// ListMessages returns one page of a thread's messages, newest first.
func ListMessages(
	ctx context.Context, store *database.Store, actor access.Actor, threadID uuid.UUID, params api.ListMessagesParams,
) (api.MessageList, error) {
	if _, err := store.Queries.GetReadableThread(ctx, actor.ID, threadID); err != nil {
		return api.MessageList{}, problem.WrapLookup(err, "thread", threadID)
	}
	beforeSequence, err := paging.DecodeCursor[int64](params.Cursor, math.MaxInt64)
	if err != nil {
		return api.MessageList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageReadableMessages(ctx, queries.PageReadableMessagesParams{
		ReaderID: actor.ID, ThreadID: threadID, BeforeSequence: beforeSequence, RowLimit: limit + 1,
	})
	if err != nil {
		return api.MessageList{}, fmt.Errorf("list messages of thread %s: %w", threadID, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableMessage) int { return row.Sequence })
	if err != nil {
		return api.MessageList{}, err
	}
	messages, err := convertMessages(ctx, store.Queries, rows)
	return api.MessageList{Items: messages, NextCursor: nextCursor}, err
}

// getMessage returns an error that satisfies database.IsNoRows if the actor reads no such message.
func getMessage(ctx context.Context, tx *database.Tx, id uuid.UUID) (api.Message, error) {
	row, err := tx.GetReadableMessageByID(ctx, tx.Actor.ID, id)
	if err != nil {
		return api.Message{}, fmt.Errorf("get message %s: %w", id, err)
	}
	messages, err := convertMessages(ctx, tx.Queries, []queries.ReadableMessage{row})
	if err != nil {
		return api.Message{}, err
	}
	return messages[0], nil
}

func listMessagesByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Message, error) {
	rows, err := q.ListReadableMessages(ctx, actor.ID, ids)
	if err != nil {
		return nil, err
	}
	return convertMessages(ctx, q, rows)
}

func convertMessages(ctx context.Context, q *queries.Queries, rows []queries.ReadableMessage) ([]api.Message, error) {
	positionsByThread, err := loadReadPositions(ctx, q, api.MapSlice(rows, func(row queries.ReadableMessage) uuid.UUID { return row.ThreadID }))
	return api.MapSlice(rows, func(row queries.ReadableMessage) api.Message {
		return api.Message{
			ID:       row.ID,
			ThreadID: row.ThreadID,
			Sequence: row.Sequence,
			SenderID: row.SenderID,
			Text:     row.Text,
			FileIds:  row.FileIds,
			SentAt:   row.SentAt,
			ReadBy:   listReaderIDs(row, positionsByThread[row.ThreadID]),
		}
	}), err
}

// listReaderIDs returns the members other than the sender who have read row.
func listReaderIDs(row queries.ReadableMessage, positions []api.ReadPosition) []uuid.UUID {
	readerIDs := []uuid.UUID{}
	for _, position := range positions {
		if position.UserID != row.SenderID && position.JoinedSequence < row.Sequence && row.Sequence <= position.ReadSequence {
			readerIDs = append(readerIDs, position.UserID)
		}
	}
	return readerIDs
}
