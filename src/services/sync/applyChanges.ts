import type { Connection } from '../../db/Database';
import { deleteHeldChanges, putHeldChanges, type HeldChange } from '../../db/queries/syncHeldChanges';
import { getCloudMedia, putCloudMedia, queueIncomingMedia } from '../../db/queries/syncMedia';
import { RECORD_FORMAT_VERSION } from '../../domain/recordFormat';
import { ENTITIES } from '../../domain/records';
import type { CloudMedia, RawChange, RecordChange } from '../../domain/sync/changes';
import { isNewerMedia } from '../../domain/sync/resolveConflict';
import { applyRecords, type IncomingRecord } from './applyRecords';
import { getParentStates } from './getParentStates';
import { requestRepair } from './repairRecords';
import type { SyncSession } from './SyncSession';

/** Changes in one transaction. Save waits for at most one such transaction. */
export const APPLY_BATCH_SIZE = 50;

async function applyMedia(connection: Connection, announcements: readonly CloudMedia[]): Promise<void> {
  if (announcements.length === 0) return;
  const paths = announcements.map((media) => media.path);
  const storedMedia = new Map((await getCloudMedia(connection, paths)).map((media) => [media.path, media]));
  const winners = new Map<string, CloudMedia>();
  for (const media of announcements) {
    if (isNewerMedia(media, winners.get(media.path) ?? storedMedia.get(media.path))) {
      winners.set(media.path, media);
    }
  }
  await putCloudMedia(connection, [...winners.values()]);
  await queueIncomingMedia(connection, [...winners.keys()]);
}

/**
 * Applies at most `APPLY_BATCH_SIZE` changes in one transaction, and holds those that are damaged, too new or
 * without a parent. Applying a change again has no effect. Returns how many were not held.
 */
export async function applyChanges(session: SyncSession, rawChanges: readonly RawChange[]): Promise<number> {
  const { parseChange } = await import('../../domain/sync/parseChange');
  const heldChanges: HeldChange[] = [];
  const announcements: CloudMedia[] = [];
  const recordChanges: (RecordChange & { rawChange: RawChange })[] = [];
  for (const rawChange of rawChanges) {
    const parsed = parseChange(rawChange.content);
    if (parsed.type !== 'valid') {
      heldChanges.push({ ...rawChange, reason: parsed.type, formatVersion: parsed.formatVersion });
    } else if (parsed.change.entity === 'media') announcements.push(parsed.change.record);
    else recordChanges.push({ ...parsed.change, rawChange });
  }

  return session.write(async (connection) => {
    let replacedCount = 0;
    for (const entity of ENTITIES) {
      const changes = recordChanges.filter((change) => change.entity === entity);
      if (changes.length === 0) continue;
      const parentStates = await getParentStates(
        connection,
        changes.map((change) => change.record),
      );
      const incomingRecords: IncomingRecord[] = [];
      for (const [index, { record, rawChange }] of changes.entries()) {
        const parentState = parentStates[index];
        if (parentState === 'missing') {
          heldChanges.push({ ...rawChange, reason: 'missingParent', formatVersion: RECORD_FORMAT_VERSION });
        } else {
          incomingRecords.push({
            record,
            deviceId: rawChange.deviceId,
            isOwnerPurged: parentState === 'purged',
          });
        }
      }
      replacedCount += await applyRecords(session, connection, entity, incomingRecords);
    }
    if (replacedCount > 0) await requestRepair(connection, session.context.clock.getTime());
    await applyMedia(connection, announcements);

    const heldIds = new Set(heldChanges.map((change) => change.id));
    const appliedIds = rawChanges.map((change) => change.id).filter((id) => !heldIds.has(id));
    await putHeldChanges(connection, heldChanges);
    await deleteHeldChanges(connection, appliedIds);
    return appliedIds.length;
  });
}
