// Package administration holds the writes of the web platform and the command line.
package administration

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// APIKeyPrefix tells an API key from an access token.
const APIKeyPrefix = "fbk_"

// CreatedOrganisation holds the only copy of the API key.
type CreatedOrganisation struct {
	ID     uuid.UUID
	Code   string
	APIKey string
}

// CreateOrganisation adds an organisation without users.
func CreateOrganisation(ctx context.Context, store *database.Store, code, name string, state api.FederalState) (CreatedOrganisation, error) {
	created := CreatedOrganisation{ID: uuid.New(), Code: auth.NormaliseName(code), APIKey: generateAPIKey()}
	if created.Code == "" || strings.TrimSpace(name) == "" {
		return CreatedOrganisation{}, problem.Invalid("invalid_request", "code and name must not be empty")
	}
	if !state.Valid() {
		return CreatedOrganisation{}, problem.Invalid("invalid_request", "federal state %q is not a code such as HE or BY", state)
	}
	actor := access.Actor{ID: created.ID, OrgID: created.ID, Role: access.RolePlatform}
	return database.Write(ctx, store, actor, func(tx *database.Tx) (CreatedOrganisation, error) {
		err := tx.InsertOrganisation(ctx, queries.InsertOrganisationParams{
			ID: created.ID, Code: created.Code, Name: name, FederalState: string(state), ApiKeyHash: auth.HashSecret(created.APIKey),
		})
		if database.ViolatesConstraint(err, "organisations_code_unique") {
			return created, problem.Conflict("organisation_code_taken", "organisation code %q is in use", created.Code)
		}
		if err != nil {
			return created, fmt.Errorf("insert organisation %s: %w", created.Code, err)
		}
		return created, audit.Append(ctx, tx, api.EntityOrganisation, created.ID, "create")
	})
}

// GetActorByCode returns the actor under which a command works on an organisation.
func GetActorByCode(ctx context.Context, store *database.Store, code string) (access.Actor, error) {
	row, err := store.Queries.GetOrganisationByCode(ctx, auth.NormaliseName(code))
	if database.IsNoRows(err) {
		return access.Actor{}, fmt.Errorf("no organisation has the code %q", code)
	}
	if err != nil {
		return access.Actor{}, fmt.Errorf("get organisation %q: %w", code, err)
	}
	return access.NewPlatformActor(row.ID, row.TimeZone)
}

func generateAPIKey() string {
	return APIKeyPrefix + rand.Text() + rand.Text()
}
