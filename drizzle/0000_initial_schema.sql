CREATE TABLE `feedback_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`body` text NOT NULL,
	`app_version` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`display_name` text,
	`locale` text NOT NULL,
	`weight_unit` text NOT NULL,
	`sound_on` integer NOT NULL,
	`reminders_enabled` integer NOT NULL,
	`plate_settings` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `curated_programs` (
	`id` text PRIMARY KEY NOT NULL,
	`name_key` text NOT NULL,
	`names` text NOT NULL,
	`description` text NOT NULL,
	`equipment` text NOT NULL,
	`active` integer NOT NULL,
	`updated_at` text NOT NULL,
	`level` text NOT NULL,
	`weeks` integer NOT NULL,
	`cover_exercise_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`workouts` text NOT NULL,
	`slots` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`name_key` text NOT NULL,
	`names` text NOT NULL,
	`description` text NOT NULL,
	`equipment` text NOT NULL,
	`active` integer NOT NULL,
	`updated_at` text NOT NULL,
	`form_cues` text NOT NULL,
	`aliases` text NOT NULL,
	`primary_muscle` text NOT NULL,
	`muscle_groups` text NOT NULL,
	`difficulty` text NOT NULL,
	`tracking_type` text NOT NULL,
	`default_sets` integer NOT NULL,
	`default_reps` integer,
	`default_sec` integer,
	`default_rest_sec` integer NOT NULL,
	`default_load_kg` real,
	`popularity_rank` integer NOT NULL,
	`animation_path` text,
	`thumbnail_path` text
);
--> statement-breakpoint
CREATE TABLE `active_session` (
	`session_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `reminder_notifications` (
	`weekday` integer PRIMARY KEY NOT NULL,
	`local_notification_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_progress` (
	`id` integer PRIMARY KEY NOT NULL,
	`revisions` text NOT NULL,
	`server_offset_ms` integer NOT NULL,
	`catalog_cursor` text,
	`has_loaded_account` integer NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `unsynced_rows` (
	`resource` text NOT NULL,
	`row_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL,
	`error_code` text,
	PRIMARY KEY(`resource`, `row_id`)
);
--> statement-breakpoint
CREATE INDEX `unsynced_rows_by_state` ON `unsynced_rows` (`sync_state`,`resource`);--> statement-breakpoint
CREATE TABLE `custom_exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`primary_muscle` text,
	`equipment` text NOT NULL,
	`tracking_type` text NOT NULL,
	`archived_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `program_enrollments` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`program_id` text NOT NULL,
	`start_date` text NOT NULL,
	`status` text NOT NULL,
	`ended_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `program_enrollments_by_creation` ON `program_enrollments` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `program_slots` (
	`program_id` text NOT NULL,
	`id` text NOT NULL,
	`week` integer NOT NULL,
	`weekday` integer NOT NULL,
	`workout_id` text NOT NULL,
	PRIMARY KEY(`program_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `programs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`description` text,
	`weeks` integer NOT NULL,
	`source_program_id` text,
	`created_at` text NOT NULL,
	`level` text
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`weekday` integer NOT NULL,
	`time` text NOT NULL,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`workout_id` text,
	`enrollment_id` text,
	`program_week` integer,
	`started_at` text NOT NULL,
	`ended_at` text,
	`total_sec` integer NOT NULL,
	`status` text NOT NULL,
	`program_weekday` integer,
	`workout_name` text,
	`local_date` text NOT NULL,
	`note` text,
	`plan` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`started_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `sessions_by_local_date` ON `sessions` (`local_date`,`started_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `sessions_by_workout` ON `sessions` (`workout_id`,`started_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `sessions_by_enrollment` ON `sessions` (`enrollment_id`,`started_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `set_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`session_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`set_index` integer NOT NULL,
	`target_reps` integer,
	`actual_reps` integer,
	`load_kg` real,
	`completed_at` text NOT NULL,
	`exercise_position` integer NOT NULL,
	`set_type` text NOT NULL,
	`target_sec` integer,
	`actual_sec` integer,
	`rpe` real,
	`distance_m` real,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `set_logs_by_session` ON `set_logs` (`session_id`,`exercise_position`,`set_index`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `set_logs_by_exercise` ON `set_logs` (`exercise_id`,`completed_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `set_logs_by_load` ON `set_logs` (`exercise_id`,`load_kg`,`actual_reps`) WHERE deleted_at is null and set_type <> 'warmup' and (actual_reps > 0 or actual_sec > 0);--> statement-breakpoint
CREATE INDEX `set_logs_by_estimate` ON `set_logs` (`exercise_id`,load_kg * (case actual_reps when 1 then 30 else 30 + actual_reps end)) WHERE deleted_at is null and set_type <> 'warmup' and load_kg > 0 and actual_reps between 1 and 12;--> statement-breakpoint
CREATE INDEX `set_logs_by_reps` ON `set_logs` (`exercise_id`,`actual_reps`,`load_kg`) WHERE deleted_at is null and set_type <> 'warmup' and actual_reps > 0;--> statement-breakpoint
CREATE INDEX `set_logs_by_hold` ON `set_logs` (`exercise_id`,`actual_sec`) WHERE deleted_at is null and set_type <> 'warmup' and actual_sec > 0;--> statement-breakpoint
CREATE TABLE `workout_exercises` (
	`workout_id` text NOT NULL,
	`id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`position` integer NOT NULL,
	`sets` integer NOT NULL,
	`reps` integer,
	`load_kg` real,
	`rest_sec` integer NOT NULL,
	`target_sec` integer,
	`reps_max` integer,
	`warmup_set_count` integer NOT NULL,
	`superset_group` integer,
	`note` text,
	`progression_enabled` integer NOT NULL,
	`load_edited_at` text,
	PRIMARY KEY(`workout_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`weekdays` text NOT NULL,
	`created_at` text NOT NULL,
	`program_id` text
);
