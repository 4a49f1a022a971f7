package absence_test

import (
	"cmp"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/absence"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/holiday"
)

// applyDefaults makes an absence of a rule table an approved vacation unless it says otherwise.
func applyDefaults(record api.Absence) api.Absence {
	record.Kind, record.Status = cmp.Or(record.Kind, api.AbsenceKindVacation), cmp.Or(record.Status, api.AbsenceStatusApproved)
	return record
}

func getBalancePath(owner apitest.Caller) string {
	return "/users/" + owner.ID.String() + "/vacation-balances/2027"
}

func TestCalculateBalance_FollowsRuleTable(t *testing.T) {
	t.Parallel()
	type ruleCase struct {
		Name            string
		FederalState    api.FederalState
		ExtraDaysOff    []api.Date
		WorkingWeekdays []int
		LeaveCarryOver  api.LeaveCarryOver
		Absences        []api.Absence
		Expected        api.VacationBalance
	}
	for _, rule := range apitest.LoadRuleCases[ruleCase](t, "vacation-balance") {
		employment := api.Employment{AnnualLeaveDays: 30, LeaveCarryOver: rule.LeaveCarryOver, WorkingWeekdays: rule.WorkingWeekdays}
		if rule.WorkingWeekdays == nil {
			employment.WorkingWeekdays = []int{1, 2, 3, 4, 5}
		}
		calendar := holiday.NewCalendar(cmp.Or(rule.FederalState, api.FederalStateHE), rule.ExtraDaysOff, 2027)

		actual := absence.CalculateBalance(api.MapSlice(rule.Absences, applyDefaults), employment, calendar, 2027)

		assert.Equal(t, rule.Expected, actual, rule.Name)
	}
}

func TestPutAbsence_FollowsOverlapRuleTable(t *testing.T) {
	t.Parallel()
	type ruleCase struct {
		Name             string
		First, Second    api.AbsenceInput
		ExpectedConflict bool
	}
	org := apitest.NewOrganisation(t)
	for _, rule := range apitest.LoadRuleCases[ruleCase](t, "absence-overlap") {
		caseworker := org.CreateUser(api.RoleCaseworker)
		rule.First.Kind, rule.Second.Kind = cmp.Or(rule.First.Kind, api.AbsenceKindVacation), cmp.Or(rule.Second.Kind, api.AbsenceKindVacation)
		createAbsence(caseworker, rule.First)

		response := sendNew(caseworker, rule.Second)

		if rule.ExpectedConflict {
			assert.Equal(t, "absence_overlap", response.GetProblemCode(), rule.Name)
		} else {
			assert.Empty(t, response.GetProblemCode(), rule.Name)
		}
	}
}

func TestGetVacationBalance_IsHiddenFromColleagues(t *testing.T) {
	t.Parallel()
	team := createTeam(t)

	team.coordinator.Get(getBalancePath(team.caseworker)).RequireSuccess()
	team.Platform.Get(getBalancePath(team.caseworker)).RequireSuccess()
	team.caseworker.Get(getBalancePath(team.coordinator)).RequireProblem(http.StatusNotFound, "not_found")
}
