// Package audit keeps each organisation's hash chain.
package audit

import (
	"context"
	"crypto/sha256"
	"encoding/binary"
	"encoding/hex"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
)

// Checkpoint fixes a chain's length and last hash. Kept outside the database, it reveals a
// removed tail or a rewritten chain.
type Checkpoint struct {
	EventCount int64
	Hash       string
}

// String returns COUNT:HASH, the form that `verify-audit --checkpoint` takes.
func (c Checkpoint) String() string {
	return fmt.Sprintf("%d:%s", c.EventCount, c.Hash)
}

var checkpointPattern = regexp.MustCompile(`^([1-9][0-9]{0,17}):([0-9a-f]{64})$`)

// ParseCheckpoint is the inverse of String. It ignores letter case and white space, since a checkpoint is often typed from paper.
func ParseCheckpoint(text string) (Checkpoint, error) {
	match := checkpointPattern.FindStringSubmatch(strings.ToLower(strings.Join(strings.Fields(text), "")))
	if match == nil {
		return Checkpoint{}, fmt.Errorf("checkpoint %q must be COUNT:HASH, with a positive count and 64 hexadecimal digits", text)
	}
	eventCount, err := strconv.ParseInt(match[1], 10, 64)
	return Checkpoint{EventCount: eventCount, Hash: match[2]}, err
}

// GetCheckpoint returns the current end of the organisation's chain.
func GetCheckpoint(ctx context.Context, q *queries.Queries, orgID uuid.UUID) (Checkpoint, error) {
	last, err := q.GetLastAuditEvent(ctx, orgID)
	if err != nil && !database.IsNoRows(err) {
		return Checkpoint{}, fmt.Errorf("get last audit event of organisation %s: %w", orgID, err)
	}
	return Checkpoint{EventCount: last.Sequence, Hash: last.Hash}, nil
}

// Append adds an event with the hash of the record as it is now, so call it after every change
// of a record in recordTables. action is a verb such as "create", "update" or "delete". "open"
// and "export..." only read; after "finalise..." and "lock" the record never changes again.
func Append(ctx context.Context, tx *database.Tx, entity api.Entity, recordID uuid.UUID, action string) error {
	previous, err := GetCheckpoint(ctx, tx.Queries, tx.Actor.OrgID)
	if err != nil {
		return err
	}
	event := queries.InsertAuditEventParams{
		OrgID:    tx.Actor.OrgID,
		Sequence: previous.EventCount + 1,
		ID:       uuid.New(),
		Entity:   string(entity),
		EntityID: recordID,
		UserID:   tx.Actor.UserID(),
		Action:   action,
		At:       tx.Now,
		PrevHash: previous.Hash,
	}
	if hasRecordHash(entity, action) {
		hashes, err := hashRecords(ctx, tx, tx.Actor.OrgID, entity, []uuid.UUID{recordID})
		if err != nil {
			return err
		}
		event.RecordHash = hashes[recordID]
	}
	event.Hash = hashEvent(queries.AuditEvent(event))
	if err := tx.InsertAuditEvent(ctx, event); err != nil {
		return fmt.Errorf("append audit event %s for %s %s: %w", action, entity, recordID, err)
	}
	return nil
}

func hashEvent(event queries.AuditEvent) string {
	return hashFields(
		event.PrevHash, event.OrgID.String(), strconv.FormatInt(event.Sequence, 10), event.ID.String(),
		event.Entity, event.EntityID.String(), api.GetValueOr(event.UserID, uuid.Nil).String(),
		event.Action, event.At.UTC().Format(time.RFC3339Nano), event.RecordHash,
	)
}

func hashFields(fields ...string) string {
	digest := sha256.Sum256(encodeFields(fields))
	return hex.EncodeToString(digest[:])
}

// encodeFields prefixes each field with its length, so that no two lists of fields encode alike.
func encodeFields(fields []string) []byte {
	encoded := make([]byte, 0, 512)
	for _, field := range fields {
		encoded = binary.BigEndian.AppendUint64(encoded, uint64(len(field)))
		encoded = append(encoded, field...)
	}
	return encoded
}
