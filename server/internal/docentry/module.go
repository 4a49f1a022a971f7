// Package docentry keeps documentation entries and their signatures. Go ignores a package named documentation.
package docentry

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs the readable entries and signatures.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityDocumentation, "readable_documentation", ListByIDs,
		func(record api.Documentation) uuid.UUID { return record.ID }),
	feed.NewEntity(api.EntitySignature, "readable_signatures", listSignaturesByIDs,
		func(record api.Signature) uuid.UUID { return record.ID }),
}}
