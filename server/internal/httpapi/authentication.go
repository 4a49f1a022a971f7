package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/problem"
)

type actorContextKey struct{}

// getActor returns the caller of an operation that requires a token or key.
func getActor(ctx context.Context) access.Actor {
	return ctx.Value(actorContextKey{}).(access.Actor)
}

// authenticateRequests enforces each operation's `security` from the OpenAPI file.
func (s *Server) authenticateRequests(routes routesByPattern) api.MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return s.handleErrors(func(w http.ResponseWriter, r *http.Request) error {
			route := routes[r.Pattern]
			requirements := api.GetValueOr(route.Operation.Security, route.Spec.Security)
			if len(requirements) == 0 {
				next.ServeHTTP(w, r)
				return nil
			}
			credential, err := s.parseCredential(r, requirements)
			if err != nil {
				return err
			}
			actor, err := s.Auth.Authenticate(r.Context(), credential)
			if err != nil {
				return err
			}
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), actorContextKey{}, actor)))
			return nil
		})
	}
}

func (s *Server) parseCredential(r *http.Request, requirements openapi3.SecurityRequirements) (auth.Credential, error) {
	token := strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
	isAPIKey := strings.HasPrefix(token, administration.APIKeyPrefix)
	switch {
	case isAPIKey && hasScheme(requirements, "apiKey"):
		return auth.Credential{APIKeyHash: auth.HashSecret(token)}, nil
	case !isAPIKey && hasScheme(requirements, "accessToken"):
		return s.Auth.ParseAccessToken(token)
	default:
		return auth.Credential{}, problem.New(http.StatusUnauthorized, "unauthorized", "this operation takes another kind of bearer token")
	}
}

func hasScheme(requirements openapi3.SecurityRequirements, scheme string) bool {
	return slices.ContainsFunc(requirements, func(requirement openapi3.SecurityRequirement) bool {
		_, isListed := requirement[scheme]
		return isListed
	})
}
