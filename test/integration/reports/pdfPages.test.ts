import { putRecords } from '../../../src/db/queries/records';
import { readPdfImages, readPdfPages } from '../../support/readPdf';
import { buildFinding, generateReportFile, insertFinding } from '../../support/reportFixtures';
import { createProContext } from './support';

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
  const findings = Array.from({ length: 500 }, (_, index) => buildFinding(context, index + 1));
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
