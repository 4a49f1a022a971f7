package docentry_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestCorrection_IsNextVersionAndKeepsOriginal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	original := f.createFinal()
	second := f.finalise(f.author.CreateDocumentation(f.newCorrectionInput(original)))

	third := f.colleague.CreateDocumentation(f.newCorrectionInput(second))

	assert.Equal(t, 3, third.Version)
	assert.Equal(t, &original.ID, third.OriginalID)
	assert.Equal(t, original, f.author.GetDocumentation(original.ID))
}

func TestCorrection_RequiresNewestVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	original := f.createFinal()
	correction := f.author.CreateDocumentation(f.newCorrectionInput(original))

	refusal := f.author.Put(getPath(uuid.New()), f.newCorrectionInput(original)).RequireProblem(http.StatusConflict, "documentation_superseded")

	assert.Equal(t, &correction.ID, refusal.ConflictingID)
}

func TestCorrection_RequiresFinalEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.author.Put(getPath(uuid.New()), f.newCorrectionInput(f.createDraft())).RequireProblem(http.StatusConflict, "documentation_not_final")
}

func TestCorrection_OfConfidentialEntryIsConfidential(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.Confidential = new(true)

	correction := f.finalise(f.author.CreateDocumentation(f.newCorrectionInput(f.createFinal())))

	assert.True(t, correction.Confidential)
	assert.Nil(t, f.colleague.GetDocumentation(correction.ID).CorrectionReason)
}

func TestCorrection_OfConfidentialEntryRequiresAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.Confidential = new(true)

	f.colleague.Put(getPath(uuid.New()), f.newCorrectionInput(f.createFinal())).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCorrection_IsAcceptedForClosedClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	original := f.createFinal()
	f.client.Status, f.client.ClosedOn = api.ClientStatusClosed, new(apitest.ParseDate("2027-01-01"))
	f.org.UpdateClient(f.client, f.author)

	f.author.Put(getPath(uuid.New()), f.newCorrectionInput(original)).RequireSuccess()
}

func TestCorrection_InheritsOnlyAttendanceSignatures(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	original := f.createDraft()
	attendanceID, _ := signInBothScopes(f, original, nil)

	correction := f.author.CreateDocumentation(f.newCorrectionInput(f.finalise(original)))

	assert.Equal(t, []uuid.UUID{attendanceID}, correction.InheritedSignatureIds)
}

func TestCorrection_InheritsNoSignatureForOtherTimes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	original := f.createDraft()
	f.sign(original)
	input := f.newCorrectionInput(f.finalise(original))
	input.EndedAt = new(input.EndedAt.Add(time.Minute))

	assert.Empty(t, f.author.CreateDocumentation(input).InheritedSignatureIds)
}
