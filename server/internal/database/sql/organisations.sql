-- name: InsertOrganisation :exec
INSERT INTO organisations (id, code, name, federal_state, api_key_hash)
VALUES (@id, @code, @name, @federal_state, @api_key_hash);

-- name: GetOrganisation :one
SELECT * FROM organisations WHERE id = @id;

-- name: GetOrganisationByCode :one
SELECT * FROM organisations WHERE code = @code;

-- name: GetOrganisationByAPIKey :one
SELECT * FROM organisations WHERE api_key_hash = @api_key_hash;

-- name: ListOrganisations :many
SELECT * FROM organisations ORDER BY id;

-- name: UpdateOrganisation :exec
UPDATE organisations
SET name = @name, federal_state = @federal_state, time_zone = @time_zone, extra_days_off = @extra_days_off,
    street = @street, postcode = @postcode, town = @town
WHERE id = @id;

-- name: HasRecordsInTimeZone :one
SELECT (EXISTS (SELECT FROM time_entries WHERE time_entries.org_id = @org_id)
     OR EXISTS (SELECT FROM absences WHERE absences.org_id = @org_id))::boolean;

-- name: ReplaceAPIKey :exec
WITH replaced AS (UPDATE organisations SET api_key_hash = @api_key_hash WHERE id = @id RETURNING id)
SELECT pg_notify('fallbuch_events', json_build_object('orgId', id, 'recheckReaderId', id)::text) FROM replaced;
