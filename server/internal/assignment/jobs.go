package assignment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
)

const poolAlertLeadTime = 24 * time.Hour

func revokeExpiredGrants(ctx context.Context, store *database.Store, actor access.Actor) error {
	listDueIDs := func(q *queries.Queries, now time.Time) ([]uuid.UUID, error) {
		return q.ListExpiredAssignmentGrants(ctx, actor.OrgID, now)
	}
	return processDueAssignments(ctx, store, actor, listDueIDs, func(tx *database.Tx, id uuid.UUID) error {
		return revokeAccess(ctx, tx, id, "expire_access")
	})
}

func alertPoolStartingSoon(ctx context.Context, store *database.Store, actor access.Actor) error {
	listDueIDs := func(q *queries.Queries, now time.Time) ([]uuid.UUID, error) {
		return q.ListUnalertedPoolAssignmentIDs(ctx, actor.OrgID, now, now.Add(poolAlertLeadTime))
	}
	return processDueAssignments(ctx, store, actor, listDueIDs, func(tx *database.Tx, id uuid.UUID) error {
		return alert.SendToCoordinators(ctx, tx, api.AlertKindPoolStartingSoon, api.EntityAssignment, id)
	})
}

// processDueAssignments takes the organisation's lock only when something is due, and lists again under it.
func processDueAssignments(
	ctx context.Context, store *database.Store, actor access.Actor,
	listDueIDs func(q *queries.Queries, now time.Time) ([]uuid.UUID, error),
	process func(tx *database.Tx, id uuid.UUID) error,
) error {
	if ids, err := listDueIDs(store.Queries, store.Now()); err != nil || len(ids) == 0 {
		return err
	}
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		ids, err := listDueIDs(tx.Queries, tx.Now)
		if err != nil {
			return fmt.Errorf("list due assignments: %w", err)
		}
		for _, id := range ids {
			if err := process(tx, id); err != nil {
				return err
			}
		}
		return nil
	})
}
