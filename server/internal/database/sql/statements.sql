-- name: GetStatementOwner :one
SELECT user_id FROM statement_readers WHERE reader_id = @reader_id AND user_id = @user_id;

-- name: GetReadableStatement :one
SELECT * FROM readable_month_statements WHERE reader_id = @reader_id AND user_id = @user_id AND month = @month;

-- name: ListReadableStatements :many
SELECT * FROM readable_month_statements WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: ListReadableMonthStatements :many
SELECT * FROM readable_month_statements WHERE reader_id = @reader_id AND month = @month ORDER BY user_id;

-- name: ListStatementTotals :many
SELECT users.id AS user_id, users.active,
       (SELECT coalesce(sum(worked_minutes), 0) FROM time_entries
        WHERE user_id = users.id AND month = @month)::integer AS total_minutes
FROM users JOIN statement_readers reader ON reader.user_id = users.id
WHERE reader.reader_id = @reader_id AND users.org_id = @org_id
ORDER BY users.display_name, users.id;

-- name: UpsertStatement :exec
INSERT INTO month_statements (id, org_id, user_id, month, status, submitted_by, submitted_at, locked_by, locked_at,
                              reopen_reason, total_minutes)
VALUES (@id, @org_id, @user_id, @month, @status, @submitted_by, @submitted_at, @locked_by, @locked_at, @reopen_reason,
        (SELECT coalesce(sum(worked_minutes), 0) FROM time_entries WHERE user_id = @user_id AND month = @month))
ON CONFLICT (user_id, month) DO UPDATE SET
    status = excluded.status, submitted_by = excluded.submitted_by, submitted_at = excluded.submitted_at,
    locked_by = excluded.locked_by, locked_at = excluded.locked_at, reopen_reason = excluded.reopen_reason,
    total_minutes = excluded.total_minutes;

-- name: ListStatementTimers :many
-- A timer from an earlier month reaches into this month once this month has started.
SELECT id, client_id, start_at FROM time_entries
WHERE user_id = @user_id AND end_at IS NULL
  AND (month = @month OR (month < @month AND @month <= @current_month::text));

-- name: ListStatementEntries :many
SELECT * FROM readable_time_entries
WHERE reader_id = @reader_id AND user_id = ANY (@user_ids::uuid[]) AND month = @month
ORDER BY start_at, id;

-- name: ListStatementDocumentation :many
-- The author's first versions that occurred in the month or are linked to one of its entries.
SELECT id, client_id, type, status, occurred_at, ended_at,
       EXISTS (SELECT FROM time_entries WHERE doc_id = entry.id) AS has_time_entry
FROM readable_documentation entry
WHERE reader_id = @reader_id AND entry.id IN (
    SELECT authored.id FROM documentation authored
    WHERE authored.author_id = @author_id AND authored.version = 1
      AND authored.occurred_at >= @month_start AND authored.occurred_at < @month_end
    UNION ALL SELECT unnest(@linked_ids::uuid[]))
ORDER BY occurred_at, id;

-- name: ListUsersDueForStatement :many
-- A stored statement has been reminded of or submitted before.
SELECT users.id FROM users
LEFT JOIN month_statements statement ON statement.user_id = users.id AND statement.month = @month
WHERE users.org_id = @org_id AND users.active AND statement.id IS NULL
  AND EXISTS (SELECT FROM time_entries WHERE user_id = users.id AND month = @month);

-- name: ListStatementMailRecipientIDs :many
SELECT id FROM users WHERE org_id = @org_id AND active AND role = 'manager' AND email IS NOT NULL;

-- name: ListStatementOwners :many
SELECT users.id, users.display_name, coalesce(statement.status, 'open')::text AS status
FROM users
JOIN statement_readers reader ON reader.user_id = users.id
LEFT JOIN month_statements statement ON statement.user_id = users.id AND statement.month = @month
WHERE reader.reader_id = @reader_id AND users.id = coalesce(sqlc.narg(user_id)::uuid, users.id)
ORDER BY users.display_name, users.id;
