// Package apitest runs the real server for a test, on its own PostgreSQL database.
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"filippo.io/age"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"fallbuch/server/internal/app"
	"fallbuch/server/internal/config"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/mail"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

// DefaultNow is the clock of a new server: Thursday, 14 January 2027, 12:00 in Berlin.
var DefaultNow = ParseBerlinTime("2027-01-14 12:00")

// Server is a running server whose clock moves only through SetNow.
type Server struct {
	T      testing.TB
	URL    string
	Config config.Config
	Store  *database.Store
	App    *app.App

	now          *atomic.Pointer[time.Time]
	logPath      string
	listenOnce   sync.Once
	mailMutex    sync.Mutex
	sentMessages []mail.Message
}

// NewServer starts a server on an empty database.
func NewServer(t testing.TB) *Server {
	t.Helper()
	identity, err := age.GenerateX25519Identity()
	require.NoError(t, err)
	now := &atomic.Pointer[time.Time]{}
	now.Store(new(DefaultNow))
	return startServer(t, now, config.Config{
		DatabaseURL:       CreateDatabase(t),
		FileDirectory:     t.TempDir(),
		TokenSigningKey:   rand.Text() + rand.Text(),
		FileEncryptionKey: config.FileKey{Identity: identity},
	})
}

// StartSecondInstance starts another server on the same database, files and clock.
func (s *Server) StartSecondInstance() *Server {
	return s.StartInstance(s.Config)
}

// StartInstance starts another server with other settings and the same clock.
func (s *Server) StartInstance(settings config.Config) *Server {
	return startServer(s.T, s.now, settings)
}

func startServer(t testing.TB, now *atomic.Pointer[time.Time], settings config.Config) *Server {
	server := &Server{T: t, Config: settings, now: now}
	var err error
	server.Store, err = database.Open(t.Context(), settings.DatabaseURL, func() time.Time { return *now.Load() })
	require.NoError(t, err)
	t.Cleanup(server.Store.Close)
	server.App, err = app.New(app.Dependencies{
		Config: settings, Store: server.Store, SendMail: server.recordMail, PasswordCost: bcrypt.MinCost,
		Logger: slog.New(slog.NewMultiHandler(
			slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}),
			slog.NewTextHandler(server.createLogFile(), nil),
		)),
	})
	require.NoError(t, err)
	httpServer := httptest.NewServer(server.App.Handler)
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
}

func (s *Server) createLogFile() *os.File {
	s.logPath = filepath.Join(s.T.TempDir(), "server.log")
	logFile, err := os.Create(s.logPath)
	require.NoError(s.T, err)
	s.T.Cleanup(func() { _ = logFile.Close() })
	return logFile
}

// ReadLog returns everything that the server has logged.
func (s *Server) ReadLog() string {
	s.T.Helper()
	log, err := os.ReadFile(s.logPath)
	require.NoError(s.T, err)
	return string(log)
}

// SetNow moves the server's clock.
func (s *Server) SetNow(now time.Time) {
	s.now.Store(&now)
}

// Exec runs SQL directly, for arranging state that the API does not offer.
func (s *Server) Exec(statement string, args ...any) {
	s.T.Helper()
	_, err := s.Store.Pool.Exec(s.T.Context(), statement, args...)
	require.NoError(s.T, err)
}

// QueryValue returns the single value that query selects.
func QueryValue[Value any](s *Server, query string, args ...any) Value {
	s.T.Helper()
	var value Value
	require.NoError(s.T, s.Store.Pool.QueryRow(s.T.Context(), query, args...).Scan(&value))
	return value
}

// RunPeriodicJob runs the named periodic job once.
func (s *Server) RunPeriodicJob(name string) {
	s.T.Helper()
	require.NoError(s.T, s.App.Jobs.RunPeriodic(s.T.Context(), name))
}

// RunQueuedJobs works the queue until it is empty, and returns all mail sent so far.
func (s *Server) RunQueuedJobs() []mail.Message {
	s.T.Helper()
	runner, err := s.App.Jobs.NewRunner(slog.New(slog.DiscardHandler), false)
	require.NoError(s.T, err)
	require.NoError(s.T, runner.Start(s.T.Context()))
	require.Eventually(s.T, func() bool {
		return QueryValue[int](s, "SELECT count(*) FROM river_job WHERE state <> 'completed' AND errors IS NULL") == 0
	}, waitTimeout, pollInterval)
	require.NoError(s.T, runner.Stop(context.WithoutCancel(s.T.Context())))
	require.Empty(s.T, QueryValue[string](s, "SELECT coalesce(string_agg(errors::text, ' '), '') FROM river_job"))

	s.mailMutex.Lock()
	defer s.mailMutex.Unlock()
	return slices.Clone(s.sentMessages)
}

func (s *Server) recordMail(_ context.Context, message mail.Message) error {
	s.mailMutex.Lock()
	defer s.mailMutex.Unlock()
	s.sentMessages = append(s.sentMessages, message)
	return nil
}
