package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"fallbuch/server/internal/problem"
)

const (
	minPasswordLength = 12
	// bcrypt ignores every byte after these.
	maxPasswordBytes = 72

	maxAttemptCount = 10
	attemptWindow   = 15 * time.Minute
)

// HashPassword checks the length limits. It is slow, so call it before a write transaction.
func HashPassword(password string, cost int) ([]byte, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return nil, problem.Invalid("password_too_short", "password must have at least %d characters", minPasswordLength)
	}
	if err := checkPasswordSize(password); err != nil {
		return nil, err
	}
	return bcrypt.GenerateFromPassword([]byte(password), cost)
}

func checkPasswordSize(password string) error {
	if len(password) > maxPasswordBytes {
		return problem.Invalid("password_too_long", "password must have at most %d bytes", maxPasswordBytes)
	}
	return nil
}

// matchPassword takes the same time for an account without a password hash.
func (s *Service) matchPassword(passwordHash []byte, password string) bool {
	if passwordHash == nil {
		_ = bcrypt.CompareHashAndPassword(s.decoyHash, []byte(password))
		return false
	}
	return bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil
}

// hashAttemptKey identifies the attempts of one kind for an account, whether or not it exists.
func hashAttemptKey(kind, organisationCode, username string) []byte {
	return HashSecret(fmt.Sprintf("%s %q %q", kind, NormaliseName(organisationCode), NormaliseName(username)))
}

// countAttempt counts before the secret is checked, so that parallel guesses cannot pass the limit.
func (s *Service) countAttempt(ctx context.Context, attemptKey []byte) error {
	now := s.store.Now()
	attemptCount, err := s.store.Queries.CountAccountAttempt(ctx, attemptKey, now, now.Add(-attemptWindow))
	if err != nil {
		return fmt.Errorf("count attempt: %w", err)
	}
	if attemptCount > maxAttemptCount {
		return problem.New(http.StatusTooManyRequests, "too_many_attempts",
			"at most %d failed attempts are allowed per account in %.0f minutes", maxAttemptCount, attemptWindow.Minutes())
	}
	return nil
}
