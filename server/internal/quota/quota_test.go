package quota_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func listSyncedQuotas(page api.SyncPage) []api.ServiceQuota {
	return apitest.ListSynced[api.ServiceQuota](page, api.EntityServiceQuota)
}

func TestBillableMinutes_FollowDatesActivitiesAndRounding(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateQuota(func(input *api.ServiceQuotaInput) {
		input.ValidUntil, input.RoundingMinutes = apitest.ParseDate("2027-03-15"), new(15)
	})

	assert.Equal(t, 60, b.CreateEntry("2027-03-10 09:00", 46).BillableMinutes)
	assert.Equal(t, 45, b.CreateEntry("2027-03-15 09:00", 55, func(input *api.TimeEntryInput) { input.BreakMin = new(10) }).BillableMinutes)
	assert.Zero(t, b.CreateEntry("2027-03-11 09:00", 30, func(input *api.TimeEntryInput) { input.Activity = new(api.ActivityTravel) }).BillableMinutes)
	assert.Zero(t, b.CreateEntry("2027-03-16 00:00", 30).BillableMinutes)
	assert.Equal(t, 46+45+30+30, b.GetStatement("2027-03").TotalMinutes)
}

func TestPutQuota_AppliesToLockedEntriesAndSyncsThem(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateEntry("2027-03-10 09:00", 50)
	b.LockMonth("2027-03")
	cursor := b.Worker.Pull("").Cursor

	b.CreateQuota()

	entries := apitest.ListSynced[api.TimeEntry](b.Worker.Pull(cursor), api.EntityTimeEntry)
	require.Len(t, entries, 1)
	assert.Equal(t, 50, entries[0].BillableMinutes)
}

func TestPutQuota_RejectsInvalidInput(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateQuota()

	b.PutQuota(uuid.New(), func(input *api.ServiceQuotaInput) { input.ValidFrom = input.ValidUntil }).
		RequireProblem(http.StatusConflict, "quota_overlap")
	b.PutQuota(uuid.New(), func(input *api.ServiceQuotaInput) { input.ValidFrom = apitest.ParseDate("2028-01-01") }).
		RequireProblem(http.StatusUnprocessableEntity, "invalid_date_range")
	b.PutQuota(uuid.New(), func(input *api.ServiceQuotaInput) { input.BillableActivities = &[]api.Activity{api.ActivityInternal} }).
		RequireProblem(http.StatusUnprocessableEntity, "invalid_request")
}

func TestPutQuota_CannotReachAnotherOrganisation(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	quota := b.CreateQuota()
	other := b.CreateBilling()

	other.PutQuota(quota.ID).RequireProblem(http.StatusNotFound, "not_found")
	other.PutQuota(uuid.New(), func(input *api.ServiceQuotaInput) { input.ClientID = b.Client.ID }).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutQuota_KeepsBillingTermsOfLockedEntries(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	quota := b.CreateQuota()
	b.CreateEntry("2027-03-10 09:00", 50)
	b.LockMonth("2027-03")

	for _, change := range []func(*api.ServiceQuotaInput){
		func(input *api.ServiceQuotaInput) { input.QuotaMinutes++ },
		func(input *api.ServiceQuotaInput) { input.QuotaPeriod = api.QuotaPeriodWeek },
		func(input *api.ServiceQuotaInput) { input.RoundingMinutes = new(15) },
		func(input *api.ServiceQuotaInput) { input.BillableActivities = &[]api.Activity{api.ActivityTravel} },
		func(input *api.ServiceQuotaInput) { input.ValidUntil = apitest.ParseDate("2027-03-09") },
		func(input *api.ServiceQuotaInput) { input.ClientID = b.CreateClient().ID },
	} {
		b.PutQuota(quota.ID, change).RequireProblem(http.StatusConflict, "quota_locked")
	}
	b.Platform.Delete("/admin/service-quotas/"+quota.ID.String()).RequireProblem(http.StatusConflict, "quota_locked")
}

func TestPutQuota_EndsEarlyAfterLockedEntries(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	quota := b.CreateQuota()
	b.CreateEntry("2027-03-10 09:00", 50)
	b.CreateEntry("2027-04-01 09:00", 50)
	b.LockMonth("2027-03")

	saved := apitest.Decode[api.ServiceQuota](b.PutQuota(quota.ID, func(input *api.ServiceQuotaInput) {
		input.ValidUntil = apitest.ParseDate("2027-03-31")
	}))

	assert.Equal(t, map[string]int{"2027-03": 50}, saved.UsedMinutesByMonth)
	assert.Zero(t, b.GetStatement("2027-04").BillableMinutes)
}

func TestDeleteQuota_ClearsBillableMinutes(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	quota := b.CreateQuota()
	b.CreateEntry("2027-03-10 09:00", 50)

	b.Platform.Delete("/admin/service-quotas/" + quota.ID.String()).RequireSuccess()

	assert.Zero(t, b.GetStatement("2027-03").BillableMinutes)
	assert.Equal(t, []string{"save", "delete"}, b.ListAuditActions(quota.ID))
}

func TestSync_SendsChangedUsageToUnassignedCoordinator(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	coordinator := b.CreateUser(api.RoleCoordinator)
	b.CreateQuota(func(input *api.ServiceQuotaInput) { input.QuotaPeriod = api.QuotaPeriodWeek })
	b.CreateEntry("2027-03-31 09:00", 50)
	b.CreateEntry("2027-04-01 09:00", 30)
	deleted := b.CreateEntry("2027-03-28 09:00", 20)
	cursor := coordinator.Pull("").Cursor

	b.Worker.Delete("/time-entries/" + deleted.ID.String()).RequireSuccess()

	quotas := listSyncedQuotas(coordinator.Pull(cursor))
	require.Len(t, quotas, 1)
	assert.Equal(t, map[string]int{"2027-03": 50, "2027-04": 30}, quotas[0].UsedMinutesByMonth)
	assert.Equal(t, map[string]int{"2027-03-29": 80}, quotas[0].UsedMinutesByWeek)
}

func TestSync_SendsQuotaOnlyToReadersOfTheClient(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateQuota()

	assert.Len(t, listSyncedQuotas(b.Worker.Pull("")), 1)
	assert.Empty(t, listSyncedQuotas(b.CreateUser(api.RoleCaseworker).Pull("")))
}
