import sharp from 'sharp';

import type { Point } from '../../src/domain/markup/geometry';

const NAMED_COLORS = {
  red: [240, 43, 43],
  yellow: [255, 214, 10],
  green: [34, 197, 94],
  blue: [47, 136, 255],
  white: [255, 255, 255],
  black: [0, 0, 0],
  gray: [128, 128, 128],
};
/** Per channel. It allows for JPEG's chroma subsampling along a thin stroke. */
const COLOR_TOLERANCE = 56;

export type ColorName = keyof typeof NAMED_COLORS | 'other';

/** Names the colour at each of `fractions` of the stored pixels. An EXIF orientation is not applied. */
export async function readColorNames(image: Uint8Array, fractions: Point[]): Promise<ColorName[]> {
  const { data, info } = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return fractions.map(({ x, y }) => {
    const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    const match = Object.entries(NAMED_COLORS).find(([, channels]) =>
      channels.every((value, index) => Math.abs(value - data.readUInt8(offset + index)) <= COLOR_TOLERANCE),
    );
    return (match?.[0] ?? 'other') as ColorName;
  });
}
