package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/config"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/file"
)

func newVerifyAuditCommand() *cobra.Command {
	command := &cobra.Command{Use: "verify-audit", Short: "Check the audit chain, the records and the stored files", Args: cobra.NoArgs}
	checkpointText := command.Flags().String("checkpoint", "", "COUNT:HASH from a PDF or a month's lock email")
	return bindOrganisation(command, func(store *database.Store, actor access.Actor, _ []string) error {
		var expected *audit.Checkpoint
		if command.Flags().Changed("checkpoint") {
			checkpoint, err := audit.ParseCheckpoint(*checkpointText)
			if err != nil {
				return err
			}
			expected = &checkpoint
		}
		settings, err := config.Load()
		if err != nil {
			return err
		}
		report, err := audit.Verify(command.Context(), store, actor.OrgID, expected)
		if err != nil {
			return err
		}
		fileFindings, err := file.VerifyContents(command.Context(), store, file.NewStorage(settings), actor.OrgID)
		if err != nil {
			return err
		}
		report.Findings = append(report.Findings, fileFindings...)
		return printAuditReport(command, report, expected)
	})
}

func printAuditReport(command *cobra.Command, report audit.Report, expected *audit.Checkpoint) error {
	output := command.OutOrStdout()
	for _, finding := range report.Findings {
		fmt.Fprintln(output, finding)
	}
	if len(report.Findings) > 0 {
		return fmt.Errorf("verification failed, first at %s", report.Findings[0])
	}
	fmt.Fprintf(output, "Verified %d events. Checkpoint: %s\n", report.End.EventCount, report.End)
	if expected == nil {
		fmt.Fprintln(output, "Without --checkpoint, a removed tail or a rewritten chain is not detected.")
	}
	return nil
}
