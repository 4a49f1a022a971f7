-- The channels that each reader caches. A channel's older entries count as changed at
-- granted_version, so a newly assigned client or thread arrives with its whole history.
CREATE VIEW feed_subscriptions AS
SELECT reader.id AS reader_id, reader.org_id, channel::text COLLATE "C" AS channel, 0::bigint AS granted_version
FROM readers reader, unnest(CASE reader.role
    WHEN 'platform' THEN ARRAY['platform']
    WHEN 'manager' THEN ARRAY[reader.id::text, 'organisation', 'coordinators', 'managers']
    WHEN 'coordinator' THEN ARRAY[reader.id::text, 'organisation', 'coordinators']
    ELSE ARRAY[reader.id::text, 'organisation'] END) AS channel
UNION ALL
SELECT user_id, org_id, client_id::text COLLATE "C", max(granted_version)
FROM client_access GROUP BY user_id, org_id, client_id
UNION ALL
SELECT user_id, org_id, ('thread ' || thread_id::text) COLLATE "C", granted_version FROM thread_members;
