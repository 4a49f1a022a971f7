package importer

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"
)

// maxTitleRowCount is the number of rows that may precede the header.
const maxTitleRowCount = 20

// column is one field that an import reads.
type column struct {
	// field is the name of the API field that the column fills.
	field string
	// headers starts with the German and the English header that the documentation names.
	headers    []string
	isRequired bool
}

type table struct {
	headers        []string
	indexByField   map[string]int
	ignoredHeaders []string
	rows           []*row
	errors         RowErrors
	rowNumberByKey map[string]int
}

var umlautReplacer = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "ß", "ss")

// normaliseWord makes "E-Mail", "e_mail" and "EMAIL" equal, and "Gültig" and "gueltig".
func normaliseWord(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, umlautReplacer.Replace(strings.ToLower(text)))
}

// readTable takes the record with the most known headers as the header, and the records below it as rows.
func readTable(file io.Reader, encodingName string, columns []column) (*table, error) {
	sheets, err := readSheets(file, encodingName)
	if err != nil {
		return nil, err
	}
	fieldByHeader := map[string]string{}
	for _, definition := range columns {
		for _, header := range definition.headers {
			fieldByHeader[normaliseWord(header)] = definition.field
		}
	}
	best, err := findHeader(sheets, fieldByHeader)
	if err != nil {
		return nil, err
	}
	result := &table{indexByField: map[string]int{}, rowNumberByKey: map[string]int{}}
	if len(best.records) > 0 {
		if err := result.readHeader(best.records[0], fieldByHeader); err != nil {
			return nil, err
		}
	}
	if err := result.checkRequiredColumns(columns); err != nil {
		return nil, err
	}
	for _, source := range best.records[1:] {
		result.addRow(source)
	}
	if len(result.rows) == 0 {
		return nil, errors.New("the file has no row below its header")
	}
	return result, nil
}

// findHeader returns the best sheet from its header on, or no records if no header is known.
func findHeader(sheets []sheet, fieldByHeader map[string]string) (sheet, error) {
	var best sheet
	bestMatchCount, isAmbiguous := 0, false
	for _, candidate := range sheets {
		index, matchCount := findBestRecord(candidate.records, fieldByHeader)
		switch {
		case matchCount > bestMatchCount:
			best, bestMatchCount, isAmbiguous = sheet{records: candidate.records[index:], err: candidate.err}, matchCount, false
		case matchCount == bestMatchCount && matchCount > 1:
			isAmbiguous = true
		case bestMatchCount == 0 && best.err == nil:
			best.err = candidate.err
		}
	}
	if isAmbiguous {
		return best, errors.New("several worksheets have the header: save each as a file of its own")
	}
	return best, best.err
}

func findBestRecord(records []record, fieldByHeader map[string]string) (bestIndex, bestMatchCount int) {
	for index, candidate := range records[:min(len(records), maxTitleRowCount+1)] {
		matchCount := 0
		for _, header := range candidate.cells {
			if fieldByHeader[normaliseWord(header.text)] != "" {
				matchCount++
			}
		}
		if matchCount > bestMatchCount {
			bestIndex, bestMatchCount = index, matchCount
		}
	}
	return bestIndex, bestMatchCount
}

func (t *table) readHeader(source record, fieldByHeader map[string]string) error {
	for index, header := range source.cells {
		t.headers = append(t.headers, header.text)
		field := fieldByHeader[normaliseWord(header.text)]
		if firstIndex, isRepeated := t.indexByField[field]; isRepeated {
			return fmt.Errorf("row %d: the columns %q and %q mean the same: remove one", source.rowNumber, t.headers[firstIndex], header.text)
		}
		if field != "" {
			t.indexByField[field] = index
		} else if header.text != "" {
			t.ignoredHeaders = append(t.ignoredHeaders, header.text)
		}
	}
	return nil
}

func (t *table) checkRequiredColumns(columns []column) error {
	var missing []string
	for _, definition := range columns {
		if _, isPresent := t.indexByField[definition.field]; definition.isRequired && !isPresent {
			missing = append(missing, fmt.Sprintf("%q (or %q)", definition.headers[0], definition.headers[1]))
		}
	}
	if len(missing) > 0 {
		return fmt.Errorf("no header row has the required columns: missing are %s", strings.Join(missing, ", "))
	}
	return nil
}

func (t *table) addRow(source record) {
	hasText := func(value cell) bool { return value.text != "" }
	if !slices.ContainsFunc(source.cells, hasText) {
		return
	}
	added := &row{table: t, number: source.rowNumber, cells: source.cells}
	t.rows = append(t.rows, added)
	if slices.ContainsFunc(source.cells[min(len(t.headers), len(source.cells)):], hasText) {
		added.addError("", "the row has more cells than the header: enclose a value that contains the delimiter in quotes")
	}
}
