package httpapi

import (
	"bytes"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	contract "fallbuch/server/api"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/problem"
)

const (
	maxBodyBytes            = 1 << 20
	bodyReadTimeout         = 60 * time.Second
	maxIdempotencyKeyLength = 100
	minYear                 = 1900
	maxYear                 = 2199
)

// routesByPattern is keyed by http.Request.Pattern, such as "PUT /tasks/{id}".
type routesByPattern map[string]*routers.Route

func init() {
	openapi3.DefineStringFormatValidator("date", newTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", newTimeValidator(time.RFC3339))
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		if value, err := time.Parse(layout, text); err != nil || value.Year() < minYear || value.Year() > maxYear {
			return fmt.Errorf("expected RFC 3339 with a year from %d to %d", minYear, maxYear)
		}
		return nil
	})
}

func loadRoutes() (routesByPattern, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	routes := routesByPattern{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+path] = &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return routes, nil
}

// validateRequests checks parameters and JSON bodies against the OpenAPI file and passes the
// idempotency key on. A multipart body is left for its handler to stream.
func (s *Server) validateRequests(routes routesByPattern) api.MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return s.handleErrors(func(w http.ResponseWriter, r *http.Request) error {
			route := routes[r.Pattern]
			var body []byte
			if hasJSONBody(route) {
				var err error
				if body, err = bufferBody(w, r); err != nil {
					return err
				}
			}
			if err := validateRequest(r, route); err != nil {
				return err
			}
			if key := r.Header.Get("Idempotency-Key"); key != "" && r.Method != http.MethodGet {
				if len(key) > maxIdempotencyKeyLength {
					return problem.Invalid("invalid_request", "Idempotency-Key must have at most %d characters", maxIdempotencyKeyLength)
				}
				r = r.WithContext(database.WithIdempotencyKey(r.Context(), key, s.hashRequest(r, body)))
			}
			next.ServeHTTP(w, r)
			return nil
		})
	}
}

// hashRequest is keyed because the hash is stored and a body can hold a password.
func (s *Server) hashRequest(r *http.Request, body []byte) []byte {
	digest := hmac.New(sha256.New, []byte(s.Config.FileEncryptionKey.Identity.String()))
	digest.Write([]byte(r.Method + " " + r.URL.RequestURI() + "\n"))
	digest.Write(body)
	return digest.Sum(nil)
}

func hasJSONBody(route *routers.Route) bool {
	body := route.Operation.RequestBody
	return body != nil && body.Value.Content["application/json"] != nil
}

func bufferBody(w http.ResponseWriter, r *http.Request) ([]byte, error) {
	controller := http.NewResponseController(w)
	if err := controller.SetReadDeadline(time.Now().Add(bodyReadTimeout)); err != nil {
		return nil, fmt.Errorf("set read deadline: %w", err)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBodyBytes))
	if err != nil {
		return nil, fmt.Errorf("read body: %w", err)
	}
	if !utf8.Valid(body) {
		return nil, problem.Invalid("invalid_request", "the body must be UTF-8")
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	return body, controller.SetReadDeadline(time.Time{})
}

func validateRequest(r *http.Request, route *routers.Route) error {
	pathParameters := map[string]string{}
	for _, parameter := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		pathParameters[parameter.Value.Name] = r.PathValue(parameter.Value.Name)
	}
	// ValidateRequest would buffer an upload while it checks `security`, so its parts are called singly.
	input := &openapi3filter.RequestValidationInput{
		Request: r, Route: route, PathParams: pathParameters,
		Options: &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, parameter := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
			return describeValidationError(parameter.Value.Name, err)
		}
	}
	if hasJSONBody(route) {
		if err := openapi3filter.ValidateRequestBody(r.Context(), input, route.Operation.RequestBody.Value); err != nil {
			return describeValidationError("body", err)
		}
	}
	return nil
}

// describeValidationError names the field and the rule, without the value.
func describeValidationError(location string, err error) error {
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return problem.Invalid("invalid_request", "%.300s", err)
	}
	path := strings.Join(append([]string{location}, schemaError.JSONPointer()...), ".")
	return problem.Invalid("invalid_request", "%.100s: %.300s", path, schemaError.Reason)
}
