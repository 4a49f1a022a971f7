package timeentry_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestPutTimeEntry_RejectsSecondTimer(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	running := f.createEntry(f.buildTimerInput("2027-01-14 11:00"))

	response := f.putEntry(uuid.New(), f.buildTimerInput("2027-01-14 12:00"))

	assert.Equal(t, &running.ID, response.RequireProblem(http.StatusConflict, "timer_already_running").ConflictingID)
}

func TestPutTimeEntry_StartsTimerAtEndOfStoppedTimer(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	first := f.createEntry(f.buildTimerInput("2027-01-14 11:00"))
	f.stopTimer(first, "2027-01-14 12:00").RequireSuccess()

	f.putEntry(uuid.New(), f.buildTimerInput("2027-01-14 12:00")).RequireSuccess()
}

func TestPutTimeEntry_RejectsStopAcrossLaterEntry(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	timer := f.createEntry(f.buildTimerInput("2027-01-14 08:00"))
	f.createMorningEntry()

	f.stopTimer(timer, "2027-01-14 12:00").RequireProblem(http.StatusConflict, "time_entry_overlap")
	f.stopTimer(timer, "2027-01-14 09:00").RequireSuccess()
}

func TestPutTimeEntry_PausesTimerInsideLaterEntry(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	timer := f.createEntry(f.buildTimerInput("2027-01-14 09:30"))
	f.createMorningEntry()
	input := buildUpdate(timer)
	input.PausedAt = new(timer.Start.Add(100 * time.Second))

	actual := apitest.Decode[api.TimeEntry](f.putEntry(timer.ID, input))

	assert.Equal(t, input.PausedAt, actual.PausedAt)
}

func TestPutTimeEntry_RejectsRestartOfStoppedTimer(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	timer := f.createEntry(f.buildTimerInput("2027-01-14 09:00"))
	input := buildUpdate(apitest.Decode[api.TimeEntry](f.stopTimer(timer, "2027-01-14 10:00")))
	input.End = nil

	f.putEntry(timer.ID, input).RequireProblem(http.StatusUnprocessableEntity, "invalid_time_range")
}

func TestPutTimeEntry_StopsSplitTimerAfterLosingClient(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	timer := f.createEntry(f.buildTimerInput("2027-01-13 22:30"))
	f.org.UpdateClient(f.client)
	secondPart := f.buildTimerInput("2027-01-14 00:00")
	secondPart.End = new(apitest.ParseBerlinTime("2027-01-14 01:15"))

	f.putEntry(uuid.New(), secondPart).RequireProblem(http.StatusNotFound, "not_found")
	f.stopTimer(timer, "2027-01-14 00:00").RequireSuccess()
	f.putEntry(uuid.New(), secondPart).RequireSuccess()
}
