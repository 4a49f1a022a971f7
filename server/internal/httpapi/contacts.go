package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/contact"
)

func (s *Server) ListClientContacts(ctx context.Context, request api.ListClientContactsRequestObject) (api.ListClientContactsResponseObject, error) {
	list, err := contact.ListByClient(ctx, s.Store, getActor(ctx), request.ID, request.Params)
	return api.ListClientContacts200JSONResponse(list), err
}

func (s *Server) PutContact(ctx context.Context, request api.PutContactRequestObject) (api.PutContactResponseObject, error) {
	record, err := contact.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutContact200JSONResponse(record), err
}

func (s *Server) DeleteContact(ctx context.Context, request api.DeleteContactRequestObject) (api.DeleteContactResponseObject, error) {
	return api.DeleteContact204Response{}, contact.Delete(ctx, s.Store, getActor(ctx), request.ID)
}

func (s *Server) PutAdminContact(ctx context.Context, request api.PutAdminContactRequestObject) (api.PutAdminContactResponseObject, error) {
	record, err := contact.Put(ctx, s.Store, getActor(ctx), request.ID, *request.Body)
	return api.PutAdminContact200JSONResponse(record), err
}

func (s *Server) DeleteAdminContact(ctx context.Context, request api.DeleteAdminContactRequestObject) (api.DeleteAdminContactResponseObject, error) {
	return api.DeleteAdminContact204Response{}, contact.Delete(ctx, s.Store, getActor(ctx), request.ID)
}
