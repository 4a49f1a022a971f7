package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"github.com/spf13/cobra"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/importer"
)

type importFunc func(context.Context, *database.Store, access.Actor, io.Reader, importer.Options) (importer.Report, error)

// newStandaloneCommands returns the commands that stand in for a web platform.
func newStandaloneCommands() []*cobra.Command {
	return []*cobra.Command{
		newImportUsersCommand(),
		newImportCommand("clients", importer.ImportClients),
		newImportCommand("quotas", importer.ImportQuotas),
		newDeactivateUserCommand(),
		newSetDaysOffCommand(),
	}
}

func newImportUsersCommand() *cobra.Command {
	userOptions := importer.UserOptions{PasswordCost: auth.DefaultPasswordCost}
	command := newImportCommand("users",
		func(ctx context.Context, store *database.Store, actor access.Actor, file io.Reader, options importer.Options) (importer.Report, error) {
			userOptions.Options = options
			return importer.ImportUsers(ctx, store, actor, file, userOptions)
		})
	command.Flags().BoolVar(&userOptions.ResetPasswords, "reset-passwords", false, "let the password column replace existing passwords")
	return command
}

func newImportCommand(recordKind string, importFile importFunc) *cobra.Command {
	command := &cobra.Command{
		Use:   "import-" + recordKind + " FILE",
		Short: "Create or update " + recordKind + " from a CSV or XLSX file",
		Args:  cobra.ExactArgs(1),
	}
	var options importer.Options
	command.Flags().BoolVar(&options.DryRun, "dry-run", false, "check the file and save nothing")
	command.Flags().StringVar(&options.Encoding, "encoding", "", "the encoding of a CSV file that is not UTF-8, such as windows-1252 or utf-16")
	return bindOrganisation(command, func(store *database.Store, actor access.Actor, args []string) error {
		file, err := os.Open(args[0])
		if err != nil {
			return err
		}
		defer file.Close()
		report, err := importFile(command.Context(), store, actor, file, options)
		if err != nil {
			return fmt.Errorf("%s: %w", args[0], err)
		}
		_, err = io.WriteString(command.OutOrStdout(), formatImportReport(recordKind, report, options.DryRun))
		return err
	})
}

func formatImportReport(recordKind string, report importer.Report, isDryRun bool) string {
	text := fmt.Sprintf("%s: %d created, %d updated, %d unchanged\n", recordKind, report.CreatedCount, report.UpdatedCount, report.UnchangedCount)
	if len(report.IgnoredColumns) > 0 {
		text += fmt.Sprintf("ignored columns: %q\n", report.IgnoredColumns)
	}
	if isDryRun {
		text += "dry run: nothing was saved\n"
	}
	return text
}

func newDeactivateUserCommand() *cobra.Command {
	command := &cobra.Command{Use: "deactivate-user USERNAME", Short: "Sign a user out everywhere and refuse further sign-ins", Args: cobra.ExactArgs(1)}
	return bindOrganisation(command, func(store *database.Store, actor access.Actor, args []string) error {
		if err := administration.DeactivateUser(command.Context(), store, actor, args[0]); err != nil {
			return err
		}
		_, err := fmt.Fprintf(command.OutOrStdout(), "user %s is deactivated\n", args[0])
		return err
	})
}
