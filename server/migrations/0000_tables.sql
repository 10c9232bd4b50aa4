CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"patient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"severity" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reading_id" uuid,
	"incident_id" uuid,
	"vital" text,
	"direction" text,
	"value" double precision,
	"diastolic" double precision,
	"target" jsonb NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"notified_ids" uuid[] NOT NULL,
	"ack_by" uuid,
	"ack_by_name" text,
	"ack_at" timestamp (3) with time zone,
	"reviewed" boolean NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"resolved_at" timestamp (3) with time zone,
	"resolution" text
);
--> statement-breakpoint
CREATE TABLE "audit_trail" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"patient_id" uuid,
	"detail" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"tries" integer NOT NULL,
	"hour_started_at" timestamp (3) with time zone NOT NULL,
	"sent_this_hour" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"serial" text NOT NULL,
	"paired_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_one_a_serial" UNIQUE("patient_id","kind","serial"),
	CONSTRAINT "devices_with_owner" UNIQUE("id","patient_id")
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"patient_id" uuid NOT NULL,
	"trigger" text NOT NULL,
	"status" text NOT NULL,
	"symptoms" text[] DEFAULT '{}' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"located_at" timestamp (3) with time zone,
	"spell" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"raised_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"responder_id" uuid,
	"outcome" text,
	"help_asked_at" timestamp (3) with time zone,
	"last_paged_at" timestamp (3) with time zone,
	"next_page_at" timestamp (3) with time zone,
	"paged_ids" uuid[] DEFAULT '{}' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timeline_entries" (
	"position" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "timeline_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"incident_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"by_id" uuid,
	"sos_id" uuid,
	CONSTRAINT "timeline_entries_one_an_sos" UNIQUE("sos_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"incident_id" uuid,
	"payload" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"pushed_at" timestamp (3) with time zone,
	"sms_due_at" timestamp (3) with time zone,
	"sms_tries" integer NOT NULL,
	"sms_sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "patients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"dob" date NOT NULL,
	"address" text NOT NULL,
	"condition" text DEFAULT '' NOT NULL,
	"allergies" text DEFAULT '' NOT NULL,
	"risk_level" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"caregiver_id" uuid,
	"cardiologist_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"care_manager_id" uuid NOT NULL,
	"enrolled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deactivated_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"patient_id" uuid NOT NULL,
	"measurement_id" uuid NOT NULL,
	"type" text NOT NULL,
	"value" double precision NOT NULL,
	"source" text NOT NULL,
	"device_id" uuid,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"out_of_range" boolean NOT NULL,
	"finding" jsonb,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "vital_ranges" (
	"patient_id" uuid NOT NULL,
	"type" text NOT NULL,
	"min" double precision NOT NULL,
	"max" double precision NOT NULL,
	"set_by" uuid NOT NULL,
	CONSTRAINT "vital_ranges_patient_id_type_pk" PRIMARY KEY("patient_id","type")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_reading_id_readings_id_fk" FOREIGN KEY ("reading_id") REFERENCES "public"."readings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_ack_by_users_id_fk" FOREIGN KEY ("ack_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_trail" ADD CONSTRAINT "audit_trail_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_trail" ADD CONSTRAINT "audit_trail_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_responder_id_users_id_fk" FOREIGN KEY ("responder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timeline_entries" ADD CONSTRAINT "timeline_entries_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timeline_entries" ADD CONSTRAINT "timeline_entries_by_id_users_id_fk" FOREIGN KEY ("by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_caregiver_id_users_id_fk" FOREIGN KEY ("caregiver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_cardiologist_id_users_id_fk" FOREIGN KEY ("cardiologist_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_care_manager_id_users_id_fk" FOREIGN KEY ("care_manager_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_from_own_device" FOREIGN KEY ("device_id","patient_id") REFERENCES "public"."devices"("id","patient_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vital_ranges" ADD CONSTRAINT "vital_ranges_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vital_ranges" ADD CONSTRAINT "vital_ranges_set_by_users_id_fk" FOREIGN KEY ("set_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_by_patient" ON "alerts" USING btree ("patient_id","created_at");--> statement-breakpoint
CREATE INDEX "alerts_unresolved" ON "alerts" USING btree ("patient_id","vital","direction","created_at") WHERE "alerts"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_to_remind" ON "alerts" USING btree ("remind_at") WHERE "alerts"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "audit_trail_by_patient" ON "audit_trail" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "sessions_by_phone" ON "sessions" USING btree ("phone");--> statement-breakpoint
CREATE UNIQUE INDEX "incidents_one_live_a_patient" ON "incidents" USING btree ("patient_id") WHERE "incidents"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "incidents_by_patient" ON "incidents" USING btree ("patient_id","created_at");--> statement-breakpoint
CREATE INDEX "timeline_entries_by_incident" ON "timeline_entries" USING btree ("incident_id");--> statement-breakpoint
CREATE INDEX "notifications_undelivered_sos" ON "notifications" USING btree ("created_at") WHERE incident_id is not null and (pushed_at is null or sms_due_at is not null);--> statement-breakpoint
CREATE INDEX "patients_by_caregiver" ON "patients" USING btree ("caregiver_id");--> statement-breakpoint
CREATE INDEX "patients_by_cardiologist" ON "patients" USING btree ("cardiologist_id");--> statement-breakpoint
CREATE INDEX "patients_by_coach" ON "patients" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "patients_by_care_manager" ON "patients" USING btree ("care_manager_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_person_a_phone" ON "users" USING btree ("phone") WHERE "users"."deactivated_at" is null;--> statement-breakpoint
CREATE INDEX "readings_in_time_order" ON "readings" USING btree ("patient_id","type","taken_at") WHERE "readings"."deleted_at" is null;