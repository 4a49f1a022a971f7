package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/message"
)

func (s *Server) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	list, err := message.ListThreads(ctx, s.Store, getActor(ctx), request.Params)
	return api.ListThreads200JSONResponse(list), err
}

func (s *Server) PutThread(ctx context.Context, request api.PutThreadRequestObject) (api.PutThreadResponseObject, error) {
	record, err := message.PutThread(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutThread200JSONResponse(record), err
}

func (s *Server) AddThreadMembers(ctx context.Context, request api.AddThreadMembersRequestObject) (api.AddThreadMembersResponseObject, error) {
	record, err := message.AddMembers(ctx, s.Store, getActor(ctx), request.ID, request.Body.MemberIds)
	return api.AddThreadMembers200JSONResponse(record), err
}

func (s *Server) LeaveThread(ctx context.Context, request api.LeaveThreadRequestObject) (api.LeaveThreadResponseObject, error) {
	return api.LeaveThread204Response{}, message.Leave(ctx, s.Store, getActor(ctx), request.ID)
}

func (s *Server) MarkThreadRead(ctx context.Context, request api.MarkThreadReadRequestObject) (api.MarkThreadReadResponseObject, error) {
	return api.MarkThreadRead204Response{}, message.MarkRead(ctx, s.Store, getActor(ctx), request.ID, request.Body.Sequence)
}

func (s *Server) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	list, err := message.ListMessages(ctx, s.Store, getActor(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(list), err
}

func (s *Server) PutMessage(ctx context.Context, request api.PutMessageRequestObject) (api.PutMessageResponseObject, error) {
	record, err := message.Send(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutMessage200JSONResponse(record), err
}
