-- The origin is a midnight in Asia/Kolkata, so that a calendar day there is 24 whole hours.
CREATE FUNCTION get_hour_start(instant timestamptz) RETURNS timestamptz
LANGUAGE sql IMMUTABLE AS $$
  SELECT date_bin('1 hour', instant, '1970-01-01 00:00+05:30')
$$;
--> statement-breakpoint
CREATE FUNCTION compute_heart_rate_hours(patient uuid, range_start timestamptz, range_end timestamptz)
RETURNS SETOF heart_rate_hours LANGUAGE sql STABLE AS $$
  SELECT patient, get_hour_start(taken_at) AS start_at, count(*), count(finding), sum(value),
    min(value), (array_agg(id ORDER BY value, taken_at DESC))[1],
    max(value), (array_agg(id ORDER BY value DESC, taken_at DESC))[1]
  FROM readings
  WHERE patient_id = patient AND type = 'heart_rate' AND deleted_at IS NULL
    AND taken_at >= range_start AND taken_at < range_end
  GROUP BY start_at
$$;
--> statement-breakpoint
-- Recomputes whole hours, because a minimum or maximum cannot be adjusted for a removed value.
CREATE FUNCTION refresh_heart_rate_hours() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  patient uuid;
  hour_start timestamptz;
BEGIN
  FOR patient, hour_start IN
    SELECT DISTINCT patient_id, get_hour_start(taken_at) FROM changed_readings WHERE type = 'heart_rate'
  LOOP
    DELETE FROM heart_rate_hours WHERE patient_id = patient AND start_at = hour_start;
    INSERT INTO heart_rate_hours
    SELECT * FROM compute_heart_rate_hours(patient, hour_start, hour_start + interval '1 hour');
  END LOOP;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER readings_inserted AFTER INSERT ON readings
REFERENCING NEW TABLE AS changed_readings
FOR EACH STATEMENT EXECUTE FUNCTION refresh_heart_rate_hours();
--> statement-breakpoint
-- An update never changes a reading's patient_id, type or taken_at, so the new rows name every hour.
CREATE TRIGGER readings_updated AFTER UPDATE ON readings
REFERENCING NEW TABLE AS changed_readings
FOR EACH STATEMENT EXECUTE FUNCTION refresh_heart_rate_hours();
--> statement-breakpoint
CREATE TRIGGER readings_deleted AFTER DELETE ON readings
REFERENCING OLD TABLE AS changed_readings
FOR EACH STATEMENT EXECUTE FUNCTION refresh_heart_rate_hours();
--> statement-breakpoint
-- CREATE TRIGGER blocks writes to readings until the commit, so the backfill misses none.
INSERT INTO heart_rate_hours
SELECT hours.* FROM patients, compute_heart_rate_hours(patients.id, '-infinity', 'infinity') AS hours;
--> statement-breakpoint
ANALYZE heart_rate_hours;
