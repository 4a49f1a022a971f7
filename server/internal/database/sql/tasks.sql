-- name: GetReadableTask :one
SELECT * FROM readable_tasks WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableTasks :many
SELECT * FROM readable_tasks WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: InsertTask :execrows
INSERT INTO tasks (id, org_id, user_id, title, note, due_at, client_id, assigned_by, for_coordinators, vehicle_booking_id)
VALUES (@id, @org_id, @user_id, @title, @note, @due_at, @client_id, @assigned_by, @for_coordinators, @vehicle_booking_id)
ON CONFLICT (id) DO NOTHING;

-- name: UpdateTask :exec
UPDATE tasks SET user_id = @user_id, title = @title, note = @note, due_at = @due_at, client_id = @client_id,
    assigned_by = @assigned_by, for_coordinators = @for_coordinators,
    revision = revision + ((user_id, title, note, due_at, client_id, for_coordinators)
        IS DISTINCT FROM (@user_id, @title, @note, @due_at, @client_id, @for_coordinators))::integer
WHERE id = @id;

-- name: CompleteTask :exec
UPDATE tasks SET done_at = @done_at::timestamptz WHERE id = @id AND done_at IS NULL;

-- name: ReopenTask :exec
UPDATE tasks SET done_at = NULL WHERE id = @id AND done_at IS NOT NULL;

-- name: DeleteTask :exec
DELETE FROM tasks WHERE id = @id;

-- name: CanTaskAssigneeReadClient :one
SELECT EXISTS (SELECT FROM client_readers WHERE reader_id = @user_id AND client_id = @client_id);

-- name: GetDamageTaskAssignee :one
-- Prefers a coordinator, then a manager. An organisation with neither keeps the task with the driver.
SELECT id, language FROM users
WHERE org_id = @org_id AND ((active AND role <> 'caseworker') OR id = @driver_id)
ORDER BY active DESC, array_position('{coordinator,manager,caseworker}'::text[], role), id LIMIT 1;
