import { formatRelativeDateTime, formatShortDate } from './formatDates';

const BRITISH = { regionCode: 'GB', uses24HourClock: true };
const AMERICAN = { regionCode: 'US', uses24HourClock: false };
const NOW = Date.parse('2026-07-15T12:00:00+01:00');

test('wrong day: 00:30 summer time is shown on its local day', () => {
  expect(formatRelativeDateTime(Date.parse('2026-07-14T23:30:00Z'), NOW, BRITISH)).toBe('Today, 00:30');
});

test('a date in another year shows its year', () => {
  expect(formatShortDate(Date.parse('2025-12-18T12:00:00Z'), NOW, BRITISH)).toBe('18 Dec 2025');
});

test('an American phone shows the month first and a 12-hour time', () => {
  expect(formatRelativeDateTime(Date.parse('2026-07-08T15:05:00+01:00'), NOW, AMERICAN)).toBe(
    'Jul 8, 3:05 PM',
  );
});
