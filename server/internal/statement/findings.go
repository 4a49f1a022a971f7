package statement

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/servicerecord"
	"fallbuch/server/internal/yearmonth"
)

// monthCheck finds what a user should fix before submitting a month.
type monthCheck struct {
	q       *queries.Queries
	actor   access.Actor
	now     time.Time
	userID  uuid.UUID
	month   yearmonth.Month
	entries []queries.ReadableTimeEntry
}

// billedEntry is a time entry as its client's service record lists it.
type billedEntry struct {
	api.ServiceRecordEntry
	clientName string
	// quota is nil for an entry outside every quota.
	quota *api.ServiceRecordQuota
}

func (c monthCheck) listFindings(ctx context.Context) ([]api.StatementFinding, error) {
	timers, err := c.q.ListStatementTimers(ctx, c.userID, c.month.String(), yearmonth.FromDay(c.actor.GetDay(c.now)).String())
	if err != nil {
		return nil, fmt.Errorf("list timers of user %s: %w", c.userID, err)
	}
	documentation, err := c.listDocumentation(ctx)
	if err != nil {
		return nil, fmt.Errorf("list documentation of user %s in %s: %w", c.userID, c.month, err)
	}
	billedByID, err := loadBilledEntries(ctx, c.q, c.actor, c.now, c.month, c.entries)
	if err != nil {
		return nil, err
	}

	findings := []api.StatementFinding{}
	for _, timer := range timers {
		findings = append(findings, api.StatementFinding{
			Kind: api.StatementFindingKindTimerRunning, ClientID: api.GetValueOr(timer.ClientID, uuid.Nil), TimeEntryID: &timer.ID, Start: timer.StartAt,
		})
	}
	finalDocIDs := map[uuid.UUID]bool{}
	for _, entry := range documentation {
		finalDocIDs[entry.ID] = entry.Status == string(api.DocumentationStatusFinal)
		if !entry.HasTimeEntry && entry.Type != string(api.DocumentationTypeOther) {
			findings = append(findings, api.StatementFinding{
				Kind: api.StatementFindingKindTimeEntryMissing, ClientID: entry.ClientID, DocID: &entry.ID, Start: entry.OccurredAt, End: entry.EndedAt,
			})
		}
	}
	for _, entry := range c.entries {
		if billed, isReadable := billedByID[entry.ID]; isReadable {
			findings = append(findings, listEntryFindings(entry, billed, finalDocIDs)...)
		}
	}
	slices.SortStableFunc(findings, func(first, second api.StatementFinding) int { return first.Start.Compare(second.Start) })
	return findings, nil
}

func (c monthCheck) listDocumentation(ctx context.Context) ([]queries.ListStatementDocumentationRow, error) {
	var linkedIDs []uuid.UUID
	for _, entry := range c.entries {
		if entry.DocID != nil {
			linkedIDs = append(linkedIDs, *entry.DocID)
		}
	}
	return c.q.ListStatementDocumentation(ctx, queries.ListStatementDocumentationParams{
		ReaderID: c.actor.ID, AuthorID: c.userID, LinkedIds: linkedIDs,
		MonthStart: c.actor.GetDayStart(c.month.FirstDay), MonthEnd: c.actor.GetDayStart(c.month.Add(1).FirstDay),
	})
}

func listEntryFindings(entry queries.ReadableTimeEntry, billed billedEntry, finalDocIDs map[uuid.UUID]bool) []api.StatementFinding {
	var findings []api.StatementFinding
	addFinding := func(kind api.StatementFindingKind, minutes *int) {
		findings = append(findings, api.StatementFinding{
			Kind: kind, ClientID: *entry.ClientID, TimeEntryID: &entry.ID, DocID: entry.DocID, Start: entry.StartAt, End: entry.EndAt, Minutes: minutes,
		})
	}
	if billed.Activity == api.ActivityDirectContact {
		switch {
		case entry.DocID == nil:
			addFinding(api.StatementFindingKindDocumentationMissing, nil)
		case !finalDocIDs[*entry.DocID]:
			addFinding(api.StatementFindingKindDocumentationNotFinal, nil)
		}
		if entry.DocID != nil && len(billed.Signatures) == 0 {
			addFinding(api.StatementFindingKindSignatureMissing, nil)
		}
	}
	if billed.SignedTimesDiffer {
		addFinding(api.StatementFindingKindSignedTimesDiffer, nil)
	}
	if billed.OverQuotaMinutes > 0 {
		addFinding(api.StatementFindingKindOverQuota, &billed.OverQuotaMinutes)
	}
	if billed.quota == nil {
		addFinding(api.StatementFindingKindOutsideQuota, &billed.WorkedMinutes)
	}
	return findings
}

// loadBilledEntries covers the finished entries whose client actor reads.
func loadBilledEntries(
	ctx context.Context, q *queries.Queries, actor access.Actor, now time.Time, month yearmonth.Month, entries []queries.ReadableTimeEntry,
) (map[uuid.UUID]billedEntry, error) {
	var clientIDs []uuid.UUID
	isListed := map[uuid.UUID]bool{}
	for _, entry := range entries {
		if entry.ClientID != nil && !isListed[*entry.ClientID] {
			isListed[*entry.ClientID] = true
			clientIDs = append(clientIDs, *entry.ClientID)
		}
	}
	records, err := servicerecord.List(ctx, q, actor, now, month, clientIDs)
	billedByID := map[uuid.UUID]billedEntry{}
	for _, record := range records {
		for _, section := range record.Sections {
			for _, entry := range section.Entries {
				billedByID[entry.TimeEntryID] = billedEntry{ServiceRecordEntry: entry, clientName: record.ClientName, quota: section.Quota}
			}
		}
	}
	return billedByID, err
}
