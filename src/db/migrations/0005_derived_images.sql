CREATE TABLE `derived_images` (
	`key` text PRIMARY KEY NOT NULL,
	`file_path` text NOT NULL,
	`shapes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `derived_images_file_path` ON `derived_images` (`file_path`);