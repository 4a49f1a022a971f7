package servicerecord

import (
	"context"
	"fmt"
	"io"
	"regexp"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/download"
	"fallbuch/server/internal/pdf"
	"fallbuch/server/internal/spreadsheet"
	"fallbuch/server/internal/yearmonth"
)

var unsafeFileNamePattern = regexp.MustCompile(`[^A-Za-z0-9-]+`)

// ExportPDF returns one client's record for printing or sending.
func ExportPDF(ctx context.Context, store *database.Store, actor access.Actor, clientID uuid.UUID, month yearmonth.Month) (download.File, error) {
	record, err := loadRecord(ctx, store, actor, clientID, month)
	if err != nil {
		return download.File{}, err
	}
	metadata, err := auditExport(ctx, store, actor, api.EntityClient, clientID, "export_service_record")
	if err != nil {
		return download.File{}, err
	}
	content, err := renderPDF(record, month, metadata)
	return download.NewFile(getBaseName(record)+".pdf", "application/pdf", content), err
}

// ExportCSV returns one client's record for a billing system.
func ExportCSV(ctx context.Context, store *database.Store, actor access.Actor, clientID uuid.UUID, month yearmonth.Month) (download.File, error) {
	record, err := loadRecord(ctx, store, actor, clientID, month)
	if err != nil {
		return download.File{}, err
	}
	if _, err := auditExport(ctx, store, actor, api.EntityClient, clientID, "export_service_record"); err != nil {
		return download.File{}, err
	}
	content, err := spreadsheet.RenderCSV(buildSheet(record, actor.Location))
	return download.NewFile(getBaseName(record)+".csv", spreadsheet.CSVContentType, content), err
}

// ExportArchive returns a ZIP with the PDF of every client who has entries in month. It renders
// each PDF while the archive is being written.
func ExportArchive(ctx context.Context, store *database.Store, actor access.Actor, month yearmonth.Month) (download.File, error) {
	records, err := loadMonthRecords(ctx, store, actor, month)
	if err != nil {
		return download.File{}, err
	}
	metadata, err := auditExport(ctx, store, actor, api.EntityOrganisation, actor.OrgID, "export_service_records")
	return download.File{
		Name:        fmt.Sprintf("Leistungsnachweise_%s.zip", month),
		ContentType: "application/zip",
		Write:       func(w io.Writer) error { return writeArchive(w, records, month, metadata) },
	}, err
}

// auditExport returns the footer's data, whose checkpoint includes this export.
func auditExport(ctx context.Context, store *database.Store, actor access.Actor, entity api.Entity, id uuid.UUID, action string) (pdf.Metadata, error) {
	checkpoint, err := database.Write(ctx, store, actor, func(tx *database.Tx) (audit.Checkpoint, error) {
		if err := audit.Append(ctx, tx, entity, id, action); err != nil {
			return audit.Checkpoint{}, err
		}
		return audit.GetCheckpoint(ctx, tx.Queries, actor.OrgID)
	})
	return pdf.Metadata{CreatedAt: store.Now().In(actor.Location), Checkpoint: checkpoint.String()}, err
}

// getBaseName leaves out the client's name, because file names appear in mail logs and share sheets.
func getBaseName(record api.ServiceRecord) string {
	return fmt.Sprintf("Leistungsnachweis_%s_%s", record.Month, unsafeFileNamePattern.ReplaceAllString(record.FileNumber, "-"))
}
