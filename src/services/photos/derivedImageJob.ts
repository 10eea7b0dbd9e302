import {
  deleteDerivedImages,
  getUnreferencedImageKeys,
  getUnrenderedPhotos,
  putDerivedImage,
} from '../../db/queries/derivedImages';
import { getDraft } from '../../db/queries/drafts';
import { getDerivedImageKey, getDerivedImagePath, STORED_VARIANTS } from '../../domain/derivedImages';
import { hasErrorCode } from '../../domain/errors';
import type { AnnotatedPhoto } from '../../domain/records';
import type { BackgroundJob } from '../background/BackgroundJob';
import type { ServiceContext } from '../ServiceContext';
import { ensureDerivedImage } from './ensureDerivedImage';
import { subscribeToMediaArrivals } from './mediaArrivals';
import { enqueueRender } from './renderQueue';

const BATCH_SIZE = 50;

function deleteUnreferencedImages(context: ServiceContext, signal: AbortSignal): Promise<number> {
  // In the queue, so that no render records a key between the query and the deletion.
  return enqueueRender(context.graphics, 'background', async () => {
    if (signal.aborted) return 0;
    const keys = await context.database.read(async (connection) => {
      const draftKeys = (await getDraft(connection)).photos.map(getDerivedImageKey);
      return getUnreferencedImageKeys(connection, draftKeys, BATCH_SIZE);
    });
    if (keys.length === 0) return 0;
    for (const key of keys) {
      for (const variant of STORED_VARIANTS)
        await context.fileStore.deletePath(getDerivedImagePath(key, variant));
    }
    await context.database.write((connection) => deleteDerivedImages(connection, keys));
    return keys.length;
  });
}

/** Renders the stored variants of every photo that lacks them, then deletes those that no photo refers to. */
export function createDerivedImageJob(context: ServiceContext): BackgroundJob {
  /** Originals that are missing or unreadable. They are tried again on arrival and at the next launch. */
  const failedPaths = new Set<string>();

  async function renderPhoto(photo: AnnotatedPhoto): Promise<void> {
    try {
      for (const variant of STORED_VARIANTS) {
        await ensureDerivedImage(context, photo, variant, { priority: 'background' });
      }
      // The files may predate their row: a kill can separate them, and a restore keeps them.
      await context.database.write((connection) => putDerivedImage(connection, photo));
    } catch (error) {
      if (!hasErrorCode(error, 'photoMissing') && !hasErrorCode(error, 'photoUnreadable')) throw error;
      failedPaths.add(photo.filePath);
    }
  }

  async function renderOutstandingPhotos(signal: AbortSignal): Promise<void> {
    let beforeRowId = Number.MAX_SAFE_INTEGER;
    let photos;
    do {
      photos = await context.database.read((connection) =>
        getUnrenderedPhotos(connection, beforeRowId, BATCH_SIZE),
      );
      for (const photo of photos) {
        if (signal.aborted) return;
        if (!failedPaths.has(photo.filePath)) await renderPhoto(photo);
        beforeRowId = photo.rowId;
      }
    } while (photos.length === BATCH_SIZE);
  }

  return {
    tables: ['photos', 'annotations'],
    delayMs: 1000,
    subscribe: (scheduleRun) =>
      subscribeToMediaArrivals(context, (filePath) => {
        if (filePath === undefined) failedPaths.clear();
        else failedPaths.delete(filePath);
        scheduleRun();
      }),
    async run(signal) {
      try {
        await renderOutstandingPhotos(signal);
      } finally {
        // Also after a failure, because on a full disk the deletions are what frees space.
        while ((await deleteUnreferencedImages(context, signal)) === BATCH_SIZE);
      }
    },
  };
}
