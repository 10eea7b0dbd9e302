import { updateRecords } from '../../db/queries/records';
import { createUserWrite } from '../../domain/updatedAt';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

/** Moves a finding to Recently deleted. Its media records stay as they are, hidden with it. */
export function deleteFinding(context: ServiceContext, findingId: string): Promise<void> {
  return context.database.write(async (connection) => {
    await requireRecord(connection, 'finding', findingId);
    const now = context.clock.getTime();
    await updateRecords(
      connection,
      'finding',
      [findingId],
      { deletedAt: now, trashedAt: now },
      createUserWrite(now),
    );
  });
}
