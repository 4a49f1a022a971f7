// Package calendar keeps appointments and shifts.
package calendar

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the readable calendar items.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityCalendarItem, "readable_calendar_items", listByIDs, func(record api.CalendarItem) uuid.UUID { return record.ID }),
}}
