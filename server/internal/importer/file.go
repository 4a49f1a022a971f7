package importer

import (
	"bytes"
	"cmp"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/unicode/norm"

	"fallbuch/server/internal/api"
)

const (
	maxFileBytes     = 20 << 20
	maxUnzippedBytes = 10 * maxFileBytes
	// The organisation's other writes wait while an import runs.
	maxRowCount    = 20_000
	maxColumnCount = 200

	zipSignature       = "PK\x03\x04"
	legacyXLSSignature = "\xD0\xCF\x11\xE0"
)

var formattedNumber = regexp.MustCompile(`^[\d,]+(\.\d+)?$`)

var errTableTooLarge = fmt.Errorf("the file must have at most %d rows and %d columns", maxRowCount, maxColumnCount)

type cell struct {
	// text is what a spreadsheet shows.
	text string
	// number is the stored value of a numeric XLSX cell.
	number *float64
	// date is number read as a date, if the cell's format could be a date's.
	date *time.Time
}

type record struct {
	rowNumber int
	cells     []cell
}

// sheet is one way to read a file: a worksheet, or CSV text split at one delimiter.
type sheet struct {
	records []record
	// err ended the reading. It matters only if this sheet has the header.
	err error
}

func readSheets(file io.Reader, encodingName string) ([]sheet, error) {
	content, err := io.ReadAll(io.LimitReader(file, maxFileBytes+1))
	switch {
	case err != nil:
		return nil, fmt.Errorf("read file: %w", err)
	case len(content) == 0:
		return nil, errors.New("the file is empty")
	case len(content) > maxFileBytes:
		return nil, fmt.Errorf("the file must have at most %d MiB", maxFileBytes>>20)
	case bytes.HasPrefix(content, []byte(legacyXLSSignature)):
		return nil, errors.New("the file is an XLS or a password-protected workbook: save it as XLSX or CSV without a password")
	case bytes.HasPrefix(content, []byte(zipSignature)):
		return readWorkbook(content)
	}
	text, err := decodeText(content, encodingName)
	if err != nil {
		return nil, err
	}
	return []sheet{readCSV(text, ';'), readCSV(text, ','), readCSV(text, '\t')}, nil
}

func decodeText(content []byte, encodingName string) (string, error) {
	if encodingName != "" {
		encoding, err := htmlindex.Get(encodingName)
		if err != nil {
			return "", fmt.Errorf("--encoding %q is not a name such as windows-1252 or utf-16", encodingName)
		}
		if content, err = encoding.NewDecoder().Bytes(content); err != nil {
			return "", fmt.Errorf("decode the file as %s: %w", encodingName, err)
		}
	}
	// A decoder turns the bytes that it cannot read into utf8.RuneError.
	if bytes.ContainsAny(content, "\x00"+string(utf8.RuneError)) {
		return "", fmt.Errorf("the file is not %s text, since it has invalid or NUL bytes: pass --encoding windows-1252 for Excel's \"CSV\", "+
			"or --encoding utf-16 for its \"Unicode Text\"", cmp.Or(encodingName, "UTF-8"))
	}
	return strings.NewReplacer("\uFEFF", "", "\r\n", "\n", "\r", "\n").Replace(string(content)), nil
}

func readCSV(text string, delimiter rune) sheet {
	reader := newCSVReader(text, delimiter)
	// A quote inside an unquoted cell is text. It also lets a cell with an unclosed quote swallow the
	// rows below it, which hasUnclosedQuote finds.
	reader.LazyQuotes = true
	var result sheet
	embeddedLineCount := 0
	for {
		recordOffset := reader.InputOffset()
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return result
		}
		if err == nil && hasUnclosedQuote(text[recordOffset:reader.InputOffset()], delimiter) {
			line, _ := reader.FieldPos(0)
			err = fmt.Errorf("line %d opens a quote and does not close it", line)
		}
		if err != nil {
			result.err = fmt.Errorf("the CSV is malformed: %w", err)
			return result
		}
		if len(result.records) == maxRowCount || len(fields) > maxColumnCount {
			result.err = errTableTooLarge
			return result
		}
		line, _ := reader.FieldPos(0)
		result.records = append(result.records, record{rowNumber: line - embeddedLineCount, cells: api.MapSlice(fields, newTextCell)})
		embeddedLineCount += strings.Count(strings.Join(fields, ""), "\n")
	}
}

// hasUnclosedQuote holds a record of several lines to the strict quoting rules.
func hasUnclosedQuote(recordText string, delimiter rune) bool {
	if !strings.Contains(strings.TrimSpace(recordText), "\n") {
		return false
	}
	_, err := newCSVReader(recordText, delimiter).Read()
	return err != nil
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord = delimiter, -1
	// With a tab as the delimiter, trimming would swallow empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func newTextCell(text string) cell {
	return cell{text: strings.TrimSpace(norm.NFC.String(strings.ReplaceAll(text, "\u00A0", " ")))}
}

func readWorkbook(content []byte) ([]sheet, error) {
	// Equal limits keep excelize from writing personal data to temporary files.
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, fmt.Errorf("the file is not a readable XLSX workbook: %w", err)
	}
	defer workbook.Close()
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, fmt.Errorf("read workbook properties: %w", err)
	}
	return api.MapSlice(workbook.GetSheetList(), func(name string) sheet {
		records, err := readWorksheet(workbook, name, api.GetValueOr(properties.Date1904, false))
		return sheet{records: records, err: err}
	}), nil
}

func readWorksheet(workbook *excelize.File, name string, uses1904Epoch bool) ([]record, error) {
	shownRows, err := listWorksheetRows(workbook, name, excelize.Options{})
	if err != nil {
		return nil, err
	}
	storedRows, err := listWorksheetRows(workbook, name, excelize.Options{RawCellValue: true})
	if err != nil {
		return nil, err
	}
	records := make([]record, len(shownRows))
	for rowIndex, shownValues := range shownRows {
		cells := api.MapSlice(shownValues, newTextCell)
		for columnIndex, storedValue := range storedRows[rowIndex][:min(len(cells), len(storedRows[rowIndex]))] {
			number, err := strconv.ParseFloat(storedValue, 64)
			// Text and a number in the general format are shown as they are stored.
			if err != nil || storedValue == shownValues[columnIndex] {
				continue
			}
			cells[columnIndex].number = &number
			if date, err := excelize.ExcelDateToTime(number, uses1904Epoch); err == nil && !formattedNumber.MatchString(shownValues[columnIndex]) {
				cells[columnIndex].date = &date
			}
		}
		records[rowIndex] = record{rowNumber: rowIndex + 1, cells: cells}
	}
	return records, nil
}

func listWorksheetRows(workbook *excelize.File, name string, options excelize.Options) ([][]string, error) {
	iterator, err := workbook.Rows(name)
	if err != nil {
		return nil, fmt.Errorf("read worksheet %q: %w", name, err)
	}
	defer iterator.Close()
	var rows [][]string
	for iterator.Next() {
		values, err := iterator.Columns(options)
		if err != nil {
			return nil, fmt.Errorf("read worksheet %q: %w", name, err)
		}
		// Formatted but empty rows often reach to the end of a worksheet.
		if len(rows) == maxRowCount && len(values) == 0 {
			continue
		}
		if len(rows) == maxRowCount || len(values) > maxColumnCount {
			return nil, errTableTooLarge
		}
		rows = append(rows, values)
	}
	return rows, iterator.Error()
}
