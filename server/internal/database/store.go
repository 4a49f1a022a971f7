// Package database owns the connection pool and the two kinds of transaction.
package database

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"fallbuch/server/internal/database/queries"
)

// minPoolSize leaves connections for reads while writers and jobs hold theirs.
const minPoolSize = 16

// Store is the server's handle on PostgreSQL.
type Store struct {
	Pool *pgxpool.Pool
	// Queries runs single statements outside a transaction. Use Write for changes.
	Queries *queries.Queries
	// Jobs only inserts jobs. Package jobs runs them.
	Jobs *river.Client[pgx.Tx]

	clock            func() time.Time
	writerSlotsByOrg sync.Map
}

// Open connects to databaseURL. clock is time.Now outside tests.
func Open(ctx context.Context, databaseURL string, clock func() time.Time) (*Store, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = max(config.MaxConns, minPoolSize)
	// JIT compilation takes longer than any query that the server runs.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	config.AfterConnect = registerTypes
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	jobs, err := river.NewClient(riverpgxv5.New(pool), &river.Config{})
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return &Store{Pool: pool, Queries: queries.New(pool), Jobs: jobs, clock: clock}, nil
}

// registerTypes scans timestamps as UTC, and converts ids without the detour through text.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.TryWrapEncodePlanFuncs = slices.Insert(types.TryWrapEncodePlanFuncs, 0, pgxuuid.TryWrapUUIDEncodePlan)
	types.TryWrapScanPlanFuncs = slices.Insert(types.TryWrapScanPlanFuncs, 0, pgxuuid.TryWrapUUIDScanPlan)
	timestamp := &pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	}
	types.RegisterType(timestamp)
	types.RegisterType(&pgtype.Type{
		Name:  "_timestamptz",
		OID:   pgtype.TimestamptzArrayOID,
		Codec: &pgtype.ArrayCodec{ElementType: timestamp},
	})
	return nil
}

// Now returns the current time in UTC, at PostgreSQL's precision.
func (s *Store) Now() time.Time {
	return s.clock().UTC().Truncate(time.Microsecond)
}

// Close waits for open transactions and closes the pool.
func (s *Store) Close() {
	s.Pool.Close()
}

// ReadSnapshot runs several reads on one consistent snapshot.
func ReadSnapshot[T any](ctx context.Context, store *Store, read func(*queries.Queries) (T, error)) (T, error) {
	var result T
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, store.Pool, options, func(tx pgx.Tx) (err error) {
		result, err = read(queries.New(tx))
		return err
	})
	return result, err
}

// IsNoRows reports whether a single-row query found nothing.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// ViolatesConstraint reports whether err is a violation of the named constraint.
func ViolatesConstraint(err error, constraintName string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.ConstraintName == constraintName
}
