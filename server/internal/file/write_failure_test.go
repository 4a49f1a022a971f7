package file_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestUploadFile_FailedWriteIsNotAcknowledgedAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker).WithHeader("Idempotency-Key", "upload")
	client, id, content := org.CreateClient(caseworker), uuid.New(), apitest.NewPDF("Zeugnis")
	// A file in place of the directory fails every write, also for root.
	require.NoError(t, os.Remove(org.Config.FileDirectory))
	require.NoError(t, os.WriteFile(org.Config.FileDirectory, nil, 0o600))
	caseworker.Upload(id, "clientId", client.ID, content).RequireProblem(http.StatusInternalServerError, "internal_error")
	require.NoError(t, os.Remove(org.Config.FileDirectory))

	caseworker.Upload(id, "clientId", client.ID, content).RequireSuccess()

	assert.Equal(t, content, caseworker.Get("/files/"+id.String()).Body)
}
