package httpapi_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// fixture is an organisation in which the owner has one of every record. Each personal text is a
// marker that starts with MARK_.
type fixture struct {
	apitest.Organisation
	callers map[string]apitest.Caller
	// idsByName resolves the {name} placeholders in paths and bodies. An unknown name gets a new id.
	idsByName map[string]uuid.UUID
}

var placeholderPattern = regexp.MustCompile(`\{(\w+)\}`)

func (f fixture) expand(text string) string {
	return placeholderPattern.ReplaceAllStringFunc(text, func(placeholder string) string {
		name := strings.Trim(placeholder, "{}")
		if _, isKnown := f.idsByName[name]; !isKnown {
			f.idsByName[name] = uuid.New()
		}
		return f.idsByName[name].String()
	})
}

// send takes a request such as "PUT /tasks/{task}" and a JSON body, which may be empty.
func (f fixture) send(caller apitest.Caller, request, body string) apitest.Response {
	f.T.Helper()
	method, path, _ := strings.Cut(f.expand(request), " ")
	if path == "/files" {
		var fields map[string]string
		require.NoError(f.T, json.Unmarshal([]byte(f.expand(body)), &fields))
		content := apitest.NewPDF(fields["content"])
		maps.DeleteFunc(fields, func(name, _ string) bool { return name == "content" })
		return caller.UploadForm(fields, content)
	}
	if body == "" {
		return caller.Send(method, path, nil)
	}
	return caller.Send(method, path, strings.NewReader(f.expand(body)))
}

const (
	clientBody    = `{"fileNumber":"27-1","firstName":"MARK_client","lastName":"Özdemir","birthDate":"2019-05-04","status":"active","assignedUserIds":["{owner}"],"street":"MARK_client","postcode":"34127","town":"Kassel","safetyNote":"MARK_client"}`
	quotaBody     = `{"clientId":"{client}","payerName":"Jugendamt","payerReference":"MARK_client","legalBasis":"§ 31","validFrom":"2026-01-01","validUntil":"2027-12-31","quotaMinutes":600,"quotaPeriod":"month"}`
	contactBody   = `{"clientId":"{client}","name":"MARK_client","relation":"Mutter","revision":1}`
	draftBody     = `{"clientId":"{client}","type":"home_visit","occurredAt":"2027-01-14T08:00:00Z","participants":"MARK_draft","bodyHtml":"<p>MARK_draft</p>","fileIds":["{draftFile}"],"childProtectionConcern":true,"concernSummary":"MARK_concern","revision":1}`
	signatureBody = `{"docId":"{draft}","signerName":"MARK_client","signerRole":"parent","svgPath":"M40 200 L120 80 L200 210 L420 150","signedAt":"2027-01-14T09:00:00Z"}`
	timeEntryBody = `{"clientId":"{client}","start":"2027-01-13T08:00:00Z","end":"2027-01-13T09:00:00Z","source":"manual","note":"MARK_client","revision":1}`
	absenceBody   = `{"kind":"vacation","startDate":"2027-03-01","endDate":"2027-03-05","note":"MARK_personnel","revision":1}`
	visitBody     = `{"clientId":"{client}","ownerId":"{owner}","start":"2027-01-20T08:00:00Z","end":"2027-01-20T09:00:00Z","kind":"home_visit"`
	calendarBody  = `{"kind":"appointment","title":"MARK_personnel","start":"2027-01-21T08:00:00Z","end":"2027-01-21T09:00:00Z","revision":1}`
	vehicleBody   = `{"label":"MARK_team","plate":"KS-LH 204","seats":5,"active":true,"revision":1}`
	bookingBody   = `{"vehicleId":"{vehicle}","start":"2027-01-14T10:00:00Z","end":"2027-01-14T13:00:00Z","purpose":"MARK_personnel","revision":1}`
	taskBody      = `{"title":"MARK_personnel","revision":1}`
	noticeBody    = `{"title":"MARK_team","body":"MARK_team","revision":1}`
)

