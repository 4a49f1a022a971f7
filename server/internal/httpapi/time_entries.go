package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/timeentry"
)

func (s *Server) ListTimeEntries(ctx context.Context, request api.ListTimeEntriesRequestObject) (api.ListTimeEntriesResponseObject, error) {
	list, err := timeentry.List(ctx, s.Store, getActor(ctx), request.Params)
	return api.ListTimeEntries200JSONResponse(list), err
}

func (s *Server) PutTimeEntry(ctx context.Context, request api.PutTimeEntryRequestObject) (api.PutTimeEntryResponseObject, error) {
	record, err := timeentry.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutTimeEntry200JSONResponse(record), err
}

func (s *Server) DeleteTimeEntry(ctx context.Context, request api.DeleteTimeEntryRequestObject) (api.DeleteTimeEntryResponseObject, error) {
	return api.DeleteTimeEntry204Response{}, timeentry.Delete(ctx, s.Store, getActor(ctx), request.ID)
}
