CREATE TABLE "ecg_strips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"patient_id" uuid NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"heart_rate" double precision NOT NULL,
	"seconds" double precision NOT NULL,
	"sample_rate" smallint NOT NULL,
	"microvolts" smallint[] NOT NULL
);
--> statement-breakpoint
DROP INDEX "readings_in_time_order";--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "gain" double precision;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "unpaired_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "readings" ADD COLUMN "ecg_strip_ref" uuid;--> statement-breakpoint
ALTER TABLE "vital_ranges" ADD COLUMN "set_at" timestamp (3) with time zone NOT NULL;--> statement-breakpoint
ALTER TABLE "vital_ranges" ADD COLUMN "unjudged_from" date;--> statement-breakpoint
ALTER TABLE "ecg_strips" ADD CONSTRAINT "ecg_strips_id_readings_id_fk" FOREIGN KEY ("id") REFERENCES "public"."readings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ecg_strips" ADD CONSTRAINT "ecg_strips_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ecg_strips_by_patient" ON "ecg_strips" USING btree ("patient_id","taken_at");--> statement-breakpoint
CREATE INDEX "vital_ranges_to_judge" ON "vital_ranges" USING btree ("unjudged_from") WHERE "vital_ranges"."unjudged_from" is not null;--> statement-breakpoint
CREATE INDEX "readings_in_time_order" ON "readings" USING btree ("patient_id","type","taken_at","value","finding") WHERE "readings"."deleted_at" is null;--> statement-breakpoint
ALTER TABLE "vital_ranges" ADD CONSTRAINT "vital_ranges_in_order" CHECK ("vital_ranges"."min" < "vital_ranges"."max");