package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// RequestPasswordReset does the same work whether or not the account exists.
func (s *Service) RequestPasswordReset(ctx context.Context, input api.PasswordResetInput) error {
	if err := s.countAttempt(ctx, hashAttemptKey("reset_request", input.OrganisationCode, input.Username)); err != nil {
		return err
	}
	account, err := s.findAccount(ctx, input.OrganisationCode, input.Username)
	if err != nil {
		return err
	}
	if _, err := s.store.Jobs.Insert(ctx, passwordMailArgs{UserID: account.ID, Purpose: purposeReset}, nil); err != nil {
		return fmt.Errorf("enqueue password mail: %w", err)
	}
	return nil
}

// ConfirmPasswordReset sets the password with a mailed code.
func (s *Service) ConfirmPasswordReset(ctx context.Context, input api.PasswordResetConfirmation) error {
	if err := s.countAttempt(ctx, hashAttemptKey("reset_code", input.OrganisationCode, input.Username)); err != nil {
		return err
	}
	passwordHash, err := HashPassword(input.NewPassword, s.passwordCost)
	if err != nil {
		return err
	}
	account, err := s.findAccount(ctx, input.OrganisationCode, input.Username)
	if err != nil {
		return err
	}
	if err := s.checkCode(ctx, s.store.Queries, account, input.Code); err != nil {
		return err
	}
	actor := access.Actor{ID: account.ID, OrgID: account.OrgID, Role: api.Role(account.Role)}
	return database.Execute(ctx, s.store, actor, func(tx *database.Tx) error {
		// Checked again under the lock, so that a code works only once.
		if err := s.checkCode(ctx, tx.Queries, account, input.Code); err != nil {
			return err
		}
		// Someone who forgot their password has often used up their sign-in attempts.
		if err := tx.ResetAccountAttempts(ctx, hashAttemptKey("password", input.OrganisationCode, input.Username)); err != nil {
			return fmt.Errorf("reset sign-in attempts of user %s: %w", account.ID, err)
		}
		return setOwnPassword(ctx, tx, passwordHash)
	})
}

func (s *Service) checkCode(ctx context.Context, q *queries.Queries, account queries.User, code string) error {
	hasCode, err := q.HasPasswordCode(ctx, account.ID, hashCode(code), s.store.Now())
	if err != nil {
		return fmt.Errorf("check password code: %w", err)
	}
	if !hasCode || !account.Active {
		return problem.Invalid("invalid_code", "code is wrong, used or expired")
	}
	return nil
}

// VerifyPassword counts against the sign-in limit. A wrong password answers 403, because a 401 asks the app to refresh.
func (s *Service) VerifyPassword(ctx context.Context, actor access.Actor, password string) error {
	account, err := s.store.Queries.GetAccountByID(ctx, actor.ID)
	if err != nil {
		return fmt.Errorf("get account of user %s: %w", actor.ID, err)
	}
	_, err = s.checkCredentials(ctx, account.OrganisationCode, account.User.Username, password)
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal && refusal.Status == http.StatusUnauthorized {
		return problem.New(http.StatusForbidden, "wrong_password", "the current password is wrong")
	}
	return err
}

// ChangePassword keeps the actor's own session.
func (s *Service) ChangePassword(ctx context.Context, actor access.Actor, input api.PasswordChange) error {
	if err := s.VerifyPassword(ctx, actor, input.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := HashPassword(input.NewPassword, s.passwordCost)
	if err != nil {
		return err
	}
	return database.Execute(ctx, s.store, actor, func(tx *database.Tx) error {
		return setOwnPassword(ctx, tx, passwordHash)
	})
}

func setOwnPassword(ctx context.Context, tx *database.Tx, passwordHash []byte) error {
	if err := tx.SetPasswordHash(ctx, passwordHash, tx.Actor.ID); err != nil {
		return fmt.Errorf("set password of user %s: %w", tx.Actor.ID, err)
	}
	if err := RevokeOldCredentials(ctx, tx, tx.Actor.ID, tx.Actor.SessionID); err != nil {
		return err
	}
	return audit.Append(ctx, tx, api.EntityUser, tx.Actor.ID, "set_password")
}

// RevokeOldCredentials follows a password change: it voids the mailed code and ends the user's
// sessions except keptSessionID. Those phones keep their outbox.
func RevokeOldCredentials(ctx context.Context, tx *database.Tx, userID, keptSessionID uuid.UUID) error {
	if err := tx.DeletePasswordCode(ctx, userID); err != nil {
		return fmt.Errorf("delete password code of user %s: %w", userID, err)
	}
	if err := tx.EndUserSessions(ctx, "password_changed", userID, keptSessionID); err != nil {
		return fmt.Errorf("end sessions of user %s: %w", userID, err)
	}
	return nil
}
