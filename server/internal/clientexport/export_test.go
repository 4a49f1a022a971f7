package clientexport_test

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"
	"io/fs"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/clientexport"
	"fallbuch/server/internal/file"
)

type fixture struct {
	t          *testing.T
	org        apitest.Organisation
	caseworker apitest.Caller
	client     api.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	return fixture{t: t, org: org, caseworker: caseworker, client: org.CreateClient(caseworker)}
}

func (f fixture) write(fileNumber string, output io.Writer) error {
	actor, err := administration.GetActorByCode(f.t.Context(), f.org.Store, f.org.Code)
	require.NoError(f.t, err)
	return clientexport.Write(f.t.Context(), f.org.Store, file.NewStorage(f.org.Config), actor, fileNumber, output)
}

// export returns the archive's members by path.
func (f fixture) export() map[string]string {
	var output bytes.Buffer
	require.NoError(f.t, f.write(f.client.FileNumber, &output))
	archive, err := zip.NewReader(bytes.NewReader(output.Bytes()), int64(output.Len()))
	require.NoError(f.t, err)
	members := map[string]string{}
	for _, member := range archive.File {
		content, err := fs.ReadFile(archive, member.Name)
		require.NoError(f.t, err)
		members[member.Name] = string(content)
	}
	return members
}

func TestWrite_HoldsRecordsPDFsAndFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.caseworker.CreateSignedVisit(f.client.ID, nil).Finalise()
	f.caseworker.Put("/contacts/"+uuid.NewString(), api.ContactInput{ClientID: f.client.ID, Name: "Selin Özdemir", Relation: "Mutter"}).RequireSuccess()
	f.caseworker.Put("/time-entries/"+uuid.NewString(), api.TimeEntryInput{
		ClientID: &f.client.ID, Source: api.TimeEntrySourceManual, Start: apitest.DefaultNow.Add(-time.Hour), End: &apitest.DefaultNow,
	}).RequireSuccess()

	members := f.export()

	var content struct{ Records map[api.Entity][]any }
	require.NoError(t, json.Unmarshal([]byte(members["Akte.json"]), &content))
	for _, entity := range []api.Entity{api.EntityContact, api.EntityDocumentation, api.EntitySignature, api.EntityFileAsset, api.EntityTimeEntry} {
		assert.Len(t, content.Records[entity], 1, entity)
	}
	assert.Contains(t, members["Akte.pdf"], "%PDF-")
	assert.Contains(t, members["Dokumentation/2027-01-14_"+visit.DocID.String()+".pdf"], "%PDF-")
	assert.Contains(t, members["Dateien/"+visit.FileID.String()+"/Zeugnis.pdf"], "Anlage")
}

func TestWrite_ListsChecksumOfEveryMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.caseworker.CreateSignedVisit(f.client.ID, nil).Finalise()

	members := f.export()

	var expected []string
	for path, content := range members {
		if path != "SHA256SUMS" {
			expected = append(expected, fmt.Sprintf("%x  %s", sha256.Sum256([]byte(content)), path))
		}
	}
	assert.ElementsMatch(t, expected, strings.Split(strings.TrimSpace(members["SHA256SUMS"]), "\n"))
}

func TestWrite_ListsConfidentialEntryWithoutTextOrAttachment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visit := f.caseworker.CreateSignedVisit(f.client.ID, func(input *api.DocumentationInput) { input.Confidential = new(true) }).Finalise()

	members := f.export()

	assert.Contains(t, members["Akte.json"], visit.DocID.String())
	assert.NotContains(t, members["Akte.json"], "Morgenplan")
	assert.NotContains(t, members["SHA256SUMS"], "Dateien/")
}

func TestWrite_OmitsDraftsAndOtherClients(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.caseworker.CreateSignedVisit(f.client.ID, nil)
	f.caseworker.CreateSignedVisit(f.org.CreateClient(f.caseworker).ID, nil).Finalise()

	members := f.export()

	assert.Len(t, members, 3)
	assert.NotContains(t, members["Akte.json"], "Morgenplan")
	assert.Contains(t, members["Akte.json"], `"omittedDraftCount": 1`)
}

func TestWrite_IsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.export()

	assert.Contains(t, f.org.ListAuditActions(f.client.ID), "export")
}

func TestWrite_RejectsFileNumberOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	err := f.write(f.org.CreateOrganisation().CreateClient().FileNumber, io.Discard)

	assert.ErrorContains(t, err, "no client has the file number")
}
