// Package yearmonth handles calendar months. Days are midnight UTC, as PostgreSQL dates are scanned.
package yearmonth

import (
	"fmt"
	"time"
)

const layout = "2006-01"

var germanNames = [...]string{
	"Januar", "Februar", "März", "April", "Mai", "Juni", "Juli", "August", "September", "Oktober", "November", "Dezember",
}

// Month is a calendar month.
type Month struct {
	FirstDay time.Time
	LastDay  time.Time
}

// MustParse reads a month that has passed the OpenAPI schema, such as 2027-01. It panics on another format.
func MustParse(text string) Month {
	day, err := time.Parse(layout, text)
	if err != nil {
		panic(err)
	}
	return FromDay(day)
}

// FromDay returns the month that contains day.
func FromDay(day time.Time) Month {
	firstDay := time.Date(day.Year(), day.Month(), 1, 0, 0, 0, 0, time.UTC)
	return Month{FirstDay: firstDay, LastDay: firstDay.AddDate(0, 1, -1)}
}

// Add returns the month that is monthCount months later.
func (m Month) Add(monthCount int) Month {
	return FromDay(m.FirstDay.AddDate(0, monthCount, 0))
}

// HasEnded reports whether today is after the month's last day.
func (m Month) HasEnded(today time.Time) bool {
	return today.After(m.LastDay)
}

// String returns the form that MustParse reads.
func (m Month) String() string {
	return m.FirstDay.Format(layout)
}

// FormatGerman returns a name such as "März 2027".
func (m Month) FormatGerman() string {
	return fmt.Sprintf("%s %d", germanNames[m.FirstDay.Month()-1], m.FirstDay.Year())
}
