package file_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/file"
)

func TestGetSafeName_UsesExtensionOfDetectedType(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]string{
		"Hilfeplan März.PDF":  "Hilfeplan März.pdf",
		"Bericht.html":        "Bericht.pdf",
		"Bescheid 14.01.2027": "Bescheid 14.01.2027.pdf",
		"../a\r\nb":           "_a__b.pdf",
		"..":                  "file.pdf",
	} {
		assert.Equal(t, expected, file.GetSafeName(api.FileAsset{Name: name, Mime: "application/pdf"}))
	}
}

func TestGetSafeName_IsOneShortPathSegment(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		actual := file.GetSafeName(api.FileAsset{Name: rapid.String().Draw(t, "name"), Mime: "image/png"})

		assert.Equal(t, filepath.Base(actual), actual)
		assert.LessOrEqual(t, len(actual), 255)
	})
}
