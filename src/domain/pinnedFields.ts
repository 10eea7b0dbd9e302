import type { PinnedFields } from './draft';
import { LIST_FIELDS, type ListFieldValues, type ListItem } from './records';

/**
 * Returns the pins that apply to `visitId`, which is null for the visit that Save would create. A pin whose
 * item is not in `listItems` has been deleted and no longer applies.
 */
export function getPinnedValues(
  pinnedFields: PinnedFields | null,
  visitId: string | null,
  listItems: readonly ListItem[],
): Partial<ListFieldValues> {
  const values: Partial<ListFieldValues> = {};
  if (pinnedFields?.visitId !== visitId) return values;
  for (const field of LIST_FIELDS) {
    const item = listItems.find(({ id }) => id === pinnedFields.values[field]);
    if (item !== undefined) values[field] = item.id;
  }
  return values;
}
