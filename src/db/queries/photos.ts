import { and, eq, isNull } from 'drizzle-orm';

import type { AnnotatedPhoto } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { annotations, photos } from '../schema';

export interface FindingPhoto extends AnnotatedPhoto {
  findingId: string;
  reinspectionResultId: string | null;
  order: number;
}

/** Returns the live photos of these findings with their markup, each finding's in display order. */
export async function getFindingPhotos(
  connection: Connection,
  findingIds: readonly string[],
): Promise<FindingPhoto[]> {
  const rows = await connection
    .select({
      id: photos.id,
      findingId: photos.findingId,
      reinspectionResultId: photos.reinspectionResultId,
      order: photos.order,
      filePath: photos.filePath,
      width: photos.width,
      height: photos.height,
      shapes: annotations.shapes,
    })
    .from(photos)
    .leftJoin(annotations, and(eq(annotations.id, photos.id), isNull(annotations.deletedAt)))
    .where(and(isOneOf(photos.findingId, findingIds), isNull(photos.deletedAt)))
    .orderBy(photos.order, photos.createdAt, photos.id);
  return rows.map((row) => ({ ...row, shapes: row.shapes ?? [] }));
}
