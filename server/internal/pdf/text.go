package pdf

const fieldLabelWidth = 130.0

// Span is text in one style. A newline in Text starts a line.
type Span struct {
	Text  string
	Style Style
}

// Paragraph is wrapped text that continues across pages.
type Paragraph struct {
	Spans  []Span
	Indent float64
	// Marker, such as a bullet or a number, stands left of the first line, inside Indent.
	Marker Span
}

// WriteText writes a paragraph in one style.
func (d *Document) WriteText(style Style, text string) {
	d.WriteParagraph(Paragraph{Spans: []Span{{text, style}}})
}

// WriteHeading writes a heading that stays on the page of the lines that follow it.
func (d *Document) WriteHeading(text string) {
	d.AddSpace(14)
	d.Reserve(64)
	d.WriteText(StyleHeading, text)
	d.AddSpace(4)
}

// WriteField writes a short label with its value beside it.
func (d *Document) WriteField(label, value string) {
	d.Reserve(StyleBody.Size * lineSpacing)
	d.drawLine(d.measureLine(StyleLabel, label), marginLeft, d.y)
	d.WriteParagraph(Paragraph{Spans: []Span{{value, StyleBody}}, Indent: fieldLabelWidth})
	d.AddSpace(2)
}

// WriteParagraph writes text in several styles.
func (d *Document) WriteParagraph(paragraph Paragraph) {
	const markerGap = 5
	// Deeply nested lists keep half of the width.
	indent := min(paragraph.Indent, ContentWidth/2)
	for index, line := range d.wrapSpans(paragraph.Spans, ContentWidth-indent) {
		d.Reserve(line.getHeight())
		if index == 0 && paragraph.Marker.Text != "" {
			marker := d.measureLine(paragraph.Marker.Style, paragraph.Marker.Text)
			d.drawLine(marker, marginLeft+indent-marker.width-markerGap, d.y)
		}
		d.drawLine(line, marginLeft+indent, d.y)
		d.y += line.getHeight()
	}
}

func (d *Document) drawLine(line textLine, x, top float64) {
	baseline := top + line.fontSize*1.05
	for _, span := range line.spans {
		if !d.selectFont(span.Style) {
			return
		}
		color := span.Style.Color
		d.file.SetTextColor(color.red, color.green, color.blue)
		d.file.SetXY(x, baseline)
		d.recordError(d.file.Text(span.Text))
		if span.Style.Underline {
			d.setStroke(color, 0.5)
			d.file.Line(x, baseline+1.5, d.file.GetX(), baseline+1.5)
		}
		x = d.file.GetX()
	}
}
