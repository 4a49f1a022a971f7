package assignment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/database"
	"fallbuch/server/internal/problem"
)

// CheckLink refuses an assignmentID that is not an assignment of clientID. It accepts nil.
// Owner and status do not matter, because work that was recorded offline can arrive after either changed.
func CheckLink(ctx context.Context, tx *database.Tx, assignmentID *uuid.UUID, clientID uuid.UUID) error {
	if assignmentID == nil {
		return nil
	}
	row, err := tx.GetAssignment(ctx, tx.Actor.OrgID, *assignmentID)
	if err != nil && !database.IsNoRows(err) {
		return fmt.Errorf("get assignment %s: %w", *assignmentID, err)
	}
	if err != nil || row.ClientID != clientID {
		return problem.Invalid("assignment_mismatch", "assignmentId %s is not an assignment of client %s", *assignmentID, clientID)
	}
	return nil
}

// MarkDone completes a scheduled assignment that the actor owns, and leaves any other unchanged.
func MarkDone(ctx context.Context, tx *database.Tx, assignmentID uuid.UUID) error {
	if err := tx.MarkAssignmentDone(ctx, assignmentID, tx.Actor.ID); err != nil {
		return fmt.Errorf("mark assignment %s done: %w", assignmentID, err)
	}
	return nil
}
