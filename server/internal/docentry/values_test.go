package docentry

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

var (
	htmlFragments = []string{
		"<p>", "</p>", "<b>", "</b>", "<br/>", `<li value="3">`, "<script>", "</script>", "<img src=a onerror=b>",
		"<textarea>", "<!--", "-->", "<", ">", "&", "&amp;", "&#252;", `"`, "'", "\r\n", "Müller", " ",
	}
	allowedTagPattern = regexp.MustCompile(`</?(p|br|b|strong|i|em|u|h2|h3|ul|ol|li)/?>`)
)

func drawSanitisedBody(t *rapid.T) string {
	fragments := rapid.SliceOf(rapid.SampledFrom(htmlFragments)).Draw(t, "fragments")
	return bodyPolicy.Sanitize(strings.Join(fragments, ""))
}

func TestBodyPolicy_LeavesOnlyAllowedTags(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		assert.NotContains(t, allowedTagPattern.ReplaceAllString(drawSanitisedBody(t), ""), "<")
	})
}

// A stored body that changed on its next save would void its content signatures.
func TestBodyPolicy_IsIdempotent(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		body := drawSanitisedBody(t)

		assert.Equal(t, body, bodyPolicy.Sanitize(body))
	})
}
