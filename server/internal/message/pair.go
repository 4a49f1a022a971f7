package message

import (
	"crypto/sha256"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// pairIDVersion is the UUID version for custom ids. A thread with such an id must be the direct
// thread that the id is derived from, or a third user could occupy it and receive its messages.
const pairIDVersion = 8

// DerivePairID returns the id that both users' phones choose for their direct thread.
func DerivePairID(firstUserID, secondUserID uuid.UUID) uuid.UUID {
	userIDs := []string{firstUserID.String(), secondUserID.String()}
	slices.Sort(userIDs)
	digest := sha256.Sum256([]byte(strings.Join(userIDs, ":")))
	id := uuid.UUID(digest[:16])
	id[6] = id[6]&0x0f | pairIDVersion<<4
	id[8] = id[8]&0x3f | 0x80 // The RFC 9562 variant.
	return id
}
