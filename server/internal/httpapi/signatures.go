package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/docentry"
)

func (s *Server) ListSignatures(ctx context.Context, request api.ListSignaturesRequestObject) (api.ListSignaturesResponseObject, error) {
	list, err := docentry.ListSignatures(ctx, s.Store, getActor(ctx), request.ID)
	return api.ListSignatures200JSONResponse(list), err
}

func (s *Server) PutSignature(ctx context.Context, request api.PutSignatureRequestObject) (api.PutSignatureResponseObject, error) {
	record, err := docentry.PutSignature(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutSignature200JSONResponse(record), err
}

func (s *Server) VoidSignature(ctx context.Context, request api.VoidSignatureRequestObject) (api.VoidSignatureResponseObject, error) {
	record, err := docentry.VoidSignature(ctx, s.Store, getActor(ctx), request.ID)
	return api.VoidSignature200JSONResponse(record), err
}
