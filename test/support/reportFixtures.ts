/** Writes records straight to the database, so that a report can be given any history. It does not need Jest. */
import { join } from 'node:path';

import { DIRECTORIES } from '../../src/constants/directories';
import { putRecords } from '../../src/db/queries/records';
import {
  REPORT_SECTIONS,
  type AnnotatedPhoto,
  type Finding,
  type ReinspectionResult,
  type Visit,
} from '../../src/domain/records';
import type { ReportRequest } from '../../src/domain/report/reportRequest';
import { generateReport } from '../../src/services/report/generateReport';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { buildListItem } from './buildListItem';
import type { PhotoContent } from './captureFinding';
import { generateJpeg } from './generateJpeg';

export const VISIT_ID = 'visit';

/** Each item's ID is its name. */
export const REPORT_LIST_ITEMS = [
  ...['Kitchen', 'Bathroom', 'Hallway', 'Roof'].map((name, order) => buildListItem('area', name, { order })),
  ...['Plumber', 'Joiner', 'Decorator'].map((name, order) => buildListItem('owner', name, { order })),
  buildListItem('category', 'Finishes'),
  buildListItem('status', 'Open'),
  buildListItem('status', 'Done', { isDone: true, order: 1 }),
];

export async function insertVisit(context: ServiceContext, overrides: Partial<Visit> = {}): Promise<Visit> {
  const now = context.clock.getTime();
  const times = { startedAt: now, createdAt: now, updatedAt: now, closedAt: null, deletedAt: null };
  const details = { name: 'Plot 14 handover', site: null, clientName: null, summary: null };
  const visit: Visit = { id: VISIT_ID, previousVisitId: null, ...times, ...details, ...overrides };
  await context.database.write(async (connection) => {
    await putRecords(connection, 'listItem', REPORT_LIST_ITEMS);
    await putRecords(connection, 'visit', [visit]);
  });
  return visit;
}

export function buildFinding(
  context: ServiceContext,
  sequenceNumber: number,
  overrides: Partial<Finding> = {},
): Finding {
  const now = context.clock.getTime();
  return {
    id: context.createId(),
    visitId: VISIT_ID,
    sequenceNumber,
    text: `Note ${sequenceNumber}`,
    transcript: null,
    transcriptState: 'none',
    transcriptAttemptCount: 0,
    areaId: null,
    statusId: 'Open',
    ownerId: null,
    categoryId: null,
    manualFields: [],
    priority: 'normal',
    dueAt: null,
    reminderAt: null,
    snoozedUntil: null,
    needsReview: false,
    reviewedAt: null,
    capturedAt: now,
    updatedAt: now,
    deletedAt: null,
    ...overrides,
  };
}

async function insertPhotos(
  context: ServiceContext,
  owner: { findingId: string; reinspectionResultId: string | null },
  contents: readonly PhotoContent[],
): Promise<AnnotatedPhoto[]> {
  const now = context.clock.getTime();
  const photos: AnnotatedPhoto[] = [];
  for (const [order, { bytes, width = 160, height = 120, shapes = [] }] of contents.entries()) {
    const id = context.createId();
    const file = { filePath: `${DIRECTORIES.photos}/${id}.jpg`, width, height };
    const synced = { id, updatedAt: now, deletedAt: null };
    await context.fileStore.writeFile(file.filePath, bytes ?? (await generateJpeg({ width, height })));
    await context.database.write(async (connection) => {
      await putRecords(connection, 'photo', [{ ...synced, ...owner, ...file, order, createdAt: now }]);
      if (shapes.length > 0) await putRecords(connection, 'annotation', [{ ...synced, photoId: id, shapes }]);
    });
    photos.push({ id, ...file, shapes });
  }
  return photos;
}

export async function insertFinding(
  context: ServiceContext,
  sequenceNumber: number,
  { photos = [], ...overrides }: Partial<Finding> & { photos?: PhotoContent[] } = {},
): Promise<Finding & { photos: AnnotatedPhoto[] }> {
  const finding = buildFinding(context, sequenceNumber, overrides);
  await context.database.write((connection) => putRecords(connection, 'finding', [finding]));
  return {
    ...finding,
    photos: await insertPhotos(context, { findingId: finding.id, reinspectionResultId: null }, photos),
  };
}

export async function insertResult(
  context: ServiceContext,
  {
    photos = [],
    ...fields
  }: Pick<ReinspectionResult, 'findingId' | 'visitId' | 'outcome'> & {
    note?: string;
    photos?: PhotoContent[];
  },
): Promise<void> {
  const now = context.clock.getTime();
  const checkedAt = fields.outcome === 'pending' ? null : now;
  const result = {
    id: context.createId(),
    previousStatusId: null,
    note: null,
    checkedAt,
    updatedAt: now,
    deletedAt: null,
    ...fields,
  };
  await context.database.write((connection) => putRecords(connection, 'reinspectionResult', [result]));
  await insertPhotos(context, { findingId: result.findingId, reinspectionResultId: result.id }, photos);
}

/** The Builder's defaults for the visit `VISIT_ID`. */
export function buildReportRequest(overrides: Partial<ReportRequest> = {}): ReportRequest {
  return {
    scope: { type: 'visit', visitId: VISIT_ID },
    areaIds: [],
    ownerIds: [],
    sections: [...REPORT_SECTIONS],
    format: 'pdf',
    isPerOwner: false,
    paperSize: 'a4',
    photoQuality: 'email',
    ...overrides,
  };
}

/** Returns the absolute path of the report's first file. */
export async function generateReportFile(
  context: ServiceContext & { documentDirectory: string },
  overrides: Partial<ReportRequest> = {},
): Promise<string> {
  const [report] = (await generateReport(context, buildReportRequest(overrides))).reports;
  if (!report) throw new Error('generateReport returned no report');
  return join(context.documentDirectory, report.filePath);
}
