import { decodePoints, encodePoints, getSegmentDistance, type Size } from './geometry';

/** In sheet units: a tenth of the default stroke width, and less than one pixel of a report's copy. */
export const SIMPLIFICATION_TOLERANCE = 0.9;

/** Drops the points of a freehand path that do not change its look (Ramer-Douglas-Peucker). */
export function simplifyPath(fractions: readonly number[], sheet: Size): number[] {
  const points = decodePoints(fractions, sheet);
  const keptIndexes = new Set([0, points.length - 1]);
  const ranges: [number, number][] = [[0, points.length - 1]];
  for (let range = ranges.pop(); range !== undefined; range = ranges.pop()) {
    const [firstIndex, lastIndex] = range;
    const start = points[firstIndex];
    const end = points[lastIndex];
    if (start === undefined || end === undefined) continue;
    const distances = points
      .slice(firstIndex, lastIndex)
      .map((point) => getSegmentDistance(point, start, end));
    const maxDistance = distances.reduce((maximum, distance) => Math.max(maximum, distance), 0);
    if (maxDistance <= SIMPLIFICATION_TOLERANCE) continue;
    const splitIndex = firstIndex + distances.indexOf(maxDistance);
    keptIndexes.add(splitIndex);
    ranges.push([firstIndex, splitIndex], [splitIndex, lastIndex]);
  }
  return encodePoints(
    points.filter((_, index) => keptIndexes.has(index)),
    sheet,
  );
}
