package task

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
)

var damageTitleFormatsByLanguage = map[string]string{
	"de": "Schaden prüfen: %s · %s",
	"en": "Check damage: %s · %s",
}

// CreateForDamage adds one task that all coordinators share, due now, and alerts them.
func CreateForDamage(ctx context.Context, tx *database.Tx, vehicle api.Vehicle, bookingID uuid.UUID, damageNote string) error {
	assignee, err := tx.GetDamageTaskAssignee(ctx, tx.Actor.OrgID, tx.Actor.ID)
	if err != nil {
		return fmt.Errorf("get assignee for the damage of vehicle booking %s: %w", bookingID, err)
	}
	id := uuid.New()
	_, err = tx.InsertTask(ctx, queries.InsertTaskParams{
		ID: id, OrgID: tx.Actor.OrgID, UserID: assignee.ID, ForCoordinators: true, VehicleBookingID: &bookingID,
		Title: fmt.Sprintf(damageTitleFormatsByLanguage[assignee.Language], vehicle.Label, vehicle.Plate),
		Note:  &damageNote, DueAt: &tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create task for the damage of vehicle booking %s: %w", bookingID, err)
	}
	return alert.SendToCoordinators(ctx, tx, api.AlertKindTaskAssigned, api.EntityTask, id)
}
