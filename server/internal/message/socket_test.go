package message_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestSocket_DeliversMessageBetweenInstances(t *testing.T) {
	t.Parallel()
	org, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)
	recipient = recipient.WithServer(org.StartSecondInstance())
	socket := recipient.OpenSocket()

	sent := sendMessage(sender, thread)

	assert.ElementsMatch(t, []api.SocketEvent{
		{Type: api.SocketEventTypeMessageNew, Entity: new(api.EntityMessage), ID: &sent.ID},
		{Type: api.SocketEventTypeSyncChanged, Entity: new(api.EntityThread), ID: &thread.ID},
	}, []api.SocketEvent{socket.ReadEvent(), socket.ReadEvent()})
	assert.Equal(t, []api.Message{sent}, apitest.ListSynced[api.Message](recipient.Pull(""), api.EntityMessage))
}

func TestSocket_SendsNoMessageEventToNonMember(t *testing.T) {
	t.Parallel()
	org, sender, recipient := createColleagues(t)
	manager := org.CreateUser(api.RoleManager)
	socket := manager.OpenSocket()

	sendMessage(sender, createDirectThread(sender, recipient))
	laterThread := createDirectThread(sender, manager)

	assert.Equal(t, &laterThread.ID, socket.ReadEvent().ID)
}
