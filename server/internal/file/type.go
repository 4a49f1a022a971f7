package file

import (
	"cmp"
	"path"
	"regexp"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/problem"
)

const (
	// detectionBytes is how much of a file mimetype inspects.
	detectionBytes = 3072
	// maxStemLength keeps a name within the 255 bytes that file systems allow.
	maxStemLength = 60
)

// extensionsByMime lists the accepted types. Some phones brand their HEIC photos as HEIF.
var extensionsByMime = map[string]string{
	"application/pdf": ".pdf",
	"image/jpeg":      ".jpg",
	"image/png":       ".png",
	"image/heic":      ".heic",
	"image/heif":      ".heif",
}

var (
	unsafeNameCharacters = regexp.MustCompile(`[\pC/\\:*?"<>|]`)
	letterExtension      = regexp.MustCompile(`^\.[A-Za-z]{2,4}$`)
)

func detectMime(header []byte) (string, error) {
	mime := mimetype.Detect(header).String()
	if _, isAccepted := extensionsByMime[mime]; !isAccepted {
		return "", problem.Invalid("unsupported_file_type", "file must be PDF, JPEG, PNG or HEIC, not %s", mime)
	}
	return mime, nil
}

// GetSafeName returns the name under which a file is written to someone's disk: one path
// segment, with the extension of the detected type.
func GetSafeName(record api.FileAsset) string {
	stem := record.Name
	if extension := path.Ext(stem); letterExtension.MatchString(extension) {
		stem = strings.TrimSuffix(stem, extension)
	}
	characters := []rune(strings.Trim(unsafeNameCharacters.ReplaceAllString(stem, "_"), ". "))
	stem = string(characters[:min(len(characters), maxStemLength)])
	return cmp.Or(stem, "file") + extensionsByMime[record.Mime]
}
