package auth

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/organisation"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/user"
)

// sessionIdleTimeout ends a session that has not refreshed for this long.
const sessionIdleTimeout = 30 * 24 * time.Hour

// Login starts a session. Only a correct password reveals that the account is deactivated.
func (s *Service) Login(ctx context.Context, input api.LoginInput) (api.LoginResult, error) {
	account, err := s.checkCredentials(ctx, input.OrganisationCode, input.Username, input.Password)
	if err != nil {
		return api.LoginResult{}, err
	}
	if !account.Active {
		return api.LoginResult{}, newDeactivatedError(http.StatusForbidden)
	}

	sessionID := uuid.New()
	result := api.LoginResult{RefreshToken: generateRefreshToken(sessionID)}
	insertedCount, err := s.store.Queries.InsertSession(ctx, queries.InsertSessionParams{
		ID: sessionID, UserID: account.ID, PasswordHash: account.PasswordHash, Now: s.store.Now(),
		DeviceName: api.GetValueOr(input.DeviceName, ""), RefreshHash: HashSecret(result.RefreshToken),
	})
	if err != nil {
		return api.LoginResult{}, fmt.Errorf("insert session for user %s: %w", account.ID, err)
	}
	if insertedCount == 0 {
		return api.LoginResult{}, newInvalidCredentialsError()
	}

	actor := access.Actor{ID: account.ID, OrgID: account.OrgID}
	if result.User, err = user.Get(ctx, s.store.Queries, actor, account.ID); err != nil {
		return api.LoginResult{}, err
	}
	if result.Organisation, err = organisation.Get(ctx, s.store.Queries, actor); err != nil {
		return api.LoginResult{}, err
	}
	result.AccessToken, err = s.IssueAccessToken(sessionID)
	return result, err
}

func (s *Service) checkCredentials(ctx context.Context, organisationCode, username, password string) (queries.User, error) {
	if err := checkPasswordSize(password); err != nil {
		return queries.User{}, err
	}
	attemptKey := hashAttemptKey("password", organisationCode, username)
	if err := s.countAttempt(ctx, attemptKey); err != nil {
		return queries.User{}, err
	}
	account, err := s.findAccount(ctx, organisationCode, username)
	if err != nil {
		return queries.User{}, err
	}
	if !s.matchPassword(account.PasswordHash, password) {
		return queries.User{}, newInvalidCredentialsError()
	}
	return account, s.store.Queries.ResetAccountAttempts(ctx, attemptKey)
}

// findAccount returns the zero User for an unknown account, so that callers treat it like any other.
func (s *Service) findAccount(ctx context.Context, organisationCode, username string) (queries.User, error) {
	account, err := s.store.Queries.GetAccount(ctx, NormaliseName(organisationCode), NormaliseName(username))
	if err != nil && !database.IsNoRows(err) {
		return queries.User{}, fmt.Errorf("get account: %w", err)
	}
	return account, nil
}

// Refresh rotates refreshToken. The used token stays valid until its successor is used.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (api.TokenPair, error) {
	session, err := s.findSession(ctx, refreshToken)
	switch {
	case err != nil:
		return api.TokenPair{}, err
	case !session.Active:
		return api.TokenPair{}, newDeactivatedError(http.StatusForbidden)
	case session.EndReason != nil:
		return api.TokenPair{}, newUnauthorizedError(*session.EndReason, "the session has ended")
	case s.store.Now().Sub(session.LastUsedAt) > sessionIdleTimeout:
		return api.TokenPair{}, newSessionExpiredError()
	}

	tokens := api.TokenPair{RefreshToken: generateRefreshToken(session.ID)}
	rotatedCount, err := s.store.Queries.RotateRefreshToken(ctx, queries.RotateRefreshTokenParams{
		ID: session.ID, UsedHash: HashSecret(refreshToken), NewHash: HashSecret(tokens.RefreshToken), Now: s.store.Now(),
	})
	if err != nil {
		return api.TokenPair{}, fmt.Errorf("rotate refresh token of session %s: %w", session.ID, err)
	}
	if rotatedCount == 0 {
		return api.TokenPair{}, newSessionExpiredError()
	}
	tokens.AccessToken, err = s.IssueAccessToken(session.ID)
	return tokens, err
}

// Logout ends the session of refreshToken and closes its sockets.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	session, err := s.findSession(ctx, refreshToken)
	if err != nil {
		return err
	}
	if _, err := s.store.Queries.EndSession(ctx, session.ID, session.UserID); err != nil {
		return fmt.Errorf("end session %s: %w", session.ID, err)
	}
	return nil
}

func (s *Service) findSession(ctx context.Context, refreshToken string) (queries.GetSessionActorRow, error) {
	prefix, _, _ := strings.Cut(refreshToken, ".")
	sessionID, err := uuid.Parse(prefix)
	if err != nil {
		return queries.GetSessionActorRow{}, newSessionExpiredError()
	}
	session, err := s.store.Queries.GetSessionActor(ctx, sessionID)
	if err != nil && !database.IsNoRows(err) {
		return session, fmt.Errorf("get session %s: %w", sessionID, err)
	}
	tokenHash := HashSecret(refreshToken)
	if subtle.ConstantTimeCompare(tokenHash, session.RefreshHash) == 0 &&
		subtle.ConstantTimeCompare(tokenHash, session.PreviousRefreshHash) == 0 {
		return session, newSessionExpiredError()
	}
	return session, nil
}

func generateRefreshToken(sessionID uuid.UUID) string {
	return sessionID.String() + "." + rand.Text()
}

func newSessionExpiredError() *problem.Error {
	return newUnauthorizedError("session_expired", "the session is unknown or has expired")
}
