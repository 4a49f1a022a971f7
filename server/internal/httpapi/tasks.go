package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/task"
)

func (s *Server) PutTask(ctx context.Context, request api.PutTaskRequestObject) (api.PutTaskResponseObject, error) {
	record, err := task.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutTask200JSONResponse(record), err
}

func (s *Server) CompleteTask(ctx context.Context, request api.CompleteTaskRequestObject) (api.CompleteTaskResponseObject, error) {
	record, err := task.SetDone(ctx, s.Store, getActor(ctx), request.ID, true)
	return api.CompleteTask200JSONResponse(record), err
}

func (s *Server) ReopenTask(ctx context.Context, request api.ReopenTaskRequestObject) (api.ReopenTaskResponseObject, error) {
	record, err := task.SetDone(ctx, s.Store, getActor(ctx), request.ID, false)
	return api.ReopenTask200JSONResponse(record), err
}

func (s *Server) DeleteTask(ctx context.Context, request api.DeleteTaskRequestObject) (api.DeleteTaskResponseObject, error) {
	return api.DeleteTask204Response{}, task.Delete(ctx, s.Store, getActor(ctx), request.ID)
}
