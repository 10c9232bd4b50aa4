CREATE TABLE "lapses" (
	"patient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"escalation_id" uuid NOT NULL,
	CONSTRAINT "lapses_patient_id_kind_first_day_pk" PRIMARY KEY("patient_id","kind","first_day")
);
--> statement-breakpoint
CREATE TABLE "escalation_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"escalation_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"by_id" uuid
);
--> statement-breakpoint
CREATE TABLE "escalations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"cause" text NOT NULL,
	"reason" text NOT NULL,
	"missed" jsonb,
	"alert_id" uuid,
	"notified_ids" uuid[] NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "escalations_closed_with_a_time" CHECK ((status = 'closed') = (closed_at is not null))
);
--> statement-breakpoint
CREATE TABLE "care_plans" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"goals" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"unchecked_from" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "plan_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"patient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"note" text NOT NULL,
	"frequency" text NOT NULL,
	"preset" text,
	"prescription_id" uuid,
	"dose" jsonb,
	"starts_on" date NOT NULL,
	"ends_on" date,
	"stopped_on" date,
	"author_id" uuid NOT NULL,
	CONSTRAINT "plan_items_medicines_are_prescribed" CHECK ((kind = 'medication') = (prescription_id is not null and dose is not null))
);
--> statement-breakpoint
CREATE TABLE "plan_pauses" (
	"patient_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date,
	CONSTRAINT "plan_pauses_patient_id_first_day_pk" PRIMARY KEY("patient_id","first_day")
);
--> statement-breakpoint
CREATE TABLE "ticks" (
	"plan_item_id" uuid NOT NULL,
	"date" date NOT NULL,
	"done" boolean NOT NULL,
	CONSTRAINT "ticks_plan_item_id_date_pk" PRIMARY KEY("plan_item_id","date")
);
--> statement-breakpoint
CREATE TABLE "prescriptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"patient_id" uuid NOT NULL,
	"drug" jsonb NOT NULL,
	"strength" text NOT NULL,
	"doses" jsonb,
	"food" text NOT NULL,
	"note" text NOT NULL,
	"starts_on" date NOT NULL,
	"ends_on" date,
	"stopped_on" date,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "prescriptions_end_after_start" CHECK (ends_on >= starts_on)
);
--> statement-breakpoint
ALTER TABLE "lapses" ADD CONSTRAINT "lapses_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lapses" ADD CONSTRAINT "lapses_escalation_id_escalations_id_fk" FOREIGN KEY ("escalation_id") REFERENCES "public"."escalations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escalation_notes" ADD CONSTRAINT "escalation_notes_escalation_id_escalations_id_fk" FOREIGN KEY ("escalation_id") REFERENCES "public"."escalations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escalation_notes" ADD CONSTRAINT "escalation_notes_by_id_users_id_fk" FOREIGN KEY ("by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escalations" ADD CONSTRAINT "escalations_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escalations" ADD CONSTRAINT "escalations_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_plans" ADD CONSTRAINT "care_plans_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_prescription_id_prescriptions_id_fk" FOREIGN KEY ("prescription_id") REFERENCES "public"."prescriptions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_pauses" ADD CONSTRAINT "plan_pauses_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticks" ADD CONSTRAINT "ticks_plan_item_id_plan_items_id_fk" FOREIGN KEY ("plan_item_id") REFERENCES "public"."plan_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "escalation_notes_by_escalation" ON "escalation_notes" USING btree ("escalation_id","at");--> statement-breakpoint
CREATE INDEX "escalations_by_patient" ON "escalations" USING btree ("patient_id","status","created_at");--> statement-breakpoint
CREATE INDEX "care_plans_to_check" ON "care_plans" USING btree ("unchecked_from");--> statement-breakpoint
CREATE INDEX "plan_items_by_patient" ON "plan_items" USING btree ("patient_id");--> statement-breakpoint
CREATE UNIQUE INDEX "plan_items_one_a_dose" ON "plan_items" USING btree ("prescription_id",(dose ->> 'time')) WHERE "plan_items"."stopped_on" is null;--> statement-breakpoint
CREATE INDEX "prescriptions_by_patient" ON "prescriptions" USING btree ("patient_id","created_at");