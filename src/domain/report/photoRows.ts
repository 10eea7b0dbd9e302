/** Arranges a finding's photos for both formats. Sizes are CSS pixels (1/96 inch), and nothing is cropped. */
import type { Size } from '../markup/geometry';
import type { ReportFinding, ReportPhoto } from './reportModel';

export interface PhotoCell extends Size {
  photo: ReportPhoto;
}

export interface PhotoRow {
  /** "#7 · photos 3 to 5 of 12", for a row that may print on a later page than its title. */
  label: string;
  /** A comparison has two equal columns, before and after. */
  isComparison: boolean;
  cells: PhotoCell[];
  height: number;
}

export const PHOTO_GAP = 10;

/** A row shrinks to this fraction of its height to take one more photo. */
const MIN_ROW_SCALE = 0.75;
const MISSING_PHOTO_SIZE: Size = { width: 4, height: 3 };

/** Returns the largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.floor(size.width * scale)),
    height: Math.max(1, Math.floor(size.height * scale)),
  };
}

function createCell(photo: ReportPhoto, bounds: Size): PhotoCell {
  return { photo, ...fitSize(photo.image ?? MISSING_PHOTO_SIZE, bounds) };
}

/** Returns the height at which `photos` fill `width` exactly. */
function getJustifiedHeight(photos: readonly ReportPhoto[], width: number): number {
  const sizes = photos.map((photo) => photo.image ?? MISSING_PHOTO_SIZE);
  const totalAspectRatio = sizes.reduce((total, size) => total + size.width / size.height, 0);
  return (width - PHOTO_GAP * (photos.length - 1)) / totalAspectRatio;
}

function arrangeJustifiedRows(photos: readonly ReportPhoto[], bounds: Size): PhotoCell[][] {
  const groups: ReportPhoto[][] = [];
  for (const photo of photos) {
    const group = groups.at(-1);
    const hasRoom =
      group && getJustifiedHeight([...group, photo], bounds.width) >= bounds.height * MIN_ROW_SCALE;
    if (hasRoom) group.push(photo);
    else groups.push([photo]);
  }
  return groups.map((group) => {
    const height = Math.min(bounds.height, getJustifiedHeight(group, bounds.width));
    return group.map((photo) => createCell(photo, { width: bounds.width, height }));
  });
}

/**
 * Pairs before and after photos, then fills rows with the rest. `bounds` is the width of the text column and
 * the greatest height of a row.
 */
export function arrangePhotoRows(
  { number, photos, afterPhotos }: Pick<ReportFinding, 'number' | 'photos' | 'afterPhotos'>,
  bounds: Size,
): PhotoRow[] {
  const columnBounds = { width: (bounds.width - PHOTO_GAP) / 2, height: bounds.height };
  const pairs = photos.flatMap((before, index) => {
    const after = afterPhotos[index];
    return after ? [[createCell(before, columnBounds), createCell(after, columnBounds)]] : [];
  });
  const unpairedPhotos = [...photos.slice(pairs.length), ...afterPhotos.slice(pairs.length)];
  let lastNumber = 0;
  return [...pairs, ...arrangeJustifiedRows(unpairedPhotos, bounds)].map((cells, index) => {
    const firstNumber = lastNumber + 1;
    lastNumber += cells.length;
    const range = cells.length === 1 ? `photo ${firstNumber}` : `photos ${firstNumber} to ${lastNumber}`;
    return {
      label: `${number} · ${range} of ${photos.length + afterPhotos.length}`,
      isComparison: index < pairs.length,
      cells,
      height: Math.max(...cells.map((cell) => cell.height)),
    };
  });
}

/** Returns `row` with its photos `pixels` lower, in proportion. */
export function shrinkPhotoRow(row: PhotoRow, pixels: number): PhotoRow {
  if (pixels === 0) return row;
  const height = row.height - pixels;
  return { ...row, height, cells: row.cells.map(({ photo, width }) => createCell(photo, { width, height })) };
}
