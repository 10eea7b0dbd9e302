/**
 * Plane geometry for markup. Every function is a worklet, because gestures call them on the UI runtime. A
 * worklet captures its callees when its definition runs, so each is defined before its first use.
 */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Markup is laid out on a sheet with this long edge and then scaled, so it looks the same at any resolution. */
export const SHEET_LONG_EDGE = 1000;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(maximum, value));
}

export function getSheetSize(photoSize: Size): Size {
  'worklet';
  const scale = SHEET_LONG_EDGE / Math.max(photoSize.width, photoSize.height);
  return { width: photoSize.width * scale, height: photoSize.height * scale };
}

/** Converts a shape's flat fractions to points on the sheet. */
export function decodePoints(fractions: readonly number[], sheet: Size): Point[] {
  'worklet';
  const points: Point[] = [];
  for (let index = 0; index + 1 < fractions.length; index += 2) {
    points.push({
      x: (fractions[index] ?? 0) * sheet.width,
      y: (fractions[index + 1] ?? 0) * sheet.height,
    });
  }
  return points;
}

/** Converts points on the sheet to flat fractions from 0 to 1, with four decimals. */
export function encodePoints(points: readonly Point[], sheet: Size): number[] {
  'worklet';
  return points
    .flatMap((point) => [point.x / sheet.width, point.y / sheet.height])
    .map((fraction) => Math.round(clampNumber(fraction, 0, 1) * 10_000) / 10_000);
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getSegmentDistance(point: Point, start: Point, end: Point): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = projection === 0 ? 0 : clampNumber(projection / (deltaX ** 2 + deltaY ** 2), 0, 1);
  return getDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

export function getBoundingRect(points: readonly Point[]): Rect {
  'worklet';
  const x = points.reduce((minimum, point) => Math.min(minimum, point.x), Infinity);
  const y = points.reduce((minimum, point) => Math.min(minimum, point.y), Infinity);
  const right = points.reduce((maximum, point) => Math.max(maximum, point.x), -Infinity);
  const bottom = points.reduce((maximum, point) => Math.max(maximum, point.y), -Infinity);
  return { x, y, width: right - x, height: bottom - y };
}

export function getRectCenter(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}
