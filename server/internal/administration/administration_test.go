package administration_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

var intruderInput = api.UserInput{Username: "intruder", DisplayName: "Intruder", Role: api.RoleManager, Active: true}

func TestPutUser_LeavesAnotherOrganisationsUserAlone(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	user := org.CreateUser(api.RoleCaseworker)

	response := org.CreateOrganisation().Platform.Put("/admin/users/"+user.ID.String(), intruderInput)

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutUser_RejectsAnOrganisationsID(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)

	response := org.CreateOrganisation().Platform.Put("/admin/users/"+org.ID.String(), intruderInput)

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutUser_KeepsSessionsWhenThePasswordIsRepeated(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	user := org.CreateUser(api.RoleCaseworker)

	org.UpdateUser(user, func(input *api.UserInput) { input.Password = new(apitest.Password) })

	user.Get("/clients").RequireSuccess()
}

func TestPutClient_ClosesTodayByDefault(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	client := org.CreateClient()

	client.Status = api.ClientStatusClosed

	assert.Equal(t, new(apitest.ParseDate("2027-01-14")), org.UpdateClient(client).ClosedOn)
}

func TestPutClient_RejectsUserOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	client, stranger := org.CreateClient(), org.CreateOrganisation().CreateUser(api.RoleCaseworker)

	response := org.Platform.Put("/admin/clients/"+client.ID.String(), api.ClientInput{
		FileNumber: "1", FirstName: "Mia", LastName: "Özdemir", BirthDate: client.BirthDate, Status: client.Status,
		AssignedUserIds: []api.ID{stranger.ID},
	})

	response.RequireProblem(http.StatusUnprocessableEntity, "unknown_user")
}

func TestGetClient_AuditsOnlyAnUnassignedReader(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker, coordinator := org.CreateUser(api.RoleCaseworker), org.CreateUser(api.RoleCoordinator)
	client := org.CreateClient(caseworker)

	caseworker.Get("/clients/" + client.ID.String()).RequireSuccess()
	coordinator.Get("/clients/" + client.ID.String()).RequireSuccess()

	assert.Equal(t, []string{"change_access", "save", "open"}, org.ListAuditActions(client.ID))
}

func TestPutOrganisation_ReachesThePhones(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	user := org.CreateUser(api.RoleCaseworker)
	cursor := user.Pull("").Cursor

	saved := apitest.Decode[api.Organisation](org.Platform.Put("/admin/organisation", api.OrganisationInput{
		Name: "Lindenhof", FederalState: api.FederalStateBY, ExtraDaysOff: &[]api.Date{apitest.ParseDate("2027-12-24")},
	}))

	assert.Equal(t, []api.Organisation{saved}, apitest.ListSynced[api.Organisation](user.Pull(cursor), api.EntityOrganisation))
}

func TestPutOrganisation_KeepsTheTimeZoneOfBookedTime(t *testing.T) {
	t.Parallel()
	billing := apitest.NewBilling(t)
	billing.CreateEntry("2027-01-13 09:00", 60)

	response := billing.Platform.Put("/admin/organisation", api.OrganisationInput{
		Name: "Lindenhof", FederalState: api.FederalStateHE, TimeZone: new("Europe/London"),
	})

	response.RequireProblem(http.StatusConflict, "time_zone_in_use")
}

func TestRotateAPIKey_ReplacesTheKey(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)

	apiKey := apitest.Decode[api.APIKey](org.Platform.Post("/admin/api-key/rotate", nil)).APIKey

	org.Platform.Get("/admin/changes").RequireProblem(http.StatusUnauthorized, "unauthorized")
	org.Platform.WithHeader("Authorization", "Bearer "+apiKey).Get("/admin/changes").RequireSuccess()
}

func TestRotateAPIKey_ClosesTheOldKeysSocket(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	socket := org.Platform.OpenSocket()

	org.Platform.Post("/admin/api-key/rotate", nil).RequireSuccess()

	socket.RequireClosed()
}
