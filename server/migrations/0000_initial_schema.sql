CREATE TYPE "public"."alert_kind" AS ENUM('source_failing', 'offline', 'battery', 'health', 'below_limit', 'above_limit', 'geofence');--> statement-breakpoint
CREATE TYPE "public"."problem_kind" AS ENUM('download_failed', 'directory_unreadable', 'listing_truncated', 'unrecognized_file_name', 'missing_header', 'file_too_large', 'malformed_row', 'invalid_timestamp', 'ambiguous_date', 'implausible_timestamp', 'outdated_time_zone', 'conflicting_duplicate', 'out_of_range', 'not_a_number', 'ambiguous_number', 'incomplete_position', 'invalid_health_code', 'unknown_event');--> statement-breakpoint
CREATE TYPE "public"."system_start_kind" AS ENUM('reboot', 'deploy');--> statement-breakpoint
CREATE TYPE "public"."sync_status" AS ENUM('ok', 'auth_failed', 'unreachable', 'parse_errors');--> statement-breakpoint
CREATE TABLE "alert_rules" (
	"buoy_id" uuid PRIMARY KEY NOT NULL,
	"limits" jsonb NOT NULL,
	"geofence" jsonb
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "alert_kind" NOT NULL,
	"buoy_id" uuid,
	"source_id" uuid,
	"param" text,
	"started_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	"threshold" double precision,
	"worst_value" double precision,
	"detail" text,
	"is_opening_pending" boolean DEFAULT false NOT NULL,
	"is_resolution_pending" boolean DEFAULT false NOT NULL,
	CONSTRAINT "alerts_one_subject" CHECK (num_nonnulls("alerts"."buoy_id", "alerts"."source_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "annotations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"buoy_id" uuid NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone,
	"text" text NOT NULL,
	"excluded_params" text[] NOT NULL,
	CONSTRAINT "annotations_period_order" CHECK ("annotations"."end_at" >= "annotations"."start_at"),
	CONSTRAINT "annotations_exclusion_has_period" CHECK ("annotations"."end_at" is not null or cardinality("annotations"."excluded_params") = 0)
);
--> statement-breakpoint
CREATE TABLE "buoys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"source_id" uuid NOT NULL,
	"upload_interval_min" integer NOT NULL,
	"offline_threshold_min" integer NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"archived_at" timestamp with time zone,
	"last_record_at" timestamp with time zone,
	"last_lat" double precision,
	"last_lon" double precision,
	"last_fix_at" timestamp with time zone,
	"system_start_at" timestamp with time zone,
	"summary" json,
	CONSTRAINT "buoys_code_unique" UNIQUE("code"),
	CONSTRAINT "buoys_code_format" CHECK ("buoys"."code" ~ '^[A-Z0-9_-]{1,16}$'),
	CONSTRAINT "buoys_upload_interval_positive" CHECK ("buoys"."upload_interval_min" > 0),
	CONSTRAINT "buoys_threshold_range" CHECK ("buoys"."offline_threshold_min" >= "buoys"."upload_interval_min")
);
--> statement-breakpoint
CREATE TABLE "import_problems" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "import_problems_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"source_id" uuid NOT NULL,
	"buoy_id" uuid,
	"kind" "problem_kind" NOT NULL,
	"path" text NOT NULL,
	"line" integer,
	"column_name" text,
	"raw_text" text,
	"ts" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "synced_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source_id" uuid NOT NULL,
	"buoy_id" uuid NOT NULL,
	"path" text NOT NULL,
	"size" bigint NOT NULL,
	"modified_at" timestamp with time zone NOT NULL,
	"rows_imported" integer NOT NULL,
	"rows_rejected" integer NOT NULL,
	"has_parse_errors" boolean NOT NULL,
	"utc_offset_min" integer NOT NULL,
	"read_generation" integer NOT NULL,
	CONSTRAINT "synced_files_key" UNIQUE("source_id","path")
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"buoy_id" uuid NOT NULL,
	"ts" timestamp with time zone NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"temp_c" double precision,
	"sal_psu" double precision,
	"ph" double precision,
	"do_mgl" double precision,
	"turb_fnu" double precision,
	"chl_ugl" double precision,
	"bga_ugl" double precision,
	"batt_v" double precision,
	"source_line" integer NOT NULL,
	"utc_offset_min" smallint,
	"has_event_column" boolean NOT NULL,
	"health" text,
	"source_file" text NOT NULL,
	CONSTRAINT "readings_buoy_id_ts_pk" PRIMARY KEY("buoy_id","ts"),
	CONSTRAINT "readings_position_pair" CHECK (("readings"."lat" is null) = ("readings"."lon" is null))
);
--> statement-breakpoint
CREATE TABLE "system_start_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"buoy_id" uuid NOT NULL,
	"ts" timestamp with time zone NOT NULL,
	"kind" "system_start_kind" NOT NULL,
	"is_inferred" boolean NOT NULL,
	"utc_offset_min" smallint,
	CONSTRAINT "system_start_events_key" UNIQUE("buoy_id","ts","kind","is_inferred")
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"sync_interval_min" integer NOT NULL,
	CONSTRAINT "settings_single_row" CHECK ("settings"."id" = 1),
	CONSTRAINT "settings_sync_interval_range" CHECK ("settings"."sync_interval_min" between 5 and 60)
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"label" text NOT NULL,
	"host" text NOT NULL,
	"port" integer NOT NULL,
	"base_path" text NOT NULL,
	"username" text NOT NULL,
	"password_ref" text NOT NULL,
	"use_tls" boolean NOT NULL,
	"utc_offset_min" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_sync_at" timestamp with time zone,
	"last_sync_status" "sync_status",
	"last_error" text,
	"last_contact_at" timestamp with time zone,
	"last_full_scan_at" timestamp with time zone,
	"discovered_codes" text[] DEFAULT '{}' NOT NULL,
	"is_sync_requested" boolean DEFAULT false NOT NULL,
	"is_sync_running" boolean DEFAULT false NOT NULL,
	"imported_file_count" integer DEFAULT 0 NOT NULL,
	"total_file_count" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"read_generation" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "sources_port_range" CHECK ("sources"."port" between 1 and 65535),
	CONSTRAINT "sources_login_not_empty" CHECK ("sources"."host" <> '' and "sources"."username" <> ''),
	CONSTRAINT "sources_utc_offset_range" CHECK ("sources"."utc_offset_min" between -720 and 840)
);
--> statement-breakpoint
ALTER TABLE "alert_rules" ADD CONSTRAINT "alert_rules_buoy_id_buoys_id_fk" FOREIGN KEY ("buoy_id") REFERENCES "public"."buoys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_buoy_id_buoys_id_fk" FOREIGN KEY ("buoy_id") REFERENCES "public"."buoys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "annotations" ADD CONSTRAINT "annotations_buoy_id_buoys_id_fk" FOREIGN KEY ("buoy_id") REFERENCES "public"."buoys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buoys" ADD CONSTRAINT "buoys_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_problems" ADD CONSTRAINT "import_problems_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_problems" ADD CONSTRAINT "import_problems_buoy_id_buoys_id_fk" FOREIGN KEY ("buoy_id") REFERENCES "public"."buoys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_files" ADD CONSTRAINT "synced_files_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_files" ADD CONSTRAINT "synced_files_buoy_id_buoys_id_fk" FOREIGN KEY ("buoy_id") REFERENCES "public"."buoys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_buoy_id_buoys_id_fk" FOREIGN KEY ("buoy_id") REFERENCES "public"."buoys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "system_start_events" ADD CONSTRAINT "system_start_events_buoy_id_buoys_id_fk" FOREIGN KEY ("buoy_id") REFERENCES "public"."buoys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_one_open_episode" ON "alerts" USING btree (coalesce("buoy_id", "source_id"),"kind",coalesce("param", '')) WHERE "alerts"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_resolved_index" ON "alerts" USING btree ("resolved_at");--> statement-breakpoint
CREATE INDEX "alerts_buoy_index" ON "alerts" USING btree ("buoy_id");--> statement-breakpoint
CREATE INDEX "alerts_pending_index" ON "alerts" USING btree ("started_at") WHERE "alerts"."is_opening_pending" or "alerts"."is_resolution_pending";--> statement-breakpoint
CREATE INDEX "annotations_buoy_index" ON "annotations" USING btree ("buoy_id","start_at");--> statement-breakpoint
CREATE INDEX "buoys_source_index" ON "buoys" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "import_problems_path_index" ON "import_problems" USING btree ("source_id","path");--> statement-breakpoint
CREATE INDEX "import_problems_kind_index" ON "import_problems" USING btree ("source_id","kind");--> statement-breakpoint
CREATE INDEX "import_problems_cell_index" ON "import_problems" USING btree ("buoy_id","column_name","ts");--> statement-breakpoint
CREATE INDEX "synced_files_buoy_index" ON "synced_files" USING btree ("buoy_id");--> statement-breakpoint
CREATE INDEX "synced_files_parse_errors_index" ON "synced_files" USING btree ("source_id","path") WHERE "synced_files"."has_parse_errors";