package apitest

import (
	"time"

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

// CreateSignedVisit saves a draft about Mia's homework, uploads its attachment and signs it. change may be nil.
func (c Caller) CreateSignedVisit(clientID uuid.UUID, change func(*api.DocumentationInput)) Visit {
	c.server.T.Helper()
	visit := Visit{DocID: uuid.New(), SignatureID: uuid.New(), FileID: uuid.New(), author: c}
	visit.Path = "/documentation/" + visit.DocID.String()
	visit.Input = api.DocumentationInput{
		ClientID: clientID, Type: api.DocumentationTypeHomeVisit, OccurredAt: DefaultNow.Add(-2 * time.Hour),
		Participants: "Selin Özdemir", BodyHTML: "<p>Mia macht ihre Hausaufgaben.</p>", FileIds: &[]uuid.UUID{visit.FileID},
	}
	if change != nil {
		change(&visit.Input)
	}
	visit.Input.Revision = new(Decode[api.Documentation](c.Put(visit.Path, visit.Input)).Revision)
	c.Upload(visit.FileID, "docId", visit.DocID, NewPDF("Anlage "+visit.FileID.String())).RequireSuccess()
	c.Put("/signatures/"+visit.SignatureID.String(), api.SignatureInput{
		DocID: visit.DocID, SignerName: "Selin Özdemir", SignerRole: api.SignerRoleParent,
		SvgPath: "M10 10L200 120L400 40", SignedAt: DefaultNow,
	}).RequireSuccess()
	return visit
}

// Finalise finalises the visit as its author.
func (v Visit) Finalise() Visit {
	v.author.server.T.Helper()
	v.author.Post(v.Path+"/finalise", api.FinaliseInput{
		Revision: *v.Input.Revision, SignatureIds: &[]uuid.UUID{v.SignatureID}, FileIds: v.Input.FileIds,
	}).RequireSuccess()
	return v
}
