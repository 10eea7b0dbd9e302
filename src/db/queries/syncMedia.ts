import { and, eq, gt, isNotNull, lte, or, sql } from 'drizzle-orm';

import type { CloudMedia } from '../../domain/sync/changes';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import {
  photos,
  reportProfiles,
  settings,
  syncMedia,
  syncMediaQueue,
  syncQueue,
  voiceNotes,
} from '../schema';

/** A subquery with the column `path`. It matches `getMediaPaths`, apart from empty and null values. */
export const NAMED_MEDIA_PATHS = sql`(
  select file_path as path from ${photos}
  union all select file_path from ${voiceNotes}
  union all select json_extract(logo, '$.filePath') from ${reportProfiles}
  union all select json_extract(signature, '$.filePath') from ${reportProfiles}
)`;

export type MediaQueueEntry = typeof syncMediaQueue.$inferSelect;

export async function isMediaNamed(connection: Connection, path: string): Promise<boolean> {
  const rows = await connection.values(sql`select 1 from ${NAMED_MEDIA_PATHS} where path = ${path} limit 1`);
  return rows.length > 0;
}

export function getCloudMedia(connection: Connection, paths: readonly string[]): Promise<CloudMedia[]> {
  const { path, version, cloudId, size } = syncMedia;
  return connection.select({ path, version, cloudId, size }).from(syncMedia).where(isOneOf(path, paths));
}

export async function putCloudMedia(connection: Connection, media: CloudMedia[]): Promise<void> {
  if (media.length === 0) return;
  await connection
    .insert(syncMedia)
    .values(media)
    .onConflictDoUpdate({
      target: syncMedia.path,
      set: { version: sql`excluded.version`, cloudId: sql`excluded.cloud_id`, size: sql`excluded.size` },
    });
}

/** Stores `media` and queues it for the other phones. */
export async function announceCloudMedia(connection: Connection, media: CloudMedia): Promise<void> {
  await putCloudMedia(connection, [media]);
  await connection.insert(syncQueue).values({ entity: 'media', recordId: media.path });
}

export async function updateCloudMedia(
  connection: Connection,
  path: string,
  changes: { unusedSince?: number | null; obsoleteCloudId?: string | null },
): Promise<void> {
  await connection.update(syncMedia).set(changes).where(eq(syncMedia.path, path));
}

/** Returns the copies unused since `cutoffTime` or earlier, and those whose deletion is unfinished. */
export function getRemovableMedia(
  connection: Connection,
  cutoffTime: number,
): Promise<(typeof syncMedia.$inferSelect)[]> {
  return connection
    .select()
    .from(syncMedia)
    .where(
      and(
        lte(syncMedia.unusedSince, cutoffTime),
        or(isNotNull(syncMedia.cloudId), isNotNull(syncMedia.obsoleteCloudId)),
      ),
    );
}

export function getMediaQueueEntries(
  connection: Connection,
  afterPath: string,
  limit: number,
): Promise<MediaQueueEntry[]> {
  return connection
    .select()
    .from(syncMediaQueue)
    .where(gt(syncMediaQueue.path, afterPath))
    .orderBy(syncMediaQueue.path)
    .limit(limit);
}

export async function queueIncomingMedia(connection: Connection, paths: readonly string[]): Promise<void> {
  if (paths.length === 0) return;
  await connection
    .insert(syncMediaQueue)
    .values(paths.map((path) => ({ path, isIncoming: true })))
    .onConflictDoUpdate({ target: syncMediaQueue.path, set: { isIncoming: true } });
}

export async function dequeueMedia(connection: Connection, path: string): Promise<void> {
  await connection.delete(syncMediaQueue).where(eq(syncMediaQueue.path, path));
}

/** Returns those of `paths` that another phone supplies and that sync has yet to check. */
export async function getDownloadingPaths(
  connection: Connection,
  paths: readonly string[],
): Promise<string[]> {
  const rows = await connection
    .select({ path: syncMediaQueue.path })
    .from(syncMediaQueue)
    .innerJoin(settings, eq(settings.syncOn, true))
    .where(and(eq(syncMediaQueue.isIncoming, true), isOneOf(syncMediaQueue.path, paths)));
  return rows.map((row) => row.path);
}
