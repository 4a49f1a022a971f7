// Command fallbuch is the server and its administration commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/spf13/cobra"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "fallbuch:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{Use: "fallbuch", Short: "The Fallbuch server", SilenceUsage: true, SilenceErrors: true}
	root.AddCommand(newGenerateKeysCommand(), newMigrateCommand(), newServeCommand())
	root.AddCommand(newCreateOrganisationCommand(), newSetAddressCommand(), newRotateAPIKeyCommand())
	root.AddCommand(newVerifyAuditCommand(), newExportClientCommand())
	root.AddCommand(newStandaloneCommands()...)
	return root
}

func getDatabaseURL() (string, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return "", errors.New("DATABASE_URL is not set")
	}
	return databaseURL, nil
}

func openStore(ctx context.Context) (*database.Store, error) {
	databaseURL, err := getDatabaseURL()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, databaseURL, time.Now)
}

// bindOrganisation gives command the flag --organisation and runs it as that organisation's platform actor.
func bindOrganisation(command *cobra.Command, run func(store *database.Store, actor access.Actor, args []string) error) *cobra.Command {
	code := command.Flags().String("organisation", "", "organisation code")
	cobra.CheckErr(command.MarkFlagRequired("organisation"))
	command.RunE = func(command *cobra.Command, args []string) error {
		store, err := openStore(command.Context())
		if err != nil {
			return err
		}
		defer store.Close()
		actor, err := administration.GetActorByCode(command.Context(), store, *code)
		if err != nil {
			return err
		}
		return run(store, actor, args)
	}
	return command
}
