// Package organisation reads an organisation's settings.
package organisation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
	"fallbuch/server/internal/holiday"
)

const (
	pastHolidayYears   = 3
	futureHolidayYears = 10
)

// Module syncs the caller's organisation.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityOrganisation, "readable_organisations", listByIDs,
		func(record api.Organisation) uuid.UUID { return record.ID }),
}}

// Get returns the actor's organisation.
func Get(ctx context.Context, q *queries.Queries, actor access.Actor) (api.Organisation, error) {
	row, err := q.GetOrganisation(ctx, actor.OrgID)
	if err != nil {
		return api.Organisation{}, fmt.Errorf("get organisation %s: %w", actor.OrgID, err)
	}
	state, year := api.FederalState(row.FederalState), time.Now().Year()
	return api.Organisation{
		ID:           row.ID,
		Code:         row.Code,
		Name:         row.Name,
		TimeZone:     row.TimeZone,
		FederalState: state,
		ExtraDaysOff: api.MapSlice(row.ExtraDaysOff, api.ToDate),
		Holidays:     holiday.List(state, year-pastHolidayYears, year+futureHolidayYears),
		Street:       row.Street,
		Postcode:     row.Postcode,
		Town:         row.Town,
	}, nil
}

// An organisation's feed names no organisation but itself.
func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, _ []uuid.UUID) ([]api.Organisation, error) {
	record, err := Get(ctx, q, actor)
	return []api.Organisation{record}, err
}
