import type { Connection } from '../../db/Database';
import { getRecords } from '../../db/queries/records';
import { groupBy } from '../../domain/groupBy';
import type { Entity, RecordsByEntity } from '../../domain/records';
import { getParentReferences } from '../../domain/sync/parents';
import { isBareTombstone } from '../../domain/tombstones';

/** `purged` means that the finding or photo that owns the record is a bare tombstone on this phone. */
export type ParentState = 'stored' | 'missing' | 'purged';

/** Returns the state of each record's parents, in the order of `records`. */
export async function getParentStates(
  connection: Connection,
  records: readonly RecordsByEntity[Entity][],
): Promise<ParentState[]> {
  const referenceLists = records.map(getParentReferences);
  const isPurgedByKey = new Map<string, boolean>();
  for (const [entity, references] of groupBy(referenceLists.flat(), (reference) => reference.entity)) {
    const ids = references.map((reference) => reference.id);
    for (const parent of await getRecords(connection, entity, ids)) {
      isPurgedByKey.set(`${entity}/${parent.id}`, isBareTombstone(entity, parent));
    }
  }
  return referenceLists.map((references) => {
    if (references.some(({ entity, id }) => !isPurgedByKey.has(`${entity}/${id}`))) return 'missing';
    const isPurged = references.some(
      ({ entity, id, isOwner }) => isOwner && isPurgedByKey.get(`${entity}/${id}`),
    );
    return isPurged ? 'purged' : 'stored';
  });
}
