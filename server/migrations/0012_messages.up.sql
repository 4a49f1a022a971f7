CREATE TABLE threads (
    id              uuid PRIMARY KEY,
    org_id          uuid NOT NULL REFERENCES organisations,
    -- Derived from the two members of a direct thread. NULL for a group.
    pair_id         uuid UNIQUE,
    title           text CHECK (title IS NULL OR pair_id IS NULL),
    last_sequence   integer NOT NULL DEFAULT 0,
    -- The time of creation until the first message.
    last_message_at timestamptz NOT NULL DEFAULT now(),
    revision        integer NOT NULL DEFAULT 1,
    feed_channels   text[] NOT NULL GENERATED ALWAYS AS (ARRAY['thread ' || id::text]) STORED,
    UNIQUE (org_id, id)
);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON threads
    FOR EACH ROW EXECUTE FUNCTION publish_row('thread');

CREATE TABLE thread_members (
    org_id          uuid NOT NULL,
    thread_id       uuid NOT NULL,
    user_id         uuid NOT NULL,
    granted_version bigint NOT NULL DEFAULT 0,
    -- The member has read the messages with joined_sequence < sequence <= read_sequence, so a
    -- receipt updates one row whatever the number of messages.
    joined_sequence integer NOT NULL DEFAULT 0,
    read_sequence   integer NOT NULL DEFAULT 0,
    PRIMARY KEY (thread_id, user_id),
    FOREIGN KEY (org_id, thread_id) REFERENCES threads (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX thread_members_by_user ON thread_members (user_id, thread_id);
CREATE TRIGGER set_granted_version BEFORE INSERT ON thread_members
    FOR EACH ROW EXECUTE FUNCTION set_granted_version();
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON thread_members
    FOR EACH ROW EXECUTE FUNCTION publish_membership('thread', 'thread_id');

CREATE VIEW readable_threads AS
SELECT member.user_id AS reader_id, threads.*
FROM threads JOIN thread_members member ON member.thread_id = threads.id;

CREATE TABLE messages (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL,
    thread_id     uuid NOT NULL,
    -- 1, 2, 3, ... within the thread, in commit order.
    sequence      integer NOT NULL,
    sender_id     uuid NOT NULL,
    text          text NOT NULL,
    file_ids      uuid[] NOT NULL DEFAULT '{}',
    sent_at       timestamptz NOT NULL,
    feed_channels text[] NOT NULL GENERATED ALWAYS AS (ARRAY['thread ' || thread_id::text]) STORED,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, thread_id) REFERENCES threads (org_id, id),
    FOREIGN KEY (org_id, sender_id) REFERENCES users (org_id, id)
);
CREATE UNIQUE INDEX messages_by_thread ON messages (thread_id, sequence);
CREATE TRIGGER publish AFTER INSERT OR UPDATE ON messages
    FOR EACH ROW EXECUTE FUNCTION publish_row('message');

CREATE VIEW readable_messages AS
SELECT thread.reader_id, messages.*
FROM messages JOIN readable_threads thread ON thread.id = messages.thread_id;
