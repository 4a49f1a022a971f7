-- name: GetReadableDocumentation :one
SELECT * FROM readable_documentation WHERE reader_id = @reader_id AND id = @id;

-- name: ListReadableDocumentation :many
SELECT * FROM readable_documentation WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]);

-- name: GetDocumentationCorrectionID :one
SELECT id FROM documentation WHERE supersedes_id = @id::uuid;

-- name: ListConcernVersionIDs :many
SELECT id FROM documentation WHERE (id = @original_id OR original_id = @original_id) AND concern_summary = @concern_summary;

-- name: CanReadDocumentation :one
SELECT EXISTS (SELECT FROM readable_documentation WHERE reader_id = @reader_id AND id = @id);

-- name: InsertDocumentation :exec
INSERT INTO documentation (id, org_id, client_id, assignment_id, author_id, type, occurred_at, ended_at, participants,
                           body_html, file_ids, status, version, supersedes_id, original_id, correction_reason,
                           confidential, child_protection_concern, concern_summary)
VALUES (@id, @org_id, @client_id, @assignment_id, @author_id, @type, @occurred_at, @ended_at, @participants,
        @body_html, @file_ids, 'draft', @version, @supersedes_id, @original_id, @correction_reason,
        @confidential, @child_protection_concern, @concern_summary);

-- name: UpdateDocumentation :exec
UPDATE documentation SET
    assignment_id = @assignment_id, type = @type, occurred_at = @occurred_at, ended_at = @ended_at,
    participants = @participants, body_html = @body_html, file_ids = @file_ids,
    correction_reason = @correction_reason, confidential = @confidential,
    child_protection_concern = @child_protection_concern, concern_summary = @concern_summary,
    revision = revision + 1
WHERE id = @id;

-- name: UpdateDocumentationStatus :exec
UPDATE documentation SET status = CASE
    WHEN EXISTS (SELECT FROM signatures WHERE doc_id = documentation.id AND voided_at IS NULL) THEN 'signed'
    ELSE 'draft' END
WHERE documentation.id = @id;

-- name: FinaliseDocumentation :exec
UPDATE documentation SET status = 'final', finalized_at = @finalized_at::timestamptz, content_hash = @content_hash::text
WHERE id = @id;

-- name: DeleteDocumentation :exec
DELETE FROM documentation WHERE id = @id;

-- name: InsertConcernAcknowledgement :exec
INSERT INTO concern_acknowledgements (org_id, original_id, concern_summary, acknowledged_by, acknowledged_at)
VALUES (@org_id, @original_id, @concern_summary, @acknowledged_by, @acknowledged_at);

-- name: ListReadableSignatures :many
SELECT * FROM readable_signatures WHERE reader_id = @reader_id AND id = ANY (@ids::uuid[]) ORDER BY signed_at, id;

-- name: ListDocumentationSignatureIDs :many
SELECT id FROM signatures WHERE doc_id = @doc_id;

-- name: InsertSignature :exec
INSERT INTO signatures (id, org_id, doc_id, client_id, signer_name, signer_role, svg_path, signed_at, signature_scope, voided_at)
VALUES (@id, @org_id, @doc_id, @client_id, @signer_name, @signer_role, @svg_path, @signed_at, @signature_scope, @voided_at);

-- name: VoidSignature :exec
UPDATE signatures SET voided_at = @voided_at::timestamptz WHERE id = @id;

-- name: DeleteDocumentationSignatures :many
DELETE FROM signatures WHERE doc_id = @doc_id RETURNING id;

-- name: HasFinalDocumentationCorrection :one
SELECT EXISTS (SELECT FROM documentation WHERE supersedes_id = @id::uuid AND status = 'final');
