package feed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
)

// teamHistory is how far before its first pull a phone caches the team's planning and bookings.
const teamHistory = 35 * 24 * time.Hour

type cursor struct {
	// The last entry that was sent.
	AfterVersion int64     `json:"v"`
	AfterID      uuid.UUID `json:"i"`
	AfterEntity  string    `json:"e"`

	// Fixed by the first pull.
	Role         api.Role `json:"r"`
	FirstVersion int64    `json:"f"`
	TeamHorizon  int32    `json:"h"` // Unix days.

	// The newest commit that the reader may have seen.
	CommitVersion int64     `json:"c"`
	CommitNonce   uuid.UUID `json:"n"`
}

const secondsPerDay = 24 * 60 * 60

func (c cursor) getTeamHorizon() time.Time {
	return time.Unix(int64(c.TeamHorizon)*secondsPerDay, 0)
}

// openCursor checks encoded and moves its commit to the snapshot's newest one.
func openCursor(ctx context.Context, q *queries.Queries, actor access.Actor, encoded *string, now time.Time) (cursor, error) {
	latest, err := q.GetLatestCommit(ctx, actor.OrgID)
	if err != nil {
		return cursor{}, fmt.Errorf("get latest commit of organisation %s: %w", actor.OrgID, err)
	}
	position, err := paging.DecodeCursor(encoded, cursor{
		Role:          actor.Role,
		FirstVersion:  latest.SyncVersion,
		TeamHorizon:   int32(now.Add(-teamHistory).Unix() / secondsPerDay), //nolint:gosec // Unix days fit in int32.
		CommitVersion: latest.SyncVersion,
		CommitNonce:   latest.Nonce,
	})
	if err != nil {
		return cursor{}, err
	}
	if position.Role != actor.Role {
		return cursor{}, problem.Conflict("cursor_invalid", "the role changed; pull again without cursor")
	}
	if position.CommitNonce != latest.Nonce {
		hasCommit, err := q.HasCommit(ctx, actor.OrgID, position.CommitVersion, position.CommitNonce)
		if err != nil {
			return cursor{}, fmt.Errorf("find commit %d: %w", position.CommitVersion, err)
		}
		if !hasCommit {
			return cursor{}, problem.Conflict("cursor_invalid", "the database was restored; pull again without cursor")
		}
	}
	position.CommitVersion, position.CommitNonce = latest.SyncVersion, latest.Nonce
	return position, nil
}
