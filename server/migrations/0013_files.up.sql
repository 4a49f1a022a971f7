CREATE TABLE files (
    id                 uuid PRIMARY KEY,
    org_id             uuid NOT NULL,
    -- Set for a file of the client file and for an attachment of its documentation.
    client_id          uuid,
    doc_id             uuid,
    message_id         uuid,
    thread_id          uuid,
    vehicle_booking_id uuid,
    name               text NOT NULL,
    storage_key        text NOT NULL,
    mime               text NOT NULL,
    size_bytes         integer NOT NULL,
    sha256             text NOT NULL,
    uploaded_by        uuid NOT NULL,
    created_at         timestamptz NOT NULL,
    feed_channels      text[] NOT NULL GENERATED ALWAYS AS (
        CASE WHEN client_id IS NOT NULL THEN ARRAY[client_id::text, 'platform']
             WHEN thread_id IS NOT NULL THEN ARRAY['thread ' || thread_id::text]
             ELSE ARRAY[uploaded_by::text, 'coordinators'] END
    ) STORED,
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    FOREIGN KEY (org_id, doc_id) REFERENCES documentation (org_id, id),
    FOREIGN KEY (org_id, message_id) REFERENCES messages (org_id, id),
    FOREIGN KEY (org_id, vehicle_booking_id) REFERENCES vehicle_bookings (org_id, id),
    FOREIGN KEY (org_id, uploaded_by) REFERENCES users (org_id, id)
);
CREATE INDEX files_by_client ON files (client_id, id);
CREATE INDEX files_by_documentation ON files (doc_id) WHERE doc_id IS NOT NULL;
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON files
    FOR EACH ROW EXECUTE FUNCTION publish_row('file_asset');

CREATE FUNCTION republish_attachments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM republish_records(NEW.org_id, 'file_asset', NEW.file_ids);
    RETURN NULL;
END
$$;
-- Finalising opens an entry's attachments to its other readers.
CREATE TRIGGER republish_attachments AFTER UPDATE ON documentation
    FOR EACH ROW WHEN (NEW.status = 'final') EXECUTE FUNCTION republish_attachments();

CREATE FUNCTION refuse_final_attachment_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM documentation WHERE id IN (OLD.doc_id, NEW.doc_id) AND status = 'final') THEN
        RAISE EXCEPTION '% on files is not allowed: the documentation is final', TG_OP;
    END IF;
    RETURN coalesce(NEW, OLD);
END
$$;
CREATE TRIGGER refuse_final_attachment_change BEFORE UPDATE OR DELETE ON files
    FOR EACH ROW EXECUTE FUNCTION refuse_final_attachment_change();

CREATE VIEW readable_files AS
SELECT reader.reader_id, files.*
FROM files JOIN client_readers reader ON reader.client_id = files.client_id
WHERE files.doc_id IS NULL
UNION ALL
SELECT entry.reader_id, files.*
FROM files JOIN readable_documentation entry ON entry.id = files.doc_id
WHERE entry.reads_text
UNION ALL
SELECT message.reader_id, files.*
FROM files JOIN readable_messages message ON message.id = files.message_id
UNION ALL
SELECT booking.reader_id, files.*
FROM files JOIN readable_vehicle_bookings booking ON booking.id = files.vehicle_booking_id
WHERE booking.reads_purpose;
