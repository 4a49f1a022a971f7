-- name: GetReadableTimeEntry :one
SELECT * FROM readable_time_entries WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableTimeEntries :many
SELECT * FROM readable_time_entries WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageReadableTimeEntries :many
SELECT * FROM readable_time_entries
WHERE reader_id = @reader_id AND user_id = @user_id AND month = @month
  AND (start_at, id) > (@after_start::timestamptz, @after_id::uuid)
ORDER BY start_at, id LIMIT @row_limit::integer;

-- name: HasTimeEntry :one
SELECT EXISTS (SELECT FROM time_entries WHERE id = @id);

-- name: IsTimeEntryMonthClosed :one
SELECT EXISTS (SELECT FROM month_statements WHERE user_id = @user_id AND month = @month AND status <> 'open');

-- name: GetRunningTimeEntryID :one
SELECT id FROM time_entries WHERE user_id = @user_id AND end_at IS NULL;

-- name: GetOverlappingTimeEntryID :one
SELECT id FROM time_entries
WHERE user_id = @user_id AND id <> @id AND end_at IS NOT NULL
  AND tstzrange(start_at, end_at) && tstzrange(@start_at::timestamptz, @end_at::timestamptz)
ORDER BY start_at LIMIT 1;

-- name: HasTimerTimeEntryEndingAt :one
SELECT EXISTS (
    SELECT FROM time_entries
    WHERE client_id = @client_id::uuid AND user_id = @user_id AND source = 'timer' AND end_at = @end_at::timestamptz
);

-- name: UpsertTimeEntry :exec
INSERT INTO time_entries (id, org_id, user_id, client_id, assignment_id, doc_id, activity, start_at, end_at,
                          paused_at, break_min, source, note, day, month, revision)
VALUES (@id, @org_id, @user_id, @client_id, @assignment_id, @doc_id, @activity, @start_at, @end_at,
        @paused_at, @break_min, @source, @note, @day, @month, @revision)
ON CONFLICT (id) DO UPDATE SET
    client_id = excluded.client_id, assignment_id = excluded.assignment_id, doc_id = excluded.doc_id,
    activity = excluded.activity, start_at = excluded.start_at, end_at = excluded.end_at,
    paused_at = excluded.paused_at, break_min = excluded.break_min, note = excluded.note,
    day = excluded.day, month = excluded.month, revision = excluded.revision;

-- name: DeleteTimeEntry :exec
DELETE FROM time_entries WHERE id = @id;

-- The requested documentation comes first, then the linked one, then the first that overlaps.
-- name: FindDocumentationForTimeEntry :one
SELECT id FROM documentation
WHERE author_id = @user_id AND client_id = @client_id AND supersedes_id IS NULL
  AND (id = sqlc.narg(requested_id)::uuid OR id = sqlc.narg(linked_id)::uuid
       OR get_visit_range(occurred_at, ended_at) && get_visit_range(@start_at::timestamptz, sqlc.narg(end_at)::timestamptz))
ORDER BY id = sqlc.narg(requested_id)::uuid DESC, id = sqlc.narg(linked_id)::uuid DESC, occurred_at
LIMIT 1;

-- A running timer counts up to now.
-- name: LinkTimeEntriesToDocumentation :exec
UPDATE time_entries entry SET doc_id = documentation.id
FROM documentation
WHERE documentation.id = @doc_id::uuid AND documentation.supersedes_id IS NULL AND entry.doc_id IS NULL
  AND entry.user_id = documentation.author_id AND entry.client_id = documentation.client_id
  -- Bounds the index scan. Only a running timer is longer than a day.
  AND entry.start_at >= least(documentation.occurred_at - interval '25 hours',
      (SELECT timer.start_at FROM time_entries timer WHERE timer.user_id = documentation.author_id AND timer.end_at IS NULL))
  AND entry.start_at < upper(get_visit_range(documentation.occurred_at, documentation.ended_at))
  AND get_visit_range(entry.start_at, coalesce(entry.end_at, @now::timestamptz))
      && get_visit_range(documentation.occurred_at, documentation.ended_at);

-- Documentation without an end keeps the entries of its day, because its duration is unknown.
-- name: UnlinkTimeEntriesFromDocumentation :exec
UPDATE time_entries entry SET doc_id = NULL
FROM documentation
WHERE documentation.id = @doc_id::uuid AND entry.doc_id = documentation.id
  AND NOT (entry.client_id = documentation.client_id AND (
      tstzrange(entry.start_at, entry.end_at) && get_visit_range(documentation.occurred_at, documentation.ended_at)
      OR (documentation.ended_at IS NULL
          AND entry.day = (documentation.occurred_at AT TIME ZONE @time_zone::text)::date)));
