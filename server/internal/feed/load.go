package feed

import (
	"context"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
)

// Load returns the records among ids exactly as the feed sends them to actor.
func (e Entity) Load(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Change, error) {
	return e.load(ctx, q, actor, ids)
}
