import { desc, eq, sql, type SQL } from 'drizzle-orm';

import type { FindingSummary } from '../../domain/findingSummary';
import type { Connection } from '../Database';
import { findings, visits } from '../schema';
import { getFindingSummaries } from './findingSummaries';

export const IS_IN_INBOX: SQL = eq(findings.needsReview, true);

const VISIT_START_TIME = sql`(select ${visits.startedAt} from ${visits} where ${visits.id} = ${findings.visitId})`;

/** Returns the first `limit` findings of the Inbox: the newest visit first, and each visit's by number. */
export function getInboxFindings(connection: Connection, limit: number): Promise<FindingSummary[]> {
  return getFindingSummaries(connection, {
    where: IS_IN_INBOX,
    orderBy: [desc(VISIT_START_TIME), findings.visitId, findings.sequenceNumber],
    limit,
  });
}
