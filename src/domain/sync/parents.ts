import type { Entity, RecordsByEntity } from '../records';

export interface ParentReference {
  entity: Entity;
  id: string;
  /** True when purging the parent purges the child. */
  isOwner: boolean;
}

/** Returns the records that must be stored before `record`. List items and a previous visit may come later. */
export function getParentReferences(record: RecordsByEntity[Entity]): ParentReference[] {
  const references: ParentReference[] = [];
  if ('visitId' in record) references.push({ entity: 'visit', id: record.visitId, isOwner: false });
  if ('findingId' in record) references.push({ entity: 'finding', id: record.findingId, isOwner: true });
  if ('photoId' in record) references.push({ entity: 'photo', id: record.photoId, isOwner: true });
  if ('reinspectionResultId' in record && record.reinspectionResultId !== null) {
    references.push({ entity: 'reinspectionResult', id: record.reinspectionResultId, isOwner: false });
  }
  return references;
}
