import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { grantPro } from '../../../dev/billing.fake';
import { getFindingGroups, getPhotoGroups } from '../../../src/db/queries/reportFindings';
import type { Visit } from '../../../src/domain/records';
import { getReportCounts, type ReportCounts } from '../../../src/domain/report/reportCounts';
import type { ReportRequest } from '../../../src/domain/report/reportRequest';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { readPdfText } from '../../support/readPdf';
import { readWord } from '../../support/readWord';
import { generateReportFile, insertVisit } from '../../support/reportFixtures';

export const DOCUMENT_FORMATS = ['pdf', 'docx'] as const;
export const DAY_MS = 86_400_000;

/** A Pro user with one empty visit. */
export async function createProContext(visit: Partial<Visit> = {}): Promise<TestContext> {
  const context = await createTestContext();
  await grantPro(context);
  await insertVisit(context, visit);
  return context;
}

/** Returns the text of a new PDF or Word report. Word is the default, because it needs no browser. */
export async function generateText(
  context: TestContext,
  { format = 'docx', ...overrides }: Partial<ReportRequest> = {},
): Promise<string> {
  const path = await generateReportFile(context, { format, ...overrides });
  return format === 'pdf' ? readPdfText(path) : (await readWord(path)).text;
}

export async function generateCsvRows(
  context: TestContext,
  overrides: Partial<ReportRequest> = {},
): Promise<Record<string, string>[]> {
  const path = await generateReportFile(context, { ...overrides, format: 'csv' });
  return parse<Record<string, string>>(await readFile(path), { bom: true, columns: true });
}

/** Returns the counts that the Builder shows for `request`. */
export function readCounts({ database, clock }: TestContext, request: ReportRequest): Promise<ReportCounts> {
  const now = clock.getTime();
  return database.read(async (connection) =>
    getReportCounts(
      await getFindingGroups(connection, request, now),
      await getPhotoGroups(connection, request, now),
      request,
    ),
  );
}
