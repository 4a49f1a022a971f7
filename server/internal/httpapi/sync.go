package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feed"
)

func (s *Server) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	page, err := feed.Pull(ctx, s.Store, s.Entities, getActor(ctx), request.Params.Cursor)
	return api.PullChanges200JSONResponse(page), err
}

func (s *Server) PullPlatformChanges(ctx context.Context, request api.PullPlatformChangesRequestObject) (api.PullPlatformChangesResponseObject, error) {
	page, err := feed.Pull(ctx, s.Store, s.Entities, getActor(ctx), request.Params.Cursor)
	return api.PullPlatformChanges200JSONResponse{
		Changes: page.Changes, Removals: page.Removals,
		Cursor: page.Cursor, HasMore: page.HasMore,
	}, err
}
