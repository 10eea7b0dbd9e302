import { LIMITS } from '../constants/limits';
import type { Draft } from './draft';
import { LIST_FIELDS, type Finding, type ListFieldValues, type ListItem } from './records';
import { matchFinding } from './review';
import { parseOptionalText } from './validateText';

interface NewFindingInput extends Pick<Finding, 'id' | 'visitId' | 'sequenceNumber' | 'capturedAt'> {
  draft: Draft;
  pinnedValues: Partial<ListFieldValues>;
}

/** Returns the finding that `draft` becomes. Pins count as set by hand, and matching fills the other fields. */
export function createFinding(
  { draft, pinnedValues, ...identity }: NewFindingInput,
  listItems: readonly ListItem[],
): Finding {
  const finding: Finding = {
    ...identity,
    areaId: null,
    statusId: null,
    ownerId: null,
    categoryId: null,
    ...pinnedValues,
    manualFields: LIST_FIELDS.filter((field) => field in pinnedValues),
    text: parseOptionalText(draft.text, 'The note', LIMITS.noteLength),
    transcript: null,
    transcriptState: draft.voiceNote === null ? 'none' : 'pending',
    transcriptAttemptCount: 0,
    priority: draft.priority,
    dueAt: null,
    reminderAt: null,
    snoozedUntil: null,
    needsReview: true,
    reviewedAt: null,
    updatedAt: identity.capturedAt,
    deletedAt: null,
  };
  return { ...finding, ...matchFinding(finding, listItems) };
}
