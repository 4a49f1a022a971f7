// Package realtime tells connected phones and web platforms when to pull.
package realtime

import (
	"log/slog"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"

	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/feed"
)

// Hub holds this process's sockets. Events reach it through LISTEN/NOTIFY, from every instance.
type Hub struct {
	store    *database.Store
	auth     *auth.Service
	entities feed.Entities
	logger   *slog.Logger

	mutex        sync.Mutex
	isListening  bool
	socketsByOrg map[uuid.UUID]map[*socket]bool
}

// NewHub returns a hub that accepts sockets while Listen runs.
func NewHub(store *database.Store, authService *auth.Service, entities feed.Entities, logger *slog.Logger) *Hub {
	return &Hub{
		store: store, auth: authService, entities: entities, logger: logger,
		socketsByOrg: map[uuid.UUID]map[*socket]bool{},
	}
}

// IsListening reports whether the hub receives notifications.
func (h *Hub) IsListening() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.isListening
}

// setListening closes every socket when notifications stop. A phone pulls after it reconnects,
// so it misses no change.
func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	if isListening {
		return
	}
	for _, sockets := range h.socketsByOrg {
		for connected := range sockets {
			connected.close()
		}
	}
}

// addSocket returns false while the hub does not listen.
func (h *Hub) addSocket(added *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return false
	}
	if h.socketsByOrg[added.orgID] == nil {
		h.socketsByOrg[added.orgID] = map[*socket]bool{}
	}
	h.socketsByOrg[added.orgID][added] = true
	return true
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.socketsByOrg[removed.orgID], removed)
}

func (h *Hub) listSockets(orgID uuid.UUID) []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Collect(maps.Keys(h.socketsByOrg[orgID]))
}
