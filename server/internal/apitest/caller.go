package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	contract "fallbuch/server/api"
	"fallbuch/server/internal/api"
)

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Caller sends requests as one user, as the web platform, or anonymously.
type Caller struct {
	// ID is the user's id.
	ID           uuid.UUID
	Username     string
	RefreshToken string

	server    *Server
	sessionID uuid.UUID
	header    http.Header
}

// Response has been checked against the OpenAPI file.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Anonymous returns a caller without a token.
func (s *Server) Anonymous() Caller {
	return Caller{server: s, header: http.Header{}}
}

// WithHeader returns a caller that also sends a header.
func (c Caller) WithHeader(name, value string) Caller {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithServer returns a caller that sends to another instance.
func (c Caller) WithServer(server *Server) Caller {
	c.server = server
	return c
}

// Get sends a GET request.
func (c Caller) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Put sends a PUT request with body as JSON.
func (c Caller) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Post sends a POST request with body as JSON, or without a body if it is nil.
func (c Caller) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Delete sends a DELETE request.
func (c Caller) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or unchanged if it is an io.Reader.
func (c Caller) Send(method, path string, body any) Response {
	t := c.server.T
	t.Helper()
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, reader)
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.sessionID != uuid.Nil {
		// A new token for each request keeps the caller signed in when the clock moves.
		token, err := c.server.App.Auth.IssueAccessToken(c.sessionID)
		require.NoError(t, err)
		request.Header.Set("Authorization", "Bearer "+token)
	}

	received, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	response := Response{Status: received.StatusCode, Header: received.Header, t: t}
	response.Body, err = io.ReadAll(received.Body)
	require.NoError(t, err)
	validateResponse(t, request, response)
	return response
}

func validateResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	require.NoError(t, err, "%s %s is not in the OpenAPI file", request.Method, request.URL.Path)
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(response.Header.Get("Content-Type"), "json")},
	}))
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireProblem fails the test unless the response is this refusal.
func (r Response) RequireProblem(expectedStatus int, expectedCode string) api.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	var actual api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code, actual.Detail)
	return actual
}

// Decode requires success and returns the JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
