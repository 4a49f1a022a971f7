package assignment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/schedule"
)

// release describes how an assignment enters the pool.
type release struct {
	cause            api.PoolCause
	releasedBy       *uuid.UUID
	reason           *string
	absenceID        *uuid.UUID
	coverRecipientID *uuid.UUID
	// A nil handoverNote keeps the stored note.
	handoverNote *string
}

// moveToPool takes row from its owner and revokes its grant.
func moveToPool(ctx context.Context, tx *database.Tx, row queries.Assignment, details release) error {
	isCoverRequest, err := canReceiveCoverRequest(ctx, tx, details.coverRecipientID, row)
	if err != nil {
		return err
	}
	if !isCoverRequest {
		details.coverRecipientID = nil
	}
	err = tx.PoolAssignment(ctx, queries.PoolAssignmentParams{
		ID: row.ID, Now: tx.Now, PoolCause: string(details.cause), PoolReason: details.reason,
		ReleasedBy: details.releasedBy, AbsenceID: details.absenceID,
		CoverRecipientID: details.coverRecipientID, HandoverNote: details.handoverNote,
	})
	if err != nil {
		return fmt.Errorf("pool assignment %s: %w", row.ID, err)
	}
	if err := endOwnership(ctx, tx, row.ID); err != nil || !isCoverRequest {
		return err
	}
	return alert.Send(ctx, tx, api.AlertKindCoverRequested, api.EntityAssignment, row.ID, *details.coverRecipientID)
}

// canReceiveCoverRequest is false for a recipient who could not accept, so that the assignment
// is open to everyone instead of waiting for an answer.
func canReceiveCoverRequest(ctx context.Context, tx *database.Tx, recipientID *uuid.UUID, row queries.Assignment) (bool, error) {
	if recipientID == nil {
		return false, nil
	}
	if isActive, err := schedule.IsActiveUser(ctx, tx, *recipientID); err != nil || !isActive {
		return false, err
	}
	isAbsent, err := isUserAbsent(ctx, tx, *recipientID, getRange(row))
	return !isAbsent, err
}

// moveToOwner schedules row for ownerID, with a grant until grantExpiresAt unless that is nil.
func moveToOwner(ctx context.Context, tx *database.Tx, row queries.Assignment, ownerID uuid.UUID, grantExpiresAt *time.Time) error {
	updated, err := tx.SetAssignmentOwner(ctx, ownerID, row.ID, row.Status)
	if err != nil {
		return fmt.Errorf("change owner of assignment %s with status %s: %w", row.ID, row.Status, err)
	}
	if err := endOwnership(ctx, tx, row.ID); err != nil || grantExpiresAt == nil {
		return err
	}
	return grantAccess(ctx, tx, updated, *grantExpiresAt)
}

// endOwnership removes the grant and the alerts that belong to an assignment's previous state.
func endOwnership(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	for _, kind := range []api.AlertKind{api.AlertKindAssignmentAssigned, api.AlertKindCoverRequested, api.AlertKindPoolStartingSoon} {
		if err := alert.Withdraw(ctx, tx, kind, id); err != nil {
			return err
		}
	}
	return revokeAccess(ctx, tx, id, "revoke_access")
}

func openToAll(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if err := tx.OpenAssignmentToAll(ctx, id); err != nil {
		return fmt.Errorf("open assignment %s to all: %w", id, err)
	}
	return alert.Withdraw(ctx, tx, api.AlertKindCoverRequested, id)
}

func getRange(row queries.Assignment) schedule.Range {
	return schedule.Range{Start: row.StartAt, End: row.EndAt}
}

func isUserAbsent(ctx context.Context, tx *database.Tx, userID uuid.UUID, period schedule.Range) (bool, error) {
	isAbsent, err := tx.HasApprovedAbsence(ctx, userID, period.End, period.Start)
	if err != nil {
		return false, fmt.Errorf("check absences of user %s: %w", userID, err)
	}
	return isAbsent, nil
}

// checkAvailable refuses a user who is deactivated, or absent during a period that has not ended.
func checkAvailable(ctx context.Context, tx *database.Tx, userID uuid.UUID, period schedule.Range) error {
	if err := schedule.CheckActiveUser(ctx, tx, userID); err != nil || !period.End.After(tx.Now) {
		return err
	}
	isAbsent, err := isUserAbsent(ctx, tx, userID, period)
	if err == nil && isAbsent {
		return problem.Conflict("absence_conflict", "user %s has an approved absence during the assignment", userID)
	}
	return err
}

// checkChangeable refuses an assignment that is done or cancelled.
func checkChangeable(row queries.Assignment) error {
	if row.Status != statusScheduled && row.Status != statusPooled {
		return problem.Conflict("assignment_closed", "assignment %s has status %s", row.ID, row.Status)
	}
	return nil
}

func checkNotEnded(tx *database.Tx, row queries.Assignment) error {
	if !row.EndAt.After(tx.Now) {
		return problem.Conflict("assignment_ended", "assignment %s has ended", row.ID)
	}
	return nil
}

func requireOwnerOrCoordinator(tx *database.Tx, row queries.Assignment) error {
	if !isUser(row.OwnerID, tx.Actor.ID) && !tx.Actor.IsCoordinator() {
		return problem.Forbidden("only the owner or a coordinator changes assignment %s", row.ID)
	}
	return nil
}
