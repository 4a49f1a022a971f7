package calendar

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/schedule"
)

// Put creates or updates a calendar item.
func Put(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.CalendarItemInput) (api.CalendarItem, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.CalendarItem, error) {
		if err := saveItem(ctx, tx, id, input); err != nil {
			return api.CalendarItem{}, err
		}
		row, err := tx.GetReadableCalendarItem(ctx, actor.ID, id)
		return convertRow(row), err
	})
}

// Delete also succeeds for an item that is gone or that the actor does not read, and then changes nothing.
func Delete(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		stored, err := tx.GetReadableCalendarItem(ctx, actor.ID, id)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get calendar item %s: %w", id, err)
		}
		if err := requireEditor(actor, stored); err != nil {
			return err
		}
		return tx.DeleteCalendarItem(ctx, id)
	})
}

func saveItem(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.CalendarItemInput) error {
	period, err := schedule.NewRange(input.Start, input.End)
	if err != nil {
		return err
	}
	input.Start, input.End, input.Title = period.Start, period.End, strings.TrimSpace(input.Title)
	if input.ClientID != nil {
		if _, err := client.Get(ctx, tx.Queries, tx.Actor, *input.ClientID); err != nil {
			return err
		}
	}
	stored, err := tx.GetReadableCalendarItem(ctx, tx.Actor.ID, id)
	if database.IsNoRows(err) {
		return createItem(ctx, tx, id, input)
	}
	if err != nil {
		return fmt.Errorf("get calendar item %s: %w", id, err)
	}
	return updateItem(ctx, tx, stored, input)
}

func createItem(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.CalendarItemInput) error {
	params := queries.InsertCalendarItemParams{
		ID: id, OrgID: tx.Actor.OrgID, UserID: api.GetValueOr(input.UserID, tx.Actor.ID), Kind: string(input.Kind),
		Title: input.Title, StartAt: input.Start, EndAt: input.End, ClientID: input.ClientID, SeriesID: input.SeriesID,
	}
	if params.UserID != tx.Actor.ID {
		if err := checkPlanningFor(ctx, tx, params.UserID); err != nil {
			return err
		}
		params.PlannedBy = &tx.Actor.ID
	}
	if err := tx.InsertCalendarItem(ctx, params); err != nil {
		return fmt.Errorf("insert calendar item %s: %w", id, err)
	}
	return nil
}

func updateItem(ctx context.Context, tx *database.Tx, stored queries.ReadableCalendarItem, input api.CalendarItemInput) error {
	if err := requireEditor(tx.Actor, stored); err != nil {
		return err
	}
	if err := problem.CheckRevision(input.Revision, stored.Revision); err != nil {
		return err
	}
	params := queries.UpdateCalendarItemParams{
		ID: stored.ID, UserID: api.GetValueOr(input.UserID, stored.UserID), Kind: string(input.Kind), Title: input.Title,
		StartAt: input.Start, EndAt: input.End, ClientID: input.ClientID, PlannedBy: stored.PlannedBy,
	}
	if params.ClientID == nil && !stored.ReadsClient {
		// The actor never received the client, so omitting it does not remove it.
		params.ClientID = stored.ClientID
	}
	if params.UserID != stored.UserID {
		if err := checkPlanningFor(ctx, tx, params.UserID); err != nil {
			return err
		}
		params.PlannedBy = &tx.Actor.ID
	}
	if err := tx.UpdateCalendarItem(ctx, params); err != nil {
		return fmt.Errorf("update calendar item %s: %w", stored.ID, err)
	}
	return nil
}

func checkPlanningFor(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := tx.Actor.RequireCoordinator(); err != nil {
		return err
	}
	return schedule.CheckActiveUser(ctx, tx, userID)
}

// requireEditor keeps a caseworker from changing a shift that was planned for them.
func requireEditor(actor access.Actor, stored queries.ReadableCalendarItem) error {
	if stored.Kind == string(api.CalendarItemKindShift) && stored.PlannedBy != nil {
		return actor.RequireCoordinator()
	}
	return nil
}
