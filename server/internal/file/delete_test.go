package file_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestDeleteFile_RemovesRecordAndBytes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	record := apitest.Decode[api.FileAsset](f.uploadToClient(report))

	f.caseworker.Delete("/files/" + record.ID.String()).RequireSuccess()
	f.org.RunQueuedJobs()

	assertHidden(t, record.ID, f.caseworker)
	assert.Empty(t, f.listStoredPaths())
	assert.Equal(t, []string{"upload", "delete"}, f.org.ListAuditActions(record.ID))
}

func TestDeleteFile_RejectsColleague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	record := apitest.Decode[api.FileAsset](f.uploadToClient(report))

	f.colleague.Delete("/files/"+record.ID.String()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestDeleteFile_RejectsAttachment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.caseworker.CreateSignedVisit(f.client.ID, nil)

	f.caseworker.Delete("/files/"+visit.FileID.String()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestPutDocumentation_DeletesUnlistedAttachment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.caseworker.CreateSignedVisit(f.client.ID, nil)
	visit.Input.FileIds = &[]uuid.UUID{}

	f.caseworker.Put(visit.Path, visit.Input).RequireSuccess()

	assertHidden(t, visit.FileID, f.caseworker)
}
