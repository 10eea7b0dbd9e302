CREATE TABLE `purge_marks` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`marked_at` integer NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
ALTER TABLE `settings` ADD `last_media_scan_at` integer;