package httpapi

import (
	"context"

	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
)

func (s *Server) PutOrganisation(ctx context.Context, request api.PutOrganisationRequestObject) (api.PutOrganisationResponseObject, error) {
	record, err := administration.PutOrganisation(ctx, s.Store, getActor(ctx), *request.Body)
	return api.PutOrganisation200JSONResponse(record), err
}

func (s *Server) RotateAPIKey(ctx context.Context, _ api.RotateAPIKeyRequestObject) (api.RotateAPIKeyResponseObject, error) {
	apiKey, err := administration.RotateAPIKey(ctx, s.Store, getActor(ctx))
	return api.RotateAPIKey200JSONResponse{APIKey: apiKey}, err
}
