CREATE INDEX time_entries_by_client_day ON time_entries (client_id, day) INCLUDE (billable_minutes);

-- The worked minutes rounded up to the quota's multiple, or 0 unless a quota covers the day and lists the activity.
CREATE FUNCTION get_billable_minutes(entry_client_id uuid, entry_day date, entry_activity text, worked_minutes integer)
RETURNS integer LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN coalesce((
        SELECT (worked_minutes + rounding_minutes - 1) / rounding_minutes * rounding_minutes
        FROM service_quotas
        WHERE client_id = entry_client_id AND entry_day BETWEEN valid_from AND valid_until
          AND entry_activity = ANY (billable_activities)
    ), 0);
END
$$;

CREATE FUNCTION set_billable_minutes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- A BEFORE trigger cannot read the generated column worked_minutes.
    NEW.billable_minutes := get_billable_minutes(NEW.client_id, NEW.day, NEW.activity,
        coalesce((extract(epoch FROM NEW.end_at - NEW.start_at) / 60)::integer - NEW.break_min, 0));
    RETURN NEW;
END
$$;
CREATE TRIGGER set_billable_minutes
    BEFORE INSERT OR UPDATE OF client_id, day, activity, start_at, end_at, break_min ON time_entries
    FOR EACH ROW EXECUTE FUNCTION set_billable_minutes();

-- A quota's record includes its usage, so it is sent again when the usage changes.
CREATE FUNCTION republish_quota_usage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (OLD.client_id, OLD.day, OLD.billable_minutes) IS DISTINCT FROM (NEW.client_id, NEW.day, NEW.billable_minutes) THEN
        PERFORM republish_records(org_id, 'service_quota', ARRAY[id])
        FROM service_quotas
        WHERE (OLD.billable_minutes > 0 AND client_id = OLD.client_id AND OLD.day BETWEEN valid_from AND valid_until)
           OR (NEW.billable_minutes > 0 AND client_id = NEW.client_id AND NEW.day BETWEEN valid_from AND valid_until);
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER republish_quota_usage AFTER INSERT OR UPDATE OR DELETE ON time_entries
    FOR EACH ROW EXECUTE FUNCTION republish_quota_usage();

-- Keeps the total of a stored open statement equal to the sum of its entries.
CREATE FUNCTION update_statement_total() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (OLD.month, OLD.worked_minutes) IS DISTINCT FROM (NEW.month, NEW.worked_minutes) THEN
        UPDATE month_statements statement
        SET total_minutes = (SELECT coalesce(sum(worked_minutes), 0) FROM time_entries
                             WHERE user_id = statement.user_id AND month = statement.month)
        WHERE user_id = coalesce(NEW.user_id, OLD.user_id) AND month IN (OLD.month, NEW.month) AND status = 'open';
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER update_statement_total AFTER INSERT OR UPDATE OR DELETE ON time_entries
    FOR EACH ROW EXECUTE FUNCTION update_statement_total();
