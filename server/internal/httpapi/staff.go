package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/staff"
)

func (s *Server) ListStaff(ctx context.Context, request api.ListStaffRequestObject) (api.ListStaffResponseObject, error) {
	list, err := staff.List(ctx, s.Store, getActor(ctx), request.Params)
	return api.ListStaff200JSONResponse(list), err
}
