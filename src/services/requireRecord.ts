import type { Connection } from '../db/Database';
import { getLiveRecord } from '../db/queries/records';
import { AppError } from '../domain/errors';
import type { RecordsByEntity } from '../domain/records';

const RECORD_NOUNS = {
  visit: 'visit',
  finding: 'finding',
  photo: 'photo',
  listItem: 'item',
  reinspectionResult: 're-inspection',
};

/** Returns the live record, or throws an `AppError` with the code `recordDeleted`. */
export async function requireRecord<Name extends keyof typeof RECORD_NOUNS>(
  connection: Connection,
  entity: Name,
  id: string,
): Promise<RecordsByEntity[Name]> {
  const record = await getLiveRecord(connection, entity, id);
  if (record === null) {
    throw new AppError('recordDeleted', `No live ${entity} has id "${id}"`, {
      userMessage: `This ${RECORD_NOUNS[entity]} has been deleted.`,
    });
  }
  return record;
}
