package task_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/api"
	"fallbuch/server/internal/apitest"
)

func putNewTask(caller apitest.Caller, input api.TaskInput) apitest.Response {
	input.Title = "Entwicklungsbericht senden"
	return caller.Put("/tasks/"+uuid.NewString(), input)
}

func createTask(caller apitest.Caller, input api.TaskInput) api.Task {
	return apitest.Decode[api.Task](putNewTask(caller, input))
}

func getTaskPath(task api.Task) string {
	return "/tasks/" + task.ID.String()
}

func pullTasks(caller apitest.Caller) []api.Task {
	return apitest.ListSynced[api.Task](caller.Pull(""), api.EntityTask)
}

func pullAlerts(caller apitest.Caller) []api.Alert {
	return apitest.ListSynced[api.Alert](caller.Pull(""), api.EntityAlert)
}

func TestTaskWithoutClient_IsPrivateToAssignee(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	owner, manager := org.CreateUser(api.RoleCaseworker), org.CreateUser(api.RoleManager)
	task := createTask(owner, api.TaskInput{})

	manager.Put(getTaskPath(task), api.TaskInput{Title: "x", Revision: &task.Revision}).RequireProblem(http.StatusNotFound, "not_found")
	manager.Post(getTaskPath(task)+"/complete", nil).RequireProblem(http.StatusNotFound, "not_found")
	manager.Delete(getTaskPath(task)).RequireSuccess()

	assert.Empty(t, pullTasks(manager))
	assert.Equal(t, []api.Task{task}, pullTasks(owner))
}

func TestTaskWithClient_FollowsClientAccess(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	predecessor, successor := org.CreateUser(api.RoleCaseworker), org.CreateUser(api.RoleCaseworker)
	client := org.CreateClient(predecessor)
	task := createTask(predecessor, api.TaskInput{ClientID: &client.ID})

	org.UpdateClient(client, successor)

	assert.Empty(t, pullTasks(predecessor))
	assert.Equal(t, []api.Task{task}, pullTasks(successor))
	assert.Equal(t, []api.Task{task}, pullTasks(org.CreateUser(api.RoleCoordinator)))
}

func TestTaskWithClient_ColleagueCompletesButDoesNotChangeIt(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	owner, colleague := org.CreateUser(api.RoleCaseworker), org.CreateUser(api.RoleCaseworker)
	task := createTask(owner, api.TaskInput{ClientID: new(org.CreateClient(owner, colleague).ID)})

	colleague.Put(getTaskPath(task), api.TaskInput{Title: "x", Revision: &task.Revision}).RequireProblem(http.StatusForbidden, "forbidden")
	colleague.Delete(getTaskPath(task)).RequireProblem(http.StatusForbidden, "forbidden")
	assert.True(t, apitest.Decode[api.Task](colleague.Post(getTaskPath(task)+"/complete", nil)).Done)
}

func TestPutTask_RejectsUnreadableClient(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)

	response := putNewTask(org.CreateUser(api.RoleCaseworker), api.TaskInput{ClientID: new(org.CreateClient().ID)})

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestPutTask_RejectsStaleRevision(t *testing.T) {
	t.Parallel()
	owner := apitest.NewOrganisation(t).CreateUser(api.RoleCaseworker)
	task := createTask(owner, api.TaskInput{})
	owner.Put(getTaskPath(task), api.TaskInput{Title: "first", Revision: &task.Revision}).RequireSuccess()

	response := owner.Put(getTaskPath(task), api.TaskInput{Title: "second", Revision: &task.Revision})

	response.RequireProblem(http.StatusConflict, "revision_conflict")
}

func TestPutTask_KeepsCompletionFromAnotherPhone(t *testing.T) {
	t.Parallel()
	owner := apitest.NewOrganisation(t).CreateUser(api.RoleCaseworker)
	task := createTask(owner, api.TaskInput{})
	owner.Post(getTaskPath(task)+"/complete", nil).RequireSuccess()

	response := owner.Put(getTaskPath(task), api.TaskInput{Title: "renamed", Revision: &task.Revision})

	assert.True(t, apitest.Decode[api.Task](response).Done)
}

func TestReopenTask_UndoesCompletion(t *testing.T) {
	t.Parallel()
	owner := apitest.NewOrganisation(t).CreateUser(api.RoleCaseworker)
	task := createTask(owner, api.TaskInput{})
	owner.Post(getTaskPath(task)+"/complete", nil).RequireSuccess()

	reopened := apitest.Decode[api.Task](owner.Post(getTaskPath(task)+"/reopen", nil))

	assert.Equal(t, task, reopened)
}

func TestDeleteTask_SendsRemoval(t *testing.T) {
	t.Parallel()
	owner := apitest.NewOrganisation(t).CreateUser(api.RoleCaseworker)
	task := createTask(owner, api.TaskInput{})
	cursor := owner.Pull("").Cursor

	owner.Delete(getTaskPath(task)).RequireSuccess()

	assert.Equal(t, []api.Removal{{Entity: api.EntityTask, ID: task.ID}}, owner.Pull(cursor).Removals)
}

func TestAssignTask_AlertsAssigneeAndStaysReadableForCoordinator(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	coordinator, assignee := org.CreateUser(api.RoleCoordinator), org.CreateUser(api.RoleCaseworker)

	task := createTask(coordinator, api.TaskInput{UserID: &assignee.ID})

	assert.Equal(t, []api.Task{task}, pullTasks(assignee))
	assert.Equal(t, []api.Task{task}, pullTasks(coordinator))
	alerts := pullAlerts(assignee)
	require.Len(t, alerts, 1)
	assert.Equal(t, api.AlertKindTaskAssigned, alerts[0].Kind)
}

func TestAssignTask_ReassigningRemovesTaskAndAlert(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	coordinator, first, second := org.CreateUser(api.RoleCoordinator), org.CreateUser(api.RoleCaseworker), org.CreateUser(api.RoleCaseworker)
	task := createTask(coordinator, api.TaskInput{UserID: &first.ID})

	coordinator.Put(getTaskPath(task), api.TaskInput{Title: task.Title, UserID: &second.ID, Revision: &task.Revision}).RequireSuccess()

	assert.Empty(t, pullTasks(first))
	assert.Empty(t, pullAlerts(first))
	assert.Len(t, pullAlerts(second), 1)
}

func TestAssignTask_ForbidsCaseworker(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)

	response := putNewTask(org.CreateUser(api.RoleCaseworker), api.TaskInput{UserID: new(org.CreateUser(api.RoleCaseworker).ID)})

	response.RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAssignTask_RejectsAssigneeWithoutClientAccess(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	input := api.TaskInput{UserID: new(org.CreateUser(api.RoleCaseworker).ID), ClientID: new(org.CreateClient().ID)}

	putNewTask(org.CreateUser(api.RoleCoordinator), input).RequireProblem(http.StatusConflict, "assignee_without_access")
}

func TestAssignTask_RejectsDeactivatedAssignee(t *testing.T) {
	t.Parallel()
	org := apitest.NewOrganisation(t)
	assignee := org.CreateUser(api.RoleCaseworker)
	org.UpdateUser(assignee, func(input *api.UserInput) { input.Active = false })

	putNewTask(org.CreateUser(api.RoleCoordinator), api.TaskInput{UserID: &assignee.ID}).RequireProblem(http.StatusConflict, "assignee_inactive")
}
