package statement

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/jobs"
	"fallbuch/server/internal/mail"
	"fallbuch/server/internal/yearmonth"
)

// Reminders go out between these local hours, so that no phone rings at midnight on the 1st.
const (
	firstReminderHour = 8
	lastReminderHour  = 18
)

// Each body takes the month, the organisation's code and the checkpoint.
var checkpointMailsByLanguage = map[string]mail.Message{
	"de": {
		Subject: "Fallbuch: Prüfpunkt zum Monatsabschluss %s",
		Body: "Der Monat %[1]s wurde für eine oder mehrere Personen abgeschlossen.\n\nPrüfpunkt: %[3]s\n\n" +
			"Bitte bewahren Sie diese E-Mail auf. Mit dem Prüfpunkt lässt sich später nachweisen, dass bis hierher " +
			"nichts geändert oder entfernt wurde:\n\nfallbuch verify-audit --organisation %[2]s --checkpoint %[3]s\n",
	},
	"en": {
		Subject: "Fallbuch: checkpoint for %s",
		Body: "Statements for %[1]s have been locked.\n\nCheckpoint: %[3]s\n\n" +
			"Please keep this email. The checkpoint proves later that nothing up to this point has been changed " +
			"or removed:\n\nfallbuch verify-audit --organisation %[2]s --checkpoint %[3]s\n",
	},
}

type checkpointMailArgs struct {
	OrgID      uuid.UUID `json:"orgId"`
	ManagerID  uuid.UUID `json:"managerId"`
	Month      string    `json:"month"`
	Checkpoint string    `json:"checkpoint"`
}

func (checkpointMailArgs) Kind() string { return "send_checkpoint_mail" }

// enqueueCheckpointMails adds one job per manager, so that one failed delivery repeats no other.
func enqueueCheckpointMails(ctx context.Context, tx *database.Tx, month yearmonth.Month) error {
	checkpoint, err := audit.GetCheckpoint(ctx, tx.Queries, tx.Actor.OrgID)
	if err != nil {
		return err
	}
	managerIDs, err := tx.ListStatementMailRecipientIDs(ctx, tx.Actor.OrgID)
	if err != nil {
		return fmt.Errorf("list managers: %w", err)
	}
	for _, managerID := range managerIDs {
		args := checkpointMailArgs{OrgID: tx.Actor.OrgID, ManagerID: managerID, Month: month.String(), Checkpoint: checkpoint.String()}
		if err := tx.Enqueue(ctx, args); err != nil {
			return err
		}
	}
	return nil
}

func sendCheckpointMail(ctx context.Context, registry *jobs.Registry, args checkpointMailArgs) error {
	manager, err := registry.Store.Queries.GetUser(ctx, args.OrgID, args.ManagerID)
	if err != nil {
		return fmt.Errorf("get user %s: %w", args.ManagerID, err)
	}
	if manager.Email == nil {
		return nil
	}
	organisation, err := registry.Store.Queries.GetOrganisation(ctx, args.OrgID)
	if err != nil {
		return fmt.Errorf("get organisation %s: %w", args.OrgID, err)
	}
	template := checkpointMailsByLanguage[manager.Language]
	return registry.SendMail(ctx, mail.Message{
		To:      *manager.Email,
		Subject: fmt.Sprintf(template.Subject, args.Month),
		Body:    fmt.Sprintf(template.Body, args.Month, organisation.Code, args.Checkpoint),
	})
}

// remindOfOpenStatements alerts, once, each user who has entries in the previous month and never submitted it.
func remindOfOpenStatements(ctx context.Context, store *database.Store, actor access.Actor) error {
	if hour := store.Now().In(actor.Location).Hour(); hour < firstReminderHour || hour > lastReminderHour {
		return nil
	}
	month := yearmonth.FromDay(actor.GetDay(store.Now())).Add(-1)
	// Most runs find nobody, and then take no write lock.
	if userIDs, err := store.Queries.ListUsersDueForStatement(ctx, month.String(), actor.OrgID); err != nil || len(userIDs) == 0 {
		return err
	}
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		userIDs, err := tx.ListUsersDueForStatement(ctx, month.String(), actor.OrgID)
		if err != nil {
			return fmt.Errorf("list users with an open statement for %s: %w", month, err)
		}
		for _, userID := range userIDs {
			record, err := saveStatement(ctx, tx, newOpenStatement(userID, month), "create")
			if err != nil {
				return err
			}
			if err := alert.Send(ctx, tx, api.AlertKindStatementDue, api.EntityMonthStatement, record.ID, userID); err != nil {
				return err
			}
		}
		return nil
	})
}
