import { updateRecords } from '../../db/queries/records';
import { createUserWrite } from '../../domain/updatedAt';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';
import { assertFindingKeepsContent } from './assertFindingKeepsContent';

/** Removes a photo from its finding. The file stays until the record is purged. */
export function removePhoto(context: ServiceContext, photoId: string): Promise<void> {
  return context.database.write(async (connection) => {
    const photo = await requireRecord(connection, 'photo', photoId);
    const now = context.clock.getTime();
    await updateRecords(connection, 'photo', [photoId], { deletedAt: now }, createUserWrite(now));
    await assertFindingKeepsContent(connection, photo.findingId);
  });
}
