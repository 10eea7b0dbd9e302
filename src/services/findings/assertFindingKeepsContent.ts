import type { Connection } from '../../db/Database';
import { getFindingPhotos } from '../../db/queries/photos';
import { getVoiceNotes } from '../../db/queries/voiceNotes';
import { AppError } from '../../domain/errors';
import { requireRecord } from '../requireRecord';

/** Call after removing content, in the same transaction: it throws, and so rolls back, when nothing is left. */
export async function assertFindingKeepsContent(connection: Connection, findingId: string): Promise<void> {
  const finding = await requireRecord(connection, 'finding', findingId);
  if (finding.text !== null) return;
  const photos = await getFindingPhotos(connection, [findingId]);
  if (photos.some((photo) => photo.reinspectionResultId === null)) return;
  if ((await getVoiceNotes(connection, [findingId])).length > 0) return;
  throw new AppError('findingEmpty', `Finding "${findingId}" would have no text, photo or voice note`, {
    userMessage: 'A finding needs a photo, a voice note or some text. Delete the finding instead.',
  });
}
