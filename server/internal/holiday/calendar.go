package holiday

import (
	"slices"
	"time"

	"fallbuch/server/internal/api"
)

// Calendar holds an organisation's days off in one year.
type Calendar struct {
	daysOff []api.Date
}

// NewCalendar joins the public holidays of year with the organisation's extra days off.
func NewCalendar(state api.FederalState, extraDaysOff []api.Date, year int) Calendar {
	holidayDates := api.MapSlice(List(state, year, year), func(holiday api.Holiday) api.Date { return holiday.Date })
	return Calendar{daysOff: append(holidayDates, extraDaysOff...)}
}

// IsWorkingDay reports whether day, at midnight UTC, is one of the ISO workingWeekdays and no day off.
func (c Calendar) IsWorkingDay(day time.Time, workingWeekdays []int) bool {
	isoWeekday := (int(day.Weekday())+6)%7 + 1
	isDayOff := slices.ContainsFunc(c.daysOff, func(dayOff api.Date) bool { return dayOff.Equal(day) })
	return slices.Contains(workingWeekdays, isoWeekday) && !isDayOff
}
