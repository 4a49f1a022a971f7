package apitest

import (
	"encoding/json"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
)

// Pull returns all changes after cursor as one page. An empty cursor is a first sync.
func (c Caller) Pull(cursor string) api.SyncPage {
	c.server.T.Helper()
	path := "/sync?cursor="
	if c.sessionID == uuid.Nil {
		path = "/admin/changes?cursor="
	}
	merged := api.SyncPage{Cursor: cursor, HasMore: true}
	for merged.HasMore {
		page := Decode[api.SyncPage](c.Get(path + merged.Cursor))
		page.Changes = append(merged.Changes, page.Changes...)
		page.Removals = append(merged.Removals, page.Removals...)
		merged = page
	}
	return merged
}

// ListSynced returns the records of one entity in page. It panics if they are not of type Record.
func ListSynced[Record any](page api.SyncPage, entity api.Entity) []Record {
	var untyped []any
	for _, change := range page.Changes {
		if change.Entity == entity {
			untyped = append(untyped, change.Record)
		}
	}
	var records []Record
	encoded, err := json.Marshal(untyped)
	if err == nil {
		err = json.Unmarshal(encoded, &records)
	}
	if err != nil {
		panic(err)
	}
	return records
}

// ListAlertKinds returns the kinds of the alerts that a first sync gives the caller.
func (c Caller) ListAlertKinds() []api.AlertKind {
	alerts := ListSynced[api.Alert](c.Pull(""), api.EntityAlert)
	return api.MapSlice(alerts, func(alert api.Alert) api.AlertKind { return alert.Kind })
}

// Socket is an open WebSocket.
type Socket struct {
	server     *Server
	connection *websocket.Conn
}

// OpenSocket connects the caller. It receives the events of later writes.
func (c Caller) OpenSocket() Socket {
	server, t := c.server, c.server.T
	t.Helper()
	server.listenOnce.Do(func() {
		stopped := make(chan struct{})
		go func() {
			defer close(stopped)
			server.App.Hub.Listen(t.Context())
		}()
		t.Cleanup(func() { <-stopped })
		require.Eventually(t, server.App.Hub.IsListening, waitTimeout, pollInterval)
	})
	token := Decode[api.SocketToken](c.Post("/auth/ws-token", nil)).Token
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http")+"/ws?token="+token, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return Socket{server: server, connection: connection}
}

// ReadEvent returns the next event. Events arrive in commit order, so a test shows that an event
// was not sent by making a later write and reading that write's event first.
func (s Socket) ReadEvent() api.SocketEvent {
	s.server.T.Helper()
	var event api.SocketEvent
	require.NoError(s.server.T, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(s.server.T, s.connection.ReadJSON(&event))
	return event
}

// RequireClosed fails the test unless the server closes the socket before it sends another event.
func (s Socket) RequireClosed() {
	s.server.T.Helper()
	require.NoError(s.server.T, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	_, _, err := s.connection.ReadMessage()
	require.ErrorAs(s.server.T, err, new(*websocket.CloseError))
}
