package pdf

import (
	"strings"
	"testing"

	"github.com/signintech/gopdf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func getLineTexts(lines []textLine) []string {
	texts := make([]string, len(lines))
	for index, line := range lines {
		for _, span := range line.spans {
			texts[index] += span.Text
		}
	}
	return texts
}

func TestWrapSpans_BreaksBetweenWords(t *testing.T) {
	t.Parallel()
	lines := New(Metadata{}).wrapSpans([]Span{{"Hausbesuch bei Familie Müller\n\nEnde", StyleBody}}, 90)

	assert.Equal(t, []string{"Hausbesuch bei ", "Familie Müller", "", "Ende"}, getLineTexts(lines))
}

func TestWrapSpans_BreaksInsideWordWiderThanLine(t *testing.T) {
	t.Parallel()
	word := strings.Repeat("W", 200)

	lines := New(Metadata{}).wrapSpans([]Span{{word, StyleBody}}, 100)

	assert.Equal(t, word, strings.Join(getLineTexts(lines), ""))
	for _, line := range lines {
		assert.LessOrEqual(t, line.width, 100.0)
	}
}

func TestFonts_CoverTurkishCyrillicAndTheReplacementGlyph(t *testing.T) {
	t.Parallel()
	document := New(Metadata{})
	for _, style := range []Style{{}, {Bold: true}, {Italic: true}, {Bold: true, Italic: true}} {
		require.True(t, document.selectFont(style))
		for _, character := range "ığşİЖя" + string(missingGlyph) {
			hasGlyph, err := document.file.IsCurrFontContainGlyph(character)
			require.NoError(t, err)
			assert.True(t, hasGlyph, "%c", character)
		}
	}
}

func TestMeasureText_ReplacesMissingGlyph(t *testing.T) {
	t.Parallel()
	document := New(Metadata{})

	assert.InDelta(t, document.measureText(StyleBody, string(missingGlyph)), document.measureText(StyleBody, "🙂"), 0)
}

func TestWriteText_ContinuesOnNextPage(t *testing.T) {
	t.Parallel()
	document := New(Metadata{})

	document.WriteText(StyleBody, strings.Repeat("Zeile\n", 70))
	content, err := document.Render()

	require.NoError(t, err)
	assert.Contains(t, string(content), "/Count 2")
}

func TestParseStrokes_StartsStrokeAtEachMove(t *testing.T) {
	t.Parallel()
	expected := [][]gopdf.Point{nil, {{X: 1, Y: 2}, {X: 30, Y: 40}}, {{X: 5, Y: 6}, {X: 7, Y: 8}}}

	assert.Equal(t, expected, parseStrokes("M1 2L30 40 M 5,6 L 7,8"))
}
