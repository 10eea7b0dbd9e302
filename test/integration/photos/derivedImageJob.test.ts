import { getDraft } from '../../../src/db/queries/drafts';
import { getDerivedImageFile, STORED_VARIANTS } from '../../../src/domain/derivedImages';
import type { AnnotatedPhoto } from '../../../src/domain/records';
import { removeDraftPhoto } from '../../../src/services/capture/editDraft';
import { removePhoto } from '../../../src/services/findings/removePhoto';
import { createDerivedImageJob } from '../../../src/services/photos/derivedImageJob';
import { ensureDerivedImage } from '../../../src/services/photos/ensureDerivedImage';
import { notifyMediaArrival } from '../../../src/services/photos/mediaArrivals';
import { saveMarkup } from '../../../src/services/photos/saveMarkup';
import { captureFinding, fillDraft } from '../../support/captureFinding';
import { capturePhotos } from '../../support/capturePhotos';
import { createTestContext, relaunchTestContext, type TestContext } from '../../support/createTestContext';
import { runJob } from '../../support/runJob';
import { RED_ARROW } from '../../support/sidewaysPhoto';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const runImageJob = (): Promise<void> => runJob(createDerivedImageJob(context));

async function listDerivedPaths(): Promise<string[]> {
  return (await context.fileStore.listDirectory('derived')).map((name) => `derived/${name}`).sort();
}

function getExpectedPaths(photo: AnnotatedPhoto): string[] {
  return STORED_VARIANTS.map((variant) => getDerivedImageFile(photo, variant).filePath).sort();
}

test('renders what was outstanding when the process was killed, across batches', async () => {
  await captureFinding(context, { photos: 20 });
  await captureFinding(context, { photos: 1 });
  context = await relaunchTestContext(context);
  await runImageJob();
  expect(await listDerivedPaths()).toHaveLength(42);
});

test('touches no file when nothing is outstanding', async () => {
  await capturePhotos(context, { shapes: [RED_ARROW] }, {});
  await runImageJob();
  const spies = (['getFileSize', 'listDirectory', 'deletePath'] as const).map((method) =>
    jest.spyOn(context.fileStore, method),
  );
  await runImageJob();
  for (const spy of spies) expect(spy).not.toHaveBeenCalled();
});

test('replaces the images after a change of markup', async () => {
  const photo = await capturePhotos(context, {});
  await runImageJob();
  await saveMarkup(context, photo.id, [RED_ARROW]);
  await runImageJob();
  expect(await listDerivedPaths()).toEqual(getExpectedPaths({ ...photo, shapes: [RED_ARROW] }));
});

test('deletes the images of a removed photo', async () => {
  const photo = await capturePhotos(context, {});
  await runImageJob();
  await removePhoto(context, photo.id);
  await runImageJob();
  expect(await listDerivedPaths()).toEqual([]);
});

test('keeps the images of a draft photo until it is removed', async () => {
  await fillDraft(context, { photos: 1 });
  const [photo] = (await context.database.read(getDraft)).photos as [AnnotatedPhoto];
  await ensureDerivedImage(context, photo, 'thumbnail');
  await runImageJob();
  expect(await listDerivedPaths()).toEqual(getExpectedPaths(photo));
  await removeDraftPhoto(context, photo.id);
  await runImageJob();
  expect(await listDerivedPaths()).toEqual([]);
});

test('a corrupt photo does not hold up the others', async () => {
  const photo = await capturePhotos(context, {});
  await capturePhotos(context, { bytes: new Uint8Array([1, 2, 3]) });
  await runImageJob();
  expect(await listDerivedPaths()).toEqual(getExpectedPaths(photo));
});

test('renders a photo whose original arrives after its record', async () => {
  const photo = await capturePhotos(context, {});
  const job = createDerivedImageJob(context);
  const scheduleRun = jest.fn();
  job.subscribe?.(scheduleRun);
  await context.fileStore.moveFile(photo.filePath, 'temporary/download');
  await runJob(job);

  await context.fileStore.moveFile('temporary/download', photo.filePath);
  notifyMediaArrival(context, photo.filePath);
  expect(scheduleRun).toHaveBeenCalledTimes(1);
  await runJob(job);
  expect(await listDerivedPaths()).toEqual(getExpectedPaths(photo));
});

test('does not try a missing original again after a later capture', async () => {
  const missingPhoto = await capturePhotos(context, {});
  await context.fileStore.deletePath(missingPhoto.filePath);
  await runImageJob();
  await capturePhotos(context, {});
  const getFileSize = jest.spyOn(context.fileStore, 'getFileSize');
  await runImageJob();
  expect(getFileSize).not.toHaveBeenCalledWith(missingPhoto.filePath);
});

test('renders markup that is saved while its photo is rendering', async () => {
  const photo = await capturePhotos(context, {});
  const downscaleImage = context.graphics.downscaleImage.bind(context.graphics);
  jest.spyOn(context.graphics, 'downscaleImage').mockImplementationOnce(async (request) => {
    await saveMarkup(context, photo.id, [RED_ARROW]);
    return downscaleImage(request);
  });
  await runImageJob();
  await runImageJob();
  expect(await listDerivedPaths()).toEqual(getExpectedPaths({ ...photo, shapes: [RED_ARROW] }));
});

test('deletes images that a report rendered from replaced markup', async () => {
  const photo = await capturePhotos(context, {});
  await runImageJob();
  await ensureDerivedImage(context, { ...photo, shapes: [RED_ARROW] }, 'report');
  await runImageJob();
  expect(await listDerivedPaths()).toEqual(getExpectedPaths(photo));
});

test('renders on the next run what a full disk prevented', async () => {
  const photo = await capturePhotos(context, {});
  context.disk.setFileWritesFailing(true);
  await expect(runImageJob()).rejects.toThrow();
  context.disk.setFileWritesFailing(false);
  await runImageJob();
  expect(await listDerivedPaths()).toEqual(getExpectedPaths(photo));
});
