/** Renders the icons and the splash image in assets/ from the wren mark. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { colors } from '../src/constants/theme';
import {
  WREN_BODY_PATH,
  WREN_LEG_WIDTH,
  WREN_LEGS_PATH,
  WREN_MARK_VIEW_BOX,
} from '../src/constants/wrenMark';

const OUTPUT_DIRECTORY = 'assets';

interface IconSpecification {
  size: number;
  /** The mark's share of the image's width. */
  markScale: number;
  color: string;
  background?: string;
}

const ICONS: Record<string, IconSpecification> = {
  'icon.png': { size: 1024, markScale: 0.72, color: colors.accent, background: colors.brand },
  // Android masks an adaptive icon to as little as a circle of 61% of its width.
  'adaptive-icon.png': { size: 1024, markScale: 0.52, color: colors.accent },
  // Android uses only the alpha channel of a notification icon.
  'notification-icon.png': { size: 96, markScale: 1, color: colors.onDark },
  'splash-icon.png': { size: 1024, markScale: 0.8, color: colors.accent },
};

function createSvg({ size, markScale, color }: IconSpecification): string {
  const markSize = size * markScale;
  const offset = (size - markSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
  <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}" viewBox="${WREN_MARK_VIEW_BOX}">
    <path d="${WREN_BODY_PATH}" fill="${color}" fill-rule="evenodd"/>
    <path d="${WREN_LEGS_PATH}" fill="none" stroke="${color}" stroke-width="${WREN_LEG_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>
</svg>
`;
}

async function renderIcons(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    join(OUTPUT_DIRECTORY, 'wren.svg'),
    createSvg({ size: 100, markScale: 1, color: colors.accent }),
  );
  for (const [fileName, icon] of Object.entries(ICONS)) {
    await sharp(Buffer.from(createSvg(icon)))
      // The App Store rejects an icon with an alpha channel.
      .flatten(icon.background === undefined ? false : { background: icon.background })
      .toFile(join(OUTPUT_DIRECTORY, fileName));
  }
}

void renderIcons();
