-- name: GetAssignment :one
SELECT * FROM assignments WHERE org_id = @org_id AND id = @id;

-- name: GetReadableAssignment :one
SELECT * FROM readable_assignments WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableAssignments :many
SELECT * FROM readable_assignments WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageReadableAssignments :many
SELECT * FROM readable_assignments
WHERE reader_id = @reader_id AND org_id = @org_id AND (start_at, id) > (@after_start::timestamptz, @after_id::uuid)
  AND start_at < @range_end AND end_at > @range_start
  AND (sqlc.narg(owner_id)::uuid IS NULL OR owner_id = sqlc.narg(owner_id))
ORDER BY start_at, id LIMIT @row_limit::integer;

-- name: ListScheduledAssignmentsOfOwner :many
-- Assignments without a grant come first, because revoking a grant can pool them for another cause.
SELECT * FROM assignments
WHERE owner_id = @owner_id::uuid AND status = 'scheduled' AND end_at > @ends_after
  AND (sqlc.narg(starts_before)::timestamptz IS NULL OR start_at < sqlc.narg(starts_before))
ORDER BY grant_expires_at NULLS FIRST, start_at, id;

-- name: HasOtherAssignmentInSeries :one
SELECT EXISTS (SELECT FROM assignments WHERE series_id = @series_id AND owner_id = @owner_id AND id <> @id);

-- name: InsertAssignment :one
INSERT INTO assignments (id, org_id, client_id, owner_id, start_at, end_at, kind, status, pooled_at, pool_cause, series_id)
VALUES (@id, @org_id, @client_id, @owner_id, @start_at, @end_at, @kind, @status, @pooled_at, @pool_cause, @series_id)
RETURNING *;

-- name: RescheduleAssignment :one
UPDATE assignments SET start_at = @start_at, end_at = @end_at, kind = @kind, revision = revision + 1
WHERE id = @id RETURNING *;

-- name: CancelAssignment :exec
UPDATE assignments SET status = 'cancelled', absence_id = NULL, cover_recipient_id = NULL WHERE id = @id;

-- name: MarkAssignmentDone :exec
UPDATE assignments SET status = 'done' WHERE id = @id AND owner_id = @owner_id::uuid AND status = 'scheduled';

-- name: SetAssignmentGrantExpiry :exec
UPDATE assignments SET grant_expires_at = @grant_expires_at WHERE id = @id;

-- name: UpsertAssignmentGrant :execrows
INSERT INTO client_access (org_id, client_id, user_id, assignment_id, expires_at)
VALUES (@org_id, @client_id, @user_id, @assignment_id::uuid, @expires_at::timestamptz)
ON CONFLICT (client_id, user_id, assignment_id) DO UPDATE SET expires_at = excluded.expires_at
WHERE client_access.expires_at <> excluded.expires_at;

-- name: DeleteAssignmentGrant :one
DELETE FROM client_access WHERE assignment_id = @assignment_id::uuid RETURNING client_id, user_id;

-- name: ListExpiredAssignmentGrants :many
SELECT assignment_id::uuid FROM client_access WHERE org_id = @org_id AND expires_at <= @now::timestamptz;

-- name: GetClientAccessOfUser :one
SELECT (count(*) > 0)::boolean AS has_access, (count(*) > count(assignment_id))::boolean AS is_permanent
FROM client_access WHERE client_id = @client_id AND user_id = @user_id;

-- name: ListScheduledAssignmentsWithoutGrant :many
SELECT * FROM assignments
WHERE assignments.client_id = @client_id AND owner_id = @owner_id::uuid AND status = 'scheduled' AND end_at > @now
  AND NOT EXISTS (SELECT FROM client_access WHERE assignment_id = assignments.id)
ORDER BY start_at, id;
