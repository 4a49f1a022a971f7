CREATE TABLE contacts (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    client_id     uuid NOT NULL,
    name          text NOT NULL,
    relation      text NOT NULL,
    phone         text,
    email         text,
    revision      integer NOT NULL,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (ARRAY[client_id::text, 'platform']) STORED,
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);
CREATE INDEX contacts_by_client ON contacts (client_id, id);
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON contacts
    FOR EACH ROW EXECUTE FUNCTION publish_row('contact');

CREATE VIEW readable_contacts AS
SELECT reader.reader_id, contacts.*
FROM contacts JOIN client_readers reader ON reader.client_id = contacts.client_id;
