-- name: HasApprovedAbsence :one
-- The range is half-open.
SELECT EXISTS (
    SELECT FROM absences
    WHERE user_id = @user_id AND status = 'approved' AND start_at < @range_end AND end_at > @range_start
);

-- name: GetReadableAbsence :one
SELECT * FROM readable_absences WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableAbsences :many
SELECT * FROM readable_absences WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageReadableAbsences :many
SELECT * FROM readable_absences
WHERE reader_id = @reader_id AND org_id = @org_id
  AND (sqlc.narg(user_id)::uuid IS NULL OR user_id = sqlc.narg(user_id))
  AND (sqlc.narg(status)::text IS NULL OR status = sqlc.narg(status))
  AND (start_date, id) < (@before_date::date, @before_id::uuid)
ORDER BY start_date DESC, id DESC LIMIT @row_limit::integer;

-- name: ListActiveAbsences :many
-- The requested and approved absences of a user that overlap a half-open range.
SELECT * FROM readable_absences
WHERE reader_id = @reader_id AND user_id = @user_id AND status IN ('requested', 'approved')
  AND end_at > @range_start AND start_at < @range_end
ORDER BY start_at;

-- name: InsertAbsence :execrows
INSERT INTO absences (id, org_id, user_id, kind, start_date, end_date, half_day_period, start_at, end_at,
                      note, status, cover_recipient_id, handover_note, revision)
VALUES (@id, @org_id, @user_id, @kind, @start_date, @end_date, @half_day_period, @start_at, @end_at,
        @note, @status, @cover_recipient_id, @handover_note, 1)
ON CONFLICT (id) DO NOTHING;

-- name: UpdateAbsence :exec
UPDATE absences
SET kind = @kind, start_date = @start_date, end_date = @end_date, half_day_period = @half_day_period,
    start_at = @start_at, end_at = @end_at, note = @note, cover_recipient_id = @cover_recipient_id,
    handover_note = @handover_note, revision = revision + 1
WHERE id = @id;

-- name: DecideAbsence :exec
UPDATE absences
SET status = @status, decided_by = @decided_by, decided_at = @decided_at, rejection_reason = @rejection_reason
WHERE id = @id;

-- name: CancelAbsence :exec
UPDATE absences SET status = 'cancelled' WHERE id = @id;
