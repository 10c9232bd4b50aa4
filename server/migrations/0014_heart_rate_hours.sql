CREATE TABLE "heart_rate_hours" (
	"patient_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"reading_count" integer NOT NULL,
	"out_of_range_count" integer NOT NULL,
	"value_sum" double precision NOT NULL,
	"min_value" double precision NOT NULL,
	"min_reading_id" uuid NOT NULL,
	"max_value" double precision NOT NULL,
	"max_reading_id" uuid NOT NULL,
	CONSTRAINT "heart_rate_hours_patient_id_start_at_pk" PRIMARY KEY("patient_id","start_at")
);
