package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/problem"
)

const (
	// A consumer that falls this many events behind is dropped.
	eventBufferSize = 256
	pingInterval    = 25 * time.Second
	readTimeout     = 60 * time.Second
	writeTimeout    = 10 * time.Second
	maxFrameBytes   = 512
)

var upgrader = websocket.Upgrader{
	// The token in the URL authenticates, not a cookie, so another origin gains nothing.
	CheckOrigin:     func(*http.Request) bool { return true },
	ReadBufferSize:  maxFrameBytes,
	WriteBufferSize: maxFrameBytes,
}

type socket struct {
	orgID      uuid.UUID
	readerID   uuid.UUID
	credential auth.Credential
	events     chan api.SocketEvent
	close      context.CancelFunc
}

func (s *socket) send(event api.SocketEvent) {
	select {
	case s.events <- event:
	default:
		s.close()
	}
}

// Serve upgrades the request and sends events until either side closes. It returns an error
// only before the upgrade.
func (h *Hub) Serve(w http.ResponseWriter, r *http.Request) error {
	credential, err := h.auth.ParseSocketToken(r.URL.Query().Get("token"))
	if err != nil {
		return err
	}
	actor, err := h.auth.Authenticate(r.Context(), credential)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(r.Context())
	defer cancel()
	connected := &socket{
		orgID: actor.OrgID, readerID: actor.ID, credential: credential,
		events: make(chan api.SocketEvent, eventBufferSize), close: cancel,
	}
	// Registered before the upgrade, so that the pull after connecting leaves no gap.
	if !h.addSocket(connected) {
		return problem.New(http.StatusServiceUnavailable, "unavailable", "the server is not receiving database notifications")
	}
	defer h.removeSocket(connected)
	// The session may have ended between the first check and the registration.
	h.recheckSocket(ctx, connected)

	// Upgrade answers a failed handshake itself.
	if connection, err := upgrader.Upgrade(w, r, nil); err == nil {
		defer connection.Close()
		go readUntilClosed(connection, cancel)
		writeEvents(ctx, connection, connected.events)
	}
	return nil
}

// readUntilClosed processes pongs and close frames. Clients send nothing else.
func readUntilClosed(connection *websocket.Conn, cancel context.CancelFunc) {
	defer cancel()
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	connection.SetReadLimit(maxFrameBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

func writeEvents(ctx context.Context, connection *websocket.Conn, events <-chan api.SocketEvent) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-pingTicker.C:
			if connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
		case event := <-events:
			if connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || connection.WriteJSON(event) != nil {
				return
			}
			if event.Type == api.SocketEventTypeUserDeactivated {
				return
			}
		}
	}
}
