package servicerecord

import (
	"slices"
	"time"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
)

func (s *source) buildRecord(client queries.ListServiceRecordClientsRow) api.ServiceRecord {
	record := api.ServiceRecord{
		ClientID:        client.ID,
		ClientName:      client.FirstName + " " + client.LastName,
		FileNumber:      client.FileNumber,
		BirthDate:       api.ToDate(client.BirthDate),
		Month:           s.month.String(),
		ProviderName:    s.provider.Name,
		ProviderAddress: formatAddress(s.provider),
		Provisional:     s.isProvisional(client),
		Sections:        s.buildSections(client),
	}
	for _, section := range record.Sections {
		record.WorkedMinutes += section.WorkedMinutes
		record.BillableMinutes += section.BillableMinutes
		record.OverQuotaMinutes += section.OverQuotaMinutes
	}
	return record
}

// isProvisional also counts the earlier months that used the same quota period, because they decide what is over the quota.
func (s *source) isProvisional(client queries.ListServiceRecordClientsRow) bool {
	hasUnlockedEntry := slices.ContainsFunc(s.entriesByClient[client.ID], func(entry queries.ListServiceRecordEntriesRow) bool {
		return !entry.IsLocked
	})
	hasUnlockedUsage := slices.ContainsFunc(s.quotasByClient[client.ID], func(quota queries.ReadableServiceQuota) bool {
		usage, isUsed := s.earlierByQuota[quota.ID]
		return isUsed && !usage.IsLocked
	})
	return !s.hasMonthEnded || hasUnlockedEntry || hasUnlockedUsage
}

func (s *source) buildSections(client queries.ListServiceRecordClientsRow) []api.ServiceRecordSection {
	sections := api.MapSlice(s.quotasByClient[client.ID], s.startQuotaSection)
	uncovered := api.ServiceRecordSection{Entries: []api.ServiceRecordEntry{}, Periods: []api.ServiceRecordPeriod{}}
	for _, row := range s.entriesByClient[client.ID] {
		if row.EndAt == nil {
			continue
		}
		section := &uncovered
		if index := slices.IndexFunc(sections, func(candidate api.ServiceRecordSection) bool {
			return containsDay(candidate.Quota.ValidFrom, candidate.Quota.ValidUntil, row.Day)
		}); index >= 0 {
			section = &sections[index]
		}
		addEntry(section, s.buildEntry(row))
	}
	if len(uncovered.Entries) > 0 || len(sections) == 0 {
		sections = append(sections, uncovered)
	}
	return sections
}

func (s *source) startQuotaSection(quota queries.ReadableServiceQuota) api.ServiceRecordSection {
	periods := listPeriods(quota, s.month)
	periods[0].EarlierMinutes = s.earlierByQuota[quota.ID].BillableMinutes
	periods[0].RemainingMinutes = max(0, quota.QuotaMinutes-periods[0].EarlierMinutes)
	return api.ServiceRecordSection{
		Entries: []api.ServiceRecordEntry{},
		Periods: periods,
		Quota: &api.ServiceRecordQuota{
			ID:              quota.ID,
			PayerName:       quota.PayerName,
			PayerReference:  quota.PayerReference,
			LegalBasis:      quota.LegalBasis,
			ValidFrom:       api.ToDate(quota.ValidFrom),
			ValidUntil:      api.ToDate(quota.ValidUntil),
			QuotaMinutes:    quota.QuotaMinutes,
			QuotaPeriod:     api.QuotaPeriod(quota.QuotaPeriod),
			RoundingMinutes: quota.RoundingMinutes,
		},
	}
}

// addEntry takes entries in the order of their start, so the latest ones are over the quota.
func addEntry(section *api.ServiceRecordSection, entry api.ServiceRecordEntry) {
	for index := range section.Periods {
		if period := &section.Periods[index]; containsDay(period.From, period.Until, entry.Date.Time) {
			entry.OverQuotaMinutes = max(0, entry.BillableMinutes-period.RemainingMinutes)
			period.RemainingMinutes = max(0, period.RemainingMinutes-entry.BillableMinutes)
			period.BillableMinutes += entry.BillableMinutes
			period.OverQuotaMinutes += entry.OverQuotaMinutes
		}
	}
	section.Entries = append(section.Entries, entry)
	section.WorkedMinutes += entry.WorkedMinutes
	section.BillableMinutes += entry.BillableMinutes
	section.OverQuotaMinutes += entry.OverQuotaMinutes
}

func (s *source) buildEntry(row queries.ListServiceRecordEntriesRow) api.ServiceRecordEntry {
	entry := api.ServiceRecordEntry{
		TimeEntryID:     row.ID,
		UserID:          row.UserID,
		WorkerName:      row.WorkerName,
		Date:            api.ToDate(row.Day),
		Start:           row.StartAt,
		End:             *row.EndAt,
		BreakMin:        row.BreakMin,
		Activity:        api.Activity(row.Activity),
		WorkedMinutes:   row.WorkedMinutes,
		BillableMinutes: row.BillableMinutes,
		Signatures:      []api.ServiceRecordSignature{},
	}
	if row.DocID != nil && len(s.signaturesByDoc[*row.DocID]) > 0 {
		s.addSignatures(&entry, s.signaturesByDoc[*row.DocID])
	}
	return entry
}

// addSignatures adds the signatures that confirm the times of the newest signed version.
func (s *source) addSignatures(entry *api.ServiceRecordEntry, rows []queries.ListServiceRecordSignaturesRow) {
	newest := rows[0]
	for _, row := range rows {
		hasSameEnd := api.GetValueOr(row.EndedAt, time.Time{}).Equal(api.GetValueOr(newest.EndedAt, time.Time{}))
		if row.OccurredAt.Equal(newest.OccurredAt) && hasSameEnd {
			entry.Signatures = append(entry.Signatures, api.ServiceRecordSignature{
				SignerName: row.SignerName, SignerRole: api.SignerRole(row.SignerRole), SvgPath: row.SvgPath,
			})
		}
	}
	entry.SignedStart, entry.SignedEnd = &newest.OccurredAt, newest.EndedAt

	// A visit across midnight is booked in parts, so each part is compared with its own day's share.
	expectedStart := getLater(newest.OccurredAt.Truncate(time.Minute), s.actor.GetDayStart(entry.Date.Time))
	expectedEnd := getEarlier(api.GetValueOr(newest.EndedAt, entry.End).Truncate(time.Minute), s.actor.GetDayStart(entry.Date.AddDate(0, 0, 1)))
	entry.SignedTimesDiffer = !entry.Start.Equal(expectedStart) || !entry.End.Equal(expectedEnd)
}
