package assignment

import (
	"context"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/schedule"
)

// Release moves an assignment to the pool. Its releaser can release it again with other details,
// which also covers a queued release that arrives after an absence pooled the assignment.
func Release(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.ReleaseInput) (api.Assignment, error) {
	return writeAssignment(ctx, store, actor, id, func(tx *database.Tx) error {
		row, err := getReadableRow(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := checkRelease(ctx, tx, row, input); err != nil {
			return err
		}
		return moveToPool(ctx, tx, row, release{
			cause: api.PoolCauseReleased, releasedBy: &actor.ID, reason: &input.PoolReason,
			coverRecipientID: input.CoverRecipientID, handoverNote: input.HandoverNote,
		})
	})
}

// TakeBack returns a pooled assignment to its releaser. It also succeeds when the actor already owns it.
func TakeBack(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.Assignment, error) {
	return writeAssignment(ctx, store, actor, id, func(tx *database.Tx) error {
		row, err := getCurrentOrFormerPoolRow(ctx, tx, id)
		if err != nil {
			return err
		}
		if row.Status == statusPooled && !isUser(row.ReleasedBy, actor.ID) {
			return problem.Forbidden("only the releaser takes back assignment %s", id)
		}
		return takeOver(ctx, tx, row)
	})
}

// Accept gives a pooled assignment to the actor. A retry by the winner of a race succeeds.
func Accept(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.Assignment, error) {
	return writeAssignment(ctx, store, actor, id, func(tx *database.Tx) error {
		row, err := getCurrentOrFormerPoolRow(ctx, tx, id)
		if err != nil {
			return err
		}
		return takeOver(ctx, tx, row)
	})
}

// Decline opens a cover request to everyone. It also succeeds for an assignment that is open already.
func Decline(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.Assignment, error) {
	return writeAssignment(ctx, store, actor, id, func(tx *database.Tx) error {
		row, err := getCurrentOrFormerPoolRow(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := checkPooled(row); err != nil || row.CoverRecipientID == nil {
			return err
		}
		if *row.CoverRecipientID != actor.ID {
			return problem.Forbidden("only the recipient declines the cover request for assignment %s", id)
		}
		return openToAll(ctx, tx, id)
	})
}

// Assign gives a pooled or scheduled assignment to a user.
func Assign(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.AssignInput) (api.Assignment, error) {
	return writeAssignment(ctx, store, actor, id, func(tx *database.Tx) error {
		row, err := getReadableRow(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := actor.RequireCoordinator(); err != nil {
			return err
		}
		if row.Status == statusScheduled && isUser(row.OwnerID, input.OwnerID) {
			return nil
		}
		if api.GetValueOr(input.OnlyIfPooled, false) {
			if err := checkPooled(row); err != nil {
				return err
			}
		}
		return assignToUser(ctx, tx, row, input.OwnerID)
	})
}

func checkRelease(ctx context.Context, tx *database.Tx, row queries.Assignment, input api.ReleaseInput) error {
	if row.Status != statusPooled || !isUser(row.ReleasedBy, tx.Actor.ID) {
		if err := requireOwnerOrCoordinator(tx, row); err != nil {
			return err
		}
	}
	if err := checkChangeable(row); err != nil {
		return err
	}
	if err := checkNotEnded(tx, row); err != nil || input.CoverRecipientID == nil {
		return err
	}
	if *input.CoverRecipientID == tx.Actor.ID {
		return problem.Invalid("invalid_request", "coverRecipientId must be another user than the releaser")
	}
	return schedule.CheckActiveUser(ctx, tx, *input.CoverRecipientID)
}

// getCurrentOrFormerPoolRow also returns an assignment that has left the pool and is no longer
// readable, so that the loser of a race is told so instead of getting 404.
func getCurrentOrFormerPoolRow(ctx context.Context, tx *database.Tx, id uuid.UUID) (queries.Assignment, error) {
	row, err := getRow(ctx, tx, id)
	if err != nil || (row.PooledAt != nil && row.Status != statusPooled) {
		return row, err
	}
	_, err = Get(ctx, tx.Queries, tx.Actor, id)
	return row, err
}

func checkPooled(row queries.Assignment) error {
	switch row.Status {
	case statusPooled:
		return nil
	case statusCancelled:
		return checkChangeable(row)
	default:
		return problem.Conflict("assignment_already_accepted", "assignment %s is no longer in the pool", row.ID)
	}
}

func takeOver(ctx context.Context, tx *database.Tx, row queries.Assignment) error {
	if isUser(row.OwnerID, tx.Actor.ID) && row.Status != statusCancelled {
		return nil
	}
	if err := checkPooled(row); err != nil {
		return err
	}
	if err := checkNotEnded(tx, row); err != nil {
		return err
	}
	if err := checkAvailable(ctx, tx, tx.Actor.ID, getRange(row)); err != nil {
		return err
	}
	if !isUser(row.ReleasedBy, tx.Actor.ID) || tx.Actor.IsCoordinator() {
		return moveToOwner(ctx, tx, row, tx.Actor.ID, new(getFullGrantExpiry(row)))
	}
	isReturned, err := returnToReleaser(ctx, tx, row)
	if err == nil && !isReturned {
		return problem.Conflict("client_access_ended", "the releaser of assignment %s no longer has access to its client", row.ID)
	}
	return err
}

// returnToReleaser restores the grant that the releaser held and never a longer one. It leaves
// row in the pool if the releaser would then have no access to the client.
func returnToReleaser(ctx context.Context, tx *database.Tx, row queries.Assignment) (isReturned bool, err error) {
	if row.GrantExpiresAt != nil && row.GrantExpiresAt.After(tx.Now) {
		return true, moveToOwner(ctx, tx, row, *row.ReleasedBy, row.GrantExpiresAt)
	}
	clientAccess, err := getClientAccess(ctx, tx, row.ClientID, *row.ReleasedBy)
	if err != nil || !clientAccess.HasAccess {
		return false, err
	}
	return true, moveToOwner(ctx, tx, row, *row.ReleasedBy, nil)
}

func assignToUser(ctx context.Context, tx *database.Tx, row queries.Assignment, ownerID uuid.UUID) error {
	if err := checkChangeable(row); err != nil {
		return err
	}
	if err := checkAvailable(ctx, tx, ownerID, getRange(row)); err != nil {
		return err
	}
	if err := moveToOwner(ctx, tx, row, ownerID, new(getFullGrantExpiry(row))); err != nil {
		return err
	}
	return alert.Send(ctx, tx, api.AlertKindAssignmentAssigned, api.EntityAssignment, row.ID, ownerID)
}
