package importer

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	contract "fallbuch/server/api"
)

var loadContract = sync.OnceValues(contract.Load)

// row reads the cells of one record by field. A reader that meets a bad value adds an error to
// the table and goes on, so that one run reports every fault.
type row struct {
	table         *table
	number        int
	cells         []cell
	invalidFields []string
}

// addError keeps the first error of each field. An empty field means the whole row.
func (r *row) addError(field, format string, args ...any) {
	if slices.Contains(r.invalidFields, field) {
		return
	}
	r.invalidFields = append(r.invalidFields, field)
	rowError := RowError{RowNumber: r.number, Message: fmt.Sprintf(format, args...)}
	if index, isPresent := r.table.indexByField[field]; isPresent {
		rowError.Column = r.table.headers[index]
	}
	r.table.errors = append(r.table.errors, rowError)
}

func (r *row) hasErrors() bool {
	return len(r.invalidFields) > 0
}

func (r *row) hasColumn(field string) bool {
	_, isPresent := r.table.indexByField[field]
	return isPresent
}

func (r *row) getCell(field string) cell {
	if index, isPresent := r.table.indexByField[field]; isPresent && index < len(r.cells) {
		return r.cells[index]
	}
	return cell{}
}

func (r *row) getText(field string) string {
	return r.getCell(field).text
}

// getOptionalText returns stored if the file lacks the column, and nil for an empty cell.
func (r *row) getOptionalText(field string, stored *string) *string {
	if !r.hasColumn(field) {
		return stored
	}
	if text := r.getText(field); text != "" {
		return &text
	}
	return nil
}

// checkRequired refuses an empty cell in a required column.
func (r *row) checkRequired(columns []column) {
	for _, definition := range columns {
		if definition.isRequired && r.getText(definition.field) == "" {
			r.addError(definition.field, "the cell must not be empty")
		}
	}
}

// checkUnique refuses a second row for the record that key identifies.
func (r *row) checkUnique(field, key string) {
	if firstNumber, isRepeated := r.table.rowNumberByKey[key]; isRepeated {
		r.addError(field, "row %d describes the same record", firstNumber)
		return
	}
	r.table.rowNumberByKey[key] = r.number
}

// checkSchema applies the limits that the admin API has for the same input.
func (r *row) checkSchema(schemaName string, input any) error {
	document, err := loadContract()
	if err != nil {
		return err
	}
	var decoded any
	encoded, err := json.Marshal(input)
	if err == nil {
		err = json.Unmarshal(encoded, &decoded)
	}
	if err != nil {
		return fmt.Errorf("convert %s to JSON: %w", schemaName, err)
	}
	err = document.Components.Schemas[schemaName].Value.VisitJSON(decoded, openapi3.MultiErrors())
	violations, _ := errors.AsType[openapi3.MultiError](err)
	for _, violation := range violations {
		schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](violation)
		if !isSchemaError || len(schemaError.JSONPointer()) == 0 {
			return fmt.Errorf("validate %s: %w", schemaName, violation)
		}
		path := schemaError.JSONPointer()
		r.addError(path[0], "%s: %s", strings.Join(path, "."), schemaError.Reason)
	}
	return nil
}

// readValue returns fallback for an empty cell or a bad value.
func readValue[Value any](r *row, field string, fallback Value, parse func(cell) (Value, error)) Value {
	source := r.getCell(field)
	if source.text == "" {
		return fallback
	}
	value, err := parse(source)
	if err != nil {
		r.addError(field, "%.60q %s", source.text, err)
		return fallback
	}
	return value
}

// readOptionalValue is readValue for an optional API field.
func readOptionalValue[Value any](r *row, field string, fallback *Value, parse func(cell) (Value, error)) *Value {
	return readValue(r, field, fallback, func(source cell) (*Value, error) {
		value, err := parse(source)
		return &value, err
	})
}
