import fc from 'fast-check';

import { arrangePhotoRows, PHOTO_GAP } from './photoRows';
import type { ReportPhoto } from './reportModel';

const BOUNDS = { width: 686, height: 233 };

function buildPhoto(width: number, height: number): ReportPhoto {
  return { description: 'Photo', caption: null, image: { filePath: 'a.jpg', byteCount: 1, width, height } };
}

const edges = fc.integer({ min: 100, max: 800 });
const photoLists = fc.array(
  fc.tuple(edges, edges).map(([width, height]) => buildPhoto(width, height)),
  { maxLength: 14 },
);

test('every photo is placed once, in proportion, in a row that fits the page', () => {
  fc.assert(
    fc.property(photoLists, photoLists, (photos, afterPhotos) => {
      const rows = arrangePhotoRows({ number: '#1', photos, afterPhotos }, BOUNDS);
      const cells = rows.flatMap((row) => row.cells);
      expect(cells.length).toBe(photos.length + afterPhotos.length);
      expect(new Set(cells.map((cell) => cell.photo)).size).toBe(cells.length);
      for (const { width, height, photo } of cells) {
        const { width: sourceWidth = 0, height: sourceHeight = 0 } = photo.image ?? {};
        // Rounding moves each edge by less than one pixel.
        expect(Math.abs(width * sourceHeight - height * sourceWidth)).toBeLessThanOrEqual(
          Math.max(sourceWidth, sourceHeight),
        );
      }
      for (const row of rows) {
        expect(
          row.cells.reduce((total, cell) => total + cell.width + PHOTO_GAP, -PHOTO_GAP),
        ).toBeLessThanOrEqual(BOUNDS.width);
        expect(row.height).toBeLessThanOrEqual(BOUNDS.height);
      }
    }),
  );
});

test('before and after share a row, and the other photos follow', () => {
  const [first, second, third, after] = [400, 410, 420, 430].map((width) => buildPhoto(width, 800)) as [
    ReportPhoto,
    ReportPhoto,
    ReportPhoto,
    ReportPhoto,
  ];

  const rows = arrangePhotoRows(
    { number: '#7', photos: [first, second, third], afterPhotos: [after] },
    BOUNDS,
  );

  expect(rows.map((row) => row.cells.map((cell) => cell.photo))).toEqual([
    [first, after],
    [second, third],
  ]);
  expect(rows[1]?.label).toBe('#7 · photos 3 to 4 of 4');
});
