-- name: PageReadablePool :many
SELECT * FROM readable_assignments
WHERE reader_id = @reader_id AND org_id = @org_id AND status = 'pooled' AND end_at > @now
  AND (start_at, id) > (@after_start::timestamptz, @after_id::uuid)
ORDER BY start_at, id LIMIT @row_limit::integer;

-- name: PoolAssignment :exec
UPDATE assignments SET
    status = 'pooled', owner_id = NULL, pooled_at = @now::timestamptz, pool_cause = @pool_cause::text,
    pool_reason = @pool_reason, released_by = @released_by, absence_id = @absence_id,
    cover_recipient_id = @cover_recipient_id,
    handover_note = nullif(coalesce(sqlc.narg(handover_note), handover_note), '')
WHERE id = @id;

-- name: SetAssignmentOwner :one
-- A releaser who gets the assignment again leaves no trace of the release.
UPDATE assignments SET
    status = 'scheduled', owner_id = @owner_id::uuid, absence_id = NULL, cover_recipient_id = NULL,
    grant_expires_at = NULL,
    pool_cause = CASE WHEN released_by = @owner_id::uuid THEN NULL ELSE pool_cause END,
    pool_reason = CASE WHEN released_by = @owner_id::uuid THEN NULL ELSE pool_reason END,
    released_by = nullif(released_by, @owner_id::uuid)
WHERE id = @id AND status = @expected_status
RETURNING *;

-- name: OpenAssignmentToAll :exec
UPDATE assignments SET cover_recipient_id = NULL WHERE id = @id;

-- name: ListCoverRequestAssignments :many
SELECT * FROM assignments
WHERE org_id = @org_id AND status = 'pooled' AND cover_recipient_id = @recipient_id::uuid AND end_at > @ends_after
  AND (sqlc.narg(starts_before)::timestamptz IS NULL OR start_at < sqlc.narg(starts_before));

-- name: GetAbsenceForPool :one
SELECT user_id, status, start_at, end_at, cover_recipient_id, handover_note
FROM absences WHERE org_id = @org_id AND id = @id;

-- name: ListAssignmentsPooledByAbsence :many
-- Assignments with a grant come first, because the others can depend on that access.
SELECT * FROM assignments WHERE org_id = @org_id AND status = 'pooled' AND absence_id = @absence_id::uuid
ORDER BY grant_expires_at NULLS LAST, start_at, id;

-- name: FindAbsenceOfPooledAssignment :one
-- Returns an approved absence of the releaser that overlaps the assignment, the linked one first.
SELECT absences.id FROM assignments
JOIN absences ON absences.user_id = assignments.released_by AND absences.status = 'approved'
    AND absences.start_at < assignments.end_at AND absences.end_at > assignments.start_at
WHERE assignments.id = @id
ORDER BY absences.id = assignments.absence_id DESC LIMIT 1;

-- name: LinkAssignmentToAbsence :exec
UPDATE assignments SET absence_id = @absence_id::uuid WHERE id = @id AND absence_id <> @absence_id::uuid;

-- name: ListUnalertedPoolAssignmentIDs :many
SELECT assignments.id FROM assignments
WHERE assignments.org_id = @org_id AND status = 'pooled' AND end_at > @now AND start_at <= @latest_start
  AND NOT EXISTS (SELECT FROM alerts WHERE record_id = assignments.id AND alerts.kind = 'pool_starting_soon');

-- name: ListAssignmentCandidates :many
-- A shift is no clash: it is the time in which a user is on duty.
SELECT users.id, users.display_name,
       EXISTS (SELECT FROM absences WHERE absences.user_id = users.id AND absences.status = 'approved'
               AND absences.start_at < target.end_at AND absences.end_at > target.start_at) AS is_absent,
       (EXISTS (SELECT FROM assignments other WHERE other.owner_id = users.id AND other.status <> 'cancelled'
                AND other.id <> target.id AND other.start_at < target.end_at AND other.end_at > target.start_at)
        OR EXISTS (SELECT FROM calendar_items item WHERE item.user_id = users.id AND item.kind <> 'shift'
                   AND item.start_at < target.end_at AND item.end_at > target.start_at))::boolean AS is_busy,
       (EXISTS (SELECT FROM client_access WHERE client_id = target.client_id AND user_id = users.id)
        OR EXISTS (SELECT FROM assignments other WHERE other.client_id = target.client_id
                   AND other.owner_id = users.id AND other.status = 'done'))::boolean AS knows_client,
       (SELECT coalesce(sum(extract(epoch FROM other.end_at - other.start_at)), 0) / 60 FROM assignments other
        WHERE other.owner_id = users.id AND other.status <> 'cancelled'
          AND other.end_at > @week_start AND other.start_at < @week_end)::integer AS planned_minutes
FROM assignments target JOIN users ON users.org_id = target.org_id AND users.active
WHERE target.id = @id
ORDER BY is_absent, is_busy, knows_client DESC, users.role <> 'caseworker', planned_minutes, users.display_name, users.id;
