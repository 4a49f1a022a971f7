package apitest

import (
	"time"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
)

// ParseBerlinTime parses "2027-01-14 09:00" as Berlin time and returns it in UTC. It panics on another format.
func ParseBerlinTime(text string) time.Time {
	location, err := access.LoadLocation("Europe/Berlin")
	if err != nil {
		panic(err)
	}
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, location)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}

// ParseDate parses "2027-01-14". It panics on another format.
func ParseDate(text string) api.Date {
	day, err := time.Parse(time.DateOnly, text)
	if err != nil {
		panic(err)
	}
	return api.ToDate(day)
}
