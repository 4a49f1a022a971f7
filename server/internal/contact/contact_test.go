package contact_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

type fixture struct {
	org        apitest.Organisation
	caseworker apitest.Caller
	contact    api.Contact
	input      api.ContactInput
	path       string
}

// newFixture creates one contact. input is based on its revision.
func newFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewOrganisation(t)
	caseworker := org.CreateUser(api.RoleCaseworker)
	input := api.ContactInput{ClientID: org.CreateClient(caseworker).ID, Name: "Selin Özdemir", Relation: "Mutter"}
	path := "/contacts/" + uuid.NewString()
	contact := apitest.Decode[api.Contact](caseworker.Put(path, input))
	input.Revision = &contact.Revision
	return fixture{org: org, caseworker: caseworker, contact: contact, input: input, path: path}
}

func listSyncedContacts(caller apitest.Caller) []api.Contact {
	return apitest.ListSynced[api.Contact](caller.Pull(""), api.EntityContact)
}

func TestPutContact_SyncsOnlyToReadersOfClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, []api.Contact{f.contact}, listSyncedContacts(f.caseworker))
	assert.Equal(t, []api.Contact{f.contact}, listSyncedContacts(f.org.Platform))
	assert.Empty(t, listSyncedContacts(f.org.CreateUser(api.RoleCaseworker)))
}

func TestPutContact_RejectsStaleRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.Phone = new("0561 123456")
	f.caseworker.Put(f.path, f.input).RequireSuccess()

	f.input.Phone = new("0561 654321")

	f.caseworker.Put(f.path, f.input).RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestPutContact_KeepsRevisionWithoutChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, f.contact, apitest.Decode[api.Contact](f.caseworker.Put(f.path, f.input)))
}

func TestPutContact_HidesContactOfUnreadableClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	colleague := f.org.CreateUser(api.RoleCaseworker)

	colleague.Put(f.path, f.input).RequireProblem(http.StatusNotFound, "not_found")
	f.input.ClientID = f.org.CreateClient(colleague).ID
	colleague.Put(f.path, f.input).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutContact_RejectsChangeOfClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.ClientID = f.org.CreateClient(f.caseworker).ID

	f.caseworker.Put(f.path, f.input).RequireProblem(http.StatusUnprocessableEntity, "invalid_request")
}

func TestPutContact_ValidatesFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	type fieldCase struct {
		Field, Value string
		IsValid      bool
	}

	for _, testCase := range apitest.LoadRuleCases[fieldCase](t, "contact-fields") {
		input := map[string]any{"clientId": f.input.ClientID, "name": "Selin", "relation": ""}
		input[testCase.Field] = testCase.Value
		response := f.caseworker.Put("/contacts/"+uuid.NewString(), input)
		assert.Equal(t, testCase.IsValid, response.Status == http.StatusOK, testCase.Value)
	}
}

func TestPutAdminContact_ReplacesWithoutRevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.Revision, f.input.Relation = nil, "Pflegemutter"

	actual := apitest.Decode[api.Contact](f.org.Platform.Put("/admin"+f.path, f.input))

	assert.Equal(t, "Pflegemutter", actual.Relation)
	assert.Equal(t, f.contact.Revision+1, actual.Revision)
}

func TestDeleteContact_IsRepeatable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cursor := f.caseworker.Pull("").Cursor

	f.org.Platform.Delete("/admin" + f.path).RequireSuccess()
	f.caseworker.Delete(f.path).RequireSuccess()

	assert.Equal(t, []api.Removal{{Entity: api.EntityContact, ID: f.contact.ID}}, f.caseworker.Pull(cursor).Removals)
	assert.Equal(t, []string{"create", "delete"}, f.org.ListAuditActions(f.contact.ID))
}

func TestDeleteContact_KeepsUnreadableContact(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.org.CreateUser(api.RoleCaseworker).Delete(f.path)
	f.org.CreateOrganisation().Platform.Delete("/admin" + f.path)

	assert.Len(t, listSyncedContacts(f.caseworker), 1)
}

func TestListClientContacts_AuditsUnassignedCoordinator(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/clients/" + f.contact.ClientID.String() + "/contacts"

	list := apitest.Decode[api.ContactList](f.org.CreateUser(api.RoleCoordinator).Get(path))

	assert.Equal(t, []api.Contact{f.contact}, list.Items)
	assert.Contains(t, f.org.ListAuditActions(f.contact.ClientID), "open")
}
