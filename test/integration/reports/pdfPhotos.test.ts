import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { createPdfJoiner } from '../../../src/services/report/pdf/PdfJoiner';
import {
  createPhotoPlaceholder,
  PlaceholderMissingError,
} from '../../../src/services/report/pdf/photoPlaceholder';
import { createReportTask } from '../../../src/services/report/ReportTask';
import { readPdfImages, readPdfPages } from '../../support/readPdf';
import { generateReportFile, insertFinding } from '../../support/reportFixtures';
import { createProContext } from './support';

const PHOTO_SIZES = [
  { width: 120, height: 90 },
  { width: 90, height: 121 },
];

function createPlainImage(width: number, height: number): sharp.Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

test('photos reach the file without passing through the printer', async () => {
  const context = await createProContext();
  await insertFinding(context, 1, { photos: PHOTO_SIZES });

  const images = await readPdfImages(await generateReportFile(context));

  expect(images.flat()).toMatchObject(PHOTO_SIZES);
  expect(context.printer.requests).toHaveLength(1);
  expect(context.printer.requests[0]?.html).not.toContain('image/jpeg');
});

test('photos are inlined when the printer does not keep a placeholder', async () => {
  const context = await createProContext();
  await insertFinding(context, 1, { photos: PHOTO_SIZES });
  const resampled = `data:image/png;base64,${(await createPlainImage(64, 64).png().toBuffer()).toString('base64')}`;
  const { printHtml } = context.printer;
  context.printer.printHtml = (request) =>
    printHtml({ ...request, html: request.html.replace(createPhotoPlaceholder(1), resampled) });

  const images = await readPdfImages(await generateReportFile(context));

  expect(images.flat()).toMatchObject(PHOTO_SIZES);
  expect(context.takeLoggedErrors()).toEqual([expect.any(PlaceholderMissingError)]);
});

test('joins a part with object streams, whose pages share a form that holds the placeholder', async () => {
  const { fileStore, documentDirectory } = await createProContext();
  const inner = await PDFDocument.create();
  // The placeholder of index 0 is 2 by 14 pixels.
  const placeholder = await inner.embedPng(new Uint8Array(await createPlainImage(2, 14).png().toBuffer()));
  inner.addPage().drawImage(placeholder);
  const part = await PDFDocument.create();
  const [form] = await part.embedPdf(await inner.save());
  if (!form) throw new Error('embedPdf returned no page');
  part.addPage().drawPage(form);
  part.addPage().drawPage(form);
  await fileStore.writeFile('part.pdf', await part.save({ useObjectStreams: true }));
  const jpeg = await createPlainImage(40, 30).jpeg().toBuffer();
  await fileStore.writeFile('photo.jpg', new Uint8Array(jpeg));

  const joiner = createPdfJoiner(fileStore, 'joined.pdf');
  const task = createReportTask(undefined);
  await joiner.appendPart('part.pdf', await joiner.appendPhotos(['photo.jpg'], task), task);
  await joiner.finish({ title: 'Roof', author: null, createdAt: 0 });

  const joinedPath = join(documentDirectory, 'joined.pdf');
  expect(await readPdfPages(joinedPath)).toEqual(['Snagwren 1 / 2', 'Snagwren 2 / 2']);
  expect(await readPdfImages(joinedPath)).toMatchObject([[{ width: 40 }], [{ width: 40 }]]);
  expect((await readFile(joinedPath)).includes(jpeg)).toBe(true);
});
