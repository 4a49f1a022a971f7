package httpapi

import (
	"errors"
	"io"
	"net/http"
	"time"
)

// TransferInactivityTimeout is the timeout of LimitTransferInactivity outside tests.
const TransferInactivityTimeout = 15 * time.Second

// LimitTransferInactivity aborts an upload or download that moves no data for timeout. The total
// time is unlimited, so that a large file also arrives over a slow connection.
func LimitTransferInactivity(timeout time.Duration) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			controller := http.NewResponseController(w)
			switch r.Pattern {
			case "POST /files":
				r.Body = deadlineReader{ReadCloser: r.Body, controller: controller, timeout: timeout}
			case "GET /files/{id}":
				w = deadlineWriter{ResponseWriter: w, controller: controller, timeout: timeout}
			}
			next.ServeHTTP(w, r)
		})
	}
}

type deadlineReader struct {
	io.ReadCloser
	controller *http.ResponseController
	timeout    time.Duration
}

func (r deadlineReader) Read(buffer []byte) (int, error) {
	if err := r.controller.SetReadDeadline(time.Now().Add(r.timeout)); err != nil {
		return 0, err
	}
	byteCount, err := r.ReadCloser.Read(buffer)
	if errors.Is(err, io.EOF) {
		// After the body, an expiring read deadline would cancel the request's context.
		_ = r.controller.SetReadDeadline(time.Time{})
	}
	return byteCount, err
}

type deadlineWriter struct {
	http.ResponseWriter
	controller *http.ResponseController
	timeout    time.Duration
}

func (w deadlineWriter) Write(buffer []byte) (int, error) {
	if err := w.controller.SetWriteDeadline(time.Now().Add(w.timeout)); err != nil {
		return 0, err
	}
	return w.ResponseWriter.Write(buffer)
}
