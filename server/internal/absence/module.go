// Package absence keeps sick reports, vacation and other absences, and the decisions on them.
package absence

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
)

// Module syncs a user's own absences, and everybody's to coordinators.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityAbsence, "readable_absences", listByIDs, func(record api.Absence) uuid.UUID { return record.ID }),
}}
