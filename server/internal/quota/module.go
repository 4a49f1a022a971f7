// Package quota keeps the hours that a payer has approved for a client. Database triggers derive
// each time entry's billable minutes from them.
package quota

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the quotas of the readable clients.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityServiceQuota, "readable_service_quotas", listByIDs,
		func(record api.ServiceQuota) uuid.UUID { return record.ID }),
}}
