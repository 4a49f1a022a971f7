package importer

import (
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

var testColumns = []column{
	{field: "name", headers: []string{"Kostenträger", "Payer"}, isRequired: true},
	{field: "value", headers: []string{"Gültig von", "Valid from"}, isRequired: true},
}

func TestReadTable_ReadsCSVForms(t *testing.T) {
	t.Parallel()
	contentByForm := map[string]string{
		"semicolons":           "Kostenträger;Gültig von\nMüller;4,5",
		"commas":               "payer, valid_from\nMüller, \"4,5\"\n",
		"tabs":                 "Gültig von\t\tPayer\n4,5\t\tMüller",
		"upper case":           "KOSTENTRAEGER;GÜLTIG VON\nMüller;4,5",
		"byte order mark":      "\uFEFF\"Payer\";Valid from\r\nMüller;4,5\r\n",
		"title and empty rows": "Liste \"2027\", Team Nord;\n\nPayer;Valid from\n;\n\u00A0Müller ;4,5\n;;\n",
		"combining diaeresis":  "Kostentra\u0308ger;Valid from\nMu\u0308ller;4,5",
	}
	for form, content := range contentByForm {
		source, err := readTable(strings.NewReader(content), "", testColumns)

		require.NoError(t, err, form)
		require.Len(t, source.rows, 1, form)
		assert.Equal(t, "Müller 4,5", source.rows[0].getText("name")+" "+source.rows[0].getText("value"), form)
	}
}

func TestReadTable_RefusesUnreadableFiles(t *testing.T) {
	t.Parallel()
	contentByMessage := map[string]string{
		"--encoding windows-1252":  "Payer;Valid from\nM\xfcller;1",
		"--encoding utf-16":        "P\x00a\x00",
		`missing are "Gültig von"`: "Payer;Start\nMüller;1",
		"no row below its header":  "Payer;Valid from\n",
		"mean the same":            "Payer;Kostenträger;Valid from\na;b;1",
		"the CSV is malformed":     "Payer;Valid from\n\"Müller;1\nMeier;2",
		"at most 20000 rows":       "Payer;Valid from\n" + strings.Repeat("a;1\n", maxRowCount),
		"at most 20 MiB":           strings.Repeat("a", maxFileBytes+1),
		"not a readable XLSX":      zipSignature,
		"the file is empty":        "",
	}
	for expectedMessage, content := range contentByMessage {
		_, err := readTable(strings.NewReader(content), "", testColumns)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestReadTable_DecodesNamedEncoding(t *testing.T) {
	t.Parallel()

	source, err := readTable(strings.NewReader("Payer;Valid from\nM\xfcller;1"), "windows-1252", testColumns)

	require.NoError(t, err)
	assert.Equal(t, "Müller", source.rows[0].getText("name"))
}

func readFormattedCell(t *testing.T, value any, style excelize.Style) cell {
	workbook := excelize.NewFile()
	styleID, err := workbook.NewStyle(&style)
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"Payer", "Valid from"}))
	require.NoError(t, workbook.SetCellValue("Sheet1", "B2", value))
	require.NoError(t, workbook.SetCellStyle("Sheet1", "B2", "B2", styleID))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	source, err := readTable(content, "", testColumns)
	require.NoError(t, err)
	return source.rows[0].getCell("value")
}

func TestParseDate_ReadsShortDateCell(t *testing.T) {
	t.Parallel()
	const shortDateFormat = 14

	date, err := parseDate(readFormattedCell(t, time.Date(2015, time.May, 4, 0, 0, 0, 0, time.UTC), excelize.Style{NumFmt: shortDateFormat}))

	require.NoError(t, err)
	assert.Equal(t, "2015-05-04", date.String())
}

func TestParseDate_RefusesYearInNumberCell(t *testing.T) {
	t.Parallel()

	_, err := parseDate(readFormattedCell(t, 2015, excelize.Style{CustomNumFmt: new("#,##0.00")}))

	assert.Error(t, err)
}

func TestParseHours_ReadsStoredValueOfFormattedCell(t *testing.T) {
	t.Parallel()
	for format, value := range map[string]float64{"0": 19.5, "[h]:mm": 19.5 / 24} {
		minutes, err := parseHours(readFormattedCell(t, value, excelize.Style{CustomNumFmt: &format}))

		require.NoError(t, err, format)
		assert.Equal(t, 1170, minutes, format)
	}
}

func TestParseHours_ReadsSpellings(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]int{"19,5": 1170, "19.50": 1170, "19:30": 1170, "4 Std.": 240, "2.4E+01": 1440, "1.200,5": 72030} {
		actual, err := parseHours(cell{text: text})

		require.NoError(t, err, text)
		assert.Equal(t, expected, actual, text)
	}
}

func TestParsers_RefuseAmbiguousText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"1.200", "1,200", "-1", "NaN", "1e99", "01/02/2027", "04.05.19", "Fr-Mo"} {
		_, hoursErr := parseHours(cell{text: text})
		_, dateErr := parseDate(cell{text: text})
		_, weekdaysErr := parseWeekdays(cell{text: text})

		assert.Error(t, hoursErr, text)
		assert.Error(t, dateErr, text)
		assert.Error(t, weekdaysErr, text)
	}
}

func TestParseWeekdays_ReadsRangesAndLists(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"Mo, Mi-Fr", "mon wed thu fri", "Mittwoch bis Freitag / Mo.", "Mo,Mi – Fr,Do"} {
		actual, err := parseWeekdays(cell{text: text})

		require.NoError(t, err, text)
		assert.Equal(t, []int{1, 3, 4, 5}, actual, text)
	}
}

// FuzzReadTable checks that no file makes a reader panic or return a value outside its range.
func FuzzReadTable(f *testing.F) {
	samplePaths, err := filepath.Glob("../../samples/*")
	require.NoError(f, err)
	for _, path := range samplePaths {
		content, err := os.ReadFile(path)
		require.NoError(f, err)
		f.Add(content)
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		for _, columns := range [][]column{userColumns, clientColumns, quotaColumns} {
			if source, err := readTable(bytes.NewReader(content), "", columns); err == nil {
				for _, current := range source.rows {
					assertValuesInRange(t, current.cells)
				}
			}
		}
	})
}

func assertValuesInRange(t *testing.T, cells []cell) {
	for _, source := range cells {
		if minutes, err := parseHours(source); err == nil {
			assert.True(t, minutes >= 0 && minutes <= maxNumber*60, source.text)
		}
		if date, err := parseDate(source); err == nil {
			assert.True(t, date.Year() >= minYear && date.Year() <= maxYear, source.text)
		}
		if weekdays, err := parseWeekdays(source); err == nil {
			assert.Subset(t, []int{1, 2, 3, 4, 5, 6, 7}, weekdays, source.text)
		}
	}
}
