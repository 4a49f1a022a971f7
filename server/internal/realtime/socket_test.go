package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestSocket_SendsOnlyReadableChanges(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	socket := caseworker.OpenSocket()

	org.CreateClient()
	assigned := org.CreateClient(caseworker)

	expected := api.SocketEvent{Type: api.SocketEventTypeSyncChanged, Entity: new(api.EntityClient), ID: &assigned.ID}
	assert.Equal(t, expected, socket.ReadEvent())
}

func TestSocket_TellsUnassignedUser(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	client := org.CreateClient(caseworker)
	socket := caseworker.OpenSocket()

	org.UpdateClient(client)

	assert.Equal(t, &client.ID, socket.ReadEvent().ID)
}

func TestSocket_ReportsDeactivationAndCloses(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	socket := caseworker.OpenSocket()

	org.UpdateUser(caseworker, func(input *api.UserInput) { input.Active = false })

	assert.Equal(t, api.SocketEventTypeUserDeactivated, socket.ReadEvent().Type)
	socket.RequireClosed()
}

func TestSocket_ClosesOnLogout(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	socket := caseworker.OpenSocket()

	org.Anonymous().Post("/auth/logout", api.RefreshInput{RefreshToken: caseworker.RefreshToken}).RequireSuccess()

	socket.RequireClosed()
}
