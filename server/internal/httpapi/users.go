package httpapi

import (
	"context"

	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
)

func (s *Server) PutUser(ctx context.Context, request api.PutUserRequestObject) (api.PutUserResponseObject, error) {
	record, err := administration.PutUser(ctx, s.Store, getActor(ctx), request.ID, *request.Body, s.PasswordCost)
	return api.PutUser200JSONResponse(record), err
}
