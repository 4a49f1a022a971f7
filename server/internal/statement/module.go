// Package statement moves each user's month from open to submitted to locked.
package statement

import (
	"context"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
	"fallbuch/server/internal/jobs"
)

// Module syncs the stored statements, reminds of open ones and mails the checkpoint after a lock.
var Module = feature.Module{
	SyncEntities: []feed.Entity{
		feed.NewEntity(api.EntityMonthStatement, "readable_month_statements", listByIDs,
			func(record api.MonthStatement) uuid.UUID { return record.ID }),
	},
	RegisterJobs: func(registry *jobs.Registry) {
		registry.AddPeriodicPerOrganisation("remind_of_open_statements", time.Hour, remindOfOpenStatements)
		jobs.AddWorker(registry, func(ctx context.Context, args checkpointMailArgs) error {
			return sendCheckpointMail(ctx, registry, args)
		})
	},
}
