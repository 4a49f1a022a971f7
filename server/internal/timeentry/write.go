package timeentry

import (
	"context"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/assignment"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

const monthLayout = "2006-01"

// Put creates or updates one of the actor's entries.
func Put(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.TimeEntryInput) (api.TimeEntry, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.TimeEntry, error) {
		stored, err := findOwnEntry(ctx, tx, id)
		if err != nil {
			return api.TimeEntry{}, err
		}
		if stored != nil {
			if err := problem.CheckRevision(input.Revision, stored.Revision); err != nil {
				return api.TimeEntry{}, err
			}
		}
		entry := buildEntry(actor, id, input, stored)
		if err := checkEntry(ctx, tx, entry, stored); err != nil {
			return api.TimeEntry{}, err
		}
		if entry.DocID, err = findDocumentationID(ctx, tx, entry, input.DocID); err != nil {
			return api.TimeEntry{}, err
		}
		if err := saveEntry(ctx, tx, entry, stored); err != nil {
			return api.TimeEntry{}, err
		}
		return getEntry(ctx, tx, id)
	})
}

// Delete removes one of the actor's entries. It succeeds if the entry is already gone.
func Delete(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		stored, err := findOwnEntry(ctx, tx, id)
		if err != nil || stored == nil {
			return err
		}
		if err := checkMonthOpen(ctx, tx, stored.Month); err != nil {
			return err
		}
		if err := tx.DeleteTimeEntry(ctx, id); err != nil {
			return fmt.Errorf("delete time entry %s: %w", id, err)
		}
		return audit.Append(ctx, tx, api.EntityTimeEntry, id, "delete")
	})
}

// findOwnEntry returns nil if id is unused, and refuses the entry of another user.
func findOwnEntry(ctx context.Context, tx *database.Tx, id uuid.UUID) (*api.TimeEntry, error) {
	exists, err := tx.HasTimeEntry(ctx, id)
	if err != nil {
		return nil, fmt.Errorf("look up time entry %s: %w", id, err)
	}
	if !exists {
		return nil, nil //nolint:nilnil // A PUT to an unused id creates the entry.
	}
	stored, err := getEntry(ctx, tx, id)
	if err != nil {
		return nil, err
	}
	if stored.UserID != tx.Actor.ID {
		return nil, problem.Forbidden("time entry %s belongs to another user", id)
	}
	return &stored, nil
}

// buildEntry lays input over stored, which is nil for a new entry.
func buildEntry(actor access.Actor, id uuid.UUID, input api.TimeEntryInput, stored *api.TimeEntry) api.TimeEntry {
	entry := api.GetValueOr(stored, api.TimeEntry{ID: id, UserID: actor.ID, Source: input.Source})
	entry.ClientID = input.ClientID
	entry.AssignmentID = input.AssignmentID
	entry.Activity = api.GetValueOr(input.Activity, api.ActivityDirectContact)
	entry.Start = truncateToMinute(input.Start)
	entry.End, entry.PausedAt = nil, nil
	if input.End != nil {
		entry.End = new(truncateToMinute(*input.End))
	} else if input.PausedAt != nil {
		entry.PausedAt = new(input.PausedAt.UTC().Truncate(time.Second))
	}
	entry.BreakMin = api.GetValueOr(input.BreakMin, 0)
	entry.Note = input.Note
	entry.Month = actor.GetDay(entry.Start).Format(monthLayout)
	return entry
}

func truncateToMinute(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Minute)
}

func saveEntry(ctx context.Context, tx *database.Tx, entry api.TimeEntry, stored *api.TimeEntry) error {
	if stored == nil || isEdited(entry, *stored) {
		entry.Revision++
	}
	err := tx.UpsertTimeEntry(ctx, queries.UpsertTimeEntryParams{
		ID:           entry.ID,
		OrgID:        tx.Actor.OrgID,
		UserID:       entry.UserID,
		ClientID:     entry.ClientID,
		AssignmentID: entry.AssignmentID,
		DocID:        entry.DocID,
		Activity:     string(entry.Activity),
		StartAt:      entry.Start,
		EndAt:        entry.End,
		PausedAt:     entry.PausedAt,
		BreakMin:     entry.BreakMin,
		Source:       string(entry.Source),
		Note:         entry.Note,
		Day:          tx.Actor.GetDay(entry.Start),
		Month:        entry.Month,
		Revision:     entry.Revision,
	})
	if err != nil {
		return fmt.Errorf("save time entry %s: %w", entry.ID, err)
	}
	// After travel the visit itself is still ahead.
	if entry.AssignmentID != nil && entry.End != nil && entry.Activity != api.ActivityTravel {
		if err := assignment.MarkDone(ctx, tx, *entry.AssignmentID); err != nil {
			return err
		}
	}
	action := "update"
	if stored == nil {
		action = "create"
	}
	return audit.Append(ctx, tx, api.EntityTimeEntry, entry.ID, action)
}

// isEdited ignores docId, which the server also sets without the phone's knowledge.
func isEdited(entry, stored api.TimeEntry) bool {
	entry.DocID = stored.DocID
	return !reflect.DeepEqual(entry, stored)
}
