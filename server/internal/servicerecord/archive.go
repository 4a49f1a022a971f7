package servicerecord

import (
	"archive/zip"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/pdf"
	"fallbuch/server/internal/yearmonth"
)

// renderBatchSize bounds the cores and the memory that one archive takes.
const renderBatchSize = 4

func writeArchive(w io.Writer, records []api.ServiceRecord, month yearmonth.Month, metadata pdf.Metadata) error {
	archive := zip.NewWriter(w)
	countsByName := map[string]int{}
	for batch := range slices.Chunk(records, renderBatchSize) {
		contents, err := renderConcurrently(batch, month, metadata)
		if err != nil {
			return fmt.Errorf("render service records of %s: %w", month, err)
		}
		for index, record := range batch {
			// A PDF's streams are compressed already.
			header := &zip.FileHeader{Name: reserveFileName(countsByName, record), Method: zip.Store, Modified: metadata.CreatedAt}
			member, err := archive.CreateHeader(header)
			if err == nil {
				_, err = member.Write(contents[index])
			}
			if err != nil {
				return fmt.Errorf("write service record of client %s: %w", record.ClientID, err)
			}
		}
	}
	return archive.Close()
}

func renderConcurrently(records []api.ServiceRecord, month yearmonth.Month, metadata pdf.Metadata) ([][]byte, error) {
	contents := make([][]byte, len(records))
	var group errgroup.Group
	for index, record := range records {
		group.Go(func() (err error) {
			contents[index], err = renderPDF(record, month, metadata)
			return err
		})
	}
	return contents, group.Wait()
}

// reserveFileName numbers a repeated name: 27/1 and 27.1 share one, and most file systems ignore case.
func reserveFileName(countsByName map[string]int, record api.ServiceRecord) string {
	name := getBaseName(record)
	key := strings.ToLower(name)
	countsByName[key]++
	if countsByName[key] > 1 {
		name = fmt.Sprintf("%s_%d", name, countsByName[key])
	}
	return name + ".pdf"
}

// estimateArchiveBytes adds up what dominates a PDF: the embedded fonts, and each signature at about the size of its path.
func estimateArchiveBytes(records []api.ServiceRecord) int {
	const fontBytes = 20_000
	byteCount := fontBytes * len(records)
	for _, record := range records {
		for _, section := range record.Sections {
			for _, entry := range section.Entries {
				for _, signature := range entry.Signatures {
					byteCount += len(signature.SvgPath)
				}
			}
		}
	}
	return byteCount
}
