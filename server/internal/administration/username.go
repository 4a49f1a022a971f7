package administration

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/database"
)

// GetUserInput returns a user's id and the input with which SaveUser would change nothing.
// database.IsNoRows reports an unknown username.
func GetUserInput(ctx context.Context, tx *database.Tx, username string) (uuid.UUID, api.UserInput, error) {
	stored, err := tx.GetUserByUsername(ctx, tx.Actor.OrgID, auth.NormaliseName(username))
	if err != nil {
		return uuid.Nil, api.UserInput{}, fmt.Errorf("get user by username: %w", err)
	}
	input := api.UserInput{
		Username:        stored.Username,
		DisplayName:     stored.DisplayName,
		Role:            api.Role(stored.Role),
		Active:          stored.Active,
		Email:           new(api.GetValueOr(stored.Email, "")),
		Language:        new(api.Language(stored.Language)),
		WeeklyMinutes:   &stored.WeeklyMinutes,
		WorkingWeekdays: &stored.WorkingWeekdays,
		AnnualLeaveDays: &stored.AnnualLeaveDays,
	}
	return stored.ID, input, json.Unmarshal(stored.LeaveCarryOver, &input.LeaveCarryOver)
}

// DeactivateUser ends a user's sessions and refuses further sign-ins. Their records stay.
func DeactivateUser(ctx context.Context, store *database.Store, actor access.Actor, username string) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		id, input, err := GetUserInput(ctx, tx, username)
		if database.IsNoRows(err) {
			return fmt.Errorf("no user has the username %q", username)
		}
		if err != nil {
			return err
		}
		input.Active = false
		return SaveUser(ctx, tx, id, input, nil)
	})
}
