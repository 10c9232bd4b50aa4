CREATE TABLE "consult_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"alerted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "consult_requests" ADD CONSTRAINT "consult_requests_patient_id_patients_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."patients"("id") ON DELETE no action ON UPDATE no action;