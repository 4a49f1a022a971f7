// Package app assembles the server from its feature modules.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/config"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/feed"
	"fallbuch/server/internal/file"
	"fallbuch/server/internal/httpapi"
	"fallbuch/server/internal/jobs"
	"fallbuch/server/internal/mail"
	"fallbuch/server/internal/realtime"
)

const (
	headerReadTimeout = 15 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Dependencies are what production and tests provide differently.
type Dependencies struct {
	Config       config.Config
	Store        *database.Store
	SendMail     mail.Send
	PasswordCost int
	Logger       *slog.Logger
}

// App is an assembled server.
type App struct {
	Handler http.Handler
	Auth    *auth.Service
	Hub     *realtime.Hub
	Jobs    *jobs.Registry

	logger *slog.Logger
}

// New starts nothing; Serve does.
func New(dependencies Dependencies) (*App, error) {
	store, logger := dependencies.Store, dependencies.Logger
	entities := feed.Entities{}
	registry := jobs.NewRegistry(store, dependencies.SendMail)
	for _, module := range modules {
		for _, entity := range module.SyncEntities {
			entities[entity.Name] = entity
		}
		if module.RegisterJobs != nil {
			module.RegisterJobs(registry)
		}
	}
	file.RegisterJobs(registry, file.NewStorage(dependencies.Config))
	authService, err := auth.NewService(store, dependencies.Config.TokenSigningKey, dependencies.PasswordCost)
	if err != nil {
		return nil, err
	}
	hub := realtime.NewHub(store, authService, entities, logger)
	server := &httpapi.Server{
		Config: dependencies.Config, Store: store, Auth: authService, Hub: hub,
		Entities: entities, PasswordCost: dependencies.PasswordCost, Logger: logger,
	}
	handler, err := server.NewHandler()
	return &App{Handler: handler, Auth: authService, Hub: hub, Jobs: registry, logger: logger}, err
}

// Serve runs HTTP, the sockets and the jobs until ctx ends, then lets requests and jobs finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	runner, err := a.Jobs.NewRunner(a.logger, true)
	if err != nil {
		return fmt.Errorf("create job runner: %w", err)
	}
	// Cancelling the context of Start would abort running jobs.
	if err := runner.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job runner: %w", err)
	}
	// The server has no total read or write timeout, because uploads and exports limit inactivity instead.
	server := &http.Server{
		Handler: a.Handler, ReadHeaderTimeout: headerReadTimeout, IdleTimeout: idleTimeout, MaxHeaderBytes: maxHeaderBytes,
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.Hub.Listen(ctx)
		return nil
	})
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return errors.Join(server.Shutdown(shutdownContext), runner.Stop(shutdownContext))
	})
	return group.Wait()
}
