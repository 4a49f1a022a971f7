package staff_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/staff"
)

func getMembersByID(caller apitest.Caller) map[uuid.UUID]api.StaffMember {
	members := map[uuid.UUID]api.StaffMember{}
	for _, member := range apitest.Decode[api.StaffList](caller.Get("/staff")).Items {
		members[member.UserID] = member
	}
	return members
}

func TestGetStatus_FollowsRuleTable(t *testing.T) {
	t.Parallel()
	type ruleCase struct {
		Name      string
		Situation staff.Situation
		Expected  api.StaffStatus
	}
	for _, rule := range apitest.LoadRuleCases[ruleCase](t, "staff-status") {
		assert.Equal(t, rule.Expected, staff.GetStatus(rule.Situation), rule.Name)
	}
}

func TestListStaff_RefusesCaseworker(t *testing.T) {
	t.Parallel()
	caseworker := apitest.NewOrganisation(t).CreateUser(api.RoleCaseworker)

	caseworker.Get("/staff").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestListStaff_ListsActiveUsersOfOwnOrganisation(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	coordinator := org.CreateUser(api.RoleCoordinator)
	org.UpdateUser(org.CreateUser(api.RoleCaseworker), func(input *api.UserInput) { input.Active = false })
	org.CreateOrganisation().CreateUser(api.RoleCaseworker)

	assert.Len(t, getMembersByID(coordinator), 1)
}

func TestListStaff_FollowsClockThroughStatuses(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	coordinator := org.CreateUser(api.RoleCoordinator)
	coordinator.CreateAssignment(org.CreateClient(coordinator), "2027-01-15 09:00")
	coordinator.Put("/absences/"+uuid.NewString(), api.AbsenceInput{
		Kind: api.AbsenceKindSick, StartDate: apitest.ParseDate("2027-01-15"), EndDate: apitest.ParseDate("2027-01-15"),
		HalfDayPeriod: new(api.HalfDayPeriodAfternoon),
	}).RequireSuccess()
	expectedByTime := map[string]api.StaffStatus{
		"2027-01-15 09:00": api.StaffStatusOnAssignment,
		"2027-01-15 10:00": api.StaffStatusWorking,
		"2027-01-15 12:00": api.StaffStatusAbsent,
		"2027-01-16 00:00": api.StaffStatusOff,
	}

	for berlinTime, expected := range expectedByTime {
		org.SetNow(apitest.ParseBerlinTime(berlinTime))
		assert.Equal(t, expected, getMembersByID(coordinator)[coordinator.ID].Status, berlinTime)
	}
}

func TestListStaff_ReportsRunningTimerAndMinutesOfThisMonth(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	coordinator, caseworker := org.CreateUser(api.RoleCoordinator), org.CreateUser(api.RoleCaseworker)
	org.Exec(`INSERT INTO time_entries (id, org_id, user_id, activity, start_at, end_at, break_min, source, day, month)
		SELECT gen_random_uuid(), $1, $2, 'internal', start_at, start_at + duration, 10, 'timer', start_at, to_char(start_at, 'YYYY-MM')
		FROM (VALUES (timestamptz '2026-12-30 09:00Z', interval '3 hours'), ('2027-01-13 09:00Z', '1 hour'), ('2027-01-14 09:00Z', NULL))
		AS entries (start_at, duration)`, org.ID, caseworker.ID)

	assert.Equal(t, api.StaffMember{
		UserID: caseworker.ID, DisplayName: "Jana Weber", Role: api.RoleCaseworker,
		Status: api.StaffStatusOnAssignment, HasRunningTimer: true, MonthMinutes: 50,
	}, getMembersByID(coordinator)[caseworker.ID])
}
