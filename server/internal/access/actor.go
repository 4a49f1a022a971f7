// Package access describes who performs a request. The readable_* views decide what they read.
package access

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The static binary does not rely on the host's zone files.

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/problem"
)

// RolePlatform is the role of the web platform, the command line and jobs.
const RolePlatform api.Role = "platform"

// Actor is the caller, as the database describes it at the start of the request.
type Actor struct {
	// ID is the reader_id of the readable_* views: a user's id, or OrgID for RolePlatform.
	ID    uuid.UUID
	OrgID uuid.UUID
	Role  api.Role
	// SessionID is uuid.Nil for RolePlatform.
	SessionID uuid.UUID
	// Location is the organisation's time zone, which defines day, week and month.
	Location *time.Location
}

// NewPlatformActor returns the actor for an organisation's API key, commands and jobs.
func NewPlatformActor(orgID uuid.UUID, timeZone string) (Actor, error) {
	location, err := LoadLocation(timeZone)
	return Actor{ID: orgID, OrgID: orgID, Role: RolePlatform, Location: location}, err
}

// UserID returns nil for RolePlatform.
func (a Actor) UserID() *uuid.UUID {
	if a.Role == RolePlatform {
		return nil
	}
	return &a.ID
}

// IsManager includes RolePlatform.
func (a Actor) IsManager() bool {
	return a.Role == api.RoleManager || a.Role == RolePlatform
}

// IsCoordinator includes every role above coordinator.
func (a Actor) IsCoordinator() bool {
	return a.Role == api.RoleCoordinator || a.IsManager()
}

// RequireCoordinator answers 403 for a caseworker.
func (a Actor) RequireCoordinator() error {
	if !a.IsCoordinator() {
		return problem.Forbidden("role %s is below the required role coordinator", a.Role)
	}
	return nil
}

// RequireManager answers 403 for a caseworker or coordinator.
func (a Actor) RequireManager() error {
	if !a.IsManager() {
		return problem.Forbidden("role %s is below the required role manager", a.Role)
	}
	return nil
}

// GetDay returns the organisation's calendar day of instant, as PostgreSQL dates are scanned: midnight UTC.
func (a Actor) GetDay(instant time.Time) time.Time {
	year, month, day := instant.In(a.Location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetDayStart returns the instant at which a calendar day starts in the organisation's time zone.
func (a Actor) GetDayStart(day time.Time) time.Time {
	return time.Date(day.Year(), day.Month(), day.Day(), 0, 0, 0, 0, a.Location)
}

var locationsByName sync.Map

// LoadLocation caches time.LoadLocation, which parses the zone's rules on every call.
func LoadLocation(name string) (*time.Location, error) {
	if location, isCached := locationsByName.Load(name); isCached {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}
