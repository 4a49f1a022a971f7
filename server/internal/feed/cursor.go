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

// cursor is a position in a pass. A pass sends the versions from SinceVersion to UntilVersion,
// channel by channel, so that each page is a few index range scans however long the feed is.
type cursor struct {
	SinceVersion int64 `json:"s"`
	// UntilVersion is 0 between passes.
	UntilVersion int64 `json:"u,omitzero"`

	// The last entry that the pass has sent.
	Channel      string    `json:"l,omitzero"`
	AfterVersion int64     `json:"v,omitzero"`
	AfterID      uuid.UUID `json:"i,omitzero"`
	AfterEntity  string    `json:"e,omitzero"`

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
	if position.UntilVersion == 0 {
		position.UntilVersion = latest.SyncVersion
	}
	return position, nil
}

func (c cursor) finishPass() cursor {
	c.SinceVersion, c.UntilVersion = c.UntilVersion+1, 0
	c.Channel, c.AfterVersion, c.AfterID, c.AfterEntity = "", 0, uuid.Nil, ""
	return c
}
