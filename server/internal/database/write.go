package database

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/database/queries"
)

// A writer that waits for the organisation's lock holds a pool connection. Queueing the other
// writers in the process keeps one busy organisation from slowing the reads of another.
const writersPerOrganisation = 2

// Tx is a write transaction. It holds the organisation's lock, so a check and the write that
// follows it cannot race with another writer.
type Tx struct {
	*queries.Queries
	Actor access.Actor
	// Now is the time at which the lock was taken.
	Now time.Time

	transaction pgx.Tx
	jobs        *river.Client[pgx.Tx]
}

// Enqueue adds a job that runs only if the transaction commits. Arguments hold ids, never personal data.
func (tx *Tx) Enqueue(ctx context.Context, args river.JobArgs) error {
	if _, err := tx.jobs.InsertTx(ctx, tx.transaction, args, nil); err != nil {
		return fmt.Errorf("enqueue job %s: %w", args.Kind(), err)
	}
	return nil
}

// Write runs change as the organisation's next sync version and notifies the sockets on commit.
// If ctx carries an idempotency key that has committed before, it returns that first result
// instead, so a request calls Write at most once. Slow work stays outside change.
func Write[T any](ctx context.Context, store *Store, actor access.Actor, change func(*Tx) (T, error)) (T, error) {
	var result T
	releaseSlot, err := store.acquireWriterSlot(ctx, actor.OrgID)
	if err != nil {
		return result, err
	}
	defer releaseSlot()

	err = pgx.BeginFunc(ctx, store.Pool, func(transaction pgx.Tx) error {
		tx := &Tx{Queries: queries.New(transaction), Actor: actor, transaction: transaction, jobs: store.Jobs}
		if err := tx.IncrementSyncVersion(ctx, actor.OrgID); err != nil {
			return fmt.Errorf("lock organisation %s: %w", actor.OrgID, err)
		}
		tx.Now = store.Now()
		result, err = runOnce(ctx, tx, change)
		return err
	})
	return result, err
}

// Execute is Write for a change without a result.
func Execute(ctx context.Context, store *Store, actor access.Actor, change func(*Tx) error) error {
	_, err := Write(ctx, store, actor, func(tx *Tx) (struct{}, error) {
		return struct{}{}, change(tx)
	})
	return err
}

func (s *Store) acquireWriterSlot(ctx context.Context, orgID uuid.UUID) (release func(), err error) {
	stored, _ := s.writerSlotsByOrg.LoadOrStore(orgID, make(chan struct{}, writersPerOrganisation))
	slots := stored.(chan struct{})
	select {
	case slots <- struct{}{}:
		return func() { <-slots }, nil
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}
