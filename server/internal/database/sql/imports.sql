-- name: GetUserByUsername :one
SELECT * FROM users WHERE org_id = @org_id AND username = @username;

-- name: FindClientID :one
SELECT id FROM clients WHERE org_id = @org_id AND file_number = @file_number;

-- name: ListQuotasForImport :many
SELECT * FROM readable_service_quotas WHERE reader_id = @reader_id AND client_id = @client_id;
