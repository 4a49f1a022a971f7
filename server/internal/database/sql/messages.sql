-- name: GetReadableThread :one
SELECT * FROM readable_threads WHERE reader_id = @reader_id AND id = @id;

-- name: GetDirectThread :one
SELECT * FROM readable_threads WHERE reader_id = @reader_id AND pair_id = @pair_id::uuid;

-- name: ListReadableThreads :many
SELECT * FROM readable_threads WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageReadableThreads :many
SELECT * FROM readable_threads WHERE reader_id = @reader_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: ListThreadMembers :many
SELECT * FROM thread_members WHERE thread_id = ANY (@thread_ids::uuid[]) ORDER BY thread_id, user_id;

-- name: InsertThread :execrows
INSERT INTO threads (id, org_id, pair_id, title, last_message_at)
VALUES (@id, @org_id, @pair_id, @title, @created_at) ON CONFLICT (id) DO NOTHING;

-- name: RenameThread :exec
UPDATE threads SET title = @title, revision = revision + 1 WHERE id = @id AND title IS DISTINCT FROM @title;

-- name: ListActiveThreadCandidateIDs :many
SELECT id FROM users WHERE org_id = @org_id AND id = ANY (@user_ids::uuid[]) AND active;

-- name: InsertThreadMembers :exec
INSERT INTO thread_members (org_id, thread_id, user_id, joined_sequence, read_sequence)
SELECT org_id, id, unnest(@user_ids::uuid[]), last_sequence, last_sequence FROM threads WHERE id = @thread_id
ON CONFLICT DO NOTHING;

-- name: DeleteThreadMember :exec
DELETE FROM thread_members WHERE thread_id = @thread_id AND user_id = @user_id;

-- name: HasActiveThreadRecipient :one
SELECT EXISTS (
    SELECT FROM thread_members JOIN users ON users.id = user_id
    WHERE thread_id = @thread_id AND user_id <> @sender_id AND users.active
);

-- name: AdvanceThreadReadSequence :exec
UPDATE thread_members SET read_sequence = least(@sequence::integer, threads.last_sequence)
FROM threads
WHERE threads.id = thread_id AND thread_id = @thread_id AND user_id = @user_id
  AND read_sequence < least(@sequence::integer, threads.last_sequence);

-- name: IncrementThreadSequence :one
UPDATE threads SET last_sequence = last_sequence + 1, last_message_at = @sent_at WHERE id = @id RETURNING last_sequence;

-- name: InsertMessage :execrows
INSERT INTO messages (id, org_id, thread_id, sequence, sender_id, text, file_ids, sent_at)
VALUES (@id, @org_id, @thread_id, @sequence, @sender_id, @text, @file_ids, @sent_at) ON CONFLICT (id) DO NOTHING;

-- name: ListReadableMessages :many
SELECT * FROM readable_messages WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: PageReadableMessages :many
SELECT * FROM readable_messages WHERE reader_id = @reader_id AND thread_id = @thread_id AND sequence < @before_sequence::bigint
ORDER BY sequence DESC LIMIT @row_limit::integer;

-- name: GetReadableMessageByID :one
SELECT * FROM readable_messages WHERE reader_id = @reader_id AND id = @id;
