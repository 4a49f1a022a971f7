package statement_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

const march = "2027-03"

var reopenInput = api.ReopenStatementInput{Reason: "Der 31. März fehlt."}

func startTimer(input *api.TimeEntryInput) {
	input.End, input.Source = nil, api.TimeEntrySourceTimer
}

func putMarchEntry(b apitest.Billing) apitest.Response {
	return b.Worker.Put("/time-entries/"+uuid.NewString(), b.NewEntryInput("2027-03-31 15:00", 30))
}

func TestLock_RejectsLaterEntryAndIsFinal(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateEntry("2027-03-10 09:00", 50)

	locked := b.LockMonth(march)

	assert.Equal(t, &b.Manager.ID, locked.LockedBy)
	assert.Equal(t, 50, locked.TotalMinutes)
	assert.Equal(t, []string{"submit", "lock"}, b.ListAuditActions(locked.ID))
	assert.Equal(t, "statement_not_open", putMarchEntry(b).GetProblemCode())
	b.Manager.Post(b.Worker.GetStatementPath(march)+"/reopen", reopenInput).RequireProblem(http.StatusConflict, "invalid_status_transition")
	b.Manager.Post(b.Worker.GetStatementPath(march)+"/submit", nil).RequireProblem(http.StatusConflict, "invalid_status_transition")
}

func TestLock_RejectsOpenStatement(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)

	b.Manager.Post(b.Worker.GetStatementPath(march)+"/lock", nil).RequireProblem(http.StatusConflict, "invalid_status_transition")
}

func TestLock_WaitsForTheEndOfTheMonthInTheOrganisationsTimeZone(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.SetNow(apitest.ParseBerlinTime("2027-03-20 10:00"))
	b.SubmitMonth(march)
	path := b.Worker.GetStatementPath(march) + "/lock"

	b.Manager.Post(path, nil).RequireProblem(http.StatusConflict, "month_not_ended")
	b.SetNow(apitest.ParseBerlinTime("2027-03-31 23:59"))
	b.Manager.Post(path, nil).RequireProblem(http.StatusConflict, "month_not_ended")
	b.SetNow(apitest.ParseBerlinTime("2027-04-01 00:00"))
	b.Manager.Post(path, nil).RequireSuccess()
}

func TestReopen_AcceptsTheEntryThatWasRejected(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.SubmitMonth(march)
	require.Equal(t, "statement_not_open", putMarchEntry(b).GetProblemCode())

	b.Manager.Post(b.Worker.GetStatementPath(march)+"/reopen", reopenInput).RequireSuccess()
	putMarchEntry(b).RequireSuccess()

	synced := apitest.ListSynced[api.MonthStatement](b.Worker.Pull(""), api.EntityMonthStatement)
	require.Len(t, synced, 1)
	assert.Equal(t, 30, synced[0].TotalMinutes)
	assert.Equal(t, &reopenInput.Reason, synced[0].ReopenReason)
}

func TestReopen_AlertsOwnerUntilTheNextSubmission(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.SubmitMonth(march)

	b.Manager.Post(b.Worker.GetStatementPath(march)+"/reopen", reopenInput).RequireSuccess()
	assert.Equal(t, []api.AlertKind{api.AlertKindStatementReopened}, b.Worker.ListAlertKinds())

	assert.Nil(t, b.SubmitMonth(march).ReopenReason)
	assert.Empty(t, b.Worker.ListAlertKinds())
}

func TestSubmit_RejectsEveryMonthThatTheTimerRunsIn(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	timer := b.CreateEntry("2027-03-31 22:30", 0, startTimer)

	for _, month := range []string{march, "2027-04"} {
		refusal := b.Worker.Post(b.Worker.GetStatementPath(month)+"/submit", nil).RequireProblem(http.StatusConflict, "timer_running")
		assert.Equal(t, &timer.ID, refusal.ConflictingID)
	}
	b.SubmitMonth("2027-02")
}

func TestSubmit_IncludesOrRefusesConcurrentEntry(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	var group sync.WaitGroup
	var entryResponse apitest.Response

	group.Go(func() { entryResponse = putMarchEntry(b) })
	submitted := b.SubmitMonth(march)
	group.Wait()

	expectedMinutesByCode := map[string]int{"": 30, "statement_not_open": 0}
	require.Contains(t, expectedMinutesByCode, entryResponse.GetProblemCode())
	assert.Equal(t, expectedMinutesByCode[entryResponse.GetProblemCode()], submitted.TotalMinutes)
}

