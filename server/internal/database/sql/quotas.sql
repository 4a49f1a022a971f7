-- name: GetReadableQuota :one
SELECT * FROM readable_service_quotas WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableQuotas :many
SELECT * FROM readable_service_quotas WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: ListQuotaUsage :many
-- week_start is empty unless the quota is weekly.
SELECT quota.id AS quota_id, entry.month,
       (CASE WHEN quota.quota_period = 'week' THEN to_char(date_trunc('week', entry.day::timestamp), 'YYYY-MM-DD')
             ELSE '' END)::text AS week_start,
       sum(entry.billable_minutes)::integer AS used_minutes
FROM service_quotas quota
JOIN time_entries entry ON entry.client_id = quota.client_id AND entry.day BETWEEN quota.valid_from AND quota.valid_until
WHERE quota.id = ANY (@ids::uuid[]) AND entry.billable_minutes > 0
GROUP BY 1, 2, 3;

-- name: UpsertQuota :execrows
INSERT INTO service_quotas (id, org_id, client_id, payer_name, payer_reference, legal_basis, valid_from, valid_until,
                            quota_minutes, quota_period, billable_activities, rounding_minutes)
VALUES (@id, @org_id, @client_id, @payer_name, @payer_reference, @legal_basis, @valid_from, @valid_until,
        @quota_minutes, @quota_period, @billable_activities, @rounding_minutes)
ON CONFLICT (id) DO UPDATE SET
    client_id = excluded.client_id, payer_name = excluded.payer_name, payer_reference = excluded.payer_reference,
    legal_basis = excluded.legal_basis, valid_from = excluded.valid_from, valid_until = excluded.valid_until,
    quota_minutes = excluded.quota_minutes, quota_period = excluded.quota_period,
    billable_activities = excluded.billable_activities, rounding_minutes = excluded.rounding_minutes
WHERE service_quotas.org_id = excluded.org_id;

-- name: DeleteQuota :exec
DELETE FROM service_quotas WHERE org_id = @org_id AND id = @id;

-- name: ListLockedQuotaDays :many
SELECT DISTINCT entry.day
FROM time_entries entry
JOIN month_statements statement ON statement.user_id = entry.user_id AND statement.month = entry.month
WHERE entry.client_id = @client_id::uuid AND entry.day BETWEEN @valid_from::date AND @valid_until::date
  AND statement.status = 'locked'
ORDER BY entry.day;

-- name: UpdateBillableMinutes :exec
UPDATE time_entries SET billable_minutes = get_billable_minutes(client_id, day, activity, worked_minutes)
WHERE client_id = ANY (@client_ids::uuid[])
  AND billable_minutes <> get_billable_minutes(client_id, day, activity, worked_minutes);
