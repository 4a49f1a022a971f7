package httpapi_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "fallbuch/server/api"
	"fallbuch/server/internal/apitest"
)

var markersByCaller = map[string][]string{
	"owner":       {"client", "concern", "confidential", "draft", "message", "personnel", "team"},
	"colleague":   {"team"},
	"coordinator": {"client", "concern", "personnel", "team"},
	"manager":     {"client", "concern", "personnel", "team"},
	"platform":    {"client", "personnel", "team"},
}

var markerPattern = regexp.MustCompile(`MARK_[a-z]+`)

func listMarkers(text string) []string {
	var markers []string
	for _, match := range markerPattern.FindAllString(text, -1) {
		markers = append(markers, strings.TrimPrefix(match, "MARK_"))
	}
	slices.Sort(markers)
	return slices.Compact(markers)
}

// readText unpacks XLSX workbooks and ZIP archives.
func readText(t *testing.T, response apitest.Response) string {
	text := fmt.Sprint(response.Header) + string(response.Body)
	if archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body))); err == nil {
		for _, entry := range archive.File {
			reader, err := entry.Open()
			require.NoError(t, err)
			content, err := io.ReadAll(reader)
			require.NoError(t, err)
			text += entry.Name + string(content)
		}
	}
	return text
}

func TestAccessMatrix_CoversEveryOperation(t *testing.T) {
	t.Parallel()
	document, err := contract.Load()
	require.NoError(t, err)

	for _, pathItem := range document.Paths.Map() {
		for _, documented := range pathItem.Operations() {
			hasRow := slices.ContainsFunc(operations, func(row operation) bool { return row.id == documented.OperationID })
			assert.True(t, hasRow, "operation %s has no row in operations_test.go", documented.OperationID)
		}
	}
}

func TestAccessMatrix_Statuses(t *testing.T) {
	t.Parallel()
	f := createEmptyFixture(t).addRecords()
	f.blockCommits()

	for _, row := range operations {
		var statuses []string
		for _, name := range callerNames {
			statuses = append(statuses, strconv.Itoa(f.getStatus(f.callers[name], row.request, row.body)))
		}
		assert.Equal(t, row.statuses, strings.Join(statuses, " "), row.request)
	}
}

func TestAccessMatrix_ReadsCarryExactlyTheAllowedMarkers(t *testing.T) {
	t.Parallel()
	f := createEmptyFixture(t).addRecords()

	for _, name := range callerNames {
		var received strings.Builder
		for _, row := range operations {
			if strings.HasPrefix(row.request, "GET") {
				received.WriteString(readText(t, f.send(f.callers[name], row.request, "")))
			}
		}
		assert.Equal(t, markersByCaller[name], listMarkers(received.String()), name)
	}
}

func TestAccessMatrix_OutsidersChangeNoRecord(t *testing.T) {
	t.Parallel()
	f := createEmptyFixture(t).addRecords()
	cursor := f.callers["owner"].Pull("").Cursor

	for _, row := range operations {
		if strings.HasPrefix(row.request, "DELETE") {
			f.send(f.callers["colleague"], row.request, row.body)
		}
		if row.id != "rotateApiKey" {
			f.send(f.callers["stranger"], row.request, row.body)
			f.send(f.callers["strangerPlatform"], row.request, row.body)
		}
	}

	page := f.callers["owner"].Pull(cursor)
	assert.Empty(t, page.Changes)
	assert.Empty(t, page.Removals)
}

func TestAccessMatrix_SocketNamesOnlyReadableRecords(t *testing.T) {
	t.Parallel()
	f := createEmptyFixture(t)
	colleague := f.callers["colleague"]
	socket := colleague.OpenSocket()

	f.addRecords()

	var readableIDs []uuid.UUID
	for _, change := range colleague.Pull("").Changes {
		readableIDs = append(readableIDs, change.ID)
	}
	for event := socket.ReadEvent(); *event.ID != f.idsByName["deactivated"]; event = socket.ReadEvent() {
		assert.Contains(t, readableIDs, *event.ID, "event for a %s", *event.Entity)
	}
}

func TestAccessMatrix_MailLogsJobsAndAuditCarryNoMarker(t *testing.T) {
	t.Parallel()
	f := createEmptyFixture(t).addRecords()

	messages := f.RunQueuedJobs()

	require.NotEmpty(t, messages)
	assert.Empty(t, listMarkers(fmt.Sprint(messages)))
	assert.Empty(t, listMarkers(f.ReadLog()))
	assert.Empty(t, listMarkers(apitest.QueryValue[string](f.Server, "SELECT string_agg(river_job::text, '') FROM river_job")))
	assert.Empty(t, listMarkers(apitest.QueryValue[string](f.Server, "SELECT string_agg(audit_events::text, '') FROM audit_events")))
}
