package absence

import (
	"time"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/problem"
)

const (
	noonHour = 12
	// Parental leave, the longest absence, lasts up to three years.
	maxDurationYears = 3
)

// timeRange is half-open.
type timeRange struct {
	start, end time.Time
}

func (r timeRange) overlaps(other timeRange) bool {
	return r.start.Before(other.end) && other.start.Before(r.end)
}

func (r timeRange) contains(other timeRange) bool {
	return !other.start.Before(r.start) && !other.end.After(r.end)
}

// getRange returns the time that an absence covers in location.
func getRange(record api.Absence, location *time.Location) timeRange {
	switch api.GetValueOr(record.HalfDayPeriod, "") {
	case api.HalfDayPeriodMorning:
		return timeRange{getHour(record.StartDate, 0, location), getHour(record.EndDate, noonHour, location)}
	case api.HalfDayPeriodAfternoon:
		return timeRange{getHour(record.StartDate, noonHour, location), getHour(record.EndDate, 24, location)}
	default:
		return timeRange{getHour(record.StartDate, 0, location), getHour(record.EndDate, 24, location)}
	}
}

// getHour takes the wall-clock hour, so it is right on the days on which the clocks change.
func getHour(day api.Date, hour int, location *time.Location) time.Time {
	return time.Date(day.Year(), day.Month(), day.Day(), hour, 0, 0, 0, location)
}

func checkDates(record api.Absence) error {
	switch {
	case record.EndDate.Before(record.StartDate.Time):
		return problem.Invalid("invalid_date_range", "endDate must not be before startDate")
	case record.HalfDay && !record.EndDate.Equal(record.StartDate.Time):
		return problem.Invalid("invalid_half_day", "halfDay requires startDate and endDate to be the same day")
	case !record.EndDate.Before(record.StartDate.AddDate(maxDurationYears, 0, 0)):
		return problem.Invalid("absence_too_long", "an absence must last at most %d years", maxDurationYears)
	default:
		return nil
	}
}

// areInConflict reports whether two absences of one user cannot both be requested or approved.
func areInConflict(a, b api.Absence) bool {
	isSicknessDuringVacation := (a.Kind == api.AbsenceKindSick && b.Kind == api.AbsenceKindVacation) ||
		(a.Kind == api.AbsenceKindVacation && b.Kind == api.AbsenceKindSick)
	return !isSicknessDuringVacation && getRange(a, time.UTC).overlaps(getRange(b, time.UTC))
}
