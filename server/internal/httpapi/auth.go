package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
)

func (s *Server) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	result, err := s.Auth.Login(ctx, *request.Body)
	return api.Login200JSONResponse(result), err
}

func (s *Server) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	tokens, err := s.Auth.Refresh(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(tokens), err
}

func (s *Server) Logout(ctx context.Context, request api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, s.Auth.Logout(ctx, request.Body.RefreshToken)
}

func (s *Server) CreateSocketToken(ctx context.Context, _ api.CreateSocketTokenRequestObject) (api.CreateSocketTokenResponseObject, error) {
	token, err := s.Auth.IssueSocketToken(ctx, getActor(ctx))
	return api.CreateSocketToken200JSONResponse{Token: token}, err
}
