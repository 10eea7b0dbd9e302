import { hasErrorCode } from '../../domain/errors';
import type { AnnotatedPhoto, ImageFile } from '../../domain/records';
import type { ReportImage } from '../../domain/report/reportModel';
import { getIncludedPhotos, type ReportSource } from '../../domain/report/reportSource';
import { ensureDerivedImage } from '../photos/ensureDerivedImage';
import type { ServiceContext } from '../ServiceContext';
import type { ReportTask } from './ReportTask';

/** Returns the printable copy of `photo`, or null when its original is missing or unreadable. */
async function renderPhoto(
  context: ServiceContext,
  photo: AnnotatedPhoto,
  { request }: ReportSource,
): Promise<ImageFile | null> {
  try {
    return await ensureDerivedImage(context, photo, request.photoQuality === 'high' ? 'high' : 'report');
  } catch (error) {
    if (hasErrorCode(error, 'photoMissing') || hasErrorCode(error, 'photoUnreadable')) return null;
    throw error;
  }
}

/** Returns the images that can be printed, by the `filePath` of their original. */
export async function prepareImages(
  context: ServiceContext,
  source: ReportSource,
  task: ReportTask,
): Promise<Map<string, ReportImage>> {
  const images = new Map<string, ReportImage>();

  async function addImage(originalPath: string, file: ImageFile): Promise<void> {
    const byteCount = await context.fileStore.getFileSize(file.filePath);
    if (byteCount) images.set(originalPath, { ...file, byteCount });
  }

  for (const file of [source.profile?.logo, source.profile?.signature]) {
    if (file) await addImage(file.filePath, file);
  }
  const photos = getIncludedPhotos(source);
  for (const [index, photo] of photos.entries()) {
    await task.checkpoint(index / photos.length);
    const file = await renderPhoto(context, photo, source);
    if (file) await addImage(photo.filePath, file);
  }
  return images;
}
