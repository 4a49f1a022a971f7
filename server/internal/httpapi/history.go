package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/history"
)

func (s *Server) ListClientHistory(ctx context.Context, request api.ListClientHistoryRequestObject) (api.ListClientHistoryResponseObject, error) {
	list, err := history.List(ctx, s.Store, getActor(ctx), request.ID, request.Params)
	return api.ListClientHistory200JSONResponse(list), err
}
