// Package contact keeps the people around a client. Whoever reads the client edits them.
package contact

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
)

// Put creates or updates a contact. The web platform needs no revision.
func Put(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.ContactInput) (api.Contact, error) {
	input.Name, input.Relation = strings.TrimSpace(input.Name), strings.TrimSpace(input.Relation)
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Contact, error) {
		if _, err := client.Get(ctx, tx.Queries, actor, input.ClientID); err != nil {
			return api.Contact{}, err
		}
		stored, err := tx.GetReadableContact(ctx, actor.ID, id)
		switch {
		case database.IsNoRows(err):
			err = createContact(ctx, tx, id, input)
		case err == nil:
			err = updateContact(ctx, tx, stored, input)
		}
		if err != nil {
			return api.Contact{}, fmt.Errorf("save contact %s: %w", id, err)
		}
		saved, err := tx.GetReadableContact(ctx, actor.ID, id)
		return convertRow(saved), err
	})
}

func createContact(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.ContactInput) error {
	err := tx.InsertContact(ctx, queries.InsertContactParams{
		ID: id, OrgID: tx.Actor.OrgID, ClientID: input.ClientID,
		Name: input.Name, Relation: input.Relation, Phone: input.Phone, Email: input.Email,
	})
	if err != nil {
		return err
	}
	return audit.Append(ctx, tx, api.EntityContact, id, "create")
}

func updateContact(ctx context.Context, tx *database.Tx, stored queries.ReadableContact, input api.ContactInput) error {
	if input.ClientID != stored.ClientID {
		return problem.Invalid("invalid_request", "clientId of contact %s cannot change", stored.ID)
	}
	if tx.Actor.Role != access.RolePlatform {
		if err := problem.CheckRevision(input.Revision, stored.Revision); err != nil {
			return err
		}
	}
	changedCount, err := tx.UpdateContact(ctx, queries.UpdateContactParams{
		ID: stored.ID, Name: input.Name, Relation: input.Relation, Phone: input.Phone, Email: input.Email,
	})
	if err != nil || changedCount == 0 {
		return err
	}
	return audit.Append(ctx, tx, api.EntityContact, stored.ID, "update")
}

// Delete removes a contact. It does nothing if actor reads no such contact.
func Delete(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		_, err := tx.GetReadableContact(ctx, actor.ID, id)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get contact %s: %w", id, err)
		}
		if err := tx.DeleteContact(ctx, id); err != nil {
			return fmt.Errorf("delete contact %s: %w", id, err)
		}
		return audit.Append(ctx, tx, api.EntityContact, id, "delete")
	})
}

// ListByClient returns one page of a client's contacts.
func ListByClient(
	ctx context.Context, store *database.Store, actor access.Actor, clientID uuid.UUID, params api.ListClientContactsParams,
) (api.ContactList, error) {
	afterID, err := paging.DecodeCursor(params.Cursor, uuid.Nil)
	if err != nil {
		return api.ContactList{}, err
	}
	if _, err := client.Open(ctx, store, actor, clientID); err != nil {
		return api.ContactList{}, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := store.Queries.PageClientContacts(ctx, queries.PageClientContactsParams{
		ReaderID: actor.ID, ClientID: clientID, AfterID: afterID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.ContactList{}, fmt.Errorf("list contacts of client %s: %w", clientID, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.ReadableContact) uuid.UUID { return row.ID })
	return api.ContactList{Items: api.MapSlice(rows, convertRow), NextCursor: nextCursor}, err
}

func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Contact, error) {
	rows, err := q.ListReadableContacts(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertRow), err
}

func convertRow(row queries.ReadableContact) api.Contact {
	return api.Contact{
		ID: row.ID, ClientID: row.ClientID, Name: row.Name, Relation: row.Relation,
		Phone: row.Phone, Email: row.Email, Revision: row.Revision,
	}
}
