package administration

import (
	"context"
	"fmt"
	"time"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/organisation"
	"fallbuch/server/internal/problem"
)

// PutOrganisation replaces the settings. An omitted timeZone keeps its value.
func PutOrganisation(ctx context.Context, store *database.Store, actor access.Actor, input api.OrganisationInput) (api.Organisation, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Organisation, error) {
		timeZone := api.GetValueOr(input.TimeZone, actor.Location.String())
		if err := checkTimeZone(ctx, tx, timeZone); err != nil {
			return api.Organisation{}, err
		}
		err := tx.UpdateOrganisation(ctx, queries.UpdateOrganisationParams{
			ID: actor.OrgID, Name: input.Name, FederalState: string(input.FederalState), TimeZone: timeZone,
			ExtraDaysOff: api.MapSlice(api.GetValueOr(input.ExtraDaysOff, nil), func(day api.Date) time.Time { return day.Time }),
			Street:       input.Street, Postcode: input.Postcode, Town: input.Town,
		})
		if err != nil {
			return api.Organisation{}, fmt.Errorf("update organisation %s: %w", actor.OrgID, err)
		}
		if err := audit.Append(ctx, tx, api.EntityOrganisation, actor.OrgID, "save"); err != nil {
			return api.Organisation{}, err
		}
		return organisation.Get(ctx, tx.Queries, actor)
	})
}

// checkTimeZone refuses a change once records exist whose days and months the current zone defined.
func checkTimeZone(ctx context.Context, tx *database.Tx, timeZone string) error {
	if timeZone == tx.Actor.Location.String() {
		return nil
	}
	if _, err := time.LoadLocation(timeZone); err != nil || timeZone == "Local" {
		return problem.Invalid("invalid_request", "timeZone must be an IANA name such as Europe/Berlin")
	}
	hasRecords, err := tx.HasRecordsInTimeZone(ctx, tx.Actor.OrgID)
	if err != nil {
		return fmt.Errorf("find time entries and absences: %w", err)
	}
	if hasRecords {
		return problem.Conflict("time_zone_in_use", "timeZone cannot change once time entries or absences exist")
	}
	return nil
}

// RotateAPIKey returns the only copy of the new key and closes the old key's sockets.
func RotateAPIKey(ctx context.Context, store *database.Store, actor access.Actor) (string, error) {
	apiKey := generateAPIKey()
	return apiKey, database.Execute(database.WithoutIdempotencyKey(ctx), store, actor, func(tx *database.Tx) error {
		if err := tx.ReplaceAPIKey(ctx, auth.HashSecret(apiKey), actor.OrgID); err != nil {
			return fmt.Errorf("replace API key of organisation %s: %w", actor.OrgID, err)
		}
		return audit.Append(ctx, tx, api.EntityOrganisation, actor.OrgID, "rotate_api_key")
	})
}
