package docentry

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/assignment"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/file"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/timeentry"
)

// Put creates or updates the actor's draft.
func Put(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.DocumentationInput) (api.Documentation, error) {
	values, err := parseInput(input, actor.ID)
	if err != nil {
		return api.Documentation{}, err
	}
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Documentation, error) {
		stored, err := tx.GetReadableDocumentation(ctx, actor.ID, id)
		switch {
		case database.IsNoRows(err):
			err = createDraft(ctx, tx, id, input.SupersedesID, values)
		case err == nil:
			err = updateDraft(ctx, tx, stored, input, values)
		}
		if err != nil {
			return api.Documentation{}, fmt.Errorf("put documentation %s: %w", id, err)
		}
		return Get(ctx, tx.Queries, actor, id)
	})
}

// Delete removes the actor's draft with its signatures and attachments. A missing entry is no error.
func Delete(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		entry, err := tx.GetReadableDocumentation(ctx, actor.ID, id)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get documentation %s: %w", id, err)
		}
		if err := checkEditable(entry); err != nil {
			return err
		}
		if err := checkConcernRemovable(entry); err != nil {
			return err
		}
		if err := deleteSignatures(ctx, tx, id); err != nil {
			return err
		}
		if err := file.DeleteUnlisted(ctx, tx, id, nil); err != nil {
			return err
		}
		if err := tx.DeleteDocumentation(ctx, id); err != nil {
			return fmt.Errorf("delete documentation %s: %w", id, err)
		}
		return audit.Append(ctx, tx, api.EntityDocumentation, id, "delete")
	})
}

func checkEditable(entry entryRow) error {
	if isFinal(entry) {
		return problem.Conflict("documentation_final", "documentation %s is final; create a correction", entry.ID)
	}
	if entry.AuthorID != entry.ReaderID {
		return problem.Forbidden("only the author changes draft %s", entry.ID)
	}
	return nil
}

func createDraft(ctx context.Context, tx *database.Tx, id uuid.UUID, supersedesID *uuid.UUID, values draftValues) error {
	values, previous, err := applyStoredRules(ctx, tx, supersedesID, values)
	if err != nil {
		return err
	}
	row := queries.InsertDocumentationParams{
		ID: id, OrgID: tx.Actor.OrgID, ClientID: values.ClientID, AssignmentID: values.AssignmentID, AuthorID: values.AuthorID,
		Type: values.Type, OccurredAt: values.OccurredAt, EndedAt: values.EndedAt,
		Participants: values.Participants, BodyHtml: values.BodyHTML, FileIds: values.FileIDs,
		Version: 1, CorrectionReason: values.CorrectionReason, Confidential: values.Confidential,
		ChildProtectionConcern: values.ConcernSummary != nil, ConcernSummary: values.ConcernSummary,
	}
	if previous != nil {
		if err := checkCorrectable(ctx, tx, *previous); err != nil {
			return err
		}
		row.Version, row.SupersedesID, row.OriginalID = previous.Version+1, &previous.ID, new(getOriginalID(*previous))
	}
	if err := tx.InsertDocumentation(ctx, row); err != nil {
		return fmt.Errorf("insert draft: %w", err)
	}
	if err := audit.Append(ctx, tx, api.EntityDocumentation, id, "create"); err != nil {
		return err
	}
	if values.ConcernSummary != nil {
		if err := raiseConcern(ctx, tx, id); err != nil {
			return err
		}
	}
	if previous != nil {
		// The visit's time stays linked to version 1.
		return nil
	}
	return timeentry.LinkDocumentation(ctx, tx, id)
}

