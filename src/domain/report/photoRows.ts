/** Arranges a finding's photos for both formats. Sizes are CSS pixels (1/96 inch), and nothing is cropped. */
import type { ReportFinding, ReportPhoto } from './reportModel';

export interface Size {
  width: number;
  height: number;
}

export interface PhotoCell extends Size {
  photo: ReportPhoto;
}

export interface PhotoRow {
  /** A comparison has two columns, before and after, and either can be empty. */
  isComparison: boolean;
  cells: (PhotoCell | null)[];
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

function createRow(cells: (PhotoCell | null)[], isComparison: boolean): PhotoRow {
  return { isComparison, cells, height: Math.max(...cells.map((cell) => cell?.height ?? 0)) };
}

/** Returns the height at which `photos` fill `width` exactly. */
function getJustifiedHeight(photos: readonly ReportPhoto[], width: number): number {
  const sizes = photos.map((photo) => photo.image ?? MISSING_PHOTO_SIZE);
  const totalAspectRatio = sizes.reduce((total, size) => total + size.width / size.height, 0);
  return (width - PHOTO_GAP * (photos.length - 1)) / totalAspectRatio;
}

function arrangeJustifiedRows(photos: readonly ReportPhoto[], bounds: Size): PhotoRow[] {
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
    return createRow(
      group.map((photo) => createCell(photo, { width: bounds.width, height })),
      false,
    );
  });
}

/** `bounds` is the width of the text column and the greatest height of a row. */
export function arrangePhotoRows({ photos, afterPhotos }: ReportFinding, bounds: Size): PhotoRow[] {
  if (afterPhotos.length === 0) return arrangeJustifiedRows(photos, bounds);
  const columnBounds = { width: (bounds.width - PHOTO_GAP) / 2, height: bounds.height };
  return Array.from({ length: Math.max(photos.length, afterPhotos.length) }, (_, index) =>
    createRow(
      [photos[index], afterPhotos[index]].map((photo) => (photo ? createCell(photo, columnBounds) : null)),
      true,
    ),
  );
}
