DROP INDEX `findings_inbox`;--> statement-breakpoint
CREATE INDEX `findings_visit_counts` ON `findings` (`visit_id`,`deleted_at`,`status_id`,`priority`);--> statement-breakpoint
CREATE INDEX `findings_inbox` ON `findings` (`needs_review`,`deleted_at`,`visit_id`,`sequence_number`);--> statement-breakpoint
DROP INDEX `photos_finding`;--> statement-breakpoint
CREATE INDEX `photos_finding` ON `photos` (`finding_id`,`deleted_at`,`reinspection_result_id`);