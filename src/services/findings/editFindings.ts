import type { Connection } from '../../db/Database';
import { getRecords, updateRecords } from '../../db/queries/records';
import { assertFutureTimes } from '../../domain/followUp';
import { groupBy } from '../../domain/groupBy';
import { addManualFields } from '../../domain/manualFields';
import { LIST_FIELDS, type Finding, type ListField } from '../../domain/records';
import { createUserWrite } from '../../domain/updatedAt';
import type { ServiceContext } from '../ServiceContext';

export type FindingEdit = Partial<
  Pick<
    Finding,
    ListField | 'priority' | 'dueAt' | 'reminderAt' | 'snoozedUntil' | 'needsReview' | 'reviewedAt'
  >
>;

/** Applies a user's edit inside the caller's transaction. List fields in `edit` become set by hand. */
export async function applyFindingEdit(
  connection: Connection,
  findingIds: readonly string[],
  edit: FindingEdit,
  now: number,
): Promise<void> {
  assertFutureTimes(edit, now);
  const editedFields = LIST_FIELDS.filter((field) => edit[field] !== undefined);
  const liveFindings = (await getRecords(connection, 'finding', findingIds)).filter(
    ({ deletedAt }) => deletedAt === null,
  );
  // Findings with equal `manualFields` share one statement, so a bulk edit needs at most 32.
  for (const group of groupBy(liveFindings, (finding) => finding.manualFields.join()).values()) {
    const manualFields = addManualFields(group[0]?.manualFields ?? [], editedFields);
    const ids = group.map((finding) => finding.id);
    await updateRecords(connection, 'finding', ids, { ...edit, manualFields }, createUserWrite(now));
  }
}

/** Edits one or many findings in one transaction. */
export function editFindings(
  context: ServiceContext,
  findingIds: readonly string[],
  edit: FindingEdit,
): Promise<void> {
  return context.database.write((connection) =>
    applyFindingEdit(connection, findingIds, edit, context.clock.getTime()),
  );
}

export function createReviewedEdit(now: number): FindingEdit {
  return { needsReview: false, reviewedAt: now, snoozedUntil: null };
}

export function setFindingsReviewed(
  context: ServiceContext,
  findingIds: readonly string[],
  isReviewed: boolean,
): Promise<void> {
  const edit = isReviewed
    ? createReviewedEdit(context.clock.getTime())
    : { needsReview: true, reviewedAt: null };
  return editFindings(context, findingIds, edit);
}
