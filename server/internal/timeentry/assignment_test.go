package timeentry_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
)

func TestPutTimeEntry_MarksAssignmentDoneOnStop(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildTimerInput("2027-01-14 12:00")
	input.AssignmentID = new(f.owner.CreateAssignment(f.client, "2027-01-14 12:00").ID)
	timer := f.createEntry(input)
	assert.Equal(t, api.AssignmentStatusScheduled, f.owner.GetAssignment(*input.AssignmentID).Status)

	f.stopTimer(timer, "2027-01-14 13:00").RequireSuccess()

	assert.Equal(t, api.AssignmentStatusDone, f.owner.GetAssignment(*input.AssignmentID).Status)
}

func TestPutTimeEntry_KeepsAssignmentScheduledAfterTravel(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildManualInput("2027-01-14 11:30", "2027-01-14 12:00")
	input.Activity, input.AssignmentID = new(api.ActivityTravel), new(f.owner.CreateAssignment(f.client, "2027-01-14 12:00").ID)

	f.createEntry(input)

	assert.Equal(t, api.AssignmentStatusScheduled, f.owner.GetAssignment(*input.AssignmentID).Status)
}

func TestPutTimeEntry_RejectsAssignmentOfOtherClient(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildTimerInput("2027-01-14 12:00")
	input.AssignmentID = new(f.owner.CreateAssignment(f.org.CreateClient(f.owner), "2027-01-14 12:00").ID)

	f.putEntry(uuid.New(), input).RequireProblem(http.StatusUnprocessableEntity, "assignment_mismatch")
}
