import { ENTITIES, type Entity, type Visit } from '../records';
import { createUnreadableError } from './errors';
import { getRecordSetMediaPaths, type Manifest, type RecordSet } from './format';

function assertUniqueAndCounted(records: RecordSet, manifest: Manifest): void {
  for (const entity of ENTITIES) {
    const expectedCount = manifest.recordCounts[entity];
    const idCount = new Set(records[entity].map(({ id }) => id)).size;
    if (idCount !== expectedCount || records[entity].length !== expectedCount) {
      throw createUnreadableError(
        `Expected ${expectedCount} ${entity} records, found ${records[entity].length} with ${idCount} IDs`,
      );
    }
  }
}

/** Only parents must exist. Sync can deliver a record before the list item, result or visit that it refers to. */
function assertParentsExist(records: RecordSet): void {
  const parentIdsByEntity: [Entity, string[]][] = [
    ['visit', [...records.finding, ...records.reinspectionResult].map(({ visitId }) => visitId)],
    [
      'finding',
      [...records.reinspectionResult, ...records.photo, ...records.voiceNote].map(
        ({ findingId }) => findingId,
      ),
    ],
    ['photo', records.annotation.map(({ photoId }) => photoId)],
  ];
  for (const [entity, parentIds] of parentIdsByEntity) {
    const ids = new Set(records[entity].map(({ id }) => id));
    const missingId = parentIds.find((id) => !ids.has(id));
    if (missingId !== undefined)
      throw createUnreadableError(`No ${entity} has the referenced id "${missingId}"`);
  }
}

/** Returns a technical message when `previousVisitId` forms a cycle, and otherwise null. */
export function describeVisitCycle(visits: readonly Visit[]): string | null {
  const previousIds = new Map(visits.map(({ id, previousVisitId }) => [id, previousVisitId]));
  for (const visit of visits) {
    const chain = new Set<string>();
    for (let id: string | null = visit.id; id !== null; id = previousIds.get(id) ?? null) {
      if (chain.has(id)) return `previousVisitId forms a cycle at visit "${id}"`;
      chain.add(id);
    }
    // These visits are acyclic, so later traversals can stop at them.
    for (const id of chain) previousIds.delete(id);
  }
  return null;
}

function assertMediaListed(records: RecordSet, { files, missingFiles }: Manifest): void {
  const unlistedPaths = getRecordSetMediaPaths(records);
  for (const path of [...files.map((file) => file.path), ...missingFiles]) {
    if (!unlistedPaths.delete(path)) {
      throw createUnreadableError(`Manifest path "${path}" is a duplicate, or no record names it`);
    }
  }
  const [unlistedPath] = unlistedPaths;
  if (unlistedPath !== undefined) throw createUnreadableError(`The manifest omits "${unlistedPath}"`);
}

/** Throws unless valid `records` agree with each other and with `manifest`. */
export function assertConsistent(records: RecordSet, manifest: Manifest): void {
  assertUniqueAndCounted(records, manifest);
  assertParentsExist(records);
  const cycleMessage = describeVisitCycle(records.visit);
  if (cycleMessage !== null) throw createUnreadableError(cycleMessage);
  assertMediaListed(records, manifest);
}
