package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
)

func newSetDaysOffCommand() *cobra.Command {
	command := &cobra.Command{Use: "set-days-off [DATE...]", Short: "Replace one year's days off besides the public holidays"}
	year := command.Flags().Int("year", 0, "the year whose days off are replaced")
	cobra.CheckErr(command.MarkFlagRequired("year"))
	return bindOrganisation(command, func(store *database.Store, actor access.Actor, args []string) error {
		var days []api.Date
		for _, text := range args {
			day, err := time.Parse(time.DateOnly, text)
			if err != nil {
				return fmt.Errorf("%q is not a date such as 2027-12-24", text)
			}
			days = append(days, api.ToDate(day))
		}
		return administration.ReplaceDaysOff(command.Context(), store, actor, *year, days)
	})
}
