package database_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/administration"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
	"fallbuch/server/internal/database"
)

func newClientInput(fileNumber string) api.ClientInput {
	return api.ClientInput{
		FileNumber: fileNumber, FirstName: "Mia", LastName: "Özdemir", BirthDate: apitest.ParseDate("2019-05-04"),
		Status: api.ClientStatusActive, AssignedUserIds: []uuid.UUID{},
	}
}

func TestWrite_ReplayReturnsFirstResultWithoutWriting(t *testing.T) {
	t.Parallel()
	org, id := apitest.NewOrganisation(t), uuid.New()
	caller := org.Platform.WithHeader("Idempotency-Key", "key")
	first := caller.Put("/admin/clients/"+id.String(), newClientInput("1"))

	replay := caller.Put("/admin/clients/"+id.String(), newClientInput("1"))

	assert.JSONEq(t, string(first.Body), string(replay.Body))
	assert.Equal(t, []string{"save"}, org.ListAuditActions(id))
}

func TestWrite_RejectsKeyOfAnotherRequest(t *testing.T) {
	t.Parallel()
	caller := apitest.NewOrganisation(t).Platform.WithHeader("Idempotency-Key", "key")
	path := "/admin/clients/" + uuid.NewString()
	caller.Put(path, newClientInput("1")).RequireSuccess()

	caller.Put(path, newClientInput("2")).RequireProblem(http.StatusUnprocessableEntity, "idempotency_key_reused")
}

func TestWrite_PullDuringSlowWriteSkipsNeitherChange(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	coordinator := org.CreateUser(api.RoleCoordinator)
	actor, err := administration.GetActorByCode(t.Context(), org.Store, org.Code)
	require.NoError(t, err)
	hasLock, canCommit, results := make(chan struct{}), make(chan struct{}), make(chan error)
	go func() {
		results <- database.Execute(t.Context(), org.Store, actor, func(tx *database.Tx) error {
			close(hasLock)
			defer func() { <-canCommit }()
			return administration.SaveClient(t.Context(), tx, uuid.New(), newClientInput("slow"))
		})
	}()
	<-hasLock
	go func() {
		_, err := administration.PutClient(t.Context(), org.Store, actor, uuid.New(), newClientInput("fast"))
		results <- err
	}()
	require.Eventually(t, func() bool {
		return apitest.QueryValue[bool](org.Server,
			"SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')")
	}, time.Minute, time.Millisecond)

	cursor := coordinator.Pull("").Cursor
	close(canCommit)
	require.NoError(t, <-results)
	require.NoError(t, <-results)

	assert.Len(t, apitest.ListSynced[api.Client](coordinator.Pull(cursor), api.EntityClient), 2)
}
