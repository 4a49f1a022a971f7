package file

import (
	"bufio"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// Upload streams the file in body to storage and records it. Repeating an id returns the first result.
func Upload(ctx context.Context, store *database.Store, storage Storage, actor access.Actor, body *multipart.Reader) (api.FileAsset, error) {
	form, err := readUploadForm(body)
	if err != nil {
		return api.FileAsset{}, err
	}
	content := bufio.NewReaderSize(form.content, detectionBytes)
	header, err := content.Peek(detectionBytes)
	if err != nil && err != io.EOF { //nolint:errorlint // Only a bare io.EOF is the end of a short file.
		return api.FileAsset{}, err
	}
	mime, err := detectMime(header)
	if err != nil {
		// A caller who is still sending would see a closed connection in place of the refusal.
		_, readErr := io.Copy(io.Discard, content)
		return api.FileAsset{}, cmp.Or(readErr, err)
	}
	stored, err := storage.save(actor.OrgID, content)
	if err != nil {
		return api.FileAsset{}, fmt.Errorf("store file %s: %w", form.id, err)
	}

	isInserted := false
	record, err := database.Write(ctx, store, actor, func(tx *database.Tx) (api.FileAsset, error) {
		isTaken, err := tx.IsFileIDTaken(ctx, form.id)
		if err == nil && !isTaken {
			err = insertFile(ctx, tx, form, mime, stored)
			isInserted = err == nil
		}
		if err != nil {
			return api.FileAsset{}, fmt.Errorf("record file %s: %w", form.id, err)
		}
		return getOwnFile(ctx, tx, form)
	})
	// After an insert the bytes stay even on an error, because the commit may have succeeded.
	if !isInserted {
		err = errors.Join(err, storage.remove(stored.storageKey))
	}
	return record, err
}

func insertFile(ctx context.Context, tx *database.Tx, form uploadForm, mime string, stored storedContent) error {
	columns, err := parentResolvers[form.parent.fieldName](ctx, tx.Queries, tx.Actor, form.parent.id, form.id)
	if err != nil {
		return err
	}
	err = tx.InsertFile(ctx, queries.InsertFileParams{
		ID:               form.id,
		OrgID:            tx.Actor.OrgID,
		ClientID:         columns.clientID,
		DocID:            columns.docID,
		MessageID:        columns.messageID,
		ThreadID:         columns.threadID,
		VehicleBookingID: columns.vehicleBookingID,
		Name:             cmp.Or(form.name, GetSafeName(api.FileAsset{Mime: mime})),
		StorageKey:       stored.storageKey,
		Mime:             mime,
		SizeBytes:        stored.sizeBytes,
		Sha256:           stored.sha256,
		UploadedBy:       tx.Actor.ID,
		CreatedAt:        tx.Now,
	})
	if err != nil {
		return err
	}
	return audit.Append(ctx, tx, api.EntityFileAsset, form.id, "upload")
}

func getOwnFile(ctx context.Context, tx *database.Tx, form uploadForm) (api.FileAsset, error) {
	row, err := tx.GetReadableFile(ctx, tx.Actor.ID, form.id)
	if err != nil {
		return api.FileAsset{}, problem.WrapLookup(err, "file", form.id)
	}
	if row.UploadedBy != tx.Actor.ID {
		return api.FileAsset{}, problem.Forbidden("file %s was uploaded by another user", form.id)
	}
	return convertRow(row), nil
}
