CREATE TABLE `derived_image_queue` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`file_path` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `derived_image_queue_filePath_unique` ON `derived_image_queue` (`file_path`);--> statement-breakpoint
CREATE INDEX `annotations_updated_at` ON `annotations` (`updated_at`);--> statement-breakpoint
CREATE INDEX `findings_trashed_at` ON `findings` (`trashed_at`) WHERE trashed_at is not null;--> statement-breakpoint
CREATE INDEX `findings_updated_at` ON `findings` (`updated_at`);--> statement-breakpoint
CREATE INDEX `photos_result` ON `photos` (`reinspection_result_id`) WHERE reinspection_result_id is not null;--> statement-breakpoint
CREATE INDEX `photos_deleted_at` ON `photos` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `photos_updated_at` ON `photos` (`updated_at`);--> statement-breakpoint
CREATE INDEX `reinspection_results_updated_at` ON `reinspection_results` (`updated_at`);--> statement-breakpoint
CREATE INDEX `voice_notes_deleted_at` ON `voice_notes` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `voice_notes_updated_at` ON `voice_notes` (`updated_at`);--> statement-breakpoint
ALTER TABLE `derived_images` DROP COLUMN `shapes`;
--> statement-breakpoint
INSERT INTO derived_image_queue (file_path)
  SELECT file_path FROM photos WHERE file_path <> '' UNION SELECT file_path FROM derived_images;
--> statement-breakpoint
CREATE TRIGGER photos_derived_insert AFTER INSERT ON photos
BEGIN
  DELETE FROM derived_image_queue WHERE file_path = new.file_path;
  INSERT INTO derived_image_queue (file_path) SELECT new.file_path WHERE new.file_path <> '';
END;
--> statement-breakpoint
CREATE TRIGGER photos_derived_update AFTER UPDATE OF file_path, deleted_at ON photos
BEGIN
  DELETE FROM derived_image_queue WHERE file_path = old.file_path;
  INSERT INTO derived_image_queue (file_path) SELECT old.file_path WHERE old.file_path <> '';
  DELETE FROM derived_image_queue WHERE file_path = new.file_path;
  INSERT INTO derived_image_queue (file_path) SELECT new.file_path WHERE new.file_path <> '';
END;
--> statement-breakpoint
CREATE TRIGGER photos_derived_delete AFTER DELETE ON photos
BEGIN
  DELETE FROM derived_image_queue WHERE file_path = old.file_path;
  INSERT INTO derived_image_queue (file_path) SELECT old.file_path WHERE old.file_path <> '';
END;
--> statement-breakpoint
CREATE TRIGGER annotations_derived_insert AFTER INSERT ON annotations
BEGIN
  DELETE FROM derived_image_queue WHERE file_path = (SELECT file_path FROM photos WHERE id = new.photo_id);
  INSERT INTO derived_image_queue (file_path) SELECT file_path FROM photos WHERE id = new.photo_id AND file_path <> '';
END;
--> statement-breakpoint
CREATE TRIGGER annotations_derived_update AFTER UPDATE OF shapes, deleted_at ON annotations
BEGIN
  DELETE FROM derived_image_queue WHERE file_path = (SELECT file_path FROM photos WHERE id = new.photo_id);
  INSERT INTO derived_image_queue (file_path) SELECT file_path FROM photos WHERE id = new.photo_id AND file_path <> '';
END;
--> statement-breakpoint
CREATE TRIGGER annotations_derived_delete AFTER DELETE ON annotations
BEGIN
  DELETE FROM derived_image_queue WHERE file_path = (SELECT file_path FROM photos WHERE id = old.photo_id);
  INSERT INTO derived_image_queue (file_path) SELECT file_path FROM photos WHERE id = old.photo_id AND file_path <> '';
END;
