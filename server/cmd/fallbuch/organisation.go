package main

import (
	"encoding/json"

	"github.com/spf13/cobra"

	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
)

func newCreateOrganisationCommand() *cobra.Command {
	command := &cobra.Command{Use: "create-organisation", Short: "Create an organisation and print its API key", Args: cobra.NoArgs}
	code := command.Flags().String("code", "", "the code that users type at sign-in")
	name := command.Flags().String("name", "", "the provider's name")
	state := command.Flags().String("federal-state", "", "the state whose public holidays apply, such as HE or BY")
	for _, flagName := range []string{"code", "name", "federal-state"} {
		cobra.CheckErr(command.MarkFlagRequired(flagName))
	}
	command.RunE = func(command *cobra.Command, _ []string) error {
		store, err := openStore(command.Context())
		if err != nil {
			return err
		}
		defer store.Close()
		created, err := administration.CreateOrganisation(command.Context(), store, *code, *name, api.FederalState(*state))
		if err != nil {
			return err
		}
		return json.NewEncoder(command.OutOrStdout()).Encode(map[string]string{
			"id": created.ID.String(), "code": created.Code, "apiKey": created.APIKey,
		})
	}
	return command
}
