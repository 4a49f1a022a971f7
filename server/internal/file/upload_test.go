package file_test

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/file"
)

var report = apitest.NewPDF("Zeugnis von Mia")

type fixture struct {
	t          *testing.T
	org        apitest.Organisation
	caseworker apitest.Caller
	colleague  apitest.Caller
	client     api.Client
}

// newFixture creates a client that both caseworker and colleague are assigned to.
func newFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganisation(t)
	caseworker, colleague := org.CreateUser(api.RoleCaseworker), org.CreateUser(api.RoleCaseworker)
	return fixture{t: t, org: org, caseworker: caseworker, colleague: colleague, client: org.CreateClient(caseworker, colleague)}
}

func (f fixture) uploadToClient(content []byte) apitest.Response {
	return f.caseworker.Upload(uuid.New(), "clientId", f.client.ID, content)
}

func (f fixture) listStoredPaths() []string {
	paths, err := filepath.Glob(filepath.Join(f.org.Config.FileDirectory, "*", "*", "*"))
	require.NoError(f.t, err)
	return paths
}

func TestUploadFile_ReturnsSameBytesOnDownload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	digest := sha256.Sum256(report)

	record := apitest.Decode[api.FileAsset](f.uploadToClient(report))
	download := f.colleague.Get("/files/" + record.ID.String())

	assert.Equal(t, hex.EncodeToString(digest[:]), record.Sha256)
	assert.Equal(t, report, download.Body)
	assert.Equal(t, "application/pdf", download.Header.Get("Content-Type"))
	assert.Equal(t, "attachment; filename=Zeugnis.pdf", download.Header.Get("Content-Disposition"))
}

func TestUploadFile_EncryptsAtRest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.uploadToClient(report).RequireSuccess()

	stored, err := os.ReadFile(f.listStoredPaths()[0])
	require.NoError(t, err)
	assert.NotContains(t, string(stored), "Zeugnis von Mia")
}

func TestUploadFile_DetectsTypeFromBytes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	type typeCase struct{ Name, HeaderHex, ExpectedMime string }

	for _, testCase := range apitest.LoadRuleCases[typeCase](t, "file-types") {
		content, err := hex.DecodeString(testCase.HeaderHex)
		require.NoError(t, err)
		response := f.uploadToClient(content)
		if testCase.ExpectedMime == "" {
			assert.Equal(t, "unsupported_file_type", response.GetProblemCode(), testCase.Name)
		} else {
			assert.Equal(t, testCase.ExpectedMime, apitest.Decode[api.FileAsset](response).Mime, testCase.Name)
		}
	}
}

func TestUploadFile_AnswersLargeFileOfOtherType(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.uploadToClient(bytes.Repeat([]byte("text"), 1<<20)).RequireProblem(http.StatusUnprocessableEntity, "unsupported_file_type")

	assert.Empty(t, f.listStoredPaths())
}

func TestUploadFile_LimitsSizeTo25MiB(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := make([]byte, file.MaxSizeBytes+1)
	copy(content, report)

	f.uploadToClient(content).RequireProblem(http.StatusRequestEntityTooLarge, "file_too_large")
	assert.Empty(t, f.listStoredPaths())
	f.uploadToClient(content[:file.MaxSizeBytes]).RequireSuccess()
}

func TestUploadFile_ReturnsFirstResultForRepeatedID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := apitest.Decode[api.FileAsset](f.uploadToClient(report))

	actual := apitest.Decode[api.FileAsset](f.caseworker.Upload(expected.ID, "clientId", f.client.ID, apitest.NewPDF("other")))

	assert.Equal(t, expected, actual)
	assert.Len(t, f.listStoredPaths(), 1)
	assert.Equal(t, []string{"upload"}, f.org.ListAuditActions(expected.ID))
}

func TestUploadFile_RejectsIDOfAnotherUsersFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	record := apitest.Decode[api.FileAsset](f.uploadToClient(report))

	f.colleague.Upload(record.ID, "clientId", f.client.ID, report).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUploadFile_RejectsInvalidForm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id, clientID := uuid.NewString(), f.client.ID.String()

	for _, fields := range []map[string]string{
		{"id": id},
		{"clientId": clientID},
		{"id": id, "clientId": "7"},
		{"id": id, "clientId": clientID, "docId": id},
		{"id": id, "clientId": clientID, "uploadedBy": id},
		{"id": id, "clientId": clientID, "name": strings.Repeat("ü", 2001)},
		{"id": id, "clientId": clientID, "name": "a\x00b"},
	} {
		f.caseworker.UploadForm(fields, report).RequireProblem(http.StatusUnprocessableEntity, "invalid_request")
	}
	assert.Empty(t, f.listStoredPaths())
}

func TestUploadFile_StoresNothingOfTruncatedBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := "--b\r\nContent-Disposition: form-data; name=id\r\n\r\n" + uuid.NewString() +
		"\r\n--b\r\nContent-Disposition: form-data; name=clientId\r\n\r\n" + f.client.ID.String() +
		"\r\n--b\r\nContent-Disposition: form-data; name=file\r\n\r\n" + string(bytes.Repeat(report, 1000))

	f.caseworker.WithHeader("Content-Type", "multipart/form-data; boundary=b").Post("/files", strings.NewReader(body)).
		RequireProblem(http.StatusRequestTimeout, "upload_incomplete")

	assert.Empty(t, f.listStoredPaths())
}
