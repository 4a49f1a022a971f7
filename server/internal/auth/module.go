package auth

import (
	"context"
	"errors"
	"time"

	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/jobs"
)

// idempotencyKeyLifetime is well above sessionIdleTimeout, so a phone that was offline still replays safely.
const idempotencyKeyLifetime = 90 * 24 * time.Hour

// Module mails password codes, and deletes expired attempt counters and idempotency keys.
var Module = feature.Module{RegisterJobs: func(registry *jobs.Registry) {
	store := registry.Store
	jobs.AddWorker(registry, func(ctx context.Context, args passwordMailArgs) error {
		return sendPasswordMail(ctx, store, registry.SendMail, args)
	})
	registry.AddPeriodic("delete_expired_request_records", time.Hour, func(ctx context.Context) error {
		return errors.Join(
			store.Queries.DeleteAccountAttempts(ctx, store.Now().Add(-attemptWindow)),
			store.Queries.DeleteIdempotencyKeys(ctx, store.Now().Add(-idempotencyKeyLifetime)),
		)
	})
}}
