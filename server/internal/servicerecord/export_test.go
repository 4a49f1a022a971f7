package servicerecord_test

import (
	"archive/zip"
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func TestExportPDF_StartsPageForEachQuotaAndIsAudited(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	createSplitQuotas(b)
	b.CreateEntry("2027-03-15 09:00", 60)
	b.CreateEntry("2027-03-16 09:00", 60)

	response := b.Worker.WithHeader("Accept", "application/pdf").Get(b.GetServiceRecordPath(march))

	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.Equal(t, 2, bytes.Count(response.Body, []byte("/Type /Page\n")))
	assert.Contains(t, b.ListAuditActions(b.Client.ID), "export_service_record")
}

func TestExportArchive_HoldsOneSafelyNamedPDFPerClientWithEntries(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	for fileNumber, start := range map[string]string{"27/1": "2027-03-10 09:00", "27\\1": "2027-03-11 09:00", "27/2": "2027-02-10 09:00"} {
		b.Client = b.CreateClient()
		b.Client.FileNumber = fileNumber
		b.UpdateClient(b.Client, b.Worker)
		b.CreateEntry(start, 60)
	}

	content := b.Manager.Get("/service-records/2027-03/archive").Body

	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	names := api.MapSlice(archive.File, func(member *zip.File) string { return member.Name })
	assert.Equal(t, []string{"Leistungsnachweis_2027-03_27-1.pdf", "Leistungsnachweis_2027-03_27-1_2.pdf"}, names)
}

func TestListSummaries_TotalsTimeOverAndOutsideQuota(t *testing.T) {
	t.Parallel()
	b := apitest.NewBilling(t)
	b.CreateQuota(func(input *api.ServiceQuotaInput) {
		input.QuotaMinutes, input.ValidUntil = 45, apitest.ParseDate("2027-03-15")
	})
	b.CreateEntry("2027-03-15 09:00", 60)
	b.CreateEntry("2027-03-16 09:00", 20)

	summaries := apitest.Decode[api.ServiceRecordSummaryList](b.Manager.Get("/service-records/2027-03")).Items

	assert.Equal(t, []api.ServiceRecordSummary{{
		ClientID: b.Client.ID, ClientName: "Mia Özdemir", FileNumber: b.Client.FileNumber, Provisional: true,
		WorkedMinutes: 80, BillableMinutes: 60, OverQuotaMinutes: 15, OutsideQuotaMinutes: 20,
	}}, summaries)
}
