package quota

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// Put creates or replaces a quota.
func Put(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.ServiceQuotaInput) (api.ServiceQuota, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.ServiceQuota, error) {
		if err := Save(ctx, tx, id, input); err != nil {
			return api.ServiceQuota{}, err
		}
		records, err := listByIDs(ctx, tx.Queries, actor, []uuid.UUID{id})
		if err != nil {
			return api.ServiceQuota{}, err
		}
		return records[0], nil
	})
}

// Save is Put inside a transaction.
func Save(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.ServiceQuotaInput) error {
	next, err := parseInput(tx.Actor, id, input)
	if err != nil {
		return err
	}
	if _, err := tx.GetReadableClient(ctx, tx.Actor.ID, input.ClientID); err != nil {
		return problem.WrapLookup(err, "client", input.ClientID)
	}
	affectedClientIDs := []uuid.UUID{input.ClientID}
	stored, err := tx.GetReadableQuota(ctx, tx.Actor.ID, id)
	if err == nil {
		affectedClientIDs = append(affectedClientIDs, stored.ClientID)
		err = checkLockedTerms(ctx, tx, stored, next)
	}
	if err != nil && !database.IsNoRows(err) {
		return fmt.Errorf("check quota %s: %w", id, err)
	}

	savedCount, err := tx.UpsertQuota(ctx, next)
	switch {
	case database.ViolatesConstraint(err, "service_quotas_no_overlap"):
		return problem.Conflict("quota_overlap", "another quota of client %s covers a day from validFrom to validUntil", input.ClientID)
	case err != nil:
		return fmt.Errorf("save quota %s: %w", id, err)
	case savedCount == 0:
		return problem.NotFound("service_quota", id)
	}
	return completeChange(ctx, tx, id, "save", affectedClientIDs...)
}

// Delete also succeeds for a quota that does not exist.
func Delete(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		stored, err := tx.GetReadableQuota(ctx, actor.ID, id)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get quota %s: %w", id, err)
		}
		lockedDays, err := tx.ListLockedQuotaDays(ctx, stored.ClientID, stored.ValidFrom, stored.ValidUntil)
		if err != nil {
			return fmt.Errorf("list locked days of quota %s: %w", id, err)
		}
		if len(lockedDays) > 0 {
			return newLockedError(id)
		}
		if err := tx.DeleteQuota(ctx, actor.OrgID, id); err != nil {
			return fmt.Errorf("delete quota %s: %w", id, err)
		}
		return completeChange(ctx, tx, id, "delete", stored.ClientID)
	})
}

func parseInput(actor access.Actor, id uuid.UUID, input api.ServiceQuotaInput) (queries.UpsertQuotaParams, error) {
	activities := api.GetValueOr(input.BillableActivities, []api.Activity{api.ActivityDirectContact})
	if slices.Contains(activities, api.ActivityInternal) {
		return queries.UpsertQuotaParams{}, problem.Invalid("invalid_request", "billableActivities must not contain internal, which has no client")
	}
	if input.ValidUntil.Before(input.ValidFrom.Time) {
		return queries.UpsertQuotaParams{}, problem.Invalid("invalid_date_range", "validUntil must not be before validFrom")
	}
	activityNames := api.MapSlice(activities, func(activity api.Activity) string { return string(activity) })
	slices.Sort(activityNames)
	return queries.UpsertQuotaParams{
		ID:                 id,
		OrgID:              actor.OrgID,
		ClientID:           input.ClientID,
		PayerName:          strings.TrimSpace(input.PayerName),
		PayerReference:     strings.TrimSpace(input.PayerReference),
		LegalBasis:         strings.TrimSpace(input.LegalBasis),
		ValidFrom:          input.ValidFrom.Time,
		ValidUntil:         input.ValidUntil.Time,
		QuotaMinutes:       input.QuotaMinutes,
		QuotaPeriod:        string(input.QuotaPeriod),
		BillableActivities: slices.Compact(activityNames),
		RoundingMinutes:    api.GetValueOr(input.RoundingMinutes, 1),
	}, nil
}

// checkLockedTerms refuses a change to what locked entries were billed under. The dates may
// move past unlocked entries, so that an approval can end early or be extended.
func checkLockedTerms(ctx context.Context, tx *database.Tx, stored queries.ReadableServiceQuota, next queries.UpsertQuotaParams) error {
	lockedDays, err := tx.ListLockedQuotaDays(ctx, stored.ClientID, stored.ValidFrom, stored.ValidUntil)
	if err != nil || len(lockedDays) == 0 {
		return err
	}
	nextLockedDays, err := tx.ListLockedQuotaDays(ctx, next.ClientID, next.ValidFrom, next.ValidUntil)
	if err != nil {
		return err
	}
	isUnchanged := next.ClientID == stored.ClientID &&
		next.QuotaMinutes == stored.QuotaMinutes &&
		next.QuotaPeriod == stored.QuotaPeriod &&
		next.RoundingMinutes == stored.RoundingMinutes &&
		slices.Equal(next.BillableActivities, stored.BillableActivities) &&
		slices.EqualFunc(nextLockedDays, lockedDays, time.Time.Equal)
	if !isUnchanged {
		return newLockedError(stored.ID)
	}
	return nil
}

func newLockedError(id uuid.UUID) error {
	return problem.Conflict("quota_locked", "quota %s covers entries of a locked statement, so its billing terms cannot change", id)
}

func completeChange(ctx context.Context, tx *database.Tx, id uuid.UUID, action string, clientIDs ...uuid.UUID) error {
	if err := tx.UpdateBillableMinutes(ctx, clientIDs); err != nil {
		return fmt.Errorf("update billable minutes for quota %s: %w", id, err)
	}
	return audit.Append(ctx, tx, api.EntityServiceQuota, id, action)
}
