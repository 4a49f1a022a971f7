package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/spf13/cobra"

	"fallbuch/server/internal/app"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/config"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/mail"
)

func newGenerateKeysCommand() *cobra.Command {
	return &cobra.Command{
		Use: "generate-keys", Short: "Print new secrets as NAME=value lines", Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			keys, err := config.GenerateKeys()
			if err != nil {
				return err
			}
			_, err = fmt.Fprint(command.OutOrStdout(), keys)
			return err
		},
	}
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use: "migrate", Short: "Apply the database migrations", Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			databaseURL, err := getDatabaseURL()
			if err != nil {
				return err
			}
			return database.Migrate(command.Context(), databaseURL)
		},
	}
}

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use: "serve", Short: "Serve the API and run the jobs", Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	if err := os.MkdirAll(settings.FileDirectory, 0o700); err != nil {
		return fmt.Errorf("create FILE_DIRECTORY: %w", err)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	sendMail, err := mail.NewSender(settings.SMTPURL, settings.MailFrom, logger)
	if err != nil {
		return err
	}
	store, err := database.Open(ctx, settings.DatabaseURL, time.Now)
	if err != nil {
		return err
	}
	defer store.Close()
	application, err := app.New(app.Dependencies{
		Config: settings, Store: store, SendMail: sendMail, PasswordCost: auth.DefaultPasswordCost, Logger: logger,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger.InfoContext(ctx, "serving", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}
