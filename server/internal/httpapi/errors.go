package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/problem"
)

func (s *Server) handleErrors(handle func(http.ResponseWriter, *http.Request) error) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := handle(w, r); err != nil {
			s.writeError(w, r, err)
		}
	})
}

// writeError is the one place that turns an error into a response.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	refusal := findRefusal(err)
	if refusal == nil {
		if r.Context().Err() == nil {
			s.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
		}
		refusal = problem.New(http.StatusInternalServerError, "internal_error", "the request failed; it is safe to repeat it")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(refusal.Status)
	// A failed write means that the caller has gone.
	_ = json.NewEncoder(w).Encode(api.Problem{
		Status: refusal.Status, Title: http.StatusText(refusal.Status),
		Code: refusal.Code, Detail: refusal.Detail, ConflictingID: refusal.ConflictingID,
	})
}

func (s *Server) writeBindingError(w http.ResponseWriter, r *http.Request, err error) {
	s.writeError(w, r, problem.Invalid("invalid_request", "%.300s", err))
}

// findRefusal returns nil for a failure of the server.
func findRefusal(err error) *problem.Error {
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		return refusal
	}
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.New(http.StatusRequestEntityTooLarge, "body_too_large", "the body must have at most %d bytes", sizeError.Limit)
	}
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	if !isPostgresError {
		return nil
	}
	switch {
	case postgresError.Code == pgerrcode.CharacterNotInRepertoire, postgresError.Code == pgerrcode.UntranslatableCharacter:
		return problem.Invalid("invalid_request", "text must be UTF-8 without NUL characters")
	case postgresError.Code == pgerrcode.UniqueViolation && postgresError.ConstraintName == postgresError.TableName+"_pkey":
		// The caller chose the id of a record that they may not read.
		return problem.New(http.StatusNotFound, "not_found", "record not found")
	default:
		return nil
	}
}
