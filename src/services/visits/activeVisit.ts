import type { Connection } from '../../db/Database';
import { getLiveRecord } from '../../db/queries/records';
import { getSettings, updateSettings } from '../../db/queries/settings';
import { isVisitActive } from '../../domain/activeVisit';
import type { Visit } from '../../domain/records';

/** Returns the visit that Save files to by default, or null when Save would create one. */
export async function getActiveVisit(connection: Connection, now: number): Promise<Visit | null> {
  const { activeVisitId, activeVisitUsedAt } = await getSettings(connection);
  if (activeVisitId === null || activeVisitUsedAt === null) return null;
  const visit = await getLiveRecord(connection, 'visit', activeVisitId);
  return visit !== null && isVisitActive(visit, activeVisitUsedAt, now) ? visit : null;
}

export function setActiveVisit(connection: Connection, visitId: string, now: number): Promise<void> {
  return updateSettings(connection, { activeVisitId: visitId, activeVisitUsedAt: now });
}
