package absence_test

import (
	"testing"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// team is an organisation whose clock shows Thursday, 14 January 2027, 12:00.
type team struct {
	apitest.Organisation
	caseworker  apitest.Caller
	coordinator apitest.Caller
}

func createTeam(t *testing.T) team {
	org := apitest.NewOrganisation(t)
	return team{Organisation: org, caseworker: org.CreateUser(api.RoleCaseworker), coordinator: org.CreateUser(api.RoleCoordinator)}
}

func newInput(kind api.AbsenceKind, startDate, endDate string) api.AbsenceInput {
	return api.AbsenceInput{Kind: kind, StartDate: apitest.ParseDate(startDate), EndDate: apitest.ParseDate(endDate)}
}

func newJulyVacation() api.AbsenceInput {
	return newInput(api.AbsenceKindVacation, "2027-07-12", "2027-07-16")
}

func getPath(record api.Absence) string {
	return "/absences/" + record.ID.String()
}

func sendNew(caller apitest.Caller, input api.AbsenceInput) apitest.Response {
	return caller.Put("/absences/"+uuid.NewString(), input)
}

func createAbsence(caller apitest.Caller, input api.AbsenceInput) api.Absence {
	return apitest.Decode[api.Absence](sendNew(caller, input))
}

func sendEndDate(caller apitest.Caller, record api.Absence, endDate string) apitest.Response {
	return caller.Put(getPath(record), api.AbsenceInput{
		Kind: record.Kind, StartDate: record.StartDate, EndDate: apitest.ParseDate(endDate), Revision: &record.Revision,
	})
}

func (t team) createApproved(input api.AbsenceInput) api.Absence {
	return apitest.Decode[api.Absence](t.coordinator.Post(getPath(createAbsence(t.caseworker, input))+"/approve", nil))
}
