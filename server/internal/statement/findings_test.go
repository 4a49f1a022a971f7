package statement_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func listFindingKinds(b apitest.Billing) []string {
	return api.MapSlice(b.GetStatement(march).Findings, func(finding api.StatementFinding) string { return string(finding.Kind) })
}

func TestFindings_DisappearAsTheVisitIsDocumented(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateQuota()

	entry := b.CreateEntry("2027-03-10 09:00", 60)
	assert.Equal(t, []string{"documentation_missing"}, listFindingKinds(b))

	visit := b.CreateVisit(entry)
	assert.Equal(t, []string{"documentation_not_final", "signature_missing"}, listFindingKinds(b))

	b.Worker.CreateSignature(apitest.NewSignatureInput(visit.ID))
	assert.Equal(t, []string{"documentation_not_final"}, listFindingKinds(b))

	b.Worker.FinaliseDocumentation(visit.ID).RequireSuccess()
	assert.Empty(t, listFindingKinds(b))
}

func TestFindings_ListDocumentedVisitWithoutTimeEntry(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	visit := b.CreateVisit(api.TimeEntry{Start: apitest.ParseBerlinTime("2027-03-01 00:15")})

	findings := b.GetStatement(march).Findings

	require.Len(t, findings, 1)
	assert.Equal(t, api.StatementFindingKindTimeEntryMissing, findings[0].Kind)
	assert.Equal(t, &visit.ID, findings[0].DocID)
}

func TestFindings_FlagTimeOverAndOutsideQuotaWithoutRefusingSubmit(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateQuota(func(input *api.ServiceQuotaInput) {
		input.QuotaMinutes, input.ValidUntil, input.BillableActivities = 45, apitest.ParseDate("2027-03-15"), &[]api.Activity{api.ActivityTravel}
	})
	for _, start := range []string{"2027-03-10 09:00", "2027-03-16 09:00"} {
		b.CreateEntry(start, 60, func(input *api.TimeEntryInput) { input.Activity = new(api.ActivityTravel) })
	}

	assert.Equal(t, []string{"over_quota", "outside_quota"}, listFindingKinds(b))
	assert.Equal(t, new(15), b.GetStatement(march).Findings[0].Minutes)
	assert.Equal(t, 120, b.SubmitMonth(march).TotalMinutes)
}

func TestFindings_ListRunningTimer(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)

	b.CreateEntry("2027-03-31 22:30", 0, startTimer)

	assert.Equal(t, []string{"timer_running"}, listFindingKinds(b))
}
