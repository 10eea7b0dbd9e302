import { DIRECTORIES } from '../constants/directories';
import type { Size } from './markup/geometry';
import type { AnnotatedPhoto, ImageFile } from './records';

const ON_DEMAND_DIRECTORY = `${DIRECTORIES.temporary}/derived`;

export const IMAGE_VARIANTS = {
  thumbnail: { longEdge: 360, quality: 70, directory: DIRECTORIES.derived },
  report: { longEdge: 800, quality: 65, directory: DIRECTORIES.derived },
  high: { longEdge: 1600, quality: 80, directory: ON_DEMAND_DIRECTORY },
  zoom: { longEdge: 3200, quality: 80, directory: ON_DEMAND_DIRECTORY },
} as const;

export type ImageVariant = keyof typeof IMAGE_VARIANTS;

/** The variants that every photo keeps. They come from one decode; the others last until the next launch. */
export const STORED_VARIANTS: readonly ImageVariant[] = ['thumbnail', 'report'];

/** 32-bit FNV-1a over UTF-16 code units, with `multiplier` as its prime. */
function hashText(text: string, multiplier: number): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/** Identifies an original together with its markup, so a file named by the key can never be stale. */
export function getDerivedImageKey({
  filePath,
  shapes,
}: Pick<AnnotatedPhoto, 'filePath' | 'shapes'>): string {
  const originalName = filePath.replace(/^.*\/|\.\w+$/g, '');
  const content = JSON.stringify([
    filePath,
    shapes.map((shape) => [shape.type, shape.points, shape.color, shape.strokeWidth, shape.text]),
  ]);
  return `${originalName}-${hashText(content, 0x01000193)}${hashText(content, 0x5bd1e995)}`;
}

export function getDerivedImagePath(key: string, variant: ImageVariant): string {
  return `${IMAGE_VARIANTS[variant].directory}/${key}-${variant}.jpg`;
}

/** Shrinks `size` until its long edge is at most `longEdge`. It never enlarges. */
export function limitSize({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns the path and size that a variant has once it is rendered. */
export function getDerivedImageFile(photo: AnnotatedPhoto, variant: ImageVariant): ImageFile {
  return {
    filePath: getDerivedImagePath(getDerivedImageKey(photo), variant),
    ...limitSize(photo, IMAGE_VARIANTS[variant].longEdge),
  };
}
