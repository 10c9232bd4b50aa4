DROP INDEX "alerts_by_patient";--> statement-breakpoint
CREATE INDEX "users_by_role" ON "users" USING btree ("role");--> statement-breakpoint
CREATE INDEX "alerts_by_patient" ON "alerts" USING btree ("patient_id","created_at","id");