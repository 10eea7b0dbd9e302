import {
  deleteDerivedImages,
  dequeueOriginals,
  enqueueOriginal,
  getDerivedImageKeys,
  getPhotosByPaths,
  getQueuedOriginals,
  type QueuedOriginal,
} from '../../db/queries/derivedImages';
import { getDraft } from '../../db/queries/drafts';
import { getDerivedImageKey, getDerivedImagePath, STORED_VARIANTS } from '../../domain/derivedImages';
import { hasErrorCode } from '../../domain/errors';
import type { BackgroundJob } from '../background/BackgroundJob';
import type { ServiceContext } from '../ServiceContext';
import { ensureDerivedImage } from './ensureDerivedImage';
import { subscribeToMediaArrivals } from './mediaArrivals';
import { enqueueRender } from './renderQueue';

/** Small enough that a Save never waits long for the database. */
const BATCH_SIZE = 20;

async function renderPhotos(
  context: ServiceContext,
  filePaths: string[],
  signal: AbortSignal,
): Promise<void> {
  for (const photo of await context.database.read((connection) => getPhotosByPaths(connection, filePaths))) {
    if (signal.aborted) return;
    try {
      for (const variant of STORED_VARIANTS) {
        await ensureDerivedImage(context, photo, variant, { priority: 'background' });
      }
    } catch (error) {
      // A frame or a report shows these failures, and tries again each time it needs the image.
      if (!hasErrorCode(error, 'photoMissing') && !hasErrorCode(error, 'photoUnreadable')) throw error;
    }
  }
}

/** Deletes the images of these originals that no photo refers to, and dequeues `completedEntries`. */
async function deleteObsoleteImages(
  { database, fileStore }: ServiceContext,
  filePaths: string[],
  completedEntries: QueuedOriginal[],
): Promise<void> {
  const { storedKeys, savedPhotos, draftPhotos } = await database.read(async (connection) => ({
    storedKeys: await getDerivedImageKeys(connection, filePaths),
    savedPhotos: await getPhotosByPaths(connection, filePaths),
    draftPhotos: (await getDraft(connection)).photos,
  }));
  const currentKeys = new Set([...savedPhotos, ...draftPhotos].map(getDerivedImageKey));
  const obsoleteKeys = storedKeys.filter((key) => !currentKeys.has(key));
  for (const key of obsoleteKeys) {
    for (const variant of STORED_VARIANTS) await fileStore.deletePath(getDerivedImagePath(key, variant));
  }
  // No trigger sees a photo leave the draft, so its entry stays until then.
  const completedIds = completedEntries
    .filter((entry) => !draftPhotos.some(({ filePath }) => filePath === entry.filePath))
    .map(({ id }) => id);
  await database.write(async (connection) => {
    await deleteDerivedImages(connection, obsoleteKeys);
    await dequeueOriginals(connection, completedIds);
  });
}

async function processBatch(
  context: ServiceContext,
  entries: QueuedOriginal[],
  signal: AbortSignal,
): Promise<void> {
  const filePaths = entries.map(({ filePath }) => filePath);
  let completedEntries: QueuedOriginal[] = [];
  try {
    await renderPhotos(context, filePaths, signal);
    completedEntries = entries;
  } finally {
    // Also after a failure, because on a full disk the deletions are what frees space. In the render queue, so
    // that no render records a key between the query and the deletion.
    await enqueueRender(context.graphics, 'background', async () => {
      if (!signal.aborted) await deleteObsoleteImages(context, filePaths, completedEntries);
    });
  }
}

/** Brings the stored variants of each queued original up to date. Its cost depends only on what has changed. */
export function createDerivedImageJob(context: ServiceContext): BackgroundJob {
  const { database } = context;
  return {
    tables: ['photos', 'annotations'],
    delayMs: 1000,
    subscribe: (scheduleRun) =>
      subscribeToMediaArrivals(context, (filePath) => {
        // A restore names no path: it replaces every photo row, which queues them all.
        if (filePath === undefined) return;
        database.write((connection) => enqueueOriginal(connection, filePath)).catch(context.logError);
        scheduleRun();
      }),
    async run(signal) {
      let beforeId = Number.MAX_SAFE_INTEGER;
      while (!signal.aborted) {
        const entries = await database.read((connection) =>
          getQueuedOriginals(connection, beforeId, BATCH_SIZE),
        );
        const lastEntry = entries.at(-1);
        if (lastEntry === undefined) return;
        await processBatch(context, entries, signal);
        beforeId = lastEntry.id;
      }
    },
  };
}
