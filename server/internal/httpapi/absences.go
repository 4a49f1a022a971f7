package httpapi

import (
	"context"

	"fallbuch/server/internal/absence"
	"fallbuch/server/internal/api"
)

func (s *Server) ListAbsences(ctx context.Context, request api.ListAbsencesRequestObject) (api.ListAbsencesResponseObject, error) {
	list, err := absence.List(ctx, s.Store, getActor(ctx), request.Params)
	return api.ListAbsences200JSONResponse(list), err
}

func (s *Server) GetAbsence(ctx context.Context, request api.GetAbsenceRequestObject) (api.GetAbsenceResponseObject, error) {
	record, err := absence.Get(ctx, s.Store.Queries, getActor(ctx), request.ID)
	return api.GetAbsence200JSONResponse(record), err
}

func (s *Server) PutAbsence(ctx context.Context, request api.PutAbsenceRequestObject) (api.PutAbsenceResponseObject, error) {
	record, err := absence.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutAbsence200JSONResponse(record), err
}

func (s *Server) ApproveAbsence(ctx context.Context, request api.ApproveAbsenceRequestObject) (api.ApproveAbsenceResponseObject, error) {
	record, err := absence.Approve(ctx, s.Store, getActor(ctx), request.ID, api.GetValueOr(request.Body, api.AbsenceApproval{}))
	return api.ApproveAbsence200JSONResponse(record), err
}

func (s *Server) RejectAbsence(ctx context.Context, request api.RejectAbsenceRequestObject) (api.RejectAbsenceResponseObject, error) {
	record, err := absence.Reject(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.RejectAbsence200JSONResponse(record), err
}

func (s *Server) CancelAbsence(ctx context.Context, request api.CancelAbsenceRequestObject) (api.CancelAbsenceResponseObject, error) {
	record, err := absence.Cancel(ctx, s.Store, getActor(ctx), request.ID)
	return api.CancelAbsence200JSONResponse(record), err
}

func (s *Server) GetVacationBalance(ctx context.Context, request api.GetVacationBalanceRequestObject) (api.GetVacationBalanceResponseObject, error) {
	balance, err := absence.GetBalance(ctx, s.Store.Queries, getActor(ctx), request.ID, request.Year)
	return api.GetVacationBalance200JSONResponse(balance), err
}
