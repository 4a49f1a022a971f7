package file

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
)

const verifyPageSize = 200

// VerifyContents reports the organisation's files whose bytes are missing or lack the recorded SHA-256.
func VerifyContents(ctx context.Context, store *database.Store, storage Storage, orgID uuid.UUID) ([]audit.Finding, error) {
	var findings []audit.Finding
	for afterID := uuid.Nil; len(findings) < audit.MaxFindings; {
		page, err := store.Queries.PageStoredFiles(ctx, orgID, afterID, verifyPageSize)
		if err != nil {
			return nil, fmt.Errorf("list files of organisation %s: %w", orgID, err)
		}
		if len(page) == 0 {
			break
		}
		for _, row := range page {
			afterID = row.ID
			mismatch := storage.CopyVerified(io.Discard, row.StorageKey, row.Sha256)
			if mismatch == nil {
				continue
			}
			// A user may have deleted the file since the page was read.
			exists, err := store.Queries.IsFileIDTaken(ctx, row.ID)
			if err != nil {
				return nil, fmt.Errorf("get file %s: %w", row.ID, err)
			}
			if exists {
				findings = append(findings, audit.Finding{Entity: api.EntityFileAsset, RecordID: row.ID, Reason: mismatch.Error()})
			}
		}
	}
	return findings, nil
}
