package message_test

import (
	"encoding/json"
	"net/http"
	"os"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/message"
)

func TestDerivePairID_MatchesSharedTable(t *testing.T) {
	t.Parallel()
	encoded, err := os.ReadFile("../../testdata/rules/direct-thread-id.json")
	require.NoError(t, err)
	var cases []struct {
		Name                                  string
		FirstUserID, SecondUserID, ExpectedID uuid.UUID
	}
	require.NoError(t, json.Unmarshal(encoded, &cases))

	for _, testCase := range cases {
		assert.Equal(t, testCase.ExpectedID, message.DerivePairID(testCase.FirstUserID, testCase.SecondUserID), testCase.Name)
	}
}

func TestPutThread_ReusesDirectThread(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	expected := createDirectThread(sender, recipient)

	actual := createDirectThread(recipient, sender)

	assert.Equal(t, expected, actual)
	assert.Equal(t, api.ThreadKindDirect, actual.Kind)
}

func TestPutThread_MergesDirectThreadThatBothCreatedOffline(t *testing.T) {
	t.Parallel()
	_, first, second := createColleagues(t)
	id := message.DerivePairID(first.ID, second.ID)

	var replays sync.WaitGroup
	replays.Go(func() { sendMessage(first, apitest.Decode[api.Thread](putThread(first, id, nil, second))) })
	replays.Go(func() { sendMessage(second, apitest.Decode[api.Thread](putThread(second, id, nil, first))) })
	replays.Wait()

	page := first.Pull("")
	assert.Equal(t, []uuid.UUID{id}, page.ThreadIds)
	assert.Len(t, apitest.ListSynced[api.Message](page, api.EntityMessage), 2)
}

func TestPutThread_RejectsPairIDOfOtherUsers(t *testing.T) {
	t.Parallel()
	org, sender, recipient := createColleagues(t)
	thirdUser := org.CreateUser(api.RoleManager)
	id := message.DerivePairID(sender.ID, recipient.ID)

	putThread(thirdUser, id, nil, sender, recipient).RequireProblem(http.StatusUnprocessableEntity, "thread_id_reserved")
	putThread(thirdUser, id, nil, sender).RequireProblem(http.StatusUnprocessableEntity, "thread_id_reserved")
}

func TestPutThread_RejectsInvalidMembers(t *testing.T) {
	t.Parallel()
	org, sender, deactivated := createColleagues(t)
	org.UpdateUser(deactivated, func(input *api.UserInput) { input.Active = false })
	foreignUser := org.CreateOrganisation().CreateUser(api.RoleCaseworker)

	for _, member := range []apitest.Caller{sender, deactivated, foreignUser} {
		putThread(sender, uuid.New(), nil, member).RequireProblem(http.StatusUnprocessableEntity, "member_invalid")
	}
}

func TestPutThread_RenamesGroupAtStoredRevision(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	group := createGroup(sender, recipient)
	input := api.ThreadInput{MemberIds: group.MemberIds, Title: new("Team Süd"), Revision: &group.Revision}

	renamed := apitest.Decode[api.Thread](recipient.Put("/threads/"+group.ID.String(), input))

	assert.Equal(t, input.Title, renamed.Title)
	sender.Put("/threads/"+group.ID.String(), input).RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestThread_IsHiddenFromNonMembers(t *testing.T) {
	t.Parallel()
	org, sender, recipient := createColleagues(t)
	manager := org.CreateUser(api.RoleManager)
	group := createGroup(sender, recipient)
	sent := sendMessage(sender, group)

	manager.Get("/threads/"+group.ID.String()+"/messages").RequireProblem(http.StatusNotFound, "not_found")
	putThread(manager, group.ID, new("Team"), sender).RequireProblem(http.StatusNotFound, "not_found")
	addMembers(manager, group, manager).RequireProblem(http.StatusNotFound, "not_found")
	putMessage(manager, uuid.New(), group, "Hallo").RequireProblem(http.StatusNotFound, "not_found")
	assert.Empty(t, apitest.Decode[api.ThreadList](manager.Get("/threads")).Items)
	for _, change := range append(manager.Pull("").Changes, org.Platform.Pull("").Changes...) {
		assert.NotContains(t, []uuid.UUID{group.ID, sent.ID}, change.ID)
	}
}

func TestDirectThread_KeepsItsTitleAndMembers(t *testing.T) {
	t.Parallel()
	org, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)

	addMembers(sender, thread, org.CreateUser(api.RoleCaseworker)).RequireProblem(http.StatusConflict, "thread_is_direct")
	leaveThread(sender, thread).RequireProblem(http.StatusConflict, "thread_is_direct")
	putThread(sender, thread.ID, new("Team"), recipient).RequireProblem(http.StatusConflict, "thread_is_direct")
}

func TestAddThreadMembers_SendsHistoryToNewMember(t *testing.T) {
	t.Parallel()
	org, sender, recipient := createColleagues(t)
	newMember := org.CreateUser(api.RoleCaseworker)
	group := createGroup(sender, recipient)
	sent := sendMessage(sender, group)
	cursor := newMember.Pull("").Cursor

	updated := apitest.Decode[api.Thread](addMembers(recipient, group, newMember, sender))

	assert.ElementsMatch(t, listUserIDs(sender, recipient, newMember), updated.MemberIds)
	assert.Contains(t, updated.ReadPositions, api.ReadPosition{UserID: newMember.ID, JoinedSequence: 1, ReadSequence: 1})
	assert.Equal(t, []api.Message{sent}, apitest.ListSynced[api.Message](newMember.Pull(cursor), api.EntityMessage))
}

func TestLeaveThread_EndsAccess(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	group := createGroup(sender, recipient)
	cursor := recipient.Pull("").Cursor

	leaveThread(recipient, group).RequireSuccess()
	sendMessage(sender, group)

	page := recipient.Pull(cursor)
	assert.Empty(t, page.ThreadIds)
	assert.Empty(t, page.Changes)
	assert.Equal(t, listUserIDs(sender), apitest.Decode[api.ThreadList](sender.Get("/threads")).Items[0].MemberIds)
}

func TestFormerMember_IsNotRefusedForLateLeaveOrReceipt(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	group := createGroup(sender, recipient)
	sent := sendMessage(sender, group)
	leaveThread(recipient, group).RequireSuccess()

	leaveThread(recipient, group).RequireSuccess()
	markRead(recipient, group, sent.Sequence)

	assert.Empty(t, listMessages(sender, group)[0].ReadBy)
}
