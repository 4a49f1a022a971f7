-- name: GetReadableNotice :one
SELECT * FROM readable_notices WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableNotices :many
SELECT * FROM readable_notices WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageReadableNotices :many
SELECT * FROM readable_notices
WHERE reader_id = @reader_id AND org_id = @org_id
  AND (published_at, id) < (@before_published_at::timestamptz, @before_id::uuid)
ORDER BY published_at DESC, id DESC LIMIT @row_limit::integer;

-- name: InsertNotice :execrows
INSERT INTO notices (id, org_id, author_id, title, body, pinned, published_at)
VALUES (@id, @org_id, @author_id, @title, @body, @pinned, @published_at) ON CONFLICT (id) DO NOTHING;

-- name: UpdateNotice :exec
UPDATE notices SET title = @title, body = @body, pinned = @pinned, edited_at = @edited_at, revision = revision + 1
WHERE id = @id;

-- name: WithdrawNotice :exec
UPDATE notices SET withdrawn_at = @withdrawn_at::timestamptz WHERE org_id = @org_id AND id = @id AND withdrawn_at IS NULL;

-- name: InsertNoticeRead :exec
INSERT INTO notice_reads (org_id, notice_id, user_id)
SELECT org_id, id, reader_id FROM readable_notices WHERE reader_id = @reader_id AND id = @id
ON CONFLICT DO NOTHING;
