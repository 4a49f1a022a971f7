package holiday_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/holiday"
)

func listDates(state api.FederalState, year int) []string {
	return api.MapSlice(holiday.List(state, year, year), func(record api.Holiday) string { return record.Date.Format("01-02") })
}

func TestList_ReturnsHolidaysOfEveryState(t *testing.T) {
	t.Parallel()
	const (
		epiphany, womensDay, easterSunday, whitSunday = "01-06", "03-08", "03-28", "05-16"
		corpusChristi, assumption, childrensDay       = "05-27", "08-15", "09-20"
		reformation, allSaints, repentance            = "10-31", "11-01", "11-17"
	)
	nationwide := []string{"01-01", "03-26", "03-29", "05-01", "05-06", "05-17", "10-03", "12-25", "12-26"}
	regionalByState := map[api.FederalState][]string{
		"BB": {easterSunday, whitSunday, reformation},
		"BE": {womensDay},
		"BW": {epiphany, corpusChristi, allSaints},
		"BY": {epiphany, corpusChristi, allSaints},
		"HB": {reformation},
		"HE": {corpusChristi},
		"HH": {reformation},
		"MV": {womensDay, reformation},
		"NI": {reformation},
		"NW": {corpusChristi, allSaints},
		"RP": {corpusChristi, allSaints},
		"SH": {reformation},
		"SL": {corpusChristi, assumption, allSaints},
		"SN": {reformation, repentance},
		"ST": {epiphany, reformation},
		"TH": {childrensDay, reformation},
	}

	for state, regional := range regionalByState {
		assert.ElementsMatch(t, slices.Concat(nationwide, regional), listDates(state, 2027), state)
	}
}

func TestList_ReturnsOneOffHolidaysOnlyInTheirYear(t *testing.T) {
	t.Parallel()
	assert.Contains(t, listDates(api.FederalStateBE, 2025), "05-08")
	assert.Contains(t, listDates(api.FederalStateBE, 2028), "06-17")
	assert.NotContains(t, listDates(api.FederalStateBE, 2029), "06-17")
}

func TestCalendar_TreatsSundayAsWeekdaySeven(t *testing.T) {
	t.Parallel()
	sunday := time.Date(2027, time.January, 17, 0, 0, 0, 0, time.UTC)

	assert.True(t, holiday.NewCalendar(api.FederalStateHE, nil, 2027).IsWorkingDay(sunday, []int{7}))
}
