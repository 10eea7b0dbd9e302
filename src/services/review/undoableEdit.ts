import { getRecords, updateRecords } from '../../db/queries/records';
import { groupBy } from '../../domain/groupBy';
import type { Finding } from '../../domain/records';
import { createUserWrite } from '../../domain/updatedAt';
import { applyFindingEdit, type FindingEdit } from '../findings/editFindings';
import type { ServiceContext } from '../ServiceContext';

export interface AppliedEdit {
  edit: FindingEdit;
  /** The findings as they were before `edit`. */
  previousFindings: Finding[];
}

/** Edits findings in one transaction, and returns what `undoEdit` needs. */
export function applyUndoableEdit(
  context: ServiceContext,
  findingIds: readonly string[],
  edit: FindingEdit,
): Promise<AppliedEdit> {
  return context.database.write(async (connection) => {
    const previousFindings = await getRecords(connection, 'finding', findingIds);
    await applyFindingEdit(connection, findingIds, edit, context.clock.getTime());
    return { edit, previousFindings };
  });
}

function getUndoChanges(edit: FindingEdit, previous: Finding, current: Finding): Partial<Finding> {
  const editedFields = Object.keys(edit) as (keyof FindingEdit)[];
  return {
    ...Object.fromEntries(editedFields.map((field) => [field, previous[field]])),
    manualFields: current.manualFields.filter(
      (field) => !(field in edit) || previous.manualFields.includes(field),
    ),
  };
}

/** Restores each finding's own values of the edited fields. Later changes to other fields are kept. */
export function undoEdit(context: ServiceContext, { edit, previousFindings }: AppliedEdit): Promise<void> {
  return context.database.write(async (connection) => {
    const previousById = new Map(previousFindings.map((finding) => [finding.id, finding]));
    const currentFindings = await getRecords(connection, 'finding', [...previousById.keys()]);
    const updates = currentFindings.flatMap((current) => {
      const previous = previousById.get(current.id);
      if (previous === undefined || current.deletedAt !== null) return [];
      return { id: current.id, changes: getUndoChanges(edit, previous, current) };
    });
    const origin = createUserWrite(context.clock.getTime());
    for (const group of groupBy(updates, ({ changes }) => JSON.stringify(changes)).values()) {
      const ids = group.map(({ id }) => id);
      await updateRecords(connection, 'finding', ids, group[0]?.changes ?? {}, origin);
    }
  });
}
