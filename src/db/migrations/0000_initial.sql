CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`photo_id` text NOT NULL,
	`shapes` text NOT NULL,
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `annotations_photo` ON `annotations` (`photo_id`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` integer PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `findings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`trashed_at` integer,
	`visit_id` text NOT NULL,
	`sequence_number` integer NOT NULL,
	`area_id` text,
	`status_id` text,
	`owner_id` text,
	`category_id` text,
	`manual_fields` text NOT NULL,
	`priority` text NOT NULL,
	`due_at` integer,
	`reminder_at` integer,
	`snoozed_until` integer,
	`needs_review` integer NOT NULL,
	`reviewed_at` integer,
	`captured_at` integer NOT NULL,
	`transcript_state` text NOT NULL,
	`transcript_attempt_count` integer NOT NULL,
	`search_text` text NOT NULL,
	`text` text,
	`transcript` text,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `findings_visit_number` ON `findings` (`visit_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `findings_captured_at` ON `findings` (`captured_at`);--> statement-breakpoint
CREATE INDEX `findings_inbox` ON `findings` (`needs_review`,`deleted_at`,`captured_at`);--> statement-breakpoint
CREATE INDEX `findings_transcript_state` ON `findings` (`transcript_state`);--> statement-breakpoint
CREATE INDEX `findings_due_at` ON `findings` (`due_at`) WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX `findings_reminder_at` ON `findings` (`reminder_at`) WHERE reminder_at is not null;--> statement-breakpoint
CREATE TABLE `list_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`keywords` text NOT NULL,
	`color` text NOT NULL,
	`order` integer NOT NULL,
	`is_done` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`finding_id` text NOT NULL,
	`reinspection_result_id` text,
	`file_path` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`order` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`finding_id`) REFERENCES `findings`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `photos_finding` ON `photos` (`finding_id`,`deleted_at`);--> statement-breakpoint
CREATE TABLE `reinspection_results` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`finding_id` text NOT NULL,
	`visit_id` text NOT NULL,
	`outcome` text NOT NULL,
	`previous_status_id` text,
	`note` text,
	`checked_at` integer,
	FOREIGN KEY (`finding_id`) REFERENCES `findings`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `reinspection_results_finding` ON `reinspection_results` (`finding_id`);--> statement-breakpoint
CREATE INDEX `reinspection_results_visit` ON `reinspection_results` (`visit_id`);--> statement-breakpoint
CREATE TABLE `report_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`company_name` text,
	`inspector_name` text,
	`contact_line` text,
	`logo` text,
	`signature` text
);
--> statement-breakpoint
CREATE TABLE `report_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`name` text NOT NULL,
	`sections` text NOT NULL,
	`format` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`device_id` text NOT NULL,
	`is_onboarded` integer DEFAULT false NOT NULL,
	`app_lock_on` integer DEFAULT false NOT NULL,
	`sync_on` integer DEFAULT false NOT NULL,
	`daily_review_time` text DEFAULT '17:00' NOT NULL,
	`capture_count` integer DEFAULT 0 NOT NULL,
	`last_backup_at` integer,
	`active_visit_id` text,
	`active_visit_used_at` integer,
	`pinned_fields` text
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`trashed_at` integer,
	`name` text NOT NULL,
	`site` text,
	`client_name` text,
	`summary` text,
	`previous_visit_id` text,
	`started_at` integer NOT NULL,
	`closed_at` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `visits_started_at` ON `visits` (`started_at`);--> statement-breakpoint
CREATE INDEX `visits_previous_visit` ON `visits` (`previous_visit_id`);--> statement-breakpoint
CREATE TABLE `voice_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`finding_id` text NOT NULL,
	`file_path` text NOT NULL,
	`duration_sec` real NOT NULL,
	`levels` text NOT NULL,
	`created_at` integer NOT NULL,
	`is_local` integer DEFAULT true NOT NULL,
	FOREIGN KEY (`finding_id`) REFERENCES `findings`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `voice_notes_finding` ON `voice_notes` (`finding_id`);