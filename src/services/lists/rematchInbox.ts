import { IS_IN_INBOX } from '../../db/queries/findingConditions';
import { getFindingIds } from '../../db/queries/findings';
import { splitIntoBatches } from '../../domain/splitIntoBatches';
import { rematchFindings } from '../findings/rematchFindings';
import type { ServiceContext } from '../ServiceContext';

/** Small enough that a tap or a Save never waits long behind a batch. */
const BATCH_SIZE = 25;

/** Matches the Inbox's findings against the current lists, and returns how many had a field changed. */
export async function rematchInbox(context: ServiceContext): Promise<number> {
  const findingIds = await context.database.read((connection) => getFindingIds(connection, IS_IN_INBOX));
  let changedCount = 0;
  for (const batch of splitIntoBatches(findingIds, BATCH_SIZE)) {
    changedCount += await context.database.write((connection) => rematchFindings(connection, batch));
  }
  return changedCount;
}
