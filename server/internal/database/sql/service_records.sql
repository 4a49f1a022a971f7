-- name: ListServiceRecordClientIDs :many
SELECT DISTINCT entry.client_id::uuid
FROM users JOIN time_entries entry ON entry.user_id = users.id
WHERE users.org_id = @org_id AND entry.month = @month AND entry.client_id IS NOT NULL AND entry.end_at IS NOT NULL;

-- name: ListServiceRecordClients :many
SELECT id, file_number, first_name, last_name, birth_date FROM readable_clients
WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[])
ORDER BY file_number;

-- name: ListServiceRecordQuotas :many
SELECT * FROM readable_service_quotas
WHERE reader_id = @reader_id AND client_id = ANY (@client_ids::uuid[]) AND valid_from <= @last_day AND valid_until >= @first_day
ORDER BY valid_from;

-- name: ListServiceRecordEarlierUsage :many
-- What earlier months used of the period that contains first_day.
SELECT quota.id AS quota_id, sum(entry.billable_minutes)::integer AS billable_minutes,
       bool_and(statement.status IS NOT DISTINCT FROM 'locked')::boolean AS is_locked
FROM service_quotas quota
JOIN time_entries entry
  ON entry.client_id = quota.client_id AND entry.day < @first_day::date
 AND entry.day >= greatest(quota.valid_from,
         CASE quota.quota_period WHEN 'week' THEN date_trunc('week', sqlc.arg(first_day)::date)::date END)
LEFT JOIN month_statements statement ON statement.user_id = entry.user_id AND statement.month = entry.month
WHERE quota.id = ANY (@quota_ids::uuid[]) AND quota.quota_period <> 'month' AND entry.billable_minutes > 0
GROUP BY quota.id;

-- name: ListServiceRecordEntries :many
SELECT entry.id, entry.client_id::uuid AS client_id, entry.user_id, users.display_name AS worker_name, entry.doc_id,
       entry.activity, entry.day, entry.start_at, entry.end_at, entry.break_min, entry.worked_minutes,
       entry.billable_minutes, (statement.status IS NOT DISTINCT FROM 'locked')::boolean AS is_locked
FROM readable_time_entries entry
JOIN users ON users.id = entry.user_id
LEFT JOIN month_statements statement ON statement.user_id = entry.user_id AND statement.month = entry.month
WHERE entry.reader_id = @reader_id AND entry.client_id = ANY (@client_ids::uuid[])
  AND entry.day BETWEEN @first_day::date AND @last_day::date
ORDER BY entry.start_at, entry.id;

-- name: ListServiceRecordSignatures :many
-- The valid signatures of every version of the entries, the newest version first.
SELECT coalesce(entry.original_id, entry.id)::uuid AS original_id, entry.occurred_at, entry.ended_at,
       signatures.signer_name, signatures.signer_role, signatures.svg_path
FROM documentation entry
JOIN signatures ON signatures.doc_id = entry.id
WHERE (entry.id = ANY (@doc_ids::uuid[]) OR entry.original_id = ANY (@doc_ids::uuid[]))
  AND signatures.voided_at IS NULL
  AND EXISTS (SELECT FROM readable_documentation readable WHERE readable.id = entry.id AND readable.reader_id = @reader_id)
ORDER BY entry.version DESC, signatures.signed_at, signatures.id;
