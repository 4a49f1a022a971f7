package apitest

import (
	"github.com/google/uuid"

	"fallbuch/server/internal/api"
)

// NewDocumentationInput returns a home visit on the day of DefaultNow, from 10:00 to 11:30.
func NewDocumentationInput(clientID uuid.UUID) api.DocumentationInput {
	return api.DocumentationInput{
		ClientID: clientID, Type: api.DocumentationTypeHomeVisit,
		OccurredAt: ParseBerlinTime("2027-01-14 10:00"), EndedAt: new(ParseBerlinTime("2027-01-14 11:30")),
		Participants: "Selin Özdemir", BodyHTML: "<p>Der Morgenplan hängt am Kühlschrank.</p>",
	}
}

// NewSignatureInput returns a parent's attendance signature.
func NewSignatureInput(docID uuid.UUID) api.SignatureInput {
	return api.SignatureInput{
		DocID: docID, SignerName: "Selin Özdemir", SignerRole: api.SignerRoleParent,
		SvgPath: "M40 200 L120 80 L200 210 L420 150", SignedAt: DefaultNow,
	}
}

// CreateDocumentation saves a new draft.
func (c Caller) CreateDocumentation(input api.DocumentationInput) api.Documentation {
	c.server.T.Helper()
	return Decode[api.Documentation](c.Put("/documentation/"+uuid.NewString(), input))
}

// GetDocumentation returns an entry as the caller reads it.
func (c Caller) GetDocumentation(id uuid.UUID) api.Documentation {
	c.server.T.Helper()
	return Decode[api.Documentation](c.Get("/documentation/" + id.String()))
}

// CreateSignature saves a new signature.
func (c Caller) CreateSignature(input api.SignatureInput) api.Signature {
	c.server.T.Helper()
	return Decode[api.Signature](c.Put("/signatures/"+uuid.NewString(), input))
}

// FinaliseDocumentation asks to finalise an entry in its current state.
func (c Caller) FinaliseDocumentation(id uuid.UUID) Response {
	c.server.T.Helper()
	entry := c.GetDocumentation(id)
	return c.Post("/documentation/"+id.String()+"/finalise", api.FinaliseInput{
		Revision: entry.Revision, SignatureIds: &entry.SignatureIds, FileIds: entry.FileIds,
	})
}
