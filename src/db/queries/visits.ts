import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Visit } from '../../domain/records';
import type { Connection } from '../Database';
import { visits } from '../schema';
import { selectRecords } from './records';

/** Returns live visits, newest first. */
export function getVisits(connection: Connection, limit?: number): Promise<Visit[]> {
  return selectRecords(connection, 'visit', {
    where: isNull(visits.deletedAt),
    orderBy: [desc(visits.startedAt), desc(visits.createdAt)],
    limit,
  });
}

/** Returns the live visit that re-inspects `visitId`, or null. */
export async function getNextVisit(connection: Connection, visitId: string): Promise<Visit | null> {
  const [visit] = await selectRecords(connection, 'visit', {
    where: and(eq(visits.previousVisitId, visitId), isNull(visits.deletedAt)),
    orderBy: [visits.startedAt],
    limit: 1,
  });
  return visit ?? null;
}

/** Returns `visitId` and every visit linked to it by re-inspection in either direction, deleted ones included. */
export async function getLinkedVisitIds(connection: Connection, visitId: string): Promise<string[]> {
  const rows = await connection.values<[string]>(sql`
    with recursive linked(id) as (
      select ${visitId}
      union select ${visits.previousVisitId} from ${visits} join linked on ${visits.id} = linked.id
        where ${visits.previousVisitId} is not null
      union select ${visits.id} from ${visits} join linked on ${visits.previousVisitId} = linked.id
    )
    select id from linked`);
  return rows.map(([id]) => id);
}
