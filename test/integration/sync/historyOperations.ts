/** What can happen to a phone in a random history. Each user's action also tells the model what it means. */
import type { CloudCondition } from '../../../dev/standIns/cloud';
import type { Database } from '../../../src/db/Database';
import type { ListItem, Visit } from '../../../src/domain/records';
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
import { editVisit } from '../../../src/services/visits/editVisit';
import { captureFinding } from '../../support/captureFinding';
import { relaunchTestContext } from '../../support/createTestContext';
import { DELETED } from './historyModel';
import {
  addNewMedia,
  addUserWrite,
  excludePurgedMedia,
  runCascadingAction,
  selectItem,
  selectRecord,
  selectTrashedFinding,
  type Step,
} from './historyStep';
import { VISIT_OPERATIONS } from './historyVisitOperations';
import { findRecord, readRecords } from './phones';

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

async function selectOwner(step: Step): Promise<ListItem | undefined> {
  const items = await readRecords(step.phone.context, 'listItem');
  return selectItem(
    items.filter((item) => item.kind === 'owner' && item.deletedAt === null),
    step,
  );
}

async function startVisit(step: Step): Promise<Visit> {
  const visit = await createVisit(step.phone.context, { name: step.label });
  addUserWrite(step, 'visit', { id: visit.id }, step.label);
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
  ...VISIT_OPERATIONS,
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
    addUserWrite(step, 'finding', { id }, step.label);
    await addNewMedia(step, id);
  },
  async editNote(step) {
    const finding = await selectRecord(step, 'finding');
    if (!finding) return;
    await editNote(step.phone.context, finding.id, step.label);
    addUserWrite(step, 'finding', finding, step.label);
  },
  async assignOwner(step) {
    const { context } = step.phone;
    const finding = await selectRecord(step, 'finding');
    if (!finding) return;
    const owner =
      (await selectOwner(step)) ?? (await createListItem(context, 'owner', { name: `Trade${step.label}` }));
    await editFindings(context, [finding.id], { ownerId: owner.id });
    addUserWrite(step, 'finding', finding, finding.text ?? '');
  },
  async deleteOwner(step) {
    const owner = await selectOwner(step);
    if (owner) await deleteListItem(step.phone.context, owner.id);
  },
  async moveFinding(step) {
    const finding = await selectRecord(step, 'finding');
    const visit = await selectRecord(step, 'visit');
    if (!finding || !visit || finding.visitId === visit.id) return;
    const results = await readRecords(step.phone.context, 'reinspectionResult');
    if (results.some((result) => result.findingId === finding.id && result.deletedAt === null)) return;
    await moveFinding(step.phone.context, finding.id, visit.id);
    addUserWrite(step, 'finding', finding, finding.text ?? '');
  },
  async removePhoto(step) {
    const photo = await selectRecord(step, 'photo');
    if (!photo || (await findRecord(step.phone.context, 'finding', photo.findingId))?.deletedAt !== null)
      return;
    await removePhoto(step.phone.context, photo.id);
    addUserWrite(step, 'photo', photo, DELETED);
  },
  async deleteFinding(step) {
    const finding = await selectRecord(step, 'finding');
    if (!finding) return;
    await deleteFinding(step.phone.context, finding.id);
    addUserWrite(step, 'finding', finding, DELETED);
  },
  async restoreFinding(step) {
    const finding = await selectTrashedFinding(step);
    if (!finding) return;
    await runCascadingAction(step, () =>
      restoreFromTrash(step.phone.context, { entity: 'finding', id: finding.id }),
    );
    addUserWrite(step, 'finding', finding, finding.text ?? '');
  },
  async purgeFinding(step) {
    const finding = await selectTrashedFinding(step);
    if (!finding) return;
    await deletePermanently(step.phone.context, { entity: 'finding', id: finding.id });
    await excludePurgedMedia(step);
  },
  async renameVisit(step) {
    const visit = await selectRecord(step, 'visit');
    if (!visit) return;
    await editVisit(step.phone.context, visit.id, { name: step.label });
    addUserWrite(step, 'visit', visit, step.label);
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
