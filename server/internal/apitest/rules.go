package apitest

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
)

// LoadRuleCases reads testdata/rules/<name>.json, a list of cases that the app's tests read too.
func LoadRuleCases[Case any](t testing.TB, name string) []Case {
	t.Helper()
	encoded, err := os.ReadFile("../../testdata/rules/" + name + ".json")
	require.NoError(t, err)
	var cases []Case
	require.NoError(t, json.Unmarshal(encoded, &cases))
	require.NotEmpty(t, cases)
	return cases
}

// GetProblemCode returns the code of a refusal, or "" for a success.
func (r Response) GetProblemCode() string {
	r.t.Helper()
	if r.Status < http.StatusMultipleChoices {
		return ""
	}
	var refusal api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &refusal))
	return refusal.Code
}
