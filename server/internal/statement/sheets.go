package statement

import (
	"maps"
	"slices"
	"time"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/servicerecord"
	"fallbuch/server/internal/spreadsheet"
)

// exportRow is a finished entry. billed is empty for internal time and for a client that the caller has lost.
type exportRow struct {
	owner  queries.ListStatementOwnersRow
	entry  queries.ReadableTimeEntry
	billed billedEntry
}

var statusLabels = map[string]string{"open": "offen", "submitted": "eingereicht", "locked": "abgeschlossen"}

// totalsHeader names the cells of buildTotalCells.
var totalsHeader = []string{
	"Dauer (Min.)", "Abrechenbar (Min.)", "Davon über Kontingent (Min.)", "Dauer (Std.)", "Abrechenbar (Std.)",
}

// buildEntrySheet shows hours only in the total, since rounded hours do not add up to it.
func buildEntrySheet(rows []exportRow, location *time.Location) spreadsheet.Sheet {
	header := []string{
		"Fachkraft", "Status", "Datum", "Beginn", "Ende", "Pause (Min.)", "Leistung",
		"Aktenzeichen", "Leistungsempfänger", "Kostenträger", "Geschäftszeichen", "Notiz",
	}
	sheet := spreadsheet.Sheet{Name: "Zeiten", Header: slices.Concat(header, totalsHeader)}
	for _, row := range rows {
		quota := api.GetValueOr(row.billed.quota, api.ServiceRecordQuota{})
		if row.billed.quota == nil && row.billed.clientName != "" {
			quota.PayerName = "Ohne Bewilligung"
		}
		sheet.Rows = append(sheet.Rows, []spreadsheet.Cell{
			spreadsheet.Text(row.owner.DisplayName),
			spreadsheet.Text(statusLabels[row.owner.Status]),
			spreadsheet.Date(row.entry.Day),
			spreadsheet.Text(servicerecord.FormatStart(row.entry.StartAt, location)),
			spreadsheet.Text(servicerecord.FormatEnd(*row.entry.EndAt, location)),
			spreadsheet.Integer(row.entry.BreakMin),
			spreadsheet.Text(servicerecord.FormatActivity(api.Activity(row.entry.Activity))),
			spreadsheet.Text(api.GetValueOr(row.entry.ClientFileNumber, "")),
			spreadsheet.Text(row.billed.clientName),
			spreadsheet.Text(quota.PayerName),
			spreadsheet.Text(quota.PayerReference),
			spreadsheet.Text(api.GetValueOr(row.entry.Note, "")),
			spreadsheet.Integer(row.entry.WorkedMinutes),
			spreadsheet.Integer(row.entry.BillableMinutes),
			spreadsheet.Integer(row.billed.OverQuotaMinutes),
		})
	}
	labelCells := make([]spreadsheet.Cell, len(header))
	labelCells[0] = spreadsheet.Text("Summe")
	sheet.Rows = append(sheet.Rows, slices.Concat(labelCells, buildTotalCells(rows)))
	return sheet
}

func buildUserSheet(rows []exportRow) spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: "Je Fachkraft", Header: slices.Concat([]string{"Fachkraft", "Status"}, totalsHeader)}
	for _, group := range groupRows(rows, func(row exportRow) string { return row.owner.DisplayName + " " + row.owner.ID.String() }) {
		sheet.Rows = append(sheet.Rows, buildGroupCells(group[0].owner.DisplayName, statusLabels[group[0].owner.Status], group))
	}
	sheet.Rows = append(sheet.Rows, buildGroupCells("Summe", "", rows))
	return sheet
}

func buildClientSheet(rows []exportRow) spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: "Je Fall", Header: slices.Concat([]string{"Aktenzeichen", "Leistungsempfänger"}, totalsHeader)}
	for _, group := range groupRows(rows, func(row exportRow) string { return api.GetValueOr(row.entry.ClientFileNumber, "") }) {
		fileNumber := api.GetValueOr(group[0].entry.ClientFileNumber, servicerecord.FormatActivity(api.ActivityInternal))
		sheet.Rows = append(sheet.Rows, buildGroupCells(fileNumber, group[0].billed.clientName, group))
	}
	sheet.Rows = append(sheet.Rows, buildGroupCells("Summe", "", rows))
	return sheet
}

// groupRows returns the groups in the order of their keys.
func groupRows(rows []exportRow, getKey func(exportRow) string) [][]exportRow {
	groupsByKey := map[string][]exportRow{}
	for _, row := range rows {
		groupsByKey[getKey(row)] = append(groupsByKey[getKey(row)], row)
	}
	return api.MapSlice(slices.Sorted(maps.Keys(groupsByKey)), func(key string) []exportRow { return groupsByKey[key] })
}

func buildGroupCells(label, description string, rows []exportRow) []spreadsheet.Cell {
	return append([]spreadsheet.Cell{spreadsheet.Text(label), spreadsheet.Text(description)}, buildTotalCells(rows)...)
}

func buildTotalCells(rows []exportRow) []spreadsheet.Cell {
	var workedMinutes, billableMinutes, overQuotaMinutes int
	for _, row := range rows {
		workedMinutes += row.entry.WorkedMinutes
		billableMinutes += row.entry.BillableMinutes
		overQuotaMinutes += row.billed.OverQuotaMinutes
	}
	return []spreadsheet.Cell{
		spreadsheet.Integer(workedMinutes), spreadsheet.Integer(billableMinutes), spreadsheet.Integer(overQuotaMinutes),
		spreadsheet.Hours(workedMinutes), spreadsheet.Hours(billableMinutes),
	}
}
