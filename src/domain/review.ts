import { matchListItems } from './matchListItems';
import { LIST_FIELDS, type Finding, type ListField, type ListFieldValues, type ListItem } from './records';

export type ReviewReason =
  | { type: 'missingField'; field: ListField }
  | { type: 'transcriptPending' }
  | { type: 'transcriptFailed' }
  /** Matching, not the user, chose a done status. */
  | { type: 'automaticDoneStatus' }
  /** The area was pinned or set by hand, and the note names `matchedAreaId`. */
  | { type: 'areaConflict'; matchedAreaId: string };

type ReviewedContent = Pick<Finding, ListField | 'text' | 'transcript' | 'transcriptState' | 'manualFields'>;

type ReviewState = Pick<Finding, 'needsReview' | 'reviewedAt'>;

function matchContent(finding: ReviewedContent, listItems: readonly ListItem[]): ListFieldValues {
  return matchListItems(`${finding.text ?? ''}\n${finding.transcript ?? ''}`, listItems);
}

export function isDoneStatus(statusId: string | null, listItems: readonly ListItem[]): boolean {
  return listItems.some((item) => item.isDone && item.id === statusId);
}

/** Returns why `finding` needs attention, or no reasons when it is complete. */
export function getReviewReasons(finding: ReviewedContent, listItems: readonly ListItem[]): ReviewReason[] {
  const reasons: ReviewReason[] = [];
  if (finding.transcriptState === 'pending') reasons.push({ type: 'transcriptPending' });
  if (finding.transcriptState === 'failed') reasons.push({ type: 'transcriptFailed' });
  if (!finding.manualFields.includes('statusId') && isDoneStatus(finding.statusId, listItems)) {
    reasons.push({ type: 'automaticDoneStatus' });
  }
  if (finding.manualFields.includes('areaId') && finding.areaId !== null) {
    const matchedAreaId = matchContent(finding, listItems).areaId;
    if (matchedAreaId !== null && matchedAreaId !== finding.areaId)
      reasons.push({ type: 'areaConflict', matchedAreaId });
  }
  for (const field of LIST_FIELDS) {
    if (finding[field] === null) reasons.push({ type: 'missingField', field });
  }
  return reasons;
}

/**
 * Matches the note and transcript, and returns the list fields and review state that follow. Fields in
 * `manualFields` keep their values.
 *
 * | Marked reviewed | Match newly sets a done status | needsReview                   |
 * |-----------------|--------------------------------|-------------------------------|
 * | no              | either                         | true when there is any reason |
 * | yes             | no                             | unchanged                     |
 * | yes             | yes                            | true: nothing closes unseen   |
 */
export function matchFinding(
  finding: ReviewedContent & ReviewState,
  listItems: readonly ListItem[],
): ListFieldValues & ReviewState {
  const values = { ...matchContent(finding, listItems) };
  for (const field of LIST_FIELDS) {
    if (finding.manualFields.includes(field)) values[field] = finding[field];
  }
  const isNewlyDone = values.statusId !== finding.statusId && isDoneStatus(values.statusId, listItems);
  if (finding.reviewedAt !== null && !isNewlyDone) {
    return { ...values, needsReview: finding.needsReview, reviewedAt: finding.reviewedAt };
  }
  const needsReview = getReviewReasons({ ...finding, ...values }, listItems).length > 0;
  return { ...values, needsReview, reviewedAt: null };
}