func TestSubmit_LetsManagerSubmitForColleague(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)

	submitted := apitest.Decode[api.MonthStatement](b.Manager.Post(b.Worker.GetStatementPath(march)+"/submit", nil))

	assert.Equal(t, b.Worker.ID, submitted.UserID)
	assert.Equal(t, &b.Manager.ID, submitted.SubmittedBy)
}

func TestStatement_IsHiddenFromEveryoneButOwnerAndManagers(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.SubmitMonth(march)
	path := b.Worker.GetStatementPath(march)

	for _, outsider := range []apitest.Caller{b.CreateUser(api.RoleCaseworker), b.CreateUser(api.RoleCoordinator), b.CreateBilling().Manager} {
		outsider.Get(path).RequireProblem(http.StatusNotFound, "not_found")
		outsider.Post(path+"/submit", nil).RequireProblem(http.StatusNotFound, "not_found")
		outsider.Post(path+"/lock", nil).RequireProblem(http.StatusNotFound, "not_found")
		outsider.Get("/time-entry-exports/2027-03?userId="+b.Worker.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
		assert.Empty(t, apitest.ListSynced[api.MonthStatement](outsider.Pull(""), api.EntityMonthStatement))
	}
}

func TestManagerOperations_RejectCoordinator(t *testing.T) {
	t.Parallel()
	coordinator := apitest.NewBilling(t).CreateUser(api.RoleCoordinator)

	for _, response := range []apitest.Response{
		coordinator.Post(coordinator.GetStatementPath(march)+"/lock", nil),
		coordinator.Post(coordinator.GetStatementPath(march)+"/reopen", reopenInput),
		coordinator.Post("/statements/lock", api.LockStatementsInput{Month: march}),
		coordinator.Get("/statements?month=2027-03"),
		coordinator.Get("/time-entry-exports/2027-03"),
		coordinator.Get("/service-records/2027-03"),
		coordinator.Get("/service-records/2027-03/archive"),
	} {
		response.RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestLockAllSubmitted_LeavesOpenStatements(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateEntry("2027-03-10 09:00", 50)
	colleague := b.CreateUser(api.RoleCaseworker)
	for _, user := range []apitest.Caller{colleague, b.Manager} {
		user.Post(user.GetStatementPath(march)+"/submit", nil).RequireSuccess()
	}

	b.Manager.Post("/statements/lock", api.LockStatementsInput{Month: march}).RequireSuccess()

	statusByUser := map[uuid.UUID]api.StatementStatus{}
	for _, statement := range apitest.Decode[api.MonthStatementList](b.Manager.Get("/statements?month=2027-03")).Items {
		statusByUser[statement.UserID] = statement.Status
	}
	assert.Equal(t, map[uuid.UUID]api.StatementStatus{b.Worker.ID: "open", colleague.ID: "locked", b.Manager.ID: "locked"}, statusByUser)
}

func TestLockAllSubmitted_SkipsStatementThatTheManagerHasNotSeen(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.SubmitMonth(march)

	b.Manager.Post("/statements/lock", api.LockStatementsInput{Month: march, UserIds: &[]uuid.UUID{b.Manager.ID}}).RequireSuccess()

	assert.Equal(t, api.StatementStatusSubmitted, b.GetStatement(march).Status)
}

func TestOverview_ListsFormerStaffOnlyWithHours(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateEntry("2027-03-10 09:00", 50)
	for _, user := range []apitest.Caller{b.Worker, b.CreateUser(api.RoleCaseworker)} {
		b.UpdateUser(user, func(input *api.UserInput) { input.Active = false })
	}

	minutesByUser := map[uuid.UUID]int{}
	for _, statement := range apitest.Decode[api.MonthStatementList](b.Manager.Get("/statements?month=2027-03")).Items {
		minutesByUser[statement.UserID] = statement.TotalMinutes
	}

	assert.Equal(t, map[uuid.UUID]int{b.Worker.ID: 50, b.Manager.ID: 0}, minutesByUser)
}