func updateDraft(ctx context.Context, tx *database.Tx, entry entryRow, input api.DocumentationInput, values draftValues) error {
	if err := checkEditable(entry); err != nil {
		return err
	}
	if err := problem.CheckRevision(input.Revision, entry.Revision); err != nil {
		return err
	}
	if values.ClientID != entry.ClientID || !api.HasSameValue(input.SupersedesID, entry.SupersedesID) {
		return problem.Invalid("invalid_request", "clientId and supersedesId of documentation %s cannot change", entry.ID)
	}
	values, _, err := applyStoredRules(ctx, tx, entry.SupersedesID, values)
	if err != nil || values.equals(getStoredValues(entry)) {
		return err
	}
	if values.ConcernSummary == nil {
		if err := checkConcernRemovable(entry); err != nil {
			return err
		}
	}
	err = tx.UpdateDocumentation(ctx, queries.UpdateDocumentationParams{
		ID: entry.ID, AssignmentID: values.AssignmentID, Type: values.Type, OccurredAt: values.OccurredAt, EndedAt: values.EndedAt,
		Participants: values.Participants, BodyHtml: values.BodyHTML, FileIds: values.FileIDs,
		CorrectionReason: values.CorrectionReason, Confidential: values.Confidential,
		ChildProtectionConcern: values.ConcernSummary != nil, ConcernSummary: values.ConcernSummary,
	})
	if err != nil {
		return fmt.Errorf("update draft: %w", err)
	}
	if err := audit.Append(ctx, tx, api.EntityDocumentation, entry.ID, "update"); err != nil {
		return err
	}
	return propagateUpdate(ctx, tx, entry, values)
}

// propagateUpdate changes the records that depend on an entry. before is the entry as it was.
func propagateUpdate(ctx context.Context, tx *database.Tx, before entryRow, values draftValues) error {
	if err := voidOutdatedSignatures(ctx, tx, before, values.coveredValues); err != nil {
		return err
	}
	if !hasSameIDs(before.FileIds, values.FileIDs) {
		if err := file.DeleteUnlisted(ctx, tx, before.ID, values.FileIDs); err != nil {
			return err
		}
	}
	if values.ConcernSummary != nil && !api.HasSameValue(before.ConcernSummary, values.ConcernSummary) {
		if err := raiseConcern(ctx, tx, before.ID); err != nil {
			return err
		}
	}
	if before.SupersedesID != nil || values.matchesInScope(getStoredValues(before).coveredValues, api.SignatureScopeAttendance) {
		return nil
	}
	return timeentry.LinkDocumentation(ctx, tx, before.ID)
}

// applyStoredRules checks values against the client, the assignment and the version that they
// correct, which it returns. A correction of a confidential entry becomes confidential.
func applyStoredRules(ctx context.Context, tx *database.Tx, supersedesID *uuid.UUID, values draftValues) (draftValues, *entryRow, error) {
	owner, err := client.Get(ctx, tx.Queries, tx.Actor, values.ClientID)
	if err != nil {
		return values, nil, err
	}
	if err := assignment.CheckLink(ctx, tx, values.AssignmentID, values.ClientID); err != nil {
		return values, nil, err
	}
	if supersedesID == nil {
		return values, nil, client.CheckOpenOn(owner, tx.Actor.GetDay(values.OccurredAt))
	}
	previous, err := getRow(ctx, tx.Queries, tx.Actor, *supersedesID)
	if err != nil {
		return values, nil, err
	}
	if previous.ClientID != values.ClientID {
		return values, nil, problem.Invalid("invalid_request", "supersedesId %s belongs to another client", previous.ID)
	}
	values.Confidential = values.Confidential || previous.Confidential
	return values, &previous, nil
}

func checkCorrectable(ctx context.Context, tx *database.Tx, entry entryRow) error {
	if !isFinal(entry) {
		return problem.Conflict("documentation_not_final", "documentation %s is a draft and takes no correction", entry.ID)
	}
	if !entry.ReadsText {
		return problem.Forbidden("only the author corrects confidential documentation %s", entry.ID)
	}
	correctionID, err := tx.GetDocumentationCorrectionID(ctx, entry.ID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get correction of documentation %s: %w", entry.ID, err)
	}
	return problem.Conflict("documentation_superseded", "documentation %s is not the newest version", entry.ID).WithConflictingID(correctionID)
}

func getOriginalID(entry entryRow) uuid.UUID {
	return api.GetValueOr(entry.OriginalID, entry.ID)
}
