import type { Connection } from '../../db/Database';
import { getDraft, putDraft } from '../../db/queries/drafts';
import { getNextSequenceNumber } from '../../db/queries/findings';
import { getListItems } from '../../db/queries/listItems';
import { putRecords } from '../../db/queries/records';
import { getSettings, updateSettings } from '../../db/queries/settings';
import { createFinding } from '../../domain/createFinding';
import { EMPTY_DRAFT, isDraftEmpty } from '../../domain/draft';
import { formatShortDate } from '../../domain/formatDates';
import type { Finding, Visit } from '../../domain/records';
import { assertFeatureAllowed, getPlan } from '../billing/enforcePlan';
import { insertPhotos, insertVoiceNote } from '../media/insertMedia';
import type { ServiceContext } from '../ServiceContext';
import { setActiveVisit } from '../visits/activeVisit';
import { insertVisit } from '../visits/createVisit';
import { getCaptureTarget } from './captureTarget';

/** Creates today's visit, and gives it the pins that were set while there was no visit. */
async function insertDefaultVisit(context: ServiceContext, connection: Connection): Promise<Visit> {
  const now = context.clock.getTime();
  const name = `Site visit ${formatShortDate(now, now, context.getLocale())}`;
  const visit = await insertVisit(context, connection, { name });
  const { pinnedFields } = await getSettings(connection);
  if (pinnedFields?.visitId === null) {
    await updateSettings(connection, { pinnedFields: { ...pinnedFields, visitId: visit.id } });
  }
  return visit;
}

/**
 * Turns the stored draft into a finding, in one transaction. Resolves to null when the draft is empty, as it is
 * for the second of two taps. Rejects with the code `planRequired` when the free captures are used up.
 */
export function saveDraft(context: ServiceContext, selectedVisitId?: string): Promise<Finding | null> {
  return context.database.write(async (connection) => {
    const draft = await getDraft(connection);
    if (isDraftEmpty(draft)) return null;
    const plan = await getPlan(context, connection);
    assertFeatureAllowed(plan, 'capture');

    const now = context.clock.getTime();
    const { visit, pinnedValues } = await getCaptureTarget(connection, selectedVisitId, now);
    const { id: visitId } = visit ?? (await insertDefaultVisit(context, connection));
    const sequenceNumber = await getNextSequenceNumber(connection, visitId);
    const finding = createFinding(
      { id: context.createId(), visitId, sequenceNumber, capturedAt: now, draft, pinnedValues },
      await getListItems(connection),
    );

    await putRecords(connection, 'finding', [finding]);
    await insertPhotos(
      connection,
      { findingId: finding.id, reinspectionResultId: null, photos: draft.photos, firstOrder: 0 },
      now,
    );
    if (draft.voiceNote !== null) await insertVoiceNote(connection, finding.id, draft.voiceNote, now);
    await setActiveVisit(connection, visitId, now);
    await updateSettings(connection, { captureCount: plan.captureCount + 1 });
    await putDraft(connection, EMPTY_DRAFT);
    return finding;
  });
}
