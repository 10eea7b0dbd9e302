/** What the operations of a random history share. */
import type { Entity, Finding, RecordsByEntity, SyncedRecord, Visit } from '../../../src/domain/records';
import type { TestContext } from '../../support/createTestContext';
import { DELETED, type HistoryModel } from './historyModel';
import { readRecords } from './phones';

export interface HistoryPhone {
  context: TestContext;
  deviceId: string;
}

export interface Step {
  phone: HistoryPhone;
  model: HistoryModel;
  /** Unique in the history. */
  label: string;
  /** A random non-negative integer. */
  choice: number;
  /** The checksum of every file captured, by path. */
  checksums: Map<string, string>;
  /** The finding of every photo and voice note captured, by ID. */
  findingIdsByMediaId: Map<string, string>;
  /** Media whose state the model does not predict: purged where it was captured, or deleted with a re-inspection. */
  unpredictedMediaIds: Set<string>;
}

export function selectItem<Item>(items: readonly Item[], { choice }: Step): Item | undefined {
  return items[choice % items.length];
}

export async function selectRecord<Name extends Entity>(
  step: Step,
  entity: Name,
): Promise<RecordsByEntity[Name] | undefined> {
  const records = await readRecords(step.phone.context, entity);
  return selectItem(
    records.filter((record) => record.deletedAt === null),
    step,
  );
}

export async function selectTrashedFinding(step: Step): Promise<Finding | undefined> {
  const findings = await readRecords(step.phone.context, 'finding');
  return selectItem(
    findings.filter((finding) => finding.deletedAt !== null && finding.text !== null),
    step,
  );
}

export function addUserWrite(
  step: Step,
  entity: string,
  record: Pick<SyncedRecord, 'id'> & Partial<SyncedRecord>,
  label: string,
): void {
  const { context, deviceId } = step.phone;
  step.model.addUserWrite(
    `${entity}/${record.id}`,
    label,
    deviceId,
    context.clock.getTime(),
    record.updatedAt,
  );
}

/** Tells the model of the photos and voice notes of a finding that it does not know yet. */
export async function addNewMedia(step: Step, findingId: string): Promise<void> {
  const { context } = step.phone;
  for (const entity of ['photo', 'voiceNote'] as const) {
    for (const media of await readRecords(context, entity)) {
      if (media.findingId !== findingId || step.findingIdsByMediaId.has(media.id)) continue;
      addUserWrite(step, entity, { id: media.id }, media.filePath);
      step.findingIdsByMediaId.set(media.id, findingId);
      step.checksums.set(media.filePath, await context.fileStore.getChecksum(media.filePath));
    }
  }
}

/** The fields that an action on one record can change in others. */
function getCascadeState(record: Visit | Finding): string {
  return `${record.deletedAt === null}/${'name' in record ? record.previousVisitId : record.statusId}`;
}

/** Runs `action`, and tells the model of each visit and finding that it restored, relinked or gave a status. */
export async function runCascadingAction(step: Step, action: () => Promise<void>): Promise<void> {
  const readAll = async (): Promise<(Visit | Finding)[]> => [
    ...(await readRecords(step.phone.context, 'visit')),
    ...(await readRecords(step.phone.context, 'finding')),
  ];
  const previousRecords = await readAll();
  await action();
  for (const [index, record] of (await readAll()).entries()) {
    const previous = previousRecords[index];
    if (previous === undefined || getCascadeState(previous) === getCascadeState(record)) continue;
    const content = 'name' in previous ? previous.name || 'Restored findings' : (previous.text ?? '');
    addUserWrite(
      step,
      'name' in previous ? 'visit' : 'finding',
      previous,
      record.deletedAt === null ? content : DELETED,
    );
  }
}

/** A phone that purges its own capture may have held the only copy. */
export async function excludePurgedMedia(step: Step): Promise<void> {
  const { context, deviceId } = step.phone;
  for (const entity of ['photo', 'voiceNote'] as const) {
    for (const { id, filePath } of await readRecords(context, entity)) {
      if (filePath === '' && step.model.isWrittenBy(`${entity}/${id}`, deviceId))
        step.unpredictedMediaIds.add(id);
    }
  }
}
