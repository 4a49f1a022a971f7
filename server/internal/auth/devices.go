package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// ListSessions returns the actor's signed-in devices, the most recently used first.
func (s *Service) ListSessions(ctx context.Context, actor access.Actor) ([]api.Session, error) {
	rows, err := s.store.Queries.ListUserSessions(ctx, actor.ID, s.store.Now().Add(-sessionIdleTimeout))
	if err != nil {
		return nil, fmt.Errorf("list sessions of user %s: %w", actor.ID, err)
	}
	return api.MapSlice(rows, func(row queries.Session) api.Session {
		return api.Session{
			ID: row.ID, DeviceName: row.DeviceName, CreatedAt: row.CreatedAt, LastUsedAt: row.LastUsedAt,
			Current: row.ID == actor.SessionID,
		}
	}), nil
}

// RevokeSession signs one of the actor's devices out.
func (s *Service) RevokeSession(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	endedCount, err := s.store.Queries.EndSession(ctx, id, actor.ID)
	if err != nil {
		return fmt.Errorf("end session %s: %w", id, err)
	}
	if endedCount == 0 {
		return problem.NotFound("session", id)
	}
	return nil
}
