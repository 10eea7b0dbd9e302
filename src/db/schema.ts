import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  LIST_KINDS,
  PRIORITIES,
  REINSPECTION_OUTCOMES,
  REPORT_FORMATS,
  TRANSCRIPT_STATES,
  type ImageFile,
  type ManualField,
  type ReportSection,
  type Shape,
} from '../domain/records';

export * from './localSchema';
export * from './syncSchema';

const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
};

const localDeletionColumns = {
  /**
   * When this phone learned of the deletion. A deleted row is in Recently deleted while this is set, and is a
   * bare tombstone once it is null.
   */
  trashedAt: integer(),
};

export const listItems = sqliteTable('list_items', {
  ...syncedColumns,
  kind: text({ enum: LIST_KINDS }).notNull(),
  name: text().notNull(),
  keywords: text({ mode: 'json' }).$type<string[]>().notNull(),
  color: text().notNull(),
  order: integer().notNull(),
  isDone: integer({ mode: 'boolean' }).notNull(),
});

export const visits = sqliteTable(
  'visits',
  {
    ...syncedColumns,
    ...localDeletionColumns,
    name: text().notNull(),
    site: text(),
    clientName: text(),
    summary: text(),
    previousVisitId: text(),
    startedAt: integer().notNull(),
    closedAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('visits_started_at').on(table.startedAt),
    index('visits_previous_visit').on(table.previousVisitId),
  ],
);

// List fields have no foreign key: sync can deliver a finding before its list items.
export const findings = sqliteTable(
  'findings',
  {
    ...syncedColumns,
    ...localDeletionColumns,
    visitId: text()
      .notNull()
      .references(() => visits.id),
    sequenceNumber: integer().notNull(),
    areaId: text(),
    statusId: text(),
    ownerId: text(),
    categoryId: text(),
    manualFields: text({ mode: 'json' }).$type<ManualField[]>().notNull(),
    priority: text({ enum: PRIORITIES }).notNull(),
    dueAt: integer(),
    reminderAt: integer(),
    snoozedUntil: integer(),
    needsReview: integer({ mode: 'boolean' }).notNull(),
    reviewedAt: integer(),
    capturedAt: integer().notNull(),
    transcriptState: text({ enum: TRANSCRIPT_STATES }).notNull(),
    transcriptAttemptCount: integer().notNull(),
    // The long columns come last, so that SQLite reads the others without following overflow pages.
    /** Local: `text` and `transcript`, folded for search. */
    searchText: text().notNull(),
    text: text(),
    transcript: text(),
  },
  (table) => [
    index('findings_visit_number').on(table.visitId, table.sequenceNumber),
    index('findings_visit_counts').on(table.visitId, table.deletedAt, table.statusId, table.priority),
    index('findings_captured_at').on(table.capturedAt),
    index('findings_inbox').on(table.needsReview, table.deletedAt, table.visitId, table.sequenceNumber),
    index('findings_transcript_state').on(table.transcriptState),
    index('findings_due_at')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('findings_reminder_at')
      .on(table.reminderAt)
      .where(sql`reminder_at is not null`),
    index('findings_trashed_at')
      .on(table.trashedAt)
      .where(sql`trashed_at is not null`),
    index('findings_updated_at').on(table.updatedAt),
  ],
);

export const reinspectionResults = sqliteTable(
  'reinspection_results',
  {
    ...syncedColumns,
    findingId: text()
      .notNull()
      .references(() => findings.id),
    visitId: text()
      .notNull()
      .references(() => visits.id),
    outcome: text({ enum: REINSPECTION_OUTCOMES }).notNull(),
    previousStatusId: text(),
    note: text(),
    checkedAt: integer(),
  },
  (table) => [
    index('reinspection_results_finding').on(table.findingId),
    index('reinspection_results_visit').on(table.visitId),
    index('reinspection_results_updated_at').on(table.updatedAt),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    ...syncedColumns,
    findingId: text()
      .notNull()
      .references(() => findings.id),
    reinspectionResultId: text(),
    filePath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    order: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('photos_finding').on(table.findingId, table.deletedAt, table.reinspectionResultId),
    index('photos_file_path').on(table.filePath),
    index('photos_result')
      .on(table.reinspectionResultId)
      .where(sql`reinspection_result_id is not null`),
    index('photos_deleted_at')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
    index('photos_updated_at').on(table.updatedAt),
  ],
);

export const annotations = sqliteTable(
  'annotations',
  {
    ...syncedColumns,
    photoId: text()
      .notNull()
      .references(() => photos.id),
    shapes: text({ mode: 'json' }).$type<Shape[]>().notNull(),
  },
  (table) => [
    index('annotations_photo').on(table.photoId),
    index('annotations_updated_at').on(table.updatedAt),
  ],
);

export const voiceNotes = sqliteTable(
  'voice_notes',
  {
    ...syncedColumns,
    findingId: text()
      .notNull()
      .references(() => findings.id),
    filePath: text().notNull(),
    durationSec: real().notNull(),
    levels: text({ mode: 'json' }).$type<number[]>().notNull(),
    createdAt: integer().notNull(),
    /** Local: false when sync delivered the note, so that only the recording phone transcribes it. */
    isLocal: integer({ mode: 'boolean' }).notNull().default(true),
  },
  (table) => [
    index('voice_notes_finding').on(table.findingId),
    index('voice_notes_file_path').on(table.filePath),
    index('voice_notes_deleted_at')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
    index('voice_notes_updated_at').on(table.updatedAt),
  ],
);

export const reportTemplates = sqliteTable('report_templates', {
  ...syncedColumns,
  name: text().notNull(),
  sections: text({ mode: 'json' }).$type<ReportSection[]>().notNull(),
  format: text({ enum: REPORT_FORMATS }).notNull(),
});

export const reportProfiles = sqliteTable('report_profiles', {
  ...syncedColumns,
  companyName: text(),
  inspectorName: text(),
  contactLine: text(),
  logo: text({ mode: 'json' }).$type<ImageFile>(),
  signature: text({ mode: 'json' }).$type<ImageFile>(),
});
