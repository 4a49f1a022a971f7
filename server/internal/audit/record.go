package audit

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fallbuch/server/internal/api"
)

// absentRecordHash is the record hash of a deleted record.
var absentRecordHash = hashFields()

type querier interface {
	Query(ctx context.Context, statement string, args ...any) (pgx.Rows, error)
}

// hasRecordHash is false for an action that only reads. A new hash there would vouch for a
// record that was altered since its last change.
func hasRecordHash(entity api.Entity, action string) bool {
	_, isHashed := recordTables[entity]
	return isHashed && action != "open" && !strings.HasPrefix(action, "export")
}

// hashRecords returns the record hash of every id, from the rows as they are now.
func hashRecords(ctx context.Context, db querier, orgID uuid.UUID, entity api.Entity, ids []uuid.UUID) (map[uuid.UUID]string, error) {
	hashes := make(map[uuid.UUID]string, len(ids))
	for _, id := range ids {
		hashes[id] = absentRecordHash
	}
	// pgx encodes [16]byte several times faster than uuid.UUID, which it converts through text.
	binaryIDs := api.MapSlice(ids, func(id uuid.UUID) [16]byte { return id })
	table := recordTables[entity]
	rows, err := db.Query(ctx, "SELECT "+table.fields+" FROM "+table.name+" WHERE org_id = $1 AND id = ANY ($2)", orgID, binaryIDs)
	if err != nil {
		return nil, fmt.Errorf("read %s for record hashes: %w", table.name, err)
	}
	defer rows.Close()
	for rows.Next() {
		values, err := rows.Values()
		if err != nil {
			return nil, fmt.Errorf("decode %s for record hashes: %w", table.name, err)
		}
		hashes[values[0].([16]byte)] = hashFields(api.MapSlice(values, formatValue)...)
	}
	return hashes, rows.Err()
}

// formatValue is independent of the session's time zone and date style. Only NULL is empty.
func formatValue(value any) string {
	switch typed := value.(type) {
	case nil:
		return ""
	case []any:
		return "[" + string(encodeFields(api.MapSlice(typed, formatValue)))
	case [16]byte:
		return "=" + uuid.UUID(typed).String()
	case time.Time:
		return "=" + typed.UTC().Format(time.RFC3339Nano)
	default:
		return "=" + fmt.Sprint(typed)
	}
}
