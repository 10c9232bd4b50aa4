CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"host_id" uuid,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"origin" text NOT NULL,
	"routine_day" date,
	"note" text DEFAULT '' NOT NULL,
	"reminded" boolean DEFAULT false NOT NULL,
	"patient_joined_at" timestamp (3) with time zone,
	"host_joined_at" timestamp (3) with time zone,
	"needs_follow_up" boolean DEFAULT false NOT NULL,
	CONSTRAINT "appointments_end_after_start" CHECK (end_at > start_at),
	CONSTRAINT "appointments_hosted_unless_lab_test" CHECK ((host_id is null) = (kind = 'lab_test'))
);
--> statement-breakpoint
CREATE TABLE "room_keys" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"session_id" text NOT NULL,
	"appointment_id" uuid NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"ticket_hash" text,
	"pass_hash" text,
	CONSTRAINT "room_keys_by_ticket" UNIQUE("ticket_hash"),
	CONSTRAINT "room_keys_by_pass" UNIQUE("pass_hash")
);
--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_keys" ADD CONSTRAINT "room_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_keys" ADD CONSTRAINT "room_keys_session_id_sessions_token_hash_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_keys" ADD CONSTRAINT "room_keys_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "appointments_by_patient" ON "appointments" USING btree ("patient_id","start_at");--> statement-breakpoint
CREATE INDEX "appointments_by_start" ON "appointments" USING btree ("start_at");--> statement-breakpoint
CREATE INDEX "appointments_pending" ON "appointments" USING btree ("start_at") WHERE status in ('scheduled', 'live');--> statement-breakpoint
CREATE INDEX "appointments_to_follow_up" ON "appointments" USING btree ("patient_id") WHERE needs_follow_up;--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_one_routine_a_period" ON "appointments" USING btree ("patient_id","routine_day");