package assignment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
)

// ListCandidates ranks the active users for an assignment: free before busy before absent, then
// those who know the client, then caseworkers, then those with the least planned time that week.
func ListCandidates(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) (api.CandidateList, error) {
	record, err := Get(ctx, store.Queries, actor, id)
	if err != nil {
		return api.CandidateList{}, err
	}
	if err := actor.RequireCoordinator(); err != nil {
		return api.CandidateList{}, err
	}
	day := actor.GetDay(record.Start)
	monday := day.AddDate(0, 0, -(int(day.Weekday())+6)%7)
	rows, err := store.Queries.ListAssignmentCandidates(ctx, actor.GetDayStart(monday), actor.GetDayStart(monday.AddDate(0, 0, 7)), id)
	if err != nil {
		return api.CandidateList{}, fmt.Errorf("list candidates for assignment %s: %w", id, err)
	}
	return api.CandidateList{Items: api.MapSlice(rows, convertCandidate)}, nil
}

func convertCandidate(row queries.ListAssignmentCandidatesRow) api.Candidate {
	candidate := api.Candidate{
		UserID: row.ID, DisplayName: row.DisplayName, Availability: api.CandidateAvailabilityFree,
		KnowsClient: row.KnowsClient, PlannedMinutes: row.PlannedMinutes,
	}
	if row.IsAbsent {
		candidate.Availability = api.CandidateAvailabilityAbsent
	} else if row.IsBusy {
		candidate.Availability = api.CandidateAvailabilityBusy
	}
	return candidate
}
