package timeentry_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

// ruleCase assumes that it is 1 November 2027, February is submitted, and 14 January 09:00–10:00 is booked.
type ruleCase struct {
	api.TimeEntryInput
	Name            string
	ExpectedCode    string
	ExpectedMinutes int
	ExpectedMonth   string
}

func TestPutTimeEntry_AppliesRuleTable(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.org.SetNow(apitest.ParseBerlinTime("2027-11-01 12:00"))
	f.owner = f.org.SignIn(f.owner.Username, apitest.Password)
	f.submitMonth("2027-02")
	f.createMorningEntry()

	for _, rule := range apitest.LoadRuleCases[ruleCase](t, "time-entries") {
		t.Run(rule.Name, func(t *testing.T) {
			id := uuid.New()
			rule.ClientID = &f.client.ID
			defer f.owner.Delete(getPath(id))

			response := f.putEntry(id, rule.TimeEntryInput)

			assert.Equal(t, rule.ExpectedCode, response.GetProblemCode())
			if rule.ExpectedCode == "" {
				assert.Equal(t, rule.ExpectedMonth, apitest.Decode[api.TimeEntry](response).Month)
				assert.Equal(t, rule.ExpectedMinutes,
					apitest.QueryValue[int](f.org.Server, "SELECT worked_minutes FROM time_entries WHERE id = $1", id))
			}
		})
	}
}
