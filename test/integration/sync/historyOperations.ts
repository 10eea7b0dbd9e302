/** What can happen to a phone in a random history. Each user's action also tells the model what it means. */
import type { CloudCondition } from '../../../dev/standIns/cloud';
import type { Database } from '../../../src/db/Database';
import type { Finding, SyncedRecord, Visit } from '../../../src/domain/records';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editFindings } from '../../../src/services/findings/editFindings';
import { editNote } from '../../../src/services/findings/editNote';
import { moveFinding } from '../../../src/services/findings/moveFinding';
import { removePhoto } from '../../../src/services/findings/removePhoto';
import { deleteListItem } from '../../../src/services/lists/deleteListItem';
import { createListItem } from '../../../src/services/lists/editListItems';
import { runSync } from '../../../src/services/sync/runSync';
import { deletePermanently } from '../../../src/services/trash/purgeTrash';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { createVisit } from '../../../src/services/visits/createVisit';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { editVisit } from '../../../src/services/visits/editVisit';
import { captureFinding } from '../../support/captureFinding';
import { relaunchTestContext, type TestContext } from '../../support/createTestContext';
import { DELETED, type HistoryModel } from './historyModel';
import { readRecord, readRecords } from './phones';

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
  /** The IDs of photos and voice notes that were purged on the only phone certain to have their latest state. */
  purgedAtSourceIds: Set<string>;
}

const CONDITIONS: CloudCondition[] = [
  'available',
  'available',
  'late',
  'late',
  'unreachable',
  'signedOut',
  'full',
];
const CLOCK_OFFSETS_MS = [-86_400_000, -5_000, 5_000, 86_400_000];

function selectItem<Item>(items: readonly Item[], { choice }: Step): Item | undefined {
  return items[choice % items.length];
}

async function selectRecord<Name extends 'visit' | 'finding' | 'photo' | 'listItem'>(
  step: Step,
  entity: Name,
) {
  const records = await readRecords(step.phone.context, entity);
  return selectItem(
    records.filter((record) => record.deletedAt === null),
    step,
  );
}

async function selectTrashedFinding(step: Step): Promise<Finding | undefined> {
  const findings = await readRecords(step.phone.context, 'finding');
  return selectItem(
    findings.filter((finding) => finding.deletedAt !== null && finding.text !== null),
    step,
  );
}

