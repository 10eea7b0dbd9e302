/** The index of stored derived images, and the queue of originals whose images need attention. */
import { and, desc, eq, inArray, isNull, lt } from 'drizzle-orm';

import { getDerivedImageKey } from '../../domain/derivedImages';
import type { AnnotatedPhoto } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { annotations, derivedImageQueue, derivedImages, photos } from '../schema';
import { ANNOTATED_PHOTO_COLUMNS, IS_LIVE_ANNOTATION } from './photos';

export type QueuedOriginal = typeof derivedImageQueue.$inferSelect;

/** Gives the entry a new ID, as the triggers do. */
export async function enqueueOriginal(connection: Connection, filePath: string): Promise<void> {
  await connection.delete(derivedImageQueue).where(eq(derivedImageQueue.filePath, filePath));
  await connection.insert(derivedImageQueue).values({ filePath });
}

/** Returns a page of the queue, latest change first. */
export function getQueuedOriginals(
  connection: Connection,
  beforeId: number,
  limit: number,
): Promise<QueuedOriginal[]> {
  return connection
    .select()
    .from(derivedImageQueue)
    .where(lt(derivedImageQueue.id, beforeId))
    .orderBy(desc(derivedImageQueue.id))
    .limit(limit);
}

/** An original that has changed since its entry was read has a new ID, and so stays queued. */
export async function dequeueOriginals(connection: Connection, ids: number[]): Promise<void> {
  await connection.delete(derivedImageQueue).where(inArray(derivedImageQueue.id, ids));
}

/** Returns the live photos whose originals are at `filePaths`. */
export function getPhotosByPaths(
  connection: Connection,
  filePaths: readonly string[],
): Promise<AnnotatedPhoto[]> {
  return connection
    .select(ANNOTATED_PHOTO_COLUMNS)
    .from(photos)
    .leftJoin(annotations, IS_LIVE_ANNOTATION)
    .where(and(isOneOf(photos.filePath, filePaths), isNull(photos.deletedAt)));
}

/** Also queues the original, because `photo` may be a draft's or hold markup that has since been replaced. */
export async function putDerivedImage(connection: Connection, photo: AnnotatedPhoto): Promise<void> {
  const { filePath } = photo;
  await connection
    .insert(derivedImages)
    .values({ key: getDerivedImageKey(photo), filePath })
    .onConflictDoNothing();
  await connection.insert(derivedImageQueue).values({ filePath }).onConflictDoNothing();
}

export async function getDerivedImageKeys(
  connection: Connection,
  filePaths: readonly string[],
): Promise<string[]> {
  const rows = await connection
    .select({ key: derivedImages.key })
    .from(derivedImages)
    .where(isOneOf(derivedImages.filePath, filePaths));
  return rows.map((row) => row.key);
}

export async function deleteDerivedImages(connection: Connection, keys: readonly string[]): Promise<void> {
  await connection.delete(derivedImages).where(isOneOf(derivedImages.key, keys));
}
