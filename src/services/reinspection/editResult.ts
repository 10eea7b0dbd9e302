import { LIMITS } from '../../constants/limits';
import type { Connection } from '../../db/Database';
import { getListItems } from '../../db/queries/listItems';
import { updateRecords } from '../../db/queries/records';
import { getLastFixedStatusId } from '../../db/queries/reinspectionResults';
import { getNextVisit } from '../../db/queries/visits';
import { AppError } from '../../domain/errors';
import type { ListItem, ReinspectionOutcome } from '../../domain/records';
import { getObviousDoneStatusId, getStatusWithoutResult } from '../../domain/reinspection';
import { isDoneStatus } from '../../domain/review';
import { createUserWrite } from '../../domain/updatedAt';
import { parseOptionalText } from '../../domain/validateText';
import { applyFindingEdit } from '../findings/editFindings';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';
import { setActiveVisit } from '../visits/activeVisit';

export interface OutcomeChange {
  resultId: string;
  /** `pending` undoes an earlier outcome. */
  outcome: ReinspectionOutcome;
  /** The status for `fixed`: the answer to a `doneStatusRequired` error, or the one that an undo puts back. */
  doneStatusId?: string | null;
}

async function requireDoneStatusId(
  connection: Connection,
  visitId: string,
  listItems: readonly ListItem[],
  chosenStatusId: OutcomeChange['doneStatusId'],
): Promise<string> {
  const statusId = getObviousDoneStatusId(
    listItems,
    chosenStatusId ?? (await getLastFixedStatusId(connection, visitId)),
  );
  if (statusId === null) {
    throw new AppError('doneStatusRequired', `No done status is obvious for visit "${visitId}"`, {
      userMessage: 'Choose the status that fixed findings get.',
    });
  }
  return statusId;
}

/** Records an outcome. `fixed` gives the finding a done status, and `notFixed` takes a done status away. */
export function recordOutcome(
  context: ServiceContext,
  { resultId, outcome, doneStatusId }: OutcomeChange,
): Promise<void> {
  return context.database.write(async (connection) => {
    const result = await requireRecord(connection, 'reinspectionResult', resultId);
    if ((await getNextVisit(connection, result.visitId)) !== null) {
      throw new AppError('visitReinspected', `Visit "${result.visitId}" is followed by another visit`, {
        userMessage: 'This visit has been re-inspected since, so its results can’t change.',
      });
    }
    const finding = await requireRecord(connection, 'finding', result.findingId);
    const listItems = await getListItems(connection);
    // A repeated outcome matters only when the user has since given the finding a status that contradicts it.
    const isStatusConsistent =
      outcome === 'pending' || isDoneStatus(finding.statusId, listItems) === (outcome === 'fixed');
    if (result.outcome === outcome && isStatusConsistent) return;

    const baseStatusId = getStatusWithoutResult(result, finding.statusId, listItems);
    const isBaseDone = isDoneStatus(baseStatusId, listItems);

    let statusId = baseStatusId;
    if (outcome === 'notFixed' && isBaseDone) statusId = null;
    if (outcome === 'fixed' && !isBaseDone) {
      statusId = await requireDoneStatusId(connection, result.visitId, listItems, doneStatusId);
    }

    const now = context.clock.getTime();
    const changes = {
      outcome,
      checkedAt: outcome === 'pending' ? null : now,
      previousStatusId: outcome === 'fixed' || statusId !== baseStatusId ? baseStatusId : null,
    };
    await updateRecords(connection, 'reinspectionResult', [resultId], changes, createUserWrite(now));
    if (statusId !== finding.statusId) await applyFindingEdit(connection, [finding.id], { statusId }, now);
    await setActiveVisit(connection, result.visitId, now);
  });
}

export function editResultNote(context: ServiceContext, resultId: string, text: string): Promise<void> {
  return context.database.write(async (connection) => {
    const note = parseOptionalText(text, 'The note', LIMITS.noteLength);
    if (note === (await requireRecord(connection, 'reinspectionResult', resultId)).note) return;
    const origin = createUserWrite(context.clock.getTime());
    await updateRecords(connection, 'reinspectionResult', [resultId], { note }, origin);
  });
}
