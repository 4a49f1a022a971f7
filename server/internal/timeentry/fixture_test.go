package timeentry_test

import (
	"testing"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// fixture is a caseworker with one assigned client, on 14 January 2027 at 12:00.
type fixture struct {
	org    apitest.Organisation
	owner  apitest.Caller
	client api.Client
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganisation(t)
	owner := org.CreateUser(api.RoleCaseworker)
	return fixture{org: org, owner: owner, client: org.CreateClient(owner)}
}

func (f fixture) buildManualInput(start, end string) api.TimeEntryInput {
	return api.TimeEntryInput{
		ClientID: &f.client.ID, Source: api.TimeEntrySourceManual,
		Start: apitest.ParseBerlinTime(start), End: new(apitest.ParseBerlinTime(end)),
	}
}

func (f fixture) buildTimerInput(start string) api.TimeEntryInput {
	return api.TimeEntryInput{ClientID: &f.client.ID, Source: api.TimeEntrySourceTimer, Start: apitest.ParseBerlinTime(start)}
}

func (f fixture) putEntry(id uuid.UUID, input api.TimeEntryInput) apitest.Response {
	return f.owner.Put(getPath(id), input)
}

func (f fixture) createEntry(input api.TimeEntryInput) api.TimeEntry {
	return apitest.Decode[api.TimeEntry](f.putEntry(uuid.New(), input))
}

// createMorningEntry books 09:00 to 10:00 today.
func (f fixture) createMorningEntry() api.TimeEntry {
	return f.createEntry(f.buildManualInput("2027-01-14 09:00", "2027-01-14 10:00"))
}

func (f fixture) stopTimer(timer api.TimeEntry, end string) apitest.Response {
	input := buildUpdate(timer)
	input.End = new(apitest.ParseBerlinTime(end))
	return f.putEntry(timer.ID, input)
}

func (f fixture) listJanuary() []api.TimeEntry {
	return apitest.Decode[api.TimeEntryList](f.owner.Get("/time-entries?month=2027-01")).Items
}

func (f fixture) submitMonth(month string) {
	f.org.Exec("INSERT INTO month_statements (id, org_id, user_id, month, status) VALUES ($1, $2, $3, $4, 'submitted') "+
		"ON CONFLICT (user_id, month) DO UPDATE SET status = 'submitted'", uuid.New(), f.org.ID, f.owner.ID, month)
}

func buildUpdate(entry api.TimeEntry) api.TimeEntryInput {
	return api.TimeEntryInput{
		ClientID: entry.ClientID, AssignmentID: entry.AssignmentID, Activity: &entry.Activity, Start: entry.Start,
		End: entry.End, BreakMin: &entry.BreakMin, Source: entry.Source, Note: entry.Note, Revision: &entry.Revision,
	}
}

func getPath(id uuid.UUID) string {
	return "/time-entries/" + id.String()
}
