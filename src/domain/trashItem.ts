import type { AnnotatedPhoto } from './records';

interface TrashedRecord {
  id: string;
  /** Empty when the visit has been purged. */
  visitName: string;
  trashedAt: number;
  /** When the purge job marked it, if it has. */
  markedAt: number | null;
}

interface TrashedVisit extends TrashedRecord {
  entity: 'visit';
  /** The findings that were deleted with it. */
  findingCount: number;
}

interface TrashedFinding extends TrashedRecord {
  entity: 'finding';
  sequenceNumber: number;
  title: string;
  isVisitDeleted: boolean;
  firstPhoto: AnnotatedPhoto | null;
}

/** A row of Recently deleted. */
export type TrashItem = TrashedVisit | TrashedFinding;

export type TrashItemKey = Pick<TrashItem, 'entity' | 'id'>;
