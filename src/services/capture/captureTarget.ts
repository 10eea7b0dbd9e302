import type { Connection } from '../../db/Database';
import { getListItems } from '../../db/queries/listItems';
import { getLiveRecord } from '../../db/queries/records';
import { getSettings, updateSettings } from '../../db/queries/settings';
import { getPinnedValues } from '../../domain/pinnedFields';
import type { ListField, ListFieldValues, Visit } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';
import { getActiveVisit } from '../visits/activeVisit';

export interface CaptureTarget {
  /** Null when Save would create a visit. */
  visit: Visit | null;
  pinnedValues: Partial<ListFieldValues>;
}

/** Returns where Save files the draft: the visit `selectedVisitId` while it exists, or else the active visit. */
export async function getCaptureTarget(
  connection: Connection,
  selectedVisitId: string | undefined,
  now: number,
): Promise<CaptureTarget> {
  const selectedVisit =
    selectedVisitId === undefined ? null : await getLiveRecord(connection, 'visit', selectedVisitId);
  const visit = selectedVisit ?? (await getActiveVisit(connection, now));
  const { pinnedFields } = await getSettings(connection);
  const pinnedValues = getPinnedValues(pinnedFields, visit?.id ?? null, await getListItems(connection));
  return { visit, pinnedValues };
}

export interface PinRequest {
  selectedVisitId?: string;
  field: ListField;
  /** Null removes the pin. */
  itemId: string | null;
}

export function setPinnedField(
  context: ServiceContext,
  { selectedVisitId, field, itemId }: PinRequest,
): Promise<void> {
  return context.database.write(async (connection) => {
    const { visit, pinnedValues } = await getCaptureTarget(
      connection,
      selectedVisitId,
      context.clock.getTime(),
    );
    await updateSettings(connection, {
      pinnedFields: { visitId: visit?.id ?? null, values: { ...pinnedValues, [field]: itemId } },
    });
  });
}
