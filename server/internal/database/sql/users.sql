-- name: GetUser :one
SELECT * FROM users WHERE org_id = @org_id AND id = @id;

-- name: ListReadableUsers :many
SELECT * FROM readable_users WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: ListCoordinatorIDs :many
SELECT id FROM users WHERE org_id = @org_id AND active AND role <> 'caseworker';

-- name: UpsertUser :execrows
-- An organisation's id is the reader id of its web platform, so no user may take it.
INSERT INTO users (id, org_id, username, display_name, role, active, email, language, password_hash,
                   weekly_minutes, working_weekdays, annual_leave_days, leave_carry_over)
SELECT @id, @org_id, @username, @display_name, @role, @active, @email, @language, @password_hash,
       @weekly_minutes, @working_weekdays, @annual_leave_days, @leave_carry_over
WHERE NOT EXISTS (SELECT FROM organisations WHERE organisations.id = @id)
ON CONFLICT (id) DO UPDATE SET
    username = excluded.username, display_name = excluded.display_name, role = excluded.role,
    active = excluded.active, email = excluded.email, language = excluded.language,
    password_hash = excluded.password_hash, weekly_minutes = excluded.weekly_minutes,
    working_weekdays = excluded.working_weekdays, annual_leave_days = excluded.annual_leave_days,
    leave_carry_over = excluded.leave_carry_over
WHERE users.org_id = excluded.org_id;
