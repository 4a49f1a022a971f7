package servicerecord_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

const march = "2027-03"

func listMarchEntries(b apitest.Billing) []api.ServiceRecordEntry {
	return b.GetServiceRecord(march).Sections[0].Entries
}

func createSplitQuotas(b apitest.Billing) {
	b.CreateQuota(func(input *api.ServiceQuotaInput) { input.ValidUntil = apitest.ParseDate("2027-03-15") })
	b.CreateQuota(func(input *api.ServiceQuotaInput) { input.ValidFrom = apitest.ParseDate("2027-03-16") })
}

func TestRecord_GivesEachQuotaItsOwnSectionAndTotal(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	createSplitQuotas(b)
	b.CreateEntry("2027-03-15 23:00", 60)
	b.CreateEntry("2027-03-16 00:00", 45)

	sections := b.GetServiceRecord(march).Sections

	assert.Equal(t, []int{60, 45}, api.MapSlice(sections, func(section api.ServiceRecordSection) int { return section.BillableMinutes }))
}

func TestRecord_ListsTimeOutsideQuotasLast(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateQuota(func(input *api.ServiceQuotaInput) { input.ValidFrom = apitest.ParseDate("2027-03-16") })
	b.CreateEntry("2027-03-10 09:00", 45)

	sections := b.GetServiceRecord(march).Sections

	require.Len(t, sections, 2)
	assert.Nil(t, sections[1].Quota)
	assert.Equal(t, 45, sections[1].WorkedMinutes)
	assert.Zero(t, sections[1].BillableMinutes)
}

func TestRecord_CountsEarlierMonthsOfTheSamePeriodAgainstTheQuota(t *testing.T) {
	t.Parallel()
	// The week of 29 March ends on 4 April.
	for period, expectedOverMinutes := range map[api.QuotaPeriod]int{api.QuotaPeriodWeek: 20, api.QuotaPeriodMonth: 0, api.QuotaPeriodTotal: 50} {
		t.Run(string(period), func(t *testing.T) {
			t.Parallel()
			b := apitest.NewBilling(t)
			b.CreateQuota(func(input *api.ServiceQuotaInput) { input.QuotaPeriod, input.QuotaMinutes = period, 100 })
			b.CreateEntry("2027-03-28 09:00", 30)
			b.CreateEntry("2027-03-29 09:00", 60)
			b.CreateEntry("2027-04-01 09:00", 60)

			record := b.GetServiceRecord("2027-04")

			assert.Equal(t, 60, record.BillableMinutes)
			assert.Equal(t, expectedOverMinutes, record.OverQuotaMinutes)
		})
	}
}

func TestRecord_IsProvisionalUntilEveryWorkersStatementIsLocked(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	colleague := b
	colleague.Worker = b.CreateUser(api.RoleCaseworker)
	b.UpdateClient(b.Client, b.Worker, colleague.Worker)
	b.CreateEntry("2027-03-10 09:00", 60)
	colleague.CreateEntry("2027-03-11 09:00", 30)

	b.LockMonth(march)
	assert.True(t, b.GetServiceRecord(march).Provisional)

	colleague.LockMonth(march)
	assert.False(t, b.GetServiceRecord(march).Provisional)
	assert.Len(t, listMarchEntries(b), 2)
}

func TestRecord_IsProvisionalWhileEarlierUsageOfTotalQuotaIsUnlocked(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateQuota(func(input *api.ServiceQuotaInput) { input.QuotaPeriod = api.QuotaPeriodTotal })
	b.CreateEntry("2027-02-10 09:00", 60)
	b.CreateEntry("2027-03-10 09:00", 60)

	b.LockMonth(march)
	assert.True(t, b.GetServiceRecord(march).Provisional)

	b.LockMonth("2027-02")
	assert.False(t, b.GetServiceRecord(march).Provisional)
}

