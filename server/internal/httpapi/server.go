// Package httpapi maps the OpenAPI operations to the feature packages, one file per resource.
// A handler returns its result together with the error; the result is ignored when the error is set.
package httpapi

import (
	"log/slog"
	"net/http"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/config"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/feed"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/realtime"
)

// Server implements every operation.
type Server struct {
	Config       config.Config
	Store        *database.Store
	Auth         *auth.Service
	Hub          *realtime.Hub
	Entities     feed.Entities
	PasswordCost int
	Logger       *slog.Logger
}

// NewHandler returns the whole HTTP interface.
func (s *Server) NewHandler() (http.Handler, error) {
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /healthz", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusOK) })
	mux.Handle("GET /readyz", s.handleErrors(s.checkReadiness))
	mux.Handle("GET /ws", s.handleErrors(s.Hub.Serve))
	mux.Handle("/", s.handleErrors(func(http.ResponseWriter, *http.Request) error {
		return problem.New(http.StatusNotFound, "not_found", "no operation has this method and path")
	}))

	operations := api.NewStrictHandlerWithOptions(s, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeBindingError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	api.HandlerWithOptions(operations, api.StdHTTPServerOptions{
		BaseRouter:       mux,
		ErrorHandlerFunc: s.writeBindingError,
		// The last middleware runs first.
		Middlewares: []api.MiddlewareFunc{
			LimitTransferInactivity(TransferInactivityTimeout), s.validateRequests(routes), s.authenticateRequests(routes),
		},
	})
	return s.logRequests(allowBrowsers(mux)), nil
}

func (s *Server) checkReadiness(w http.ResponseWriter, r *http.Request) error {
	if s.Store.Pool.Ping(r.Context()) != nil || !s.Hub.IsListening() {
		return problem.New(http.StatusServiceUnavailable, "unavailable", "PostgreSQL is not reachable")
	}
	w.WriteHeader(http.StatusOK)
	return nil
}
