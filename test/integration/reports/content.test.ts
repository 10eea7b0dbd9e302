import sharp from 'sharp';

import { putRecords } from '../../../src/db/queries/records';
import { chooseLogo, saveSignature, setProfileText } from '../../../src/services/report/reportProfile';
import { captureFinding } from '../../support/captureFinding';
import { readPdfImages } from '../../support/readPdf';
import { readWord } from '../../support/readWord';
import { buildFinding, generateReportFile, insertFinding, VISIT_ID } from '../../support/reportFixtures';
import { createProContext, DAY_MS, DOCUMENT_FORMATS, generateText } from './support';

test.each(DOCUMENT_FORMATS)(
  'missing from the report: a finding with no status is under Open items in %s',
  async (format) => {
    const context = await createProContext();
    await insertFinding(context, 1, { text: 'Loose tile', statusId: null });

    expect(await generateText(context, { format })).toMatch(
      /Critical items 0 None Open items 1 #1 Loose tile No status .*Completed work 0 None/,
    );
  },
);

test('a finding in several sections prints in full once', async () => {
  const context = await createProContext();
  await insertFinding(context, 1, {
    priority: 'critical',
    dueAt: context.clock.getTime() + DAY_MS,
    photos: [{}],
  });

  const { text, images } = await readWord(await generateReportFile(context, { format: 'docx' }));

  expect(text).toContain('Open items 1 #1 Note 1 Photos under Critical items');
  expect(text).toContain('Recommended follow-up 1 #1 Note 1 Photos under Critical items');
  expect(images).toHaveLength(1);
});

test('findings are headings in the order of their area, then their number', async () => {
  const context = await createProContext();
  for (const [index, areaId] of [null, 'Roof', 'Kitchen', 'Roof'].entries()) {
    await insertFinding(context, index + 1, { areaId });
  }

  const { html } = await readWord(await generateReportFile(context, { format: 'docx' }));

  expect([...html.matchAll(/<h2>\s#(\d)/g)].map(([, number]) => number)).toEqual(['3', '2', '4', '1']);
});

test('the first page covers only the chosen sections', async () => {
  const context = await createProContext();
  await insertFinding(context, 1, { text: 'Still open' });
  await insertFinding(context, 2, { statusId: 'Done' });

  const text = await generateText(context, { sections: ['completed'] });

  expect(text).toContain('1 Completed work');
  expect(text).not.toMatch(/Still open|Open items/);
});

test("a contractor's report leaves out the client's summary and other owners", async () => {
  const context = await createProContext({ summary: 'Withhold payment' });
  await insertFinding(context, 1, { ownerId: 'Plumber' });
  await insertFinding(context, 2, { ownerId: 'Joiner' });

  expect(await generateText(context)).toContain('Summary Withhold payment');
  expect(await generateText(context, { ownerIds: ['Plumber'] })).not.toMatch(/Withhold|Note 2/);
});

test('a voice note without a transcript says so', async () => {
  const context = await createProContext();
  await captureFinding(context, { visitId: VISIT_ID, text: 'Damp', voiceNoteSeconds: 5 });

  expect(await generateText(context)).toContain('Voice note not transcribed');
});

test('empty report details leave no label behind', async () => {
  expect(await generateText(await createProContext())).not.toMatch(/Prepared|Summary|Signed|at a glance/);
});

test('the company, logo and signature are printed in both formats', async () => {
  const context = await createProContext();
  await setProfileText(context, 'companyName', 'Alder Surveys');
  context.photoLibrary.setSelection(1);
  await chooseLogo(context);
  await saveSignature(context, [
    [
      { x: 0, y: 0 },
      { x: 90, y: 30 },
    ],
    [{ x: 40, y: 5 }],
  ]);

  const word = await readWord(await generateReportFile(context, { format: 'docx' }));

  expect(word.text).toMatch(/^Alder Surveys .* Signed Alder Surveys 13 October 2026$/);
  expect(word.images).toHaveLength(2);
  expect((await readPdfImages(await generateReportFile(context))).flat()).toHaveLength(2);
});

test('a Word report that is packed in many batches keeps every finding and its own photo', async () => {
  const context = await createProContext();
  const widths = Array.from({ length: 30 }, (_, index) => 100 + index);
  for (const [index, width] of widths.entries())
    await insertFinding(context, index + 1, { photos: [{ width }] });
  const textFindings = widths.map((_, index) => buildFinding(context, index + 31));
  await context.database.write((connection) => putRecords(connection, 'finding', textFindings));

  const { html, images } = await readWord(await generateReportFile(context, { format: 'docx' }));

  expect(html.match(/<h2>/g)).toHaveLength(60);
  const metadata = await Promise.all(images.map((image) => sharp(image).metadata()));
  expect(metadata.map(({ width }) => width)).toEqual(widths);
});

test('High quality holds 1600 px photos, and Email size 800 px', async () => {
  const context = await createProContext();
  await insertFinding(context, 1, { photos: [{ width: 2000, height: 1000 }] });

  for (const [photoQuality, width] of [
    ['email', 800],
    ['high', 1600],
  ] as const) {
    const { images } = await readWord(await generateReportFile(context, { format: 'docx', photoQuality }));
    expect(await sharp(images[0]).metadata()).toMatchObject({ width, height: width / 2 });
  }
});
