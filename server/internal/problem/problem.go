// Package problem defines the errors that a caller is told about. Every other error answers 500
// and is only logged.
package problem

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Error is a refusal. Detail names fields, ids and limits, never personal data.
type Error struct {
	Status int
	Code   string
	Detail string
	// ConflictingID is the record that the request collides with, if there is one.
	ConflictingID *uuid.UUID
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// WithConflictingID names the record that the request collides with.
func (e *Error) WithConflictingID(id uuid.UUID) *Error {
	e.ConflictingID = &id
	return e
}

// New builds a refusal with any HTTP status.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// Invalid refuses a request that is wrong in itself (422).
func Invalid(code, format string, args ...any) *Error {
	return New(http.StatusUnprocessableEntity, code, format, args...)
}

// Conflict refuses a request because of the stored state (409).
func Conflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// Forbidden refuses an action on a record that the caller may read (403).
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, "forbidden", format, args...)
}

// NotFound answers for a record that is missing or that the caller may not read (404).
func NotFound(entity string, id uuid.UUID) *Error {
	return New(http.StatusNotFound, "not_found", "%s %s not found", entity, id)
}

// WrapLookup converts the error of a single-row query: no row becomes NotFound.
func WrapLookup(err error, entity string, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return NotFound(entity, id)
	}
	return fmt.Errorf("get %s %s: %w", entity, id, err)
}

// CheckRevision refuses an update that is not based on storedRevision.
func CheckRevision(requestRevision *int, storedRevision int) error {
	if requestRevision == nil || *requestRevision != storedRevision {
		return Conflict("revision_conflict", "revision must be the stored revision %d", storedRevision)
	}
	return nil
}
