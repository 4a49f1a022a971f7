package importer

import (
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"fallbuch/server/internal/api"
)

// The errors of this file continue a sentence that starts with the cell's text.

const (
	minYear = 1900
	maxYear = 2199
	// A spreadsheet that turns "19.5" into a date stores a number above this.
	maxNumber = 30_000
)

var (
	dateLayouts     = []string{"2.1.2006", "2006-1-2", "2006/1/2"}
	midnightSuffix  = regexp.MustCompile(`[ T]0?0:00(:00(\.0+)?)?Z?$`)
	plainNumber     = regexp.MustCompile(`^\d+([.,]\d+)?([eE][+-]?\d+)?$`)
	ambiguousNumber = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	germanThousands = regexp.MustCompile(`^\d{1,3}\.\d{3},\d+$`)
	hoursAndMinutes = regexp.MustCompile(`^(\d{1,4}):([0-5]\d)(:00)?$`)
	hourUnit        = regexp.MustCompile(`(?i)\s*(h|std\.?|stunden|hours)$`)
	rangeDash       = regexp.MustCompile(`(?i)\s*(-|–|\bbis\b|\bto\b)\s*`)
)

func parseDate(source cell) (api.Date, error) {
	day := source.date
	for _, layout := range dateLayouts {
		if parsed, err := time.Parse(layout, midnightSuffix.ReplaceAllString(source.text, "")); err == nil && day == nil {
			day = &parsed
		}
	}
	if day == nil || day.Year() < minYear || day.Year() > maxYear {
		return api.Date{}, errors.New("is not a date: write it as 14.01.2027 or 2027-01-14")
	}
	return api.ToDate(time.Date(day.Year(), day.Month(), day.Day(), 0, 0, 0, 0, time.UTC)), nil
}

func parseNumber(source cell) (float64, error) {
	number, text := source.number, source.text
	if number == nil && ambiguousNumber.MatchString(text) {
		return 0, errors.New("is ambiguous: write it without a thousands separator and with at most two decimals")
	}
	if germanThousands.MatchString(text) {
		text = strings.Replace(text, ".", "", 1)
	}
	if parsed, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64); err == nil && number == nil && plainNumber.MatchString(text) {
		number = &parsed
	}
	if number == nil || !(*number >= 0 && *number <= maxNumber) {
		return 0, fmt.Errorf("is not a number from 0 to %d, such as 19,5", maxNumber)
	}
	return *number, nil
}

func parseInteger(source cell) (int, error) {
	number, err := parseNumber(source)
	if err != nil || number != math.Trunc(number) {
		return 0, errors.New("is not a whole number")
	}
	return int(number), nil
}

// parseHours reads "19,5", "19.5 h" or "19:30" and returns minutes.
func parseHours(source cell) (int, error) {
	source.text = hourUnit.ReplaceAllString(source.text, "")
	if source.number != nil && strings.Contains(source.text, ":") {
		// A spreadsheet stores a duration in days.
		source.number = new(*source.number * 24)
	} else if parts := hoursAndMinutes.FindStringSubmatch(source.text); parts != nil {
		duration, err := time.ParseDuration(parts[1] + "h" + parts[2] + "m")
		return int(duration.Minutes()), err
	}
	hours, err := parseNumber(source)
	return int(math.Round(hours * 60)), err
}

// choice is one value of an enumeration with its spellings, of which the first is shown in errors.
type choice[Value any] struct {
	value     Value
	spellings []string
}

type choices[Value any] []choice[Value]

func (c choices[Value]) parse(source cell) (Value, error) {
	word := normaliseWord(source.text)
	for _, candidate := range c {
		if slices.ContainsFunc(candidate.spellings, func(spelling string) bool { return normaliseWord(spelling) == word }) {
			return candidate.value, nil
		}
	}
	var none Value
	return none, fmt.Errorf("is none of: %s", strings.Join(api.MapSlice(c, func(candidate choice[Value]) string { return candidate.spellings[0] }), ", "))
}

var booleanChoices = choices[bool]{
	{true, []string{"ja", "yes", "j", "y", "x", "1", "wahr", "true", "aktiv", "active"}},
	{false, []string{"nein", "no", "n", "0", "falsch", "false", "inaktiv", "inactive"}},
}

var weekdayChoices = choices[int]{
	{1, []string{"Mo", "Montag", "Mon", "Monday", "1"}},
	{2, []string{"Di", "Dienstag", "Tu", "Tue", "Tuesday", "2"}},
	{3, []string{"Mi", "Mittwoch", "We", "Wed", "Wednesday", "3"}},
	{4, []string{"Do", "Donnerstag", "Th", "Thu", "Thursday", "4"}},
	{5, []string{"Fr", "Freitag", "Fri", "Friday", "5"}},
	{6, []string{"Sa", "Samstag", "Sat", "Saturday", "6"}},
	{7, []string{"So", "Sonntag", "Su", "Sun", "Sunday", "7"}},
}

// parseWeekdays reads "Mo-Fr" or "Mo, Mi-Fr" and returns sorted ISO weekdays.
func parseWeekdays(source cell) ([]int, error) {
	errInvalid := errors.New("is not a list of weekdays such as Mo-Fr or Mo, Mi, Do")
	// A lone "5" means five days a week more often than Fridays.
	if plainNumber.MatchString(source.text) {
		return nil, errInvalid
	}
	var weekdays []int
	for _, item := range strings.Fields(strings.Join(splitList(rangeDash.ReplaceAllString(source.text, "-")), " ")) {
		firstName, lastName, isRange := strings.Cut(item, "-")
		if !isRange {
			lastName = firstName
		}
		first, firstErr := weekdayChoices.parse(cell{text: firstName})
		last, lastErr := weekdayChoices.parse(cell{text: lastName})
		if firstErr != nil || lastErr != nil || last < first {
			return nil, errInvalid
		}
		for weekday := first; weekday <= last; weekday++ {
			weekdays = append(weekdays, weekday)
		}
	}
	if len(weekdays) == 0 {
		return nil, errInvalid
	}
	slices.Sort(weekdays)
	return slices.Compact(weekdays), nil
}

func splitList(text string) []string {
	items := api.MapSlice(strings.FieldsFunc(text, func(character rune) bool { return strings.ContainsRune(",;/|\n", character) }), strings.TrimSpace)
	return slices.DeleteFunc(items, func(item string) bool { return item == "" })
}
