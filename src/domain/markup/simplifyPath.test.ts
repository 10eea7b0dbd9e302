import { decodePoints, encodePoints, getSegmentDistance } from './geometry';
import { SIMPLIFICATION_TOLERANCE, simplifyPath } from './simplifyPath';

const SHEET = { width: 1000, height: 750 };
const CLOSED_LOOP = encodePoints(
  Array.from({ length: 601 }, (_, index) => ({
    x: 500 + 200 * Math.cos((index * Math.PI) / 300),
    y: 375 + 200 * Math.sin((index * Math.PI) / 300),
  })),
  SHEET,
);

test('a closed loop keeps about a tenth of its points', () => {
  expect(simplifyPath(CLOSED_LOOP, SHEET).length).toBeLessThan(CLOSED_LOOP.length / 8);
});

test('every dropped point is within the tolerance of the result', () => {
  const path = decodePoints(simplifyPath(CLOSED_LOOP, SHEET), SHEET);
  const errors = decodePoints(CLOSED_LOOP, SHEET).map((point) =>
    Math.min(...path.map((start, index) => getSegmentDistance(point, start, path[index + 1] ?? start))),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(SIMPLIFICATION_TOLERANCE);
});

test('a stroke that doubles back keeps its turning point', () => {
  const points = [0.1, 0.5, 0.9, 0.5, 0.5, 0.5];
  expect(simplifyPath(points, SHEET)).toEqual(points);
});
