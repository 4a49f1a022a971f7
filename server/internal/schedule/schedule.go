// Package schedule holds the rules that assignments and calendar items share.
package schedule

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/database"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
)

const (
	maxDurationDays = 31
	maxDuration     = maxDurationDays * 24 * time.Hour
)

// Range is a half-open range of whole minutes.
type Range struct {
	Start, End time.Time
}

// NewRange truncates start and end to the minute, and refuses an empty or overlong range.
func NewRange(start, end time.Time) (Range, error) {
	result := Range{Start: start.Truncate(time.Minute), End: end.Truncate(time.Minute)}
	if !result.End.After(result.Start) {
		return Range{}, problem.Invalid("invalid_time_range", "end must be after start")
	}
	if result.End.Sub(result.Start) > maxDuration {
		return Range{}, problem.Invalid("item_too_long", "end must be at most %d days after start", maxDurationDays)
	}
	return result, nil
}

// Position is the cursor of a list that is ordered by start and id.
type Position struct {
	Start time.Time
	ID    uuid.UUID
}

// DecodePosition returns the position in cursor. Without a cursor it returns the position before
// the earliest item that can end after from, which bounds the index scan.
func DecodePosition(cursor *string, from time.Time) (Position, error) {
	return paging.DecodeCursor(cursor, Position{Start: from.Add(-maxDuration)})
}

// IsActiveUser reports whether userID is an active user of the actor's organisation.
func IsActiveUser(ctx context.Context, tx *database.Tx, userID uuid.UUID) (bool, error) {
	user, err := tx.GetUser(ctx, tx.Actor.OrgID, userID)
	if err != nil && !database.IsNoRows(err) {
		return false, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user.Active, nil
}

// CheckActiveUser refuses a userID that nothing can be planned for.
func CheckActiveUser(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	isActive, err := IsActiveUser(ctx, tx, userID)
	if err == nil && !isActive {
		return problem.Invalid("unknown_user", "user %s does not exist or is deactivated", userID)
	}
	return err
}
