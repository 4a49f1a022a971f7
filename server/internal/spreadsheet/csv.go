package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"fmt"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// RenderCSV returns the sheet with semicolons, CRLF and a byte order mark.
func RenderCSV(sheet Sheet) ([]byte, error) {
	records := [][]string{sheet.Header}
	for _, row := range sheet.Rows {
		record := make([]string, len(sheet.Header))
		for index, cell := range row {
			record[index] = cell.text
		}
		records = append(records, record)
	}
	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.Comma, writer.UseCRLF = ';', true
	if err := writer.WriteAll(records); err != nil {
		return nil, fmt.Errorf("write sheet %s as CSV: %w", sheet.Name, err)
	}
	return buffer.Bytes(), nil
}
