package httpapi

import (
	"log/slog"
	"mime"
	"net/http"
	"strings"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/download"
)

// downloadResponse answers the operations that return a generated file.
type downloadResponse struct {
	file   download.File
	logger *slog.Logger
}

func (s *Server) newDownloadResponse(file download.File) downloadResponse {
	return downloadResponse{file: file, logger: s.Logger}
}

func (r downloadResponse) VisitExportTimeEntriesResponse(w http.ResponseWriter) error {
	return r.write(w)
}

func (r downloadResponse) VisitGetServiceRecordResponse(w http.ResponseWriter) error {
	return r.write(w)
}

func (r downloadResponse) VisitExportServiceRecordsResponse(w http.ResponseWriter) error {
	return r.write(w)
}

func (r downloadResponse) write(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", r.file.ContentType)
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.file.Name}))
	if err := r.file.Write(w); err != nil {
		r.logger.Warn("download aborted", "error", err)
		// The status has been sent. Only a broken connection tells the caller that the file is incomplete.
		panic(http.ErrAbortHandler)
	}
	return nil
}

func acceptsMediaType(accept *string, mediaType string) bool {
	return strings.Contains(strings.ToLower(api.GetValueOr(accept, "")), mediaType)
}
