package docentry_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetPDF_RendersAnyScriptAndIsAudited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.BodyHTML = "<h2>Çağrı</h2><p>Привет 🙂 <b><i>fett</i></b></p><ol><li>Eins<ul><li>nicht geschlossen"
	entry := f.createDraft()
	f.sign(entry)
	f.finalise(entry)

	response := f.colleague.Get(getPath(entry.ID) + "/pdf")

	response.RequireSuccess()
	assert.True(t, strings.HasPrefix(string(response.Body), "%PDF-"))
	assert.Equal(t, []string{"create", "finalise", "export"}, f.org.ListAuditActions(entry.ID))
}

func TestGetPDF_OmitsConfidentialTextForColleague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.Confidential, f.input.BodyHTML = new(true), strings.Repeat("<p>Anvertraut</p>", 60)
	path := getPath(f.createFinal().ID) + "/pdf"

	assert.Contains(t, string(f.author.Get(path).Body), "/Count 2")
	assert.Contains(t, string(f.colleague.Get(path).Body), "/Count 1")
}

func TestGetPDF_RejectsDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.author.Get(getPath(f.createDraft().ID)+"/pdf").RequireProblem(http.StatusConflict, "documentation_not_final")
}
