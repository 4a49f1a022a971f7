package timeentry

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
)

// LinkDocumentation links saved documentation to its author's unlinked time entries for the same
// client and time, and unlinks those that it no longer describes. It changes no revision, and
// applies in submitted and locked months too. Time stays linked to version 1 of corrected documentation.
func LinkDocumentation(ctx context.Context, tx *database.Tx, docID uuid.UUID) error {
	if err := tx.UnlinkTimeEntriesFromDocumentation(ctx, docID, tx.Actor.Location.String()); err != nil {
		return fmt.Errorf("unlink time entries from documentation %s: %w", docID, err)
	}
	if err := tx.LinkTimeEntriesToDocumentation(ctx, docID, tx.Now); err != nil {
		return fmt.Errorf("link time entries to documentation %s: %w", docID, err)
	}
	return nil
}

// findDocumentationID returns the documentation that entry belongs to, or nil. An unknown
// requestedID is ignored, so that a deleted or unsent draft never costs the booked time.
func findDocumentationID(ctx context.Context, tx *database.Tx, entry api.TimeEntry, requestedID *uuid.UUID) (*uuid.UUID, error) {
	if entry.ClientID == nil {
		return nil, nil //nolint:nilnil // Internal time has no documentation.
	}
	docID, err := tx.FindDocumentationForTimeEntry(ctx, queries.FindDocumentationForTimeEntryParams{
		UserID: entry.UserID, ClientID: *entry.ClientID, RequestedID: requestedID, LinkedID: entry.DocID,
		StartAt: entry.Start, EndAt: entry.End,
	})
	if database.IsNoRows(err) {
		return nil, nil //nolint:nilnil // The link is optional.
	}
	if err != nil {
		return nil, fmt.Errorf("find documentation for time entry %s: %w", entry.ID, err)
	}
	return &docID, nil
}
