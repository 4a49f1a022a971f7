package task

import (
	"context"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

func getTask(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID) (api.Task, error) {
	row, err := q.GetReadableTask(ctx, actor.ID, id)
	if err != nil {
		return api.Task{}, problem.WrapLookup(err, "task", id)
	}
	return convertRow(row), nil
}

func listByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.Task, error) {
	rows, err := q.ListReadableTasks(ctx, actor.ID, ids)
	return api.MapSlice(rows, convertRow), err
}

func convertRow(row queries.ReadableTask) api.Task {
	return api.Task{
		ID:               row.ID,
		UserID:           row.UserID,
		Title:            row.Title,
		Note:             row.Note,
		DueAt:            row.DueAt,
		ClientID:         row.ClientID,
		Done:             row.DoneAt != nil,
		DoneAt:           row.DoneAt,
		AssignedBy:       row.AssignedBy,
		ForCoordinators:  row.ForCoordinators,
		VehicleBookingID: row.VehicleBookingID,
		Revision:         row.Revision,
	}
}
