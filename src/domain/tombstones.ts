/**
 * A bare tombstone is a deleted record without its content. It keeps its ID, `updatedAt`, its parents and a
 * finding's number, so that sync and numbering still work, and it names no media.
 */
import type { Entity, RecordsByEntity } from './records';

/** The value that each content field takes in a bare tombstone. */
export const TOMBSTONE_FIELDS: { [Name in Entity]: Partial<RecordsByEntity[Name]> } = {
  listItem: { name: '', keywords: [] },
  reportTemplate: { name: '', sections: [] },
  reportProfile: { companyName: null, inspectorName: null, contactLine: null, logo: null, signature: null },
  visit: { name: '', site: null, clientName: null, summary: null },
  finding: {
    text: null,
    transcript: null,
    transcriptState: 'none',
    transcriptAttemptCount: 0,
    areaId: null,
    statusId: null,
    ownerId: null,
    categoryId: null,
    manualFields: [],
    priority: 'normal',
    dueAt: null,
    reminderAt: null,
    snoozedUntil: null,
    needsReview: false,
    reviewedAt: null,
    // Distinguishes a tombstone from a deleted finding whose only content is photos.
    capturedAt: 0,
  },
  reinspectionResult: { outcome: 'pending', previousStatusId: null, note: null, checkedAt: null },
  photo: { filePath: '', width: 0, height: 0 },
  annotation: { shapes: [] },
  voiceNote: { filePath: '', durationSec: 0, levels: [] },
};

/** `deletedAt` applies when `record` has none, as a photo of a deleted finding has none. */
export function createBareTombstone<Name extends Entity>(
  entity: Name,
  record: RecordsByEntity[Name],
  deletedAt: number,
): RecordsByEntity[Name] {
  return { ...record, ...TOMBSTONE_FIELDS[entity], deletedAt: record.deletedAt ?? deletedAt };
}

export function isBareTombstone<Name extends Entity>(entity: Name, record: RecordsByEntity[Name]): boolean {
  if (record.deletedAt === null) return false;
  return Object.entries(TOMBSTONE_FIELDS[entity]).every(
    ([field, value]) => JSON.stringify(record[field as keyof typeof record]) === JSON.stringify(value),
  );
}

/** True for a record that is deleted and not yet purged, and so can be restored. */
export function isRestorable<Name extends Entity>(entity: Name, record: RecordsByEntity[Name]): boolean {
  return record.deletedAt !== null && !isBareTombstone(entity, record);
}
