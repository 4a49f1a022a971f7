// Package auth signs users in and identifies the caller of a request.
package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"fallbuch/server/internal/database"
	"fallbuch/server/internal/problem"
)

// DefaultPasswordCost is bcrypt's cost outside tests.
const DefaultPasswordCost = 12

// Service holds the secrets of authentication.
type Service struct {
	store        *database.Store
	signingKey   []byte
	passwordCost int
	// decoyHash is compared for unknown accounts, so that they take as long as a wrong password.
	decoyHash []byte
}

// NewService hashes one password, which takes a moment.
func NewService(store *database.Store, signingKey string, passwordCost int) (*Service, error) {
	decoyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), passwordCost)
	if err != nil {
		return nil, fmt.Errorf("hash decoy password with cost %d: %w", passwordCost, err)
	}
	return &Service{store: store, signingKey: []byte(signingKey), passwordCost: passwordCost, decoyHash: decoyHash}, nil
}

// NormaliseName returns the stored form of an organisation code or username.
func NormaliseName(name string) string {
	return strings.ToLower(norm.NFC.String(strings.TrimSpace(name)))
}

// HashSecret returns the stored form of a random token or key.
func HashSecret(secret string) []byte {
	digest := sha256.Sum256([]byte(secret))
	return digest[:]
}

func newUnauthorizedError(code, detail string) *problem.Error {
	return problem.New(http.StatusUnauthorized, code, "%s", detail)
}

func newInvalidCredentialsError() *problem.Error {
	return newUnauthorizedError("invalid_credentials", "Invalid credentials")
}

func newDeactivatedError(status int) *problem.Error {
	return problem.New(status, CodeUserDeactivated, "Access revoked by your organisation")
}
