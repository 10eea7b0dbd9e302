import { Skia } from '@shopify/react-native-skia';

import { loadLabelTypeface } from '../../src/platform/device/loadLabelTypeface';
import type { Graphics } from '../../src/platform/Graphics';

/** Skia on CanvasKit, with the browser's decoder in place of the phone's downscaler. */
export const previewGraphics: Graphics = {
  skia: Skia,
  async downscaleImage({ uri, targetSize: { width, height } }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (context === null) throw new Error(`Allocating a ${width}x${height} canvas failed`);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
    return new Uint8Array(await blob.arrayBuffer());
  },
  loadLabelTypefaces: async () => [await loadLabelTypeface()],
};
