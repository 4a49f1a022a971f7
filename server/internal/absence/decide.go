package absence

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

type decision struct {
	status           api.AbsenceStatus
	auditAction      string
	rejectionReason  *string
	expectedRevision *int
}

// Approve approves a request and pools the assignments that it covers.
func Approve(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.AbsenceApproval) (api.Absence, error) {
	return decideRequest(ctx, store, actor, id, decision{
		status: api.AbsenceStatusApproved, auditAction: "approve", expectedRevision: input.Revision,
	})
}

// Reject rejects a request.
func Reject(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.AbsenceRejection) (api.Absence, error) {
	return decideRequest(ctx, store, actor, id, decision{
		status: api.AbsenceStatusRejected, auditAction: "reject", expectedRevision: input.Revision,
		rejectionReason: new(strings.TrimSpace(input.Reason)),
	})
}

// Cancel withdraws a requested or approved absence. Cancelling twice changes nothing.
func Cancel(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.Absence, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Absence, error) {
		record, err := Get(ctx, tx.Queries, actor, id)
		if err != nil || record.Status == api.AbsenceStatusCancelled {
			return record, err
		}
		if !isActive(record) {
			return record, problem.Conflict("invalid_status_transition", "an absence with status %s cannot be cancelled", record.Status)
		}
		if err := checkDaysNotTaken(ctx, tx, record, getRange(record, actor.Location)); err != nil {
			return record, err
		}
		if err := tx.CancelAbsence(ctx, id); err != nil {
			return record, fmt.Errorf("cancel absence %s: %w", id, err)
		}
		return finishStatusChange(ctx, tx, id, "cancel")
	})
}

func decideRequest(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, choice decision) (api.Absence, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Absence, error) {
		record, err := Get(ctx, tx.Queries, actor, id)
		if err != nil {
			return record, err
		}
		if err := checkDecision(ctx, tx, record, choice); err != nil {
			return record, err
		}
		err = tx.DecideAbsence(ctx, queries.DecideAbsenceParams{
			ID: id, Status: string(choice.status), DecidedBy: &actor.ID, DecidedAt: &tx.Now, RejectionReason: choice.rejectionReason,
		})
		if err != nil {
			return record, fmt.Errorf("decide absence %s: %w", id, err)
		}
		return finishStatusChange(ctx, tx, id, choice.auditAction)
	})
}

func checkDecision(ctx context.Context, tx *database.Tx, record api.Absence, choice decision) error {
	isApprover, err := canDecide(ctx, tx, record)
	switch {
	case err != nil:
		return err
	case !isApprover:
		return problem.Forbidden("absence %s is decided by a coordinator other than its owner", record.ID)
	case record.Status != api.AbsenceStatusRequested:
		return problem.Conflict("invalid_status_transition", "an absence with status %s cannot be decided", record.Status)
	case choice.expectedRevision != nil:
		return problem.CheckRevision(choice.expectedRevision, record.Revision)
	default:
		return nil
	}
}

// finishStatusChange updates pool and alerts, audits, and returns the changed record.
func finishStatusChange(ctx context.Context, tx *database.Tx, id uuid.UUID, auditAction string) (api.Absence, error) {
	record, err := Get(ctx, tx.Queries, tx.Actor, id)
	if err != nil {
		return record, err
	}
	if err := applyDates(ctx, tx, record); err != nil {
		return record, err
	}
	if err := alert.Withdraw(ctx, tx, api.AlertKindAbsenceDecided, id); err != nil {
		return record, err
	}
	if err := alert.Send(ctx, tx, api.AlertKindAbsenceDecided, api.EntityAbsence, id, record.UserID); err != nil {
		return record, err
	}
	return record, audit.Append(ctx, tx, api.EntityAbsence, id, auditAction)
}
