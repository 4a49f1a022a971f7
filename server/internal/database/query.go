package database

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// Query runs a statement that sqlc cannot generate, because its columns are chosen at run time.
func (tx *Tx) Query(ctx context.Context, statement string, args ...any) (pgx.Rows, error) {
	return tx.transaction.Query(ctx, statement, args...)
}
