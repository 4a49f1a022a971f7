// Package feature declares what a feature package contributes to the running server.
package feature

import (
	"fallbuch/server/internal/feed"
	"fallbuch/server/internal/jobs"
)

// Module is exported by each feature package and listed in package app.
type Module struct {
	SyncEntities []feed.Entity
	// RegisterJobs is nil for a feature without jobs.
	RegisterJobs func(*jobs.Registry)
}
