package servicerecord

import (
	"fmt"
	"strconv"
	"time"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/pdf"
)

var entryColumns = []pdf.Column{
	{Title: "Datum", Width: 60},
	{Title: "Uhrzeit", Width: 68},
	{Title: "Leistung", Width: 86},
	{Title: "Fachkraft", Width: 81},
	{Title: "Dauer\nin Min.", Width: 40, AlignRight: true},
	{Title: "Abrechenbar\nin Min.", Width: 64, AlignRight: true},
	{Title: "Unterschrift", Width: 96},
}

func buildEntryTable(section api.ServiceRecordSection, location *time.Location) pdf.Table {
	table := pdf.Table{Columns: entryColumns, TrailingHeight: getClosingHeight(section)}
	for _, entry := range section.Entries {
		table.Rows = append(table.Rows, buildEntryRows(entry, location)...)
	}
	table.Total = []pdf.Cell{
		pdf.NewCell(styleTotal, "Summe"), {}, {}, {},
		pdf.NewCell(styleTotal, strconv.Itoa(section.WorkedMinutes)),
		pdf.NewCell(styleTotal, strconv.Itoa(section.BillableMinutes)),
	}
	return table
}

// buildEntryRows returns the entry's row, and one more row for each further signature.
func buildEntryRows(entry api.ServiceRecordEntry, location *time.Location) [][]pdf.Cell {
	times := pdf.NewCell(styleCell, FormatStart(entry.Start, location)+"–"+FormatEnd(entry.End, location))
	if entry.BreakMin > 0 {
		times.AddLine(pdf.StyleCaption, fmt.Sprintf("%d Min. Pause", entry.BreakMin))
	}
	billable := pdf.NewCell(styleCell, strconv.Itoa(entry.BillableMinutes))
	if entry.OverQuotaMinutes > 0 {
		billable.AddLine(styleFlag, fmt.Sprintf("davon %d über Kontingent", entry.OverQuotaMinutes))
	}
	signatures := api.MapSlice(entry.Signatures, func(signature api.ServiceRecordSignature) pdf.Cell {
		// A row never breaks across pages, so the name is cut to a few lines.
		cell := pdf.NewCell(pdf.StyleCaption, fmt.Sprintf("%.100s", signature.SignerName))
		cell.SignaturePath = signature.SvgPath
		if entry.SignedTimesDiffer {
			cell.AddLine(styleFlag, "Abweichend: bestätigt "+formatSignedTimes(entry, location))
		}
		return cell
	})
	if len(signatures) == 0 {
		signatures = []pdf.Cell{pdf.NewCell(pdf.StyleCaption, "–")}
	}

	rows := [][]pdf.Cell{{
		pdf.NewCell(styleCell, entry.Date.Format(dateLayout)),
		times,
		pdf.NewCell(styleCell, FormatActivity(entry.Activity)),
		pdf.NewCell(styleCell, entry.WorkerName),
		pdf.NewCell(styleCell, strconv.Itoa(entry.WorkedMinutes)),
		billable,
		signatures[0],
	}}
	for _, signature := range signatures[1:] {
		rows = append(rows, []pdf.Cell{
			pdf.NewCell(pdf.StyleCaption, entry.Date.Format(dateLayout)), {},
			pdf.NewCell(pdf.StyleCaption, "weitere Unterschrift"), {}, {}, {}, signature,
		})
	}
	return rows
}
