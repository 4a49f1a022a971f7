// Package staff tells coordinators who is working right now.
package staff

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/holiday"
	"fallbuch/server/internal/organisation"
	"fallbuch/server/internal/paging"
)

// Situation holds the facts that decide a user's status.
type Situation struct {
	IsAbsent             bool
	HasRunningTimer      bool
	HasCurrentAssignment bool
	IsWorkingDay         bool
}

// GetStatus ranks an absence above an assignment, and an assignment above a day off.
func GetStatus(situation Situation) api.StaffStatus {
	switch {
	case situation.IsAbsent:
		return api.StaffStatusAbsent
	case situation.HasRunningTimer || situation.HasCurrentAssignment:
		return api.StaffStatusOnAssignment
	case situation.IsWorkingDay:
		return api.StaffStatusWorking
	default:
		return api.StaffStatusOff
	}
}

// List returns one page of the active users. It answers 403 for a caseworker.
func List(ctx context.Context, store *database.Store, actor access.Actor, params api.ListStaffParams) (api.StaffList, error) {
	if err := actor.RequireCoordinator(); err != nil {
		return api.StaffList{}, err
	}
	afterID, err := paging.DecodeCursor(params.Cursor, uuid.Nil)
	if err != nil {
		return api.StaffList{}, err
	}
	settings, err := organisation.Get(ctx, store.Queries, actor)
	if err != nil {
		return api.StaffList{}, err
	}
	now, limit := store.Now(), paging.GetLimit(params.Limit)
	today := actor.GetDay(now)
	rows, err := store.Queries.PageStaff(ctx, queries.PageStaffParams{
		OrgID: actor.OrgID, Now: now, Month: today.Format("2006-01"), AfterID: afterID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.StaffList{}, fmt.Errorf("list staff of organisation %s: %w", actor.OrgID, err)
	}
	rows, nextCursor, err := paging.TruncatePage(rows, limit, func(row queries.PageStaffRow) uuid.UUID { return row.ID })

	calendar := holiday.NewCalendar(settings.FederalState, settings.ExtraDaysOff, today.Year())
	members := api.MapSlice(rows, func(row queries.PageStaffRow) api.StaffMember {
		return api.StaffMember{
			UserID:          row.ID,
			DisplayName:     row.DisplayName,
			Role:            api.Role(row.Role),
			HasRunningTimer: row.HasRunningTimer,
			MonthMinutes:    row.MonthMinutes,
			Status: GetStatus(Situation{
				IsAbsent:             row.IsAbsent,
				HasRunningTimer:      row.HasRunningTimer,
				HasCurrentAssignment: row.HasCurrentAssignment,
				IsWorkingDay:         calendar.IsWorkingDay(today, row.WorkingWeekdays),
			}),
		}
	})
	return api.StaffList{Items: members, NextCursor: nextCursor}, err
}
