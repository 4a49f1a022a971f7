package absence

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/problem"
)

// checkOwner lets users report their own absences, and a coordinator the sickness of a colleague.
func checkOwner(ctx context.Context, tx *database.Tx, record api.Absence) error {
	if record.UserID == tx.Actor.ID {
		return nil
	}
	if !tx.Actor.IsCoordinator() || record.Kind != api.AbsenceKindSick {
		return problem.Forbidden("userId of another user requires the role coordinator and the kind sick")
	}
	return checkUserExists(ctx, tx, "userId", record.UserID)
}

// checkRecord holds for every absence that is saved.
func checkRecord(ctx context.Context, tx *database.Tx, record api.Absence) error {
	if err := checkDates(record); err != nil {
		return err
	}
	if record.CoverRecipientID != nil {
		if *record.CoverRecipientID == record.UserID {
			return problem.Invalid("invalid_cover_recipient", "coverRecipientId must not be the absent user")
		}
		if err := checkUserExists(ctx, tx, "coverRecipientId", *record.CoverRecipientID); err != nil {
			return err
		}
	}
	covered := getRange(record, tx.Actor.Location)
	others, err := listActive(ctx, tx.Queries, tx.Actor, record.UserID, covered.start, covered.end)
	if err != nil {
		return err
	}
	for _, other := range others {
		if other.ID != record.ID && areInConflict(record, other) {
			return problem.Conflict("absence_overlap", "the dates overlap absence %s", other.ID).WithConflictingID(other.ID)
		}
	}
	return nil
}

// checkChange keeps an edit from gaining days that nobody has approved.
func checkChange(ctx context.Context, tx *database.Tx, stored, changed api.Absence) error {
	isRequested := stored.Status == api.AbsenceStatusRequested
	storedRange, changedRange := getRange(stored, tx.Actor.Location), getRange(changed, tx.Actor.Location)
	switch {
	case !isActive(stored):
		return problem.Conflict("invalid_status_transition", "an absence with status %s cannot change", stored.Status)
	case changed.Kind != stored.Kind && (!isRequested || changed.Kind == api.AbsenceKindSick):
		return problem.Conflict("absence_kind_fixed", "kind can change only in a request, and not to sick")
	case isRequested && stored.UserID != tx.Actor.ID:
		return problem.Forbidden("only its owner edits a request")
	case isRequested || stored.Kind == api.AbsenceKindSick:
		return nil
	case !storedRange.contains(changedRange):
		return problem.Conflict("absence_already_approved", "an approved absence can only be shortened; further days take a new request")
	}
	if changedRange.start.After(storedRange.start) {
		return checkDaysNotTaken(ctx, tx, stored, timeRange{storedRange.start, changedRange.start})
	}
	if changedRange.end.Before(storedRange.end) {
		return checkDaysNotTaken(ctx, tx, stored, timeRange{changedRange.end, storedRange.end})
	}
	return nil
}

// checkDaysNotTaken leaves it to an approver to remove past days from an approved request,
// because those days would return to the balance.
func checkDaysNotTaken(ctx context.Context, tx *database.Tx, stored api.Absence, removed timeRange) error {
	isApprovedRequest := stored.Status == api.AbsenceStatusApproved && stored.Kind != api.AbsenceKindSick
	if !isApprovedRequest || !removed.start.Before(tx.Actor.GetDayStart(tx.Actor.GetDay(tx.Now))) {
		return nil
	}
	isApprover, err := canDecide(ctx, tx, stored)
	if err != nil || isApprover {
		return err
	}
	return problem.Conflict("absence_days_taken", "only an approver removes days before today from an approved absence")
}

// canDecide admits coordinators, and for their own absence only if there is no other.
func canDecide(ctx context.Context, tx *database.Tx, record api.Absence) (bool, error) {
	if !tx.Actor.IsCoordinator() || record.UserID != tx.Actor.ID {
		return tx.Actor.IsCoordinator(), nil
	}
	approverIDs, err := tx.ListCoordinatorIDs(ctx, tx.Actor.OrgID)
	if err != nil {
		return false, fmt.Errorf("list coordinators: %w", err)
	}
	return slices.Equal(approverIDs, []uuid.UUID{tx.Actor.ID}), nil
}

func checkUserExists(ctx context.Context, tx *database.Tx, fieldName string, id uuid.UUID) error {
	_, err := tx.GetUser(ctx, tx.Actor.OrgID, id)
	if database.IsNoRows(err) {
		return problem.Invalid("unknown_user", "%s names a user that does not exist", fieldName)
	}
	return err
}

func isActive(record api.Absence) bool {
	return record.Status == api.AbsenceStatusRequested || record.Status == api.AbsenceStatusApproved
}
