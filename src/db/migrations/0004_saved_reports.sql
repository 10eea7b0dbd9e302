CREATE TABLE `saved_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`description` text,
	`format` text NOT NULL,
	`file_path` text NOT NULL,
	`byte_count` integer NOT NULL,
	`finding_count` integer NOT NULL,
	`created_at` integer NOT NULL
);
