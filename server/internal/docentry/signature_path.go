package docentry

import (
	"image"
	"regexp"
	"strconv"
	"strings"

	"fallbuch/server/internal/problem"
)

const (
	viewBoxWidth  = 600
	viewBoxHeight = 300
	// A stroke that stays closer than minStrokeExtent to its start, on both axes, is a dot.
	minStrokeExtent = 10
)

var (
	pathPattern    = regexp.MustCompile(`^ *M *\d{1,3}[ ,]+\d{1,3}(?: *[ML] *\d{1,3}[ ,]+\d{1,3})* *$`)
	commandPattern = regexp.MustCompile(`([ML]) *(\d+)[ ,]+(\d+)`)
)

// checkSignaturePath requires a well-formed path with at least one stroke that is more than a dot.
func checkSignaturePath(path string) error {
	if strings.TrimSpace(path) != "" && !pathPattern.MatchString(path) {
		return problem.Invalid("signature_invalid", "svgPath must consist of M and L commands with integer coordinates")
	}
	hasLine := false
	var strokeStart image.Point
	for _, command := range commandPattern.FindAllStringSubmatch(path, -1) {
		// pathPattern admits only numbers of up to three digits.
		x, _ := strconv.Atoi(command[2])
		y, _ := strconv.Atoi(command[3])
		if x > viewBoxWidth || y > viewBoxHeight {
			return problem.Invalid("signature_invalid", "svgPath must stay inside the %d × %d view box", viewBoxWidth, viewBoxHeight)
		}
		if command[1] == "M" {
			strokeStart = image.Pt(x, y)
		}
		offset := image.Pt(x, y).Sub(strokeStart)
		hasLine = hasLine || max(offset.X, -offset.X, offset.Y, -offset.Y) >= minStrokeExtent
	}
	if !hasLine {
		return problem.Invalid("signature_empty", "svgPath must have a stroke that moves at least %d units", minStrokeExtent)
	}
	return nil
}
