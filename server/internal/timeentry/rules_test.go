package timeentry_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// ruleTable is shared with the app, which applies the same rules offline.
type ruleTable struct {
	Now           time.Time
	ClosedMonth   string
	ExistingEntry api.TimeEntryInput
	Cases         []struct {
		api.TimeEntryInput
		Name            string
		ExpectedCode    string
		ExpectedMinutes int
		ExpectedMonth   string
	}
}

func TestPutTimeEntry_AppliesRuleTable(t *testing.T) {
	t.Parallel()
	encoded, err := os.ReadFile("../../testdata/rules/time-entries.json")
	require.NoError(t, err)
	var table ruleTable
	require.NoError(t, json.Unmarshal(encoded, &table))
	f := createFixture(t)
	f.org.SetNow(table.Now)
	f.owner = f.org.SignIn(f.owner.Username, apitest.Password)
	f.submitMonth(table.ClosedMonth)
	table.ExistingEntry.ClientID, table.ExistingEntry.Source = &f.client.ID, api.TimeEntrySourceManual
	f.createEntry(table.ExistingEntry)

	for _, rule := range table.Cases {
		t.Run(rule.Name, func(t *testing.T) {
			id := uuid.New()
			rule.ClientID = &f.client.ID
			defer f.owner.Delete(getPath(id))

			response := f.putEntry(id, rule.TimeEntryInput)

			var actual struct{ Code, Month string }
			require.NoError(t, json.Unmarshal(response.Body, &actual))
			assert.Equal(t, rule.ExpectedCode, actual.Code)
			assert.Equal(t, rule.ExpectedMonth, actual.Month)
			assert.Equal(t, rule.ExpectedMinutes, apitest.QueryValue[int](f.org.Server,
				"SELECT coalesce(sum(worked_minutes), 0) FROM time_entries WHERE id = $1", id))
		})
	}
}
