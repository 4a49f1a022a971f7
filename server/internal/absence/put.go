package absence

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/assignment"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// Put reports a new absence or changes one.
func Put(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.AbsenceInput) (api.Absence, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Absence, error) {
		stored, err := tx.GetReadableAbsence(ctx, actor.ID, id)
		switch {
		case database.IsNoRows(err):
			err = createAbsence(ctx, tx, id, input)
		case err == nil:
			err = updateAbsence(ctx, tx, convertRow(stored), input)
		}
		if err != nil {
			return api.Absence{}, fmt.Errorf("put absence %s: %w", id, err)
		}
		return Get(ctx, tx.Queries, actor, id)
	})
}

func createAbsence(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.AbsenceInput) error {
	ownerID := api.GetValueOr(input.UserID, tx.Actor.ID)
	record := applyInput(api.Absence{ID: id, UserID: ownerID, Status: api.AbsenceStatusRequested}, input)
	if record.Kind == api.AbsenceKindSick {
		record.Status = api.AbsenceStatusApproved
	}
	if err := checkOwner(ctx, tx, record); err != nil {
		return err
	}
	if err := checkRecord(ctx, tx, record); err != nil {
		return err
	}
	covered := getRange(record, tx.Actor.Location)
	insertedCount, err := tx.InsertAbsence(ctx, queries.InsertAbsenceParams{
		ID: id, OrgID: tx.Actor.OrgID, UserID: ownerID, Kind: string(record.Kind), Status: string(record.Status),
		StartDate: record.StartDate.Time, EndDate: record.EndDate.Time, HalfDayPeriod: (*string)(record.HalfDayPeriod),
		StartAt: covered.start, EndAt: covered.end,
		Note: record.Note, CoverRecipientID: record.CoverRecipientID, HandoverNote: record.HandoverNote,
	})
	if err != nil {
		return err
	}
	if insertedCount == 0 {
		return problem.NotFound("absence", id)
	}
	if err := applyDates(ctx, tx, record); err != nil {
		return err
	}
	return audit.Append(ctx, tx, api.EntityAbsence, id, "create")
}

func updateAbsence(ctx context.Context, tx *database.Tx, stored api.Absence, input api.AbsenceInput) error {
	record := applyInput(stored, input)
	if reflect.DeepEqual(record, stored) {
		return nil
	}
	if err := problem.CheckRevision(input.Revision, stored.Revision); err != nil {
		return err
	}
	if err := checkRecord(ctx, tx, record); err != nil {
		return err
	}
	if err := checkChange(ctx, tx, stored, record); err != nil {
		return err
	}
	covered := getRange(record, tx.Actor.Location)
	err := tx.UpdateAbsence(ctx, queries.UpdateAbsenceParams{
		ID: record.ID, Kind: string(record.Kind),
		StartDate: record.StartDate.Time, EndDate: record.EndDate.Time, HalfDayPeriod: (*string)(record.HalfDayPeriod),
		StartAt: covered.start, EndAt: covered.end,
		Note: record.Note, CoverRecipientID: record.CoverRecipientID, HandoverNote: record.HandoverNote,
	})
	if err != nil {
		return err
	}
	if covered != getRange(stored, tx.Actor.Location) {
		if err := applyDates(ctx, tx, record); err != nil {
			return err
		}
	}
	return audit.Append(ctx, tx, api.EntityAbsence, record.ID, "update")
}

func applyInput(record api.Absence, input api.AbsenceInput) api.Absence {
	record.Kind, record.StartDate, record.EndDate = input.Kind, input.StartDate, input.EndDate
	record.Note, record.CoverRecipientID, record.HandoverNote = input.Note, input.CoverRecipientID, input.HandoverNote
	record.HalfDay, record.HalfDayPeriod = api.GetValueOr(input.HalfDay, input.HalfDayPeriod != nil), nil
	if record.HalfDay {
		record.HalfDayPeriod = new(api.GetValueOr(input.HalfDayPeriod, api.HalfDayPeriodMorning))
	}
	return record
}

// applyDates follows a change of an absence's dates or status. It brings the pool in line, and
// leaves the coordinators one alert if the absence needs a decision or is a sick report. Both
// share one kind of alert, so that a notification does not reveal sickness.
func applyDates(ctx context.Context, tx *database.Tx, record api.Absence) error {
	if err := assignment.ReturnForAbsence(ctx, tx, record.ID); err != nil {
		return err
	}
	if err := assignment.PoolForAbsence(ctx, tx, record.ID); err != nil {
		return err
	}
	if err := alert.Withdraw(ctx, tx, api.AlertKindAbsenceRequested, record.ID); err != nil {
		return err
	}
	if record.Status == api.AbsenceStatusRequested || (record.Kind == api.AbsenceKindSick && isActive(record)) {
		return alert.SendToCoordinators(ctx, tx, api.AlertKindAbsenceRequested, api.EntityAbsence, record.ID)
	}
	return nil
}
