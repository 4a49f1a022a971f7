package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/feed"
	"fallbuch/server/internal/problem"
)

const reconnectDelay = time.Second

// recipientQuery finds, per connected reader, one changed record that their phone caches. One
// event is enough to start a pull. A removal goes to the subscribers of the channel that it left.
const recipientQuery = `
SELECT DISTINCT ON (subscription.reader_id)
       subscription.reader_id, entry.record_id, entry.created_version = entry.sync_version AS is_new
FROM feed_entries entry
JOIN feed_subscriptions subscription ON subscription.org_id = entry.org_id AND subscription.channel = entry.channel
WHERE entry.org_id = $1 AND entry.sync_version = $2 AND entry.entity = $3 AND subscription.reader_id = ANY ($4)
  AND (entry.removed OR EXISTS (SELECT FROM %s WHERE id = entry.record_id AND reader_id = subscription.reader_id))
ORDER BY subscription.reader_id, is_new DESC`

// notification reports either a committed version or a reader whose credential may have ended.
type notification struct {
	OrgID           uuid.UUID `json:"orgId"`
	SyncVersion     int64     `json:"syncVersion"`
	RecheckReaderID uuid.UUID `json:"recheckReaderId"`
}

// Listen forwards database notifications to the sockets until ctx ends, and reconnects after a failure.
func (h *Hub) Listen(ctx context.Context) {
	for {
		err := h.forwardNotifications(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.ErrorContext(ctx, "database notifications stopped", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) forwardNotifications(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, h.store.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer func() { _ = connection.Close(context.WithoutCancel(ctx)) }()
	if _, err := connection.Exec(ctx, "LISTEN fallbuch_events"); err != nil {
		return fmt.Errorf("listen: %w", err)
	}
	h.setListening(true)
	defer h.setListening(false)

	for {
		received, err := connection.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		var payload notification
		if err := json.Unmarshal([]byte(received.Payload), &payload); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		if err := h.dispatchNotification(ctx, payload); err != nil {
			return err
		}
	}
}

func (h *Hub) dispatchNotification(ctx context.Context, payload notification) error {
	socketsByReader := map[uuid.UUID][]*socket{}
	for _, connected := range h.listSockets(payload.OrgID) {
		socketsByReader[connected.readerID] = append(socketsByReader[connected.readerID], connected)
	}
	for _, connected := range socketsByReader[payload.RecheckReaderID] {
		h.recheckSocket(ctx, connected)
	}
	if payload.SyncVersion == 0 || len(socketsByReader) == 0 {
		return nil
	}

	names, err := h.store.Queries.ListChangedEntities(ctx, payload.OrgID, payload.SyncVersion)
	if err != nil {
		return fmt.Errorf("list entities of version %d: %w", payload.SyncVersion, err)
	}
	for _, name := range names {
		if err := h.sendChanges(ctx, payload, h.entities[api.Entity(name)], socketsByReader); err != nil {
			return fmt.Errorf("send %s changes of version %d: %w", name, payload.SyncVersion, err)
		}
	}
	return nil
}

func (h *Hub) sendChanges(ctx context.Context, payload notification, entity feed.Entity, socketsByReader map[uuid.UUID][]*socket) error {
	readerIDs := make([]uuid.UUID, 0, len(socketsByReader))
	for readerID := range socketsByReader {
		readerIDs = append(readerIDs, readerID)
	}
	query := fmt.Sprintf(recipientQuery, pgx.Identifier{entity.View}.Sanitize())
	rows, err := h.store.Pool.Query(ctx, query, payload.OrgID, payload.SyncVersion, entity.Name, readerIDs)
	if err != nil {
		return err
	}
	var readerID, recordID uuid.UUID
	var isNew bool
	_, err = pgx.ForEachRow(rows, []any{&readerID, &recordID, &isNew}, func() error {
		event := api.SocketEvent{Type: getEventType(entity.Name, isNew), Entity: &entity.Name, ID: new(recordID)}
		for _, connected := range socketsByReader[readerID] {
			connected.send(event)
		}
		return nil
	})
	return err
}

func getEventType(entity api.Entity, isNew bool) api.SocketEventType {
	switch {
	case isNew && entity == api.EntityMessage:
		return api.SocketEventTypeMessageNew
	case isNew && entity == api.EntityNotice:
		return api.SocketEventTypeNoticeNew
	default:
		return api.SocketEventTypeSyncChanged
	}
}

// recheckSocket closes a socket whose credential no longer authenticates.
func (h *Hub) recheckSocket(ctx context.Context, connected *socket) {
	_, err := h.auth.Authenticate(ctx, connected.credential)
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal && refusal.Code == auth.CodeUserDeactivated {
		connected.send(api.SocketEvent{Type: api.SocketEventTypeUserDeactivated})
	} else if err != nil {
		connected.close()
	}
}
