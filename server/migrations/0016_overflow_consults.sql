ALTER TABLE "appointments" ADD COLUMN "is_overflow" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- This includes consults that are only out of hours, which start before any new deadline anyway.
UPDATE "appointments" SET "is_overflow" = true
WHERE "origin" = 'alert' AND "status" = 'scheduled' AND "needs_follow_up";
