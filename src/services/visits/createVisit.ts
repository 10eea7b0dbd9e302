import type { Connection } from '../../db/Database';
import { putRecords } from '../../db/queries/records';
import type { Visit } from '../../domain/records';
import { parseVisitDetails, type VisitDetailsInput } from '../../domain/visitDetails';
import type { ServiceContext } from '../ServiceContext';
import { setActiveVisit } from './activeVisit';

type NewVisit = VisitDetailsInput & Partial<Pick<Visit, 'previousVisitId'>>;

/** Inserts a visit that starts now and makes it active, inside the caller's transaction. */
export async function insertVisit(
  context: ServiceContext,
  connection: Connection,
  input: NewVisit,
): Promise<Visit> {
  const now = context.clock.getTime();
  const visit: Visit = {
    ...parseVisitDetails(input),
    id: context.createId(),
    previousVisitId: input.previousVisitId ?? null,
    startedAt: now,
    closedAt: null,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
  await putRecords(connection, 'visit', [visit]);
  await setActiveVisit(connection, visit.id, now);
  return visit;
}

export function createVisit(context: ServiceContext, input: VisitDetailsInput): Promise<Visit> {
  return context.database.write((connection) => insertVisit(context, connection, input));
}
