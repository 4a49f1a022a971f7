package httpapi

import (
	"bytes"
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/docentry"
)

func (s *Server) GetDocumentation(ctx context.Context, request api.GetDocumentationRequestObject) (api.GetDocumentationResponseObject, error) {
	record, err := docentry.Open(ctx, s.Store, getActor(ctx), request.ID)
	return api.GetDocumentation200JSONResponse(record), err
}

func (s *Server) PutDocumentation(ctx context.Context, request api.PutDocumentationRequestObject) (api.PutDocumentationResponseObject, error) {
	record, err := docentry.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutDocumentation200JSONResponse(record), err
}

func (s *Server) DeleteDocumentation(ctx context.Context, request api.DeleteDocumentationRequestObject) (api.DeleteDocumentationResponseObject, error) {
	return api.DeleteDocumentation204Response{}, docentry.Delete(ctx, s.Store, getActor(ctx), request.ID)
}

func (s *Server) FinaliseDocumentation(ctx context.Context, request api.FinaliseDocumentationRequestObject) (api.FinaliseDocumentationResponseObject, error) {
	record, err := docentry.Finalise(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.FinaliseDocumentation200JSONResponse(record), err
}

func (s *Server) AcknowledgeConcern(ctx context.Context, request api.AcknowledgeConcernRequestObject) (api.AcknowledgeConcernResponseObject, error) {
	record, err := docentry.AcknowledgeConcern(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.AcknowledgeConcern200JSONResponse(record), err
}

func (s *Server) GetDocumentationPdf(ctx context.Context, request api.GetDocumentationPdfRequestObject) (api.GetDocumentationPdfResponseObject, error) {
	content, err := docentry.ExportPDF(ctx, s.Store, getActor(ctx), request.ID)
	return api.GetDocumentationPdf200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
