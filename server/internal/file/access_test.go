package file_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func assertReads(t *testing.T, caller apitest.Caller, fileID uuid.UUID) {
	t.Helper()
	assert.Equal(t, http.StatusOK, caller.Get("/files/"+fileID.String()).Status)
}

func assertHidden(t *testing.T, fileID uuid.UUID, callers ...apitest.Caller) {
	t.Helper()
	for _, caller := range callers {
		caller.Get("/files/"+fileID.String()).RequireProblem(http.StatusNotFound, "not_found")
		assert.Empty(t, apitest.ListSynced[api.FileAsset](caller.Pull(""), api.EntityFileAsset))
	}
}

func (f fixture) sendMessage(fileID uuid.UUID) uuid.UUID {
	threadID, messageID := uuid.New(), uuid.New()
	f.caseworker.Put("/threads/"+threadID.String(), api.ThreadInput{MemberIds: []uuid.UUID{f.colleague.ID}}).RequireSuccess()
	f.caseworker.Put("/messages/"+messageID.String(), api.MessageInput{ThreadID: threadID, FileIds: &[]uuid.UUID{fileID}}).RequireSuccess()
	return messageID
}

func (f fixture) bookVehicle() uuid.UUID {
	vehicleID, bookingID := uuid.New(), uuid.New()
	f.org.Platform.Put("/admin/vehicles/"+vehicleID.String(), api.VehicleInput{Label: "Caddy", Plate: "KS-LJ 12", Seats: 5, Active: true}).RequireSuccess()
	f.caseworker.Put("/vehicle-bookings/"+bookingID.String(), api.VehicleBookingInput{
		VehicleID: vehicleID, Start: apitest.DefaultNow, End: apitest.DefaultNow.Add(time.Hour), Purpose: "Hausbesuch",
	}).RequireSuccess()
	return bookingID
}

func TestClientFile_IsReadByReadersOfClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	record := apitest.Decode[api.FileAsset](f.uploadToClient(report))

	assertReads(t, f.org.CreateUser(api.RoleCoordinator), record.ID)
	assertReads(t, f.org.Platform, record.ID)
	assertHidden(t, record.ID, f.org.CreateUser(api.RoleCaseworker), f.org.CreateOrganisation().CreateUser(api.RoleManager))
}

func TestClientFile_RejectsUploadToUnreadableClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.caseworker.Upload(uuid.New(), "clientId", f.org.CreateClient().ID, report).RequireProblem(http.StatusNotFound, "not_found")

	assert.Empty(t, f.listStoredPaths())
}

func TestAttachment_OfDraftIsReadOnlyByAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	visit := f.caseworker.CreateSignedVisit(f.client.ID, nil)

	assertReads(t, f.caseworker, visit.FileID)
	assertHidden(t, visit.FileID, f.colleague, f.org.CreateUser(api.RoleManager), f.org.Platform)
	assert.Empty(t, apitest.Decode[api.FileAssetList](f.colleague.Get("/clients/"+f.client.ID.String()+"/files")).Items)
}

func TestAttachment_SyncsToColleagueOnFinalise(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.caseworker.CreateSignedVisit(f.client.ID, nil)
	cursor := f.colleague.Pull("").Cursor

	visit.Finalise()

	assert.Len(t, apitest.ListSynced[api.FileAsset](f.colleague.Pull(cursor), api.EntityFileAsset), 1)
	assertReads(t, f.colleague, visit.FileID)
}

func TestAttachment_OfConfidentialEntryIsReadOnlyByAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	visit := f.caseworker.CreateSignedVisit(f.client.ID, func(input *api.DocumentationInput) { input.Confidential = new(true) }).Finalise()

	assertReads(t, f.caseworker, visit.FileID)
	assertHidden(t, visit.FileID, f.colleague, f.org.CreateUser(api.RoleManager), f.org.Platform)
}

func TestAttachment_IsUploadedOnlyByAuthorForListedID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingID := uuid.New()
	visit := f.caseworker.CreateSignedVisit(f.client.ID, func(input *api.DocumentationInput) { *input.FileIds = append(*input.FileIds, pendingID) })

	f.colleague.Upload(pendingID, "docId", visit.DocID, report).RequireProblem(http.StatusForbidden, "forbidden")
	f.caseworker.Upload(uuid.New(), "docId", visit.DocID, report).RequireProblem(http.StatusConflict, "file_not_listed")
}

func TestAttachment_UploadChangesNoRevisionOrSignature(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pendingID := uuid.New()
	visit := f.caseworker.CreateSignedVisit(f.client.ID, func(input *api.DocumentationInput) { *input.FileIds = append(*input.FileIds, pendingID) })
	expected := apitest.Decode[api.Documentation](f.caseworker.Get(visit.Path))

	f.caseworker.Upload(pendingID, "docId", visit.DocID, report).RequireSuccess()

	assert.Equal(t, expected, apitest.Decode[api.Documentation](f.caseworker.Get(visit.Path)))
}

func TestAttachment_OfFinalEntryAcceptsOnlyRepeatedUpload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.caseworker.CreateSignedVisit(f.client.ID, nil).Finalise()

	f.caseworker.Upload(uuid.New(), "docId", visit.DocID, report).RequireProblem(http.StatusConflict, "documentation_final")
	f.caseworker.Upload(visit.FileID, "docId", visit.DocID, report).RequireSuccess()
}

func TestMessageFile_IsReadOnlyByThreadMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := uuid.New()

	f.caseworker.Upload(fileID, "messageId", f.sendMessage(fileID), report).RequireSuccess()

	assertReads(t, f.colleague, fileID)
	assertHidden(t, fileID, f.org.CreateUser(api.RoleManager), f.org.Platform)
}

func TestMessageFile_IsUploadedOnlyBySenderForListedID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := uuid.New()
	messageID := f.sendMessage(fileID)

	f.colleague.Upload(fileID, "messageId", messageID, report).RequireProblem(http.StatusForbidden, "forbidden")
	f.caseworker.Upload(uuid.New(), "messageId", messageID, report).RequireProblem(http.StatusConflict, "file_not_listed")
}

func TestBookingFile_IsReadByOwnerAndCoordinators(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	record := apitest.Decode[api.FileAsset](f.caseworker.Upload(uuid.New(), "vehicleBookingId", f.bookVehicle(), report))

	assertReads(t, f.org.CreateUser(api.RoleCoordinator), record.ID)
	assertHidden(t, record.ID, f.colleague)
}

func TestBookingFile_RejectsUploadByColleague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.colleague.Upload(uuid.New(), "vehicleBookingId", f.bookVehicle(), report).RequireProblem(http.StatusForbidden, "forbidden")
}
