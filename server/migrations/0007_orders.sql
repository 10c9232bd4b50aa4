CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"items" jsonb NOT NULL,
	"address" text NOT NULL,
	"discount_pct" smallint DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"timeline" jsonb NOT NULL,
	"refill_every_days" smallint,
	"next_refill_at" date,
	"refill_of_id" uuid,
	"refill_due_on" date,
	"left_out" text[] DEFAULT '{}' NOT NULL,
	"appointment_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_discount_up_to_half" CHECK (discount_pct between 0 and 50),
	CONSTRAINT "orders_refill_with_its_day" CHECK ((refill_of_id is null) = (refill_due_on is null)),
	CONSTRAINT "orders_schedule_whole" CHECK ((refill_every_days is null) = (next_refill_at is null)),
	CONSTRAINT "orders_schedule_on_original_medicines" CHECK (refill_every_days is null or (kind = 'medicine' and refill_of_id is null))
);
--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_refill_of_id_orders_id_fk" FOREIGN KEY ("refill_of_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "orders_by_patient" ON "orders" USING btree ("patient_id","status","created_at");--> statement-breakpoint
CREATE INDEX "orders_by_next_refill" ON "orders" USING btree ("next_refill_at") WHERE next_refill_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_refill_a_period" ON "orders" USING btree ("refill_of_id","refill_due_on");