func TestRecord_ShowsSignatureOfTimerThatWasStoppedForSigning(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	input := b.NewEntryInput("2027-03-10 09:00", 60)
	input.Source = api.TimeEntrySourceTimer
	timer := b.CreateEntry("2027-03-10 09:00", 0, func(running *api.TimeEntryInput) { running.Source, running.End = input.Source, nil })
	input.Revision = &timer.Revision
	stopped := apitest.Decode[api.TimeEntry](b.Worker.Put("/time-entries/"+timer.ID.String(), input))
	signature := b.Worker.CreateSignature(apitest.NewSignatureInput(b.CreateVisit(stopped).ID))

	entry := listMarchEntries(b)[0]

	require.Len(t, entry.Signatures, 1)
	assert.Equal(t, signature.SvgPath, entry.Signatures[0].SvgPath)
	assert.False(t, entry.SignedTimesDiffer)
}

func TestRecord_FlagsEntryThatDiffersFromSignedTimes(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	entry := b.CreateEntry("2027-03-10 09:00", 90)
	visit := b.CreateVisit(entry, func(input *api.DocumentationInput) { input.EndedAt = new(entry.Start.Add(time.Hour)) })
	b.Worker.CreateSignature(apitest.NewSignatureInput(visit.ID))

	assert.True(t, listMarchEntries(b)[0].SignedTimesDiffer)
	assert.Equal(t, "09:00–10:00", b.Manager.GetCSV(b.GetServiceRecordPath(march))[0]["Abweichend unterschrieben"])
}

func TestRecord_AcceptsSignedVisitThatIsSplitAtMidnight(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	first, second := b.CreateEntry("2027-03-10 23:00", 60), b.CreateEntry("2027-03-11 00:00", 30)
	visit := b.CreateVisit(api.TimeEntry{Start: first.Start, End: second.End})
	b.Worker.CreateSignature(apitest.NewSignatureInput(visit.ID))

	entries := listMarchEntries(b)

	require.Len(t, entries, 2)
	for _, entry := range entries {
		assert.Len(t, entry.Signatures, 1)
		assert.False(t, entry.SignedTimesDiffer)
	}
}

func TestRecord_OmitsVoidedSignature(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	visit := b.CreateVisit(b.CreateEntry("2027-03-10 09:00", 60))
	b.Worker.CreateSignature(apitest.NewSignatureInput(visit.ID))
	changed := apitest.NewDocumentationInput(b.Client.ID)
	changed.OccurredAt, changed.EndedAt = visit.OccurredAt.Add(time.Minute), visit.EndedAt
	changed.Revision = new(b.Worker.GetDocumentation(visit.ID).Revision)

	b.Worker.Put("/documentation/"+visit.ID.String(), changed).RequireSuccess()

	assert.Empty(t, listMarchEntries(b)[0].Signatures)
}

func TestRecord_CarriesNoTextOfDocumentationOrNotes(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	const secret = "Geheimnis"
	entry := b.CreateEntry("2027-03-10 09:00", 60, func(input *api.TimeEntryInput) { input.Note = new(secret) })
	visit := b.CreateVisit(entry, func(input *api.DocumentationInput) {
		input.BodyHTML, input.Participants, input.ChildProtectionConcern, input.ConcernSummary = "<p>"+secret+"</p>", secret, new(true), new(secret)
	})
	b.Worker.CreateSignature(apitest.NewSignatureInput(visit.ID))

	for _, mediaType := range []string{"application/json", "text/csv"} {
		body := string(b.Worker.WithHeader("Accept", mediaType).Get(b.GetServiceRecordPath(march)).Body)
		assert.Contains(t, body, b.Client.FileNumber)
		assert.NotContains(t, body, secret)
	}
}

func TestRecord_IsHiddenFromThoseWhoDoNotReadTheClient(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)

	for _, outsider := range []apitest.Caller{b.CreateUser(api.RoleCaseworker), b.CreateBilling().Manager} {
		for _, mediaType := range []string{"application/json", "application/pdf", "text/csv"} {
			outsider.WithHeader("Accept", mediaType).Get(b.GetServiceRecordPath(march)).RequireProblem(http.StatusNotFound, "not_found")
		}
	}
	b.Manager.Get("/clients/"+uuid.NewString()+"/service-records/2027-13").RequireProblem(http.StatusUnprocessableEntity, "invalid_request")
}
