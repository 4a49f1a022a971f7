-- name: PageClientHistory :many
-- Each branch reads at most row_limit rows from its index.
(SELECT entry.id, entry.occurred_at AS at FROM readable_documentation entry
 WHERE entry.reader_id = @reader_id AND entry.client_id = @client_id::uuid
   AND (entry.occurred_at, entry.id) < (@before_at::timestamptz, @before_id::uuid)
 ORDER BY entry.occurred_at DESC, entry.id DESC LIMIT @row_limit::integer)
UNION ALL
(SELECT entry.id, entry.start_at AS at FROM readable_time_entries entry
 WHERE entry.reader_id = @reader_id AND entry.client_id = @client_id::uuid
   AND (entry.start_at, entry.id) < (@before_at::timestamptz, @before_id::uuid)
 ORDER BY entry.start_at DESC, entry.id DESC LIMIT @row_limit::integer)
ORDER BY 2 DESC, 1 DESC LIMIT @row_limit::integer;
