import type { Connection } from '../../db/Database';
import { getFindingsUsingItem, getResultIdsWithPreviousStatus } from '../../db/queries/listItemUsage';
import { updateRecords } from '../../db/queries/records';
import { getSettings, updateSettings } from '../../db/queries/settings';
import { groupBy } from '../../domain/groupBy';
import { getListField, type ListItem } from '../../domain/records';
import { AUTOMATIC_WRITE, createUserWrite } from '../../domain/updatedAt';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

export async function clearFindingFields(connection: Connection, item: ListItem): Promise<void> {
  const field = getListField(item.kind);
  const findings = await getFindingsUsingItem(connection, item);
  for (const group of groupBy(findings, (finding) => finding.manualFields.join()).values()) {
    // The value that the user chose is gone, so matching may fill the field again.
    const manualFields = (group[0]?.manualFields ?? []).filter((manualField) => manualField !== field);
    const changes = { [field]: null, manualFields, needsReview: true, reviewedAt: null };
    const ids = group.map((finding) => finding.id);
    await updateRecords(connection, 'finding', ids, changes, AUTOMATIC_WRITE);
  }
}

async function clearPin(connection: Connection, item: ListItem): Promise<void> {
  const { pinnedFields } = await getSettings(connection);
  if (pinnedFields?.values[getListField(item.kind)] !== item.id) return;
  const values = Object.fromEntries(Object.entries(pinnedFields.values).filter(([, id]) => id !== item.id));
  await updateSettings(connection, { pinnedFields: { ...pinnedFields, values } });
}

/**
 * Deletes an item and empties every reference to it. Its findings enter the Inbox, those in Recently deleted
 * when they are restored. Their writes are automatic, so they never beat an edit on another phone.
 */
export function deleteListItem(context: ServiceContext, id: string): Promise<void> {
  return context.database.write(async (connection) => {
    const item = await requireRecord(connection, 'listItem', id);
    const now = context.clock.getTime();
    await updateRecords(connection, 'listItem', [id], { deletedAt: now }, createUserWrite(now));
    await clearFindingFields(connection, item);
    await clearPin(connection, item);
    const resultIds = await getResultIdsWithPreviousStatus(connection, id);
    await updateRecords(
      connection,
      'reinspectionResult',
      resultIds,
      { previousStatusId: null },
      AUTOMATIC_WRITE,
    );
  });
}
