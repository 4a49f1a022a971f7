// Package notice handles the announcements that coordinators post to the whole organisation.
package notice

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the organisation's notices.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityNotice, "readable_notices", listByIDs, func(record api.Notice) uuid.UUID { return record.ID }),
}}
