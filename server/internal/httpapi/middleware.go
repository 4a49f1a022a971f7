package httpapi

import (
	"net/http"

	"github.com/felixge/httpsnoop"
)

// logRequests logs the route pattern, never the URL, which can hold a socket token.
func (s *Server) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		metrics := httpsnoop.CaptureMetrics(next, w, r)
		s.Logger.InfoContext(r.Context(), "request",
			"route", r.Pattern, "status", metrics.Code, "durationMs", metrics.Duration.Milliseconds())
	})
}

// allowBrowsers lets a web platform call from any origin. That is safe because only bearer
// tokens authenticate, which a browser never adds by itself.
func allowBrowsers(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Cache-Control", "no-store")
		header.Set("X-Content-Type-Options", "nosniff")
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Expose-Headers", "Content-Disposition")
		if r.Method != http.MethodOptions {
			next.ServeHTTP(w, r)
			return
		}
		header.Set("Access-Control-Allow-Methods", "GET, POST, PUT, DELETE")
		header.Set("Access-Control-Allow-Headers", "Authorization, Content-Type, Idempotency-Key")
		header.Set("Access-Control-Max-Age", "7200")
		w.WriteHeader(http.StatusNoContent)
	})
}
