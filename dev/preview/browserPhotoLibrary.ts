import type { CachedImage } from '../../src/platform/CachedImage';
import {
  createUnreadableImageError,
  DEFAULT_MAX_LONG_EDGE,
  JPEG_QUALITY,
  type PhotoLibrary,
  type PickPhotosOptions,
} from '../../src/platform/PhotoLibrary';

function pickFiles(isMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: isMultiple });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function reencodeImage(
  file: File,
  { keepsTransparency = false, maxLongEdge = DEFAULT_MAX_LONG_EDGE }: PickPhotosOptions,
): Promise<CachedImage> {
  const bitmap = await createImageBitmap(file).catch((error: unknown) => {
    throw createUnreadableImageError(error);
  });
  const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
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
