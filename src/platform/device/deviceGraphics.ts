import { Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { Size } from '../../domain/markup/geometry';
import type { Graphics } from '../Graphics';
import { loadLabelTypeface } from './loadLabelTypeface';

const INTERMEDIATE_QUALITY = 0.95;

/** Android resizes bilinearly, which aliases when one step shrinks an image to less than half. */
function getResizeSteps(sourceSize: Size, targetSize: Size): Size[] {
  if (sourceSize.width <= targetSize.width * 2) return [targetSize];
  const halfSize = { width: Math.ceil(sourceSize.width / 2), height: Math.ceil(sourceSize.height / 2) };
  return [halfSize, ...getResizeSteps(halfSize, targetSize)];
}

async function renderToFile(manipulator: ImageManipulatorContext): Promise<File> {
  const image = await manipulator.renderAsync();
  try {
    return new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: INTERMEDIATE_QUALITY })).uri);
  } finally {
    image.release();
  }
}

export const deviceGraphics: Graphics = {
  skia: Skia,
  async downscaleImage({ uri, sourceSize, targetSize }) {
    const manipulator = ImageManipulator.manipulate(uri);
    let file: File | undefined;
    try {
      for (const size of getResizeSteps(sourceSize, targetSize)) manipulator.resize(size);
      file = await renderToFile(manipulator);
      return await file.bytes();
    } finally {
      manipulator.release();
      file?.delete();
    }
  },
  loadLabelTypefaces: async () => [await loadLabelTypeface()],
};
