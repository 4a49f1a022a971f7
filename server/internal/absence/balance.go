package absence

import (
	"context"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/holiday"
	"fallbuch/server/internal/organisation"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/user"
)

const halfDayDuration = 12 * time.Hour

// GetBalance returns a user's vacation balance, or 404 if actor does not read that user's employment.
func GetBalance(ctx context.Context, q *queries.Queries, actor access.Actor, userID uuid.UUID, year int) (api.VacationBalance, error) {
	owner, err := user.Get(ctx, q, actor, userID)
	if err != nil {
		return api.VacationBalance{}, err
	}
	if owner.Employment == nil {
		return api.VacationBalance{}, problem.NotFound("vacation balance of user", userID)
	}
	settings, err := organisation.Get(ctx, q, actor)
	if err != nil {
		return api.VacationBalance{}, err
	}
	yearStart := time.Date(year, time.January, 1, 0, 0, 0, 0, actor.Location)
	absences, err := listActive(ctx, q, actor, userID, yearStart, yearStart.AddDate(1, 0, 0))
	if err != nil {
		return api.VacationBalance{}, err
	}
	calendar := holiday.NewCalendar(settings.FederalState, settings.ExtraDaysOff, year)
	return CalculateBalance(absences, *owner.Employment, calendar, year), nil
}

// CalculateBalance counts each half of a working day in year that is vacation and not sickness.
func CalculateBalance(absences []api.Absence, employment api.Employment, calendar holiday.Calendar, year int) api.VacationBalance {
	balance := api.VacationBalance{EntitlementDays: employment.AnnualLeaveDays + employment.LeaveCarryOver[strconv.Itoa(year)]}
	for start := time.Date(year, time.January, 1, 0, 0, 0, 0, time.UTC); start.Year() == year; start = start.Add(halfDayDuration) {
		isCovered := func(kind api.AbsenceKind, status api.AbsenceStatus) bool {
			return slices.ContainsFunc(absences, func(record api.Absence) bool {
				return record.Kind == kind && record.Status == status &&
					getRange(record, time.UTC).overlaps(timeRange{start, start.Add(halfDayDuration)})
			})
		}
		day := start.Truncate(2 * halfDayDuration)
		if !calendar.IsWorkingDay(day, employment.WorkingWeekdays) || isCovered(api.AbsenceKindSick, api.AbsenceStatusApproved) {
			continue
		}
		if isCovered(api.AbsenceKindVacation, api.AbsenceStatusApproved) {
			balance.ApprovedDays += 0.5
		}
		if isCovered(api.AbsenceKindVacation, api.AbsenceStatusRequested) {
			balance.RequestedDays += 0.5
		}
	}
	balance.RemainingDays = balance.EntitlementDays - balance.ApprovedDays - balance.RequestedDays
	return balance
}
