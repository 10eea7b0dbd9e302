/** Reads the records that refer to a list item. */
import { eq } from 'drizzle-orm';

import { type Finding, getListField, type ListItem } from '../../domain/records';
import type { Connection } from '../Database';
import { findings, reinspectionResults } from '../schema';
import { countFindings } from './findings';

/** Counts live findings only. */
export function countFindingsUsingItem(connection: Connection, item: ListItem): Promise<number> {
  return countFindings(connection, eq(findings[getListField(item.kind)], item.id));
}

/** Includes deleted findings, which the user can restore. */
export function getFindingsUsingItem(
  connection: Connection,
  item: ListItem,
): Promise<Pick<Finding, 'id' | 'manualFields'>[]> {
  return connection
    .select({ id: findings.id, manualFields: findings.manualFields })
    .from(findings)
    .where(eq(findings[getListField(item.kind)], item.id));
}

export async function getResultIdsWithPreviousStatus(
  connection: Connection,
  statusId: string,
): Promise<string[]> {
  const rows = await connection
    .select({ id: reinspectionResults.id })
    .from(reinspectionResults)
    .where(eq(reinspectionResults.previousStatusId, statusId));
  return rows.map((row) => row.id);
}
