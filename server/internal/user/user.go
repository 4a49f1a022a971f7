// Package user reads the staff of an organisation.
package user

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/feature"
	"fallbuch/server/internal/feed"
	"fallbuch/server/internal/problem"
)

// Module syncs all users of the organisation.
var Module = feature.Module{SyncEntities: []feed.Entity{
	feed.NewEntity(api.EntityUser, "readable_users", ListByIDs, func(record api.User) uuid.UUID { return record.ID }),
}}

// Get returns a user of the actor's organisation, active or not.
func Get(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID) (api.User, error) {
	users, err := ListByIDs(ctx, q, actor, []uuid.UUID{id})
	if err != nil {
		return api.User{}, err
	}
	if len(users) == 0 {
		return api.User{}, problem.NotFound("user", id)
	}
	return users[0], nil
}

// ListByIDs returns the users among ids that belong to the actor's organisation.
func ListByIDs(ctx context.Context, q *queries.Queries, actor access.Actor, ids []uuid.UUID) ([]api.User, error) {
	rows, err := q.ListReadableUsers(ctx, actor.ID, ids)
	if err != nil {
		return nil, fmt.Errorf("list users: %w", err)
	}
	users := make([]api.User, len(rows))
	for index, row := range rows {
		if users[index], err = convertRow(row); err != nil {
			return nil, err
		}
	}
	return users, nil
}

func convertRow(row queries.ReadableUser) (api.User, error) {
	record := api.User{ID: row.ID, OrgID: row.OrgID, DisplayName: row.DisplayName, Role: api.Role(row.Role), Active: row.Active}
	if !row.ReadsEmployment {
		return record, nil
	}
	record.Employment = &api.Employment{
		Username:        row.Username,
		Email:           row.Email,
		WeeklyMinutes:   row.WeeklyMinutes,
		WorkingWeekdays: row.WorkingWeekdays,
		AnnualLeaveDays: row.AnnualLeaveDays,
	}
	if err := json.Unmarshal(row.LeaveCarryOver, &record.Employment.LeaveCarryOver); err != nil {
		return api.User{}, fmt.Errorf("decode leave_carry_over of user %s: %w", row.ID, err)
	}
	return record, nil
}
