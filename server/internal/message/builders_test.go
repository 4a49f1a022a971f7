package message_test

import (
	"testing"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// createColleagues starts a server with two caseworkers.
func createColleagues(t *testing.T) (org apitest.Organisation, sender, recipient apitest.Caller) {
	t.Helper()
	org = apitest.NewOrganisation(t)
	return org, org.CreateUser(api.RoleCaseworker), org.CreateUser(api.RoleCaseworker)
}

func listUserIDs(users ...apitest.Caller) []uuid.UUID {
	return api.MapSlice(users, func(user apitest.Caller) uuid.UUID { return user.ID })
}

func putThread(caller apitest.Caller, id uuid.UUID, title *string, members ...apitest.Caller) apitest.Response {
	return caller.Put("/threads/"+id.String(), api.ThreadInput{Title: title, MemberIds: listUserIDs(members...)})
}

func createDirectThread(caller, colleague apitest.Caller) api.Thread {
	return apitest.Decode[api.Thread](putThread(caller, uuid.New(), nil, colleague))
}

func createGroup(caller apitest.Caller, members ...apitest.Caller) api.Thread {
	return apitest.Decode[api.Thread](putThread(caller, uuid.New(), new("Team Nord"), members...))
}

func addMembers(caller apitest.Caller, thread api.Thread, members ...apitest.Caller) apitest.Response {
	return caller.Post("/threads/"+thread.ID.String()+"/add-members", api.ThreadMembersInput{MemberIds: listUserIDs(members...)})
}

func leaveThread(caller apitest.Caller, thread api.Thread) apitest.Response {
	return caller.Delete("/threads/" + thread.ID.String() + "/membership")
}

func putMessage(caller apitest.Caller, id uuid.UUID, thread api.Thread, text string) apitest.Response {
	return caller.Put("/messages/"+id.String(), api.MessageInput{ThreadID: thread.ID, Text: text})
}

func sendMessage(caller apitest.Caller, thread api.Thread) api.Message {
	return apitest.Decode[api.Message](putMessage(caller, uuid.New(), thread, "Mia Özdemir ist heute krank."))
}

func markRead(caller apitest.Caller, thread api.Thread, sequence int) {
	caller.Post("/threads/"+thread.ID.String()+"/read", api.ThreadReadInput{Sequence: sequence}).RequireSuccess()
}

func listMessages(caller apitest.Caller, thread api.Thread) []api.Message {
	return apitest.Decode[api.MessageList](caller.Get("/threads/" + thread.ID.String() + "/messages")).Items
}
