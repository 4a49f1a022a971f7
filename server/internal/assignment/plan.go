package assignment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/schedule"
)

// Put creates or moves an assignment.
func Put(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.AssignmentInput) (api.Assignment, error) {
	return writeAssignment(ctx, store, actor, id, func(tx *database.Tx) error {
		row, err := getReadableRow(ctx, tx, id)
		if isNotFound(err) {
			return createAssignment(ctx, tx, id, input)
		}
		if err != nil {
			return err
		}
		if err := requireOwnerOrCoordinator(tx, row); err != nil {
			return err
		}
		if err := problem.CheckRevision(input.Revision, row.Revision); err != nil {
			return err
		}
		_, err = reschedule(ctx, tx, row, input, row.OwnerID)
		return err
	})
}

// PutFromPlatform creates or replaces an assignment for the web platform.
func PutFromPlatform(
	ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.AdminAssignmentInput,
) (api.Assignment, error) {
	return writeAssignment(ctx, store, actor, id, func(tx *database.Tx) error {
		err := saveFromPlatform(ctx, tx, id, api.AssignmentInput{
			ClientID: input.ClientID, OwnerID: input.OwnerID, Pooled: new(input.OwnerID == nil),
			Start: input.Start, End: input.End, Kind: input.Kind, SeriesID: input.SeriesID,
		})
		if err != nil {
			return err
		}
		return audit.Append(ctx, tx, api.EntityAssignment, id, "save")
	})
}

// Cancel also succeeds for an assignment that is already cancelled. A releaser who still reads the
// client can cancel what nobody has taken.
func Cancel(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.Assignment, error) {
	return writeAssignment(ctx, store, actor, id, func(tx *database.Tx) error {
		row, err := getReadableRow(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := requireCanceller(ctx, tx, row); err != nil || row.Status == statusCancelled {
			return err
		}
		if err := checkChangeable(row); err != nil {
			return err
		}
		if err := tx.CancelAssignment(ctx, id); err != nil {
			return fmt.Errorf("cancel assignment %s: %w", id, err)
		}
		return endOwnership(ctx, tx, id)
	})
}

func requireCanceller(ctx context.Context, tx *database.Tx, row queries.Assignment) error {
	if row.OwnerID == nil && isUser(row.ReleasedBy, tx.Actor.ID) {
		clientAccess, err := getClientAccess(ctx, tx, row.ClientID, tx.Actor.ID)
		if err != nil || clientAccess.HasAccess {
			return err
		}
	}
	return requireOwnerOrCoordinator(tx, row)
}

func saveFromPlatform(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.AssignmentInput) error {
	row, err := getRow(ctx, tx, id)
	if isNotFound(err) {
		return createAssignment(ctx, tx, id, input)
	}
	if err != nil {
		return err
	}
	// A platform that resends its own copy still names the releaser, which must not undo the cover.
	keepsOwner := input.OwnerID == nil || isUser(row.OwnerID, *input.OwnerID) || isUser(row.ReleasedBy, *input.OwnerID)
	if keepsOwner {
		_, err = reschedule(ctx, tx, row, input, row.OwnerID)
		return err
	}
	if row, err = reschedule(ctx, tx, row, input, input.OwnerID); err != nil {
		return err
	}
	return assignToUser(ctx, tx, row, *input.OwnerID)
}

func createAssignment(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.AssignmentInput) error {
	params := queries.InsertAssignmentParams{
		ID: id, OrgID: tx.Actor.OrgID, ClientID: input.ClientID, Kind: input.Kind, SeriesID: input.SeriesID,
		Status: statusScheduled, OwnerID: new(api.GetValueOr(input.OwnerID, tx.Actor.ID)),
	}
	if api.GetValueOr(input.Pooled, false) {
		params.Status, params.OwnerID = statusPooled, nil
		params.PooledAt, params.PoolCause = &tx.Now, new(string(api.PoolCausePlanned))
	}
	if !isUser(params.OwnerID, tx.Actor.ID) {
		if err := tx.Actor.RequireCoordinator(); err != nil {
			return err
		}
	}
	period, err := checkPlan(ctx, tx, input, params.OwnerID)
	if err != nil {
		return err
	}
	params.StartAt, params.EndAt = period.Start, period.End
	row, err := tx.InsertAssignment(ctx, params)
	if err != nil {
		return fmt.Errorf("insert assignment %s: %w", id, err)
	}
	if row.OwnerID == nil || !tx.Actor.IsCoordinator() {
		return nil
	}
	if err := grantAccess(ctx, tx, row, getFullGrantExpiry(row)); err != nil {
		return err
	}
	return alertOwnerOncePerSeries(ctx, tx, row)
}

// reschedule changes time and kind. ownerID is the user who has to be available afterwards.
func reschedule(
	ctx context.Context, tx *database.Tx, row queries.Assignment, input api.AssignmentInput, ownerID *uuid.UUID,
) (queries.Assignment, error) {
	if input.ClientID != row.ClientID {
		return row, problem.Invalid("assignment_mismatch", "clientId of assignment %s cannot change", row.ID)
	}
	if input.Start.Equal(row.StartAt) && input.End.Equal(row.EndAt) && input.Kind == row.Kind {
		return row, nil
	}
	if err := checkChangeable(row); err != nil {
		return row, err
	}
	period, err := checkPlan(ctx, tx, input, ownerID)
	if err != nil {
		return row, err
	}
	updated, err := tx.RescheduleAssignment(ctx, queries.RescheduleAssignmentParams{
		ID: row.ID, StartAt: period.Start, EndAt: period.End, Kind: input.Kind,
	})
	if err != nil {
		return row, fmt.Errorf("reschedule assignment %s: %w", row.ID, err)
	}
	if updated.OwnerID == nil {
		// The job alerts again when the new start is near.
		return updated, alert.Withdraw(ctx, tx, api.AlertKindPoolStartingSoon, row.ID)
	}
	return updated, moveGrant(ctx, tx, updated)
}

// moveGrant follows a new end. A caseworker's own move can only shorten the grant.
func moveGrant(ctx context.Context, tx *database.Tx, row queries.Assignment) error {
	expiresAt := getFullGrantExpiry(row)
	isShortened := row.GrantExpiresAt != nil && expiresAt.Before(*row.GrantExpiresAt)
	if !tx.Actor.IsCoordinator() && !isShortened {
		return nil
	}
	return grantAccess(ctx, tx, row, expiresAt)
}

func checkPlan(ctx context.Context, tx *database.Tx, input api.AssignmentInput, ownerID *uuid.UUID) (schedule.Range, error) {
	period, err := schedule.NewRange(input.Start, input.End)
	if err != nil {
		return period, err
	}
	record, err := client.Get(ctx, tx.Queries, tx.Actor, input.ClientID)
	if err != nil {
		return period, err
	}
	if err := client.CheckOpenOn(record, tx.Actor.GetDay(period.Start)); err != nil || ownerID == nil {
		return period, err
	}
	return period, checkAvailable(ctx, tx, *ownerID, period)
}

func alertOwnerOncePerSeries(ctx context.Context, tx *database.Tx, row queries.Assignment) error {
	isRepetition, err := tx.HasOtherAssignmentInSeries(ctx, row.SeriesID, row.OwnerID, row.ID)
	if err != nil {
		return fmt.Errorf("check series of assignment %s: %w", row.ID, err)
	}
	if isRepetition || !row.EndAt.After(tx.Now) {
		return nil
	}
	return alert.Send(ctx, tx, api.AlertKindAssignmentAssigned, api.EntityAssignment, row.ID, *row.OwnerID)
}
