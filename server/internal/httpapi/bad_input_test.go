package httpapi_test

import (
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/paging"
)

// listBadValues returns JSON values of the same type as valid.
func listBadValues(valid json.RawMessage) []string {
	text := string(valid)
	switch {
	case strings.HasSuffix(text, `:00Z"`):
		return []string{`"0000-01-01T00:00:00Z"`, `"9999-12-31T23:59:59-23:00"`, `"1900-01-01T00:00:00+23:00"`, `"2199-12-31T23:59:00Z"`}
	case strings.HasPrefix(text, `"20`) && len(text) == len(`"2027-01-14"`):
		return []string{`"0000-01-01"`, `"2027-02-30"`, `"1900-01-01"`, `"2199-12-31"`}
	case strings.HasPrefix(text, `"`):
		return []string{`"a\u0000b"`, "\"a\xffb\"", `"\ud800"`, `""`, `"` + uuid.NewString() + `"`}
	case strings.HasPrefix(text, `[`):
		return []string{`[]`, `[null]`, `["` + uuid.NewString() + `"]`}
	default:
		return []string{`-1`, `2147483648`, `1e400`, `null`}
	}
}

func getAllowedCaller(f fixture, row operation) apitest.Caller {
	return f.callers[callerNames[max(slices.Index(strings.Fields(row.statuses), "200"), 0)]]
}

func TestBadInput_NoFieldValueAnswers500(t *testing.T) {
	t.Parallel()
	f := createEmptyFixture(t).addRecords()
	f.blockCommits()

	for _, row := range operations {
		if row.body == "" || row.id == "uploadFile" {
			continue
		}
		var fields map[string]json.RawMessage
		require.NoError(t, json.Unmarshal([]byte(row.body), &fields))
		for _, name := range slices.Sorted(maps.Keys(fields)) {
			for _, badValue := range listBadValues(fields[name]) {
				body := strings.Replace(row.body, `"`+name+`":`+string(fields[name]), `"`+name+`":`+badValue, 1)
				status := f.send(getAllowedCaller(f, row), row.request, body).Status
				assert.Less(t, status, http.StatusInternalServerError, "%s with %s %s", row.request, name, badValue)
			}
		}
	}
}

func TestBadInput_NoCursorAnswers500(t *testing.T) {
	t.Parallel()
	f := createEmptyFixture(t).addRecords()
	cursors := []string{"\x00", "\xff"}
	for _, position := range []any{nil, "a\x00", -1, map[string]any{"r": "caseworker", "e": "\x00", "v": -1 << 63}} {
		cursor, err := paging.EncodeCursor(position)
		require.NoError(t, err)
		cursors = append(cursors, cursor)
	}

	for _, row := range operations {
		if !strings.HasPrefix(row.id, "list") && !strings.HasPrefix(row.id, "pull") {
			continue
		}
		separator := "?"
		if strings.Contains(row.request, "?") {
			separator = "&"
		}
		for _, cursor := range cursors {
			status := f.send(getAllowedCaller(f, row), row.request+separator+"cursor="+url.QueryEscape(cursor), "").Status
			assert.Less(t, status, http.StatusInternalServerError, "%s with cursor %q", row.request, cursor)
		}
	}
}

func TestBadInput_TenTimesALimitIsRefusedWithThatLimit(t *testing.T) {
	t.Parallel()
	f := createEmptyFixture(t).addRecords()
	inflate := func(body, marker string, length int) string {
		return strings.Replace(body, marker, strings.Repeat("a", length), 1)
	}

	for _, testCase := range []struct{ request, body, expectedLimit string }{
		{"PUT /documentation/{draft}", inflate(draftBody, "<p>MARK_draft</p>", 200_001), "200000"},
		{"PUT /signatures/{new}", inflate(signatureBody, "M40", 500_000), "50000"},
		{"PUT /messages/{new}", inflate(`{"threadId":"{thread}","text":"_"}`, "_", 100_000), "10000"},
		{"PUT /time-entries/{timeEntry}", inflate(timeEntryBody, "MARK_client", 20_000), "2000"},
		{"POST /auth/unlock", inflate(`{"password":"_"}`, "_", 720), "72"},
		{"GET /clients?limit=2000", "", "200"},
	} {
		refusal := f.send(f.callers["owner"], testCase.request, testCase.body)

		assert.Equal(t, http.StatusUnprocessableEntity, refusal.Status, testCase.request)
		assert.Contains(t, string(refusal.Body), testCase.expectedLimit, testCase.request)
		assert.Less(t, len(refusal.Body), 500, testCase.request)
	}
}

type endlessReader struct{}

func (endlessReader) Read(buffer []byte) (int, error) {
	for index := range buffer {
		buffer[index] = ' '
	}
	return len(buffer), nil
}

func TestBadInput_EndlessBodyIsRefusedAtTheLimit(t *testing.T) {
	t.Parallel()
	caller := apitest.NewOrganisation(t).CreateUser(api.RoleCaseworker)

	response := caller.Put("/tasks/"+uuid.NewString(), io.Reader(endlessReader{}))

	response.RequireProblem(http.StatusRequestEntityTooLarge, "body_too_large")
}
