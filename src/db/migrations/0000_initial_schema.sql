CREATE TABLE `bakes` (
	`id` text PRIMARY KEY NOT NULL,
	`recipe_id` text,
	`name` text NOT NULL,
	`recipe` text NOT NULL,
	`scale_factor` real NOT NULL,
	`current_stage_index` integer NOT NULL,
	`stage_logs` text NOT NULL,
	`weighed_ingredient_ids` text NOT NULL,
	`started_at` integer NOT NULL,
	`finished_at` integer,
	`rating` integer,
	`ambient_temp_c` real,
	`note` text,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `bakes_history_index` ON `bakes` (`recipe_id`,`finished_at`,`rating`);--> statement-breakpoint
CREATE INDEX `bakes_finished_at_index` ON `bakes` (`finished_at`);--> statement-breakpoint
CREATE TABLE `timers` (
	`id` text PRIMARY KEY NOT NULL,
	`bake_id` text,
	`name` text NOT NULL,
	`stage_title` text,
	`duration_sec` real NOT NULL,
	`started_at` integer NOT NULL,
	`paused_at` integer,
	`has_started` integer NOT NULL,
	`reminders` text,
	`preheat_lead_sec` integer,
	FOREIGN KEY (`bake_id`) REFERENCES `bakes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `timers_bake_id_unique` ON `timers` (`bake_id`);--> statement-breakpoint
CREATE TABLE `deleted_records` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`recipe_id` text NOT NULL,
	`scale_factor` real NOT NULL,
	`anchor` text NOT NULL,
	`start_at` integer NOT NULL,
	`ready_at` integer NOT NULL,
	`dough_temp_c` real,
	`cold_proof_durations_min` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `production_sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`loss_pct` real NOT NULL,
	`mixer_capacity_grams` real,
	`lines` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ingredients` (
	`recipe_id` text NOT NULL,
	`id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`name` text NOT NULL,
	`grams` real NOT NULL,
	`role` text NOT NULL,
	`hydration_pct` real,
	`water_content_pct` real,
	`is_excluded_from_dough` integer,
	`stage_id` text,
	PRIMARY KEY(`recipe_id`, `id`),
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`recipe_id` text NOT NULL,
	`text` text NOT NULL,
	`ambient_temp_c` real,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notes_recipe_id_index` ON `notes` (`recipe_id`);--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`yield_note` text,
	`dough_temp_c` real,
	`equipment` text,
	`source_pack_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`search_text` text NOT NULL,
	`hydration_pct` real,
	`total_duration_min` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stages` (
	`recipe_id` text NOT NULL,
	`id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`instructions` text NOT NULL,
	`duration_min` integer NOT NULL,
	`reminder_interval_min` integer,
	`reminder_count` integer,
	`reminder_label` text,
	`preheat_lead_min` integer,
	`lesson_id` text,
	PRIMARY KEY(`recipe_id`, `id`),
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `starter_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`starter_id` text NOT NULL,
	`type` text NOT NULL,
	`logged_at` integer NOT NULL,
	`flour_grams` real,
	`water_grams` real,
	`retained_starter_grams` real,
	`temp_c` real,
	`height_mm` real,
	`rise_pct` real,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`starter_id`) REFERENCES `starters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `starter_logs_timeline_index` ON `starter_logs` (`starter_id`,`type`,`logged_at`);--> statement-breakpoint
CREATE INDEX `starter_logs_range_index` ON `starter_logs` (`starter_id`,`logged_at`);--> statement-breakpoint
CREATE TABLE `starters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`flour_type` text NOT NULL,
	`feed_interval_hr` integer NOT NULL,
	`established_at` integer NOT NULL,
	`storage_location` text NOT NULL,
	`is_archived` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
