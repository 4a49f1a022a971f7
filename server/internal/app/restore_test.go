package app_test

import (
	"net/http"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/file"
)

func runProgram(t *testing.T, name string, args ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, args...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

// restoreBackup copies the database and the files as docs/operations.md describes, and serves the copy.
func restoreBackup(t *testing.T, original *apitest.Server) *apitest.Server {
	t.Helper()
	dumpPath := filepath.Join(t.TempDir(), "fallbuch.dump")
	runProgram(t, "pg_dump", "--format", "custom", "--file", dumpPath, original.Config.DatabaseURL)
	settings := original.Config
	settings.FileDirectory = t.TempDir()
	require.NoError(t, os.CopyFS(settings.FileDirectory, os.DirFS(original.Config.FileDirectory)))

	databaseURL, err := url.Parse(settings.DatabaseURL)
	require.NoError(t, err)
	name := "restored_" + uuid.NewString()[:8]
	original.Exec("CREATE DATABASE " + name)
	t.Cleanup(func() {
		assert.NoError(t, exec.Command("psql", original.Config.DatabaseURL, "--command", "DROP DATABASE "+name+" WITH (FORCE)").Run())
	})
	databaseURL.Path = name
	settings.DatabaseURL = databaseURL.String()
	runProgram(t, "pg_restore", "--no-owner", "--exit-on-error", "--dbname", settings.DatabaseURL, dumpPath)
	return original.StartInstance(settings)
}

func TestRestore(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	client := org.CreateClient(caseworker)
	caseworker.CreateSignedVisit(client.ID, func(*api.DocumentationInput) {}).Finalise()
	fileID, content := uuid.New(), apitest.NewPDF("Hilfeplan")
	caseworker.Upload(fileID, "clientId", client.ID, content).RequireSuccess()
	backedUp := caseworker.Pull("")
	checkpoint, err := audit.GetCheckpoint(t.Context(), org.Store.Queries, org.ID)
	require.NoError(t, err)

	restored := restoreBackup(t, org.Server)
	org.CreateClient(caseworker)
	laterCursor := caseworker.Pull(backedUp.Cursor).Cursor
	phone := caseworker.WithServer(restored)

	t.Run("audit chain verifies", func(t *testing.T) {
		report, err := audit.Verify(t.Context(), restored.Store, org.ID, &checkpoint)
		require.NoError(t, err)
		assert.Empty(t, report.Findings)
	})
	t.Run("files verify", func(t *testing.T) {
		findings, err := file.VerifyContents(t.Context(), restored.Store, file.NewStorage(restored.Config), org.ID)
		require.NoError(t, err)
		assert.Empty(t, findings)
		assert.Equal(t, content, phone.Get("/files/"+fileID.String()).Body)
	})
	t.Run("later cursor is invalid", func(*testing.T) {
		phone.Get("/sync?cursor="+laterCursor).RequireProblem(http.StatusConflict, "cursor_invalid")
	})
	t.Run("reload returns the backed-up records", func(t *testing.T) {
		assert.ElementsMatch(t, backedUp.Changes, phone.Pull("").Changes)
	})
	t.Run("writes continue", func(t *testing.T) {
		entry := phone.CreateDocumentation(apitest.NewDocumentationInput(client.ID))
		assert.Equal(t, []string{"create"}, restored.ListAuditActions(entry.ID))
	})
}
