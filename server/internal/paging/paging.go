// Package paging encodes the opaque cursors of list operations.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/problem"
)

const defaultLimit = 50

// GetLimit returns the requested page size. Query one row more, and pass the rows to TruncatePage.
func GetLimit(limit *int) int {
	return api.GetValueOr(limit, defaultLimit)
}

// EncodeCursor turns a position into a cursor.
func EncodeCursor(position any) (string, error) {
	encoded, err := json.Marshal(position)
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(encoded), nil
}

// DecodeCursor returns the position in cursor, or firstPosition when there is no cursor.
func DecodeCursor[Position any](cursor *string, firstPosition Position) (Position, error) {
	if cursor == nil || *cursor == "" {
		return firstPosition, nil
	}
	var position Position
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &position) != nil {
		return position, problem.Invalid("cursor_invalid", "cursor is not one that this operation returned")
	}
	return position, nil
}

// TruncatePage returns the first limit rows, and the next cursor if rows has more.
func TruncatePage[Row, Position any](rows []Row, limit int, getPosition func(Row) Position) ([]Row, *string, error) {
	if len(rows) <= limit {
		return rows, nil, nil
	}
	cursor, err := EncodeCursor(getPosition(rows[limit-1]))
	return rows[:limit], &cursor, err
}
