package absence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestApproveAbsence_RecordsAndAnnouncesDecision(t *testing.T) {
	t.Parallel()
	team := createTeam(t)

	record := team.createApproved(newJulyVacation())

	assert.Equal(t, api.AbsenceStatusApproved, record.Status)
	assert.Equal(t, &team.coordinator.ID, record.DecidedBy)
	assert.Equal(t, []api.AlertKind{api.AlertKindAbsenceDecided}, team.caseworker.ListAlertKinds())
	assert.Empty(t, team.coordinator.ListAlertKinds())
	assert.Equal(t, []string{"create", "approve"}, team.ListAuditActions(record.ID))
}

func TestDecideAbsence_RefusesCaseworker(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	path := getPath(createAbsence(team.caseworker, newJulyVacation()))

	team.caseworker.Post(path+"/approve", nil).RequireProblem(http.StatusForbidden, "forbidden")
	team.caseworker.Post(path+"/reject", api.AbsenceRejection{Reason: "No cover"}).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestApproveAbsence_AdmitsOwnerOnlyAsSoleApprover(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	manager := team.CreateUser(api.RoleManager)
	path := getPath(createAbsence(team.coordinator, newJulyVacation())) + "/approve"

	team.coordinator.Post(path, nil).RequireProblem(http.StatusForbidden, "forbidden")
	team.UpdateUser(manager, func(input *api.UserInput) { input.Active = false })
	team.coordinator.Post(path, nil).RequireSuccess()
}

func TestApproveAbsence_RefusesRequestThatChangedMeanwhile(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	record := createAbsence(team.caseworker, newJulyVacation())
	sendEndDate(team.caseworker, record, "2027-07-30").RequireSuccess()

	response := team.coordinator.Post(getPath(record)+"/approve", api.AbsenceApproval{Revision: &record.Revision})

	response.RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestRejectAbsence_RequiresAndStoresReason(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	path := getPath(createAbsence(team.caseworker, newJulyVacation()))

	team.coordinator.Post(path+"/reject", api.AbsenceRejection{Reason: " "}).RequireProblem(http.StatusUnprocessableEntity, "invalid_request")
	team.coordinator.Post(path+"/reject", api.AbsenceRejection{Reason: "No cover"}).RequireSuccess()

	assert.Equal(t, new("No cover"), apitest.Decode[api.Absence](team.caseworker.Get(path)).RejectionReason)
}

func TestRejectAbsence_RefusesDecidedRequest(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	record := team.createApproved(newJulyVacation())

	response := team.coordinator.Post(getPath(record)+"/reject", api.AbsenceRejection{Reason: "No cover"})

	response.RequireProblem(http.StatusConflict, "invalid_status_transition")
}

func TestCancelAbsence_WithdrawsRequestOnce(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	record := createAbsence(team.caseworker, newJulyVacation())

	team.caseworker.Post(getPath(record)+"/cancel", nil).RequireSuccess()
	team.caseworker.Post(getPath(record)+"/cancel", nil).RequireSuccess()

	assert.Empty(t, team.coordinator.ListAlertKinds())
	assert.Equal(t, []string{"create", "cancel"}, team.ListAuditActions(record.ID))
}

func TestCancelAbsence_LeavesTakenVacationToApprover(t *testing.T) {
	t.Parallel()
	team := createTeam(t)
	path := getPath(team.createApproved(newInput(api.AbsenceKindVacation, "2027-01-04", "2027-01-08"))) + "/cancel"

	team.caseworker.Post(path, nil).RequireProblem(http.StatusConflict, "absence_days_taken")
	team.coordinator.Post(path, nil).RequireSuccess()
}
