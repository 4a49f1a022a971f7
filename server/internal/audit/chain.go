// Package audit keeps each organisation's hash chain.
package audit

import (
	"context"
	"crypto/sha256"
	"encoding/binary"
	"encoding/hex"
	"fmt"
	"strconv"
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

// GetCheckpoint returns the current end of the organisation's chain.
func GetCheckpoint(ctx context.Context, q *queries.Queries, orgID uuid.UUID) (Checkpoint, error) {
	last, err := q.GetLastAuditEvent(ctx, orgID)
	if err != nil && !database.IsNoRows(err) {
		return Checkpoint{}, fmt.Errorf("get last audit event of organisation %s: %w", orgID, err)
	}
	return Checkpoint{EventCount: last.Sequence, Hash: last.Hash}, nil
}

// Append adds an event for a record. Call it after the record's last change in tx.
// action is a verb such as "create", "update", "delete" or "finalise".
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
	event.Hash = hashEvent(event)
	if err := tx.InsertAuditEvent(ctx, event); err != nil {
		return fmt.Errorf("append audit event %s for %s %s: %w", action, entity, recordID, err)
	}
	return nil
}

func hashEvent(event queries.InsertAuditEventParams) string {
	return hashFields(
		event.PrevHash, event.OrgID.String(), strconv.FormatInt(event.Sequence, 10), event.ID.String(),
		event.Entity, event.EntityID.String(), api.GetValueOr(event.UserID, uuid.Nil).String(),
		event.Action, event.At.UTC().Format(time.RFC3339Nano), event.RecordHash,
	)
}

// hashFields prefixes each field with its length, so that no two lists of fields encode alike.
func hashFields(fields ...string) string {
	var encoded []byte
	for _, field := range fields {
		encoded = binary.BigEndian.AppendUint64(encoded, uint64(len(field)))
		encoded = append(encoded, field...)
	}
	digest := sha256.Sum256(encoded)
	return hex.EncodeToString(digest[:])
}
