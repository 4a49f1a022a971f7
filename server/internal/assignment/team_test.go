package assignment_test

import (
	"testing"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

const (
	visitStart   = "2027-01-18 09:00"
	poolReason   = "Court hearing"
	handoverNote = "Ring twice"
)

// team has one client, assigned to owner only, and the owner's visit on 18 January, 09:00 to 10:00.
type team struct {
	apitest.Organisation
	owner, colleague, coordinator apitest.Caller
	client                        api.Client
	visit                         api.Assignment
	visitPath                     string
}

func newTeam(t *testing.T) team {
	t.Helper()
	org := apitest.NewOrganisation(t)
	result := team{
		Organisation: org,
		owner:        org.CreateUser(api.RoleCaseworker),
		colleague:    org.CreateUser(api.RoleCaseworker),
		coordinator:  org.CreateUser(api.RoleCoordinator),
	}
	result.client = org.CreateClient(result.owner)
	result.visit = result.owner.CreateAssignment(result.client, visitStart)
	result.visitPath = getPath(result.visit)
	return result
}

func getPath(assignment api.Assignment) string {
	return "/assignments/" + assignment.ID.String()
}

func (team team) releaseVisit(releaser apitest.Caller) {
	releaser.Post(team.visitPath+"/release", api.ReleaseInput{PoolReason: poolReason, HandoverNote: new(handoverNote)}).RequireSuccess()
}

func (team team) requestCover(recipient apitest.Caller) {
	team.owner.Post(team.visitPath+"/release", api.ReleaseInput{PoolReason: poolReason, CoverRecipientID: &recipient.ID}).RequireSuccess()
}

// coverVisit hands the visit to the colleague.
func (team team) coverVisit() api.Assignment {
	team.releaseVisit(team.owner)
	return apitest.Decode[api.Assignment](team.colleague.Post(team.visitPath+"/accept", nil))
}

func (team team) moveVisit(caller apitest.Caller, start string) apitest.Response {
	input := apitest.NewAssignmentInput(team.client, start)
	input.Revision = new(team.coordinator.GetAssignment(team.visit.ID).Revision)
	return caller.Put(team.visitPath, input)
}

// reportSick adds an approved absence on the day of the visit.
func (team team) reportSick(user apitest.Caller) {
	user.Put("/absences/"+uuid.NewString(), map[string]any{
		"kind": "sick", "startDate": "2027-01-18", "endDate": "2027-01-18", "halfDay": false,
	}).RequireSuccess()
}

func (team team) getClient(reader apitest.Caller) apitest.Response {
	return reader.Get("/clients/" + team.client.ID.String())
}

func listIDs(assignments []api.Assignment) []uuid.UUID {
	return api.MapSlice(assignments, func(assignment api.Assignment) uuid.UUID { return assignment.ID })
}
