import type { Connection } from '../../db/Database';
import { updateRecords, type RecordChanges } from '../../db/queries/records';
import { createUserWrite } from '../../domain/updatedAt';
import { parseVisitDetails, type VisitDetailsInput } from '../../domain/visitDetails';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';
import { setActiveVisit } from './activeVisit';

async function updateVisit(
  connection: Connection,
  visitId: string,
  changes: RecordChanges<'visit'>,
  now: number,
): Promise<void> {
  await requireRecord(connection, 'visit', visitId);
  await updateRecords(connection, 'visit', [visitId], changes, createUserWrite(now));
}

export function editVisit(context: ServiceContext, visitId: string, input: VisitDetailsInput): Promise<void> {
  return context.database.write((connection) =>
    updateVisit(connection, visitId, parseVisitDetails(input), context.clock.getTime()),
  );
}

export function finishVisit(context: ServiceContext, visitId: string): Promise<void> {
  const now = context.clock.getTime();
  return context.database.write((connection) => updateVisit(connection, visitId, { closedAt: now }, now));
}

/** Reopens a finished visit and makes it the active one. */
export function reopenVisit(context: ServiceContext, visitId: string): Promise<void> {
  const now = context.clock.getTime();
  return context.database.write(async (connection) => {
    await updateVisit(connection, visitId, { closedAt: null }, now);
    await setActiveVisit(connection, visitId, now);
  });
}
