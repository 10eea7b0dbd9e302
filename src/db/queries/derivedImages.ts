/** The index of stored derived images, which spares the background job a listing of their directory. */
import { and, desc, eq, isNull, lt, not, notExists, notInArray, sql } from 'drizzle-orm';

import { getDerivedImageKey } from '../../domain/derivedImages';
import type { AnnotatedPhoto } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { annotations, derivedImages, photos } from '../schema';
import { ANNOTATED_PHOTO_COLUMNS, IS_LIVE_ANNOTATION } from './photos';

const PHOTO_ROW_ID = sql<number>`${photos}.rowid`;

const IS_CURRENT_IMAGE = and(
  eq(derivedImages.filePath, photos.filePath),
  // The unary plus stops SQLite from joining by `shapes`, which most photos share and so is quadratic.
  eq(sql`+${derivedImages.shapes}`, ANNOTATED_PHOTO_COLUMNS.shapes),
);

export async function putDerivedImage(connection: Connection, photo: AnnotatedPhoto): Promise<void> {
  const { filePath, shapes } = photo;
  await connection
    .insert(derivedImages)
    .values({ key: getDerivedImageKey(photo), filePath, shapes })
    .onConflictDoUpdate({ target: derivedImages.key, set: { shapes } });
}

/** Returns a page of live photos that have no derived images for their current markup, newest row first. */
export function getUnrenderedPhotos(
  connection: Connection,
  beforeRowId: number,
  limit: number,
): Promise<(AnnotatedPhoto & { rowId: number })[]> {
  const currentImages = connection
    .select({ isFound: sql`1` })
    .from(derivedImages)
    .where(IS_CURRENT_IMAGE);
  return connection
    .select({ ...ANNOTATED_PHOTO_COLUMNS, rowId: PHOTO_ROW_ID })
    .from(photos)
    .leftJoin(annotations, IS_LIVE_ANNOTATION)
    .where(and(lt(PHOTO_ROW_ID, beforeRowId), isNull(photos.deletedAt), notExists(currentImages)))
    .orderBy(desc(PHOTO_ROW_ID))
    .limit(limit);
}

/** Returns keys that are neither in `retainedKeys` nor the current images of a live photo. */
export async function getUnreferencedImageKeys(
  connection: Connection,
  retainedKeys: readonly string[],
  limit: number,
): Promise<string[]> {
  const imageRowId = sql`${derivedImages}.rowid`;
  const referencedRowIds = connection
    .select({ imageRowId })
    .from(photos)
    .leftJoin(annotations, IS_LIVE_ANNOTATION)
    .innerJoin(derivedImages, IS_CURRENT_IMAGE)
    .where(isNull(photos.deletedAt));
  const rows = await connection
    .select({ key: derivedImages.key })
    .from(derivedImages)
    .where(and(notInArray(imageRowId, referencedRowIds), not(isOneOf(derivedImages.key, retainedKeys))))
    .limit(limit);
  return rows.map((row) => row.key);
}

export async function deleteDerivedImages(connection: Connection, keys: readonly string[]): Promise<void> {
  await connection.delete(derivedImages).where(isOneOf(derivedImages.key, keys));
}
