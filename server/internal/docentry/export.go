package docentry

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/file"
	"fallbuch/server/internal/organisation"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/user"
)

// report is everything that an entry's PDF shows, as the actor may read it.
type report struct {
	entry        api.Documentation
	organisation api.Organisation
	client       api.Client
	author       api.User
	signatures   []api.Signature
	files        []api.FileAsset
	isSuperseded bool
	checkpoint   audit.Checkpoint
	location     *time.Location
}

// ExportPDF is RenderPDF with an audit event.
func ExportPDF(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) ([]byte, error) {
	content, err := RenderPDF(ctx, store.Queries, actor, id, store.Now())
	if err != nil {
		return nil, err
	}
	return content, database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		return audit.Append(ctx, tx, api.EntityDocumentation, id, "export")
	})
}

// RenderPDF returns a final entry as a PDF that holds only what actor may read. The caller audits the export.
func RenderPDF(ctx context.Context, q *queries.Queries, actor access.Actor, id uuid.UUID, createdAt time.Time) ([]byte, error) {
	entry, err := Get(ctx, q, actor, id)
	if err != nil {
		return nil, err
	}
	if entry.Status != api.DocumentationStatusFinal {
		return nil, problem.Conflict("documentation_not_final", "documentation %s is a draft and has no PDF", id)
	}
	content, err := loadReport(ctx, q, actor, entry)
	if err != nil {
		return nil, fmt.Errorf("load documentation %s for its PDF: %w", id, err)
	}
	return content.render(createdAt)
}

func loadReport(ctx context.Context, q *queries.Queries, actor access.Actor, entry api.Documentation) (report, error) {
	content := report{entry: entry, location: actor.Location}
	var err error
	if content.organisation, err = organisation.Get(ctx, q, actor); err != nil {
		return content, err
	}
	if content.client, err = client.Get(ctx, q, actor, entry.ClientID); err != nil {
		return content, err
	}
	if content.author, err = user.Get(ctx, q, actor, entry.AuthorID); err != nil {
		return content, err
	}
	signatureIDs := slices.Concat(entry.SignatureIds, entry.InheritedSignatureIds)
	if content.signatures, err = listSignaturesByIDs(ctx, q, actor, signatureIDs); err != nil {
		return content, err
	}
	if content.files, err = file.ListByIDs(ctx, q, actor, api.GetValueOr(entry.FileIds, nil)); err != nil {
		return content, err
	}
	if content.isSuperseded, err = q.HasFinalDocumentationCorrection(ctx, entry.ID); err != nil {
		return content, err
	}
	content.checkpoint, err = audit.GetCheckpoint(ctx, q, actor.OrgID)
	return content, err
}
