package pdf

import (
	"regexp"
	"strconv"

	"github.com/signintech/gopdf"
)

// The view box of svgPath.
const (
	viewBoxWidth  = 600.0
	viewBoxHeight = 300.0
)

var pathTokenPattern = regexp.MustCompile(`M|-?\d+`)

// WriteSignature draws svgPath above a line, with caption below it.
func (d *Document) WriteSignature(svgPath, caption string) {
	const width, height = 170.0, 60.0
	d.AddSpace(8)
	d.Reserve(height + 36)
	d.drawSignature(svgPath, gopdf.Point{X: marginLeft, Y: d.y}, gopdf.Rect{W: width, H: height})
	d.y += height + 3
	d.setStroke(ColorMuted, 0.5)
	d.file.Line(marginLeft, d.y, marginLeft+width, d.y)
	d.y += 3
	d.WriteText(StyleCaption, caption)
}

// drawSignature scales the drawn part of the view box to fit size, and keeps its proportions.
func (d *Document) drawSignature(svgPath string, topLeft gopdf.Point, size gopdf.Rect) {
	strokes := parseStrokes(svgPath)
	minimum, maximum := gopdf.Point{X: viewBoxWidth, Y: viewBoxHeight}, gopdf.Point{}
	for _, stroke := range strokes {
		for _, point := range stroke {
			minimum = gopdf.Point{X: min(minimum.X, point.X), Y: min(minimum.Y, point.Y)}
			maximum = gopdf.Point{X: max(maximum.X, point.X), Y: max(maximum.Y, point.Y)}
		}
	}
	// A small mark is not enlarged beyond three times its share of the view box.
	scale := min(size.W/max(maximum.X-minimum.X, viewBoxWidth/3), size.H/max(maximum.Y-minimum.Y, viewBoxHeight/3))
	left := topLeft.X - minimum.X*scale
	top := topLeft.Y + size.H/2 - (minimum.Y+maximum.Y)/2*scale

	d.setStroke(ColorText, 0.7)
	for _, stroke := range strokes {
		for index := 1; index < len(stroke); index++ {
			from, to := stroke[index-1], stroke[index]
			d.file.Line(left+from.X*scale, top+from.Y*scale, left+to.X*scale, top+to.Y*scale)
		}
	}
}

// parseStrokes reads a path of M and L commands with integer coordinates.
func parseStrokes(svgPath string) [][]gopdf.Point {
	strokes := [][]gopdf.Point{nil}
	var coordinates []float64
	for _, token := range pathTokenPattern.FindAllString(svgPath, -1) {
		coordinate, err := strconv.ParseFloat(token, 64)
		if err != nil {
			strokes, coordinates = append(strokes, nil), nil
			continue
		}
		if coordinates = append(coordinates, coordinate); len(coordinates) == 2 {
			last := len(strokes) - 1
			strokes[last] = append(strokes[last], gopdf.Point{X: coordinates[0], Y: coordinates[1]})
			coordinates = nil
		}
	}
	return strokes
}
