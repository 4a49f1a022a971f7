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
	"fallbuch/server/internal/problem"
)

// AddMembers adds users to a group. Its earlier messages are readable for them but not unread.
func AddMembers(ctx context.Context, store *database.Store, actor access.Actor, threadID uuid.UUID, userIDs []uuid.UUID) (api.Thread, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Thread, error) {
		thread, err := tx.GetReadableThread(ctx, actor.ID, threadID)
		if err != nil {
			return api.Thread{}, problem.WrapLookup(err, "thread", threadID)
		}
		if err := requireGroup(thread); err != nil {
			return api.Thread{}, err
		}
		if err := insertMembers(ctx, tx, threadID, userIDs); err != nil {
			return api.Thread{}, err
		}
		return getThread(ctx, tx, threadID)
	})
}

func insertMembers(ctx context.Context, tx *database.Tx, threadID uuid.UUID, userIDs []uuid.UUID) error {
	activeIDs, err := tx.ListActiveThreadCandidateIDs(ctx, tx.Actor.OrgID, userIDs)
	if err != nil {
		return fmt.Errorf("list active users for thread %s: %w", threadID, err)
	}
	for _, userID := range userIDs {
		if !slices.Contains(activeIDs, userID) {
			return problem.Invalid("member_invalid", "memberIds names %s, who is not an active user of the organisation", userID)
		}
	}
	if err := tx.InsertThreadMembers(ctx, userIDs, threadID); err != nil {
		return fmt.Errorf("insert members of thread %s: %w", threadID, err)
	}
	return nil
}

// Leave removes the actor from a group. It also succeeds when the actor is not a member.
func Leave(ctx context.Context, store *database.Store, actor access.Actor, threadID uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		thread, err := tx.GetReadableThread(ctx, actor.ID, threadID)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get thread %s: %w", threadID, err)
		}
		if err := requireGroup(thread); err != nil {
			return err
		}
		return tx.DeleteThreadMember(ctx, threadID, actor.ID)
	})
}

// MarkRead moves the actor's read position forward to sequence, at most to the last message.
// It also succeeds for a thread that the actor has left, so that an offline phone gets no refusal.
func MarkRead(ctx context.Context, store *database.Store, actor access.Actor, threadID uuid.UUID, sequence int) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		return tx.AdvanceThreadReadSequence(ctx, sequence, threadID, actor.ID)
	})
}

func loadReadPositions(ctx context.Context, q *queries.Queries, threadIDs []uuid.UUID) (map[uuid.UUID][]api.ReadPosition, error) {
	members, err := q.ListThreadMembers(ctx, threadIDs)
	if err != nil {
		return nil, fmt.Errorf("list thread members: %w", err)
	}
	positionsByThread := map[uuid.UUID][]api.ReadPosition{}
	for _, member := range members {
		positionsByThread[member.ThreadID] = append(positionsByThread[member.ThreadID], api.ReadPosition{
			UserID: member.UserID, JoinedSequence: member.JoinedSequence, ReadSequence: member.ReadSequence,
		})
	}
	return positionsByThread, nil
}
