DROP INDEX "patients_by_cardiologist";--> statement-breakpoint
CREATE INDEX "messages_with_sender" ON "messages" USING btree ("patient_id","position","sender_id");--> statement-breakpoint
CREATE INDEX "patients_by_care_team" ON "patients" USING btree ("cardiologist_id","coach_id","care_manager_id");