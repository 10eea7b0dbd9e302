import { createLastDaysRange } from '../../../src/domain/report/dateRanges';
import type { TestContext } from '../../support/createTestContext';
import { readWord } from '../../support/readWord';
import {
  buildReportRequest,
  generateReportFile,
  insertFinding,
  insertResult,
  insertVisit,
  VISIT_ID,
} from '../../support/reportFixtures';
import {
  createProContext,
  DAY_MS,
  DOCUMENT_FORMATS,
  generateCsvRows,
  generateText,
  readCounts,
} from './support';

const scope = { type: 'visit', visitId: 'second' } as const;

/** Three findings on 13 October. On 27 October one is fixed, one is not, one is skipped and one is new. */
async function seedReinspection(): Promise<TestContext> {
  const context = await createProContext();
  const fixed = await insertFinding(context, 1, { statusId: 'Done', photos: [{}] });
  const notFixed = await insertFinding(context, 2);
  const skipped = await insertFinding(context, 3);
  context.clock.advanceTime(14 * DAY_MS);
  const { id: visitId } = await insertVisit(context, { id: scope.visitId, previousVisitId: VISIT_ID });
  await insertResult(context, {
    findingId: fixed.id,
    visitId,
    outcome: 'fixed',
    note: 'Tested',
    photos: [{ width: 90 }],
  });
  await insertResult(context, { findingId: notFixed.id, visitId, outcome: 'notFixed' });
  await insertResult(context, { findingId: skipped.id, visitId, outcome: 'pending' });
  await insertFinding(context, 4, { visitId });
  return context;
}

test.each(DOCUMENT_FORMATS)(
  'a re-inspection in %s gives its totals, outcomes, and before and after photos',
  async (format) => {
    const text = await generateText(await seedReinspection(), { format, scope });

    expect(text).toContain('1 Fixed 1 Not fixed 1 Not checked 1 New');
    expect(text).toContain('Fixed · 27 Oct: Tested Before · 13 Oct After · 27 Oct');
    expect(text).toContain('Not fixed · 27 Oct');
  },
);

test.each([
  [VISIT_ID, 3, 1],
  [scope.visitId, 4, 2],
])(
  'the Builder and the file of visit "%s" agree, and leave out later photos',
  async (visitId, findingCount, photoCount) => {
    const context = await seedReinspection();
    const request = buildReportRequest({ format: 'docx', scope: { type: 'visit', visitId } });

    const counts = await readCounts(context, request);
    const { html, images } = await readWord(await generateReportFile(context, request));

    expect(counts).toMatchObject({ findingCount, photoCount });
    expect([html.match(/<h2>/g)?.length, images.length]).toEqual([findingCount, photoCount]);
  },
);

test.each([
  [30, ['1', '2', '3', '4']],
  [1, ['1', '2', '4']],
])(
  'the last %i days list each finding that was captured or checked in them once',
  async (dayCount, numbers) => {
    const context = await seedReinspection();
    const range = createLastDaysRange(dayCount, context.clock.getTime());

    const rows = await generateCsvRows(context, { scope: { type: 'dateRange', ...range } });

    expect(rows.map((row) => row.sequenceNumber)).toEqual(numbers);
  },
);
