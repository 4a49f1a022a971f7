package docentry

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// PutSignature adds a signature to the actor's draft. A stored signature never changes, except to be voided.
func PutSignature(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.SignatureInput) (api.Signature, error) {
	if err := checkSignaturePath(input.SvgPath); err != nil {
		return api.Signature{}, err
	}
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Signature, error) {
		entry, err := getEditableRow(ctx, tx, input.DocID)
		if err != nil {
			return api.Signature{}, err
		}
		requested := parseSignature(id, input, entry)
		stored, err := listSignaturesByIDs(ctx, tx.Queries, actor, []uuid.UUID{id})
		if err != nil {
			return api.Signature{}, err
		}
		if len(stored) > 0 {
			if requested.VoidedAt = stored[0].VoidedAt; requested != stored[0] {
				return api.Signature{}, problem.Conflict("revision_conflict", "signature %s exists with other values", id)
			}
			return stored[0], nil
		}
		if input.SignedValues != nil &&
			!parseSignedValues(*input.SignedValues, entry).matchesInScope(getStoredValues(entry).coveredValues, requested.SignatureScope) {
			requested.VoidedAt = &tx.Now
		}
		return requested, insertSignature(ctx, tx, requested)
	})
}

// VoidSignature voids a signature of the actor's draft, such as one with a misspelt name.
func VoidSignature(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.Signature, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Signature, error) {
		signatures, err := listSignaturesByIDs(ctx, tx.Queries, actor, []uuid.UUID{id})
		if err != nil {
			return api.Signature{}, err
		}
		if len(signatures) == 0 {
			return api.Signature{}, problem.NotFound("signature", id)
		}
		signature := signatures[0]
		if _, err := getEditableRow(ctx, tx, signature.DocID); err != nil || signature.VoidedAt != nil {
			return signature, err
		}
		signature.VoidedAt = &tx.Now
		return signature, markVoided(ctx, tx, signature)
	})
}

// ListSignatures returns an entry's valid, voided and inherited signatures, oldest first.
func ListSignatures(ctx context.Context, store *database.Store, actor access.Actor, docID uuid.UUID) (api.SignatureList, error) {
	entry, err := Open(ctx, store, actor, docID)
	if err != nil {
		return api.SignatureList{}, err
	}
	ownIDs, err := store.Queries.ListDocumentationSignatureIDs(ctx, docID)
	if err != nil {
		return api.SignatureList{}, fmt.Errorf("list signatures of documentation %s: %w", docID, err)
	}
	signatures, err := listSignaturesByIDs(ctx, store.Queries, actor, slices.Concat(ownIDs, entry.InheritedSignatureIds))
	return api.SignatureList{Items: signatures}, err
}

func getEditableRow(ctx context.Context, tx *database.Tx, id uuid.UUID) (entryRow, error) {
	entry, err := getRow(ctx, tx.Queries, tx.Actor, id)
	if err != nil {
		return entry, err
	}
	return entry, checkEditable(entry)
}

func parseSignature(id uuid.UUID, input api.SignatureInput, entry entryRow) api.Signature {
	return api.Signature{
		ID:             id,
		DocID:          entry.ID,
		ClientID:       entry.ClientID,
		SignerName:     strings.TrimSpace(input.SignerName),
		SignerRole:     input.SignerRole,
		SvgPath:        input.SvgPath,
		SignedAt:       input.SignedAt.UTC().Truncate(time.Millisecond),
		SignatureScope: api.GetValueOr(input.SignatureScope, api.SignatureScopeAttendance),
	}
}

func insertSignature(ctx context.Context, tx *database.Tx, signature api.Signature) error {
	err := tx.InsertSignature(ctx, queries.InsertSignatureParams{
		ID: signature.ID, OrgID: tx.Actor.OrgID, DocID: signature.DocID, ClientID: signature.ClientID,
		SignerName: signature.SignerName, SignerRole: string(signature.SignerRole), SvgPath: signature.SvgPath,
		SignedAt: signature.SignedAt, SignatureScope: string(signature.SignatureScope), VoidedAt: signature.VoidedAt,
	})
	if err != nil {
		return fmt.Errorf("insert signature %s: %w", signature.ID, err)
	}
	return recordSignatureChange(ctx, tx, signature, "create")
}

// voidOutdatedSignatures voids the signatures of before that do not cover values.
func voidOutdatedSignatures(ctx context.Context, tx *database.Tx, before entryRow, values coveredValues) error {
	signatures, err := listSignaturesByIDs(ctx, tx.Queries, tx.Actor, before.SignatureIds)
	if err != nil {
		return err
	}
	for _, signature := range signatures {
		if getStoredValues(before).matchesInScope(values, signature.SignatureScope) {
			continue
		}
		if err := markVoided(ctx, tx, signature); err != nil {
			return err
		}
	}
	return nil
}

func markVoided(ctx context.Context, tx *database.Tx, signature api.Signature) error {
	if err := tx.VoidSignature(ctx, tx.Now, signature.ID); err != nil {
		return fmt.Errorf("void signature %s: %w", signature.ID, err)
	}
	return recordSignatureChange(ctx, tx, signature, "void")
}

// recordSignatureChange audits the change and derives the entry's status, which republishes its signatureIds.
func recordSignatureChange(ctx context.Context, tx *database.Tx, signature api.Signature, action string) error {
	if err := tx.UpdateDocumentationStatus(ctx, signature.DocID); err != nil {
		return fmt.Errorf("update status of documentation %s: %w", signature.DocID, err)
	}
	return audit.Append(ctx, tx, api.EntitySignature, signature.ID, action)
}

func deleteSignatures(ctx context.Context, tx *database.Tx, docID uuid.UUID) error {
	ids, err := tx.DeleteDocumentationSignatures(ctx, docID)
	if err != nil {
		return fmt.Errorf("delete signatures of documentation %s: %w", docID, err)
	}
	for _, id := range ids {
		if err := audit.Append(ctx, tx, api.EntitySignature, id, "delete"); err != nil {
			return err
		}
	}
	return nil
}

// listSignaturesByIDs orders by signedAt and id, as contentHash does.
func listSignaturesByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Signature, error) {
	rows, err := q.ListReadableSignatures(ctx, actor.ID, ids)
	if err != nil {
		return nil, fmt.Errorf("list signatures for reader %s: %w", actor.ID, err)
	}
	return api.MapSlice(rows, func(row queries.ReadableSignature) api.Signature {
		return api.Signature{
			ID: row.ID, DocID: row.DocID, ClientID: row.ClientID, SignerName: row.SignerName,
			SignerRole: api.SignerRole(row.SignerRole), SvgPath: row.SvgPath, SignedAt: row.SignedAt,
			SignatureScope: api.SignatureScope(row.SignatureScope), VoidedAt: row.VoidedAt,
		}
	}), nil
}
