CREATE TABLE documentation (
    id                       uuid PRIMARY KEY,
    org_id                   uuid NOT NULL,
    client_id                uuid NOT NULL,
    assignment_id            uuid,
    author_id                uuid NOT NULL,
    type                     text NOT NULL CHECK (type IN ('home_visit', 'parent_meeting', 'assignment', 'other')),
    occurred_at              timestamptz NOT NULL,
    ended_at                 timestamptz,
    participants             text NOT NULL,
    body_html                text NOT NULL,
    file_ids                 uuid[] NOT NULL DEFAULT '{}',
    status                   text NOT NULL CHECK (status IN ('draft', 'signed', 'final')),
    finalized_at             timestamptz,
    content_hash             text,
    version                  integer NOT NULL DEFAULT 1,
    supersedes_id            uuid UNIQUE,
    -- The id of version 1. NULL on version 1 itself.
    original_id              uuid,
    correction_reason        text,
    confidential             boolean NOT NULL DEFAULT false,
    child_protection_concern boolean NOT NULL DEFAULT false,
    concern_summary          text,
    revision                 integer NOT NULL DEFAULT 1,
    feed_channels            text[] NOT NULL GENERATED ALWAYS AS (array_remove(ARRAY[
        client_id::text,
        CASE WHEN child_protection_concern THEN 'coordinators' END,
        CASE WHEN status = 'final' THEN 'platform' END
    ], NULL)) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    FOREIGN KEY (org_id, assignment_id) REFERENCES assignments (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, supersedes_id) REFERENCES documentation (org_id, id),
    FOREIGN KEY (org_id, original_id) REFERENCES documentation (org_id, id)
);
CREATE INDEX documentation_by_original ON documentation (original_id) WHERE original_id IS NOT NULL;
CREATE INDEX documentation_by_client ON documentation (client_id, occurred_at, id);
CREATE INDEX documentation_by_visit ON documentation (client_id, author_id) INCLUDE (id, occurred_at, ended_at)
    WHERE supersedes_id IS NULL;
CREATE INDEX documentation_by_author ON documentation (author_id, occurred_at);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON documentation
    FOR EACH ROW EXECUTE FUNCTION publish_row('documentation');
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON documentation
    FOR EACH ROW WHEN (OLD.status = 'final') EXECUTE FUNCTION refuse_change();
CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON documentation
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TABLE signatures (
    id              uuid PRIMARY KEY,
    org_id          uuid NOT NULL,
    doc_id          uuid NOT NULL,
    client_id       uuid NOT NULL,
    signer_name     text NOT NULL,
    signer_role     text NOT NULL CHECK (signer_role IN ('parent', 'guardian', 'client', 'other')),
    svg_path        text NOT NULL,
    signed_at       timestamptz NOT NULL,
    signature_scope text NOT NULL CHECK (signature_scope IN ('attendance', 'content')),
    voided_at       timestamptz,
    feed_channels   text[] NOT NULL GENERATED ALWAYS AS (ARRAY[client_id::text, 'platform']) STORED,
    FOREIGN KEY (org_id, doc_id) REFERENCES documentation (org_id, id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);
CREATE INDEX signatures_by_documentation ON signatures (doc_id);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON signatures
    FOR EACH ROW EXECUTE FUNCTION publish_row('signature');

CREATE FUNCTION is_documentation_final(target_id uuid) RETURNS boolean
LANGUAGE sql STABLE AS $$
    SELECT status = 'final' FROM documentation WHERE id = target_id
$$;
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON signatures
    FOR EACH ROW WHEN (is_documentation_final(OLD.doc_id)) EXECUTE FUNCTION refuse_change();
CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON signatures
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- The attendance signatures of earlier versions that count for a correction, because it has the same covered values.
CREATE VIEW inherited_signatures AS
SELECT correction.id AS doc_id, signatures.id AS signature_id, signatures.signed_at
FROM documentation correction
JOIN documentation earlier
  ON (earlier.id = correction.original_id OR earlier.original_id = correction.original_id)
 AND earlier.version < correction.version
JOIN signatures ON signatures.doc_id = earlier.id
WHERE signatures.signature_scope = 'attendance' AND signatures.voided_at IS NULL
  AND earlier.author_id = correction.author_id AND earlier.type = correction.type
  AND earlier.occurred_at = correction.occurred_at AND earlier.ended_at IS NOT DISTINCT FROM correction.ended_at;

-- Kept apart from documentation, whose final rows are immutable. An acknowledgement applies to one
-- wording in every version of an entry, so a changed summary is open again.
CREATE TABLE concern_acknowledgements (
    org_id          uuid NOT NULL,
    original_id     uuid NOT NULL,
    concern_summary text NOT NULL,
    acknowledged_by uuid NOT NULL,
    acknowledged_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, original_id) REFERENCES documentation (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, acknowledged_by) REFERENCES users (org_id, id)
);
CREATE UNIQUE INDEX concern_acknowledgements_by_original ON concern_acknowledgements (original_id, md5(concern_summary));
CREATE TRIGGER refuse_change BEFORE UPDATE OR TRUNCATE ON concern_acknowledgements
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- reads_text covers participants, text, attachments and the reason of a correction.
CREATE VIEW readable_documentation AS
SELECT reader.reader_id, reader.is_coordinator AS reader_is_coordinator,
       (author_id = reader.reader_id OR (status = 'final' AND NOT confidential))::boolean AS reads_text,
       (reader.role IN ('coordinator', 'manager'))::boolean AS reads_every_concern,
       documentation.*,
       ARRAY(SELECT signatures.id FROM signatures WHERE signatures.doc_id = documentation.id AND voided_at IS NULL
             ORDER BY signatures.signed_at, signatures.id)::uuid[] AS signature_ids,
       ARRAY(SELECT signature_id FROM inherited_signatures inherited
             WHERE documentation.original_id IS NOT NULL AND inherited.doc_id = documentation.id
             ORDER BY inherited.signed_at, signature_id)::uuid[] AS inherited_signature_ids,
       acknowledgement.acknowledged_by AS concern_acknowledged_by,
       acknowledgement.acknowledged_at AS concern_acknowledged_at
FROM documentation
JOIN client_readers reader ON reader.client_id = documentation.client_id
LEFT JOIN concern_acknowledgements acknowledgement
  ON acknowledgement.original_id = coalesce(documentation.original_id, documentation.id)
 AND md5(acknowledgement.concern_summary) = md5(documentation.concern_summary)
WHERE reader.role <> 'platform' OR status = 'final';

CREATE VIEW readable_signatures AS
SELECT entry.reader_id, signatures.*
FROM signatures JOIN readable_documentation entry ON entry.id = signatures.doc_id;
