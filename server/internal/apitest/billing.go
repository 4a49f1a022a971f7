package apitest

import (
	"bytes"
	"encoding/csv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
)

// Billing is a caseworker with one client, and their manager, on 2 April 2027.
type Billing struct {
	Organisation
	Worker  Caller
	Manager Caller
	Client  api.Client
}

// NewBilling starts a server on which March 2027 has ended.
func NewBilling(t testing.TB) Billing {
	t.Helper()
	return NewServer(t).CreateBilling()
}

// CreateBilling adds another such organisation.
func (s *Server) CreateBilling() Billing {
	s.T.Helper()
	s.SetNow(ParseBerlinTime("2027-04-02 10:00"))
	org := s.CreateOrganisation()
	worker := org.CreateUser(api.RoleCaseworker)
	return Billing{Organisation: org, Worker: worker, Manager: org.CreateUser(api.RoleManager), Client: org.CreateClient(worker)}
}

// NewQuotaInput approves 10 hours a month for 2027.
func (b Billing) NewQuotaInput() api.ServiceQuotaInput {
	return api.ServiceQuotaInput{
		ClientID: b.Client.ID, PayerName: "Jugendamt Kassel", PayerReference: "51.3-4711", LegalBasis: "§ 31 SGB VIII",
		ValidFrom: ParseDate("2027-01-01"), ValidUntil: ParseDate("2027-12-31"), QuotaMinutes: 600, QuotaPeriod: api.QuotaPeriodMonth,
	}
}

// PutQuota sends NewQuotaInput with changes.
func (b Billing) PutQuota(id uuid.UUID, changes ...func(*api.ServiceQuotaInput)) Response {
	b.T.Helper()
	input := b.NewQuotaInput()
	for _, change := range changes {
		change(&input)
	}
	return b.Platform.Put("/admin/service-quotas/"+id.String(), input)
}

// CreateQuota adds NewQuotaInput with changes.
func (b Billing) CreateQuota(changes ...func(*api.ServiceQuotaInput)) api.ServiceQuota {
	b.T.Helper()
	return Decode[api.ServiceQuota](b.PutQuota(uuid.New(), changes...))
}

// NewEntryInput describes direct contact with the client. start is Berlin time, as in "2027-03-10 09:00".
func (b Billing) NewEntryInput(start string, minutes int) api.TimeEntryInput {
	startTime := ParseBerlinTime(start)
	return api.TimeEntryInput{
		ClientID: &b.Client.ID, Source: api.TimeEntrySourceManual, Start: startTime, End: new(startTime.Add(time.Duration(minutes) * time.Minute)),
	}
}

// CreateEntry books NewEntryInput with changes for the worker.
func (b Billing) CreateEntry(start string, minutes int, changes ...func(*api.TimeEntryInput)) api.TimeEntry {
	b.T.Helper()
	input := b.NewEntryInput(start, minutes)
	for _, change := range changes {
		change(&input)
	}
	return Decode[api.TimeEntry](b.Worker.Put("/time-entries/"+uuid.NewString(), input))
}

// CreateVisit adds the worker's draft for the times of entry, which links the two.
func (b Billing) CreateVisit(entry api.TimeEntry, changes ...func(*api.DocumentationInput)) api.Documentation {
	b.T.Helper()
	input := NewDocumentationInput(b.Client.ID)
	input.OccurredAt, input.EndedAt = entry.Start, entry.End
	for _, change := range changes {
		change(&input)
	}
	return b.Worker.CreateDocumentation(input)
}

// GetStatementPath returns the path of the caller's own statement.
func (c Caller) GetStatementPath(month string) string {
	return "/statements/" + c.ID.String() + "/" + month
}

// GetStatement returns the worker's statement as the worker reads it.
func (b Billing) GetStatement(month string) api.StatementDetail {
	b.T.Helper()
	return Decode[api.StatementDetail](b.Worker.Get(b.Worker.GetStatementPath(month)))
}

// SubmitMonth submits the worker's month.
func (b Billing) SubmitMonth(month string) api.MonthStatement {
	b.T.Helper()
	return Decode[api.MonthStatement](b.Worker.Post(b.Worker.GetStatementPath(month)+"/submit", nil))
}

// LockMonth submits and locks the worker's month.
func (b Billing) LockMonth(month string) api.MonthStatement {
	b.T.Helper()
	b.SubmitMonth(month)
	return Decode[api.MonthStatement](b.Manager.Post(b.Worker.GetStatementPath(month)+"/lock", nil))
}

// GetServiceRecordPath returns the path of the client's service record.
func (b Billing) GetServiceRecordPath(month string) string {
	return "/clients/" + b.Client.ID.String() + "/service-records/" + month
}

// GetServiceRecord returns the client's service record as the manager reads it.
func (b Billing) GetServiceRecord(month string) api.ServiceRecord {
	b.T.Helper()
	return Decode[api.ServiceRecord](b.Manager.Get(b.GetServiceRecordPath(month)))
}

// GetCSV requests path as CSV and returns its rows by column title.
func (c Caller) GetCSV(path string) []map[string]string {
	c.server.T.Helper()
	response := c.WithHeader("Accept", "text/csv").Get(path)
	response.RequireSuccess()
	reader := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(response.Body, []byte("\uFEFF"))))
	reader.Comma = ';'
	records, err := reader.ReadAll()
	require.NoError(c.server.T, err)
	return MapRowsByTitle(records)
}

// MapRowsByTitle keys each row after the first by the titles in the first.
func MapRowsByTitle(records [][]string) []map[string]string {
	return api.MapSlice(records[1:], func(record []string) map[string]string {
		row := map[string]string{}
		for index, value := range record {
			row[records[0][index]] = value
		}
		return row
	})
}
