package file

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

// parent is the record that an upload belongs to.
type parent struct {
	fieldName string
	id        uuid.UUID
}

// parentColumns are the columns of a file that refer to its parent and decide its feed channels.
type parentColumns struct {
	clientID, docID, messageID, threadID, vehicleBookingID *uuid.UUID
}

// A parentResolver refuses unless actor may add fileID to the parent.
type parentResolver func(ctx context.Context, q *queries.Queries, actor access.Actor, parentID, fileID uuid.UUID) (parentColumns, error)

var parentResolvers = map[string]parentResolver{
	"clientId":         resolveClient,
	"docId":            resolveDocumentation,
	"messageId":        resolveMessage,
	"vehicleBookingId": resolveVehicleBooking,
}

func parseParent(fields map[string]string) (parent, error) {
	var parents []parent
	for fieldName := range parentResolvers {
		if value, isPresent := fields[fieldName]; isPresent {
			id, err := uuid.Parse(value)
			if err != nil {
				return parent{}, problem.Invalid("invalid_request", "%s must be a UUID", fieldName)
			}
			parents = append(parents, parent{fieldName: fieldName, id: id})
		}
	}
	if len(parents) != 1 {
		return parent{}, problem.Invalid("invalid_request", "exactly one of clientId, docId, messageId and vehicleBookingId must precede file")
	}
	return parents[0], nil
}

func resolveClient(ctx context.Context, q *queries.Queries, actor access.Actor, clientID, _ uuid.UUID) (parentColumns, error) {
	_, err := client.Get(ctx, q, actor, clientID)
	return parentColumns{clientID: &clientID}, err
}

func resolveDocumentation(ctx context.Context, q *queries.Queries, actor access.Actor, docID, fileID uuid.UUID) (parentColumns, error) {
	entry, err := q.GetFileParentDocumentation(ctx, actor.ID, docID)
	switch {
	case err != nil:
		return parentColumns{}, problem.WrapLookup(err, "documentation", docID)
	case entry.AuthorID != actor.ID:
		return parentColumns{}, problem.Forbidden("only the author attaches files to documentation %s", docID)
	case entry.Status == string(api.DocumentationStatusFinal):
		return parentColumns{}, problem.Conflict("documentation_final", "documentation %s is final", docID)
	}
	return parentColumns{clientID: &entry.ClientID, docID: &docID}, checkListed(entry.FileIds, fileID)
}

func resolveMessage(ctx context.Context, q *queries.Queries, actor access.Actor, messageID, fileID uuid.UUID) (parentColumns, error) {
	message, err := q.GetFileParentMessage(ctx, actor.ID, messageID)
	switch {
	case err != nil:
		return parentColumns{}, problem.WrapLookup(err, "message", messageID)
	case message.SenderID != actor.ID:
		return parentColumns{}, problem.Forbidden("only the sender attaches files to message %s", messageID)
	}
	return parentColumns{messageID: &messageID, threadID: &message.ThreadID}, checkListed(message.FileIds, fileID)
}

func resolveVehicleBooking(ctx context.Context, q *queries.Queries, actor access.Actor, bookingID, _ uuid.UUID) (parentColumns, error) {
	readsPurpose, err := q.GetFileParentVehicleBooking(ctx, actor.ID, bookingID)
	switch {
	case err != nil:
		return parentColumns{}, problem.WrapLookup(err, "vehicle booking", bookingID)
	case !readsPurpose:
		return parentColumns{}, problem.Forbidden("only the owner or a coordinator attaches files to vehicle booking %s", bookingID)
	}
	return parentColumns{vehicleBookingID: &bookingID}, nil
}

// checkListed keeps an upload from adding an attachment that no revision or signature covers.
func checkListed(listedIDs []uuid.UUID, fileID uuid.UUID) error {
	if !slices.Contains(listedIDs, fileID) {
		return problem.Conflict("file_not_listed", "the parent's fileIds must list file %s before it is uploaded", fileID)
	}
	return nil
}
