ALTER TABLE "consult_requests" ADD COLUMN "failure_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "consult_requests" ADD COLUMN "retry_at" timestamp (3) with time zone;