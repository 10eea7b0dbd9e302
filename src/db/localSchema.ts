/** The tables that belong to one phone. They are never synced. */
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Draft, PinnedFields } from '../domain/draft';
import { REPORT_FORMATS } from '../domain/records';
import { PURGE_KINDS } from '../domain/retention';

/** The primary key of the one row in `settings` and in `drafts`. */
export const SINGLETON_ID = 1;

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  deviceId: text().notNull(),
  isOnboarded: integer({ mode: 'boolean' }).notNull().default(false),
  appLockOn: integer({ mode: 'boolean' }).notNull().default(false),
  syncOn: integer({ mode: 'boolean' }).notNull().default(false),
  dailyReviewTime: text().notNull().default('17:00'),
  captureCount: integer().notNull().default(0),
  hasUnseenLapse: integer({ mode: 'boolean' }).notNull().default(false),
  lastBackupAt: integer(),
  lastMediaScanAt: integer(),
  activeVisitId: text(),
  activeVisitUsedAt: integer(),
  pinnedFields: text({ mode: 'json' }).$type<PinnedFields>(),
});

export const drafts = sqliteTable('drafts', {
  id: integer().primaryKey(),
  content: text({ mode: 'json' }).$type<Draft>().notNull(),
});

/** Local: the report files that this phone has made. */
export const savedReports = sqliteTable('saved_reports', {
  id: text().primaryKey(),
  title: text().notNull(),
  description: text(),
  format: text({ enum: REPORT_FORMATS }).notNull(),
  filePath: text().notNull(),
  byteCount: integer().notNull(),
  findingCount: integer().notNull(),
  createdAt: integer().notNull(),
});

/** Local: one row for each thumbnail and report copy on disk, with the path of their original. */
export const derivedImages = sqliteTable(
  'derived_images',
  {
    key: text().primaryKey(),
    filePath: text().notNull(),
  },
  (table) => [index('derived_images_file_path').on(table.filePath)],
);

/**
 * Local: the originals whose derived images may be missing or obsolete. Triggers on `photos` and `annotations`
 * fill it, and give an entry a new `id` at each change.
 */
export const derivedImageQueue = sqliteTable('derived_image_queue', {
  id: integer().primaryKey({ autoIncrement: true }),
  filePath: text().notNull().unique(),
});

/** Local: what the purge job will remove after its grace period. For a file, `id` is its path. */
export const purgeMarks = sqliteTable(
  'purge_marks',
  {
    kind: text({ enum: PURGE_KINDS }).notNull(),
    id: text().notNull(),
    markedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);
