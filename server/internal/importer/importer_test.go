package importer_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/importer"
)

const (
	clientHeader = "Aktenzeichen;Vorname;Nachname;Geburtsdatum"
	quotaHeader  = "Aktenzeichen;Kostenträger;Geschäftszeichen;Rechtsgrundlage;Gültig von;Gültig bis;Stunden;Zeitraum"
)

type fixture struct {
	apitest.Organisation
	actor   access.Actor
	options importer.UserOptions
}

func createFixture(t *testing.T) fixture {
	org := apitest.NewOrganisation(t)
	actor, err := administration.GetActorByCode(t.Context(), org.Store, org.Code)
	require.NoError(t, err)
	return fixture{Organisation: org, actor: actor, options: importer.UserOptions{PasswordCost: bcrypt.MinCost}}
}

func (f fixture) tryImport(recordKind string, lines ...string) (importer.Report, error) {
	file := strings.NewReader(strings.Join(lines, "\n"))
	switch recordKind {
	case "users":
		return importer.ImportUsers(f.T.Context(), f.Store, f.actor, file, f.options)
	case "clients":
		return importer.ImportClients(f.T.Context(), f.Store, f.actor, file, f.options.Options)
	default:
		return importer.ImportQuotas(f.T.Context(), f.Store, f.actor, file, f.options.Options)
	}
}

func (f fixture) runImport(recordKind string, lines ...string) importer.Report {
	f.T.Helper()
	report, err := f.tryImport(recordKind, lines...)
	require.NoError(f.T, err)
	return report
}

func (f fixture) importSample(fileName string) importer.Report {
	f.T.Helper()
	content, err := os.ReadFile("../../samples/" + fileName)
	require.NoError(f.T, err)
	recordKind, _, _ := strings.Cut(fileName, ".")
	return f.runImport(recordKind, string(content))
}

func (f fixture) importSamples() []importer.Report {
	return api.MapSlice([]string{"users.csv", "clients.csv", "quotas.csv"}, f.importSample)
}

func (f fixture) queryText(query string) string {
	return apitest.QueryValue[string](f.Server, query)
}

func TestImport_StoresSampleValues(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	assert.Equal(t, []importer.Report{{CreatedCount: 4}, {CreatedCount: 3}, {CreatedCount: 3}}, f.importSamples())

	assert.Equal(t, `Aylin Demir caseworker 1170 {1,3,4} 18 {"2027": 0}`, f.queryText(`SELECT concat_ws(' ', display_name, role,
		weekly_minutes, working_weekdays, annual_leave_days, leave_carry_over) FROM users WHERE username = 'aylin.demir'`))
	assert.Equal(t, "Strauß 2011-01-14 closed 2026-11-30 aylin.demir", f.queryText(`SELECT concat_ws(' ', last_name, birth_date, status,
		closed_on, username) FROM clients JOIN client_access ON client_id = clients.id JOIN users ON users.id = user_id
		WHERE file_number = '2025-087'`))
	assert.Equal(t, "270 week {direct_contact,travel} 15", f.queryText(`SELECT concat_ws(' ', quota_minutes, quota_period,
		billable_activities, rounding_minutes) FROM service_quotas WHERE valid_from = '2026-10-01'`))
}

func TestImport_ChangesNothingWhenRepeated(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.importSamples()

	assert.Equal(t, []importer.Report{{UnchangedCount: 4}, {UnchangedCount: 3}, {UnchangedCount: 3}}, f.importSamples())
}

func TestImport_ReadsSampleWorkbookLikeSampleCSV(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.importSamples()

	assert.Equal(t, importer.Report{UnchangedCount: 3}, f.importSample("clients.xlsx"))
}

func TestImport_SavesNothingInDryRun(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.options.DryRun = true

	assert.Equal(t, importer.Report{CreatedCount: 4}, f.importSample("users.csv"))
	assert.Equal(t, "0", f.queryText("SELECT count(*)::text FROM users"))
}

func TestImportClients_ReportsEveryFaultAndSavesNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	_, err := f.tryImport("clients", "Klienten 2027", "", clientHeader+";Zuständig;PLZ",
		"1;Mia;Özdemir;04.05.2019", "2;;Müller;31.02.2019", "1;Leon;Müller;04.05.2019;nobody;1067",
		"3;"+strings.Repeat("a", 201)+";Müller;04.05.2030", "4;Emma;Strauß;04.05.2019;;34117;surplus")

	assert.EqualError(t, err, `nothing was imported
row 5, column "Vorname": the cell must not be empty
row 5, column "Geburtsdatum": "31.02.2019" is not a date: write it as 14.01.2027 or 2027-01-14
row 6, column "Aktenzeichen": row 4 describes the same record
row 6, column "PLZ": "1067" is not 5 digits: format the column as text, and write a foreign postcode as A-1010
row 6, column "Zuständig": no user has the username "nobody": import the users first
row 7, column "Geburtsdatum": the date is in the future
row 7, column "Vorname": firstName: maximum string length is 200
row 8: the row has more cells than the header: enclose a value that contains the delimiter in quotes`)
	assert.Equal(t, "0", f.queryText("SELECT count(*)::text FROM clients"))
}

func TestImportClients_KeepsFieldsThatFileLacks(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.importSamples()

	report := f.runImport("clients", clientHeader+";Schuhgröße", "2026-031;Leo;Müller;23.11.2014;38")

	assert.Equal(t, importer.Report{UpdatedCount: 1, IgnoredColumns: []string{"Schuhgröße"}}, report)
	assert.Equal(t, "Leo Hund im Haushalt 2", f.queryText(`SELECT concat_ws(' ', first_name, safety_note,
		(SELECT count(*) FROM client_access WHERE client_id = clients.id)) FROM clients WHERE file_number = '2026-031'`))
}

func TestImportUsers_ReplacesPasswordOnlyOnRequest(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.runImport("users", "username,first name,last name,password", "jana,Jana,Weber,first password 2027")
	changedFile := []string{"username,password", "JANA,second password 2027"}

	assert.Equal(t, importer.Report{UnchangedCount: 1}, f.runImport("users", changedFile...))
	f.SignIn("jana", "first password 2027")

	f.options.ResetPasswords = true
	assert.Equal(t, importer.Report{UpdatedCount: 1}, f.runImport("users", changedFile...))
	f.SignIn("jana", "second password 2027")
}

func TestImportUsers_InvitesEachUserOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importSample("users.csv")
	f.importSample("users.csv")

	assert.Len(t, f.RunQueuedJobs(), 4)
}

func TestImportUsers_RefusesShortPasswordWithoutPrintingIt(t *testing.T) {
	t.Parallel()

	_, err := createFixture(t).tryImport("users", "Benutzername;Name;Passwort", "jana;Jana Weber;geheim")

	assert.EqualError(t, err, "nothing was imported\n"+`row 2, column "Passwort": password must have at least 12 characters`)
}

func TestDeactivateUser_OutlastsRepeatedImport(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	file := []string{"Benutzername;Name;Passwort", "jana;Jana Weber;" + apitest.Password}
	f.runImport("users", file...)

	require.NoError(t, administration.DeactivateUser(t.Context(), f.Store, f.actor, "Jana"))
	f.runImport("users", file...)

	login := api.LoginInput{OrganisationCode: f.Code, Username: "jana", Password: apitest.Password}
	f.Anonymous().Post("/auth/login", login).RequireProblem(http.StatusForbidden, "user_deactivated")
}

func TestImportQuotas_RefusesOverlap(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.importSamples()

	_, err := f.tryImport("quotas", quotaHeader, "2026-031;Jugendamt;EB-1;§ 30;31.12.2027;30.06.2028;10;Monat")

	assert.ErrorContains(t, err, `row 2, column "Gültig von": the dates overlap the client's quota from 2027-01-01 to 2027-12-31`)
}

func TestImportQuotas_ShortensQuotaBeforeAddingSuccessor(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.importSamples()

	report := f.runImport("quotas", quotaHeader,
		"2026-031;Jugendamt;EB-2;§ 30;01.07.2027;31.12.2027;10;Monat", "2026-031;Jugendamt;EB-1;§ 30;01.01.2027;30.06.2027;10;Monat")

	assert.Equal(t, importer.Report{CreatedCount: 1, UpdatedCount: 1}, report)
}

func TestImportQuotas_MovesFirstDay(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.importSamples()

	report := f.runImport("quotas", quotaHeader+";Bisher gültig von", "2026-031;Jugendamt;EB-1;§ 30;01.02.2027;31.12.2027;10;Monat;01.01.2027")

	assert.Equal(t, importer.Report{UpdatedCount: 1}, report)
}
