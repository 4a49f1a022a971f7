package httpapi

import (
	"context"

	"fallbuch/server/internal/api"
)

func (s *Server) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, s.Auth.RequestPasswordReset(ctx, *request.Body)
}

func (s *Server) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	return api.ConfirmPasswordReset204Response{}, s.Auth.ConfirmPasswordReset(ctx, *request.Body)
}

func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, s.Auth.ChangePassword(ctx, getActor(ctx), *request.Body)
}

func (s *Server) VerifyPassword(ctx context.Context, request api.VerifyPasswordRequestObject) (api.VerifyPasswordResponseObject, error) {
	return api.VerifyPassword204Response{}, s.Auth.VerifyPassword(ctx, getActor(ctx), request.Body.Password)
}

func (s *Server) ListSessions(ctx context.Context, _ api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	sessions, err := s.Auth.ListSessions(ctx, getActor(ctx))
	return api.ListSessions200JSONResponse{Items: sessions}, err
}

func (s *Server) RevokeSession(ctx context.Context, request api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, s.Auth.RevokeSession(ctx, getActor(ctx), request.ID)
}
