package apitest

import (
	"crypto/rand"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
)

// Password is the password of every user that CreateUser adds.
const Password = "test password 2027"

// Organisation is an organisation in Hesse.
type Organisation struct {
	*Server
	ID   uuid.UUID
	Code string
	// Platform calls with the API key.
	Platform Caller
}

// NewOrganisation starts a server with one organisation.
func NewOrganisation(t testing.TB) Organisation {
	t.Helper()
	return NewServer(t).CreateOrganisation()
}

// CreateOrganisation adds an organisation without users.
func (s *Server) CreateOrganisation() Organisation {
	s.T.Helper()
	created, err := administration.CreateOrganisation(s.T.Context(), s.Store, rand.Text(), "Lindenhof Jugendhilfe", api.FederalStateHE)
	require.NoError(s.T, err)
	platform := s.Anonymous().WithHeader("Authorization", "Bearer "+created.APIKey)
	return Organisation{Server: s, ID: created.ID, Code: created.Code, Platform: platform}
}

// CreateUser adds a user and signs them in.
func (o Organisation) CreateUser(role api.Role) Caller {
	o.T.Helper()
	username := "user-" + uuid.NewString()[:8]
	o.Platform.Put("/admin/users/"+uuid.NewString(), api.UserInput{
		Username: username, DisplayName: "Jana Weber", Role: role, Active: true, Password: new(Password),
	}).RequireSuccess()
	return o.SignIn(username, Password)
}

// SignIn starts a new session.
func (o Organisation) SignIn(username, password string) Caller {
	o.T.Helper()
	caller := o.Anonymous()
	result := Decode[api.LoginResult](caller.Post("/auth/login", api.LoginInput{
		OrganisationCode: o.Code, Username: username, Password: password,
	}))
	credential, err := o.App.Auth.ParseAccessToken(result.AccessToken)
	require.NoError(o.T, err)
	caller.ID, caller.Username, caller.RefreshToken, caller.sessionID = result.User.ID, username, result.RefreshToken, credential.SessionID
	return caller
}

// UpdateUser changes a user through the admin API.
func (o Organisation) UpdateUser(user Caller, change func(*api.UserInput)) {
	o.T.Helper()
	stored, err := o.Store.Queries.GetUser(o.T.Context(), o.ID, user.ID)
	require.NoError(o.T, err)
	input := api.UserInput{Username: stored.Username, DisplayName: stored.DisplayName, Role: api.Role(stored.Role), Active: stored.Active}
	change(&input)
	o.Platform.Put("/admin/users/"+user.ID.String(), input).RequireSuccess()
}

// CreateClient adds the active client Mia Özdemir, assigned to users.
func (o Organisation) CreateClient(users ...Caller) api.Client {
	o.T.Helper()
	return o.UpdateClient(api.Client{
		ID: uuid.New(), FileNumber: "27-" + uuid.NewString()[:8], FirstName: "Mia", LastName: "Özdemir",
		BirthDate: ParseDate("2019-05-04"), Status: api.ClientStatusActive,
		Street: new("Gartenstraße 12"), Postcode: new("34127"), Town: new("Kassel"),
	}, users...)
}

// UpdateClient saves client through the admin API, assigned to exactly users.
func (o Organisation) UpdateClient(client api.Client, users ...Caller) api.Client {
	o.T.Helper()
	return Decode[api.Client](o.Platform.Put("/admin/clients/"+client.ID.String(), api.ClientInput{
		FileNumber: client.FileNumber, FirstName: client.FirstName, LastName: client.LastName,
		BirthDate: client.BirthDate, Status: client.Status, ClosedOn: client.ClosedOn,
		Street: client.Street, Postcode: client.Postcode, Town: client.Town, SafetyNote: client.SafetyNote,
		AssignedUserIds: api.MapSlice(users, func(user Caller) uuid.UUID { return user.ID }),
	}))
}

// ListAuditActions returns the actions of a record's audit events, oldest first.
func (s *Server) ListAuditActions(recordID uuid.UUID) []string {
	s.T.Helper()
	return QueryValue[[]string](s, "SELECT ARRAY(SELECT action FROM audit_events WHERE entity_id = $1 ORDER BY sequence)", recordID)
}
