/** Sync's bookkeeping. It belongs to one phone and one cloud account, and is never backed up. */
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Entity } from '../domain/records';
import { SYNC_PROBLEMS } from '../domain/sync/syncStatus';

/** What this phone has yet to send. Triggers fill it, and give an entry a new `id` at each change. */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    entity: text().$type<Entity | 'media'>().notNull(),
    recordId: text().notNull(),
  },
  (table) => [index('sync_queue_record').on(table.entity, table.recordId)],
);

/** The device that wrote each record's stored version, unless the record is queued. */
export const syncWriters = sqliteTable(
  'sync_writers',
  {
    entity: text().$type<Entity>().notNull(),
    recordId: text().notNull(),
    deviceId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

/** Received changes that cannot be applied yet. */
export const syncHeldChanges = sqliteTable('sync_held_changes', {
  id: text().primaryKey(),
  reason: text({ enum: ['missingParent', 'newerVersion', 'damaged'] }).notNull(),
  formatVersion: integer().notNull(),
  deviceId: text().notNull(),
  json: text().notNull(),
});

/** The cloud copy of each media file. */
export const syncMedia = sqliteTable(
  'sync_media',
  {
    path: text().primaryKey(),
    version: integer().notNull(),
    cloudId: text(),
    size: integer().notNull(),
    /** Since when no record on this phone has named the file. */
    unusedSince: integer(),
    /** A copy that this phone has withdrawn and has yet to delete. */
    obsoleteCloudId: text(),
  },
  (table) => [index('sync_media_unused').on(table.unusedSince)],
);

/** Media paths whose local file and cloud copy may disagree. Triggers fill it. */
export const syncMediaQueue = sqliteTable('sync_media_queue', {
  path: text().primaryKey(),
  /** True when another phone supplies the file. */
  isIncoming: integer({ mode: 'boolean' }).notNull().default(false),
});

/** The findings that were live when the first sync began. Emptied once the cloud has been read in full. */
export const syncInitialFindings = sqliteTable('sync_initial_findings', {
  findingId: text().primaryKey(),
});

export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text(),
  problem: text({ enum: SYNC_PROBLEMS }),
  lastSyncedAt: integer(),
  /** Cloud files that are known to exist and could not be read yet. */
  waitingFileCount: integer().notNull().default(0),
  /** Set while received records await repair: the time after which repair no longer waits for late files. */
  repairDueAt: integer(),
  /** True when the cloud's changes must be read again from the start. */
  needsRescan: integer({ mode: 'boolean' }).notNull().default(false),
  trashedCount: integer().notNull().default(0),
});
