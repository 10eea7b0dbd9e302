INSERT INTO sync_state (id) VALUES (1);
--> statement-breakpoint
CREATE TRIGGER list_items_sync_insert AFTER INSERT ON list_items
BEGIN
  DELETE FROM sync_queue WHERE entity = 'listItem' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('listItem', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER list_items_sync_update AFTER UPDATE OF updated_at ON list_items WHEN new.updated_at <> old.updated_at
BEGIN
  DELETE FROM sync_queue WHERE entity = 'listItem' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('listItem', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER report_templates_sync_insert AFTER INSERT ON report_templates
BEGIN
  DELETE FROM sync_queue WHERE entity = 'reportTemplate' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('reportTemplate', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER report_templates_sync_update AFTER UPDATE OF updated_at ON report_templates WHEN new.updated_at <> old.updated_at
BEGIN
  DELETE FROM sync_queue WHERE entity = 'reportTemplate' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('reportTemplate', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER report_profiles_sync_insert AFTER INSERT ON report_profiles
BEGIN
  DELETE FROM sync_queue WHERE entity = 'reportProfile' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('reportProfile', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER report_profiles_sync_update AFTER UPDATE OF updated_at ON report_profiles WHEN new.updated_at <> old.updated_at
BEGIN
  DELETE FROM sync_queue WHERE entity = 'reportProfile' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('reportProfile', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER visits_sync_insert AFTER INSERT ON visits
BEGIN
  DELETE FROM sync_queue WHERE entity = 'visit' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('visit', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER visits_sync_update AFTER UPDATE OF updated_at ON visits WHEN new.updated_at <> old.updated_at
BEGIN
  DELETE FROM sync_queue WHERE entity = 'visit' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('visit', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER findings_sync_insert AFTER INSERT ON findings
BEGIN
  DELETE FROM sync_queue WHERE entity = 'finding' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('finding', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER findings_sync_update AFTER UPDATE OF updated_at ON findings WHEN new.updated_at <> old.updated_at
BEGIN
  DELETE FROM sync_queue WHERE entity = 'finding' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('finding', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER reinspection_results_sync_insert AFTER INSERT ON reinspection_results
BEGIN
  DELETE FROM sync_queue WHERE entity = 'reinspectionResult' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('reinspectionResult', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER reinspection_results_sync_update AFTER UPDATE OF updated_at ON reinspection_results WHEN new.updated_at <> old.updated_at
BEGIN
  DELETE FROM sync_queue WHERE entity = 'reinspectionResult' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('reinspectionResult', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER photos_sync_insert AFTER INSERT ON photos
BEGIN
  DELETE FROM sync_queue WHERE entity = 'photo' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('photo', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER photos_sync_update AFTER UPDATE OF updated_at ON photos WHEN new.updated_at <> old.updated_at
BEGIN
  DELETE FROM sync_queue WHERE entity = 'photo' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('photo', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER annotations_sync_insert AFTER INSERT ON annotations
BEGIN
  DELETE FROM sync_queue WHERE entity = 'annotation' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('annotation', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER annotations_sync_update AFTER UPDATE OF updated_at ON annotations WHEN new.updated_at <> old.updated_at
BEGIN
  DELETE FROM sync_queue WHERE entity = 'annotation' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('annotation', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER voice_notes_sync_insert AFTER INSERT ON voice_notes
BEGIN
  DELETE FROM sync_queue WHERE entity = 'voiceNote' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('voiceNote', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER voice_notes_sync_update AFTER UPDATE OF updated_at ON voice_notes WHEN new.updated_at <> old.updated_at
BEGIN
  DELETE FROM sync_queue WHERE entity = 'voiceNote' AND record_id = new.id;
  INSERT INTO sync_queue (entity, record_id) VALUES ('voiceNote', new.id);
END;
--> statement-breakpoint
CREATE TRIGGER photos_media_insert AFTER INSERT ON photos
BEGIN
  INSERT INTO sync_media_queue (path) SELECT new.file_path WHERE new.file_path <> ''
    ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER photos_media_update AFTER UPDATE OF file_path, deleted_at ON photos
BEGIN
  INSERT INTO sync_media_queue (path) SELECT old.file_path WHERE old.file_path <> ''
    ON CONFLICT DO NOTHING;
  INSERT INTO sync_media_queue (path) SELECT new.file_path WHERE new.file_path <> ''
    ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER photos_media_delete AFTER DELETE ON photos
BEGIN
  INSERT INTO sync_media_queue (path) SELECT old.file_path WHERE old.file_path <> ''
    ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER voice_notes_media_insert AFTER INSERT ON voice_notes
BEGIN
  INSERT INTO sync_media_queue (path) SELECT new.file_path WHERE new.file_path <> ''
    ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER voice_notes_media_update AFTER UPDATE OF file_path, deleted_at ON voice_notes
BEGIN
  INSERT INTO sync_media_queue (path) SELECT old.file_path WHERE old.file_path <> ''
    ON CONFLICT DO NOTHING;
  INSERT INTO sync_media_queue (path) SELECT new.file_path WHERE new.file_path <> ''
    ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER voice_notes_media_delete AFTER DELETE ON voice_notes
BEGIN
  INSERT INTO sync_media_queue (path) SELECT old.file_path WHERE old.file_path <> ''
    ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER report_profiles_media_insert AFTER INSERT ON report_profiles
BEGIN
  INSERT INTO sync_media_queue (path) SELECT json_extract(new.logo, '$.filePath') WHERE json_extract(new.logo, '$.filePath') <> ''
    ON CONFLICT DO NOTHING;
  INSERT INTO sync_media_queue (path) SELECT json_extract(new.signature, '$.filePath') WHERE json_extract(new.signature, '$.filePath') <> ''
    ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER report_profiles_media_update AFTER UPDATE OF logo, signature, deleted_at ON report_profiles
BEGIN
  INSERT INTO sync_media_queue (path) SELECT json_extract(old.logo, '$.filePath') WHERE json_extract(old.logo, '$.filePath') <> ''
    ON CONFLICT DO NOTHING;
  INSERT INTO sync_media_queue (path) SELECT json_extract(old.signature, '$.filePath') WHERE json_extract(old.signature, '$.filePath') <> ''
    ON CONFLICT DO NOTHING;
  INSERT INTO sync_media_queue (path) SELECT json_extract(new.logo, '$.filePath') WHERE json_extract(new.logo, '$.filePath') <> ''
    ON CONFLICT DO NOTHING;
  INSERT INTO sync_media_queue (path) SELECT json_extract(new.signature, '$.filePath') WHERE json_extract(new.signature, '$.filePath') <> ''
    ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER report_profiles_media_delete AFTER DELETE ON report_profiles
BEGIN
  INSERT INTO sync_media_queue (path) SELECT json_extract(old.logo, '$.filePath') WHERE json_extract(old.logo, '$.filePath') <> ''
    ON CONFLICT DO NOTHING;
  INSERT INTO sync_media_queue (path) SELECT json_extract(old.signature, '$.filePath') WHERE json_extract(old.signature, '$.filePath') <> ''
    ON CONFLICT DO NOTHING;
END;
