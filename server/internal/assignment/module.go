// Package assignment plans visits, moves them through the pool, and grants client access for covers.
package assignment

import (
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
	"fallbuch/server/internal/jobs"
)

// Module syncs the readable assignments, expires grants and alerts coordinators about the pool.
var Module = feature.Module{
	SyncEntities: []feed.Entity{
		feed.NewEntity(api.EntityAssignment, "readable_assignments", listByIDs, func(record api.Assignment) uuid.UUID { return record.ID }),
	},
	RegisterJobs: func(registry *jobs.Registry) {
		registry.AddPeriodicPerOrganisation("revoke_expired_grants", time.Minute, revokeExpiredGrants)
		registry.AddPeriodicPerOrganisation("alert_pool_starting_soon", time.Minute, alertPoolStartingSoon)
	},
}
