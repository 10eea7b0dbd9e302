import { LIMITS } from '../constants/limits';
import { foldText } from './foldText';
import type { ListItem, ReinspectionOutcome, ReinspectionResult, Visit } from './records';
import { isDoneStatus } from './review';

export const FIXED_STATUS_NAME = 'Fixed';

/** What a re-inspection says of a finding: a carried one's outcome, or that it was captured on this visit. */
export type VisitOutcome = ReinspectionOutcome | 'new';

export const OUTCOME_LABELS: Record<VisitOutcome, string> = {
  pending: 'Not checked',
  fixed: 'Fixed',
  notFixed: 'Not fixed',
  new: 'New',
};

const NAME_SUFFIX_PATTERN = /, re-inspection(?: (\d+))?$/;

/** "Plot 14" is followed by "Plot 14, re-inspection" and then by "Plot 14, re-inspection 2". */
export function getReinspectionName(previousName: string): string {
  const match = NAME_SUFFIX_PATTERN.exec(previousName);
  const suffix = match ? `, re-inspection ${Number(match[1] ?? 1) + 1}` : ', re-inspection';
  const characters = Array.from(previousName.replace(NAME_SUFFIX_PATTERN, ''));
  while (characters.join('').length + suffix.length > LIMITS.visitNameLength) characters.pop();
  return characters.join('').trimEnd() + suffix;
}

export function isFixedStatus(item: ListItem): boolean {
  return item.kind === 'status' && foldText(item.name) === foldText(FIXED_STATUS_NAME);
}

/**
 * Returns the done status that "Fixed" sets, or null when the user must choose: the one last used on this walk,
 * else the only done status, else the one named "Fixed".
 */
export function getObviousDoneStatusId(
  listItems: readonly ListItem[],
  lastUsedStatusId: string | null,
): string | null {
  if (isDoneStatus(lastUsedStatusId, listItems)) return lastUsedStatusId;
  const doneStatuses = listItems.filter((item) => item.isDone);
  const candidates = doneStatuses.length === 1 ? doneStatuses : doneStatuses.filter(isFixedStatus);
  return candidates[0]?.id ?? null;
}

/**
 * Returns the status that a finding has once `result` no longer applies. A status that the user has set since
 * the result is kept.
 *
 * | outcome  | current status                 | returns            |
 * |----------|--------------------------------|--------------------|
 * | fixed    | done                           | `previousStatusId` |
 * | notFixed | none (the result reopened it)  | `previousStatusId` |
 * | any      | any other                      | the current status |
 */
export function getStatusWithoutResult(
  { outcome, previousStatusId }: ReinspectionResult,
  statusId: string | null,
  listItems: readonly ListItem[],
): string | null {
  const isSetByResult =
    outcome === 'fixed' ? isDoneStatus(statusId, listItems) : outcome === 'notFixed' && statusId === null;
  if (!isSetByResult) return statusId;
  return listItems.some((item) => item.id === previousStatusId) ? previousStatusId : null;
}

/** Tells the user why the visit before `nextVisit` cannot be deleted. */
export function getDeletionRefusal(nextVisit: Visit): string {
  return `“${nextVisit.name}” re-inspects this visit and needs its findings. Delete that visit first.`;
}
