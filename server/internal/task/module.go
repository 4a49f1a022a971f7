// Package task keeps the to-do lists of users and clients.
package task

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the readable tasks.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityTask, "readable_tasks", listByIDs, func(record api.Task) uuid.UUID { return record.ID }),
}}
