package statement_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/audit"
)

const reminderJob = "remind_of_open_statements"

func TestLock_MailsCheckpointToManagers(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.UpdateUser(b.Manager, func(input *api.UserInput) { input.Email = new("leitung@example.org") })
	b.UpdateUser(b.Worker, func(input *api.UserInput) { input.Email = new("fachkraft@example.org") })

	b.LockMonth(march)

	checkpoint, err := audit.GetCheckpoint(t.Context(), b.Store.Queries, b.ID)
	require.NoError(t, err)
	messages := b.RunQueuedJobs()
	require.Len(t, messages, 1)
	assert.Equal(t, "leitung@example.org", messages[0].To)
	assert.Contains(t, messages[0].Body, "--checkpoint "+checkpoint.String())
}

func TestReminder_AlertsOnceAndOnlyUsersWithEntries(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateEntry("2027-03-10 09:00", 50)

	b.RunPeriodicJob(reminderJob)
	b.RunPeriodicJob(reminderJob)

	assert.Equal(t, []api.AlertKind{api.AlertKindStatementDue}, b.Worker.ListAlertKinds())
	assert.Empty(t, b.Manager.ListAlertKinds())
}

func TestReminder_EndsWithSubmission(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateEntry("2027-03-10 09:00", 50)
	b.RunPeriodicJob(reminderJob)

	b.SubmitMonth(march)
	b.RunPeriodicJob(reminderJob)

	assert.Empty(t, b.Worker.ListAlertKinds())
}

func TestReminder_IsNotSentAtNight(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateEntry("2027-03-10 09:00", 50)
	b.SetNow(apitest.ParseBerlinTime("2027-04-03 00:30"))

	b.RunPeriodicJob(reminderJob)

	assert.Empty(t, b.Worker.ListAlertKinds())
}

func TestMonthEnd_LeavesTheAuditChainIntact(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateEntry("2027-03-10 09:00", 50)
	b.RunPeriodicJob(reminderJob)
	b.SubmitMonth(march)
	b.Manager.Post(b.Worker.GetStatementPath(march)+"/reopen", reopenInput).RequireSuccess()
	putMarchEntry(b).RequireSuccess()
	b.LockMonth(march)
	b.CreateQuota()
	b.Manager.Get("/service-records/2027-03/archive").RequireSuccess()

	report, err := audit.Verify(t.Context(), b.Store, b.ID, nil)

	require.NoError(t, err)
	assert.Empty(t, report.Findings)
}
