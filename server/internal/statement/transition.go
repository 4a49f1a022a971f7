package statement

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/yearmonth"
)

// Submit closes an open month for entries. A manager can submit for a colleague.
func Submit(ctx context.Context, store *database.Store, actor access.Actor, userID uuid.UUID, month yearmonth.Month) (api.MonthStatement, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.MonthStatement, error) {
		record, err := getStatement(ctx, tx.Queries, actor, userID, month)
		if err != nil {
			return record, err
		}
		if err := requireStatus(record, api.StatementStatusOpen); err != nil {
			return record, err
		}
		timers, err := tx.ListStatementTimers(ctx, userID, month.String(), yearmonth.FromDay(actor.GetDay(tx.Now)).String())
		if err != nil {
			return record, fmt.Errorf("list timers of user %s: %w", userID, err)
		}
		if len(timers) > 0 {
			return record, problem.Conflict("timer_running", "user %s has a running timer in %s", userID, month).WithConflictingID(timers[0].ID)
		}
		for _, kind := range []api.AlertKind{api.AlertKindStatementDue, api.AlertKindStatementReopened} {
			if err := alert.Withdraw(ctx, tx, kind, record.ID); err != nil {
				return record, err
			}
		}
		record.Status, record.SubmittedBy, record.SubmittedAt, record.ReopenReason = api.StatementStatusSubmitted, &actor.ID, &tx.Now, nil
		return saveStatement(ctx, tx, record, "submit")
	})
}

// Reopen returns a submitted month to its owner.
func Reopen(
	ctx context.Context, store *database.Store, actor access.Actor, userID uuid.UUID, month yearmonth.Month, reason string,
) (api.MonthStatement, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.MonthStatement, error) {
		record, err := getSubmittedAsManager(ctx, tx, userID, month)
		if err != nil {
			return record, err
		}
		if err := alert.Send(ctx, tx, api.AlertKindStatementReopened, api.EntityMonthStatement, record.ID, userID); err != nil {
			return record, err
		}
		record.Status, record.SubmittedBy, record.SubmittedAt, record.ReopenReason = api.StatementStatusOpen, nil, nil, new(strings.TrimSpace(reason))
		return saveStatement(ctx, tx, record, "reopen")
	})
}

// Lock makes a submitted month final.
func Lock(ctx context.Context, store *database.Store, actor access.Actor, userID uuid.UUID, month yearmonth.Month) (api.MonthStatement, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.MonthStatement, error) {
		record, err := getSubmittedAsManager(ctx, tx, userID, month)
		if err != nil {
			return record, err
		}
		locked, err := lockStatements(ctx, tx, month, []api.MonthStatement{record})
		if err != nil {
			return record, err
		}
		return locked[0], nil
	})
}

// LockAllSubmitted is Lock for every submitted statement of month, with one mail per manager. A nil userIDs means all staff.
func LockAllSubmitted(
	ctx context.Context, store *database.Store, actor access.Actor, month yearmonth.Month, userIDs *[]uuid.UUID,
) (api.MonthStatementList, error) {
	if err := actor.RequireManager(); err != nil {
		return api.MonthStatementList{}, err
	}
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.MonthStatementList, error) {
		rows, err := tx.ListReadableMonthStatements(ctx, actor.ID, month.String())
		if err != nil {
			return api.MonthStatementList{}, fmt.Errorf("list statements of %s: %w", month, err)
		}
		var submitted []api.MonthStatement
		for _, record := range api.MapSlice(rows, convertRow) {
			if record.Status == api.StatementStatusSubmitted && (userIDs == nil || slices.Contains(*userIDs, record.UserID)) {
				submitted = append(submitted, record)
			}
		}
		locked, err := lockStatements(ctx, tx, month, submitted)
		return api.MonthStatementList{Items: locked}, err
	})
}

func lockStatements(ctx context.Context, tx *database.Tx, month yearmonth.Month, records []api.MonthStatement) ([]api.MonthStatement, error) {
	if !month.HasEnded(tx.Actor.GetDay(tx.Now)) {
		return nil, problem.Conflict("month_not_ended", "month %s has not ended", month)
	}
	locked := []api.MonthStatement{}
	for _, record := range records {
		record.Status, record.LockedBy, record.LockedAt = api.StatementStatusLocked, &tx.Actor.ID, &tx.Now
		saved, err := saveStatement(ctx, tx, record, "lock")
		if err != nil {
			return nil, err
		}
		locked = append(locked, saved)
	}
	if len(locked) == 0 {
		return locked, nil
	}
	return locked, enqueueCheckpointMails(ctx, tx, month)
}

func getSubmittedAsManager(ctx context.Context, tx *database.Tx, userID uuid.UUID, month yearmonth.Month) (api.MonthStatement, error) {
	record, err := getStatement(ctx, tx.Queries, tx.Actor, userID, month)
	if err != nil {
		return record, err
	}
	if err := tx.Actor.RequireManager(); err != nil {
		return record, err
	}
	return record, requireStatus(record, api.StatementStatusSubmitted)
}

func requireStatus(record api.MonthStatement, expected api.StatementStatus) error {
	if record.Status != expected {
		return problem.Conflict("invalid_status_transition", "statement %s is %s; expected %s", record.ID, record.Status, expected)
	}
	return nil
}

// saveStatement returns the stored statement, whose total is the sum of its entries.
func saveStatement(ctx context.Context, tx *database.Tx, record api.MonthStatement, action string) (api.MonthStatement, error) {
	err := tx.UpsertStatement(ctx, queries.UpsertStatementParams{
		ID:           record.ID,
		OrgID:        tx.Actor.OrgID,
		UserID:       record.UserID,
		Month:        record.Month,
		Status:       string(record.Status),
		SubmittedBy:  record.SubmittedBy,
		SubmittedAt:  record.SubmittedAt,
		LockedBy:     record.LockedBy,
		LockedAt:     record.LockedAt,
		ReopenReason: record.ReopenReason,
	})
	if err != nil {
		return record, fmt.Errorf("%s statement %s of user %s: %w", action, record.Month, record.UserID, err)
	}
	row, err := tx.GetReadableStatement(ctx, tx.Actor.ID, record.UserID, record.Month)
	if err != nil {
		return record, fmt.Errorf("get statement %s: %w", record.ID, err)
	}
	return convertRow(row), audit.Append(ctx, tx, api.EntityMonthStatement, record.ID, action)
}
