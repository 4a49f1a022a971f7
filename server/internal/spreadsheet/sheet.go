// Package spreadsheet writes tables as CSV and XLSX for German Excel. Text never becomes a formula.
package spreadsheet

import (
	"strconv"
	"strings"
	"time"
)

// The media types of the two formats.
const (
	CSVContentType  = "text/csv; charset=utf-8"
	XLSXContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
)

// Sheet is a table with one header row.
type Sheet struct {
	// Name is the XLSX tab. It has at most 31 characters.
	Name   string
	Header []string
	Rows   [][]Cell
}

// Cell is a typed value. The zero Cell is empty.
type Cell struct {
	// value and numberFormat go into XLSX, and text into CSV.
	value        any
	numberFormat string
	text         string
}

// Text returns a cell that stays text. In CSV, an apostrophe precedes text that Excel would evaluate.
func Text(text string) Cell {
	if strings.IndexAny(strings.TrimLeft(text, " \t\r\n"), "=+-@") == 0 {
		return Cell{value: text, text: "'" + text}
	}
	return Cell{value: text, text: text}
}

// Integer returns a whole number.
func Integer(value int) Cell {
	return Cell{value: value, text: strconv.Itoa(value)}
}

// Decimal returns a number that is shown with two decimal places.
func Decimal(value float64) Cell {
	return Cell{value: value, numberFormat: "0.00", text: FormatDecimal(value)}
}

// Hours returns minutes as decimal hours. Convert a total once; do not add up rounded hours.
func Hours(minutes int) Cell {
	return Decimal(float64(minutes) / 60)
}

// Date returns the calendar day of day in its own location.
func Date(day time.Time) Cell {
	midnight := time.Date(day.Year(), day.Month(), day.Day(), 0, 0, 0, 0, time.UTC)
	return Cell{value: midnight, numberFormat: `dd\.mm\.yyyy`, text: day.Format("02.01.2006")}
}

// FormatDecimal returns value with a decimal comma and two decimal places.
func FormatDecimal(value float64) string {
	return strings.Replace(strconv.FormatFloat(value, 'f', 2, 64), ".", ",", 1)
}
