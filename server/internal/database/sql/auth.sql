-- name: GetAccount :one
SELECT users.*
FROM users JOIN organisations ON organisations.id = users.org_id
WHERE organisations.code = @code AND users.username = @username;

-- name: CountAccountAttempt :one
INSERT INTO account_attempts AS attempts (account_hash, attempt_count, window_started_at)
VALUES (@account_hash, 1, @now)
ON CONFLICT (account_hash) DO UPDATE SET
    attempt_count = CASE WHEN attempts.window_started_at <= @expired_at THEN 1 ELSE attempts.attempt_count + 1 END,
    window_started_at = CASE WHEN attempts.window_started_at <= @expired_at THEN @now ELSE attempts.window_started_at END
RETURNING attempt_count;

-- name: ResetAccountAttempts :exec
DELETE FROM account_attempts WHERE account_hash = @account_hash;

-- name: DeleteAccountAttempts :exec
DELETE FROM account_attempts WHERE window_started_at < @started_before;

-- name: InsertSession :execrows
-- Inserts nothing if the password changed or the user was deactivated since the password was checked.
INSERT INTO sessions (id, org_id, user_id, device_name, refresh_hash, created_at, last_used_at)
SELECT @id, users.org_id, users.id, @device_name, @refresh_hash, @now, @now
FROM users WHERE users.id = @user_id AND active AND password_hash = @password_hash FOR SHARE;

-- name: GetSessionActor :one
SELECT sessions.*, users.role, users.active, organisations.time_zone
FROM sessions
JOIN users ON users.id = sessions.user_id
JOIN organisations ON organisations.id = sessions.org_id
WHERE sessions.id = @id;

-- name: RotateRefreshToken :execrows
UPDATE sessions SET previous_refresh_hash = @used_hash, refresh_hash = @new_hash, last_used_at = @now
WHERE id = @id AND @used_hash IN (refresh_hash, previous_refresh_hash);

-- name: EndSession :execrows
WITH ended AS (
    UPDATE sessions SET end_reason = 'session_revoked' WHERE id = @id AND user_id = @user_id RETURNING org_id, user_id
)
SELECT pg_notify('fallbuch_events', json_build_object('orgId', org_id, 'recheckReaderId', user_id)::text) FROM ended;

-- name: EndUserSessions :exec
-- Deactivation also overrides password_changed, so that such a phone deletes its outbox too.
WITH ended AS (
    UPDATE sessions SET end_reason = @end_reason::text
    WHERE user_id = @user_id AND id <> @kept_session_id AND (end_reason IS NULL OR @end_reason = 'user_deactivated')
    RETURNING org_id, user_id
)
SELECT pg_notify('fallbuch_events', json_build_object('orgId', org_id, 'recheckReaderId', user_id)::text) FROM ended;

-- name: ListUserSessions :many
SELECT * FROM sessions WHERE user_id = @user_id AND end_reason IS NULL AND last_used_at > @used_after
ORDER BY last_used_at DESC;

-- name: GetAccountByID :one
SELECT sqlc.embed(users), organisations.code AS organisation_code, organisations.name AS organisation_name
FROM users JOIN organisations ON organisations.id = users.org_id
WHERE users.id = @id;

-- name: SetPasswordHash :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id;

-- name: UpsertPasswordCode :exec
INSERT INTO password_codes (user_id, code_hash, expires_at) VALUES (@user_id, @code_hash, @expires_at)
ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;

-- name: HasPasswordCode :one
SELECT EXISTS (SELECT FROM password_codes WHERE user_id = @user_id AND code_hash = @code_hash AND expires_at > @now);

-- name: DeletePasswordCode :exec
DELETE FROM password_codes WHERE user_id = @user_id;
