import type { SkImage } from '@shopify/react-native-skia';

import { limitSize } from '../../domain/derivedImages';
import { AppError } from '../../domain/errors';
import type { ImageFile } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';

/** Throws an `AppError` with the code `photoMissing` unless the original exists. */
export async function assertOriginalExists(context: ServiceContext, { filePath }: ImageFile): Promise<void> {
  if ((await context.fileStore.getFileSize(filePath)) === null) {
    throw new AppError('photoMissing', `No file exists at "${filePath}"`, {
      userMessage: 'This photo isn’t on this phone.',
    });
  }
}

/**
 * Returns the upright original with a long edge of at most `longEdge`; the caller disposes it. Throws an
 * `AppError` with the code `photoMissing` or `photoUnreadable`.
 */
export async function decodePhoto(
  context: ServiceContext,
  photo: ImageFile,
  longEdge: number,
): Promise<SkImage> {
  const { graphics, fileStore } = context;
  await assertOriginalExists(context, photo);
  try {
    const bytes = await graphics.downscaleImage({
      uri: fileStore.getUri(photo.filePath),
      sourceSize: { width: photo.width, height: photo.height },
      targetSize: limitSize(photo, longEdge),
    });
    const data = graphics.skia.Data.fromBytes(bytes);
    const image = graphics.skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (image === null) throw new Error(`Skia rejected the ${bytes.length} downscaled bytes`);
    return image;
  } catch (cause) {
    throw new AppError('photoUnreadable', `Decoding "${photo.filePath}" failed`, {
      userMessage: 'This photo can’t be opened.',
      cause,
    });
  }
}
