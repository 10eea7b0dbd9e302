import { limitSize } from '../../src/domain/derivedImages';
import type { CachedImage } from '../../src/platform/CachedImage';
import {
  createUnreadableImageError,
  DEFAULT_MAX_LONG_EDGE,
  JPEG_QUALITY,
  type PhotoLibrary,
  type PickPhotosOptions,
} from '../../src/platform/PhotoLibrary';
import { pickFiles } from './pickFiles';

async function reencodeImage(
  file: File,
  { keepsTransparency = false, maxLongEdge = DEFAULT_MAX_LONG_EDGE }: PickPhotosOptions,
): Promise<CachedImage> {
  const bitmap = await createImageBitmap(file).catch((error: unknown) => {
    throw createUnreadableImageError(error);
  });
  const { width, height } = limitSize(bitmap, maxLongEdge);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: keepsTransparency ? 'image/png' : 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { uri: URL.createObjectURL(blob), width, height };
}

/** Takes any file from disk. */
export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhotos(options) {
    const images: CachedImage[] = [];
    for (const file of await pickFiles(options.maxCount > 1)) images.push(await reencodeImage(file, options));
    return images;
  },
};