var fixtureSteps = []struct{ caller, request, body string }{
	{"platform", "PUT /admin/clients/{client}", clientBody},
	{"platform", "PUT /admin/service-quotas/{quota}", quotaBody},
	{"owner", "PUT /contacts/{contact}", contactBody},
	{"owner", "POST /files", `{"id":"{clientFile}","clientId":"{client}","content":"MARK_client"}`},
	{"owner", "PUT /documentation/{draft}", draftBody},
	{"owner", "POST /files", `{"id":"{draftFile}","docId":"{draft}","content":"MARK_draft"}`},
	{"owner", "PUT /signatures/{signature}", signatureBody},
	{"owner", "PUT /documentation/{spare}", `{"clientId":"{client}","type":"other","occurredAt":"2027-01-11T08:00:00Z","participants":"","bodyHtml":""}`},
	{"owner", "PUT /documentation/{final}", `{"clientId":"{client}","type":"home_visit","occurredAt":"2027-01-13T08:00:00Z","participants":"","bodyHtml":"<p>MARK_client</p>"}`},
	{"owner", "POST /documentation/{final}/finalise", `{"revision":1}`},
	{"owner", "PUT /documentation/{confidential}", `{"clientId":"{client}","type":"other","occurredAt":"2027-01-12T08:00:00Z","participants":"MARK_confidential","bodyHtml":"<p>MARK_confidential</p>","confidential":true,"fileIds":["{confidentialFile}"]}`},
	{"owner", "POST /files", `{"id":"{confidentialFile}","docId":"{confidential}","content":"MARK_confidential"}`},
	{"owner", "POST /documentation/{confidential}/finalise", `{"revision":1,"fileIds":["{confidentialFile}"]}`},
	{"owner", "PUT /time-entries/{timeEntry}", timeEntryBody},
	{"owner", "POST /statements/{owner}/2026-12/submit", ""},
	{"owner", "POST /statements/{owner}/2026-11/submit", ""},
	{"manager", "POST /statements/{owner}/2026-11/lock", ""},
	{"owner", "PUT /absences/{absence}", absenceBody},
	{"owner", "PUT /assignments/{assignment}", visitBody + `}`},
	{"owner", "PUT /assignments/{pooled}", visitBody + `}`},
	{"owner", "POST /assignments/{pooled}/release", `{"poolReason":"MARK_personnel","handoverNote":"MARK_client"}`},
	{"owner", "PUT /assignments/{requested}", visitBody + `}`},
	{"owner", "POST /assignments/{requested}/release", `{"poolReason":"MARK_personnel","coverRecipientId":"{colleague}"}`},
	{"owner", "PUT /calendar-items/{calendarItem}", calendarBody},
	{"coordinator", "PUT /vehicles/{vehicle}", vehicleBody},
	{"owner", "PUT /vehicle-bookings/{booking}", bookingBody},
	{"owner", "PUT /tasks/{task}", taskBody},
	{"owner", "PUT /threads/{thread}", `{"memberIds":["{owner}","{deactivated}"],"title":"MARK_message"}`},
	{"owner", "PUT /messages/{message}", `{"threadId":"{thread}","text":"MARK_message","fileIds":["{messageFile}"]}`},
	{"owner", "POST /files", `{"id":"{messageFile}","messageId":"{message}","content":"MARK_message"}`},
	{"coordinator", "PUT /notices/{notice}", noticeBody},
}

func createEmptyFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganisation(t)
	otherOrg := org.CreateOrganisation()
	f := fixture{Organisation: org, idsByName: map[string]uuid.UUID{}, callers: map[string]apitest.Caller{
		"owner":            org.CreateUser(api.RoleCaseworker),
		"colleague":        org.CreateUser(api.RoleCaseworker),
		"coordinator":      org.CreateUser(api.RoleCoordinator),
		"manager":          org.CreateUser(api.RoleManager),
		"stranger":         otherOrg.CreateUser(api.RoleManager),
		"platform":         org.Platform,
		"strangerPlatform": otherOrg.Platform,
		"deactivated":      org.CreateUser(api.RoleManager),
		"anonymous":        org.Anonymous(),
	}}
	for name, caller := range f.callers {
		f.idsByName[name] = caller.ID
	}
	f.idsByName["session"] = apitest.Decode[api.SessionList](f.callers["owner"].Get("/auth/sessions")).Items[0].ID
	org.UpdateUser(f.callers["manager"], func(input *api.UserInput) { input.Email = new("leitung@lindenhof.example") })
	return f
}

func (f fixture) addRecords() fixture {
	f.T.Helper()
	for _, step := range fixtureSteps {
		response := f.send(f.callers[step.caller], step.request, step.body)
		require.Equal(f.T, http.StatusOK, response.Status, "%s: %s", step.request, response.Body)
	}
	f.UpdateUser(f.callers["deactivated"], func(input *api.UserInput) { input.Active = false })
	return f
}

// blockCommits makes each write fail at its commit, so that all requests meet the same records.
// Sequences ignore rollbacks, so blocked_commits counts the writes that would have succeeded.
func (f fixture) blockCommits() {
	f.Exec(`
		CREATE SEQUENCE blocked_commits;
		SELECT nextval('blocked_commits');
		CREATE FUNCTION block_commit() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			PERFORM nextval('blocked_commits');
			RAISE untranslatable_character;
		END $$;
		CREATE CONSTRAINT TRIGGER block_commit AFTER INSERT ON sync_commits
			INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION block_commit();
		CREATE CONSTRAINT TRIGGER block_commit AFTER UPDATE ON sessions
			INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION block_commit()`)
}

// getStatus returns 200 for every success, and for a write that blockCommits stopped.
func (f fixture) getStatus(caller apitest.Caller, request, body string) int {
	f.T.Helper()
	countBlockedCommits := func() int { return apitest.QueryValue[int](f.Server, "SELECT last_value FROM blocked_commits") }
	countBefore := countBlockedCommits()
	status := f.send(caller, request, body).Status
	if status < http.StatusMultipleChoices || countBlockedCommits() > countBefore {
		return http.StatusOK
	}
	return status
}
