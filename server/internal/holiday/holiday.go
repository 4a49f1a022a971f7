// Package holiday lists the public holidays of the German federal states.
package holiday

import (
	"slices"
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/de"

	"fallbuch/server/internal/api"
)

const easterToPentecostDays = 49

// The holidays that rickar/cal lacks. Those of single municipalities, such as 15 August in most
// of Bavaria, are an organisation's extra days off.
var (
	womensDayMV    = de.Frauentag.Clone(&cal.Holiday{StartYear: 2023})
	easterSundayBB = &cal.Holiday{Name: "Ostersonntag", Func: cal.CalcEasterOffset}
	whitSundayBB   = &cal.Holiday{Name: "Pfingstsonntag", Offset: easterToPentecostDays, Func: cal.CalcEasterOffset}
	liberationBE   = &cal.Holiday{
		Name: "Tag der Befreiung", Month: time.May, Day: 8, StartYear: 2025, EndYear: 2025, Func: cal.CalcDayOfMonth,
	}
	uprisingBE = &cal.Holiday{
		Name: "Jahrestag des 17. Juni 1953", Month: time.June, Day: 17, StartYear: 2028, EndYear: 2028, Func: cal.CalcDayOfMonth,
	}
)

var holidaysByState = map[api.FederalState][]*cal.Holiday{
	api.FederalStateBB: append(slices.Clone(de.HolidaysBB), easterSundayBB, whitSundayBB),
	api.FederalStateBE: append(slices.Clone(de.HolidaysBE), liberationBE, uprisingBE),
	api.FederalStateBW: de.HolidaysBW,
	api.FederalStateBY: de.HolidaysBY,
	api.FederalStateHB: de.HolidaysHB,
	api.FederalStateHE: de.HolidaysHE,
	api.FederalStateHH: de.HolidaysHH,
	api.FederalStateMV: append(slices.Clone(de.HolidaysMV), womensDayMV),
	api.FederalStateNI: de.HolidaysNI,
	api.FederalStateNW: de.HolidaysNW,
	api.FederalStateRP: de.HolidaysRP,
	api.FederalStateSH: de.HolidaysSH,
	api.FederalStateSL: de.HolidaysSL,
	api.FederalStateSN: de.HolidaysSN,
	api.FederalStateST: de.HolidaysST,
	api.FederalStateTH: de.HolidaysTH,
}

// List returns the holidays of state from firstYear to lastYear inclusive, by date.
func List(state api.FederalState, firstYear, lastYear int) []api.Holiday {
	holidays := []api.Holiday{}
	for year := firstYear; year <= lastYear; year++ {
		for _, definition := range holidaysByState[state] {
			if day, _ := definition.Calc(year); !day.IsZero() {
				date := time.Date(day.Year(), day.Month(), day.Day(), 0, 0, 0, 0, time.UTC)
				holidays = append(holidays, api.Holiday{Date: api.ToDate(date), Name: definition.Name})
			}
		}
	}
	slices.SortFunc(holidays, func(a, b api.Holiday) int { return a.Date.Compare(b.Date.Time) })
	return holidays
}
