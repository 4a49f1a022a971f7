package pdf

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const lineSpacing = 1.4

// tokenPattern matches a newline, a run of spaces, or a word up to and including a hyphen.
var tokenPattern = regexp.MustCompile(`\n| +|[^ \n-]+-?|-`)

type textLine struct {
	spans    []Span
	width    float64
	fontSize float64
}

func (l *textLine) getHeight() float64 {
	return l.fontSize * lineSpacing
}

func (l *textLine) appendText(style Style, text string, width float64) {
	l.width += width
	l.fontSize = max(l.fontSize, style.Size)
	if last := len(l.spans) - 1; last >= 0 && l.spans[last].Style == style {
		l.spans[last].Text += text
		return
	}
	l.spans = append(l.spans, Span{text, style})
}

// wrapSpans returns at least one line. It breaks inside a word only if the word is wider than maxWidth.
func (d *Document) wrapSpans(spans []Span, maxWidth float64) []textLine {
	var lines []textLine
	var line textLine
	endLine := func(style Style) {
		line.fontSize = max(line.fontSize, style.Size)
		lines, line = append(lines, line), textLine{}
	}
	lastStyle := StyleBody
	for _, span := range spans {
		lastStyle = span.Style
		for _, token := range d.splitTokens(span, maxWidth) {
			if token == "\n" {
				endLine(span.Style)
				continue
			}
			width := d.measureText(span.Style, token)
			if line.width+width > maxWidth {
				if token[0] == ' ' {
					continue
				}
				endLine(span.Style)
			}
			line.appendText(span.Style, token, width)
		}
	}
	if len(line.spans) > 0 || len(lines) == 0 {
		endLine(lastStyle)
	}
	return lines
}

func (d *Document) splitTokens(span Span, maxWidth float64) []string {
	var tokens []string
	for _, token := range tokenPattern.FindAllString(normaliseText(span.Text), -1) {
		if d.measureText(span.Style, token) > maxWidth {
			tokens = append(tokens, strings.Split(token, "")...)
		} else {
			tokens = append(tokens, token)
		}
	}
	return tokens
}

func (d *Document) measureLine(style Style, text string) textLine {
	var line textLine
	text = normaliseText(text)
	line.appendText(style, text, d.measureText(style, text))
	return line
}

func (d *Document) measureText(style Style, text string) float64 {
	if !d.selectFont(style) {
		return 0
	}
	width, err := d.file.MeasureTextWidth(text)
	d.recordError(err)
	return width
}

// normaliseText composes accents, which gopdf does not position, and removes invisible characters.
func normaliseText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n':
			return character
		case character == '\t':
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			return -1
		default:
			return character
		}
	}, norm.NFC.String(text))
}
