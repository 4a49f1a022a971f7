package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
)

const (
	accessAudience = "api"
	accessLifetime = 15 * time.Minute

	// A socket token travels in a URL, which proxies log, so it opens nothing else and expires quickly.
	socketAudience = "socket"
	socketLifetime = 30 * time.Second
)

// CodeUserDeactivated is the problem code for a deactivated user.
const CodeUserDeactivated = "user_deactivated"

// Credential names a user's session, or the web platform by the hash of its API key.
// It carries no role: the database decides that on every request.
type Credential struct {
	SessionID  uuid.UUID `json:"sid,omitzero"`
	APIKeyHash []byte    `json:"key,omitempty"`
}

type claims struct {
	jwt.RegisteredClaims
	Credential
}

// IssueAccessToken returns a bearer token for a session.
func (s *Service) IssueAccessToken(sessionID uuid.UUID) (string, error) {
	return s.issueToken(Credential{SessionID: sessionID}, accessAudience, accessLifetime)
}

// IssueSocketToken returns a token that opens the WebSocket as actor.
func (s *Service) IssueSocketToken(ctx context.Context, actor access.Actor) (string, error) {
	credential := Credential{SessionID: actor.SessionID}
	if actor.Role == access.RolePlatform {
		organisation, err := s.store.Queries.GetOrganisation(ctx, actor.OrgID)
		if err != nil {
			return "", fmt.Errorf("get organisation %s: %w", actor.OrgID, err)
		}
		credential.APIKeyHash = organisation.ApiKeyHash
	}
	return s.issueToken(credential, socketAudience, socketLifetime)
}

// ParseAccessToken checks signature, audience and expiry. Authenticate checks the session.
func (s *Service) ParseAccessToken(token string) (Credential, error) {
	return s.parseToken(token, accessAudience)
}

// ParseSocketToken is ParseAccessToken for the WebSocket.
func (s *Service) ParseSocketToken(token string) (Credential, error) {
	return s.parseToken(token, socketAudience)
}

// Authenticate returns the credential's actor as the database describes it now, or a 401.
func (s *Service) Authenticate(ctx context.Context, credential Credential) (access.Actor, error) {
	if credential.APIKeyHash != nil {
		return s.authenticatePlatform(ctx, credential.APIKeyHash)
	}
	session, err := s.store.Queries.GetSessionActor(ctx, credential.SessionID)
	switch {
	case database.IsNoRows(err):
		return access.Actor{}, newSessionExpiredError()
	case err != nil:
		return access.Actor{}, fmt.Errorf("get session %s: %w", credential.SessionID, err)
	case !session.Active:
		return access.Actor{}, newDeactivatedError(http.StatusUnauthorized)
	case session.EndReason != nil:
		return access.Actor{}, newUnauthorizedError(*session.EndReason, "the session has ended")
	}
	location, err := access.LoadLocation(session.TimeZone)
	return access.Actor{
		ID: session.UserID, OrgID: session.OrgID, Role: api.Role(session.Role), SessionID: session.ID, Location: location,
	}, err
}

func (s *Service) authenticatePlatform(ctx context.Context, apiKeyHash []byte) (access.Actor, error) {
	organisation, err := s.store.Queries.GetOrganisationByAPIKey(ctx, apiKeyHash)
	if database.IsNoRows(err) {
		return access.Actor{}, newUnauthorizedError("unauthorized", "the bearer token is not a valid API key")
	}
	if err != nil {
		return access.Actor{}, fmt.Errorf("get organisation by API key: %w", err)
	}
	return access.NewPlatformActor(organisation.ID, organisation.TimeZone)
}

func (s *Service) issueToken(credential Credential, audience string, lifetime time.Duration) (string, error) {
	now := s.store.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		Credential: credential,
		RegisteredClaims: jwt.RegisteredClaims{
			Audience:  jwt.ClaimStrings{audience},
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(lifetime)),
		},
	}).SignedString(s.signingKey)
}

func (s *Service) parseToken(token, audience string) (Credential, error) {
	var parsed claims
	_, err := jwt.ParseWithClaims(token, &parsed,
		func(*jwt.Token) (any, error) { return s.signingKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.store.Now),
	)
	if err != nil {
		return Credential{}, newUnauthorizedError("unauthorized", "the token is missing, invalid or expired")
	}
	return parsed.Credential, nil
}
