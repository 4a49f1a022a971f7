package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/notice"
)

func (s *Server) ListNotices(ctx context.Context, request api.ListNoticesRequestObject) (api.ListNoticesResponseObject, error) {
	list, err := notice.List(ctx, s.Store, getActor(ctx), request.Params)
	return api.ListNotices200JSONResponse(list), err
}

func (s *Server) PutNotice(ctx context.Context, request api.PutNoticeRequestObject) (api.PutNoticeResponseObject, error) {
	record, err := notice.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutNotice200JSONResponse(record), err
}

func (s *Server) WithdrawNotice(ctx context.Context, request api.WithdrawNoticeRequestObject) (api.WithdrawNoticeResponseObject, error) {
	return api.WithdrawNotice204Response{}, notice.Withdraw(ctx, s.Store, getActor(ctx), request.ID)
}

func (s *Server) MarkNoticeRead(ctx context.Context, request api.MarkNoticeReadRequestObject) (api.MarkNoticeReadResponseObject, error) {
	return api.MarkNoticeRead204Response{}, notice.MarkRead(ctx, s.Store, getActor(ctx), request.ID)
}
