import { LIMITS } from '../../constants/limits';
import {
  announceCloudMedia,
  dequeueMedia,
  getCloudMedia,
  isMediaNamed,
  updateCloudMedia,
  type MediaQueueEntry,
} from '../../db/queries/syncMedia';
import type { CloudMedia } from '../../domain/sync/changes';
import { createCloudError } from '../../domain/sync/cloudErrors';
import { getMediaAction, type MediaFacts } from '../../domain/sync/mediaAction';
import { notifyMediaArrival } from '../photos/mediaArrivals';
import { verifyAccount, type SyncSession } from './SyncSession';

function getCloudState(media: CloudMedia | undefined): MediaFacts['cloudState'] {
  if (media === undefined) return 'unknown';
  return media.cloudId === null ? 'absent' : 'present';
}

/** Returns false when the copy has not arrived. It leaves the phone the space that capture needs. */
async function downloadMedia(session: SyncSession, { path, cloudId, size }: CloudMedia): Promise<boolean> {
  const freeBytes = await session.context.fileStore.getFreeBytes();
  if (freeBytes - size < LIMITS.lowStorageBytes) {
    throw createCloudError('phoneFull', `Download of ${size} bytes refused with ${freeBytes} bytes free`);
  }
  const isDownloaded = cloudId !== null && (await session.cloudStore.getMedia(path, { cloudId, size }));
  if (isDownloaded) notifyMediaArrival(session.context, path);
  return isDownloaded;
}

/**
 * Brings one file and its cloud copy into agreement, or leaves it queued. A copy is announced only after its
 * upload has finished. With `canUpload` false, a file that needs an upload stays queued.
 */
export async function transferMedia(
  session: SyncSession,
  { path, isIncoming }: MediaQueueEntry,
  canUpload: boolean,
): Promise<void> {
  const { context, cloudStore } = session;
  const { isNamed, media } = await session.read(async (connection) => ({
    isNamed: await isMediaNamed(connection, path),
    media: (await getCloudMedia(connection, [path]))[0],
  }));
  const isOnPhone = (await context.fileStore.getFileSize(path)) !== null;
  const action = getMediaAction({ isNamed, isOnPhone, isIncoming, cloudState: getCloudState(media) });
  if (action === 'wait' || (action === 'upload' && !canUpload)) return;
  if (action === 'download' && media !== undefined && !(await downloadMedia(session, media))) return;

  if (action === 'upload') await verifyAccount(session);
  const version = (media?.version ?? 0) + 1;
  const copy = action === 'upload' ? await cloudStore.putMedia(path, version) : { cloudId: null, size: 0 };
  await session.write(async (connection) => {
    if (action === 'upload' || action === 'announceAbsent') {
      await announceCloudMedia(connection, { path, version, ...copy });
    }
    if ((await isMediaNamed(connection, path)) !== isNamed) return;
    await updateCloudMedia(connection, path, { unusedSince: isNamed ? null : context.clock.getTime() });
    await dequeueMedia(connection, path);
  });
}
