// Package clientexport writes a client's whole file as a ZIP archive, for a data subject's request.
package clientexport

import (
	"archive/zip"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"
	"strings"
	"time"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/audit"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/docentry"
	"fallbuch/server/internal/file"
)

// Write audits the export, then streams one snapshot of the client's file to output. actor is the
// platform actor, which reads no draft and no confidential text.
func Write(ctx context.Context, store *database.Store, storage file.Storage, actor access.Actor, fileNumber string, output io.Writer) error {
	clientID, err := store.Queries.GetClientIDByFileNumber(ctx, actor.OrgID, strings.TrimSpace(fileNumber))
	if database.IsNoRows(err) {
		return fmt.Errorf("no client has the file number %q", fileNumber)
	}
	if err != nil {
		return fmt.Errorf("find client by file number: %w", err)
	}
	err = database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		return audit.Append(ctx, tx, api.EntityClient, clientID, "export")
	})
	if err != nil {
		return err
	}
	_, err = database.ReadSnapshot(ctx, store, func(q *queries.Queries) (clientFile, error) {
		content, err := loadClientFile(ctx, q, actor, clientID, store.Now())
		if err != nil {
			return content, err
		}
		return content, writeArchive(ctx, q, storage, actor, content, output)
	})
	if err != nil {
		return fmt.Errorf("export client %s: %w", clientID, err)
	}
	return nil
}

func writeArchive(ctx context.Context, q *queries.Queries, storage file.Storage, actor access.Actor, content clientFile, output io.Writer) error {
	target := archive{writer: zip.NewWriter(output), modifiedAt: content.ExportedAt}
	target.addBytes("Akte.pdf", content.renderOverview)
	target.addBytes("Akte.json", func() ([]byte, error) { return json.MarshalIndent(content, "", "  ") })
	for _, entry := range listRecords[api.Documentation](content, api.EntityDocumentation) {
		target.addBytes(content.getEntryPath(entry), func() ([]byte, error) {
			return docentry.RenderPDF(ctx, q, actor, entry.ID, content.ExportedAt)
		})
	}
	for _, asset := range listRecords[api.FileAsset](content, api.EntityFileAsset) {
		target.add(getFilePath(asset), func(member io.Writer) error {
			return storage.CopyVerified(member, asset.StorageKey, asset.Sha256)
		})
	}
	return target.close()
}

func (c clientFile) getEntryPath(entry api.Documentation) string {
	return fmt.Sprintf("Dokumentation/%s_%s.pdf", entry.OccurredAt.In(c.ExportedAt.Location()).Format(time.DateOnly), entry.ID)
}

func getFilePath(asset api.FileAsset) string {
	return fmt.Sprintf("Dateien/%s/%s", asset.ID, file.GetSafeName(asset))
}

// archive keeps the first error of its methods, and close returns it.
type archive struct {
	writer     *zip.Writer
	modifiedAt time.Time
	// checksums has the format of sha256sum.
	checksums []byte
	err       error
}

func (a *archive) add(path string, write func(io.Writer) error) {
	if a.err != nil {
		return
	}
	digest := sha256.New()
	member, err := a.writer.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Deflate, Modified: a.modifiedAt})
	if err == nil {
		err = write(io.MultiWriter(member, digest))
	}
	if err != nil {
		a.err = fmt.Errorf("write %s: %w", path, err)
	}
	a.checksums = fmt.Appendf(a.checksums, "%x  %s\n", digest.Sum(nil), path)
}

func (a *archive) addBytes(path string, render func() ([]byte, error)) {
	a.add(path, func(member io.Writer) error {
		content, err := render()
		if err == nil {
			_, err = member.Write(content)
		}
		return err
	})
}

func (a *archive) close() error {
	a.addBytes("SHA256SUMS", func() ([]byte, error) { return a.checksums, nil })
	if a.err != nil {
		return a.err
	}
	return a.writer.Close()
}
