-- name: PageStaff :many
-- OFFSET 0 keeps each EXISTS on the user's index. The planner would otherwise hash the whole table.
SELECT users.id, users.display_name, users.role, users.working_weekdays,
       EXISTS (SELECT FROM absences
               WHERE user_id = users.id AND status = 'approved'
                 AND start_at <= @now::timestamptz AND end_at > @now::timestamptz OFFSET 0) AS is_absent,
       EXISTS (SELECT FROM assignments
               WHERE owner_id = users.id AND status = 'scheduled'
                 AND start_at <= @now::timestamptz AND end_at > @now::timestamptz OFFSET 0) AS has_current_assignment,
       EXISTS (SELECT FROM time_entries WHERE user_id = users.id AND end_at IS NULL) AS has_running_timer,
       (SELECT coalesce(sum(worked_minutes), 0) FROM time_entries
        WHERE user_id = users.id AND month = @month::text)::integer AS month_minutes
FROM users
WHERE users.org_id = @org_id AND users.active AND users.id > @after_id
ORDER BY users.id LIMIT @row_limit::integer;
