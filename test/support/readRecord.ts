import { getRecords } from '../../src/db/queries/records';
import type { Entity, RecordsByEntity } from '../../src/domain/records';
import type { ServiceContext } from '../../src/services/ServiceContext';

/** Returns the stored record, deleted or not. */
export async function readRecord<Name extends Entity>(
  context: ServiceContext,
  entity: Name,
  id: string,
): Promise<RecordsByEntity[Name]> {
  const [record] = await context.database.read((connection) => getRecords(connection, entity, [id]));
  if (record === undefined) throw new Error(`No ${entity} has id "${id}"`);
  return record;
}
