CREATE TABLE tasks (
    id                 uuid PRIMARY KEY,
    org_id             uuid NOT NULL,
    user_id            uuid NOT NULL,
    title              text NOT NULL,
    note               text,
    due_at             timestamptz,
    client_id          uuid,
    done_at            timestamptz,
    assigned_by        uuid,
    -- The task is on every coordinator's list, not only on that of user_id.
    for_coordinators   boolean NOT NULL DEFAULT false,
    -- The booking whose damage report created the task.
    vehicle_booking_id uuid,
    revision           integer NOT NULL DEFAULT 1,
    feed_channels      text[] NOT NULL GENERATED ALWAYS AS (array_remove(ARRAY[
        user_id::text, assigned_by::text, client_id::text, 'platform',
        CASE WHEN vehicle_booking_id IS NOT NULL OR (client_id IS NOT NULL AND done_at IS NULL) THEN 'coordinators' END
    ], NULL)) STORED,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
    FOREIGN KEY (org_id, assigned_by) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, vehicle_booking_id) REFERENCES vehicle_bookings (org_id, id)
);
CREATE INDEX tasks_by_client ON tasks (client_id) WHERE client_id IS NOT NULL;
CREATE TRIGGER publish AFTER INSERT OR UPDATE OR DELETE ON tasks
    FOR EACH ROW EXECUTE FUNCTION publish_row('task');

-- A task with a client inherits access from it: it leaves the phone with the client, and a
-- successor finds it in the client file.
CREATE VIEW readable_tasks AS
SELECT reader.id AS reader_id, tasks.*
FROM tasks JOIN readers reader ON reader.org_id = tasks.org_id
WHERE CASE
    WHEN tasks.client_id IS NOT NULL THEN EXISTS (
        SELECT FROM client_readers WHERE client_readers.client_id = tasks.client_id AND client_readers.reader_id = reader.id)
    ELSE reader.id = tasks.user_id OR reader.role = 'platform'
         OR (reader.is_coordinator AND (reader.id = tasks.assigned_by OR tasks.vehicle_booking_id IS NOT NULL))
END;
