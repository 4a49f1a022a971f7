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
