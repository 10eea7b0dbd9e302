import type { Connection } from '../../db/Database';
import { updateFinding, type FindingChanges } from '../../db/queries/findings';
import { getListItems } from '../../db/queries/listItems';
import { getRecords } from '../../db/queries/records';
import { LIST_FIELDS, type Finding } from '../../domain/records';
import { matchFinding } from '../../domain/review';
import { AUTOMATIC_WRITE, type WriteOrigin } from '../../domain/updatedAt';

/** Writes `changes` to a finding's note or transcript, with the list fields and review state that follow. */
export async function updateAndMatchFinding(
  connection: Connection,
  finding: Finding,
  changes: FindingChanges,
  origin: WriteOrigin,
): Promise<void> {
  const match = matchFinding({ ...finding, ...changes }, await getListItems(connection));
  // Editing is not reviewing: a user's edit can put a finding in the Inbox, but never takes it out.
  const needsReview = match.needsReview || (origin.type === 'user' && finding.needsReview);
  await updateFinding(connection, finding, { ...changes, ...match, needsReview }, origin);
}

/** Matches these findings against the current lists, and returns how many had a field changed. */
export async function rematchFindings(
  connection: Connection,
  findingIds: readonly string[],
): Promise<number> {
  const listItems = await getListItems(connection);
  let changedCount = 0;
  for (const finding of await getRecords(connection, 'finding', findingIds)) {
    const match = matchFinding(finding, listItems);
    if (LIST_FIELDS.every((field) => match[field] === finding[field])) continue;
    await updateFinding(connection, finding, match, AUTOMATIC_WRITE);
    changedCount += 1;
  }
  return changedCount;
}
