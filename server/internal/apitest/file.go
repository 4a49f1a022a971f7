package apitest

import (
	"bytes"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// NewPDF returns bytes that the server detects as a PDF and that contain text.
func NewPDF(text string) []byte {
	return []byte("%PDF-1.7\n% " + text + "\n%%EOF\n")
}

// Upload sends content as the file Zeugnis.pdf. parentField is clientId, docId, messageId or vehicleBookingId.
func (c Caller) Upload(id uuid.UUID, parentField string, parentID uuid.UUID, content []byte) Response {
	c.server.T.Helper()
	return c.UploadForm(map[string]string{"id": id.String(), parentField: parentID.String()}, content)
}

// UploadForm is Upload with any fields.
func (c Caller) UploadForm(fields map[string]string, content []byte) Response {
	t := c.server.T
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile("file", "Zeugnis.pdf")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.WithHeader("Content-Type", form.FormDataContentType()).Send(http.MethodPost, "/files", &body)
}
