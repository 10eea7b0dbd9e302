import { millisecondsInDay as DAY } from 'date-fns/constants';

import { formatBackupAge, isBackupDue } from './backupStatus';

const NOW = Date.parse('2026-10-13T09:00:00Z');

test.each([
  ['no findings', null, null, NOW, false],
  ['no backup and 14 days of work', null, NOW - 14 * DAY, NOW, false],
  ['no backup and older work', null, NOW - 15 * DAY, NOW - 15 * DAY, true],
  ['an old backup and no work since', NOW - 90 * DAY, 0, NOW - 91 * DAY, false],
  ['work 14 days newer than the backup', NOW - 14 * DAY, 0, NOW, false],
  ['work more than 14 days newer than the backup', NOW - 14 * DAY - 1, 0, NOW, true],
])('isBackupDue with %s', (_, lastBackupAt, firstWorkAt, lastWorkAt, expected) => {
  expect(isBackupDue({ lastBackupAt, firstWorkAt, lastWorkAt }, NOW)).toBe(expected);
});

test.each([
  [null, 'Never'],
  [NOW + DAY, 'Today'],
  [NOW - DAY / 2, 'Yesterday'],
  [NOW - 3 * DAY, '3 days ago'],
])('formatBackupAge(%p) is %j', (lastBackupAt, expected) => {
  expect(formatBackupAge(lastBackupAt, NOW)).toBe(expected);
});
