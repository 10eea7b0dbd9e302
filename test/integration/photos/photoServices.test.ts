import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { ALL_TABLE_NAMES } from '../../../src/db/Database';
import { getRecords, updateRecords } from '../../../src/db/queries/records';
import { AUTOMATIC_WRITE } from '../../../src/domain/updatedAt';
import { removePhoto } from '../../../src/services/findings/removePhoto';
import { saveMarkup } from '../../../src/services/photos/saveMarkup';
import { sharePhoto } from '../../../src/services/photos/sharePhoto';
import { captureFinding } from '../../support/captureFinding';
import { capturePhotos } from '../../support/capturePhotos';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { readColorNames } from '../../support/imagePixels';
import { generateSidewaysPhoto, PROBE_POINTS, RED_ARROW, UPRIGHT_COLORS } from '../../support/sidewaysPhoto';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('saveMarkup', () => {
  test('writes only the annotation', async () => {
    const photo = await capturePhotos(context, {});
    const writtenTables: string[] = [];
    context.database.subscribe(ALL_TABLE_NAMES, (tables) => writtenTables.push(...tables));
    await saveMarkup(context, photo.id, [RED_ARROW]);
    expect(writtenTables).toEqual(['annotations']);
  });

  test('advances updatedAt when the clock has been set back', async () => {
    const photo = await capturePhotos(context, {});
    const firstSaveTime = context.clock.getTime();
    await saveMarkup(context, photo.id, [RED_ARROW]);
    context.clock.setTime(firstSaveTime - 60_000);
    await saveMarkup(context, photo.id, []);
    const records = await context.database.read((connection) =>
      getRecords(connection, 'annotation', [photo.id]),
    );
    expect(records).toMatchObject([{ shapes: [], updatedAt: firstSaveTime + 1 }]);
  });

  test('refuses a removed photo', async () => {
    const photo = await capturePhotos(context, {});
    await removePhoto(context, photo.id);
    await expect(saveMarkup(context, photo.id, [RED_ARROW])).rejects.toMatchObject({ code: 'recordDeleted' });
  });
});

describe('sharePhoto', () => {
  test('shares an upright copy with the markup and without the original’s location', async () => {
    const original = await generateSidewaysPhoto(6);
    const photo = await capturePhotos(context, original);
    await sharePhoto(context, { findingId: photo.findingId, photo, photoNumber: 1 });

    const image = await readFile(fileURLToPath(context.shareSheet.requests[0]?.uri ?? ''));
    expect(await readColorNames(image, PROBE_POINTS)).toEqual(UPRIGHT_COLORS);
    expect((await sharp(original.bytes).metadata()).exif).toBeDefined();
    expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  test('unsafe file name: a shared photo is named after its visit and finding', async () => {
    const { visitId } = await captureFinding(context, { text: 'First' });
    await context.database.write((connection) =>
      updateRecords(connection, 'visit', [visitId], { name: 'Plot 3/4: "A" 50% ..' }, AUTOMATIC_WRITE),
    );
    const photo = await capturePhotos(context, {});
    await sharePhoto(context, { findingId: photo.findingId, photo, photoNumber: 3 });
    expect(context.shareSheet.requests).toMatchObject([
      { fileName: 'Plot 3-4 A 50 - Finding 2 photo 3.jpg' },
    ]);
  });
});
