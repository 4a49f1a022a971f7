package assignment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/schedule"
)

// PoolForAbsence pools the scheduled assignments that overlap a saved absence and have not ended.
// It does nothing unless the absence is approved.
func PoolForAbsence(ctx context.Context, tx *database.Tx, absenceID uuid.UUID) error {
	absence, err := tx.GetAbsenceForPool(ctx, tx.Actor.OrgID, absenceID)
	if err != nil {
		return problem.WrapLookup(err, "absence", absenceID)
	}
	if absence.Status != string(api.AbsenceStatusApproved) || !absence.EndAt.After(tx.Now) {
		return nil
	}
	endsAfter := absence.StartAt
	if tx.Now.After(endsAfter) {
		endsAfter = tx.Now
	}
	return poolForUnavailableUser(ctx, tx, endsAfter, &absence.EndAt, release{
		cause: api.PoolCauseAbsence, releasedBy: &absence.UserID, absenceID: &absenceID,
		coverRecipientID: absence.CoverRecipientID, handoverNote: absence.HandoverNote,
	})
}

// ReturnForAbsence follows the cancellation or shortening of a saved absence. It returns the
// assignments that the absence pooled, that nobody has taken and that no approved absence overlaps.
func ReturnForAbsence(ctx context.Context, tx *database.Tx, absenceID uuid.UUID) error {
	rows, err := tx.ListAssignmentsPooledByAbsence(ctx, tx.Actor.OrgID, absenceID)
	if err != nil {
		return fmt.Errorf("list assignments pooled by absence %s: %w", absenceID, err)
	}
	for _, row := range rows {
		if err := returnUnlessAbsent(ctx, tx, row); err != nil {
			return fmt.Errorf("return assignment %s for absence %s: %w", row.ID, absenceID, err)
		}
	}
	return nil
}

// PoolForUnassignedUser pools the assignments for clientID that userID owns and that have not
// ended. A cover stays, because administration does not touch its grant.
func PoolForUnassignedUser(ctx context.Context, tx *database.Tx, clientID, userID uuid.UUID) error {
	rows, err := tx.ListScheduledAssignmentsWithoutGrant(ctx, clientID, userID, tx.Now)
	if err != nil {
		return fmt.Errorf("list assignments of user %s for client %s: %w", userID, clientID, err)
	}
	return moveAllToPool(ctx, tx, rows, release{cause: api.PoolCauseAccessEnded, releasedBy: &userID})
}

// PoolForDeactivatedUser pools every assignment that userID owns and that has not ended.
func PoolForDeactivatedUser(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return poolForUnavailableUser(ctx, tx, tx.Now, nil, release{cause: api.PoolCauseAccessEnded, releasedBy: &userID})
}

// poolForUnavailableUser pools the assignments of details.releasedBy in a range, and opens the cover
// requests that wait for that user to everyone. A nil startsBefore leaves the range open.
func poolForUnavailableUser(ctx context.Context, tx *database.Tx, endsAfter time.Time, startsBefore *time.Time, details release) error {
	userID := *details.releasedBy
	rows, err := tx.ListScheduledAssignmentsOfOwner(ctx, userID, endsAfter, startsBefore)
	if err != nil {
		return fmt.Errorf("list assignments of user %s: %w", userID, err)
	}
	if err := moveAllToPool(ctx, tx, rows, details); err != nil {
		return err
	}
	requests, err := tx.ListCoverRequestAssignments(ctx, queries.ListCoverRequestAssignmentsParams{
		OrgID: tx.Actor.OrgID, RecipientID: userID, EndsAfter: endsAfter, StartsBefore: startsBefore,
	})
	if err != nil {
		return fmt.Errorf("list cover requests to user %s: %w", userID, err)
	}
	for _, request := range requests {
		if err := openToAll(ctx, tx, request.ID); err != nil {
			return err
		}
	}
	return nil
}

func moveAllToPool(ctx context.Context, tx *database.Tx, rows []queries.Assignment, details release) error {
	for _, row := range rows {
		if err := moveToPool(ctx, tx, row, details); err != nil {
			return err
		}
	}
	return nil
}

func returnUnlessAbsent(ctx context.Context, tx *database.Tx, row queries.Assignment) error {
	absenceID, err := tx.FindAbsenceOfPooledAssignment(ctx, row.ID)
	if err == nil {
		return tx.LinkAssignmentToAbsence(ctx, absenceID, row.ID)
	}
	if !database.IsNoRows(err) {
		return err
	}
	if isActive, err := schedule.IsActiveUser(ctx, tx, *row.ReleasedBy); err != nil || !isActive {
		return err
	}
	_, err = returnToReleaser(ctx, tx, row)
	return err
}
