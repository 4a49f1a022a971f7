package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/assignment"
)

func (s *Server) ListAssignments(ctx context.Context, request api.ListAssignmentsRequestObject) (api.ListAssignmentsResponseObject, error) {
	list, err := assignment.List(ctx, s.Store, getActor(ctx), request.Params)
	return api.ListAssignments200JSONResponse(list), err
}

func (s *Server) GetAssignment(ctx context.Context, request api.GetAssignmentRequestObject) (api.GetAssignmentResponseObject, error) {
	record, err := assignment.Get(ctx, s.Store.Queries, getActor(ctx), request.ID)
	return api.GetAssignment200JSONResponse(record), err
}

func (s *Server) PutAssignment(ctx context.Context, request api.PutAssignmentRequestObject) (api.PutAssignmentResponseObject, error) {
	record, err := assignment.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutAssignment200JSONResponse(record), err
}

func (s *Server) PutAdminAssignment(ctx context.Context, request api.PutAdminAssignmentRequestObject) (api.PutAdminAssignmentResponseObject, error) {
	record, err := assignment.PutFromPlatform(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutAdminAssignment200JSONResponse(record), err
}

func (s *Server) CancelAssignment(ctx context.Context, request api.CancelAssignmentRequestObject) (api.CancelAssignmentResponseObject, error) {
	record, err := assignment.Cancel(ctx, s.Store, getActor(ctx), request.ID)
	return api.CancelAssignment200JSONResponse(record), err
}
