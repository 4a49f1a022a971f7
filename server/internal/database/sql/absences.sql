-- name: HasApprovedAbsence :one
-- The range is half-open.
SELECT EXISTS (
    SELECT FROM absences
    WHERE user_id = @user_id AND status = 'approved' AND start_at < @range_end AND end_at > @range_start
);
