CREATE TABLE `sync_held_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`reason` text NOT NULL,
	`format_version` integer NOT NULL,
	`entity` text,
	`device_id` text NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_initial_findings` (
	`finding_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_media` (
	`path` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`cloud_id` text,
	`size` integer NOT NULL,
	`unused_since` integer,
	`obsolete_cloud_id` text
);
--> statement-breakpoint
CREATE INDEX `sync_media_unused` ON `sync_media` (`unused_since`);--> statement-breakpoint
CREATE TABLE `sync_media_queue` (
	`path` text PRIMARY KEY NOT NULL,
	`is_incoming` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity` text NOT NULL,
	`record_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sync_queue_record` ON `sync_queue` (`entity`,`record_id`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`problem` text,
	`last_synced_at` integer,
	`waiting_file_count` integer DEFAULT 0 NOT NULL,
	`repair_due_at` integer,
	`needs_rescan` integer DEFAULT false NOT NULL,
	`trashed_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_writers` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`device_id` text NOT NULL,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `photos_file_path` ON `photos` (`file_path`);--> statement-breakpoint
CREATE INDEX `voice_notes_file_path` ON `voice_notes` (`file_path`);