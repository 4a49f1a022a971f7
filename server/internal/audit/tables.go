package audit

import "fallbuch/server/internal/api"

// recordTable says what the record hash of an entity covers. The definitions live in the binary,
// out of reach of whoever can write to the database. Changing one invalidates the stored hashes.
type recordTable struct {
	name string
	// fields is a select list.
	fields string
}

const signatureFields = `id, doc_id, client_id, signer_name, signer_role, svg_path, signed_at, signature_scope, voided_at`

// recordTables leaves out the columns that change without an event of their record: `revision`,
// the link and billable minutes of a time entry, and whether a draft is signed.
var recordTables = map[api.Entity]recordTable{
	api.EntityDocumentation: {"documentation", `
		id, client_id, assignment_id, author_id, type, occurred_at, ended_at, participants, body_html, file_ids,
		status = 'final', finalized_at, content_hash, version, supersedes_id, original_id, correction_reason,
		confidential, child_protection_concern, concern_summary,
		CASE WHEN status = 'final' THEN
			ARRAY(SELECT ROW(` + signatureFields + `) FROM signatures WHERE doc_id = documentation.id ORDER BY id) END,
		CASE WHEN status = 'final' THEN
			ARRAY(SELECT ROW(id, sha256) FROM files WHERE id = ANY (documentation.file_ids) ORDER BY id) END`},
	api.EntitySignature: {"signatures", signatureFields},
	api.EntityFileAsset: {"files", `
		id, client_id, doc_id, message_id, thread_id, vehicle_booking_id,
		name, storage_key, mime, size_bytes, sha256, uploaded_by, created_at`},
	api.EntityTimeEntry: {"time_entries", `
		id, user_id, client_id, assignment_id, activity, start_at, end_at, paused_at, break_min, source, note, day, month`},
	api.EntityMonthStatement: {"month_statements", `
		id, user_id, month, status, CASE WHEN status <> 'open' THEN total_minutes END,
		submitted_by, submitted_at, locked_by, locked_at, reopen_reason`},
	api.EntityServiceQuota: {"service_quotas", `
		id, client_id, payer_name, payer_reference, legal_basis, valid_from, valid_until,
		quota_minutes, quota_period, billable_activities, rounding_minutes`},
	api.EntityAbsence: {"absences", `
		id, user_id, kind, start_date, end_date, half_day_period, note, status,
		decided_by, decided_at, rejection_reason, cover_recipient_id, handover_note`},
	api.EntityClient: {"clients", `
		id, file_number, first_name, last_name, birth_date, status, closed_on,
		street, postcode, town, custody, language, safety_note,
		ARRAY(SELECT user_id FROM client_access WHERE client_id = clients.id AND assignment_id IS NULL ORDER BY user_id)`},
	api.EntityContact:      {"contacts", `id, client_id, name, relation, phone, email`},
	api.EntityUser:         {"users", `id, username, display_name, role, active, email`},
	api.EntityOrganisation: {"organisations", `id, code, name, time_zone, federal_state, extra_days_off, street, postcode, town`},
}
