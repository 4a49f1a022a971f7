package importer

import (
	"context"
	"fmt"
	"io"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/quota"
)

var quotaColumns = []column{
	fileNumberColumn,
	{field: "payerName", headers: []string{"Kostenträger", "Payer", "Jugendamt", "Payer name"}, isRequired: true},
	{field: "payerReference", headers: []string{"Geschäftszeichen", "Payer reference", "Aktenzeichen Jugendamt", "Reference"}, isRequired: true},
	{field: "legalBasis", headers: []string{"Rechtsgrundlage", "Legal basis", "Hilfeart"}, isRequired: true},
	{field: "validFrom", headers: []string{"Gültig von", "Valid from", "Gültig ab", "Von", "Beginn"}, isRequired: true},
	{field: "validUntil", headers: []string{"Gültig bis", "Valid until", "Bis", "Ende", "Valid to"}, isRequired: true},
	{field: "quotaMinutes", headers: []string{"Stunden", "Hours", "Fachleistungsstunden", "FLS", "Quota hours"}, isRequired: true},
	{field: "quotaPeriod", headers: []string{"Zeitraum", "Period", "Pro", "Quota period"}, isRequired: true},
	{field: "billableActivities", headers: []string{"Abrechenbar", "Billable activities", "Abrechenbare Tätigkeiten", "Billable"}},
	{field: "roundingMinutes", headers: []string{"Rundung", "Rounding minutes", "Taktung", "Rounding"}},
	{field: "previousValidFrom", headers: []string{"Bisher gültig von", "Previous valid from"}},
}

var periodChoices = choices[api.QuotaPeriod]{
	{api.QuotaPeriodWeek, []string{"Woche", "week", "wöchentlich", "pro Woche", "weekly"}},
	{api.QuotaPeriodMonth, []string{"Monat", "month", "monatlich", "pro Monat", "monthly"}},
	{api.QuotaPeriodTotal, []string{"gesamt", "total", "insgesamt"}},
}

var activityChoices = choices[api.Activity]{
	{api.ActivityDirectContact, []string{"Direktkontakt", "direct contact", "Direkter Kontakt", "direkt"}},
	{api.ActivityIndirectWork, []string{"Indirekte Leistung", "indirect work", "Indirekte Arbeit", "indirekt"}},
	{api.ActivityTravel, []string{"Fahrzeit", "travel", "Fahrt", "Fahrtzeit"}},
	{api.ActivityNoShow, []string{"Fehlkontakt", "no-show", "Fehlbesuch", "Ausfall", "Nicht angetroffen"}},
}

// ImportQuotas creates or updates quotas by file number and first day.
func ImportQuotas(ctx context.Context, store *database.Store, actor access.Actor, file io.Reader, options Options) (Report, error) {
	source, err := readTable(file, options.Encoding, quotaColumns)
	if err != nil {
		return Report{}, err
	}
	// In date order, a quota is shortened before its successor takes the freed days.
	slices.SortStableFunc(source.rows, func(a, b *row) int { return readFirstDay(a).Compare(readFirstDay(b).Time) })
	return importRows(ctx, store, actor, source, options, importQuota)
}

func importQuota(ctx context.Context, tx *database.Tx, current *row) (outcome, error) {
	current.checkRequired(quotaColumns)
	fileNumber := current.getText("fileNumber")
	clientID, err := tx.FindClientID(ctx, tx.Actor.OrgID, fileNumber)
	if database.IsNoRows(err) {
		current.addError("fileNumber", "no client has the file number %.60q: import the clients first", fileNumber)
	} else if err != nil {
		return outcomeInvalid, fmt.Errorf("find client by file number: %w", err)
	}
	clientQuotas, err := tx.ListQuotasForImport(ctx, tx.Actor.ID, clientID)
	if err != nil {
		return outcomeInvalid, fmt.Errorf("list quotas of client %s: %w", clientID, err)
	}

	id, stored, isNew := findQuota(current, clientID, clientQuotas)
	input := readQuota(current, stored)
	current.checkUnique("validFrom", fileNumber+" "+input.ValidFrom.String())
	if err := current.checkSchema("ServiceQuotaInput", input); err != nil || current.hasErrors() {
		return outcomeInvalid, err
	}
	if checkQuotaDates(current, id, input, clientQuotas); current.hasErrors() {
		return outcomeInvalid, nil
	}
	if !isNew && reflect.DeepEqual(input, stored) {
		return outcomeUnchanged, nil
	}
	return getSavedOutcome(isNew), quota.Save(ctx, tx, id, input)
}

