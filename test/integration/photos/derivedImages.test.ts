import sharp from 'sharp';

import { markupColors } from '../../../src/constants/theme';
import type { ImageVariant } from '../../../src/domain/derivedImages';
import type { AnnotatedPhoto, Shape } from '../../../src/domain/records';
import { createDrawingContext } from '../../../src/services/photos/drawing/DrawingContext';
import { measureShape } from '../../../src/services/photos/drawing/measureShape';
import { ensureDerivedImage } from '../../../src/services/photos/ensureDerivedImage';
import { capturePhotos } from '../../support/capturePhotos';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { readColorNames } from '../../support/imagePixels';
import {
  EXIF_ORIENTATIONS,
  generateSidewaysPhoto,
  PROBE_POINTS,
  RED_ARROW,
  UPRIGHT_COLORS,
} from '../../support/sidewaysPhoto';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderImage(photo: AnnotatedPhoto, variant: ImageVariant = 'report'): Promise<Uint8Array> {
  return context.fileStore.readBytes((await ensureDerivedImage(context, photo, variant)).filePath);
}

test.each(EXIF_ORIENTATIONS)(
  'sideways photo: orientation %i is upright, with its arrow in place',
  async (orientation) => {
    const photo = await capturePhotos(context, await generateSidewaysPhoto(orientation));
    for (const variant of ['thumbnail', 'report', 'high'] as const) {
      expect(await readColorNames(await renderImage(photo, variant), PROBE_POINTS)).toEqual(UPRIGHT_COLORS);
    }
  },
);

test.each([
  ['thumbnail', 360, 270],
  ['report', 800, 600],
  ['high', 1600, 1200],
  ['zoom', 2000, 1500],
] as const)('the %s variant of a 2000x1500 photo is %ix%i', async (variant, width, height) => {
  const photo = await capturePhotos(context, { width: 2000, height: 1500 });
  expect(await ensureDerivedImage(context, photo, variant)).toMatchObject({ width, height });
  expect(await sharp(await renderImage(photo, variant)).metadata()).toMatchObject({
    format: 'jpeg',
    width,
    height,
  });
});

test('changed markup gives a new file without the old shape', async () => {
  const photo = await capturePhotos(context, await generateSidewaysPhoto(1));
  await renderImage(photo);
  const image = await renderImage({ ...photo, shapes: [{ ...RED_ARROW, points: [0.2, 0.4, 0.8, 0.4] }] });
  expect(await readColorNames(image, PROBE_POINTS)).toEqual(['blue', 'green', 'gray', 'red']);
});

test('concurrent requests for the thumbnail and the report copy share one decode', async () => {
  const photo = await capturePhotos(context, {});
  const downscaleImage = jest.spyOn(context.graphics, 'downscaleImage');
  await Promise.all([renderImage(photo, 'thumbnail'), renderImage(photo), renderImage(photo)]);
  expect(downscaleImage).toHaveBeenCalledTimes(1);
});

test('a visible photo is rendered before waiting background work', async () => {
  const photos = [
    await capturePhotos(context, {}),
    await capturePhotos(context, {}),
    await capturePhotos(context, {}),
  ];
  const completionOrder: number[] = [];
  await Promise.all(
    photos.map(async (photo, index) => {
      await ensureDerivedImage(context, photo, 'report', {
        priority: index === 2 ? 'visible' : 'background',
      });
      completionOrder.push(index);
    }),
  );
  expect(completionOrder).toEqual([0, 2, 1]);
});

test('an aborted request decodes nothing', async () => {
  const photo = await capturePhotos(context, {});
  const downscaleImage = jest.spyOn(context.graphics, 'downscaleImage');
  await expect(ensureDerivedImage(context, photo, 'report', { signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );
  expect(downscaleImage).not.toHaveBeenCalled();
});

test('a missing original is reported even when a copy remains', async () => {
  const photo = await capturePhotos(context, {});
  await renderImage(photo);
  await context.fileStore.deletePath(photo.filePath);
  await expect(renderImage(photo)).rejects.toMatchObject({ code: 'photoMissing' });
});

test.each(['', 'not an image'])('an original that holds "%s" is unreadable', async (content) => {
  const photo = await capturePhotos(context, {});
  await context.fileStore.writeFile(photo.filePath, content);
  await expect(renderImage(photo)).rejects.toMatchObject({ code: 'photoUnreadable' });
});

test('a full disk leaves no partial image', async () => {
  const photo = await capturePhotos(context, {});
  context.disk.setFileWritesFailing(true);
  await expect(renderImage(photo)).rejects.toThrow('ENOSPC');
  expect(await context.fileStore.listDirectory('derived')).toEqual([]);
});

test.each([
  [markupColors.white, 'black'],
  [markupColors.red, 'white'],
])('a %s stroke has a %s outline', async (color, expected) => {
  const line: Shape = { type: 'path', points: [0, 0.5, 1, 0.5], color, strokeWidth: 0.04 };
  const photo = await capturePhotos(context, { width: 800, height: 800, shapes: [line] });
  expect(await readColorNames(await renderImage(photo), [{ x: 0.5, y: 0.527 }])).toEqual([expected]);
});

test.each([
  ['Leak', [1, 1], 4000, 3000],
  ['W'.repeat(200), [0, 0], 3000, 4000],
  ['Łukasz 漏水 تسرب 💧 '.repeat(10), [1, 0], 8000, 400],
])('the label "%s" stays inside the photo', async (text, points, width, height) => {
  const drawing = await createDrawingContext(context.graphics, { width, height });
  const { bounds } = measureShape(drawing, { ...RED_ARROW, type: 'label', points, text, strokeWidth: 0.03 });
  expect(Math.min(bounds.x, bounds.y)).toBeGreaterThan(0);
  expect(bounds.x + bounds.width).toBeLessThan(drawing.sheet.width);
  expect(bounds.y + bounds.height).toBeLessThan(drawing.sheet.height);
});

test('shapes with too few points or no text, as a backup may hold, are drawn without an error', async () => {
  const shapes = (['arrow', 'circle', 'path', 'label'] as const).map((type) => ({
    ...RED_ARROW,
    type,
    points: [],
  }));
  const photo = await capturePhotos(context, { shapes });
  expect(await readColorNames(await renderImage(photo), [{ x: 0.5, y: 0.5 }])).toEqual(['gray']);
});

test('a thumbnail averages stripes that are finer than its pixels', async () => {
  const size = { width: 800, height: 80 };
  const pixels = Uint8Array.from({ length: size.width * size.height }, (_, index) => (index % 2) * 255);
  const bytes = await sharp(pixels, { raw: { ...size, channels: 1 } })
    .jpeg({ quality: 100 })
    .toBuffer();
  const thumbnail = await renderImage(await capturePhotos(context, { bytes, ...size }), 'thumbnail');
  // Without mipmaps the moiré has a standard deviation of about 73.
  expect((await sharp(thumbnail).stats()).channels[0]?.stdev).toBeLessThan(35);
});
