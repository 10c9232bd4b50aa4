ALTER TABLE "timeline_entries" ADD COLUMN "trigger" text;--> statement-breakpoint
UPDATE "timeline_entries" SET "trigger" = "incidents"."trigger"
FROM "incidents" WHERE "incidents"."id" = "incident_id" AND "kind" = 'opened';
