import type { Connection } from '../../db/Database';
import { putRecords } from '../../db/queries/records';
import type { DraftVoiceNote } from '../../domain/draft';
import type { AnnotatedPhoto, Photo } from '../../domain/records';

interface PhotoInsertion extends Pick<Photo, 'findingId' | 'reinspectionResultId'> {
  photos: readonly AnnotatedPhoto[];
  firstOrder: number;
}

/** Inserts photos with their markup, inside the caller's transaction. */
export async function insertPhotos(
  connection: Connection,
  { findingId, reinspectionResultId, photos, firstOrder }: PhotoInsertion,
  now: number,
): Promise<void> {
  const syncFields = { updatedAt: now, deletedAt: null };
  const photoRecords = photos.map(({ id, filePath, width, height }, index) => ({
    ...syncFields,
    id,
    findingId,
    reinspectionResultId,
    filePath,
    width,
    height,
    order: firstOrder + index,
    createdAt: now,
  }));
  const annotationRecords = photos
    .filter(({ shapes }) => shapes.length > 0)
    .map(({ id, shapes }) => ({ ...syncFields, id, photoId: id, shapes }));
  await putRecords(connection, 'photo', photoRecords);
  await putRecords(connection, 'annotation', annotationRecords);
}

export function insertVoiceNote(
  connection: Connection,
  findingId: string,
  voiceNote: DraftVoiceNote,
  now: number,
): Promise<void> {
  return putRecords(connection, 'voiceNote', [
    { ...voiceNote, findingId, isLocal: true, createdAt: now, updatedAt: now, deletedAt: null },
  ]);
}
