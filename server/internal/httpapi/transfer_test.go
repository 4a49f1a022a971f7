package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/httpapi"
)

func TestLimitTransferInactivity_AbortsStalledUpload(t *testing.T) {
	t.Parallel()
	stalledBody, bodyWriter := io.Pipe()
	readErrors := make(chan error, 1)
	mux := http.NewServeMux()
	mux.Handle("POST /files", httpapi.LimitTransferInactivity(time.Millisecond)(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		_, err := io.ReadAll(r.Body)
		readErrors <- err
		assert.NoError(t, bodyWriter.Close())
	})))
	server := httptest.NewServer(mux)
	defer server.Close()

	if response, err := server.Client().Post(server.URL+"/files", "multipart/form-data", stalledBody); err == nil {
		require.NoError(t, response.Body.Close())
	}

	assert.ErrorIs(t, <-readErrors, os.ErrDeadlineExceeded)
}
