import { listItemColors } from '../../constants/theme';
import { getListItems } from '../../db/queries/listItems';
import { FIXED_STATUS_NAME, isFixedStatus } from '../../domain/reinspection';
import { createListItem, updateListItem } from '../lists/editListItems';
import type { ServiceContext } from '../ServiceContext';

/** Returns the ID of a done status named "Fixed". It creates the status, or makes an existing one count as done. */
export async function ensureFixedStatus(context: ServiceContext): Promise<string> {
  const status = (await context.database.read(getListItems)).find(isFixedStatus);
  if (status === undefined) {
    const details = { name: FIXED_STATUS_NAME, color: listItemColors.green, isDone: true };
    return (await createListItem(context, 'status', details)).id;
  }
  await updateListItem(context, status.id, { ...status, isDone: true });
  return status.id;
}
