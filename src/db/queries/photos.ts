import { and, eq, isNull, sql } from 'drizzle-orm';

import type { AnnotatedPhoto, Shape } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { annotations, photos } from '../schema';

export interface FindingPhoto extends AnnotatedPhoto {
  findingId: string;
  reinspectionResultId: string | null;
  order: number;
}

type FindingPhotoRow = [string, string, string | null, number, string, number, number, string | null];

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
  // Every list runs this query, and Drizzle's row mapping would cost more than the SQL.
  const rows = await connection.values<FindingPhotoRow>(sql`
    select ${photos.id}, ${photos.findingId}, ${photos.reinspectionResultId}, ${photos.order}, ${photos.filePath},
      ${photos.width}, ${photos.height}, ${annotations.shapes}
    from ${photos} left join ${annotations} on ${IS_LIVE_ANNOTATION}
    where ${isOneOf(photos.findingId, findingIds)} and ${photos.deletedAt} is null
    order by ${photos.order}, ${photos.createdAt}, ${photos.id}`);
  return rows.map(([id, findingId, reinspectionResultId, order, filePath, width, height, shapesJson]) => {
    const shapes = JSON.parse(shapesJson ?? '[]') as Shape[];
    return { id, findingId, reinspectionResultId, order, filePath, width, height, shapes };
  });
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
