package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/assignment"
)

func (s *Server) ListPool(ctx context.Context, request api.ListPoolRequestObject) (api.ListPoolResponseObject, error) {
	list, err := assignment.ListPool(ctx, s.Store, getActor(ctx), request.Params)
	return api.ListPool200JSONResponse(list), err
}

func (s *Server) ReleaseAssignment(ctx context.Context, request api.ReleaseAssignmentRequestObject) (api.ReleaseAssignmentResponseObject, error) {
	record, err := assignment.Release(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.ReleaseAssignment200JSONResponse(record), err
}

func (s *Server) TakeBackAssignment(ctx context.Context, request api.TakeBackAssignmentRequestObject) (api.TakeBackAssignmentResponseObject, error) {
	record, err := assignment.TakeBack(ctx, s.Store, getActor(ctx), request.ID)
	return api.TakeBackAssignment200JSONResponse(record), err
}

func (s *Server) AcceptAssignment(ctx context.Context, request api.AcceptAssignmentRequestObject) (api.AcceptAssignmentResponseObject, error) {
	record, err := assignment.Accept(ctx, s.Store, getActor(ctx), request.ID)
	return api.AcceptAssignment200JSONResponse(record), err
}

func (s *Server) DeclineAssignment(ctx context.Context, request api.DeclineAssignmentRequestObject) (api.DeclineAssignmentResponseObject, error) {
	record, err := assignment.Decline(ctx, s.Store, getActor(ctx), request.ID)
	return api.DeclineAssignment200JSONResponse(record), err
}

func (s *Server) AssignAssignment(ctx context.Context, request api.AssignAssignmentRequestObject) (api.AssignAssignmentResponseObject, error) {
	record, err := assignment.Assign(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.AssignAssignment200JSONResponse(record), err
}

func (s *Server) ListAssignmentCandidates(ctx context.Context, request api.ListAssignmentCandidatesRequestObject) (api.ListAssignmentCandidatesResponseObject, error) {
	list, err := assignment.ListCandidates(ctx, s.Store, getActor(ctx), request.ID)
	return api.ListAssignmentCandidates200JSONResponse(list), err
}
