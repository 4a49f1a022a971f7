package file

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/jobs"
	"fallbuch/server/internal/problem"
)

type removeContentArgs struct {
	StorageKey string `json:"storageKey"`
}

func (removeContentArgs) Kind() string { return "remove_file_content" }

// RegisterJobs adds the job that removes a file's bytes once its deletion has committed.
func RegisterJobs(registry *jobs.Registry, storage Storage) {
	jobs.AddWorker(registry, func(_ context.Context, args removeContentArgs) error {
		return storage.remove(args.StorageKey)
	})
}

// Delete removes a file of a client or a vehicle booking, such as one filed under the wrong
// family. It does nothing if actor reads no such file.
func Delete(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		row, err := tx.GetReadableFile(ctx, actor.ID, id)
		switch {
		case database.IsNoRows(err):
			return nil
		case err != nil:
			return fmt.Errorf("get file %s: %w", id, err)
		case row.DocID != nil || row.MessageID != nil:
			return problem.Forbidden("file %s is an attachment and changes only with its parent's fileIds", id)
		case row.UploadedBy != actor.ID && !actor.IsCoordinator():
			return problem.Forbidden("only the uploader or a coordinator deletes file %s", id)
		}
		return deleteFile(ctx, tx, id)
	})
}

// DeleteUnlisted removes the uploads of a draft that keptIDs does not list.
func DeleteUnlisted(ctx context.Context, tx *database.Tx, docID uuid.UUID, keptIDs []uuid.UUID) error {
	uploadedIDs, err := tx.ListDocumentationFileIDs(ctx, docID)
	if err != nil {
		return fmt.Errorf("list files of documentation %s: %w", docID, err)
	}
	for _, id := range uploadedIDs {
		if slices.Contains(keptIDs, id) {
			continue
		}
		if err := deleteFile(ctx, tx, id); err != nil {
			return err
		}
	}
	return nil
}

func deleteFile(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	storageKey, err := tx.DeleteFile(ctx, id)
	if err != nil {
		return fmt.Errorf("delete file %s: %w", id, err)
	}
	if err := tx.Enqueue(ctx, removeContentArgs{StorageKey: storageKey}); err != nil {
		return err
	}
	return audit.Append(ctx, tx, api.EntityFileAsset, id, "delete")
}
