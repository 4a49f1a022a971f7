package timeentry

import (
	"context"
	"fmt"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/assignment"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/problem"
)

// checkClient checks the entry's client and assignment. stored is nil for a new entry.
func checkClient(ctx context.Context, tx *database.Tx, entry api.TimeEntry, stored *api.TimeEntry) error {
	if entry.Activity == api.ActivityInternal {
		if entry.ClientID != nil || entry.AssignmentID != nil || entry.End == nil {
			return problem.Invalid("invalid_activity", "activity internal requires end, and takes no clientId or assignmentId")
		}
		return nil
	}
	if entry.ClientID == nil {
		return problem.Invalid("client_required", "clientId is required for activity %s", entry.Activity)
	}

	isBooked, err := isAlreadyBooked(ctx, tx, entry, stored)
	if err != nil {
		return err
	}
	if !isBooked {
		record, err := client.Get(ctx, tx.Queries, tx.Actor, *entry.ClientID)
		if err != nil {
			return err
		}
		if err := client.CheckOpenOn(record, tx.Actor.GetDay(entry.Start)); err != nil {
			return err
		}
	}
	if isBooked && stored != nil && api.HasSameValue(stored.AssignmentID, entry.AssignmentID) {
		return nil
	}
	return assignment.CheckLink(ctx, tx, entry.AssignmentID, *entry.ClientID)
}

// isAlreadyBooked reports whether the entry's client was accepted for this work before: the entry
// keeps its client and day, or continues a timer after midnight. The owner can therefore stop and
// correct it after losing the client, or after the client was closed.
func isAlreadyBooked(ctx context.Context, tx *database.Tx, entry api.TimeEntry, stored *api.TimeEntry) (bool, error) {
	day := tx.Actor.GetDay(entry.Start)
	if stored != nil {
		return api.HasSameValue(stored.ClientID, entry.ClientID) && day.Equal(tx.Actor.GetDay(stored.Start)), nil
	}
	if entry.Source != api.TimeEntrySourceTimer || entry.End == nil || !entry.Start.Equal(tx.Actor.GetDayStart(day)) {
		return false, nil
	}
	continuesTimer, err := tx.HasTimerTimeEntryEndingAt(ctx, *entry.ClientID, entry.UserID, entry.Start)
	if err != nil {
		return false, fmt.Errorf("find the part before time entry %s: %w", entry.ID, err)
	}
	return continuesTimer, nil
}
