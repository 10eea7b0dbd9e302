import type { Photo } from './records';
import { validateRecord } from './recordSchemas';
import { createBareTombstone, isBareTombstone } from './tombstones';

const SYNCED = { id: 'a1', updatedAt: 1, deletedAt: null };
const PHOTO: Photo = {
  ...SYNCED,
  findingId: 'f1',
  reinspectionResultId: null,
  filePath: 'media/photos/a1.jpg',
  width: 4,
  height: 3,
  order: 0,
  createdAt: 1,
};

test('a valid record loses its unknown fields', () => {
  expect(validateRecord('photo', { ...PHOTO, trashedAt: 5 })).toEqual({ isValid: true, record: PHOTO });
});

test.each([
  '',
  '/media/photos/a.jpg',
  'media/photos/..',
  'media/photos/../../SQLite/snagwren.db',
  'media/photos/a/b.jpg',
  'media/photos/a.jpg\n',
  'media/photos/%2e%2e',
  'media\\photos\\a.jpg',
  'reports/a.pdf',
])('filePath %j is refused', (filePath) => {
  expect(validateRecord('photo', { ...PHOTO, filePath }).isValid).toBe(false);
});

test.each([
  { id: '../a' },
  { width: 0 },
  { width: 1.5 },
  { updatedAt: 9e15 },
  { order: NaN },
  { order: 2 ** 53 },
  { height: Infinity },
  { deletedAt: undefined },
])('a photo with %p is refused', (changes) => {
  expect(validateRecord('photo', { ...PHOTO, ...changes }).isValid).toBe(false);
});

test.each([
  { color: 'red' },
  { points: [0.5] },
  { points: [0, Infinity] },
  { strokeWidth: Infinity },
  { type: 'star' },
])('a shape with %p is refused', (changes) => {
  const shape = { type: 'arrow', points: [0, 0, 1, 1], color: '#F02B2B', strokeWidth: 0.01 };
  const validateShape = (value: object): boolean =>
    validateRecord('annotation', { ...SYNCED, photoId: 'a1', shapes: [value] }).isValid;

  expect([validateShape(shape), validateShape({ ...shape, ...changes })]).toEqual([true, false]);
});

test('a bare tombstone is valid and recognised', () => {
  const tombstone = createBareTombstone('photo', PHOTO, 7);

  expect(validateRecord('photo', tombstone).isValid).toBe(true);
  expect(isBareTombstone('photo', tombstone)).toBe(true);
});

test('a deleted record with content is not a bare tombstone', () => {
  expect(isBareTombstone('photo', { ...PHOTO, deletedAt: 7 })).toBe(false);
});
