package statement_test

import (
	"bytes"
	"fmt"
	"math/rand/v2"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestExportCSV_ConvertsTheTotalToHoursOnce(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	for _, start := range []string{"2027-03-10 09:00", "2027-03-11 09:00", "2027-03-12 09:00"} {
		b.CreateEntry(start, 50)
	}

	total := b.Manager.GetCSV("/time-entry-exports/2027-03")[3]

	assert.Equal(t, "150", total["Dauer (Min.)"])
	assert.Equal(t, "2,50", total["Dauer (Std.)"])
}

func TestExportCSV_KeepsUmlautAndWritesNoFormula(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.UpdateUser(b.Worker, func(input *api.UserInput) { input.DisplayName = "Müller" })
	b.CreateEntry("2027-03-10 09:00", 50, func(input *api.TimeEntryInput) { input.Note = new("=1+1") })

	row := b.Manager.GetCSV("/time-entry-exports/2027-03")[0]

	assert.Equal(t, "Müller", row["Fachkraft"])
	assert.Equal(t, "'=1+1", row["Notiz"])
	assert.Contains(t, b.ListAuditActions(b.ID), "export_time_entries")
}

func TestExportCSV_ShowsOnlyFileNumberOfLostClient(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateQuota()
	b.CreateEntry("2027-03-10 09:00", 50)
	b.UpdateClient(b.Client)

	row := b.Worker.GetCSV("/time-entry-exports/2027-03?userId=" + b.Worker.ID.String())[0]

	assert.Equal(t, b.Client.FileNumber, row["Aktenzeichen"])
	assert.NotContains(t, fmt.Sprint(row), b.Client.LastName)
	assert.NotContains(t, fmt.Sprint(row), "Jugendamt")
}

type totals struct{ worked, billable int }

// createRandomEntries fills the six days around a clock change, with one entry from 01:00 across each night's change hour.
func createRandomEntries(b apitest.Billing, random *rand.Rand, changeDay string, roundingMinutes int) map[string]totals {
	expectedByMonth := map[string]totals{}
	for dayOffset := -1; dayOffset <= 4; dayOffset++ {
		day := apitest.ParseDate(changeDay).AddDate(0, 0, dayOffset)
		for _, startTime := range []string{" 01:00", " 14:07"} {
			workedMinutes, breakMinutes := 1+random.IntN(300), random.IntN(30)
			activity := []api.Activity{api.ActivityDirectContact, api.ActivityTravel}[random.IntN(2)]
			b.CreateEntry(day.Format(time.DateOnly)+startTime, workedMinutes+breakMinutes, func(input *api.TimeEntryInput) {
				input.BreakMin, input.Activity = &breakMinutes, &activity
			})
			expected := expectedByMonth[day.Format("2006-01")]
			expected.worked += workedMinutes
			if activity == api.ActivityDirectContact {
				expected.billable += (workedMinutes + roundingMinutes - 1) / roundingMinutes * roundingMinutes
			}
			expectedByMonth[day.Format("2006-01")] = expected
		}
	}
	return expectedByMonth
}

// readSheetTotals requires that the last row is the sum of the others, and returns it.
func readSheetTotals(t *testing.T, rows []map[string]string) totals {
	t.Helper()
	values := api.MapSlice(rows, func(row map[string]string) totals {
		worked, workedErr := strconv.Atoi(row["Dauer (Min.)"])
		billable, billableErr := strconv.Atoi(row["Abrechenbar (Min.)"])
		require.NoError(t, workedErr)
		require.NoError(t, billableErr)
		return totals{worked, billable}
	})
	var sum totals
	for _, value := range values[:len(values)-1] {
		sum = totals{sum.worked + value.worked, sum.billable + value.billable}
	}
	require.Equal(t, sum, values[len(values)-1])
	return sum
}

func assertAllFormatsAgree(t *testing.T, b apitest.Billing, month string, expected totals) {
	t.Helper()
	statement, record := b.GetStatement(month), b.GetServiceRecord(month)
	assert.Equal(t, expected, totals{statement.TotalMinutes, statement.BillableMinutes}, "statement")
	assert.Equal(t, expected.worked, b.SubmitMonth(month).TotalMinutes, "submitted statement")
	assert.Equal(t, expected, totals{record.WorkedMinutes, record.BillableMinutes}, "service record")
	assert.Equal(t, expected, readSheetTotals(t, b.Manager.GetCSV(b.GetServiceRecordPath(month))), "service record CSV")
	assert.Equal(t, expected, readSheetTotals(t, b.Manager.GetCSV("/time-entry-exports/"+month)), "CSV")

	workbook, err := excelize.OpenReader(bytes.NewReader(b.Manager.Get("/time-entry-exports/" + month).Body))
	require.NoError(t, err)
	require.Len(t, workbook.GetSheetList(), 3)
	for _, name := range workbook.GetSheetList() {
		rows, err := workbook.GetRows(name)
		require.NoError(t, err)
		assert.Equal(t, expected, readSheetTotals(t, apitest.MapRowsByTitle(rows)), "XLSX tab %s", name)
	}
}

func TestTotals_EqualTheSumOfEntriesInEveryFormatAcrossClockChanges(t *testing.T) {
	t.Parallel()
	for seed, period := range []api.QuotaPeriod{api.QuotaPeriodWeek, api.QuotaPeriodMonth, api.QuotaPeriodTotal} {
		t.Run(string(period), func(t *testing.T) {
			t.Parallel()
			random := rand.New(rand.NewPCG(uint64(seed), 2027))
			b := apitest.NewBilling(t)
			roundingMinutes := 1 + random.IntN(30)
			b.CreateQuota(func(input *api.ServiceQuotaInput) {
				input.QuotaPeriod, input.RoundingMinutes = period, &roundingMinutes
			})

			for _, changeDay := range []string{"2027-03-28", "2027-10-31"} {
				b.SetNow(apitest.ParseDate(changeDay).AddDate(0, 0, 5))
				b.Worker, b.Manager = b.SignIn(b.Worker.Username, apitest.Password), b.SignIn(b.Manager.Username, apitest.Password)
				for month, expected := range createRandomEntries(b, random, changeDay, roundingMinutes) {
					assertAllFormatsAgree(t, b, month, expected)
				}
			}
		})
	}
}
