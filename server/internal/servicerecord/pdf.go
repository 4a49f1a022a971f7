package servicerecord

import (
	"fmt"
	"time"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/pdf"
	"fallbuch/server/internal/spreadsheet"
	"fallbuch/server/internal/yearmonth"
)

var (
	styleCell    = pdf.Style{Size: 8.5, Color: pdf.ColorText}
	styleTotal   = pdf.Style{Size: 8.5, Color: pdf.ColorText, Bold: true}
	styleFlag    = pdf.Style{Size: 7, Color: pdf.ColorWarning, Bold: true}
	styleWarning = pdf.Style{Size: 9.5, Color: pdf.ColorWarning, Bold: true}
)

var periodLabels = map[api.QuotaPeriod]string{
	api.QuotaPeriodWeek: "pro Woche", api.QuotaPeriodMonth: "pro Monat", api.QuotaPeriodTotal: "insgesamt",
}

var periodColumns = []pdf.Column{
	{Title: "Zeitraum", Width: 135},
	{Title: "Bewilligt", Width: 60, AlignRight: true},
	{Title: "Vormonate", Width: 70, AlignRight: true},
	{Title: "Dieser Monat", Width: 75, AlignRight: true},
	{Title: "Verbleibend", Width: 70, AlignRight: true},
	{Title: "Über Kontingent", Width: 85, AlignRight: true},
}

// renderPDF starts each section on a new page with its own page numbers, since each can go to another payer.
func renderPDF(record api.ServiceRecord, month yearmonth.Month, metadata pdf.Metadata) ([]byte, error) {
	metadata.Title = fmt.Sprintf("Leistungsnachweis %s · Aktenzeichen %s", month.FormatGerman(), record.FileNumber)
	if record.Provisional {
		metadata.Title = "VORLÄUFIG · " + metadata.Title
	}
	document := pdf.New(metadata)
	for index, section := range record.Sections {
		if index > 0 {
			document.StartSection(metadata.Title)
		}
		writeSection(document, record, section, month, metadata.CreatedAt.Location())
	}
	return document.Render()
}

func writeSection(document *pdf.Document, record api.ServiceRecord, section api.ServiceRecordSection, month yearmonth.Month, location *time.Location) {
	writeLetterhead(document, record, month)
	writeParties(document, record, section.Quota)
	document.WriteHeading("Erbrachte Leistungen")
	if len(section.Entries) == 0 {
		document.WriteText(pdf.StyleLabel, "In diesem Zeitraum wurden keine Leistungen erfasst.")
	} else {
		document.WriteTable(buildEntryTable(section, location))
	}
	if section.Quota != nil {
		writeTotals(document, section)
	}
	document.AddSpace(2)
	document.WriteSignature("", "Sachlich und rechnerisch richtig: Ort, Datum, Unterschrift des Trägers")
}

func writeLetterhead(document *pdf.Document, record api.ServiceRecord, month yearmonth.Month) {
	document.WriteText(pdf.StyleHeading, record.ProviderName)
	if record.ProviderAddress != nil {
		document.WriteText(pdf.StyleLabel, *record.ProviderAddress)
	}
	document.AddSpace(18)
	document.WriteText(pdf.StyleTitle, "Leistungsnachweis "+month.FormatGerman())
	if record.Provisional {
		document.WriteText(styleWarning, "Vorläufig: Die zugrunde liegenden Zeiten sind noch nicht abgeschlossen.")
	}
	document.AddSpace(8)
	document.WriteRule()
	document.AddSpace(10)
}

func writeParties(document *pdf.Document, record api.ServiceRecord, quota *api.ServiceRecordQuota) {
	document.WriteField("Leistung für", fmt.Sprintf("%s, geb. %s", record.ClientName, record.BirthDate.Format(dateLayout)))
	document.WriteField("Aktenzeichen", record.FileNumber)
	if quota == nil {
		document.WriteField("Bewilligung", "Keine. Diese Leistungen sind nicht abrechenbar.")
		return
	}
	document.WriteField("Kostenträger", quota.PayerName)
	document.WriteField("Geschäftszeichen", quota.PayerReference)
	document.WriteField("Rechtsgrundlage", quota.LegalBasis)
	document.WriteField("Bewilligung", fmt.Sprintf("%s Std. %s, %s",
		formatDuration(quota.QuotaMinutes), periodLabels[quota.QuotaPeriod], formatDateRange(quota.ValidFrom, quota.ValidUntil)))
	if quota.RoundingMinutes > 1 {
		document.WriteField("Rundung", fmt.Sprintf("Je Leistung aufgerundet auf volle %d Minuten", quota.RoundingMinutes))
	}
}

// getClosingHeight returns the height of everything below the entries, rounded up.
func getClosingHeight(section api.ServiceRecordSection) float64 {
	const signatureHeight, totalsHeight, periodHeight = 110, 115, 20
	if section.Quota == nil {
		return signatureHeight
	}
	return float64(signatureHeight + totalsHeight + periodHeight*len(section.Periods))
}

func writeTotals(document *pdf.Document, section api.ServiceRecordSection) {
	document.WriteHeading("Fachleistungsstunden")
	table := pdf.Table{Columns: periodColumns}
	for _, period := range section.Periods {
		row := []pdf.Cell{pdf.NewCell(styleCell, formatDateRange(period.From, period.Until))}
		for _, minutes := range []int{
			section.Quota.QuotaMinutes, period.EarlierMinutes, period.BillableMinutes, period.RemainingMinutes, period.OverQuotaMinutes,
		} {
			row = append(row, pdf.NewCell(styleCell, formatDuration(minutes)))
		}
		table.Rows = append(table.Rows, row)
	}
	document.WriteTable(table)
	document.AddSpace(10)
	document.WriteText(pdf.StyleStrong, "Abrechenbar in diesem Monat: "+formatTotal(section.BillableMinutes))
	if section.OverQuotaMinutes > 0 {
		document.WriteText(pdf.StyleBody, "davon im Kontingent: "+formatTotal(section.BillableMinutes-section.OverQuotaMinutes))
		document.WriteText(styleWarning, "davon über dem Kontingent: "+formatTotal(section.OverQuotaMinutes))
	}
}

func formatTotal(minutes int) string {
	return fmt.Sprintf("%s Stunden (%d Minuten)", spreadsheet.FormatDecimal(float64(minutes)/60), minutes)
}
