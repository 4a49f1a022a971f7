package servicerecord

import (
	"slices"
	"strings"
	"time"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/spreadsheet"
)

var sheetHeader = []string{
	"Träger", "Leistungsempfänger", "Aktenzeichen", "Kostenträger", "Geschäftszeichen", "Stand",
	"Datum", "Beginn", "Ende", "Pause (Min.)", "Leistung", "Fachkraft",
	"Dauer (Min.)", "Abrechenbar (Min.)", "Davon über Kontingent (Min.)", "Abrechenbar (Std.)",
	"Unterschrift", "Abweichend unterschrieben",
}

// buildSheet returns each section's entries, followed by its total.
func buildSheet(record api.ServiceRecord, location *time.Location) spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: "Leistungsnachweis", Header: sheetHeader}
	status := "endgültig"
	if record.Provisional {
		status = "vorläufig"
	}
	for _, section := range record.Sections {
		quota := api.GetValueOr(section.Quota, api.ServiceRecordQuota{PayerName: "Ohne Bewilligung"})
		leadingCells := api.MapSlice([]string{
			record.ProviderName, record.ClientName, record.FileNumber, quota.PayerName, quota.PayerReference, status,
		}, spreadsheet.Text)
		for _, entry := range section.Entries {
			sheet.Rows = append(sheet.Rows, slices.Concat(leadingCells, buildEntryCells(entry, location)))
		}
		sheet.Rows = append(sheet.Rows, slices.Concat(leadingCells, []spreadsheet.Cell{
			spreadsheet.Text("Summe"), {}, {}, {}, {}, {},
			spreadsheet.Integer(section.WorkedMinutes), spreadsheet.Integer(section.BillableMinutes),
			spreadsheet.Integer(section.OverQuotaMinutes), spreadsheet.Hours(section.BillableMinutes),
		}))
	}
	return sheet
}

// buildEntryCells leaves the hours empty, since rounded hours do not add up to the total.
func buildEntryCells(entry api.ServiceRecordEntry, location *time.Location) []spreadsheet.Cell {
	signedTimes := ""
	if entry.SignedTimesDiffer {
		signedTimes = formatSignedTimes(entry, location)
	}
	signerNames := api.MapSlice(entry.Signatures, func(signature api.ServiceRecordSignature) string { return signature.SignerName })
	return []spreadsheet.Cell{
		spreadsheet.Date(entry.Date.Time),
		spreadsheet.Text(FormatStart(entry.Start, location)),
		spreadsheet.Text(FormatEnd(entry.End, location)),
		spreadsheet.Integer(entry.BreakMin),
		spreadsheet.Text(FormatActivity(entry.Activity)),
		spreadsheet.Text(entry.WorkerName),
		spreadsheet.Integer(entry.WorkedMinutes),
		spreadsheet.Integer(entry.BillableMinutes),
		spreadsheet.Integer(entry.OverQuotaMinutes),
		{},
		spreadsheet.Text(strings.Join(signerNames, ", ")),
		spreadsheet.Text(signedTimes),
	}
}
