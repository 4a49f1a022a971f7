package administration

import (
	"context"
	"slices"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/organisation"
	"fallbuch/server/internal/problem"
)

// ReplaceDaysOff sets the extra days off of one year. Other years keep theirs, so their balances do not change.
func ReplaceDaysOff(ctx context.Context, store *database.Store, actor access.Actor, year int, days []api.Date) error {
	if index := slices.IndexFunc(days, func(day api.Date) bool { return day.Year() != year }); index >= 0 {
		return problem.Invalid("invalid_request", "day %s is not in the year %d", days[index], year)
	}
	current, err := organisation.Get(ctx, store.Queries, actor)
	if err != nil {
		return err
	}
	daysOff := append(slices.DeleteFunc(current.ExtraDaysOff, func(day api.Date) bool { return day.Year() == year }), days...)
	_, err = PutOrganisation(ctx, store, actor, api.OrganisationInput{
		Name: current.Name, FederalState: current.FederalState, ExtraDaysOff: &daysOff,
		Street: current.Street, Postcode: current.Postcode, Town: current.Town,
	})
	return err
}
