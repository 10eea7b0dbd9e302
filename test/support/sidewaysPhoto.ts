import sharp from 'sharp';

import { markupColors } from '../../src/constants/theme';
import type { Shape } from '../../src/domain/records';
import type { PhotoContent } from './captureFinding';

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

export const RED_ARROW: Shape = {
  type: 'arrow',
  points: [0.2, 0.5, 0.8, 0.7],
  color: markupColors.red,
  strokeWidth: 0.009,
};

/** The photo's top corners, the middle of `RED_ARROW`, and that point's mirror image. */
export const PROBE_POINTS = [
  { x: 0.1, y: 0.1 },
  { x: 0.9, y: 0.1 },
  { x: 0.5, y: 0.6 },
  { x: 0.5, y: 0.4 },
];
export const UPRIGHT_COLORS = ['blue', 'green', 'red', 'gray'];

const WIDTH = 600;
const HEIGHT = 900;

/** By orientation: the clockwise rotation that stores upright pixels, and whether they are mirrored first. */
const STORED_ROTATIONS = [0, 0, 180, 180, 270, 270, 90, 90];
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

/** A portrait photo with a blue top left and a green top right corner, stored as a camera stores `orientation`. */
export async function generateSidewaysPhoto(orientation: number): Promise<Required<PhotoContent>> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="gray"/>
    <rect width="25%" height="25%" fill="${markupColors.blue}"/>
    <rect x="75%" width="25%" height="25%" fill="${markupColors.green}"/>
  </svg>`;
  const mirrored = await sharp(Buffer.from(svg)).flop(MIRRORED_ORIENTATIONS.includes(orientation)).toBuffer();
  const bytes = await sharp(mirrored)
    .rotate(STORED_ROTATIONS[orientation - 1] ?? 0)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { bytes: new Uint8Array(bytes), width: WIDTH, height: HEIGHT, shapes: [RED_ARROW] };
}
