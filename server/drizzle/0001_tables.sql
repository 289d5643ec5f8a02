CREATE TYPE "public"."difficulty" AS ENUM('beginner', 'intermediate', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."enrollment_status" AS ENUM('active', 'completed', 'stopped');--> statement-breakpoint
CREATE TYPE "public"."equipment" AS ENUM('barbell', 'dumbbell', 'kettlebell', 'ez_bar', 'trap_bar', 'plate', 'cable', 'machine', 'smith_machine', 'band', 'bench', 'box', 'pull_up_bar', 'dip_bars', 'ab_wheel', 'bodyweight');--> statement-breakpoint
CREATE TYPE "public"."feedback_category" AS ENUM('question', 'idea');--> statement-breakpoint
CREATE TYPE "public"."identity_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('en', 'es', 'fr', 'de', 'pt-BR', 'ar');--> statement-breakpoint
CREATE TYPE "public"."muscle" AS ENUM('chest', 'shoulders', 'triceps', 'biceps', 'forearms', 'lats', 'upper_back', 'traps', 'lower_back', 'abs', 'obliques', 'glutes', 'quads', 'hamstrings', 'adductors', 'calves');--> statement-breakpoint
CREATE TYPE "public"."session_status" AS ENUM('in_progress', 'completed', 'abandoned');--> statement-breakpoint
CREATE TYPE "public"."set_type" AS ENUM('normal', 'warmup', 'drop', 'failure');--> statement-breakpoint
CREATE TYPE "public"."tracking_type" AS ENUM('weight_reps', 'bodyweight_reps', 'assisted_reps', 'duration');--> statement-breakpoint
CREATE TYPE "public"."weight_unit" AS ENUM('kg', 'lb');--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key_digest" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "auth_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "feedback_messages" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"category" "feedback_category" NOT NULL,
	"body" text NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "feedback_messages_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_digest" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_identities" (
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "user_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"email_verified" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"display_name" text,
	"locale" "locale" DEFAULT 'en' NOT NULL,
	"weight_unit" "weight_unit" DEFAULT 'kg' NOT NULL,
	"sound_on" boolean DEFAULT true NOT NULL,
	"reminders_enabled" boolean DEFAULT true NOT NULL,
	"plate_settings" jsonb,
	"sync_revision" bigint DEFAULT 0 NOT NULL,
	"synced_row_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "catalog_clock" (
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_seeds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "curated_program_slots" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"program_id" uuid NOT NULL,
	"week" smallint NOT NULL,
	"weekday" smallint NOT NULL,
	"workout_id" uuid NOT NULL,
	CONSTRAINT "curated_program_slots_program_id_id_pk" PRIMARY KEY("program_id","id"),
	CONSTRAINT "one_slot_per_week_and_weekday" UNIQUE("program_id","week","weekday"),
	CONSTRAINT "id_is_rfc_uuid" CHECK ("curated_program_slots"."id"::text ~ '^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'),
	CONSTRAINT "week_is_1_to_12" CHECK ("curated_program_slots"."week" BETWEEN 1 AND 12),
	CONSTRAINT "weekday_is_1_to_7" CHECK ("curated_program_slots"."weekday" BETWEEN 1 AND 7)
);
--> statement-breakpoint
CREATE TABLE "curated_programs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name_key" text NOT NULL,
	"names" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"equipment" "equipment"[] NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"level" "difficulty" NOT NULL,
	"weeks" smallint NOT NULL,
	"cover_exercise_id" uuid NOT NULL,
	"sort_order" integer NOT NULL,
	CONSTRAINT "id_is_rfc_uuid" CHECK ("curated_programs"."id"::text ~ '^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'),
	CONSTRAINT "name_key_is_kebab_case" CHECK ("curated_programs"."name_key"::text ~ '^[a-z0-9]+(-[a-z0-9]+)*$'),
	CONSTRAINT "names_is_localized_text_up_to_60" CHECK (is_localized_text("curated_programs"."names", '{en,es,fr,de,pt-BR,ar}'::text[], 60)),
	CONSTRAINT "description_is_localized_text_up_to_1000" CHECK (is_localized_text("curated_programs"."description", '{en,es,fr,de,pt-BR,ar}'::text[], 1000)),
	CONSTRAINT "equipment_is_non_empty_list" CHECK (cardinality("curated_programs"."equipment") > 0 AND array_position("curated_programs"."equipment", NULL) IS NULL AND array_lower("curated_programs"."equipment", 1) = 1),
	CONSTRAINT "weeks_is_1_to_12" CHECK ("curated_programs"."weeks" BETWEEN 1 AND 12)
);
--> statement-breakpoint
CREATE TABLE "curated_workout_exercises" (
	"program_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"workout_id" uuid NOT NULL,
	"exercise_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"sets" smallint NOT NULL,
	"reps" smallint,
	"load_kg" numeric(8, 4),
	"rest_sec" smallint NOT NULL,
	"target_sec" smallint,
	"reps_max" smallint,
	"warmup_set_count" smallint DEFAULT 0 NOT NULL,
	"superset_group" smallint,
	"note" text,
	"progression_enabled" boolean DEFAULT true NOT NULL,
	CONSTRAINT "curated_workout_exercises_program_id_workout_id_id_pk" PRIMARY KEY("program_id","workout_id","id"),
	CONSTRAINT "id_is_rfc_uuid" CHECK ("curated_workout_exercises"."id"::text ~ '^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'),
	CONSTRAINT "position_is_0_to_49" CHECK ("curated_workout_exercises"."position" BETWEEN 0 AND 49),
	CONSTRAINT "sets_is_1_to_20" CHECK ("curated_workout_exercises"."sets" BETWEEN 1 AND 20),
	CONSTRAINT "reps_is_1_to_100" CHECK ("curated_workout_exercises"."reps" BETWEEN 1 AND 100),
	CONSTRAINT "reps_max_is_1_to_100" CHECK ("curated_workout_exercises"."reps_max" BETWEEN 1 AND 100),
	CONSTRAINT "load_kg_is_0_to_1000" CHECK ("curated_workout_exercises"."load_kg" BETWEEN 0 AND 1000),
	CONSTRAINT "rest_sec_is_0_to_600" CHECK ("curated_workout_exercises"."rest_sec" BETWEEN 0 AND 600),
	CONSTRAINT "target_sec_is_1_to_3600" CHECK ("curated_workout_exercises"."target_sec" BETWEEN 1 AND 3600),
	CONSTRAINT "warmup_set_count_is_0_to_5" CHECK ("curated_workout_exercises"."warmup_set_count" BETWEEN 0 AND 5),
	CONSTRAINT "superset_group_is_0_to_99" CHECK ("curated_workout_exercises"."superset_group" BETWEEN 0 AND 99),
	CONSTRAINT "note_length_is_1_to_500" CHECK (length(note) BETWEEN 1 AND 500),
	CONSTRAINT "has_reps_or_target_sec" CHECK (coalesce(reps, target_sec) IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "curated_workouts" (
	"program_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"position" smallint NOT NULL,
	"names" jsonb NOT NULL,
	CONSTRAINT "curated_workouts_program_id_id_pk" PRIMARY KEY("program_id","id"),
	CONSTRAINT "id_is_rfc_uuid" CHECK ("curated_workouts"."id"::text ~ '^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'),
	CONSTRAINT "names_is_localized_text_up_to_60" CHECK (is_localized_text("curated_workouts"."names", '{en,es,fr,de,pt-BR,ar}'::text[], 60))
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name_key" text NOT NULL,
	"names" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"equipment" "equipment"[] NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"form_cues" jsonb NOT NULL,
	"aliases" jsonb DEFAULT '{"en":[]}'::jsonb NOT NULL,
	"primary_muscle" "muscle" NOT NULL,
	"muscle_groups" "muscle"[] NOT NULL,
	"difficulty" "difficulty" NOT NULL,
	"tracking_type" "tracking_type" NOT NULL,
	"default_sets" smallint NOT NULL,
	"default_reps" smallint,
	"default_sec" smallint,
	"default_rest_sec" smallint NOT NULL,
	"default_load_kg" numeric(8, 4),
	"popularity_rank" integer NOT NULL,
	"animation_path" text,
	"thumbnail_path" text,
	CONSTRAINT "id_is_rfc_uuid" CHECK ("exercises"."id"::text ~ '^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'),
	CONSTRAINT "name_key_is_kebab_case" CHECK ("exercises"."name_key"::text ~ '^[a-z0-9]+(-[a-z0-9]+)*$'),
	CONSTRAINT "names_is_localized_text_up_to_120" CHECK (is_localized_text("exercises"."names", '{en,es,fr,de,pt-BR,ar}'::text[], 120)),
	CONSTRAINT "description_is_localized_text_up_to_2000" CHECK (is_localized_text("exercises"."description", '{en,es,fr,de,pt-BR,ar}'::text[], 2000)),
	CONSTRAINT "form_cues_is_localized_list" CHECK (is_localized_list("exercises"."form_cues", '{en,es,fr,de,pt-BR,ar}'::text[])),
	CONSTRAINT "aliases_is_localized_list" CHECK (is_localized_list("exercises"."aliases", '{en,es,fr,de,pt-BR,ar}'::text[])),
	CONSTRAINT "equipment_is_non_empty_list" CHECK (cardinality("exercises"."equipment") > 0 AND array_position("exercises"."equipment", NULL) IS NULL AND array_lower("exercises"."equipment", 1) = 1),
	CONSTRAINT "muscle_groups_is_non_empty_list" CHECK (cardinality("exercises"."muscle_groups") > 0 AND array_position("exercises"."muscle_groups", NULL) IS NULL AND array_lower("exercises"."muscle_groups", 1) = 1),
	CONSTRAINT "default_sets_is_1_to_20" CHECK ("exercises"."default_sets" BETWEEN 1 AND 20),
	CONSTRAINT "default_reps_is_1_to_100" CHECK ("exercises"."default_reps" BETWEEN 1 AND 100),
	CONSTRAINT "default_sec_is_1_to_3600" CHECK ("exercises"."default_sec" BETWEEN 1 AND 3600),
	CONSTRAINT "default_rest_sec_is_0_to_600" CHECK ("exercises"."default_rest_sec" BETWEEN 0 AND 600),
	CONSTRAINT "default_load_kg_is_0_to_1000" CHECK ("exercises"."default_load_kg" BETWEEN 0 AND 1000),
	CONSTRAINT "popularity_rank_is_1_to_100000" CHECK ("exercises"."popularity_rank" BETWEEN 1 AND 100000),
	CONSTRAINT "animation_path_is_media_path" CHECK ("exercises"."animation_path"::text ~ '^/media/[a-z0-9/.-]+$'),
	CONSTRAINT "thumbnail_path_is_media_path" CHECK ("exercises"."thumbnail_path"::text ~ '^/media/[a-z0-9/.-]+$'),
	CONSTRAINT "muscle_groups_starts_with_primary_muscle" CHECK (muscle_groups[1] = primary_muscle),
	CONSTRAINT "defaults_match_tracking_type" CHECK (CASE WHEN tracking_type = 'duration' THEN default_sec ELSE default_reps END IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "custom_exercises" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"name" text NOT NULL,
	"primary_muscle" "muscle",
	"equipment" "equipment"[] NOT NULL,
	"tracking_type" "tracking_type" NOT NULL,
	"archived_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "custom_exercises_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "program_enrollments" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"program_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"status" "enrollment_status" NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "program_enrollments_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "program_slots" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"program_id" uuid NOT NULL,
	"week" smallint NOT NULL,
	"weekday" smallint NOT NULL,
	"workout_id" uuid NOT NULL,
	CONSTRAINT "program_slots_user_id_program_id_id_pk" PRIMARY KEY("user_id","program_id","id")
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"name" text NOT NULL,
	"description" text,
	"weeks" smallint NOT NULL,
	"source_program_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"level" "difficulty",
	CONSTRAINT "programs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"weekday" smallint NOT NULL,
	"time" text NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "reminders_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"workout_id" uuid,
	"enrollment_id" uuid,
	"program_week" smallint,
	"program_weekday" smallint,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"total_sec" integer NOT NULL,
	"status" "session_status" NOT NULL,
	"workout_name" text,
	"local_date" date NOT NULL,
	"note" text,
	"plan" jsonb NOT NULL,
	CONSTRAINT "sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "set_logs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"session_id" uuid NOT NULL,
	"exercise_id" uuid NOT NULL,
	"exercise_position" smallint NOT NULL,
	"set_index" smallint NOT NULL,
	"set_type" "set_type" NOT NULL,
	"target_reps" smallint,
	"actual_reps" smallint,
	"load_kg" numeric(8, 4),
	"target_sec" integer,
	"actual_sec" integer,
	"rpe" double precision,
	"distance_m" double precision,
	"note" text,
	"completed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "set_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "workout_exercises" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"workout_id" uuid NOT NULL,
	"exercise_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"sets" smallint NOT NULL,
	"reps" smallint,
	"load_kg" numeric(8, 4),
	"rest_sec" smallint NOT NULL,
	"target_sec" smallint,
	"reps_max" smallint,
	"warmup_set_count" smallint DEFAULT 0 NOT NULL,
	"superset_group" smallint,
	"note" text,
	"progression_enabled" boolean DEFAULT true NOT NULL,
	"load_edited_at" timestamp(3) with time zone,
	CONSTRAINT "workout_exercises_user_id_workout_id_id_pk" PRIMARY KEY("user_id","workout_id","id")
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"name" text NOT NULL,
	"weekdays" smallint[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"program_id" uuid,
	CONSTRAINT "workouts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_messages" ADD CONSTRAINT "feedback_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_identities" ADD CONSTRAINT "user_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "curated_program_slots" ADD CONSTRAINT "workout_exists" FOREIGN KEY ("program_id","workout_id") REFERENCES "public"."curated_workouts"("program_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "curated_programs" ADD CONSTRAINT "curated_programs_cover_exercise_id_exercises_id_fk" FOREIGN KEY ("cover_exercise_id") REFERENCES "public"."exercises"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "curated_workout_exercises" ADD CONSTRAINT "workout_exists" FOREIGN KEY ("program_id","workout_id") REFERENCES "public"."curated_workouts"("program_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "curated_workout_exercises" ADD CONSTRAINT "exercise_exists" FOREIGN KEY ("exercise_id") REFERENCES "public"."exercises"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "curated_workouts" ADD CONSTRAINT "curated_workouts_program_id_curated_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."curated_programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_exercises" ADD CONSTRAINT "custom_exercises_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_enrollments" ADD CONSTRAINT "program_enrollments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_slots" ADD CONSTRAINT "program_slots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_exercises" ADD CONSTRAINT "workout_exercises_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_expires_at_index" ON "auth_sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "user_identities_user_id_index" ON "user_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "custom_exercises_user_id_revision_index" ON "custom_exercises" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "program_enrollments_user_id_revision_index" ON "program_enrollments" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "programs_user_id_revision_index" ON "programs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "reminders_user_id_revision_index" ON "reminders" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_user_id_revision_index" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "set_logs_user_id_revision_index" ON "set_logs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "workouts_user_id_revision_index" ON "workouts" USING btree ("user_id","revision");