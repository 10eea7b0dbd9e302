/**
 * Deleting a re-inspection puts back the statuses that it changed, and restoring it changes them again. For
 * that, a deleted `fixed` result's `previousStatusId` holds the status that its finding had just before the deletion.
 */
import type { Connection } from '../../db/Database';
import { getListItems } from '../../db/queries/listItems';
import { getRecords, updateRecords } from '../../db/queries/records';
import { getResultPhotoIds, getSiblingResults, getVisitResults } from '../../db/queries/reinspectionResults';
import { getNextVisit } from '../../db/queries/visits';
import { addManualFields } from '../../domain/manualFields';
import type { Finding, ReinspectionResult } from '../../domain/records';
import { getStatusWithoutResult } from '../../domain/reinspection';
import { isDoneStatus } from '../../domain/review';
import { isBareTombstone } from '../../domain/tombstones';
import type { WriteOrigin } from '../../domain/updatedAt';

type StatusRule = (result: ReinspectionResult, finding: Finding) => string | null;

/** Gives each checked result's finding the status that `getStatusId` returns, and a `fixed` result the replaced one. */
async function swapStatuses(
  connection: Connection,
  results: readonly ReinspectionResult[],
  getStatusId: StatusRule,
  origin: WriteOrigin,
): Promise<void> {
  const checkedResults = results.filter((result) => result.outcome !== 'pending');
  const findings = await getRecords(
    connection,
    'finding',
    checkedResults.map((result) => result.findingId),
  );
  const findingsById = new Map(findings.map((finding) => [finding.id, finding]));
  for (const result of checkedResults) {
    const finding = findingsById.get(result.findingId);
    // A purged finding must stay a bare tombstone.
    if (finding === undefined || isBareTombstone('finding', finding)) continue;
    const statusId = getStatusId(result, finding);
    if (statusId === finding.statusId) continue;
    const manualFields = addManualFields(finding.manualFields, ['statusId']);
    await updateRecords(connection, 'finding', [finding.id], { statusId, manualFields }, origin);
    if (result.outcome !== 'fixed') continue;
    await updateRecords(
      connection,
      'reinspectionResult',
      [result.id],
      { previousStatusId: finding.statusId },
      origin,
    );
  }
}

async function setDeletedAt(
  connection: Connection,
  results: readonly ReinspectionResult[],
  { from, to }: Record<'from' | 'to', number | null>,
  origin: WriteOrigin,
): Promise<void> {
  const photoIds = await getResultPhotoIds(connection, results, from);
  await updateRecords(connection, 'photo', photoIds, { deletedAt: to }, origin);
  await updateRecords(
    connection,
    'reinspectionResult',
    results.map((result) => result.id),
    { deletedAt: to },
    origin,
  );
}

/** Deletes a visit's results and their photos with the visit's `deletedAt`. */
export async function deleteVisitResults(
  connection: Connection,
  visitId: string,
  deletedAt: number,
  origin: WriteOrigin,
): Promise<void> {
  const results = await getVisitResults(connection, visitId, null);
  const listItems = await getListItems(connection);
  // A status that a sibling re-inspection has also set stays.
  const getOutcomeKey = ({ findingId, outcome }: ReinspectionResult): string => `${findingId}/${outcome}`;
  const siblingKeys = new Set((await getSiblingResults(connection, visitId)).map(getOutcomeKey));
  await swapStatuses(
    connection,
    results.filter((result) => !siblingKeys.has(getOutcomeKey(result))),
    (result, { statusId }) => getStatusWithoutResult(result, statusId, listItems),
    origin,
  );
  await setDeletedAt(connection, results, { from: null, to: deletedAt }, origin);
}

/** A result is purged with its finding, and then looks like any deleted result that was pending. */
async function omitPurgedResults(
  connection: Connection,
  results: readonly ReinspectionResult[],
): Promise<ReinspectionResult[]> {
  const findings = await getRecords(
    connection,
    'finding',
    results.map((result) => result.findingId),
  );
  const purgedIds = new Set(
    findings.filter((finding) => isBareTombstone('finding', finding)).map(({ id }) => id),
  );
  return results.filter((result) => !purgedIds.has(result.findingId));
}

/**
 * Restores the results and photos that were deleted with a visit at `deletedAt`. The statuses stay as they are
 * when a later visit follows it, because that visit's results are newer.
 */
export async function restoreVisitResults(
  connection: Connection,
  visitId: string,
  deletedAt: number,
  origin: WriteOrigin,
): Promise<void> {
  const deletedResults = await omitPurgedResults(
    connection,
    await getVisitResults(connection, visitId, deletedAt),
  );
  const listItems = await getListItems(connection);
  const getStatusId: StatusRule = ({ outcome, previousStatusId }, { statusId }) => {
    if (outcome === 'notFixed') return statusId === previousStatusId ? null : statusId;
    if (isDoneStatus(statusId, listItems)) return statusId;
    return isDoneStatus(previousStatusId, listItems) ? previousStatusId : statusId;
  };
  if ((await getNextVisit(connection, visitId)) === null) {
    await swapStatuses(connection, deletedResults, getStatusId, origin);
  }
  await setDeletedAt(connection, deletedResults, { from: deletedAt, to: null }, origin);
}
