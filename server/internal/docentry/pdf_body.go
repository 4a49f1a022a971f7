package docentry

import (
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/net/html"

	"fallbuch/server/internal/pdf"
)

const listIndent = 16.0

var whitespacePattern = regexp.MustCompile(`[ \t\r\n\f]+`)

type openList struct {
	isOrdered bool
	itemCount int
}

// bodyWriter turns the tokens of sanitised HTML into paragraphs. It needs no tree, so unclosed
// and deeply nested tags lose no text.
type bodyWriter struct {
	document       *pdf.Document
	paragraph      pdf.Paragraph
	lists          []openList
	openCountByTag map[string]int
}

func writeBody(document *pdf.Document, bodyHTML string) {
	writer := bodyWriter{document: document, openCountByTag: map[string]int{}}
	tokenizer := html.NewTokenizer(strings.NewReader(bodyHTML))
	// Reading from a string, the only error is the end of the input.
	for tokenizer.Next() != html.ErrorToken {
		switch token := tokenizer.Token(); token.Type {
		case html.TextToken:
			writer.appendText(whitespacePattern.ReplaceAllString(token.Data, " "))
		case html.StartTagToken, html.SelfClosingTagToken:
			writer.openTag(token.Data)
		case html.EndTagToken:
			writer.closeTag(token.Data)
		}
	}
	writer.flushParagraph()
}

func (w *bodyWriter) openTag(name string) {
	switch name {
	case "br":
		w.appendText("\n")
	case "p":
		w.flushParagraph()
	case "h2", "h3":
		w.flushParagraph()
		w.document.AddSpace(6)
		w.document.Reserve(48)
	case "ul", "ol":
		w.flushParagraph()
		w.lists = append(w.lists, openList{isOrdered: name == "ol"})
	case "li":
		w.flushParagraph()
		w.paragraph.Marker = pdf.Span{Text: w.advanceMarker(), Style: pdf.StyleBody}
	}
	w.openCountByTag[name]++
}

func (w *bodyWriter) closeTag(name string) {
	switch name {
	case "p", "h2", "h3", "li":
		w.flushParagraph()
	case "ul", "ol":
		w.flushParagraph()
		w.lists = w.lists[:max(len(w.lists)-1, 0)]
	}
	w.openCountByTag[name] = max(w.openCountByTag[name]-1, 0)
}

func (w *bodyWriter) advanceMarker() string {
	if len(w.lists) == 0 || !w.lists[len(w.lists)-1].isOrdered {
		return "•"
	}
	list := &w.lists[len(w.lists)-1]
	list.itemCount++
	return strconv.Itoa(list.itemCount) + "."
}

func (w *bodyWriter) appendText(text string) {
	if len(w.paragraph.Spans) == 0 {
		text = strings.TrimLeft(text, " \n")
	}
	if text != "" {
		w.paragraph.Spans = append(w.paragraph.Spans, pdf.Span{Text: text, Style: w.getStyle()})
	}
}

func (w *bodyWriter) getStyle() pdf.Style {
	isOpen := func(name string) bool { return w.openCountByTag[name] > 0 }
	style := pdf.StyleBody
	if isOpen("h2") {
		style = pdf.StyleHeading
	}
	style.Bold = isOpen("b") || isOpen("strong") || isOpen("h2") || isOpen("h3")
	style.Italic = isOpen("i") || isOpen("em")
	style.Underline = isOpen("u")
	return style
}

// flushParagraph keeps the marker of a list item until that item has text.
func (w *bodyWriter) flushParagraph() {
	if len(w.paragraph.Spans) == 0 {
		return
	}
	w.paragraph.Indent = listIndent * float64(len(w.lists))
	w.document.WriteParagraph(w.paragraph)
	w.document.AddSpace(3)
	w.paragraph = pdf.Paragraph{}
}
