package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	_ "github.com/jackc/pgx/v5/stdlib" // pgtestdb connects through database/sql.
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/database"
	"fallbuch/server/migrations"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return database.Migrate(ctx, config.URL())
}

// CreateDatabase returns the URL of a new migrated database on the server that DATABASE_URL names.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	config, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       config.Host,
		Port:       strconv.Itoa(int(config.Port)),
		User:       config.User,
		Password:   config.Password,
		Database:   "postgres",
		Options:    "sslmode=disable",
		// Tests of the audit chain switch triggers off, which takes a superuser.
		TestRole:                  &pgtestdb.Role{Username: "fallbuch_test", Password: "fallbuch_test", Capabilities: "SUPERUSER"},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}
