import { getFindingPhotos } from '../../db/queries/photos';
import { assertPhotoCountAllowed } from '../../domain/mediaLimits';
import type { AnnotatedPhoto } from '../../domain/records';
import type { CachedImage } from '../../platform/CachedImage';
import { insertPhotos } from '../media/insertMedia';
import { storePhotoFile } from '../media/storeMediaFiles';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';

export interface PhotoTarget {
  findingId: string;
  reinspectionResultId?: string;
}

/** Adds photos after a saved finding's others, all or none. It does not count as a capture. */
export async function addPhotos(
  context: ServiceContext,
  { findingId, reinspectionResultId }: PhotoTarget,
  images: readonly CachedImage[],
): Promise<void> {
  const photos: AnnotatedPhoto[] = [];
  for (const image of images) photos.push(await storePhotoFile(context, image));
  await context.database.write(async (connection) => {
    await requireRecord(connection, 'finding', findingId);
    const existingPhotos = await getFindingPhotos(connection, [findingId]);
    assertPhotoCountAllowed(existingPhotos.length + photos.length);
    const firstOrder = (existingPhotos.at(-1)?.order ?? -1) + 1;
    await insertPhotos(
      connection,
      { findingId, reinspectionResultId: reinspectionResultId ?? null, photos, firstOrder },
      context.clock.getTime(),
    );
  });
}
