package administration

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/assignment"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// PutClient creates or replaces a client.
func PutClient(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.ClientInput) (api.Client, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Client, error) {
		if err := SaveClient(ctx, tx, id, input); err != nil {
			return api.Client{}, err
		}
		return client.Get(ctx, tx.Queries, actor, id)
	})
}

// SaveClient is PutClient inside a transaction.
func SaveClient(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.ClientInput) error {
	closedOn, err := getClosingDay(ctx, tx, id, input)
	if err != nil {
		return err
	}
	savedCount, err := tx.UpsertClient(ctx, queries.UpsertClientParams{
		ID:         id,
		OrgID:      tx.Actor.OrgID,
		FileNumber: strings.TrimSpace(input.FileNumber),
		FirstName:  strings.TrimSpace(input.FirstName),
		LastName:   strings.TrimSpace(input.LastName),
		BirthDate:  input.BirthDate.Time,
		Status:     string(input.Status),
		ClosedOn:   closedOn,
		Street:     input.Street,
		Postcode:   input.Postcode,
		Town:       input.Town,
		Custody:    input.Custody,
		Language:   input.Language,
		SafetyNote: input.SafetyNote,
	})
	switch {
	case database.ViolatesConstraint(err, "clients_file_number_unique"):
		return problem.Conflict("file_number_taken", "fileNumber belongs to another client")
	case err != nil:
		return fmt.Errorf("save client %s: %w", id, err)
	case savedCount == 0:
		return problem.NotFound("client", id)
	}
	if err := replaceAssignedUsers(ctx, tx, id, input.AssignedUserIds); err != nil {
		return err
	}
	return audit.Append(ctx, tx, api.EntityClient, id, "save")
}

// getClosingDay keeps a closed client's day, and closes an active client today, unless input names a day.
func getClosingDay(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.ClientInput) (*time.Time, error) {
	if input.Status == api.ClientStatusActive {
		return nil, nil //nolint:nilnil // An active client has no closing day.
	}
	if input.ClosedOn != nil {
		return &input.ClosedOn.Time, nil
	}
	stored, err := tx.GetReadableClient(ctx, tx.Actor.ID, id)
	if err != nil && !database.IsNoRows(err) {
		return nil, fmt.Errorf("get client %s: %w", id, err)
	}
	return new(api.GetValueOr(stored.ClosedOn, tx.Actor.GetDay(tx.Now))), nil
}

func replaceAssignedUsers(ctx context.Context, tx *database.Tx, clientID uuid.UUID, userIDs []uuid.UUID) error {
	// pgx sends a nil slice as NULL, which would match no row.
	userIDs = append([]uuid.UUID{}, userIDs...)
	assignedCount, err := tx.AssignClientUsers(ctx, tx.Actor.OrgID, clientID, userIDs)
	if database.ViolatesConstraint(err, "client_access_user_exists") {
		return problem.Invalid("unknown_user", "assignedUserIds names a user that does not exist")
	}
	if err != nil {
		return fmt.Errorf("assign users to client %s: %w", clientID, err)
	}
	unassignedIDs, err := tx.UnassignOtherClientUsers(ctx, clientID, userIDs)
	if err != nil {
		return fmt.Errorf("unassign users from client %s: %w", clientID, err)
	}
	for _, userID := range unassignedIDs {
		if err := assignment.PoolForUnassignedUser(ctx, tx, clientID, userID); err != nil {
			return err
		}
	}
	if assignedCount == 0 && len(unassignedIDs) == 0 {
		return nil
	}
	return audit.Append(ctx, tx, api.EntityClient, clientID, "change_access")
}
