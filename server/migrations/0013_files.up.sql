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
             WHEN thread_id IS NOT NULL THEN ARRAY[thread_id::text]
             ELSE ARRAY[uploaded_by::text, 'coordinators'] END
    ) STORED,
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    FOREIGN KEY (org_id, doc_id) REFERENCES documentation (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, message_id) REFERENCES messages (org_id, id),
    FOREIGN KEY (org_id, vehicle_booking_id) REFERENCES vehicle_bookings (org_id, id),
    FOREIGN KEY (org_id, uploaded_by) REFERENCES users (org_id, id)
);
CREATE INDEX files_by_client ON files (client_id);
CREATE INDEX files_by_documentation ON files (doc_id);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON files
    FOR EACH ROW EXECUTE FUNCTION publish_row('file_asset');
