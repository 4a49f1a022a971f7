package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/calendar"
)

func (s *Server) ListCalendarItems(ctx context.Context, request api.ListCalendarItemsRequestObject) (api.ListCalendarItemsResponseObject, error) {
	list, err := calendar.List(ctx, s.Store, getActor(ctx), request.Params)
	return api.ListCalendarItems200JSONResponse(list), err
}

func (s *Server) PutCalendarItem(ctx context.Context, request api.PutCalendarItemRequestObject) (api.PutCalendarItemResponseObject, error) {
	record, err := calendar.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutCalendarItem200JSONResponse(record), err
}

func (s *Server) DeleteCalendarItem(ctx context.Context, request api.DeleteCalendarItemRequestObject) (api.DeleteCalendarItemResponseObject, error) {
	return api.DeleteCalendarItem204Response{}, calendar.Delete(ctx, s.Store, getActor(ctx), request.ID)
}
