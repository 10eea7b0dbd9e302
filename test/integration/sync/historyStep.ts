/** What the operations of a random history share. */
import type { Entity, Finding, RecordsByEntity, SyncedRecord } from '../../../src/domain/records';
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

/** Runs an action that may set statuses, and tells the model of each finding whose status it set. */
export async function runStatusAction(step: Step, action: () => Promise<void>): Promise<void> {
  const { context } = step.phone;
  const previousFindings = await readRecords(context, 'finding');
  await action();
  for (const [index, finding] of (await readRecords(context, 'finding')).entries()) {
    const previous = previousFindings[index];
    if (previous === undefined || previous.statusId === finding.statusId) continue;
    addUserWrite(step, 'finding', previous, previous.deletedAt === null ? (previous.text ?? '') : DELETED);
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
