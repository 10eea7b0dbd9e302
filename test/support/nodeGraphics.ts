import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm/bin/full/canvaskit';
import sharp from 'sharp';

import type { Graphics } from '../../src/platform/Graphics';

const LABEL_FONT_PATH = require.resolve('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');

/** Jest's environment provides the instance, so that a worker compiles it once. */
const globals = globalThis as { CanvasKit?: CanvasKit };

// The cache would keep decoding a file that a test has replaced.
sharp.cache(false);

/** Real Skia on CanvasKit, with sharp in place of the phone's downscaler. */
export async function createNodeGraphics(): Promise<Graphics> {
  globals.CanvasKit ??= await initializeCanvasKit();
  const skia = JsiSkApi(globals.CanvasKit) as unknown as Graphics['skia'];
  return {
    skia,
    async downscaleImage({ uri, targetSize }) {
      const image = sharp(fileURLToPath(uri))
        .autoOrient()
        .resize({ ...targetSize, fit: 'fill' });
      return new Uint8Array(await image.jpeg({ quality: 95 }).toBuffer());
    },
    async loadLabelTypefaces() {
      const bytes = new Uint8Array(await readFile(LABEL_FONT_PATH));
      const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
      if (typeface === null) throw new Error(`"${LABEL_FONT_PATH}" is not a typeface`);
      return [typeface];
    },
  };
}