function recordWrite(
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

async function startVisit(step: Step): Promise<Visit> {
  const visit = await createVisit(step.phone.context, { name: step.label });
  recordWrite(step, 'visit', { id: visit.id }, step.label);
  return visit;
}

/** Fails every database write and storage call from the `choice`th on, as the death of the process does. */
async function syncUntilKilled({ phone, choice }: Step): Promise<void> {
  const { context } = phone;
  let remainingCount = choice % 16;
  function countDown(): void {
    if (remainingCount-- <= 0) throw new Error('The process was killed');
  }
  const database: Database = {
    ...context.database,
    async write(mutation) {
      countDown();
      return context.database.write(mutation);
    },
  };
  context.cloud.beforeCall = countDown;
  await Promise.allSettled([runSync({ ...context, database, logError: () => undefined })]);
  context.cloud.beforeCall = null;
  phone.context = await relaunchTestContext(context);
}

export const OPERATIONS = {
  startVisit,
  async capture(step) {
    const { context } = step.phone;
    const visit = (await selectRecord(step, 'visit')) ?? (await startVisit(step));
    const photos = Array.from({ length: step.choice % 3 }, (_, index) => ({
      bytes: new TextEncoder().encode(`${step.label} photo ${index}`),
    }));
    const voiceNoteSeconds = step.choice % 5 === 0 ? 2 : undefined;
    const { id } = await captureFinding(context, {
      visitId: visit.id,
      text: step.label,
      photos,
      voiceNoteSeconds,
    });
    recordWrite(step, 'finding', { id }, step.label);
    for (const entity of ['photo', 'voiceNote'] as const) {
      for (const media of (await readRecords(context, entity)).filter(({ findingId }) => findingId === id)) {
        recordWrite(step, entity, { id: media.id }, media.filePath);
        step.checksums.set(media.filePath, await context.fileStore.getChecksum(media.filePath));
      }
    }
  },
  async editNote(step) {
    const finding = await selectRecord(step, 'finding');
    if (!finding) return;
    await editNote(step.phone.context, finding.id, step.label);
    recordWrite(step, 'finding', finding, step.label);
  },
  async assignOwner(step) {
    const { context } = step.phone;
    const finding = await selectRecord(step, 'finding');
    if (!finding) return;
    const owner =
      (await selectRecord(step, 'listItem')) ??
      (await createListItem(context, 'owner', { name: `Trade${step.label}` }));
    await editFindings(context, [finding.id], { ownerId: owner.id });
    recordWrite(step, 'finding', finding, finding.text ?? '');
  },
  async deleteOwner(step) {
    const owner = await selectRecord(step, 'listItem');
    if (owner) await deleteListItem(step.phone.context, owner.id);
  },
  async moveFinding(step) {
    const finding = await selectRecord(step, 'finding');
    const visit = await selectRecord(step, 'visit');
    if (!finding || !visit || finding.visitId === visit.id) return;
    await moveFinding(step.phone.context, finding.id, visit.id);
    recordWrite(step, 'finding', finding, finding.text ?? '');
  },
  async removePhoto(step) {
    const photo = await selectRecord(step, 'photo');
    if (!photo || (await readRecord(step.phone.context, 'finding', photo.findingId))?.deletedAt !== null)
      return;
    await removePhoto(step.phone.context, photo.id);
    recordWrite(step, 'photo', photo, DELETED);
  },
  async deleteFinding(step) {
    const finding = await selectRecord(step, 'finding');
    if (!finding) return;
    await deleteFinding(step.phone.context, finding.id);
    recordWrite(step, 'finding', finding, DELETED);
  },
  async restoreFinding(step) {
    const finding = await selectTrashedFinding(step);
    if (!finding) return;
    const visit = await readRecord(step.phone.context, 'visit', finding.visitId);
    await restoreFromTrash(step.phone.context, { entity: 'finding', id: finding.id });
    recordWrite(step, 'finding', finding, finding.text ?? '');
    if (visit && visit.deletedAt !== null) recordWrite(step, 'visit', visit, visit.name);
  },
  async purgeFinding(step) {
    const { context, deviceId } = step.phone;
    const finding = await selectTrashedFinding(step);
    if (!finding) return;
    await deletePermanently(context, { entity: 'finding', id: finding.id });
    for (const entity of ['photo', 'voiceNote'] as const) {
      for (const { id, findingId } of await readRecords(context, entity)) {
        if (findingId === finding.id && step.model.isWrittenBy(`${entity}/${id}`, deviceId))
          step.purgedAtSourceIds.add(id);
      }
    }
  },
  async renameVisit(step) {
    const visit = await selectRecord(step, 'visit');
    if (!visit) return;
    await editVisit(step.phone.context, visit.id, { name: step.label });
    recordWrite(step, 'visit', visit, step.label);
  },
  async deleteVisit(step) {
    const visit = await selectRecord(step, 'visit');
    if (!visit) return;
    const findings = await readRecords(step.phone.context, 'finding');
    await deleteVisit(step.phone.context, visit.id);
    recordWrite(step, 'visit', visit, DELETED);
    for (const finding of findings) {
      if (finding.visitId === visit.id && finding.deletedAt === null)
        recordWrite(step, 'finding', finding, DELETED);
    }
  },
  skewClock: (step) => step.phone.context.clock.advanceTime(selectItem(CLOCK_OFFSETS_MS, step) ?? 0),
  changeCondition: (step) =>
    step.phone.context.cloud.setCondition(selectItem(CONDITIONS, step) ?? 'available'),
  showSomeLateFiles({ phone, choice }) {
    let index = 0;
    return phone.context.cloudFiles.showLateFiles(() => ((choice >> (index++ % 16)) & 1) === 1);
  },
  sync: (step) => runSync(step.phone.context),
  syncUntilKilled,
} satisfies Record<string, (step: Step) => unknown>;
