import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { CachedImage } from '../CachedImage';
import {
  createUnreadableImageError,
  DEFAULT_MAX_LONG_EDGE,
  JPEG_QUALITY,
  type PhotoLibrary,
  type PickPhotosOptions,
} from '../PhotoLibrary';

/** Decoding and encoding again turns HEIC into JPEG, makes the pixels upright and drops the GPS tags. */
async function reencodeImage(
  sourceUri: string,
  { keepsTransparency = false, maxLongEdge = DEFAULT_MAX_LONG_EDGE }: PickPhotosOptions,
): Promise<CachedImage> {
  const manipulation = ImageManipulator.manipulate(sourceUri);
  const imageRefs: ImageRef[] = [];
  try {
    let image = await manipulation.renderAsync();
    imageRefs.push(image);
    if (Math.max(image.width, image.height) > maxLongEdge) {
      const size = image.width >= image.height ? { width: maxLongEdge } : { height: maxLongEdge };
      image = await manipulation.resize(size).renderAsync();
      imageRefs.push(image);
    }
    const format = keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, width, height };
  } catch (error) {
    // With a decoded image the failure is in writing, not in the file.
    throw imageRefs.length === 0 ? createUnreadableImageError(error) : error;
  } finally {
    for (const imageRef of imageRefs) imageRef.release();
    manipulation.release();
  }
}

export const devicePhotoLibrary: PhotoLibrary = {
  async pickPhotos(options) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: options.maxCount > 1,
      selectionLimit: options.maxCount,
      orderedSelection: true,
      // Any lower quality makes the picker encode the image too.
      quality: 1,
    });
    const images: CachedImage[] = [];
    // One at a time: a decoded 12 MP photo takes 48 MB.
    for (const { uri } of assets ?? []) images.push(await reencodeImage(uri, options));
    return images;
  },
};
