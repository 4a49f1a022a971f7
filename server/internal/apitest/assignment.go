package apitest

import (
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
)

// NewAssignmentInput describes a one-hour home visit. start is Berlin time, as in "2027-01-18 09:00".
func NewAssignmentInput(client api.Client, start string) api.AssignmentInput {
	startTime := ParseBerlinTime(start)
	return api.AssignmentInput{ClientID: client.ID, Start: startTime, End: startTime.Add(time.Hour), Kind: "home_visit"}
}

// CreateAssignment adds the caller's own one-hour home visit. start is Berlin time.
func (c Caller) CreateAssignment(client api.Client, start string) api.Assignment {
	c.server.T.Helper()
	return Decode[api.Assignment](c.Put("/assignments/"+uuid.NewString(), NewAssignmentInput(client, start)))
}

// GetAssignment returns an assignment as the caller reads it.
func (c Caller) GetAssignment(id uuid.UUID) api.Assignment {
	c.server.T.Helper()
	return Decode[api.Assignment](c.Get("/assignments/" + id.String()))
}

// ListPool returns the first page of the caller's pool.
func (c Caller) ListPool() []api.Assignment {
	c.server.T.Helper()
	return Decode[api.AssignmentList](c.Get("/pool")).Items
}
