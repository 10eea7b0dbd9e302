import { formatDateRange, getDateRangePresets } from './dateRanges';
import { getDefaultPaperSize } from './reportRequest';

test.each([
  ['GB', 'a4'],
  ['US', 'letter'],
  ['CA', 'letter'],
  [null, 'a4'],
])('the paper in region %s is %s', (regionCode, paperSize) => {
  expect(getDefaultPaperSize(regionCode)).toBe(paperSize);
});

test('presets count calendar days, also across a clock change', () => {
  const presets = getDateRangePresets(new Date(2026, 2, 31, 0, 30).getTime());

  expect(
    presets.map(
      ({ label, range }) =>
        `${label}: ${formatDateRange(range, { regionCode: 'GB', uses24HourClock: true })}`,
    ),
  ).toEqual([
    'Today: 31 March 2026',
    'Last 7 days: 25 March 2026 to 31 March 2026',
    'Last 30 days: 2 March 2026 to 31 March 2026',
    'This month: 1 March 2026 to 31 March 2026',
    'Last month: 1 February 2026 to 28 February 2026',
    'This year: 1 January 2026 to 31 March 2026',
  ]);
});
