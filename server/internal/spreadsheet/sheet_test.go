package spreadsheet_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"fallbuch/server/internal/spreadsheet"
)

var sheet = spreadsheet.Sheet{
	Name:   "Zeiten",
	Header: []string{"Name", "Notiz", "Datum", "Minuten", "Stunden"},
	Rows: [][]spreadsheet.Cell{{
		spreadsheet.Text("Müller"), spreadsheet.Text("=1+1"), spreadsheet.Date(time.Date(2027, 3, 4, 0, 0, 0, 0, time.UTC)),
		spreadsheet.Integer(-150), spreadsheet.Hours(150),
	}},
}

func TestRenderCSV_WritesGermanExcelDialectWithoutFormula(t *testing.T) {
	t.Parallel()
	content, err := spreadsheet.RenderCSV(sheet)

	require.NoError(t, err)
	assert.Equal(t, "\uFEFFName;Notiz;Datum;Minuten;Stunden\r\nMüller;'=1+1;04.03.2027;-150;2,50\r\n", string(content))
}

func TestRenderXLSX_WritesTypedValuesWithoutFormula(t *testing.T) {
	t.Parallel()
	content, err := spreadsheet.RenderXLSX(sheet)
	require.NoError(t, err)

	workbook, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)
	assert.Equal(t, []string{"Zeiten"}, workbook.GetSheetList())
	rows, err := workbook.GetRows("Zeiten")
	require.NoError(t, err)
	assert.Equal(t, [][]string{sheet.Header, {"Müller", "=1+1", "04.03.2027", "-150", "2.50"}}, rows)
	formula, err := workbook.GetCellFormula("Zeiten", "B2")
	require.NoError(t, err)
	assert.Empty(t, formula)
}
