package importer

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"reflect"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
)

var fileNumberColumn = column{field: "fileNumber", headers: []string{"Aktenzeichen", "File number", "Aktennummer", "Fallnummer", "Az"}, isRequired: true}

var clientColumns = []column{
	fileNumberColumn,
	{field: "firstName", headers: []string{"Vorname", "First name"}, isRequired: true},
	{field: "lastName", headers: []string{"Nachname", "Last name", "Name", "Familienname", "Surname"}, isRequired: true},
	{field: "birthDate", headers: []string{"Geburtsdatum", "Birth date", "Geb.-Datum", "Geboren", "Date of birth"}, isRequired: true},
	{field: "assignedUserIds", headers: []string{"Zuständig", "Assigned users", "Fachkraft", "Fachkräfte", "Assigned to", "Caseworkers"}},
	{field: "status", headers: []string{"Status"}},
	{field: "closedOn", headers: []string{"Beendet am", "Closed on", "Abgeschlossen am"}},
	{field: "street", headers: []string{"Straße", "Street"}},
	{field: "postcode", headers: []string{"PLZ", "Postcode", "Postleitzahl", "Postal code", "ZIP"}},
	{field: "town", headers: []string{"Ort", "Town", "Wohnort", "Stadt", "City"}},
	{field: "custody", headers: []string{"Sorgerecht", "Custody"}},
	{field: "language", headers: []string{"Sprache", "Language"}},
	{field: "safetyNote", headers: []string{"Sicherheitshinweis", "Safety note"}},
}

var statusChoices = choices[api.ClientStatus]{
	{api.ClientStatusActive, []string{"aktiv", "active", "laufend"}},
	{api.ClientStatusClosed, []string{"beendet", "closed", "abgeschlossen", "geschlossen"}},
}

// A spreadsheet that treats a postcode as a number drops its leading zero or adds separators.
var postcodeAsNumber = regexp.MustCompile(`^(\d{4}|\d{1,2}[., ]\d{3}|\d+[.,]\d+(E\+\d+)?)$`)

// ImportClients creates or updates clients by file number.
func ImportClients(ctx context.Context, store *database.Store, actor access.Actor, file io.Reader, options Options) (Report, error) {
	source, err := readTable(file, options.Encoding, clientColumns)
	if err != nil {
		return Report{}, err
	}
	return importRows(ctx, store, actor, source, options, importClient)
}

func importClient(ctx context.Context, tx *database.Tx, current *row) (outcome, error) {
	current.checkRequired(clientColumns)
	fileNumber := current.getText("fileNumber")
	current.checkUnique("fileNumber", fileNumber)

	id, stored, err := getClientInput(ctx, tx, fileNumber)
	isNew := database.IsNoRows(err)
	if isNew {
		id, stored = uuid.New(), api.ClientInput{FileNumber: fileNumber, Status: api.ClientStatusActive, AssignedUserIds: []uuid.UUID{}}
	} else if err != nil {
		return outcomeInvalid, err
	}
	input := readClient(current, stored)
	if input.BirthDate.After(tx.Now) {
		current.addError("birthDate", "the date is in the future")
	}
	if current.hasColumn("assignedUserIds") {
		if input.AssignedUserIds, err = readAssignedUsers(ctx, tx, current); err != nil {
			return outcomeInvalid, err
		}
	}
	if err := current.checkSchema("ClientInput", input); err != nil || current.hasErrors() {
		return outcomeInvalid, err
	}
	if !isNew && reflect.DeepEqual(input, stored) {
		return outcomeUnchanged, nil
	}
	return getSavedOutcome(isNew), administration.SaveClient(ctx, tx, id, input)
}

func getClientInput(ctx context.Context, tx *database.Tx, fileNumber string) (uuid.UUID, api.ClientInput, error) {
	id, err := tx.FindClientID(ctx, tx.Actor.OrgID, fileNumber)
	if err != nil {
		return id, api.ClientInput{}, fmt.Errorf("find client by file number: %w", err)
	}
	stored, err := client.Get(ctx, tx.Queries, tx.Actor, id)
	return id, api.ClientInput{
		FileNumber: stored.FileNumber, FirstName: stored.FirstName, LastName: stored.LastName, BirthDate: stored.BirthDate,
		AssignedUserIds: stored.PermanentUserIds, Status: stored.Status, ClosedOn: stored.ClosedOn,
		Street: stored.Street, Postcode: stored.Postcode, Town: stored.Town,
		Custody: stored.Custody, Language: stored.Language, SafetyNote: stored.SafetyNote,
	}, err
}

func readClient(current *row, input api.ClientInput) api.ClientInput {
	input.FirstName, input.LastName = current.getText("firstName"), current.getText("lastName")
	input.BirthDate = readValue(current, "birthDate", input.BirthDate, parseDate)
	input.Street = current.getOptionalText("street", input.Street)
	input.Postcode = current.getOptionalText("postcode", input.Postcode)
	input.Town = current.getOptionalText("town", input.Town)
	input.Custody = current.getOptionalText("custody", input.Custody)
	input.Language = current.getOptionalText("language", input.Language)
	input.SafetyNote = current.getOptionalText("safetyNote", input.SafetyNote)
	if postcode := current.getText("postcode"); postcodeAsNumber.MatchString(postcode) {
		current.addError("postcode", "%q is not 5 digits: format the column as text, and write a foreign postcode as A-1010", postcode)
	}

	hasClosingDay := current.getText("closedOn") != ""
	if hasClosingDay {
		input.Status = api.ClientStatusClosed
	}
	input.ClosedOn = readOptionalValue(current, "closedOn", input.ClosedOn, parseDate)
	input.Status = readValue(current, "status", input.Status, statusChoices.parse)
	if input.Status == api.ClientStatusActive {
		input.ClosedOn = nil
		if hasClosingDay {
			current.addError("closedOn", "an active client has no closing day")
		}
	}
	return input
}

// readAssignedUsers returns the ids in the order in which they are stored.
func readAssignedUsers(ctx context.Context, tx *database.Tx, current *row) ([]uuid.UUID, error) {
	userIDs := []uuid.UUID{}
	for _, username := range splitList(current.getText("assignedUserIds")) {
		assigned, err := tx.GetUserByUsername(ctx, tx.Actor.OrgID, auth.NormaliseName(username))
		if database.IsNoRows(err) {
			current.addError("assignedUserIds", "no user has the username %.60q: import the users first", username)
		} else if err != nil {
			return nil, fmt.Errorf("get user by username: %w", err)
		}
		userIDs = append(userIDs, assigned.ID)
	}
	slices.SortFunc(userIDs, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	return slices.Compact(userIDs), nil
}
