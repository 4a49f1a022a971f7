package servicerecord

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/yearmonth"
)

// Get returns one client's record. Like opening the client, it is audited for a user who is not assigned.
func Get(ctx context.Context, store *database.Store, actor access.Actor, clientID uuid.UUID, month yearmonth.Month) (api.ServiceRecord, error) {
	if _, err := client.Open(ctx, store, actor, clientID); err != nil {
		return api.ServiceRecord{}, err
	}
	return loadRecord(ctx, store, actor, clientID, month)
}

// ListSummaries returns the totals of every record that ExportArchive would contain.
func ListSummaries(ctx context.Context, store *database.Store, actor access.Actor, month yearmonth.Month) (api.ServiceRecordSummaryList, error) {
	records, err := loadMonthRecords(ctx, store, actor, month)
	return api.ServiceRecordSummaryList{Items: api.MapSlice(records, summariseRecord), EstimatedArchiveBytes: estimateArchiveBytes(records)}, err
}

func loadRecord(ctx context.Context, store *database.Store, actor access.Actor, clientID uuid.UUID, month yearmonth.Month) (api.ServiceRecord, error) {
	records, err := database.ReadSnapshot(ctx, store, func(q *queries.Queries) ([]api.ServiceRecord, error) {
		return List(ctx, q, actor, store.Now(), month, []uuid.UUID{clientID})
	})
	if err != nil {
		return api.ServiceRecord{}, err
	}
	if len(records) == 0 {
		return api.ServiceRecord{}, problem.NotFound("client", clientID)
	}
	return records[0], nil
}

func loadMonthRecords(ctx context.Context, store *database.Store, actor access.Actor, month yearmonth.Month) ([]api.ServiceRecord, error) {
	if err := actor.RequireManager(); err != nil {
		return nil, err
	}
	return database.ReadSnapshot(ctx, store, func(q *queries.Queries) ([]api.ServiceRecord, error) {
		clientIDs, err := q.ListServiceRecordClientIDs(ctx, actor.OrgID, month.String())
		if err != nil {
			return nil, fmt.Errorf("list clients with entries in %s: %w", month, err)
		}
		return List(ctx, q, actor, store.Now(), month, clientIDs)
	})
}

func summariseRecord(record api.ServiceRecord) api.ServiceRecordSummary {
	summary := api.ServiceRecordSummary{
		ClientID:         record.ClientID,
		ClientName:       record.ClientName,
		FileNumber:       record.FileNumber,
		Provisional:      record.Provisional,
		WorkedMinutes:    record.WorkedMinutes,
		BillableMinutes:  record.BillableMinutes,
		OverQuotaMinutes: record.OverQuotaMinutes,
	}
	for _, section := range record.Sections {
		if section.Quota == nil {
			summary.OutsideQuotaMinutes = section.WorkedMinutes
		}
	}
	return summary
}
