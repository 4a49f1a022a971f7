package statement

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/timeentry"
	"fallbuch/server/internal/yearmonth"
)

// GetDetail returns a statement with its entries and findings.
func GetDetail(ctx context.Context, store *database.Store, actor access.Actor, userID uuid.UUID, month yearmonth.Month) (api.StatementDetail, error) {
	return database.ReadSnapshot(ctx, store, func(q *queries.Queries) (api.StatementDetail, error) {
		record, err := getStatement(ctx, q, actor, userID, month)
		if err != nil {
			return api.StatementDetail{}, err
		}
		entries, err := q.ListStatementEntries(ctx, actor.ID, []uuid.UUID{userID}, month.String())
		if err != nil {
			return api.StatementDetail{}, fmt.Errorf("list entries of user %s in %s: %w", userID, month, err)
		}
		check := monthCheck{q: q, actor: actor, now: store.Now(), userID: userID, month: month, entries: entries}
		findings, err := check.listFindings(ctx)
		totals := sumEntries(entries)
		return api.StatementDetail{
			ID:              record.ID,
			UserID:          record.UserID,
			Month:           record.Month,
			Status:          record.Status,
			SubmittedBy:     record.SubmittedBy,
			SubmittedAt:     record.SubmittedAt,
			LockedBy:        record.LockedBy,
			LockedAt:        record.LockedAt,
			ReopenReason:    record.ReopenReason,
			TotalMinutes:    totals.workedMinutes,
			BillableMinutes: totals.billableMinutes,
			Entries:         api.MapSlice(entries, timeentry.ConvertRow),
			Findings:        findings,
		}, err
	})
}

// GetOverview returns the statement of every active user, and of every former one who has hours or a stored statement.
func GetOverview(ctx context.Context, store *database.Store, actor access.Actor, month yearmonth.Month) (api.MonthStatementList, error) {
	if err := actor.RequireManager(); err != nil {
		return api.MonthStatementList{}, err
	}
	return database.ReadSnapshot(ctx, store, func(q *queries.Queries) (api.MonthStatementList, error) {
		overview := api.MonthStatementList{Items: []api.MonthStatement{}}
		storedByUser, err := loadStoredByUser(ctx, q, actor, month)
		if err != nil {
			return overview, err
		}
		totals, err := q.ListStatementTotals(ctx, month.String(), actor.ID, actor.OrgID)
		if err != nil {
			return overview, fmt.Errorf("list totals of %s: %w", month, err)
		}
		for _, total := range totals {
			record, isStored := storedByUser[total.UserID]
			if !isStored {
				record = newOpenStatement(total.UserID, month)
				record.TotalMinutes = total.TotalMinutes
			}
			if isStored || total.Active || total.TotalMinutes > 0 {
				overview.Items = append(overview.Items, record)
			}
		}
		return overview, nil
	})
}

func loadStoredByUser(ctx context.Context, q *queries.Queries, actor access.Actor, month yearmonth.Month) (map[uuid.UUID]api.MonthStatement, error) {
	rows, err := q.ListReadableMonthStatements(ctx, actor.ID, month.String())
	if err != nil {
		return nil, fmt.Errorf("list statements of %s: %w", month, err)
	}
	storedByUser := map[uuid.UUID]api.MonthStatement{}
	for _, row := range rows {
		storedByUser[row.UserID] = convertRow(row)
	}
	return storedByUser, nil
}

// getStatement answers 404 unless actor reads the user's statements. A statement that is not stored has no total.
func getStatement(ctx context.Context, q *queries.Queries, actor access.Actor, userID uuid.UUID, month yearmonth.Month) (api.MonthStatement, error) {
	if _, err := q.GetStatementOwner(ctx, actor.ID, userID); err != nil {
		return api.MonthStatement{}, problem.WrapLookup(err, "statement of user", userID)
	}
	row, err := q.GetReadableStatement(ctx, actor.ID, userID, month.String())
	if database.IsNoRows(err) {
		return newOpenStatement(userID, month), nil
	}
	if err != nil {
		return api.MonthStatement{}, fmt.Errorf("get statement %s of user %s: %w", month, userID, err)
	}
	return convertRow(row), nil
}

// newOpenStatement derives the id, so that a statement has the same id before and after it is stored.
func newOpenStatement(userID uuid.UUID, month yearmonth.Month) api.MonthStatement {
	return api.MonthStatement{
		ID: uuid.NewSHA1(userID, []byte(month.String())), UserID: userID, Month: month.String(), Status: api.StatementStatusOpen,
	}
}

type entryTotals struct {
	workedMinutes   int
	billableMinutes int
}

func sumEntries(entries []queries.ReadableTimeEntry) entryTotals {
	var totals entryTotals
	for _, entry := range entries {
		totals.workedMinutes += entry.WorkedMinutes
		totals.billableMinutes += entry.BillableMinutes
	}
	return totals
}

func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.MonthStatement, error) {
	rows, err := q.ListReadableStatements(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertRow), err
}

func convertRow(row queries.ReadableMonthStatement) api.MonthStatement {
	return api.MonthStatement{
		ID:           row.ID,
		UserID:       row.UserID,
		Month:        row.Month,
		TotalMinutes: row.TotalMinutes,
		Status:       api.StatementStatus(row.Status),
		SubmittedBy:  row.SubmittedBy,
		SubmittedAt:  row.SubmittedAt,
		LockedBy:     row.LockedBy,
		LockedAt:     row.LockedAt,
		ReopenReason: row.ReopenReason,
	}
}
