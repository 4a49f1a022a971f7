// Package pdf lays out German A4 documents from top to bottom. All lengths are in points.
package pdf

import (
	"fmt"
	"time"

	"github.com/signintech/gopdf"
)

const (
	pageWidth     = 595.0
	pageHeight    = 842.0
	marginLeft    = 56.0
	marginTop     = 48.0
	contentBottom = pageHeight - 68
	// ContentWidth is the width between the margins.
	ContentWidth = pageWidth - marginLeft - 44
)

// Metadata is printed in the footer of every page.
type Metadata struct {
	Title string
	// CreatedAt is printed in its own location.
	CreatedAt time.Time
	// Checkpoint is the audit chain's COUNT:HASH.
	Checkpoint string
}

// section is a run of pages with its own footer title and page numbers.
type section struct {
	title     string
	pageCount int
}

// Document keeps the first error of its methods, and Render returns it.
type Document struct {
	file        gopdf.GoPdf
	metadata    Metadata
	sections    []section
	loadedFonts map[string]bool
	// y is the top of the next content.
	y   float64
	err error
}

// New returns a document with one empty page.
func New(metadata Metadata) *Document {
	d := &Document{metadata: metadata, loadedFonts: map[string]bool{}}
	d.file.Start(gopdf.Config{PageSize: gopdf.Rect{W: pageWidth, H: pageHeight}})
	d.file.SetInfo(gopdf.PdfInfo{Title: metadata.Title, Creator: "Fallbuch", CreationDate: metadata.CreatedAt})
	d.StartSection(metadata.Title)
	return d
}

// StartSection starts a page from which the footer shows title and counts from 1 again.
func (d *Document) StartSection(title string) {
	d.sections = append(d.sections, section{title: title})
	d.addPage()
}

// AddSpace leaves a vertical gap, except at the top of a page.
func (d *Document) AddSpace(height float64) {
	if d.y > marginTop {
		d.y += height
	}
}

// Reserve starts a page unless height fits on the current one.
func (d *Document) Reserve(height float64) {
	if !d.fits(height) {
		d.addPage()
	}
}

// WriteRule draws a thin line between the margins.
func (d *Document) WriteRule() {
	d.drawRule(d.y)
}

// Render adds the footers and returns the file.
func (d *Document) Render() ([]byte, error) {
	pageNumber := 0
	for _, section := range d.sections {
		for index := range section.pageCount {
			pageNumber++
			d.recordError(d.file.SetPage(pageNumber))
			d.drawFooter(section, index+1)
		}
	}
	if d.err != nil {
		return nil, fmt.Errorf("lay out PDF: %w", d.err)
	}
	return d.file.GetBytesPdfReturnErr()
}

func (d *Document) fits(height float64) bool {
	return d.y+height <= contentBottom || d.y == marginTop
}

func (d *Document) addPage() {
	d.file.AddPage()
	d.sections[len(d.sections)-1].pageCount++
	d.y = marginTop
	// gopdf's SetPage finds only pages that have content.
	d.drawRule(contentBottom + 14)
}

func (d *Document) drawRule(y float64) {
	d.setStroke(colorRule, 0.5)
	d.file.Line(marginLeft, y, marginLeft+ContentWidth, y)
}

func (d *Document) setStroke(color Color, width float64) {
	d.file.SetStrokeColor(color.red, color.green, color.blue)
	d.file.SetLineWidth(width)
}

func (d *Document) drawFooter(section section, pageNumber int) {
	const pageLabelWidth = 80
	top := contentBottom + 20
	title := d.wrapSpans([]Span{{section.title, styleFooter}}, ContentWidth-pageLabelWidth)[0]
	d.drawLine(title, marginLeft, top)

	pageLabel := d.measureLine(styleFooter, fmt.Sprintf("Seite %d von %d", pageNumber, section.pageCount))
	d.drawLine(pageLabel, marginLeft+ContentWidth-pageLabel.width, top)

	origin := fmt.Sprintf("Erstellt am %s · Prüfpunkt %s", d.metadata.CreatedAt.Format("02.01.2006, 15:04"), d.metadata.Checkpoint)
	d.drawLine(d.measureLine(styleFooter, origin), marginLeft, top+title.getHeight())
}

func (d *Document) recordError(err error) {
	if d.err == nil {
		d.err = err
	}
}
