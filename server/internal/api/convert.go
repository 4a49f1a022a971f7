package api

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// ToDate converts a PostgreSQL date.
func ToDate(value time.Time) Date {
	return types.Date{Time: value}
}

// ToOptionalDate converts a nullable PostgreSQL date.
func ToOptionalDate(value *time.Time) *Date {
	if value == nil {
		return nil
	}
	return new(ToDate(*value))
}

// GetValueOr returns an optional field's value, or fallback when the field is omitted.
func GetValueOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// HasSameValue reports whether two optional fields are both omitted or hold equal values.
func HasSameValue[T comparable](left, right *T) bool {
	if left == nil || right == nil {
		return left == right
	}
	return *left == *right
}

// MapSlice converts every item. The result is never nil, so it encodes as a JSON array.
func MapSlice[Input, Output any](items []Input, convert func(Input) Output) []Output {
	result := make([]Output, len(items))
	for index, item := range items {
		result[index] = convert(item)
	}
	return result
}
