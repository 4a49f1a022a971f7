package docentry

import (
	"fmt"
	"time"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/pdf"
)

const (
	dateLayout      = "02.01.2006"
	timeLayout      = "15:04"
	timestampLayout = dateLayout + ", " + timeLayout
)

var (
	// TypeLabels are the German names of the entry types.
	TypeLabels = map[api.DocumentationType]string{
		api.DocumentationTypeHomeVisit:     "Hausbesuch",
		api.DocumentationTypeParentMeeting: "Elterngespräch",
		api.DocumentationTypeAssignment:    "Einsatz",
		api.DocumentationTypeOther:         "Sonstiges",
	}
	signerRoleLabels = map[api.SignerRole]string{
		api.SignerRoleParent:   "Elternteil",
		api.SignerRoleGuardian: "Vormund",
		api.SignerRoleClient:   "Klient*in",
		api.SignerRoleOther:    "Sonstige Person",
	}
	scopeLabels = map[api.SignatureScope]string{
		api.SignatureScopeAttendance: "Bestätigt Klient*in, Fachkraft, Art und Zeit des Termins, nicht den Text.",
		api.SignatureScopeContent:    "Bestätigt Klient*in, Fachkraft, Art und Zeit des Termins sowie Teilnehmende, Text und Anhänge.",
	}
	styleNotice = pdf.Style{Size: pdf.StyleBody.Size, Color: pdf.ColorWarning, Bold: true}
)

func (r report) render(createdAt time.Time) ([]byte, error) {
	document := pdf.New(pdf.Metadata{
		Title:      fmt.Sprintf("Dokumentation %s · %s", r.client.FileNumber, r.formatPeriod()),
		CreatedAt:  createdAt.In(r.location),
		Checkpoint: r.checkpoint.String(),
	})
	r.writeHeader(document)
	r.writeText(document)
	r.writeAttachments(document)
	r.writeSignatures(document)
	r.writeHash(document)
	return document.Render()
}

func (r report) writeHeader(document *pdf.Document) {
	document.WriteText(pdf.StyleLabel, r.organisation.Name)
	document.WriteText(pdf.StyleTitle, "Dokumentation: "+TypeLabels[r.entry.Type])
	if r.entry.Confidential {
		document.WriteText(styleNotice, "Vertraulich nach § 65 SGB VIII")
	}
	if r.isSuperseded {
		document.WriteText(styleNotice, fmt.Sprintf("Diese Fassung wurde durch Version %d korrigiert.", r.entry.Version+1))
	}
	document.AddSpace(12)
	document.WriteField("Klient*in", fmt.Sprintf("%s %s, geboren am %s", r.client.FirstName, r.client.LastName, r.client.BirthDate.Format(dateLayout)))
	document.WriteField("Aktenzeichen", r.client.FileNumber)
	document.WriteField("Termin", r.formatPeriod())
	document.WriteField("Fachkraft", r.author.DisplayName)
	if participants := api.GetValueOr(r.entry.Participants, ""); participants != "" {
		document.WriteField("Teilnehmende", participants)
	}
	if r.entry.SupersedesID != nil {
		document.WriteField("Fassung", fmt.Sprintf("Version %d, korrigiert Version %d", r.entry.Version, r.entry.Version-1))
	}
	if r.entry.CorrectionReason != nil {
		document.WriteField("Grund der Korrektur", *r.entry.CorrectionReason)
	}
	document.AddSpace(8)
	document.WriteRule()
	document.AddSpace(10)
}

func (r report) writeText(document *pdf.Document) {
	if r.entry.BodyHTML == nil {
		document.WriteText(pdf.StyleLabel, "Text und Anhänge sind nur für die Fachkraft lesbar, die den Eintrag verfasst hat.")
	}
	writeBody(document, api.GetValueOr(r.entry.BodyHTML, ""))
	if r.entry.ConcernSummary == nil {
		return
	}
	document.WriteHeading("Hinweis auf Kindeswohlgefährdung (§ 8a SGB VIII)")
	document.WriteText(pdf.StyleBody, *r.entry.ConcernSummary)
	if r.entry.ConcernAcknowledgedAt == nil {
		document.WriteText(pdf.StyleCaption, "Von der Koordination noch nicht zur Kenntnis genommen.")
	} else {
		document.WriteText(pdf.StyleCaption, "Von der Koordination zur Kenntnis genommen am "+r.formatTimestamp(*r.entry.ConcernAcknowledgedAt)+".")
	}
}

func (r report) writeAttachments(document *pdf.Document) {
	if len(r.files) == 0 {
		return
	}
	document.WriteHeading("Anhänge")
	for _, asset := range r.files {
		document.WriteText(pdf.StyleBody, asset.Name)
		document.WriteText(pdf.StyleCaption, "SHA-256 "+asset.Sha256)
		document.AddSpace(4)
	}
}

func (r report) writeSignatures(document *pdf.Document) {
	if len(r.signatures) == 0 {
		return
	}
	// Keeps the heading on the page of the first signature.
	document.Reserve(150)
	document.WriteHeading("Unterschriften")
	for _, signature := range r.signatures {
		caption := fmt.Sprintf("%s (%s), %s\n%s",
			signature.SignerName, signerRoleLabels[signature.SignerRole], r.formatTimestamp(signature.SignedAt), scopeLabels[signature.SignatureScope])
		if signature.DocID != r.entry.ID {
			caption += "\nZu einer früheren Fassung geleistet; die bestätigten Angaben sind unverändert."
		}
		document.WriteSignature(signature.SvgPath, caption)
	}
}

func (r report) writeHash(document *pdf.Document) {
	document.WriteHeading("Nachweis")
	document.WriteField("Abgeschlossen am", r.formatTimestamp(*r.entry.FinalizedAt))
	document.WriteField("Eintrag", r.entry.ID.String())
	// The hash takes a line of its own, so that it is copied in one piece.
	document.WriteText(pdf.StyleLabel, "Prüfsumme (SHA-256)")
	document.WriteText(pdf.StyleBody, *r.entry.ContentHash)
}

func (r report) formatTimestamp(instant time.Time) string {
	return instant.In(r.location).Format(timestampLayout) + " Uhr"
}

func (r report) formatPeriod() string {
	if r.entry.EndedAt == nil {
		return r.formatTimestamp(r.entry.OccurredAt)
	}
	start, end := r.entry.OccurredAt.In(r.location), r.entry.EndedAt.In(r.location)
	if start.Format(dateLayout) == end.Format(dateLayout) {
		return start.Format(timestampLayout) + "–" + end.Format(timeLayout) + " Uhr"
	}
	return r.formatTimestamp(start) + " bis " + r.formatTimestamp(end)
}
