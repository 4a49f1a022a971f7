// Package feed pages through the changes that a reader has not received yet.
package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
)

// Entity connects a kind of record to the feed and the sockets.
type Entity struct {
	Name api.Entity
	// View is the entity's readable_* view, with the columns id and reader_id.
	View string

	load func(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Change, error)
}

// Entities holds every entity by name.
type Entities map[api.Entity]Entity

// NewEntity describes an entity. list returns the records among ids that actor reads; the feed
// sends the others as removals.
func NewEntity[Record any](
	name api.Entity,
	view string,
	list func(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]Record, error),
	getID func(Record) uuid.UUID,
) Entity {
	load := func(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Change, error) {
		records, err := list(ctx, q, actor, ids)
		if err != nil {
			return nil, fmt.Errorf("list %s records for reader %s: %w", name, actor.ID, err)
		}
		return api.MapSlice(records, func(record Record) api.Change {
			return api.Change{Entity: name, ID: getID(record), Record: record}
		}), nil
	}
	return Entity{Name: name, View: view, load: load}
}
