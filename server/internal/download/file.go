// Package download describes a generated file that a caller saves.
package download

import "io"

// File has passed its access checks. Write can still fail, after the response has started.
type File struct {
	Name        string
	ContentType string
	Write       func(io.Writer) error
}

// NewFile returns a file whose content is already in memory.
func NewFile(name, contentType string, content []byte) File {
	return File{Name: name, ContentType: contentType, Write: func(w io.Writer) error {
		_, err := w.Write(content)
		return err
	}}
}
