package statement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/download"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/spreadsheet"
	"fallbuch/server/internal/yearmonth"
)

// ExportCSV returns the finished entries of month. A nil userID means all staff.
func ExportCSV(ctx context.Context, store *database.Store, actor access.Actor, month yearmonth.Month, userID *uuid.UUID) (download.File, error) {
	rows, err := prepareExport(ctx, store, actor, month, userID)
	if err != nil {
		return download.File{}, err
	}
	content, err := spreadsheet.RenderCSV(buildEntrySheet(rows, actor.Location))
	return download.NewFile(fmt.Sprintf("Zeiten_%s.csv", month), spreadsheet.CSVContentType, content), err
}

// ExportXLSX is ExportCSV with two more tabs: the totals per user and per client.
func ExportXLSX(ctx context.Context, store *database.Store, actor access.Actor, month yearmonth.Month, userID *uuid.UUID) (download.File, error) {
	rows, err := prepareExport(ctx, store, actor, month, userID)
	if err != nil {
		return download.File{}, err
	}
	content, err := spreadsheet.RenderXLSX(buildEntrySheet(rows, actor.Location), buildUserSheet(rows), buildClientSheet(rows))
	return download.NewFile(fmt.Sprintf("Zeiten_%s.xlsx", month), spreadsheet.XLSXContentType, content), err
}

// prepareExport checks access, loads the rows and audits the export.
func prepareExport(ctx context.Context, store *database.Store, actor access.Actor, month yearmonth.Month, userID *uuid.UUID) ([]exportRow, error) {
	entity, recordID := api.EntityOrganisation, actor.OrgID
	if userID != nil {
		entity, recordID = api.EntityUser, *userID
	} else if err := actor.RequireManager(); err != nil {
		return nil, err
	}
	rows, err := database.ReadSnapshot(ctx, store, func(q *queries.Queries) ([]exportRow, error) {
		return loadExportRows(ctx, q, actor, store.Now(), month, userID)
	})
	if err != nil {
		return nil, err
	}
	return rows, database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		return audit.Append(ctx, tx, entity, recordID, "export_time_entries")
	})
}

func loadExportRows(
	ctx context.Context, q *queries.Queries, actor access.Actor, now time.Time, month yearmonth.Month, userID *uuid.UUID,
) ([]exportRow, error) {
	owners, err := q.ListStatementOwners(ctx, month.String(), actor.ID, userID)
	if err != nil {
		return nil, fmt.Errorf("list statement owners: %w", err)
	}
	if len(owners) == 0 {
		return nil, problem.NotFound("statement of user", api.GetValueOr(userID, actor.ID))
	}
	ownerIDs := api.MapSlice(owners, func(owner queries.ListStatementOwnersRow) uuid.UUID { return owner.ID })
	entries, err := q.ListStatementEntries(ctx, actor.ID, ownerIDs, month.String())
	if err != nil {
		return nil, fmt.Errorf("list entries of %s: %w", month, err)
	}
	billedByID, err := loadBilledEntries(ctx, q, actor, now, month, entries)
	if err != nil {
		return nil, err
	}

	entriesByUser := map[uuid.UUID][]queries.ReadableTimeEntry{}
	for _, entry := range entries {
		if entry.EndAt != nil {
			entriesByUser[entry.UserID] = append(entriesByUser[entry.UserID], entry)
		}
	}
	var rows []exportRow
	for _, owner := range owners {
		for _, entry := range entriesByUser[owner.ID] {
			rows = append(rows, exportRow{owner: owner, entry: entry, billed: billedByID[entry.ID]})
		}
	}
	return rows, nil
}
