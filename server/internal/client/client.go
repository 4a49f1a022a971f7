// Package client reads the master data of clients.
package client

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
)

// Module syncs the readable clients.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityClient, "readable_clients", listByIDs, func(record api.Client) uuid.UUID { return record.ID }),
}}

// Get returns a client, or 404 if actor may not read it. Features call it to check client access.
func Get(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID) (api.Client, error) {
	row, err := q.GetReadableClient(ctx, actor.ID, id)
	if err != nil {
		return api.Client{}, problem.WrapLookup(err, "client", id)
	}
	return convertRow(row), nil
}

// Open is Get for a request that shows a client's file. It audits a user who is not assigned to the client.
func Open(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.Client, error) {
	record, err := Get(ctx, store.Queries, actor, id)
	if err != nil || actor.Role == access.RolePlatform || slices.Contains(record.AssignedUserIds, actor.ID) {
		return record, err
	}
	return record, database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		return audit.Append(ctx, tx, api.EntityClient, id, "open")
	})
}

// CheckOpenOn refuses work dated after a closed client's closing day. day comes from Actor.GetDay.
func CheckOpenOn(record api.Client, day time.Time) error {
	if record.ClosedOn != nil && day.After(record.ClosedOn.Time) {
		return problem.Conflict("client_closed", "client %s was closed on %s", record.ID, record.ClosedOn)
	}
	return nil
}

// List returns one page of the readable clients.
func List(ctx context.Context, store *database.Store, actor access.Actor, params api.ListClientsParams) (api.ClientList, error) {
	afterID, err := paging.DecodeCursor(params.Cursor, uuid.Nil)
	if err != nil {
		return api.ClientList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageReadableClients(ctx, queries.PageReadableClientsParams{
		ReaderID: actor.ID, OrgID: actor.OrgID, AfterID: afterID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.ClientList{}, fmt.Errorf("list clients for reader %s: %w", actor.ID, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableClient) uuid.UUID { return row.ID })
	return api.ClientList{Items: api.MapSlice(rows, convertRow), NextCursor: nextCursor}, err
}

func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Client, error) {
	rows, err := q.ListReadableClients(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertRow), err
}

func convertRow(row queries.ReadableClient) api.Client {
	record := api.Client{
		ID:               row.ID,
		OrgID:            row.OrgID,
		FileNumber:       row.FileNumber,
		FirstName:        row.FirstName,
		LastName:         row.LastName,
		BirthDate:        api.ToDate(row.BirthDate),
		AssignedUserIds:  row.AssignedUserIds,
		PermanentUserIds: row.PermanentUserIds,
		Status:           api.ClientStatus(row.Status),
		ClosedOn:         api.ToOptionalDate(row.ClosedOn),
		Street:           row.Street,
		Postcode:         row.Postcode,
		Town:             row.Town,
		Custody:          row.Custody,
		Language:         row.Language,
		SafetyNote:       row.SafetyNote,
	}
	readsPermanently := row.ReaderIsCoordinator || slices.Contains(row.PermanentUserIds, row.ReaderID)
	if !readsPermanently && len(row.GrantExpiries) > 0 {
		record.AccessExpiresAt = &row.GrantExpiries[0]
	}
	return record
}
