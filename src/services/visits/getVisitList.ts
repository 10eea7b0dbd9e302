import type { Connection } from '../../db/Database';
import { getVisits } from '../../db/queries/visits';
import { getVisitSummaries, type VisitSummary } from '../../db/queries/visitSummaries';
import { getActiveVisit } from './activeVisit';

export interface VisitList {
  activeVisit: VisitSummary | null;
  /** Newest first, without the active visit. */
  otherVisits: VisitSummary[];
}

export async function getVisitList(connection: Connection, now: number, limit: number): Promise<VisitList> {
  const activeVisit = await getActiveVisit(connection, now);
  const otherVisits = (await getVisits(connection, limit + 1)).filter(
    (visit) => visit.id !== activeVisit?.id,
  );
  const summaries = await getVisitSummaries(
    connection,
    activeVisit ? [activeVisit, ...otherVisits] : otherVisits,
  );
  return {
    activeVisit: summaries.find((visit) => visit.id === activeVisit?.id) ?? null,
    otherVisits: summaries.filter((visit) => visit.id !== activeVisit?.id),
  };
}
