import { desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { FindingSummary } from '../../domain/findingSummary';
import type { Connection } from '../Database';
import { findings, visits } from '../schema';
import { IS_IN_INBOX, IS_LIVE_FINDING } from './findingConditions';
import { getFindingSummaries } from './findingSummaries';

function selectFromVisit(column: SQLWrapper): SQL {
  return sql`(select ${column} from ${visits} where ${visits.id} = ${findings.visitId})`;
}

/** Returns the first `limit` findings of the Inbox: the newest visit first, and each visit's by number. */
export function getInboxFindings(connection: Connection, limit: number): Promise<FindingSummary[]> {
  // `cross join` makes SQLite walk the visits in order and stop at `limit`, instead of sorting the whole Inbox.
  // That needs `rowid` as the tie-breaker, because it is the last column of the `visits_started_at` index.
  const firstRowIds = sql`
    select ${findings}.rowid from ${visits} cross join ${findings} on ${findings.visitId} = ${visits.id}
    where ${IS_IN_INBOX} and ${IS_LIVE_FINDING}
    order by ${visits.startedAt} desc, ${visits}.rowid desc, ${findings.sequenceNumber} limit ${limit}`;
  return getFindingSummaries(connection, {
    where: sql`${findings}.rowid in (${firstRowIds})`,
    orderBy: [
      desc(selectFromVisit(visits.startedAt)),
      desc(selectFromVisit(sql`${visits}.rowid`)),
      findings.sequenceNumber,
    ],
    limit,
  });
}
