package task

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/alert"
	"fallbuch/server/internal/api"
	"fallbuch/server/internal/client"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
	"fallbuch/server/internal/user"
)

// Put creates or updates a task.
func Put(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, input api.TaskInput) (api.Task, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Task, error) {
		stored, err := tx.GetReadableTask(ctx, actor.ID, id)
		switch {
		case database.IsNoRows(err):
			err = createTask(ctx, tx, id, input)
		case err == nil:
			err = updateTask(ctx, tx, stored, input)
		}
		if err != nil {
			return api.Task{}, fmt.Errorf("save task %s: %w", id, err)
		}
		if input.Done != nil {
			if err := saveDone(ctx, tx, id, *input.Done); err != nil {
				return api.Task{}, err
			}
		}
		return getTask(ctx, tx.Queries, actor, id)
	})
}

// SetDone completes or reopens a task. Whoever reads it may, so that a successor can finish a client's tasks.
func SetDone(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID, isDone bool) (api.Task, error) {
	return database.Write(ctx, store, actor, func(tx *database.Tx) (api.Task, error) {
		if _, err := getTask(ctx, tx.Queries, actor, id); err != nil {
			return api.Task{}, err
		}
		if err := saveDone(ctx, tx, id, isDone); err != nil {
			return api.Task{}, err
		}
		return getTask(ctx, tx.Queries, actor, id)
	})
}

// Delete removes a task. It also succeeds for a task that is gone or that actor does not read.
func Delete(ctx context.Context, store *database.Store, actor access.Actor, id uuid.UUID) error {
	return database.Execute(ctx, store, actor, func(tx *database.Tx) error {
		stored, err := tx.GetReadableTask(ctx, actor.ID, id)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get task %s: %w", id, err)
		}
		if err := requireEditor(actor, stored); err != nil {
			return err
		}
		if err := tx.DeleteTask(ctx, id); err != nil {
			return fmt.Errorf("delete task %s: %w", id, err)
		}
		return alert.Withdraw(ctx, tx, api.AlertKindTaskAssigned, id)
	})
}

func createTask(ctx context.Context, tx *database.Tx, id uuid.UUID, input api.TaskInput) error {
	assigneeID := api.GetValueOr(input.UserID, tx.Actor.ID)
	if err := checkAssignee(ctx, tx, assigneeID, input.ClientID); err != nil {
		return err
	}
	insertedCount, err := tx.InsertTask(ctx, queries.InsertTaskParams{
		ID: id, OrgID: tx.Actor.OrgID, UserID: assigneeID, AssignedBy: getAssignerID(tx.Actor, assigneeID),
		Title: strings.TrimSpace(input.Title), Note: input.Note, DueAt: input.DueAt, ClientID: input.ClientID,
	})
	if err != nil {
		return err
	}
	if insertedCount == 0 {
		return problem.NotFound("task", id)
	}
	return alert.Send(ctx, tx, api.AlertKindTaskAssigned, api.EntityTask, id, assigneeID)
}

func updateTask(ctx context.Context, tx *database.Tx, stored queries.ReadableTask, input api.TaskInput) error {
	if err := requireEditor(tx.Actor, stored); err != nil {
		return err
	}
	if err := problem.CheckRevision(input.Revision, stored.Revision); err != nil {
		return err
	}
	changed := queries.UpdateTaskParams{
		ID: stored.ID, UserID: api.GetValueOr(input.UserID, stored.UserID), AssignedBy: stored.AssignedBy,
		ForCoordinators: stored.ForCoordinators && input.UserID == nil,
		Title:           strings.TrimSpace(input.Title), Note: input.Note, DueAt: input.DueAt, ClientID: input.ClientID,
	}
	isReassigned := changed.UserID != stored.UserID || changed.ForCoordinators != stored.ForCoordinators
	hasOtherClient := api.GetValueOr(input.ClientID, uuid.Nil) != api.GetValueOr(stored.ClientID, uuid.Nil)
	if isReassigned || hasOtherClient {
		if err := checkAssignee(ctx, tx, changed.UserID, input.ClientID); err != nil {
			return err
		}
		// Also after a change of client, which may be all that let a coordinator read the task.
		if isReassigned || changed.UserID != tx.Actor.ID {
			changed.AssignedBy = getAssignerID(tx.Actor, changed.UserID)
		}
	}
	if err := tx.UpdateTask(ctx, changed); err != nil || !isReassigned {
		return err
	}
	if err := alert.Withdraw(ctx, tx, api.AlertKindTaskAssigned, stored.ID); err != nil {
		return err
	}
	return alert.Send(ctx, tx, api.AlertKindTaskAssigned, api.EntityTask, stored.ID, changed.UserID)
}

func saveDone(ctx context.Context, tx *database.Tx, id uuid.UUID, isDone bool) error {
	if !isDone {
		return tx.ReopenTask(ctx, id)
	}
	if err := tx.CompleteTask(ctx, tx.Now, id); err != nil {
		return fmt.Errorf("complete task %s: %w", id, err)
	}
	return alert.Withdraw(ctx, tx, api.AlertKindTaskAssigned, id)
}

func requireEditor(actor access.Actor, stored queries.ReadableTask) error {
	if stored.UserID != actor.ID && !actor.IsCoordinator() {
		return problem.Forbidden("only the assignee or a coordinator changes task %s", stored.ID)
	}
	return nil
}

// checkAssignee refuses a task that its assignee could not read.
func checkAssignee(ctx context.Context, tx *database.Tx, assigneeID uuid.UUID, clientID *uuid.UUID) error {
	if clientID != nil {
		if _, err := client.Get(ctx, tx.Queries, tx.Actor, *clientID); err != nil {
			return err
		}
	}
	if assigneeID == tx.Actor.ID {
		return nil
	}
	if err := tx.Actor.RequireCoordinator(); err != nil {
		return err
	}
	assignee, err := user.Get(ctx, tx.Queries, tx.Actor, assigneeID)
	if err != nil {
		return err
	}
	if !assignee.Active {
		return problem.Conflict("assignee_inactive", "user %s is deactivated", assigneeID)
	}
	if clientID == nil {
		return nil
	}
	readsClient, err := tx.CanTaskAssigneeReadClient(ctx, assigneeID, *clientID)
	if err == nil && !readsClient {
		return problem.Conflict("assignee_without_access", "user %s does not read client %s", assigneeID, *clientID)
	}
	return err
}

// getAssignerID returns nil for a task that actor gives to themselves.
func getAssignerID(actor access.Actor, assigneeID uuid.UUID) *uuid.UUID {
	if assigneeID == actor.ID {
		return nil
	}
	return &actor.ID
}
