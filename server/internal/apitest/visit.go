package apitest

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
)

// Visit is a signed home visit with one attachment.
type Visit struct {
	DocID, SignatureID, FileID uuid.UUID
	// Input saves the draft again.
	Input api.DocumentationInput
	Path  string

	author Caller
}

// CreateSignedVisit saves NewDocumentationInput, uploads its attachment and signs it. change may be nil.
func (c Caller) CreateSignedVisit(clientID uuid.UUID, change func(*api.DocumentationInput)) Visit {
	c.server.T.Helper()
	visit := Visit{FileID: uuid.New(), Input: NewDocumentationInput(clientID), author: c}
	visit.Input.FileIds = &[]uuid.UUID{visit.FileID}
	if change != nil {
		change(&visit.Input)
	}
	entry := c.CreateDocumentation(visit.Input)
	visit.DocID, visit.Path, visit.Input.Revision = entry.ID, "/documentation/"+entry.ID.String(), &entry.Revision
	c.Upload(visit.FileID, "docId", entry.ID, NewPDF("Anlage "+visit.FileID.String())).RequireSuccess()
	visit.SignatureID = c.CreateSignature(NewSignatureInput(entry.ID)).ID
	return visit
}

// Finalise finalises the visit as its author.
func (v Visit) Finalise() Visit {
	v.author.server.T.Helper()
	v.author.FinaliseDocumentation(v.DocID).RequireSuccess()
	return v
}
