import { and, eq, max, type SQL } from 'drizzle-orm';

import type { Finding } from '../../domain/records';
import { createSearchText } from '../../domain/search';
import type { WriteOrigin } from '../../domain/updatedAt';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { findings } from '../schema';
import { countRows } from './countRows';
import { IS_IN_INBOX, IS_LIVE_FINDING, IS_OPEN } from './findingConditions';
import { updateRecords } from './records';
import { getLinkedVisitIds } from './visits';

export type FindingChanges = Partial<Omit<Finding, 'id' | 'updatedAt'>>;

export async function updateFinding(
  connection: Connection,
  finding: Finding,
  changes: FindingChanges,
  origin: WriteOrigin,
): Promise<void> {
  const searchText = createSearchText({ ...finding, ...changes });
  await updateRecords(connection, 'finding', [finding.id], { ...changes, searchText }, origin);
}

/** Deleted findings count, so that a number which a client has seen is never given out again. */
export async function getNextSequenceNumber(connection: Connection, visitId: string): Promise<number> {
  let highestNumber = 0;
  // One query for each visit lets SQLite read the maximum from the end of the index.
  for (const linkedVisitId of await getLinkedVisitIds(connection, visitId)) {
    const [row] = await connection
      .select({ value: max(findings.sequenceNumber) })
      .from(findings)
      .where(eq(findings.visitId, linkedVisitId));
    highestNumber = Math.max(highestNumber, row?.value ?? 0);
  }
  return highestNumber + 1;
}

/** Counts the live findings that meet `condition`. */
export function countFindings(connection: Connection, condition: SQL | undefined): Promise<number> {
  return countRows(connection, findings, and(IS_LIVE_FINDING, condition));
}

export function countInboxFindings(connection: Connection): Promise<number> {
  return countFindings(connection, IS_IN_INBOX);
}

/** Returns the IDs of the live findings that meet `condition`. */
export async function getFindingIds(connection: Connection, condition: SQL | undefined): Promise<string[]> {
  const rows = await connection
    .select({ id: findings.id })
    .from(findings)
    .where(and(IS_LIVE_FINDING, condition));
  return rows.map((row) => row.id);
}

/** Returns the IDs of the live findings that were captured in, or moved to, these visits. */
export function getOwnFindingIds(connection: Connection, visitIds: readonly string[]): Promise<string[]> {
  return getFindingIds(connection, isOneOf(findings.visitId, visitIds));
}

/** Like `getOwnFindingIds`, without the findings that are done. */
export function getOpenFindingIds(connection: Connection, visitIds: readonly string[]): Promise<string[]> {
  return getFindingIds(connection, and(isOneOf(findings.visitId, visitIds), IS_OPEN));
}
