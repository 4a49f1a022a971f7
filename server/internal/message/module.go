// Package message handles threads, their members and their messages. Only members read a thread.
package message

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the caller's threads and their messages.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityThread, "readable_threads", listThreadsByIDs, func(record api.Thread) uuid.UUID { return record.ID }),
	feed.NewEntity(api.EntityMessage, "readable_messages", listMessagesByIDs, func(record api.Message) uuid.UUID { return record.ID }),
}}
