package pdf

import "github.com/signintech/gopdf"

const (
	cellPaddingX        = 5.0
	cellPaddingY        = 4.0
	cellSignatureHeight = 22.0
)

var styleTableHeader = Style{Size: 8, Color: ColorText, Bold: true}

// Column describes one column. The widths of a table's columns add up to ContentWidth.
type Column struct {
	Title      string
	Width      float64
	AlignRight bool
}

// Cell holds an optional signature with text below it.
type Cell struct {
	SignaturePath string
	Spans         []Span
}

// Table repeats its header on every page and never splits a row.
type Table struct {
	Columns []Column
	Rows    [][]Cell
	// Total is an optional row that stays on the page of the last row.
	Total []Cell
	// TrailingHeight keeps that much following content on the same page too.
	TrailingHeight float64
}

type measuredRow struct {
	cells       []Cell
	linesByCell [][]textLine
	height      float64
}

// NewCell returns a cell with text in one style.
func NewCell(style Style, text string) Cell {
	return Cell{Spans: []Span{{text, style}}}
}

// AddLine adds text below the cell's text.
func (c *Cell) AddLine(style Style, text string) {
	c.Spans = append(c.Spans, Span{"\n" + text, style})
}

// WriteTable writes the table across as many pages as it needs.
func (d *Document) WriteTable(table Table) {
	titles := make([]Cell, len(table.Columns))
	for index, column := range table.Columns {
		titles[index] = NewCell(styleTableHeader, column.Title)
	}
	header := d.measureRow(table.Columns, titles)
	total := d.measureRow(table.Columns, table.Total)
	for index, cells := range table.Rows {
		row := d.measureRow(table.Columns, cells)
		requiredHeight := row.height
		if index == len(table.Rows)-1 {
			requiredHeight += total.height + table.TrailingHeight
		}
		if index == 0 || !d.fits(requiredHeight) {
			d.Reserve(header.height + requiredHeight)
			d.file.SetFillColor(colorShade.red, colorShade.green, colorShade.blue)
			d.file.RectFromUpperLeftWithStyle(marginLeft, d.y, ContentWidth, header.height, "F")
			d.drawRow(table.Columns, header)
		}
		d.drawRow(table.Columns, row)
		d.WriteRule()
	}
	d.drawRow(table.Columns, total)
}

func (d *Document) measureRow(columns []Column, cells []Cell) measuredRow {
	row := measuredRow{cells: cells}
	for index, cell := range cells {
		lines := d.wrapSpans(cell.Spans, columns[index].Width-2*cellPaddingX)
		height := 2 * cellPaddingY
		if cell.SignaturePath != "" {
			height += cellSignatureHeight
		}
		for _, line := range lines {
			height += line.getHeight()
		}
		row.linesByCell = append(row.linesByCell, lines)
		row.height = max(row.height, height)
	}
	return row
}

func (d *Document) drawRow(columns []Column, row measuredRow) {
	left := marginLeft + cellPaddingX
	for index, cell := range row.cells {
		column := columns[index]
		width, top := column.Width-2*cellPaddingX, d.y+cellPaddingY
		if cell.SignaturePath != "" {
			d.drawSignature(cell.SignaturePath, gopdf.Point{X: left, Y: top}, gopdf.Rect{W: width, H: cellSignatureHeight})
			top += cellSignatureHeight
		}
		for _, line := range row.linesByCell[index] {
			x := left
			if column.AlignRight {
				x += width - line.width
			}
			d.drawLine(line, x, top)
			top += line.getHeight()
		}
		left += column.Width
	}
	d.y += row.height
}
