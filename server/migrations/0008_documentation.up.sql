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
    correction_reason        text,
    confidential             boolean NOT NULL DEFAULT false,
    child_protection_concern boolean NOT NULL DEFAULT false,
    concern_summary          text,
    revision                 integer NOT NULL DEFAULT 1,
    feed_channels            text[] NOT NULL GENERATED ALWAYS AS (ARRAY[
        client_id::text,
        CASE WHEN child_protection_concern THEN 'coordinators' END,
        CASE WHEN status = 'final' THEN 'platform' END
    ]) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    FOREIGN KEY (org_id, assignment_id) REFERENCES assignments (org_id, id),
    FOREIGN KEY (org_id, author_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, supersedes_id) REFERENCES documentation (org_id, id)
);
CREATE INDEX documentation_by_client ON documentation (client_id, occurred_at, id);
CREATE INDEX documentation_by_author ON documentation (author_id, occurred_at);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON documentation
    FOR EACH ROW EXECUTE FUNCTION publish_row('documentation');
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE ON documentation
    FOR EACH ROW WHEN (OLD.status = 'final') EXECUTE FUNCTION refuse_change();

-- reads_text covers participants, text and attachments.
CREATE VIEW readable_documentation AS
SELECT reader.reader_id, reader.is_coordinator AS reader_is_coordinator,
       (author_id = reader.reader_id OR (status = 'final' AND NOT confidential))::boolean AS reads_text,
       documentation.*
FROM documentation JOIN client_readers reader ON reader.client_id = documentation.client_id
WHERE reader.role <> 'platform' OR status = 'final';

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

CREATE VIEW readable_signatures AS
SELECT entry.reader_id, signatures.*
FROM signatures JOIN readable_documentation entry ON entry.id = signatures.doc_id;
