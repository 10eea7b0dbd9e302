import { getInboxFindingIds } from '../../db/queries/listItemUsage';
import { rematchFindings } from '../findings/rematchFindings';
import type { ServiceContext } from '../ServiceContext';

/** Small enough that a tap or a Save never waits long behind a batch. */
const BATCH_SIZE = 25;

/** Matches the Inbox's findings against the current lists, and returns how many had a field changed. */
export async function rematchInbox(context: ServiceContext): Promise<number> {
  const findingIds = await context.database.read(getInboxFindingIds);
  let changedCount = 0;
  for (let start = 0; start < findingIds.length; start += BATCH_SIZE) {
    const batch = findingIds.slice(start, start + BATCH_SIZE);
    changedCount += await context.database.write((connection) => rematchFindings(connection, batch));
  }
  return changedCount;
}
