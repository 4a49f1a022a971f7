package absence_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// createAssignment plans one hour for the caseworker.
func (t team) createAssignment(berlinStart string) uuid.UUID {
	return t.caseworker.CreateAssignment(t.CreateClient(t.caseworker), berlinStart).ID
}

func (t team) listPooledIDs() []uuid.UUID {
	return api.MapSlice(t.coordinator.ListPool(), func(record api.Assignment) uuid.UUID { return record.ID })
}

func TestApproveAbsence_PoolsAssignmentsUpToLastDay(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	onLastDay := team.createAssignment("2027-07-16 23:00")
	team.createAssignment("2027-07-11 23:00")
	team.createAssignment("2027-07-17 00:00")
	record := createAbsence(team.caseworker, newJulyVacation())
	assert.Empty(t, team.listPooledIDs())

	team.coordinator.Post(getPath(record)+"/approve", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{onLastDay}, team.listPooledIDs())
}

func TestApproveAbsence_PoolsOnlyItsHalfDay(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	inMorning := team.createAssignment("2027-07-12 09:00")
	team.createAssignment("2027-07-12 14:00")
	input := newInput(api.AbsenceKindVacation, "2027-07-12", "2027-07-12")
	input.HalfDay, input.HalfDayPeriod = new(true), new(api.HalfDayPeriodMorning)

	team.createApproved(input)

	assert.Equal(t, []uuid.UUID{inMorning}, team.listPooledIDs())
}

func TestPutAbsence_PoolsNoFinishedVisit(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	team.createAssignment("2027-01-19 09:00")
	team.SetNow(apitest.ParseBerlinTime("2027-01-25 08:00"))

	createAbsence(team.caseworker, newInput(api.AbsenceKindSick, "2027-01-18", "2027-01-22"))

	assert.Zero(t, apitest.QueryValue[int](team.Server, "SELECT count(*) FROM assignments WHERE status = 'pooled'"))
}

func TestPutAbsence_MovesPoolWithEndOfSickReport(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	onFriday, onMonday := team.createAssignment("2027-01-15 09:00"), team.createAssignment("2027-01-18 09:00")
	record := createAbsence(team.caseworker, newInput(api.AbsenceKindSick, "2027-01-14", "2027-01-14"))

	record = apitest.Decode[api.Absence](sendEndDate(team.caseworker, record, "2027-01-18"))
	assert.ElementsMatch(t, []uuid.UUID{onFriday, onMonday}, team.listPooledIDs())

	sendEndDate(team.caseworker, record, "2027-01-15").RequireSuccess()
	assert.Equal(t, []uuid.UUID{onFriday}, team.listPooledIDs())
}

func TestPutAbsence_KeepsVacationAndPoolWhenSickDuringIt(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	assignmentID := team.createAssignment("2027-07-14 09:00")
	team.createApproved(newJulyVacation())

	createAbsence(team.caseworker, newInput(api.AbsenceKindSick, "2027-07-14", "2027-07-15"))

	balance := apitest.Decode[api.VacationBalance](team.caseworker.Get(getBalancePath(team.caseworker)))
	assert.Equal(t, api.VacationBalance{EntitlementDays: 30, ApprovedDays: 3, RemainingDays: 27}, balance)
	assert.Len(t, apitest.Decode[api.AbsenceList](team.caseworker.Get("/absences?status=approved")).Items, 2)
	assert.Equal(t, []uuid.UUID{assignmentID}, team.listPooledIDs())
}

func TestCancelAbsence_KeepsAssignmentsOfSickDaysPooled(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	team.createAssignment("2027-07-12 09:00")
	onSickDay := team.createAssignment("2027-07-14 09:00")
	vacation := team.createApproved(newJulyVacation())
	createAbsence(team.caseworker, newInput(api.AbsenceKindSick, "2027-07-14", "2027-07-15"))

	team.caseworker.Post(getPath(vacation)+"/cancel", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{onSickDay}, team.listPooledIDs())
}

func TestPutAbsence_SendsCoverRequestWithoutKindOrNote(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	colleague := team.CreateUser(api.RoleCaseworker)
	team.createAssignment("2027-01-15 09:00")
	input := newInput(api.AbsenceKindSick, "2027-01-15", "2027-01-15")
	input.Note, input.CoverRecipientID = new("Reachable by phone"), &colleague.ID

	createAbsence(team.caseworker, input)

	assert.Equal(t, []api.AlertKind{api.AlertKindCoverRequested}, colleague.ListAlertKinds())
	for _, path := range []string{"/pool", "/sync"} {
		assert.NotRegexp(t, "sick|Reachable", string(colleague.Get(path).Body))
	}
}
