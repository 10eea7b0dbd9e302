import { putRecords } from '../../../src/db/queries/records';
import { readPdfImages, readPdfPages } from '../../support/readPdf';
import { buildFinding, generateReportFile, insertFinding } from '../../support/reportFixtures';
import { createProContext, DOCUMENT_FORMATS, generateText } from './support';

const FOOTER = / ?Snagwren \d+ \/ \d+$/;

function createPortraits(count: number, firstHeight: number): { width: number; height: number }[] {
  return Array.from({ length: count }, (_, index) => ({ width: 90, height: firstHeight + index }));
}

test.each(['a4', 'letter'] as const)(
  'broken pages: no cut photo, lost text, stranded heading or blank page on %s',
  async (paperSize) => {
    const context = await createProContext();
    const words = Array.from({ length: 2200 }, (_, index) => `word${index}`);
    // Notes of growing length move the portrait photos and the section bars through every position on a page.
    for (let index = 0; index < 9; index += 1) {
      const fields = {
        text: `Portrait${'\nline'.repeat(index)}`,
        priority: index < 3 ? 'critical' : 'normal',
      } as const;
      await insertFinding(context, index + 1, { ...fields, photos: createPortraits(1, 120 + index) });
    }
    await insertFinding(context, 10, { photos: createPortraits(12, 130) });
    await insertFinding(context, 11, { text: `Long note\n${words.join(' ')}`, statusId: 'Done' });

    const path = await generateReportFile(context, { paperSize });

    const pages = (await readPdfPages(path)).map((page) => page.replace(FOOTER, ''));
    // A photo that a page break cuts is drawn on both pages.
    const photoHeights = (await readPdfImages(path)).flat().map(({ height }) => height);
    expect(photoHeights).toEqual(
      [...createPortraits(9, 120), ...createPortraits(12, 130)].map(({ height }) => height),
    );
    expect(
      pages
        .slice(1)
        .join(' ')
        .match(/word\d+/g),
    ).toEqual(words);
    for (const page of pages) {
      expect(page).not.toBe('');
      expect(page).not.toMatch(/(items \d+|work \d+|follow-up \d+|Captured [^#]{0,14}\d:\d\d)$/);
    }
  },
);

test('parts are joined with continuous page numbers and no short page at a join', async () => {
  const context = await createProContext();
  const findings = Array.from({ length: 700 }, (_, index) => buildFinding(context, index + 1));
  await context.database.write((connection) => putRecords(connection, 'finding', findings));

  const pages = await readPdfPages(await generateReportFile(context, { sections: ['open'] }));

  expect(context.printer.requests.length).toBeGreaterThan(1);
  expect(pages.map((page) => FOOTER.exec(page)?.[0].trim())).toEqual(
    pages.map((_, index) => `Snagwren ${index + 1} / ${pages.length}`),
  );
  const findingCounts = pages
    .map((page) => page.match(/Captured/g)?.length ?? 0)
    .filter((count) => count > 0);
  expect(findingCounts.reduce((total, count) => total + count)).toBe(findings.length);
  expect(new Set(findingCounts.slice(1, -1)).size).toBe(1);
});

test('each page of the overview starts with its header, and is filled', async () => {
  const context = await createProContext();
  const findings = Array.from({ length: 90 }, (_, index) =>
    buildFinding(context, index + 1, {
      text: 'Window sill marked by mortar. '.repeat(1 + (index % 4)).trim(),
    }),
  );
  await context.database.write((connection) => putRecords(connection, 'finding', findings));

  const pages = await readPdfPages(await generateReportFile(context, { sections: ['open'] }));

  const overviewPages = pages.slice(
    1,
    pages.findIndex((page) => page.includes('Captured')),
  );
  expect(overviewPages.length).toBeGreaterThan(2);
  for (const page of overviewPages) {
    expect(page).toMatch(/^No\. Finding Status/);
    expect(page.match(/#\d+/g)?.length).toBeGreaterThan(18);
  }
});

test.each(DOCUMENT_FORMATS)('the %s overview has no column that is empty in every row', async (format) => {
  const context = await createProContext();
  await insertFinding(context, 1, { ownerId: 'Plumber' });
  await insertFinding(context, 2);

  expect(await generateText(context, { format })).toMatch(/No\.\s*Finding\s*Owner\s*Status/);
});

test('photos shrink so that a third finding fits, and closing empty sections get no page of their own', async () => {
  const context = await createProContext();
  for (let index = 0; index < 6; index += 1) {
    await insertFinding(context, index + 1, { text: 'Title\none\ntwo', photos: createPortraits(1, 120) });
  }

  const pages = await readPdfPages(await generateReportFile(context, { sections: ['open', 'followUp'] }));

  expect(pages[1]?.match(/Captured/g)).toHaveLength(3);
  expect(pages.at(-1)).toMatch(/Captured.*Recommended follow-up 0 None/);
});
