// Package importer creates and updates users, clients and quotas from CSV and XLSX files.
// An import is one transaction: it saves every row or none.
package importer

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/problem"
)

// Options apply to every kind of import.
type Options struct {
	// Encoding is the WHATWG name of a CSV file's encoding. Empty means UTF-8.
	Encoding string
	// DryRun checks every row against the database and saves nothing.
	DryRun bool
}

// Report describes a successful import.
type Report struct {
	CreatedCount   int
	UpdatedCount   int
	UnchangedCount int
	// IgnoredColumns are the headers that the import does not know.
	IgnoredColumns []string
}

// RowError is one fault in a file.
type RowError struct {
	// RowNumber counts from 1, as a spreadsheet does.
	RowNumber int
	// Column is the header as the file spells it, or empty for a fault of the whole row.
	Column  string
	Message string
}

// RowErrors lists every fault of a refused file, by row.
type RowErrors []RowError

func (e RowErrors) Error() string {
	lines := []string{"nothing was imported"}
	for _, rowError := range e {
		location := fmt.Sprintf("row %d", rowError.RowNumber)
		if rowError.Column != "" {
			location += fmt.Sprintf(", column %q", rowError.Column)
		}
		lines = append(lines, location+": "+rowError.Message)
	}
	return strings.Join(lines, "\n")
}

type outcome int

const (
	outcomeInvalid outcome = iota
	outcomeCreated
	outcomeUpdated
	outcomeUnchanged
)

func getSavedOutcome(isNew bool) outcome {
	if isNew {
		return outcomeCreated
	}
	return outcomeUpdated
}

var errDryRun = errors.New("roll back the dry run")

// importRows calls importRow for each row of source, and commits only if no row has an error.
// importRow checks the database's constraints itself, since a violation would end the transaction
// and hide the faults of later rows.
func importRows(
	ctx context.Context, store *database.Store, actor access.Actor, source *table, options Options,
	importRow func(context.Context, *database.Tx, *row) (outcome, error),
) (Report, error) {
	counts := map[outcome]int{}
	err := database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		for _, current := range source.rows {
			result, err := importRow(ctx, tx, current)
			if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
				current.addError("", "%s", refusal.Error())
			} else if err != nil {
				return fmt.Errorf("import row %d: %w", current.number, err)
			}
			counts[result]++
		}
		if len(source.errors) > 0 {
			slices.SortStableFunc(source.errors, func(a, b RowError) int { return a.RowNumber - b.RowNumber })
			return source.errors
		}
		if options.DryRun {
			return errDryRun
		}
		return nil
	})
	if err != nil && !errors.Is(err, errDryRun) {
		return Report{}, err
	}
	return Report{
		CreatedCount: counts[outcomeCreated], UpdatedCount: counts[outcomeUpdated], UnchangedCount: counts[outcomeUnchanged],
		IgnoredColumns: source.ignoredHeaders,
	}, nil
}
