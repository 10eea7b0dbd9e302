/** The operations of a random history that re-inspect, delete, restore and purge visits. */
import { hasErrorCode } from '../../../src/domain/errors';
import { REINSPECTION_OUTCOMES, type ReinspectionResult, type Visit } from '../../../src/domain/records';
import { recordOutcome } from '../../../src/services/reinspection/editResult';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { deletePermanently } from '../../../src/services/trash/purgeTrash';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { addResultPhoto } from '../../support/addResultPhoto';
import { DELETED } from './historyModel';
import {
  addNewMedia,
  addUserWrite,
  excludePurgedMedia,
  runCascadingAction,
  selectItem,
  selectRecord,
  type Step,
} from './historyStep';
import { findRecord, readRecords } from './phones';

async function isReinspected(step: Step, visitId: string): Promise<boolean> {
  const visits = await readRecords(step.phone.context, 'visit');
  return visits.some((visit) => visit.previousVisitId === visitId && visit.deletedAt === null);
}

async function selectLastVisit(step: Step): Promise<Visit | undefined> {
  const visit = await selectRecord(step, 'visit');
  return visit && !(await isReinspected(step, visit.id)) ? visit : undefined;
}

async function selectTrashedVisit(step: Step): Promise<Visit | undefined> {
  const visits = await readRecords(step.phone.context, 'visit');
  return selectItem(
    visits.filter((visit) => visit.deletedAt !== null && visit.name !== ''),
    step,
  );
}

async function selectEditableResult(step: Step): Promise<ReinspectionResult | undefined> {
  const result = await selectRecord(step, 'reinspectionResult');
  if (!result || (await isReinspected(step, result.visitId))) return undefined;
  const finding = await findRecord(step.phone.context, 'finding', result.findingId);
  return finding?.deletedAt === null ? result : undefined;
}

export const VISIT_OPERATIONS = {
  async startReinspection(step) {
    const previousVisit = await selectLastVisit(step);
    if (!previousVisit) return;
    try {
      const visit = await startReinspection(step.phone.context, previousVisit.id);
      addUserWrite(step, 'visit', { id: visit.id }, visit.name);
      if (previousVisit.closedAt === null) addUserWrite(step, 'visit', previousVisit, previousVisit.name);
    } catch (error) {
      if (!hasErrorCode(error, 'nothingToReinspect')) throw error;
    }
  },
  async recordOutcome(step) {
    const result = await selectEditableResult(step);
    const outcome = selectItem(REINSPECTION_OUTCOMES, step);
    if (!result || !outcome) return;
    await runCascadingAction(step, () => recordOutcome(step.phone.context, { resultId: result.id, outcome }));
  },
  async addResultPhoto(step) {
    const result = await selectEditableResult(step);
    if (!result) return;
    await addResultPhoto(step.phone.context, result);
    await addNewMedia(step, result.findingId);
  },
  async deleteVisit(step) {
    const { context } = step.phone;
    const visit = await selectLastVisit(step);
    if (!visit) return;
    const findings = await readRecords(context, 'finding');
    await runCascadingAction(step, () => deleteVisit(context, visit.id));
    addUserWrite(step, 'visit', visit, DELETED);
    step.model.allowAutomaticRestore(`visit/${visit.id}`);
    for (const finding of findings) {
      if (finding.visitId !== visit.id || finding.deletedAt !== null) continue;
      addUserWrite(step, 'finding', finding, DELETED);
      // Work in a later re-inspection brings back this visit with its findings.
      step.model.allowAutomaticRestore(`finding/${finding.id}`);
    }
    for (const { id, reinspectionResultId } of await readRecords(context, 'photo')) {
      const result = await findRecord(context, 'reinspectionResult', reinspectionResultId ?? '');
      if (result?.visitId === visit.id) step.unpredictedMediaIds.add(id);
    }
  },
  async restoreVisit(step) {
    const { context } = step.phone;
    const visit = await selectTrashedVisit(step);
    if (!visit) return;
    const findings = await readRecords(context, 'finding');
    await runCascadingAction(step, () => restoreFromTrash(context, { entity: 'visit', id: visit.id }));
    addUserWrite(step, 'visit', visit, visit.name);
    for (const finding of findings) {
      if (finding.visitId === visit.id && finding.deletedAt === visit.deletedAt && finding.text !== null) {
        addUserWrite(step, 'finding', finding, finding.text);
      }
    }
  },
  async purgeVisit(step) {
    const visit = await selectTrashedVisit(step);
    if (!visit) return;
    await deletePermanently(step.phone.context, { entity: 'visit', id: visit.id });
    await excludePurgedMedia(step);
  },
} satisfies Record<string, (step: Step) => unknown>;
