package docentry

import (
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/microcosm-cc/bluemonday"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/problem"
)

const maxBodyLength = 200_000

var bodyPolicy = bluemonday.NewPolicy().AllowElements("p", "br", "b", "strong", "i", "em", "u", "h2", "h3", "ul", "ol", "li")

// coveredValues are the fields that a signature can cover, as they are stored.
type coveredValues struct {
	ClientID     uuid.UUID
	AuthorID     uuid.UUID
	Type         string
	OccurredAt   time.Time
	EndedAt      *time.Time
	Participants string
	BodyHTML     string
	FileIDs      []uuid.UUID
}

// draftValues are the fields that an author edits, as they are stored. An optional text is never blank.
type draftValues struct {
	coveredValues
	AssignmentID     *uuid.UUID
	CorrectionReason *string
	Confidential     bool
	// ConcernSummary is set exactly when the entry is a child protection concern.
	ConcernSummary *string
}

func getStoredValues(entry entryRow) draftValues {
	return draftValues{
		coveredValues: coveredValues{
			ClientID: entry.ClientID, AuthorID: entry.AuthorID, Type: entry.Type,
			OccurredAt: entry.OccurredAt, EndedAt: entry.EndedAt,
			Participants: entry.Participants, BodyHTML: entry.BodyHtml, FileIDs: entry.FileIds,
		},
		AssignmentID:     entry.AssignmentID,
		CorrectionReason: entry.CorrectionReason,
		Confidential:     entry.Confidential,
		ConcernSummary:   entry.ConcernSummary,
	}
}

// parseInput normalises a request and applies the rules that need no stored state.
func parseInput(input api.DocumentationInput, authorID uuid.UUID) (draftValues, error) {
	values := draftValues{
		coveredValues: normaliseValues(coveredValues{
			ClientID: input.ClientID, AuthorID: authorID, Type: string(input.Type),
			OccurredAt: input.OccurredAt, EndedAt: input.EndedAt,
			Participants: input.Participants, BodyHTML: input.BodyHTML, FileIDs: api.GetValueOr(input.FileIds, nil),
		}),
		AssignmentID: input.AssignmentID,
		Confidential: api.GetValueOr(input.Confidential, false),
	}
	if values.EndedAt != nil && !values.EndedAt.After(values.OccurredAt) {
		return values, problem.Invalid("invalid_time_range", "endedAt must be after occurredAt")
	}
	if utf8.RuneCountInString(values.BodyHTML) > maxBodyLength {
		return values, problem.Invalid("body_too_long", "bodyHtml must have at most %d characters after sanitising", maxBodyLength)
	}
	if input.SupersedesID != nil {
		if values.CorrectionReason = trimOptionalText(input.CorrectionReason); values.CorrectionReason == nil {
			return values, problem.Invalid("correction_reason_required", "correctionReason is required with supersedesId")
		}
	}
	if api.GetValueOr(input.ChildProtectionConcern, false) {
		if values.ConcernSummary = trimOptionalText(input.ConcernSummary); values.ConcernSummary == nil {
			return values, problem.Invalid("concern_summary_required", "concernSummary is required with childProtectionConcern")
		}
	}
	return values, nil
}

// parseSignedValues takes an omitted clientId or authorId from entry, where neither can change.
func parseSignedValues(signed api.SignedValues, entry entryRow) coveredValues {
	return normaliseValues(coveredValues{
		ClientID:     api.GetValueOr(signed.ClientID, entry.ClientID),
		AuthorID:     api.GetValueOr(signed.AuthorID, entry.AuthorID),
		Type:         string(signed.Type),
		OccurredAt:   signed.OccurredAt,
		EndedAt:      signed.EndedAt,
		Participants: api.GetValueOr(signed.Participants, ""),
		BodyHTML:     api.GetValueOr(signed.BodyHTML, ""),
		FileIDs:      api.GetValueOr(signed.FileIds, nil),
	})
}

// normaliseValues converts to UTC and whole seconds, the precision of contentHash, so that == compares instants.
func normaliseValues(values coveredValues) coveredValues {
	values.OccurredAt = values.OccurredAt.UTC().Truncate(time.Second)
	if values.EndedAt != nil {
		values.EndedAt = new(values.EndedAt.UTC().Truncate(time.Second))
	}
	values.BodyHTML = bodyPolicy.Sanitize(values.BodyHTML)
	// pgx sends a nil slice as NULL.
	values.FileIDs = append([]uuid.UUID{}, values.FileIDs...)
	return values
}

// matchesInScope reports whether a signature of scope that covers one set of values covers the other too.
func (v coveredValues) matchesInScope(other coveredValues, scope api.SignatureScope) bool {
	hasSameAttendance := v.ClientID == other.ClientID && v.AuthorID == other.AuthorID && v.Type == other.Type &&
		v.OccurredAt.Equal(other.OccurredAt) && api.HasSameValue(v.EndedAt, other.EndedAt)
	if scope == api.SignatureScopeAttendance {
		return hasSameAttendance
	}
	return hasSameAttendance && v.Participants == other.Participants && v.BodyHTML == other.BodyHTML &&
		hasSameIDs(v.FileIDs, other.FileIDs)
}

func (v draftValues) equals(other draftValues) bool {
	return v.matchesInScope(other.coveredValues, api.SignatureScopeContent) && v.Confidential == other.Confidential &&
		api.HasSameValue(v.AssignmentID, other.AssignmentID) && api.HasSameValue(v.CorrectionReason, other.CorrectionReason) &&
		api.HasSameValue(v.ConcernSummary, other.ConcernSummary)
}

// hasSameIDs ignores order. left has no duplicates.
func hasSameIDs(left, right []uuid.UUID) bool {
	return len(left) == len(right) && !slices.ContainsFunc(left, func(id uuid.UUID) bool { return !slices.Contains(right, id) })
}

func trimOptionalText(text *string) *string {
	trimmed := strings.TrimSpace(api.GetValueOr(text, ""))
	if trimmed == "" {
		return nil
	}
	return &trimmed
}
