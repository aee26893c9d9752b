CREATE TABLE `birthdays` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`month` integer NOT NULL,
	`day` integer NOT NULL,
	`birth_year` integer,
	`reminder` text NOT NULL,
	`notification_id` text
);
--> statement-breakpoint
CREATE TABLE `carry_overs` (
	`marker_type_id` text NOT NULL,
	`year` integer NOT NULL,
	`day_count` real NOT NULL,
	PRIMARY KEY(`marker_type_id`, `year`),
	FOREIGN KEY (`marker_type_id`) REFERENCES `marker_types`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `custom_holidays` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`date` text NOT NULL,
	`repeats_yearly` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `day_marks` (
	`id` text PRIMARY KEY NOT NULL,
	`marker_type_id` text NOT NULL,
	`date` text NOT NULL,
	`is_half_day` integer NOT NULL,
	FOREIGN KEY (`marker_type_id`) REFERENCES `marker_types`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `day_marks_marker_type_id_date` ON `day_marks` (`marker_type_id`,`date`);--> statement-breakpoint
CREATE INDEX `day_marks_date` ON `day_marks` (`date`);--> statement-breakpoint
CREATE TABLE `day_notes` (
	`date` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hidden_holidays` (
	`country_code` text NOT NULL,
	`holiday_key` text NOT NULL,
	PRIMARY KEY(`country_code`, `holiday_key`)
);
--> statement-breakpoint
CREATE TABLE `holiday_cache` (
	`holiday_country_id` text NOT NULL,
	`year` integer NOT NULL,
	`language` text NOT NULL,
	`holidays` text NOT NULL,
	`fetched_at` text NOT NULL,
	PRIMARY KEY(`holiday_country_id`, `year`),
	FOREIGN KEY (`holiday_country_id`) REFERENCES `holiday_countries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `holiday_countries` (
	`id` text PRIMARY KEY NOT NULL,
	`country_code` text NOT NULL,
	`region` text,
	`region_name` text,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `marker_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`style` text NOT NULL,
	`sort_order` integer NOT NULL,
	`day_limit` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
