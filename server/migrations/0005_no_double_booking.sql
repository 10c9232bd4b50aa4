CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_host_not_double_booked"
  EXCLUDE USING gist (host_id WITH =, tstzrange(start_at, end_at) WITH &&)
  WHERE (status IN ('scheduled', 'live'));
--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_patient_not_double_booked"
  EXCLUDE USING gist (patient_id WITH =, tstzrange(start_at, end_at) WITH &&)
  WHERE (status IN ('scheduled', 'live'));
