package docentry

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/file"
	"fallbuch/server/internal/problem"
)

// Finalise makes an entry immutable, provided that it is in the state that the user saw.
func Finalise(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.FinaliseInput) (api.Documentation, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Documentation, error) {
		entry, err := getRow(ctx, tx.Queries, actor, id)
		if err != nil {
			return api.Documentation{}, err
		}
		if err := checkFinaliser(ctx, tx, entry); err != nil {
			return api.Documentation{}, err
		}
		if err := checkExpectedState(entry, input); err != nil {
			return api.Documentation{}, err
		}
		if isFinal(entry) {
			return convertRow(entry), nil
		}
		if err := checkUploadsComplete(ctx, tx, entry); err != nil {
			return api.Documentation{}, err
		}
		if err := markFinal(ctx, tx, entry); err != nil {
			return api.Documentation{}, err
		}
		return Get(ctx, tx.Queries, actor, id)
	})
}

// checkFinaliser admits the author, and a coordinator once the author can no longer read the entry.
func checkFinaliser(ctx context.Context, tx *database.Tx, entry entryRow) error {
	if entry.AuthorID == tx.Actor.ID {
		return nil
	}
	authorHasAccess, err := tx.CanReadDocumentation(ctx, entry.AuthorID, entry.ID)
	if err != nil {
		return fmt.Errorf("check the author's access to documentation %s: %w", entry.ID, err)
	}
	if authorHasAccess || !tx.Actor.IsCoordinator() {
		return problem.Forbidden("documentation %s is finalised by its author, or by a coordinator after the author has lost access", entry.ID)
	}
	return nil
}

func checkExpectedState(entry entryRow, input api.FinaliseInput) error {
	if err := problem.CheckRevision(&input.Revision, entry.Revision); err != nil {
		return err
	}
	expectedSignatureIDs := slices.DeleteFunc(slices.Clone(api.GetValueOr(input.SignatureIds, nil)), func(id uuid.UUID) bool {
		return slices.Contains(entry.InheritedSignatureIds, id)
	})
	if !hasSameIDs(entry.SignatureIds, expectedSignatureIDs) {
		return problem.Conflict("revision_conflict", "signatureIds must be the valid signatures of documentation %s", entry.ID)
	}
	// A coordinator does not see a draft's attachments.
	if entry.AuthorID == entry.ReaderID && !hasSameIDs(entry.FileIds, api.GetValueOr(input.FileIds, nil)) {
		return problem.Conflict("revision_conflict", "fileIds must be the attachments of documentation %s", entry.ID)
	}
	return nil
}

// checkUploadsComplete exempts a coordinator, since an author without access can finish no upload.
func checkUploadsComplete(ctx context.Context, tx *database.Tx, entry entryRow) error {
	if entry.AuthorID != tx.Actor.ID {
		return nil
	}
	files, err := file.ListByIDs(ctx, tx.Queries, tx.Actor, entry.FileIds)
	if err != nil {
		return err
	}
	// A correction also lists attachments of earlier versions. Any other readable file is no attachment.
	files = slices.DeleteFunc(files, func(asset api.FileAsset) bool {
		return asset.DocID == nil || !api.HasSameValue(asset.ClientID, &entry.ClientID)
	})
	if missingCount := len(entry.FileIds) - len(files); missingCount > 0 {
		return problem.Conflict("attachments_not_uploaded", "%d attachments of documentation %s are not uploaded", missingCount, entry.ID)
	}
	return nil
}

func markFinal(ctx context.Context, tx *database.Tx, entry entryRow) error {
	signatures, err := listSignaturesByIDs(ctx, tx.Queries, tx.Actor, entry.SignatureIds)
	if err != nil {
		return err
	}
	contentHash := computeContentHash(entry.BodyHtml, signatures, entry.OccurredAt)
	if err := tx.FinaliseDocumentation(ctx, tx.Now, contentHash, entry.ID); err != nil {
		return fmt.Errorf("finalise documentation %s: %w", entry.ID, err)
	}
	if err := republishSignatures(ctx, tx, entry); err != nil {
		return err
	}
	return audit.Append(ctx, tx, api.EntityDocumentation, entry.ID, "finalise")
}

// republishSignatures sends an entry's signatures to the web platform, which reads them once the entry is final.
func republishSignatures(ctx context.Context, tx *database.Tx, entry entryRow) error {
	ids, err := tx.ListDocumentationSignatureIDs(ctx, entry.ID)
	if err == nil {
		err = tx.RepublishRecords(ctx, tx.Actor.OrgID, string(api.EntitySignature), ids)
	}
	if err != nil {
		return fmt.Errorf("republish signatures of documentation %s: %w", entry.ID, err)
	}
	return nil
}

// computeContentHash takes the valid signatures, ordered by signedAt and id.
func computeContentHash(bodyHTML string, signatures []api.Signature, occurredAt time.Time) string {
	content := []byte(bodyHTML)
	for _, signature := range signatures {
		content = append(content, signature.SvgPath...)
	}
	digest := sha256.Sum256(occurredAt.UTC().AppendFormat(content, time.RFC3339))
	return hex.EncodeToString(digest[:])
}
