package timeentry

import (
	"context"
	"fmt"
	"time"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

const maxManualMinutes = 12 * 60

// checkEntry applies the rules in the order that the contract states. stored is nil for a new entry.
func checkEntry(ctx context.Context, tx *database.Tx, entry api.TimeEntry, stored *api.TimeEntry) error {
	if stored != nil && stored.Month != entry.Month {
		if err := checkMonthOpen(ctx, tx, stored.Month); err != nil {
			return err
		}
	}
	if err := checkMonthOpen(ctx, tx, entry.Month); err != nil {
		return err
	}
	if entry.End == nil {
		if err := checkRunningTimes(entry, stored); err != nil {
			return err
		}
	} else if err := checkFinishedTimes(tx.Actor, entry); err != nil {
		return err
	}
	if tomorrow := tx.Actor.GetDay(tx.Now).AddDate(0, 0, 1); tx.Actor.GetDay(entry.Start).After(tomorrow) {
		return problem.Invalid("start_date_in_future", "start must be on or before %s", tomorrow.Format(time.DateOnly))
	}
	if err := checkConflicts(ctx, tx, entry, stored); err != nil {
		return err
	}
	return checkClient(ctx, tx, entry, stored)
}

func checkMonthOpen(ctx context.Context, tx *database.Tx, month string) error {
	isClosed, err := tx.IsTimeEntryMonthClosed(ctx, tx.Actor.ID, month)
	if err != nil {
		return fmt.Errorf("get status of statement %s for user %s: %w", month, tx.Actor.ID, err)
	}
	if isClosed {
		return problem.Conflict("statement_not_open", "the statement for %s is submitted or locked", month)
	}
	return nil
}

func checkRunningTimes(entry api.TimeEntry, stored *api.TimeEntry) error {
	switch {
	case entry.Source == api.TimeEntrySourceManual, stored != nil && stored.End != nil:
		return problem.Invalid("invalid_time_range", "end is required for a manual entry or a stopped timer")
	case entry.PausedAt != nil && entry.PausedAt.Before(entry.Start):
		return problem.Invalid("invalid_time_range", "pausedAt must not be before start")
	case entry.BreakMin < 0:
		return problem.Invalid("invalid_break", "breakMin must not be negative")
	}
	return nil
}

func checkFinishedTimes(actor access.Actor, entry api.TimeEntry) error {
	elapsedMinutes := int(entry.End.Sub(entry.Start) / time.Minute)
	midnight := actor.GetDayStart(actor.GetDay(entry.Start).AddDate(0, 0, 1))
	switch {
	case elapsedMinutes <= 0:
		return problem.Invalid("invalid_time_range", "end must be at least one minute after start")
	case entry.BreakMin < 0 || entry.BreakMin >= elapsedMinutes:
		return problem.Invalid("invalid_break", "breakMin must be between 0 and %d", elapsedMinutes-1)
	case entry.Source == api.TimeEntrySourceManual && elapsedMinutes-entry.BreakMin > maxManualMinutes:
		return problem.Invalid("duration_too_long", "a manual entry lasts at most %d minutes", maxManualMinutes)
	case entry.End.After(midnight):
		return problem.Invalid("entry_spans_midnight", "end must not be after %s", midnight.Format(time.RFC3339))
	}
	return nil
}

// checkConflicts compares entry with the actor's other entries. A running timer occupies no time,
// so only its start is checked, and only when it is new: a later entry cannot block a pause.
func checkConflicts(ctx context.Context, tx *database.Tx, entry api.TimeEntry, stored *api.TimeEntry) error {
	if entry.End != nil {
		return checkOverlap(ctx, tx, entry, *entry.End)
	}
	if stored == nil {
		if err := checkNoTimerRunning(ctx, tx); err != nil {
			return err
		}
	} else if stored.Start.Equal(entry.Start) {
		return nil
	}
	return checkOverlap(ctx, tx, entry, entry.Start.Add(time.Minute))
}

func checkNoTimerRunning(ctx context.Context, tx *database.Tx) error {
	runningID, err := tx.GetRunningTimeEntryID(ctx, tx.Actor.ID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get running timer of user %s: %w", tx.Actor.ID, err)
	}
	return problem.Conflict("timer_already_running", "time entry %s has no end", runningID).WithConflictingID(runningID)
}

func checkOverlap(ctx context.Context, tx *database.Tx, entry api.TimeEntry, end time.Time) error {
	otherID, err := tx.GetOverlappingTimeEntryID(ctx, queries.GetOverlappingTimeEntryIDParams{
		UserID: entry.UserID, ID: entry.ID, StartAt: entry.Start, EndAt: end,
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find overlap of time entry %s: %w", entry.ID, err)
	}
	return problem.Conflict("time_entry_overlap", "the range overlaps time entry %s", otherID).WithConflictingID(otherID)
}
