package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/quota"
)

func (s *Server) PutServiceQuota(ctx context.Context, request api.PutServiceQuotaRequestObject) (api.PutServiceQuotaResponseObject, error) {
	record, err := quota.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutServiceQuota200JSONResponse(record), err
}

func (s *Server) DeleteServiceQuota(ctx context.Context, request api.DeleteServiceQuotaRequestObject) (api.DeleteServiceQuotaResponseObject, error) {
	return api.DeleteServiceQuota204Response{}, quota.Delete(ctx, s.Store, getActor(ctx), request.ID)
}
