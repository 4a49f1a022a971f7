package message_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func listSequences(messages []api.Message) []int {
	return api.MapSlice(messages, func(record api.Message) int { return record.Sequence })
}

func TestPutMessage_DeliversReplayOnce(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)
	sent := sendMessage(sender, thread)

	replayed := apitest.Decode[api.Message](putMessage(sender, sent.ID, thread, sent.Text))

	assert.Equal(t, sent, replayed)
	assert.Equal(t, []api.Message{sent}, listMessages(recipient, thread))
}

func TestPutMessage_RejectsChange(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)
	sent := sendMessage(sender, thread)

	putMessage(sender, sent.ID, thread, "Anderer Text").RequireProblem(http.StatusConflict, "message_immutable")
	putMessage(recipient, sent.ID, thread, sent.Text).RequireProblem(http.StatusConflict, "message_immutable")
}

func TestPutMessage_RejectsIDOfUnreadableMessage(t *testing.T) {
	t.Parallel()
	org, sender, recipient := createColleagues(t)
	sent := sendMessage(sender, createDirectThread(sender, recipient))
	thirdUser := org.CreateUser(api.RoleCaseworker)

	response := putMessage(thirdUser, sent.ID, createDirectThread(thirdUser, sender), "Hallo")

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutMessage_NumbersConcurrentMessagesWithoutGaps(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)

	var sends sync.WaitGroup
	for range 3 {
		sends.Go(func() { sendMessage(sender, thread) })
		sends.Go(func() { sendMessage(recipient, thread) })
	}
	sends.Wait()

	assert.Equal(t, []int{6, 5, 4, 3, 2, 1}, listSequences(listMessages(sender, thread)))
}

func TestPutMessage_NeedsTextOrFile(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)

	putMessage(sender, uuid.New(), thread, " \n").RequireProblem(http.StatusUnprocessableEntity, "message_empty")
	sender.Put("/messages/"+uuid.NewString(), api.MessageInput{ThreadID: thread.ID, FileIds: &[]uuid.UUID{uuid.New()}}).RequireSuccess()
}

func TestPutMessage_LimitsTextTo10000Characters(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)

	putMessage(sender, uuid.New(), thread, strings.Repeat("ü", 10_000)).RequireSuccess()
	assert.Equal(t, http.StatusUnprocessableEntity, putMessage(sender, uuid.New(), thread, strings.Repeat("ü", 10_001)).Status)
}

func TestPutMessage_RejectsDeactivatedRecipient(t *testing.T) {
	t.Parallel()
	org, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)

	org.UpdateUser(recipient, func(input *api.UserInput) { input.Active = false })

	putMessage(sender, uuid.New(), thread, "Hallo").RequireProblem(http.StatusConflict, "recipient_inactive")
}

func TestListMessages_PagesFromNewestToOldest(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)
	for range 3 {
		sendMessage(sender, thread)
	}
	path := "/threads/" + thread.ID.String() + "/messages?limit=2"

	firstPage := apitest.Decode[api.MessageList](recipient.Get(path))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := apitest.Decode[api.MessageList](recipient.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []int{3, 2, 1}, listSequences(append(firstPage.Items, lastPage.Items...)))
	assert.Nil(t, lastPage.NextCursor)
}

func TestMarkThreadRead_NeverMovesBackOrPastLastMessage(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)
	sendMessage(sender, thread)

	markRead(recipient, thread, 99)
	markRead(recipient, thread, 0)
	sendMessage(sender, thread)

	readers := api.MapSlice(listMessages(sender, thread), func(record api.Message) []uuid.UUID { return record.ReadBy })
	assert.Equal(t, [][]uuid.UUID{{}, {recipient.ID}}, readers)
}

func TestMarkThreadRead_ResendsThreadButNoMessage(t *testing.T) {
	t.Parallel()
	_, sender, recipient := createColleagues(t)
	thread := createDirectThread(sender, recipient)
	sendMessage(sender, thread)
	last := sendMessage(sender, thread)
	cursor := sender.Pull("").Cursor

	markRead(recipient, thread, last.Sequence)

	page := sender.Pull(cursor)
	require.Len(t, page.Changes, 1)
	synced := apitest.ListSynced[api.Thread](page, api.EntityThread)[0]
	assert.Contains(t, synced.ReadPositions, api.ReadPosition{UserID: recipient.ID, ReadSequence: last.Sequence})
}
