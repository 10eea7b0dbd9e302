import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import { putRecords } from '../../../src/db/queries/records';
import { createDateRange } from '../../../src/domain/report/dateRanges';
import { generateReport } from '../../../src/services/report/generateReport';
import { setProfileText } from '../../../src/services/report/reportProfile';
import { buildListItem } from '../../support/buildListItem';
import type { TestContext } from '../../support/createTestContext';
import { readPdfText } from '../../support/readPdf';
import { readWord } from '../../support/readWord';
import { buildReportRequest, generateReportFile, insertFinding } from '../../support/reportFixtures';
import { createProContext, DOCUMENT_FORMATS, generateCsvRows, generateText } from './support';

describe('text as markup', () => {
  const MARKUP = '<img src=x onerror=alert(1)> & "5 m²"';
  const TEXT = `${MARKUP}\f🏠 Łódź سقف 北京\u0008`;
  const PRINTED_TEXT = `${MARKUP} 🏠 Łódź سقف 北京`;
  /** Thirteen fields, of which the overview repeats the area, the owner and the status. */
  const PRINT_COUNT = 16;

  async function fillEveryField(): Promise<TestContext> {
    const context = await createProContext({ name: TEXT, site: TEXT, clientName: TEXT, summary: TEXT });
    for (const field of ['companyName', 'inspectorName', 'contactLine'] as const) {
      await setProfileText(context, field, TEXT);
    }
    const items = (['area', 'status', 'owner', 'category'] as const).map((kind) =>
      buildListItem(kind, TEXT, { id: kind }),
    );
    await context.database.write((connection) => putRecords(connection, 'listItem', items));
    const fields = { areaId: 'area', statusId: 'status', ownerId: 'owner', categoryId: 'category' };
    await insertFinding(context, 1, { text: `Leak\n${TEXT}`, transcript: TEXT, ...fields });
    return context;
  }

  test('text as markup: a PDF prints every field as typed', async () => {
    const context = await fillEveryField();

    const path = await generateReportFile(context);

    // A narrow column wraps anywhere, and the machine may have no font for emoji, Arabic or Chinese.
    const removeSpaces = (text: string): string => text.replace(/\s/g, '');
    const text = removeSpaces(await readPdfText(path));
    expect(text.split(removeSpaces(MARKUP))).toHaveLength(PRINT_COUNT + 1);
    expect(text.split('Łódź')).toHaveLength(PRINT_COUNT + 1);
    expect(context.printer.requests[0]?.html.split('🏠 Łódź سقف 北京<')).toHaveLength(PRINT_COUNT + 1);
    expect(context.printer.requests[0]?.html).not.toContain('<img');
  });

  test('text as markup: a Word file prints every field as typed, with no character that XML forbids', async () => {
    const path = await generateReportFile(await fillEveryField(), { format: 'docx' });

    expect((await readWord(path)).text.split(PRINTED_TEXT)).toHaveLength(PRINT_COUNT + 1);
    const xml = Object.values(unzipSync(await readFile(path))).map((bytes) => strFromU8(bytes));
    expect(xml.join('')).not.toMatch(/(?![\t\n\r])\p{Cc}/u);
  });

  test('text as markup: a CSV holds every field as typed', async () => {
    const [row] = await generateCsvRows(await fillEveryField());

    for (const column of ['area', 'status', 'owner', 'category', 'transcript', 'visit', 'site']) {
      expect(row?.[column]).toBe(`${MARKUP}\n🏠 Łódź سقف 北京`);
    }
  });
});

test.each(DOCUMENT_FORMATS)(
  'missing photo file: the %s report is made and names the photo',
  async (format) => {
    const context = await createProContext();
    const { photos } = await insertFinding(context, 7, { photos: [{}, {}] });
    await context.fileStore.deletePath(photos[1]?.filePath ?? '');

    const text = await generateText(context, { format });

    expect(text.split('Photo 2 of finding #7 is missing.')).toHaveLength(3);
    expect(text).not.toContain('Photo 1 of');
  },
);

test('missing photo file: the user is told of a photo that cannot be read', async () => {
  const context = await createProContext();
  await insertFinding(context, 7, { photos: [{ bytes: Uint8Array.of(1, 2, 3) }] });

  const { warnings } = await generateReport(context, buildReportRequest({ format: 'docx' }));

  expect(warnings).toEqual(['Photo 1 of finding #7 is missing.']);
});

test('garbled CSV: each finding is one row of text', async () => {
  const context = await createProContext();
  const notes = ['Łukasz, "bay 2"\nsecond line', '=1+1', '-5 mm low', '@SUM(A1)\nmore', '+44'];
  for (const [index, text] of notes.entries()) await insertFinding(context, index + 1, { text });

  const rows = await generateCsvRows(context);

  expect(rows.map((row) => row.text)).toEqual([notes[0], ...notes.slice(1).map((note) => `'${note}`)]);
});

test('garbled CSV: the file starts with a byte order mark', async () => {
  const bytes = await readFile(await generateReportFile(await createProContext(), { format: 'csv' }));

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

describe('wrong day', () => {
  /** British Summer Time ends on 25 October 2026. */
  const scope = {
    type: 'dateRange',
    ...createDateRange(new Date(2026, 9, 24, 12), new Date(2026, 9, 26, 12)),
  } as const;
  const CAPTURE_TIMES = [
    '2026-10-23T23:59:59+01:00',
    '2026-10-24T00:30:00+01:00',
    '2026-10-26T23:59:59Z',
    '2026-10-27T00:00:00Z',
  ];

  async function captureAroundRange(): Promise<TestContext> {
    const context = await createProContext();
    for (const [index, time] of CAPTURE_TIMES.entries()) {
      await insertFinding(context, index + 1, { capturedAt: Date.parse(time) });
    }
    return context;
  }

  test.each(DOCUMENT_FORMATS)(
    'wrong day: a %s report has local days and includes both ends',
    async (format) => {
      const text = await generateText(await captureAroundRange(), { format, scope });

      expect(text).toContain('24 October 2026 to 26 October 2026');
      expect(text.match(/Plot 14 handover · Captured \d+ Oct, [\d:]+/g)).toEqual([
        'Plot 14 handover · Captured 24 Oct, 00:30',
        'Plot 14 handover · Captured 26 Oct, 23:59',
      ]);
    },
  );

  test('wrong day: a CSV has local times with their offset and includes both ends', async () => {
    const rows = await generateCsvRows(await captureAroundRange(), { scope });

    expect(rows.map((row) => row.capturedAt)).toEqual(CAPTURE_TIMES.slice(1, 3));
  });
});
