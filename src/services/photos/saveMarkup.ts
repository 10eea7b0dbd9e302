import { getRecords, putRecords, updateRecords } from '../../db/queries/records';
import type { Shape } from '../../domain/records';
import { createUserWrite } from '../../domain/updatedAt';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

/** Writes the photo's Annotation record and nothing else. */
export function saveMarkup(context: ServiceContext, photoId: string, shapes: Shape[]): Promise<void> {
  return context.database.write(async (connection) => {
    await requireRecord(connection, 'photo', photoId);
    const now = context.clock.getTime();
    const [annotation] = await getRecords(connection, 'annotation', [photoId]);
    if (annotation === undefined) {
      await putRecords(connection, 'annotation', [
        { id: photoId, photoId, shapes, updatedAt: now, deletedAt: null },
      ]);
    } else {
      await updateRecords(
        connection,
        'annotation',
        [photoId],
        { shapes, deletedAt: null },
        createUserWrite(now),
      );
    }
  });
}
