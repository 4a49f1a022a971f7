package administration

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/mail"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/assignment"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/user"
)

var defaultUser = queries.User{
	Language:        string(api.LanguageDe),
	WeeklyMinutes:   39 * 60,
	WorkingWeekdays: []int{1, 2, 3, 4, 5},
	AnnualLeaveDays: 30,
	LeaveCarryOver:  []byte("{}"),
}

// PutUser creates or updates a user.
func PutUser(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.UserInput, passwordCost int) (api.User, error) {
	passwordHash, err := HashChangedPassword(ctx, store, actor, id, input.Password, passwordCost)
	if err != nil {
		return api.User{}, err
	}
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.User, error) {
		if err := SaveUser(ctx, tx, id, input, passwordHash); err != nil {
			return api.User{}, err
		}
		return user.Get(ctx, tx.Queries, actor, id)
	})
}

// HashChangedPassword returns nil if password is omitted or is the user's current one, so that
// repeating a request ends no session.
func HashChangedPassword(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, password *string, cost int) ([]byte, error) {
	if password == nil {
		return nil, nil
	}
	passwordHash, err := auth.HashPassword(*password, cost)
	if err != nil {
		return nil, err
	}
	stored, err := store.Queries.GetUser(ctx, actor.OrgID, id)
	if err != nil && !database.IsNoRows(err) {
		return nil, fmt.Errorf("get user %s: %w", id, err)
	}
	if bcrypt.CompareHashAndPassword(stored.PasswordHash, []byte(*password)) == nil {
		return nil, nil
	}
	return passwordHash, nil
}

// SaveUser is PutUser inside a transaction. A nil passwordHash keeps the password.
func SaveUser(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.UserInput, passwordHash []byte) error {
	stored, err := tx.GetUser(ctx, tx.Actor.OrgID, id)
	if database.IsNoRows(err) {
		stored = defaultUser
	} else if err != nil {
		return fmt.Errorf("get user %s: %w", id, err)
	}
	row, err := mergeUserInput(stored, input)
	if err != nil {
		return err
	}
	row.ID, row.OrgID = id, tx.Actor.OrgID
	if passwordHash != nil {
		row.PasswordHash = passwordHash
	}

	savedCount, err := tx.UpsertUser(ctx, row)
	switch {
	case database.ViolatesConstraint(err, "users_username_unique"):
		return problem.Conflict("username_taken", "username belongs to another user")
	case err != nil:
		return fmt.Errorf("save user %s: %w", id, err)
	case savedCount == 0:
		return problem.NotFound("user", id)
	}

	if err := applyAccountChanges(ctx, tx, stored, row); err != nil {
		return fmt.Errorf("apply account changes of user %s: %w", id, err)
	}
	return audit.Append(ctx, tx, api.EntityUser, id, "save")
}

// applyAccountChanges ends sessions, pools visits and sends the invitation, as the change requires.
func applyAccountChanges(ctx context.Context, tx *database.Tx, before queries.User, after queries.UpsertUserParams) error {
	if !after.Active {
		if err := tx.EndUserSessions(ctx, auth.CodeUserDeactivated, after.ID, uuid.Nil); err != nil {
			return err
		}
		return assignment.PoolForDeactivatedUser(ctx, tx, after.ID)
	}
	if !bytes.Equal(before.PasswordHash, after.PasswordHash) {
		return auth.RevokeOldCredentials(ctx, tx, after.ID, uuid.Nil)
	}
	if before.Active && api.GetValueOr(before.Email, "") == api.GetValueOr(after.Email, "") {
		return nil
	}
	// A code that went to the previous address must stop working.
	if err := tx.DeletePasswordCode(ctx, after.ID); err != nil {
		return err
	}
	if after.PasswordHash != nil || after.Email == nil {
		return nil
	}
	return auth.EnqueueInvitation(ctx, tx, after.ID)
}

func mergeUserInput(stored queries.User, input api.UserInput) (queries.UpsertUserParams, error) {
	row := queries.UpsertUserParams{
		Username:        auth.NormaliseName(input.Username),
		DisplayName:     strings.TrimSpace(input.DisplayName),
		Role:            string(input.Role),
		Active:          input.Active,
		Email:           stored.Email,
		Language:        string(api.GetValueOr(input.Language, api.Language(stored.Language))),
		PasswordHash:    stored.PasswordHash,
		WeeklyMinutes:   api.GetValueOr(input.WeeklyMinutes, stored.WeeklyMinutes),
		WorkingWeekdays: api.GetValueOr(input.WorkingWeekdays, stored.WorkingWeekdays),
		AnnualLeaveDays: api.GetValueOr(input.AnnualLeaveDays, stored.AnnualLeaveDays),
		LeaveCarryOver:  stored.LeaveCarryOver,
	}
	var err error
	if input.Email != nil {
		if row.Email, err = parseEmail(*input.Email); err != nil {
			return row, err
		}
	}
	if input.LeaveCarryOver != nil {
		row.LeaveCarryOver, err = encodeCarryOver(*input.LeaveCarryOver)
	}
	return row, err
}

func parseEmail(text string) (*string, error) {
	if text == "" {
		return nil, nil //nolint:nilnil // An empty string removes the address.
	}
	address, err := mail.ParseAddress(text)
	if err != nil {
		return nil, problem.Invalid("invalid_request", "email is not an email address")
	}
	return &address.Address, nil
}

func encodeCarryOver(daysByYear api.LeaveCarryOver) ([]byte, error) {
	for year := range daysByYear {
		if _, err := strconv.ParseUint(year, 10, 16); err != nil || len(year) != len("2027") {
			return nil, problem.Invalid("invalid_request", "the keys of leaveCarryOver must be years such as 2027")
		}
	}
	return json.Marshal(daysByYear)
}
