package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/organisation"
)

func newRotateAPIKeyCommand() *cobra.Command {
	command := &cobra.Command{Use: "rotate-api-key", Short: "Replace an organisation's API key and print the new one", Args: cobra.NoArgs}
	return bindOrganisation(command, func(store *database.Store, actor access.Actor, _ []string) error {
		apiKey, err := administration.RotateAPIKey(command.Context(), store, actor)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintln(command.OutOrStdout(), apiKey)
		return err
	})
}

func newSetAddressCommand() *cobra.Command {
	command := &cobra.Command{Use: "set-address", Short: "Set the provider's address, which service records print", Args: cobra.NoArgs}
	street := command.Flags().String("street", "", "street and number")
	postcode := command.Flags().String("postcode", "", "postcode")
	town := command.Flags().String("town", "", "town")
	for _, flagName := range []string{"street", "postcode", "town"} {
		cobra.CheckErr(command.MarkFlagRequired(flagName))
	}
	return bindOrganisation(command, func(store *database.Store, actor access.Actor, _ []string) error {
		current, err := organisation.Get(command.Context(), store.Queries, actor)
		if err != nil {
			return err
		}
		_, err = administration.PutOrganisation(command.Context(), store, actor, api.OrganisationInput{
			Name: current.Name, FederalState: current.FederalState, ExtraDaysOff: &current.ExtraDaysOff,
			Street: street, Postcode: postcode, Town: town,
		})
		return err
	})
}
