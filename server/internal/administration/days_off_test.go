package administration_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestReplaceDaysOff_KeepsOtherYears(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	actor, err := administration.GetActorByCode(t.Context(), org.Store, org.Code)
	require.NoError(t, err)

	for _, day := range api.MapSlice([]string{"2026-12-24", "2027-12-24", "2027-12-31"}, apitest.ParseDate) {
		require.NoError(t, administration.ReplaceDaysOff(t.Context(), org.Store, actor, day.Year(), []api.Date{day}))
	}

	assert.Equal(t, "{2026-12-24,2027-12-31}", apitest.QueryValue[string](org.Server, "SELECT extra_days_off::text FROM organisations"))
}
