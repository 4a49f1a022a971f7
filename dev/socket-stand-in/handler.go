package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"sync"

	"github.com/gorilla/websocket"
)

var eventTypes = []string{"message.new", "notice.new", "sync.changed", "user.deactivated"}

var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

type event struct {
	Type   string `json:"type"`
	Entity string `json:"entity,omitempty"`
	ID     string `json:"id,omitempty"`
}

type hub struct {
	// mutex also keeps each connection to one writer at a time.
	mutex       sync.Mutex
	connections []*websocket.Conn
}

func newHandler() http.Handler {
	sockets := &hub{}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /ws", sockets.acceptConnection)
	mux.HandleFunc("POST /events", sockets.broadcastEvent)
	mux.HandleFunc("POST /drop", sockets.dropConnections)
	return mux
}

func (h *hub) acceptConnection(w http.ResponseWriter, r *http.Request) {
	if r.URL.Query().Get("token") == "" {
		http.Error(w, "query parameter token is missing", http.StatusUnauthorized)
		return
	}
	// Locked before the upgrade, so that an event posted after the handshake reaches this connection.
	h.mutex.Lock()
	defer h.mutex.Unlock()
	// Upgrade answers a failed handshake itself.
	if connection, err := upgrader.Upgrade(w, r, nil); err == nil {
		h.connections = append(h.connections, connection)
		go h.removeWhenClosed(connection)
	}
}

func (h *hub) removeWhenClosed(connection *websocket.Conn) {
	// Clients send no data, so the read returns when the connection closes.
	_, _, _ = connection.NextReader()
	_ = connection.Close()
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.connections = slices.DeleteFunc(h.connections, func(other *websocket.Conn) bool { return other == connection })
}

func (h *hub) broadcastEvent(w http.ResponseWriter, r *http.Request) {
	var posted event
	if err := json.NewDecoder(r.Body).Decode(&posted); err != nil || !slices.Contains(eventTypes, posted.Type) {
		http.Error(w, fmt.Sprintf("body must be a JSON object whose type is one of %v", eventTypes), http.StatusUnprocessableEntity)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, connection := range h.connections {
		if connection.WriteJSON(posted) != nil || posted.Type == "user.deactivated" {
			_ = connection.Close()
		}
	}
	w.WriteHeader(http.StatusNoContent)
}

func (h *hub) dropConnections(w http.ResponseWriter, _ *http.Request) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, connection := range h.connections {
		_ = connection.Close()
	}
	w.WriteHeader(http.StatusNoContent)
}
