import { and, eq, isNull, sql } from 'drizzle-orm';

import type { AnnotatedPhoto } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { annotations, photos } from '../schema';

export interface FindingPhoto extends AnnotatedPhoto {
  findingId: string;
  reinspectionResultId: string | null;
  order: number;
}

/** The condition of a left join from `photos` to `annotations`. */
export const IS_LIVE_ANNOTATION = and(eq(annotations.id, photos.id), isNull(annotations.deletedAt));

/** Selects an `AnnotatedPhoto` from that join. */
export const ANNOTATED_PHOTO_COLUMNS = {
  id: photos.id,
  filePath: photos.filePath,
  width: photos.width,
  height: photos.height,
  shapes: sql`coalesce(${annotations.shapes}, '[]')`.mapWith(annotations.shapes),
};

/** Returns the live photos of these findings with their markup, each finding's in display order. */
export async function getFindingPhotos(
  connection: Connection,
  findingIds: readonly string[],
): Promise<FindingPhoto[]> {
  return connection
    .select({
      ...ANNOTATED_PHOTO_COLUMNS,
      findingId: photos.findingId,
      reinspectionResultId: photos.reinspectionResultId,
      order: photos.order,
    })
    .from(photos)
    .leftJoin(annotations, IS_LIVE_ANNOTATION)
    .where(and(isOneOf(photos.findingId, findingIds), isNull(photos.deletedAt)))
    .orderBy(photos.order, photos.createdAt, photos.id);
}

/** Returns the live photo with its markup, or null. */
export async function getAnnotatedPhoto(connection: Connection, id: string): Promise<AnnotatedPhoto | null> {
  const [photo] = await connection
    .select(ANNOTATED_PHOTO_COLUMNS)
    .from(photos)
    .leftJoin(annotations, IS_LIVE_ANNOTATION)
    .where(and(eq(photos.id, id), isNull(photos.deletedAt)));
  return photo ?? null;
}
