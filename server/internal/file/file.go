// Package file stores the files of clients, documentation, messages and vehicle bookings.
package file

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
)

// Download returns a readable file and its bytes, which the caller closes.
func Download(
	ctx context.Context, store *database.Store, storage Storage, actor access.Actor, id uuid.UUID,
) (api.FileAsset, io.ReadCloser, error) {
	row, err := store.Queries.GetReadableFile(ctx, actor.ID, id)
	if err != nil {
		return api.FileAsset{}, nil, problem.WrapLookup(err, "file", id)
	}
	content, err := storage.Open(row.StorageKey)
	return convertRow(row), content, err
}

// ListByIDs returns the files among ids that have been uploaded and that actor reads, in no particular order.
func ListByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.FileAsset, error) {
	rows, err := q.ListReadableFiles(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertRow), err
}

// ListByClient returns one page of a client's files, including the attachments that actor reads.
func ListByClient(
	ctx context.Context, store *database.Store, actor access.Actor, clientID uuid.UUID, params api.ListClientFilesParams,
) (api.FileAssetList, error) {
	afterID, err := paging.DecodeCursor(params.Cursor, uuid.Nil)
	if err != nil {
		return api.FileAssetList{}, err
	}
	if _, err := client.Open(ctx, store, actor, clientID); err != nil {
		return api.FileAssetList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageClientFiles(ctx, queries.PageClientFilesParams{
		ReaderID: actor.ID, ClientID: clientID, AfterID: afterID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.FileAssetList{}, fmt.Errorf("list files of client %s: %w", clientID, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableFile) uuid.UUID { return row.ID })
	return api.FileAssetList{Items: api.MapSlice(rows, convertRow), NextCursor: nextCursor}, err
}

func convertRow(row queries.ReadableFile) api.FileAsset {
	return api.FileAsset{
		ID:               row.ID,
		ClientID:         row.ClientID,
		DocID:            row.DocID,
		MessageID:        row.MessageID,
		ThreadID:         row.ThreadID,
		VehicleBookingID: row.VehicleBookingID,
		Name:             row.Name,
		StorageKey:       row.StorageKey,
		Mime:             row.Mime,
		SizeBytes:        row.SizeBytes,
		Sha256:           row.Sha256,
		UploadedBy:       row.UploadedBy,
		CreatedAt:        row.CreatedAt,
		UploadState:      api.UploadStateDone,
	}
}
