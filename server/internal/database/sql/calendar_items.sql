-- name: GetReadableCalendarItem :one
SELECT * FROM readable_calendar_items WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableCalendarItems :many
SELECT * FROM readable_calendar_items WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageReadableCalendarItems :many
SELECT * FROM readable_calendar_items
WHERE reader_id = @reader_id AND org_id = @org_id AND (start_at, id) > (@after_start::timestamptz, @after_id::uuid)
  AND start_at < @range_end AND end_at > @range_start
  AND (sqlc.narg(user_id)::uuid IS NULL OR user_id = sqlc.narg(user_id))
ORDER BY start_at, id LIMIT @row_limit::integer;

-- name: InsertCalendarItem :exec
INSERT INTO calendar_items (id, org_id, user_id, kind, title, start_at, end_at, client_id, series_id, planned_by, revision)
VALUES (@id, @org_id, @user_id, @kind, @title, @start_at, @end_at, @client_id, @series_id, @planned_by, 1);

-- name: UpdateCalendarItem :exec
UPDATE calendar_items SET
    user_id = @user_id, kind = @kind, title = @title, start_at = @start_at, end_at = @end_at,
    client_id = @client_id, planned_by = @planned_by, revision = revision + 1
WHERE id = @id
  AND (user_id, kind, title, start_at, end_at, client_id)
      IS DISTINCT FROM (@user_id, @kind, @title, @start_at, @end_at, @client_id);

-- name: DeleteCalendarItem :exec
DELETE FROM calendar_items WHERE id = @id;
