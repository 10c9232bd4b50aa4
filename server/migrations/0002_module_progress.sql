CREATE TABLE "module_progress" (
	"caregiver_id" uuid NOT NULL,
	"module_id" uuid NOT NULL,
	"progress" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "module_progress_caregiver_id_module_id_pk" PRIMARY KEY("caregiver_id","module_id")
);
--> statement-breakpoint
ALTER TABLE "module_progress" ADD CONSTRAINT "module_progress_caregiver_id_users_id_fk" FOREIGN KEY ("caregiver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;