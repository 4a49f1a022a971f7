package file

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the metadata of the readable files.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityFileAsset, "readable_files", ListByIDs, func(record api.FileAsset) uuid.UUID { return record.ID }),
}}
