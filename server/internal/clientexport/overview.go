package clientexport

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/docentry"
	"fallbuch/server/internal/pdf"
	"fallbuch/server/internal/servicerecord"
)

const (
	dateLayout = "02.01.2006"
	labelWidth = 130
	// usualRowHeight keeps a row on the page of its details.
	usualRowHeight = 44
)

// overviewRow is a label with a title and the details below it.
type overviewRow struct {
	label, title string
	details      []string
}

func (c clientFile) renderOverview() ([]byte, error) {
	document := pdf.New(pdf.Metadata{Title: "Akte " + c.Client.FileNumber, CreatedAt: c.ExportedAt, Checkpoint: c.Checkpoint})
	document.WriteText(pdf.StyleLabel, c.OrganisationName)
	document.WriteText(pdf.StyleTitle, "Akte: "+c.Client.FirstName+" "+c.Client.LastName)
	document.WriteText(pdf.StyleCaption, fmt.Sprintf(
		"Akte.json enthält alle Angaben maschinenlesbar, auch Einsätze, Termine und Aufgaben. Nicht enthaltene Entwürfe: %d.", c.OmittedDraftCount))
	c.writeMasterData(document)
	writeSection(document, "Kontakte", listRecords[api.Contact](c, api.EntityContact), describeContact)
	writeSection(document, "Bewilligungen", listRecords[api.ServiceQuota](c, api.EntityServiceQuota), describeQuota)
	writeSection(document, "Dokumentation", listRecords[api.Documentation](c, api.EntityDocumentation), c.describeEntry)
	writeSection(document, "Dateien", listRecords[api.FileAsset](c, api.EntityFileAsset), c.describeFile)
	writeSection(document, "Zeiten", listRecords[api.TimeEntry](c, api.EntityTimeEntry), c.describeTimeEntry)
	return document.Render()
}

func (c clientFile) writeMasterData(document *pdf.Document) {
	record := c.Client
	closedOn := ""
	if record.ClosedOn != nil {
		closedOn = record.ClosedOn.Format(dateLayout)
	}
	staffNames := api.MapSlice(record.AssignedUserIds, func(id uuid.UUID) string { return c.displayNames[id] })
	document.WriteHeading("Stammdaten")
	for _, field := range []struct{ label, value string }{
		{"Aktenzeichen", record.FileNumber},
		{"Geburtsdatum", record.BirthDate.Format(dateLayout)},
		{"Anschrift", joinPresent(", ", getText(record.Street), joinPresent(" ", getText(record.Postcode), getText(record.Town)))},
		{"Sorgerecht", getText(record.Custody)},
		{"Sprache", getText(record.Language)},
		{"Sicherheitshinweis", getText(record.SafetyNote)},
		{"Zuständig", strings.Join(staffNames, ", ")},
		{"Beendet am", closedOn},
	} {
		if field.value != "" {
			document.WriteField(field.label, field.value)
		}
	}
}

func writeSection[Record any](document *pdf.Document, heading string, records []Record, describe func(Record) overviewRow) {
	document.WriteHeading(heading)
	if len(records) == 0 {
		document.WriteText(pdf.StyleLabel, "Keine Einträge.")
	}
	for _, row := range api.MapSlice(records, describe) {
		document.Reserve(usualRowHeight)
		document.WriteField(row.label, row.title)
		if details := joinPresent("\n", row.details...); details != "" {
			document.WriteParagraph(pdf.Paragraph{Spans: []pdf.Span{{Text: details, Style: pdf.StyleCaption}}, Indent: labelWidth})
			document.AddSpace(4)
		}
	}
}

func describeContact(record api.Contact) overviewRow {
	return overviewRow{
		label: "Kontakt", title: joinPresent(", ", record.Name, record.Relation),
		details: []string{getText(record.Phone), getText(record.Email)},
	}
}

func describeQuota(record api.ServiceQuota) overviewRow {
	return overviewRow{
		label: record.ValidFrom.Format(dateLayout) + "–" + record.ValidUntil.Format(dateLayout),
		title: joinPresent(", ", record.PayerName, record.PayerReference, record.LegalBasis),
	}
}

func (c clientFile) describeEntry(entry api.Documentation) overviewRow {
	title := fmt.Sprintf("%s, %s, Version %d", docentry.TypeLabels[entry.Type], c.displayNames[entry.AuthorID], entry.Version)
	if entry.Confidential {
		title += "\nVertraulich nach § 65 SGB VIII: ohne Text und Anhänge"
	}
	return overviewRow{
		label: c.formatTimestamp(entry.OccurredAt), title: title,
		details: []string{c.getEntryPath(entry), "SHA-256 " + getText(entry.ContentHash)},
	}
}

func (c clientFile) describeFile(asset api.FileAsset) overviewRow {
	return overviewRow{label: c.formatTimestamp(asset.CreatedAt), title: asset.Name, details: []string{getFilePath(asset), "SHA-256 " + asset.Sha256}}
}

func (c clientFile) describeTimeEntry(entry api.TimeEntry) overviewRow {
	duration := "läuft"
	if entry.End != nil {
		duration = fmt.Sprintf("%d Min.", int(entry.End.Sub(entry.Start).Minutes())-entry.BreakMin)
	}
	return overviewRow{
		label:   c.formatTimestamp(entry.Start),
		title:   joinPresent(", ", servicerecord.FormatActivity(entry.Activity), duration, c.displayNames[entry.UserID]),
		details: []string{getText(entry.Note)},
	}
}

func (c clientFile) formatTimestamp(instant time.Time) string {
	return instant.In(c.ExportedAt.Location()).Format(dateLayout + ", 15:04")
}

func getText(value *string) string {
	return api.GetValueOr(value, "")
}

func joinPresent(separator string, values ...string) string {
	return strings.Join(slices.DeleteFunc(slices.Clone(values), func(value string) bool { return value == "" }), separator)
}
