package importer

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/mail"
	"reflect"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/auth"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/problem"
)

var userColumns = []column{
	{field: "username", headers: []string{"Benutzername", "Username", "Nutzername", "Benutzer", "Login"}, isRequired: true},
	{field: "displayName", headers: []string{"Anzeigename", "Display name", "Full name"}},
	{field: "firstName", headers: []string{"Vorname", "First name"}},
	{field: "lastName", headers: []string{"Nachname", "Last name", "Name", "Familienname", "Surname"}},
	{field: "role", headers: []string{"Rolle", "Role"}},
	{field: "active", headers: []string{"Aktiv", "Active"}},
	{field: "email", headers: []string{"E-Mail", "Email", "E-Mail-Adresse", "Email address", "Mail"}},
	{field: "password", headers: []string{"Passwort", "Password", "Kennwort"}},
	{field: "language", headers: []string{"Sprache", "Language"}},
	{field: "weeklyMinutes", headers: []string{"Wochenstunden", "Weekly hours"}},
	{field: "workingWeekdays", headers: []string{"Arbeitstage", "Working days", "Working weekdays"}},
	{field: "annualLeaveDays", headers: []string{"Urlaubstage", "Annual leave days", "Urlaubsanspruch", "Vacation days"}},
	{field: "leaveCarryOver", headers: []string{"Resturlaub", "Carry-over", "Übertrag", "Leave carry-over"}},
	{field: "leaveYear", headers: []string{"Urlaubsjahr", "Leave year"}},
}

var roleChoices = choices[api.Role]{
	{api.RoleCaseworker, []string{"Fachkraft", "Caseworker", "Mitarbeiter", "Mitarbeiterin"}},
	{api.RoleCoordinator, []string{"Koordination", "Coordinator", "Koordinator", "Koordinatorin", "Teamleitung"}},
	{api.RoleManager, []string{"Leitung", "Manager", "Geschäftsführung"}},
}

var languageChoices = choices[api.Language]{
	{api.LanguageDe, []string{"de", "Deutsch", "German"}},
	{api.LanguageEn, []string{"en", "Englisch", "English"}},
}

// UserOptions are the options of ImportUsers.
type UserOptions struct {
	Options
	// PasswordCost is the bcrypt cost.
	PasswordCost int
	// ResetPasswords lets the password column replace a password that a user already has.
	ResetPasswords bool
}

// ImportUsers creates or updates users by username.
func ImportUsers(ctx context.Context, store *database.Store, actor access.Actor, file io.Reader, options UserOptions) (Report, error) {
	source, err := readTable(file, options.Encoding, userColumns)
	if err != nil {
		return Report{}, err
	}
	// Hashing is slow, so it happens before the transaction.
	passwordHashes := map[*row][]byte{}
	for _, current := range source.rows {
		if passwordHashes[current], err = hashPassword(ctx, store, actor, current, options); err != nil {
			return Report{}, err
		}
	}
	return importRows(ctx, store, actor, source, options.Options, func(ctx context.Context, tx *database.Tx, current *row) (outcome, error) {
		return importUser(ctx, tx, current, passwordHashes[current])
	})
}

// hashPassword returns nil if the row sets no password.
func hashPassword(ctx context.Context, store *database.Store, actor access.Actor, current *row, options UserOptions) ([]byte, error) {
	password := current.getOptionalText("password", nil)
	if password == nil {
		return nil, nil
	}
	stored, err := store.Queries.GetUserByUsername(ctx, actor.OrgID, auth.NormaliseName(current.getText("username")))
	if err != nil && !database.IsNoRows(err) {
		return nil, fmt.Errorf("get the user of row %d: %w", current.number, err)
	}
	if stored.PasswordHash != nil && !options.ResetPasswords {
		return nil, nil
	}
	passwordHash, err := administration.HashChangedPassword(ctx, store, actor, stored.ID, password, options.PasswordCost)
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		current.addError("password", "%s", refusal.Detail)
		return nil, nil
	}
	return passwordHash, err
}

func importUser(ctx context.Context, tx *database.Tx, current *row, passwordHash []byte) (outcome, error) {
	current.checkRequired(userColumns)
	username := auth.NormaliseName(current.getText("username"))
	current.checkUnique("username", username)

	id, stored, err := administration.GetUserInput(ctx, tx, username)
	isNew := database.IsNoRows(err)
	if isNew {
		id, stored = uuid.New(), api.UserInput{Username: username, Role: api.RoleCaseworker, Active: true}
	} else if err != nil {
		return outcomeInvalid, err
	}
	input := readUser(current, stored, tx.Actor.GetDay(tx.Now).Year())
	if err := current.checkSchema("UserInput", input); err != nil || current.hasErrors() {
		return outcomeInvalid, err
	}
	if !isNew && passwordHash == nil && reflect.DeepEqual(input, stored) {
		return outcomeUnchanged, nil
	}
	return getSavedOutcome(isNew), administration.SaveUser(ctx, tx, id, input, passwordHash)
}

func readUser(current *row, input api.UserInput, currentYear int) api.UserInput {
	joinedName := strings.TrimSpace(current.getText("firstName") + " " + current.getText("lastName"))
	input.DisplayName = cmp.Or(current.getText("displayName"), joinedName, input.DisplayName)
	if input.DisplayName == "" {
		current.addError("displayName", `a new user needs a value in the column "Name", or in "Vorname" and "Nachname"`)
	}
	input.Role = readValue(current, "role", input.Role, roleChoices.parse)
	input.Active = readValue(current, "active", input.Active, booleanChoices.parse)
	if current.hasColumn("email") {
		input.Email = new(readValue(current, "email", "", parseEmail))
	}
	input.Language = readOptionalValue(current, "language", input.Language, languageChoices.parse)
	input.WeeklyMinutes = readOptionalValue(current, "weeklyMinutes", input.WeeklyMinutes, parseHours)
	input.WorkingWeekdays = readOptionalValue(current, "workingWeekdays", input.WorkingWeekdays, parseWeekdays)
	input.AnnualLeaveDays = readOptionalValue(current, "annualLeaveDays", input.AnnualLeaveDays, parseNumber)

	year := readValue(current, "leaveYear", currentYear, parseYear)
	if days := readOptionalValue(current, "leaveCarryOver", nil, parseNumber); days != nil {
		daysByYear := api.LeaveCarryOver{}
		maps.Copy(daysByYear, api.GetValueOr(input.LeaveCarryOver, nil))
		daysByYear[strconv.Itoa(year)] = *days
		input.LeaveCarryOver = &daysByYear
	}
	return input
}

func parseEmail(source cell) (string, error) {
	address, err := mail.ParseAddress(source.text)
	if err != nil {
		return "", errors.New("is not an email address")
	}
	return address.Address, nil
}

func parseYear(source cell) (int, error) {
	year, err := parseInteger(source)
	if err != nil || year < minYear || year > maxYear {
		return 0, errors.New("is not a year such as 2027")
	}
	return year, nil
}
