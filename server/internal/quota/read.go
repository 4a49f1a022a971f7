package quota

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
)

// listByIDs includes the usage, because a coordinator's phone does not hold every client's entries.
func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.ServiceQuota, error) {
	rows, err := q.ListReadableQuotas(ctx, actor.ID, ids)
	if err != nil {
		return nil, fmt.Errorf("list quotas: %w", err)
	}
	usageRows, err := q.ListQuotaUsage(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list quota usage: %w", err)
	}
	usageByQuota := map[uuid.UUID][]queries.ListQuotaUsageRow{}
	for _, usage := range usageRows {
		usageByQuota[usage.QuotaID] = append(usageByQuota[usage.QuotaID], usage)
	}
	return api.MapSlice(rows, func(row queries.ReadableServiceQuota) api.ServiceQuota {
		return convertRow(row, usageByQuota[row.ID])
	}), nil
}

func convertRow(row queries.ReadableServiceQuota, usageRows []queries.ListQuotaUsageRow) api.ServiceQuota {
	record := api.ServiceQuota{
		ID:                 row.ID,
		ClientID:           row.ClientID,
		PayerName:          row.PayerName,
		PayerReference:     row.PayerReference,
		LegalBasis:         row.LegalBasis,
		ValidFrom:          api.ToDate(row.ValidFrom),
		ValidUntil:         api.ToDate(row.ValidUntil),
		QuotaMinutes:       row.QuotaMinutes,
		QuotaPeriod:        api.QuotaPeriod(row.QuotaPeriod),
		BillableActivities: api.MapSlice(row.BillableActivities, func(name string) api.Activity { return api.Activity(name) }),
		RoundingMinutes:    row.RoundingMinutes,
		UsedMinutesByMonth: map[string]int{},
		UsedMinutesByWeek:  map[string]int{},
	}
	for _, usage := range usageRows {
		record.UsedMinutesByMonth[usage.Month] += usage.UsedMinutes
		if usage.WeekStart != "" {
			record.UsedMinutesByWeek[usage.WeekStart] += usage.UsedMinutes
		}
	}
	return record
}
