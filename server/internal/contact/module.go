package contact

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the contacts of the readable clients.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityContact, "readable_contacts", listByIDs, func(record api.Contact) uuid.UUID { return record.ID }),
}}
