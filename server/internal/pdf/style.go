package pdf

import (
	_ "embed"

	"github.com/signintech/gopdf"
)

// missingGlyph replaces a character that the font lacks, such as an emoji.
const missingGlyph = '□'

// Inter covers Latin, Greek and Cyrillic. Its licence is fonts/LICENSE.txt.
var (
	//go:embed fonts/Inter-Regular.ttf
	regularFont []byte
	//go:embed fonts/Inter-Italic.ttf
	italicFont []byte
	//go:embed fonts/Inter-SemiBold.ttf
	boldFont []byte
	//go:embed fonts/Inter-SemiBoldItalic.ttf
	boldItalicFont []byte
)

// Color is one of the colours below.
type Color struct{ red, green, blue uint8 }

// The text colours stay legible in a greyscale print.
var (
	ColorText    = Color{0x14, 0x21, 0x1B}
	ColorMuted   = Color{0x58, 0x69, 0x60}
	ColorPrimary = Color{0x0D, 0x5C, 0x46}
	ColorWarning = Color{0x85, 0x50, 0x00}
	colorRule    = Color{0xC5, 0xD1, 0xC9}
	colorShade   = Color{0xEA, 0xF0, 0xEC}
)

// Style describes text. Start from one of the styles below.
type Style struct {
	Size                    float64
	Color                   Color
	Bold, Italic, Underline bool
}

// The text styles of all documents.
var (
	StyleTitle   = Style{Size: 20, Color: ColorPrimary, Bold: true}
	StyleHeading = Style{Size: 12, Color: ColorText, Bold: true}
	StyleBody    = Style{Size: 9.5, Color: ColorText}
	StyleStrong  = Style{Size: 9.5, Color: ColorText, Bold: true}
	StyleLabel   = Style{Size: 9.5, Color: ColorMuted}
	StyleCaption = Style{Size: 7.5, Color: ColorMuted}
	styleFooter  = Style{Size: 7, Color: ColorMuted}
)

func (s Style) getFont() (name string, data []byte) {
	switch {
	case s.Bold && s.Italic:
		return "Inter-SemiBoldItalic", boldItalicFont
	case s.Bold:
		return "Inter-SemiBold", boldFont
	case s.Italic:
		return "Inter-Italic", italicFont
	default:
		return "Inter-Regular", regularFont
	}
}

// selectFont embeds a font on its first use. It reports whether text can be measured and drawn.
func (d *Document) selectFont(style Style) bool {
	name, data := style.getFont()
	if !d.loadedFonts[name] {
		d.loadedFonts[name] = true
		d.recordError(d.file.AddTTFFontDataWithOption(name, data, gopdf.TtfOption{
			OnGlyphNotFoundSubstitute: func(rune) rune { return missingGlyph },
		}))
	}
	d.recordError(d.file.SetFont(name, "", style.Size))
	return d.err == nil
}
