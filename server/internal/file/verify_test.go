package file_test

import (
	"os"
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

func TestVerifyContents_NamesSwappedAndMissingFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadToClient(report).RequireSuccess()
	swapped := apitest.Decode[api.FileAsset](f.uploadToClient(report))
	missing := apitest.Decode[api.FileAsset](f.uploadToClient(apitest.NewPDF("other")))
	directory := f.org.Config.FileDirectory
	require.NoError(t, os.Rename(filepath.Join(directory, missing.StorageKey), filepath.Join(directory, swapped.StorageKey)))

	findings, err := file.VerifyContents(t.Context(), f.org.Store, file.NewStorage(f.org.Config), f.org.ID)

	require.NoError(t, err)
	assert.ElementsMatch(t, []uuid.UUID{swapped.ID, missing.ID}, api.MapSlice(findings, func(finding audit.Finding) uuid.UUID { return finding.RecordID }))
}
