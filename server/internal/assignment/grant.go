package assignment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
)

// grantGracePeriod is the time after a cover's end that remains for documenting it.
const grantGracePeriod = 7 * 24 * time.Hour

func getFullGrantExpiry(row queries.Assignment) time.Time {
	return row.EndAt.Add(grantGracePeriod)
}

// grantAccess lets the owner of row read its client until expiresAt, or changes the expiry of
// that grant. A user who is assigned to the client gets no grant.
func grantAccess(ctx context.Context, tx *database.Tx, row queries.Assignment, expiresAt time.Time) error {
	ownerID := *row.OwnerID
	clientAccess, err := getClientAccess(ctx, tx, row.ClientID, ownerID)
	if err != nil || (clientAccess.IsPermanent && row.GrantExpiresAt == nil) {
		return err
	}
	if err := tx.SetAssignmentGrantExpiry(ctx, &expiresAt, row.ID); err != nil {
		return fmt.Errorf("set grant expiry of assignment %s: %w", row.ID, err)
	}
	if !expiresAt.After(tx.Now) {
		return revokeAccess(ctx, tx, row.ID, "expire_access")
	}
	changedCount, err := tx.UpsertAssignmentGrant(ctx, queries.UpsertAssignmentGrantParams{
		OrgID: row.OrgID, ClientID: row.ClientID, UserID: ownerID, AssignmentID: row.ID, ExpiresAt: expiresAt,
	})
	if err != nil {
		return fmt.Errorf("grant access for assignment %s: %w", row.ID, err)
	}
	if changedCount == 0 {
		return nil
	}
	return auditAccess(ctx, tx, "grant_access", row.ClientID, ownerID)
}

// revokeAccess deletes an assignment's grant, if it has one. A user who thereby loses the client
// cannot make their remaining visits to it, so those enter the pool.
func revokeAccess(ctx context.Context, tx *database.Tx, assignmentID uuid.UUID, auditAction string) error {
	grant, err := tx.DeleteAssignmentGrant(ctx, assignmentID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("revoke grant of assignment %s: %w", assignmentID, err)
	}
	if err := auditAccess(ctx, tx, auditAction, grant.ClientID, grant.UserID); err != nil {
		return err
	}
	remaining, err := getClientAccess(ctx, tx, grant.ClientID, grant.UserID)
	if err != nil || remaining.HasAccess {
		return err
	}
	return PoolForUnassignedUser(ctx, tx, grant.ClientID, grant.UserID)
}

func getClientAccess(ctx context.Context, tx *database.Tx, clientID, userID uuid.UUID) (queries.GetClientAccessOfUserRow, error) {
	clientAccess, err := tx.GetClientAccessOfUser(ctx, clientID, userID)
	if err != nil {
		return clientAccess, fmt.Errorf("get access of user %s to client %s: %w", userID, clientID, err)
	}
	return clientAccess, nil
}

// auditAccess names the affected user in the action, because the event's own user is the actor.
func auditAccess(ctx context.Context, tx *database.Tx, action string, clientID, userID uuid.UUID) error {
	return audit.Append(ctx, tx, api.EntityClient, clientID, action+":"+userID.String())
}
