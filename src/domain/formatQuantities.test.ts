import { formatCount, formatDuration, formatFileSize } from './formatQuantities';

test.each([
  [1, '1 finding'],
  [0, '0 findings'],
  [10_000, '10,000 findings'],
])('formatCount(%d) is "%s"', (count, expected) => {
  expect(formatCount(count, 'finding')).toBe(expected);
});

test.each([
  [8.2, '0:08'],
  [59.7, '1:00'],
  [600, '10:00'],
])('formatDuration(%d) is "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [120, '1 KB'],
  [999_800, '1 MB'],
  [4_240_000, '4.2 MB'],
  [17_600_000, '18 MB'],
  [1_300_000_000, '1.3 GB'],
])('formatFileSize(%d) is "%s"', (bytes, expected) => {
  expect(formatFileSize(bytes)).toBe(expected);
});
