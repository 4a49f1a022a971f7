package httpapi

import (
	"context"

	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
)

func (s *Server) MarkAlertRead(ctx context.Context, request api.MarkAlertReadRequestObject) (api.MarkAlertReadResponseObject, error) {
	return api.MarkAlertRead204Response{}, alert.MarkRead(ctx, s.Store, getActor(ctx), request.ID)
}