func readFirstDay(current *row) api.Date {
	return readValue(current, "validFrom", api.Date{}, parseDate)
}

// findQuota returns the stored quota that starts on the row's first day, or else on its previous first day.
func findQuota(current *row, clientID uuid.UUID, clientQuotas []queries.ReadableServiceQuota) (id uuid.UUID, input api.ServiceQuotaInput, isNew bool) {
	for _, firstDay := range []api.Date{readFirstDay(current), readValue(current, "previousValidFrom", api.Date{}, parseDate)} {
		for _, stored := range clientQuotas {
			if stored.ValidFrom.Equal(firstDay.Time) {
				return stored.ID, convertQuota(stored), false
			}
		}
	}
	return uuid.New(), api.ServiceQuotaInput{ClientID: clientID}, true
}

func convertQuota(stored queries.ReadableServiceQuota) api.ServiceQuotaInput {
	return api.ServiceQuotaInput{
		ClientID: stored.ClientID, PayerName: stored.PayerName, PayerReference: stored.PayerReference, LegalBasis: stored.LegalBasis,
		ValidFrom: api.ToDate(stored.ValidFrom), ValidUntil: api.ToDate(stored.ValidUntil),
		QuotaMinutes: stored.QuotaMinutes, QuotaPeriod: api.QuotaPeriod(stored.QuotaPeriod), RoundingMinutes: &stored.RoundingMinutes,
		BillableActivities: new(api.MapSlice(stored.BillableActivities, func(name string) api.Activity { return api.Activity(name) })),
	}
}

func readQuota(current *row, input api.ServiceQuotaInput) api.ServiceQuotaInput {
	input.PayerName = current.getText("payerName")
	input.PayerReference = current.getText("payerReference")
	input.LegalBasis = current.getText("legalBasis")
	input.ValidFrom = readFirstDay(current)
	input.ValidUntil = readValue(current, "validUntil", input.ValidUntil, parseDate)
	input.QuotaMinutes = readValue(current, "quotaMinutes", input.QuotaMinutes, parseHours)
	input.QuotaPeriod = readValue(current, "quotaPeriod", input.QuotaPeriod, periodChoices.parse)
	input.BillableActivities = readOptionalValue(current, "billableActivities", input.BillableActivities, parseActivities)
	input.RoundingMinutes = readOptionalValue(current, "roundingMinutes", input.RoundingMinutes, parseInteger)
	return input
}

func checkQuotaDates(current *row, id uuid.UUID, input api.ServiceQuotaInput, clientQuotas []queries.ReadableServiceQuota) {
	if input.ValidUntil.Before(input.ValidFrom.Time) {
		current.addError("validUntil", "the last day %s is before the first day %s", input.ValidUntil, input.ValidFrom)
		return
	}
	for _, other := range clientQuotas {
		if other.ID != id && !other.ValidFrom.After(input.ValidUntil.Time) && !other.ValidUntil.Before(input.ValidFrom.Time) {
			current.addError("validFrom", "the dates overlap the client's quota from %s to %s",
				other.ValidFrom.Format(time.DateOnly), other.ValidUntil.Format(time.DateOnly))
		}
	}
}

// parseActivities returns the activities in the order in which they are stored.
func parseActivities(source cell) ([]api.Activity, error) {
	activities := []api.Activity{}
	for _, item := range splitList(source.text) {
		activity, err := activityChoices.parse(cell{text: item})
		if err != nil {
			return nil, fmt.Errorf("has an item that %w", err)
		}
		activities = append(activities, activity)
	}
	slices.Sort(activities)
	return slices.Compact(activities), nil
}
