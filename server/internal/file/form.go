package file

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"fallbuch/server/internal/problem"
)

const (
	// MaxSizeBytes is the limit for one file.
	MaxSizeBytes   = 25 << 20
	maxFieldLength = 2000
)

// uploadForm is a multipart body that has been read up to the start of its file.
type uploadForm struct {
	id      uuid.UUID
	name    string
	parent  parent
	content io.Reader
}

func readUploadForm(body *multipart.Reader) (uploadForm, error) {
	fields := map[string]string{}
	for {
		part, err := body.NextPart()
		if err == io.EOF { //nolint:errorlint // NextPart wraps io.EOF for a truncated body, and returns it bare at the end.
			return uploadForm{}, problem.Invalid("invalid_request", "the form has no part named file")
		}
		if err != nil {
			return uploadForm{}, newIncompleteError(err)
		}
		fieldName := part.FormName()
		if fieldName == "file" {
			return parseUploadForm(fields, part)
		}
		_, isRepeated := fields[fieldName]
		if _, isParent := parentResolvers[fieldName]; isRepeated || !isParent && fieldName != "id" && fieldName != "name" {
			return uploadForm{}, problem.Invalid("invalid_request", "field %.100q is unknown or repeated", fieldName)
		}
		// One byte more than the longest valid value, which parseUploadForm then refuses.
		value, err := io.ReadAll(io.LimitReader(part, maxFieldLength*utf8.UTFMax+1))
		if err != nil {
			return uploadForm{}, newIncompleteError(err)
		}
		fields[fieldName] = string(value)
	}
}

func parseUploadForm(fields map[string]string, filePart *multipart.Part) (uploadForm, error) {
	form := uploadForm{
		name:    strings.TrimSpace(cmp.Or(fields["name"], filePart.FileName())),
		content: &contentReader{part: filePart},
	}
	if utf8.RuneCountInString(form.name) > maxFieldLength {
		return form, problem.Invalid("invalid_request", "name must have at most %d characters", maxFieldLength)
	}
	var err error
	if form.id, err = uuid.Parse(fields["id"]); err != nil {
		return form, problem.Invalid("invalid_request", "id must be a UUID and precede file")
	}
	form.parent, err = parseParent(fields)
	return form, err
}

// contentReader reports a file that is too large or incomplete as a refusal, which tells it apart from a failure of the disk.
type contentReader struct {
	part      io.Reader
	byteCount int
}

func (r *contentReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.part.Read(buffer)
	r.byteCount += byteCount
	switch {
	case r.byteCount > MaxSizeBytes:
		return 0, problem.New(http.StatusRequestEntityTooLarge, "file_too_large", "file must have at most %d bytes", MaxSizeBytes)
	case err == nil || errors.Is(err, io.EOF):
		return byteCount, err
	default:
		return byteCount, newIncompleteError(err)
	}
}

// newIncompleteError answers 408, after which the app sends the file again.
func newIncompleteError(cause error) error {
	refusal := problem.New(http.StatusRequestTimeout, "upload_incomplete", "the multipart body stalled, ended early or is malformed")
	return fmt.Errorf("%w: %w", refusal, cause)
}
