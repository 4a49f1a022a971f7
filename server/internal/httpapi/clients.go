package httpapi

import (
	"context"

	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/client"
)

func (s *Server) ListClients(ctx context.Context, request api.ListClientsRequestObject) (api.ListClientsResponseObject, error) {
	list, err := client.List(ctx, s.Store, getActor(ctx), request.Params)
	return api.ListClients200JSONResponse(list), err
}

func (s *Server) GetClient(ctx context.Context, request api.GetClientRequestObject) (api.GetClientResponseObject, error) {
	record, err := client.Open(ctx, s.Store, getActor(ctx), request.ID)
	return api.GetClient200JSONResponse(record), err
}

func (s *Server) PutClient(ctx context.Context, request api.PutClientRequestObject) (api.PutClientResponseObject, error) {
	record, err := administration.PutClient(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutClient200JSONResponse(record), err
}
