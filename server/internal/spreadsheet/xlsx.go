package spreadsheet

import (
	"fmt"
	"strconv"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"
)

// maxColumnWidth is in characters.
const maxColumnWidth = 50

// RenderXLSX returns a workbook with one tab per sheet, each with a frozen header row.
func RenderXLSX(sheets ...Sheet) ([]byte, error) {
	workbook := excelize.NewFile()
	defer workbook.Close()
	defaultName := workbook.GetSheetName(0)
	for _, sheet := range sheets {
		if err := addSheet(workbook, sheet); err != nil {
			return nil, fmt.Errorf("write sheet %s as XLSX: %w", sheet.Name, err)
		}
	}
	if err := workbook.DeleteSheet(defaultName); err != nil {
		return nil, fmt.Errorf("delete sheet %s: %w", defaultName, err)
	}
	buffer, err := workbook.WriteToBuffer()
	if err != nil {
		return nil, fmt.Errorf("encode workbook: %w", err)
	}
	return buffer.Bytes(), nil
}

func addSheet(workbook *excelize.File, sheet Sheet) error {
	if _, err := workbook.NewSheet(sheet.Name); err != nil {
		return err
	}
	writer, err := workbook.NewStreamWriter(sheet.Name)
	if err != nil {
		return err
	}
	if err := writeHeader(workbook, writer, sheet); err != nil {
		return err
	}
	styleIDsByFormat := map[string]int{"": 0}
	for rowIndex, row := range sheet.Rows {
		values := make([]any, len(row))
		for index, cell := range row {
			if _, hasStyle := styleIDsByFormat[cell.numberFormat]; !hasStyle {
				styleIDsByFormat[cell.numberFormat], err = workbook.NewStyle(&excelize.Style{CustomNumFmt: &cell.numberFormat})
				if err != nil {
					return err
				}
			}
			values[index] = excelize.Cell{StyleID: styleIDsByFormat[cell.numberFormat], Value: cell.value}
		}
		if err := writer.SetRow("A"+strconv.Itoa(rowIndex+2), values); err != nil {
			return err
		}
	}
	return writer.Flush()
}

func writeHeader(workbook *excelize.File, writer *excelize.StreamWriter, sheet Sheet) error {
	styleID, err := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return err
	}
	titles := make([]any, len(sheet.Header))
	for index, title := range sheet.Header {
		titles[index] = excelize.Cell{StyleID: styleID, Value: title}
		if err := writer.SetColWidth(index+1, index+1, measureColumnWidth(sheet, index)); err != nil {
			return err
		}
	}
	if err := writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	return writer.SetRow("A1", titles)
}

func measureColumnWidth(sheet Sheet, index int) float64 {
	width := utf8.RuneCountInString(sheet.Header[index])
	for _, row := range sheet.Rows {
		if index < len(row) {
			width = max(width, utf8.RuneCountInString(row[index].text))
		}
	}
	return float64(min(width+3, maxColumnWidth))
}
