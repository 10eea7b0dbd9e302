import { basename } from 'node:path';

import { LIMITS } from '../../../src/constants/limits';
import { putRecords } from '../../../src/db/queries/records';
import { getSavedReports } from '../../../src/db/queries/savedReports';
import type { ReportRequest } from '../../../src/domain/report/reportRequest';
import { generateReport } from '../../../src/services/report/generateReport';
import { shareReport } from '../../../src/services/report/savedReports';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { buildReportRequest, insertFinding, insertVisit } from '../../support/reportFixtures';
import { createProContext, DAY_MS, generateCsvRows, readCounts } from './support';

async function getLeftovers({ database, fileStore }: TestContext): Promise<unknown[]> {
  return [
    ...(await database.read((connection) => getSavedReports(connection, 10))),
    ...(await fileStore.listDirectory('reports')),
    ...(await fileStore.listDirectory('temporary')),
  ];
}

test.each<Partial<ReportRequest>>([
  { format: 'docx' },
  { format: 'csv' },
  { areaIds: ['Roof'] },
  { ownerIds: [null] },
  { isPerOwner: true },
  { scope: { type: 'dateRange', startsAt: 0, endsAt: 1 } },
])('a free user is refused %j', async (overrides) => {
  const context = await createTestContext();
  await insertVisit(context);

  await expect(generateReport(context, buildReportRequest(overrides))).rejects.toMatchObject({
    code: 'planRequired',
  });
});

test('one report per owner puts unassigned findings, and those of a deleted owner, in their own', async () => {
  const context = await createProContext();
  for (const [index, ownerId] of [null, 'Joiner', 'Plumber', 'Joiner', 'deleted'].entries()) {
    await insertFinding(context, index + 1, { ownerId });
  }

  const { reports } = await generateReport(context, buildReportRequest({ format: 'csv', isPerOwner: true }));

  expect(reports.map(({ filePath, findingCount }) => [basename(filePath), findingCount])).toEqual([
    ['Plot 14 handover - Plumber - 2026-10-13.csv', 1],
    ['Plot 14 handover - Joiner - 2026-10-13.csv', 2],
    ['Plot 14 handover - Unassigned - 2026-10-13.csv', 2],
  ]);
});

test('area and owner filters both apply, and a CSV ignores the sections', async () => {
  const context = await createProContext();
  await insertFinding(context, 1, { areaId: 'Roof', ownerId: 'Joiner' });
  await insertFinding(context, 2, { areaId: 'Roof' });
  await insertFinding(context, 3, { areaId: 'Roof', ownerId: 'Plumber' });
  await insertFinding(context, 4, { areaId: 'Kitchen', ownerId: 'Joiner' });
  await insertFinding(context, 5, { areaId: 'Roof', deletedAt: 1 });

  const rows = await generateCsvRows(context, {
    areaIds: ['Roof'],
    ownerIds: ['Joiner', null],
    sections: [],
  });

  expect(rows.map((row) => row.sequenceNumber)).toEqual(['1', '2']);
});

test('the Builder counts sections, photos, omitted findings and the Inbox', async () => {
  const context = await createProContext();
  const now = context.clock.getTime();
  await insertFinding(context, 1, { priority: 'critical', dueAt: now + DAY_MS, photos: [{}, {}] });
  await insertFinding(context, 2, { statusId: null, dueAt: now - 1, needsReview: true });
  await insertFinding(context, 3, { statusId: 'Done', photos: [{}] });
  const request = buildReportRequest({ sections: ['critical', 'open'] });

  const counts = await readCounts(context, request);

  expect(counts).toMatchObject({
    bySection: { critical: 1, open: 2, completed: 1, followUp: 1 },
    findingCount: 2,
    photoCount: 2,
    omittedCount: 1,
    inboxCount: 1,
  });
});

test('unsafe file name: the report is shared under a readable name', async () => {
  const context = await createProContext({ name: 'Plot 3/4: "A" 50% ..' });
  const { reports } = await generateReport(context, buildReportRequest({ format: 'csv' }));

  for (const report of reports) await shareReport(context, report);

  expect(context.shareSheet.requests).toMatchObject([
    { fileName: 'Plot 3-4 A 50 - 2026-10-13.csv', mimeType: 'text/csv' },
  ]);
});

test('progress only rises, and ends at 1', async () => {
  const context = await createProContext();
  await insertFinding(context, 1, { photos: [{}, {}] });
  const percents: number[] = [];

  await generateReport(context, buildReportRequest({ format: 'docx' }), {
    onProgress: (fraction) => percents.push(Math.round(fraction * 100)),
  });

  expect(percents).toEqual([...percents].sort((first, second) => first - second));
  expect(percents.at(-1)).toBe(100);
});

test('cancelling after the first of two files leaves neither', async () => {
  const context = await createProContext();
  await insertFinding(context, 1, { ownerId: 'Joiner' });
  await insertFinding(context, 2);
  const controller = new AbortController();

  const generation = generateReport(context, buildReportRequest({ format: 'docx', isPerOwner: true }), {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.6 && controller.abort(),
  });

  await expect(generation).rejects.toMatchObject({ code: 'reportCancelled' });
  expect(await getLeftovers(context)).toEqual([]);
});

test.each<[string, string, (context: TestContext) => unknown]>([
  [
    'printer',
    'printFailed',
    ({ printer }) => jest.spyOn(printer, 'printHtml').mockRejectedValue(new Error('killed')),
  ],
  ['file write', 'reportWriteFailed', ({ disk }) => disk.setFileWritesFailing(true)],
  ['commit', 'reportWriteFailed', ({ disk }) => disk.setDatabaseWritesFailing(true)],
])('a failed %s says why and leaves no file', async (step, code, injectFault) => {
  const context = await createProContext();
  injectFault(context);

  const generation = generateReport(
    context,
    buildReportRequest({ format: step === 'printer' ? 'pdf' : 'docx' }),
  );

  await expect(generation).rejects.toMatchObject({ code });
  expect(await getLeftovers(context)).toEqual([]);
  expect(context.takeLoggedErrors()).toHaveLength(1);
});

test('too little free space is refused before anything is written', async () => {
  const context = await createProContext();
  context.disk.setFreeBytes(1000);

  await expect(generateReport(context, buildReportRequest())).rejects.toMatchObject({
    code: 'insufficientStorage',
  });
});

test('one photo over the limit is refused', async () => {
  const context = await createProContext();
  const { id: findingId } = await insertFinding(context, 1);
  const photo = {
    findingId,
    reinspectionResultId: null,
    filePath: 'media/photos/a.jpg',
    width: 4,
    height: 3,
  };
  const photos = Array.from({ length: LIMITS.photosPerReport + 1 }, (_, order) => ({
    ...photo,
    id: `photo-${order}`,
    order,
    createdAt: 0,
    updatedAt: 0,
    deletedAt: null,
  }));
  await context.database.write((connection) => putRecords(connection, 'photo', photos));

  await expect(generateReport(context, buildReportRequest())).rejects.toMatchObject({
    userMessage: expect.stringContaining('3,000 photos, and this one has 3,001') as string,
  });
});
