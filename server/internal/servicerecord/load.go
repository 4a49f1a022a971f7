// Package servicerecord builds the Leistungsnachweis: what was done for one client in one month,
// set against the quotas. It reads no documentation text, notes, concerns or participants.
package servicerecord

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/yearmonth"
)

// source holds the rows from which the records of one month are built.
type source struct {
	actor           access.Actor
	month           yearmonth.Month
	hasMonthEnded   bool
	provider        queries.Organisation
	quotasByClient  map[uuid.UUID][]queries.ReadableServiceQuota
	entriesByClient map[uuid.UUID][]queries.ListServiceRecordEntriesRow
	earlierByQuota  map[uuid.UUID]queries.ListServiceRecordEarlierUsageRow
	signaturesByDoc map[uuid.UUID][]queries.ListServiceRecordSignaturesRow
}

// List returns the records of those clientIDs that actor reads, by file number. Run it on one snapshot.
func List(
	ctx context.Context, q *queries.Queries, actor access.Actor, now time.Time, month yearmonth.Month, clientIDs []uuid.UUID,
) ([]api.ServiceRecord, error) {
	clients, err := q.ListServiceRecordClients(ctx, actor.ID, clientIDs)
	if err != nil {
		return nil, fmt.Errorf("list clients of service records for %s: %w", month, err)
	}
	s := source{actor: actor, month: month, hasMonthEnded: month.HasEnded(actor.GetDay(now))}
	if s.provider, err = q.GetOrganisation(ctx, actor.OrgID); err != nil {
		return nil, fmt.Errorf("get organisation %s: %w", actor.OrgID, err)
	}
	if err := s.loadQuotas(ctx, q, clientIDs); err != nil {
		return nil, fmt.Errorf("load quotas of service records for %s: %w", month, err)
	}
	if err := s.loadEntries(ctx, q, clientIDs); err != nil {
		return nil, fmt.Errorf("load entries of service records for %s: %w", month, err)
	}
	return api.MapSlice(clients, s.buildRecord), nil
}

func (s *source) loadQuotas(ctx context.Context, q *queries.Queries, clientIDs []uuid.UUID) error {
	quotas, err := q.ListServiceRecordQuotas(ctx, queries.ListServiceRecordQuotasParams{
		ReaderID: s.actor.ID, ClientIds: clientIDs, FirstDay: s.month.FirstDay, LastDay: s.month.LastDay,
	})
	if err != nil {
		return err
	}
	s.quotasByClient = groupBy(quotas, func(quota queries.ReadableServiceQuota) uuid.UUID { return quota.ClientID })

	quotaIDs := api.MapSlice(quotas, func(quota queries.ReadableServiceQuota) uuid.UUID { return quota.ID })
	usageRows, err := q.ListServiceRecordEarlierUsage(ctx, s.month.FirstDay, quotaIDs)
	s.earlierByQuota = map[uuid.UUID]queries.ListServiceRecordEarlierUsageRow{}
	for _, usage := range usageRows {
		s.earlierByQuota[usage.QuotaID] = usage
	}
	return err
}

func (s *source) loadEntries(ctx context.Context, q *queries.Queries, clientIDs []uuid.UUID) error {
	entries, err := q.ListServiceRecordEntries(ctx, queries.ListServiceRecordEntriesParams{
		ReaderID: s.actor.ID, ClientIds: clientIDs, FirstDay: s.month.FirstDay, LastDay: s.month.LastDay,
	})
	if err != nil {
		return err
	}
	s.entriesByClient = groupBy(entries, func(entry queries.ListServiceRecordEntriesRow) uuid.UUID { return entry.ClientID })

	var docIDs []uuid.UUID
	for _, entry := range entries {
		if entry.DocID != nil {
			docIDs = append(docIDs, *entry.DocID)
		}
	}
	signatures, err := q.ListServiceRecordSignatures(ctx, docIDs, s.actor.ID)
	s.signaturesByDoc = groupBy(signatures, func(row queries.ListServiceRecordSignaturesRow) uuid.UUID { return row.OriginalID })
	return err
}

func groupBy[Row any](rows []Row, getKey func(Row) uuid.UUID) map[uuid.UUID][]Row {
	groups := map[uuid.UUID][]Row{}
	for _, row := range rows {
		groups[getKey(row)] = append(groups[getKey(row)], row)
	}
	return groups
}

func formatAddress(provider queries.Organisation) *string {
	town := strings.TrimSpace(api.GetValueOr(provider.Postcode, "") + " " + api.GetValueOr(provider.Town, ""))
	address := strings.Trim(api.GetValueOr(provider.Street, "")+", "+town, ", ")
	if address == "" {
		return nil
	}
	return &address
}
