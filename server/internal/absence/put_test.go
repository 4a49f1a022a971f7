package absence_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestPutAbsence_StoresVacationAsRequest(t *testing.T) {
	t.Parallel()
	team := createTeam(t)

	record := createAbsence(team.caseworker, newJulyVacation())

	assert.Equal(t, api.Absence{
		ID: record.ID, UserID: team.caseworker.ID, Kind: api.AbsenceKindVacation, Status: api.AbsenceStatusRequested,
		StartDate: apitest.ParseDate("2027-07-12"), EndDate: apitest.ParseDate("2027-07-16"), Revision: 1,
	}, record)
	assert.Equal(t, []api.AlertKind{api.AlertKindAbsenceRequested}, team.coordinator.ListAlertKinds())
}

func TestPutAbsence_ApprovesSickReport(t *testing.T) {
	t.Parallel()
	team := createTeam(t)

	record := createAbsence(team.caseworker, newInput(api.AbsenceKindSick, "2027-01-14", "2027-01-14"))

	assert.Equal(t, api.AbsenceStatusApproved, record.Status)
	assert.Len(t, team.coordinator.ListAlertKinds(), 1)
}

func TestPutAbsence_RejectsInvalidInput(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	changeByCode := map[string]func(*api.AbsenceInput){
		"invalid_date_range":      func(input *api.AbsenceInput) { input.EndDate = apitest.ParseDate("2027-07-11") },
		"invalid_half_day":        func(input *api.AbsenceInput) { input.HalfDay = new(true) },
		"absence_too_long":        func(input *api.AbsenceInput) { input.EndDate = apitest.ParseDate("2030-07-12") },
		"invalid_cover_recipient": func(input *api.AbsenceInput) { input.CoverRecipientID = &team.caseworker.ID },
		"unknown_user":            func(input *api.AbsenceInput) { input.CoverRecipientID = new(uuid.New()) },
	}

	for expectedCode, change := range changeByCode {
		input := newJulyVacation()
		change(&input)
		sendNew(team.caseworker, input).RequireProblem(http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestPutAbsence_NamesOverlappingAbsence(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	first := createAbsence(team.caseworker, newJulyVacation())

	refusal := sendNew(team.caseworker, newJulyVacation()).RequireProblem(http.StatusConflict, "absence_overlap")

	assert.Equal(t, &first.ID, refusal.ConflictingID)
}

func TestPutAbsence_AcceptsDatesOfCancelledAbsence(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	team.caseworker.Post(getPath(createAbsence(team.caseworker, newJulyVacation()))+"/cancel", nil).RequireSuccess()

	sendNew(team.caseworker, newJulyVacation()).RequireSuccess()
}

func TestPutAbsence_RejectsStaleRevision(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	record := createAbsence(team.caseworker, newJulyVacation())
	sendEndDate(team.caseworker, record, "2027-07-20").RequireSuccess()

	sendEndDate(team.caseworker, record, "2027-07-21").RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestPutAbsence_RefusesToExtendApprovedVacation(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	record := team.createApproved(newJulyVacation())

	sendEndDate(team.caseworker, record, "2027-07-23").RequireProblem(http.StatusConflict, "absence_already_approved")
}

func TestPutAbsence_RefusesToTurnSickReportIntoVacation(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	record := createAbsence(team.caseworker, newInput(api.AbsenceKindSick, "2027-07-12", "2027-07-16"))
	record.Kind = api.AbsenceKindVacation

	sendEndDate(team.caseworker, record, "2027-07-16").RequireProblem(http.StatusConflict, "absence_kind_fixed")
}

func TestPutAbsence_EndsRunningVacationNoEarlierThanYesterday(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	record := team.createApproved(newInput(api.AbsenceKindVacation, "2027-01-11", "2027-01-15"))

	sendEndDate(team.caseworker, record, "2027-01-12").RequireProblem(http.StatusConflict, "absence_days_taken")
	shortened := apitest.Decode[api.Absence](sendEndDate(team.caseworker, record, "2027-01-13"))

	assert.Equal(t, api.AbsenceStatusApproved, shortened.Status)
}

func TestPutAbsence_LetsOnlyCoordinatorsReportColleagueSick(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	newInputFor := func(owner apitest.Caller, kind api.AbsenceKind) api.AbsenceInput {
		input := newInput(kind, "2027-01-14", "2027-01-14")
		input.UserID = &owner.ID
		return input
	}

	sendNew(team.caseworker, newInputFor(team.coordinator, api.AbsenceKindSick)).RequireProblem(http.StatusForbidden, "forbidden")
	sendNew(team.coordinator, newInputFor(team.caseworker, api.AbsenceKindVacation)).RequireProblem(http.StatusForbidden, "forbidden")
	record := createAbsence(team.coordinator, newInputFor(team.caseworker, api.AbsenceKindSick))

	assert.Equal(t, team.caseworker.ID, record.UserID)
}

func TestAbsence_IsHiddenFromColleaguesAndOtherOrganisations(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	record := createAbsence(team.caseworker, newInput(api.AbsenceKindSick, "2027-01-14", "2027-01-15"))

	for _, outsider := range []apitest.Caller{team.CreateUser(api.RoleCaseworker), team.CreateOrganisation().CreateUser(api.RoleManager)} {
		outsider.Get(getPath(record)).RequireProblem(http.StatusNotFound, "not_found")
		outsider.Post(getPath(record)+"/cancel", nil).RequireProblem(http.StatusNotFound, "not_found")
		sendEndDate(outsider, record, "2027-01-20").RequireProblem(http.StatusNotFound, "not_found")
		assert.Empty(t, apitest.Decode[api.AbsenceList](outsider.Get("/absences")).Items)
		assert.Empty(t, apitest.ListSynced[api.Absence](outsider.Pull(""), api.EntityAbsence))
	}
}

func TestAbsence_SendsNoEventToColleagues(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	colleague := team.CreateUser(api.RoleCaseworker)
	socket := colleague.OpenSocket()

	createAbsence(team.caseworker, newInput(api.AbsenceKindSick, "2027-01-14", "2027-01-15"))
	own := createAbsence(colleague, newJulyVacation())

	assert.Equal(t, &own.ID, socket.ReadEvent().ID)
}

func TestListAbsences_PagesByLatestStart(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	earlier := createAbsence(team.caseworker, newInput(api.AbsenceKindOther, "2027-02-01", "2027-02-01"))
	later := createAbsence(team.caseworker, newJulyVacation())

	firstPage := apitest.Decode[api.AbsenceList](team.coordinator.Get("/absences?limit=1"))
	secondPage := apitest.Decode[api.AbsenceList](team.coordinator.Get("/absences?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.Absence{later}, firstPage.Items)
	assert.Equal(t, api.AbsenceList{Items: []api.Absence{earlier}}, secondPage)
}
