package timeentry

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the readable time entries.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityTimeEntry, "readable_time_entries", ListByIDs,
		func(record api.TimeEntry) uuid.UUID { return record.ID }),
}}
