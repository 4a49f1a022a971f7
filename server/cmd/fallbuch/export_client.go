package main

import (
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"os"

	"github.com/spf13/cobra"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/clientexport"
	"fallbuch/server/internal/config"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/file"
)

func newExportClientCommand() *cobra.Command {
	command := &cobra.Command{Use: "export-client", Short: "Write a client's whole file as a ZIP archive and print its path", Args: cobra.NoArgs}
	fileNumber := command.Flags().String("file-number", "", "the client's file number")
	outputFlag := command.Flags().String("output", "", "path of the new archive (default client-<file number>.zip)")
	cobra.CheckErr(command.MarkFlagRequired("file-number"))
	return bindOrganisation(command, func(store *database.Store, actor access.Actor, _ []string) error {
		settings, err := config.Load()
		if err != nil {
			return err
		}
		// File numbers often contain a slash.
		outputPath := cmp.Or(*outputFlag, "client-"+url.QueryEscape(*fileNumber)+".zip")
		output, err := os.OpenFile(outputPath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600) //nolint:gosec // The operator chooses the path.
		if err != nil {
			return fmt.Errorf("create --output: %w", err)
		}
		err = clientexport.Write(command.Context(), store, file.NewStorage(settings), actor, *fileNumber, output)
		if err = errors.Join(err, output.Close()); err != nil {
			return errors.Join(err, os.Remove(outputPath))
		}
		_, err = fmt.Fprintln(command.OutOrStdout(), outputPath)
		return err
	})
}
