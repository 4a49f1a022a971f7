// Package alert tells single users that a record needs their attention.
package alert

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the caller's alerts.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityAlert, "readable_alerts", listByIDs, func(record api.Alert) uuid.UUID { return record.ID }),
}}

// Send alerts userIDs, except the actor, about a record. A periodic job checks HasAlert first.
func Send(ctx context.Context, tx *database.Tx, kind api.AlertKind, entity api.Entity, recordID uuid.UUID, userIDs ...uuid.UUID) error {
	recipientIDs := slices.DeleteFunc(slices.Clone(userIDs), func(id uuid.UUID) bool { return id == tx.Actor.ID })
	err := tx.InsertAlerts(ctx, queries.InsertAlertsParams{
		OrgID: tx.Actor.OrgID, UserIds: recipientIDs, Kind: string(kind),
		Entity: string(entity), RecordID: recordID, CreatedAt: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("send alert %s for %s %s: %w", kind, entity, recordID, err)
	}
	return nil
}

// SendToCoordinators alerts all active coordinators and managers, except the actor.
func SendToCoordinators(ctx context.Context, tx *database.Tx, kind api.AlertKind, entity api.Entity, recordID uuid.UUID) error {
	coordinatorIDs, err := tx.ListCoordinatorIDs(ctx, tx.Actor.OrgID)
	if err != nil {
		return fmt.Errorf("list coordinators: %w", err)
	}
	return Send(ctx, tx, kind, entity, recordID, coordinatorIDs...)
}

// Withdraw removes a record's alerts of one kind once they no longer apply.
func Withdraw(ctx context.Context, tx *database.Tx, kind api.AlertKind, recordID uuid.UUID) error {
	if err := tx.DeleteRecordAlerts(ctx, tx.Actor.OrgID, recordID, string(kind)); err != nil {
		return fmt.Errorf("withdraw alert %s for record %s: %w", kind, recordID, err)
	}
	return nil
}

// MarkRead also succeeds for an alert that was withdrawn meanwhile, so that an offline phone gets no refusal.
func MarkRead(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		return tx.MarkAlertRead(ctx, &tx.Now, actor.ID, id)
	})
}

func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Alert, error) {
	rows, err := q.ListReadableAlerts(ctx, actor.ID, ids)
	return api.MapSlice(rows, func(row queries.ReadableAlert) api.Alert {
		return api.Alert{
			ID: row.ID, UserID: row.UserID, Kind: api.AlertKind(row.Kind), Entity: api.Entity(row.Entity),
			RecordID: row.RecordID, CreatedAt: row.CreatedAt, ReadAt: row.ReadAt,
		}
	}), err
}
