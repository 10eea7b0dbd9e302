import { LIMITS } from '../../constants/limits';
import { inspectEntries } from './archiveLayout';

const MANIFEST = { path: 'manifest.json', size: 10 };

test('locates a backup inside added directories', () => {
  const entries = [
    { path: 'a/b/manifest.json', size: 10 },
    { path: 'a/b/records.json', size: 200 },
    { path: '__MACOSX/a/b/manifest.json', size: 3 },
  ];

  expect(inspectEntries(entries)).toEqual({ rootPrefix: 'a/b/', dumpBytes: 200, extractedBytes: 213 });
});

test.each(['/a', '../a', 'a/../../b', 'a\\..\\b', 'C:a', 'a/..'])('refuses the entry %j', (path) => {
  expect(() => inspectEntries([MANIFEST, { path, size: 1 }])).toThrow('leaves the output directory');
});

test('refuses two backups in one archive', () => {
  expect(() => inspectEntries([MANIFEST, { path: 'old/manifest.json', size: 1 }])).toThrow('exactly one');
});

test('refuses more entries than the limit', () => {
  expect(() => inspectEntries(Array<typeof MANIFEST>(LIMITS.backupEntries + 1).fill(MANIFEST))).toThrow(
    'Entry count',
  );
});

test('refuses a dump over the limit', () => {
  expect(() =>
    inspectEntries([MANIFEST, { path: 'records.json', size: LIMITS.backupDumpBytes + 1 }]),
  ).toThrow('JSON size');
});
