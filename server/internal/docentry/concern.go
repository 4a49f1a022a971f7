package docentry

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// AcknowledgeConcern records that a coordinator has read input.ConcernSummary. The first acknowledgement is kept.
func AcknowledgeConcern(
	ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.ConcernAcknowledgementInput,
) (api.Documentation, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Documentation, error) {
		entry, err := getRow(ctx, tx.Queries, actor, id)
		if err != nil {
			return api.Documentation{}, err
		}
		if err := actor.RequireCoordinator(); err != nil {
			return api.Documentation{}, err
		}
		if !api.HasSameValue(entry.ConcernSummary, &input.ConcernSummary) {
			return api.Documentation{}, problem.Conflict("concern_changed", "concernSummary differs from that of documentation %s", id)
		}
		if hasOpenConcern(entry) {
			if err := insertAcknowledgement(ctx, tx, entry); err != nil {
				return api.Documentation{}, err
			}
		}
		return Get(ctx, tx.Queries, actor, id)
	})
}

func insertAcknowledgement(ctx context.Context, tx *database.Tx, entry entryRow) error {
	if err := checkSecondReader(ctx, tx, entry); err != nil {
		return err
	}
	err := tx.InsertConcernAcknowledgement(ctx, queries.InsertConcernAcknowledgementParams{
		OrgID: tx.Actor.OrgID, OriginalID: getOriginalID(entry), ConcernSummary: *entry.ConcernSummary,
		AcknowledgedBy: tx.Actor.ID, AcknowledgedAt: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("acknowledge concern of documentation %s: %w", entry.ID, err)
	}
	versionIDs, err := tx.ListConcernVersionIDs(ctx, getOriginalID(entry), entry.ConcernSummary)
	if err != nil {
		return fmt.Errorf("list versions of documentation %s: %w", entry.ID, err)
	}
	for _, versionID := range versionIDs {
		if err := alert.Withdraw(ctx, tx, api.AlertKindConcernRaised, versionID); err != nil {
			return err
		}
	}
	if err := tx.RepublishRecords(ctx, tx.Actor.OrgID, string(api.EntityDocumentation), versionIDs); err != nil {
		return fmt.Errorf("republish versions of documentation %s: %w", entry.ID, err)
	}
	return audit.Append(ctx, tx, api.EntityDocumentation, entry.ID, "acknowledge_concern")
}

// checkSecondReader refuses the author's own acknowledgement while the organisation has another coordinator.
func checkSecondReader(ctx context.Context, tx *database.Tx, entry entryRow) error {
	if entry.AuthorID != tx.Actor.ID {
		return nil
	}
	coordinatorIDs, err := tx.ListCoordinatorIDs(ctx, tx.Actor.OrgID)
	if err != nil {
		return fmt.Errorf("list coordinators: %w", err)
	}
	if slices.ContainsFunc(coordinatorIDs, func(id uuid.UUID) bool { return id != entry.AuthorID }) {
		return problem.Forbidden("a coordinator other than the author acknowledges the concern of documentation %s", entry.ID)
	}
	return nil
}

// raiseConcern replaces an entry's alerts after its summary was set or changed. A wording that was
// acknowledged before, such as one that a correction repeats, alerts nobody.
func raiseConcern(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if err := alert.Withdraw(ctx, tx, api.AlertKindConcernRaised, id); err != nil {
		return err
	}
	entry, err := getRow(ctx, tx.Queries, tx.Actor, id)
	if err != nil || !hasOpenConcern(entry) {
		return err
	}
	return alert.SendToCoordinators(ctx, tx, api.AlertKindConcernRaised, api.EntityDocumentation, id)
}

// checkConcernRemovable keeps a concern on the coordinators' dashboards until one of them acknowledges it.
func checkConcernRemovable(entry entryRow) error {
	if hasOpenConcern(entry) {
		return problem.Conflict("concern_not_acknowledged", "the concern of documentation %s stays until it is acknowledged", entry.ID)
	}
	return nil
}

func hasOpenConcern(entry entryRow) bool {
	return entry.ChildProtectionConcern && entry.ConcernAcknowledgedAt == nil
}
