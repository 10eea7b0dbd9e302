import { and, count, eq, gt, isNull, max, min } from 'drizzle-orm';

import type { BackupStatus } from '../../domain/backup/backupStatus';
import type { ContentCounts } from '../../domain/backup/format';
import type { MediaOwners } from '../../domain/backup/missingMedia';
import { ENTITIES, type Entity, type RecordsByEntity } from '../../domain/records';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { findings, photos, visits, voiceNotes } from '../schema';
import { countRows } from './countRows';
import { IS_LIVE_FINDING } from './findingConditions';
import { countFindings } from './findings';
import { getRecords, selectRecords, TABLES_BY_ENTITY } from './records';
import { getSettings } from './settings';

const PAGE_SIZE = 200;

/** Returns the records after `afterId` in ID order, deleted ones included. An empty page is the last. */
export function getRecordPage<Name extends Entity>(
  connection: Connection,
  entity: Name,
  afterId: string,
): Promise<RecordsByEntity[Name][]> {
  const { id } = TABLES_BY_ENTITY[entity];
  return selectRecords(connection, entity, { where: gt(id, afterId), orderBy: [id], limit: PAGE_SIZE });
}

export async function deleteAllRecords(connection: Connection): Promise<void> {
  for (const entity of [...ENTITIES].reverse()) await connection.delete(TABLES_BY_ENTITY[entity]);
}

/** Returns the records that name these media `paths`, with their findings and visits. */
export async function getMediaOwners(connection: Connection, paths: readonly string[]): Promise<MediaOwners> {
  const photo = await selectRecords(connection, 'photo', { where: isOneOf(photos.filePath, paths) });
  const voiceNote = await selectRecords(connection, 'voiceNote', {
    where: isOneOf(voiceNotes.filePath, paths),
  });
  const finding = await getRecords(
    connection,
    'finding',
    [...photo, ...voiceNote].map(({ findingId }) => findingId),
  );
  const visit = await getRecords(
    connection,
    'visit',
    finding.map(({ visitId }) => visitId),
  );
  return {
    photo,
    voiceNote,
    finding,
    visit,
    reportProfile: await selectRecords(connection, 'reportProfile'),
  };
}

async function countLiveMedia(
  connection: Connection,
  table: typeof photos | typeof voiceNotes,
): Promise<number> {
  const [row] = await connection
    .select({ value: count() })
    .from(table)
    .innerJoin(findings, eq(findings.id, table.findingId))
    .where(and(isNull(table.deletedAt), IS_LIVE_FINDING));
  return row?.value ?? 0;
}

export async function getContentCounts(connection: Connection): Promise<ContentCounts> {
  return {
    visitCount: await countRows(connection, visits, isNull(visits.deletedAt)),
    findingCount: await countFindings(connection, undefined),
    photoCount: await countLiveMedia(connection, photos),
    voiceNoteCount: await countLiveMedia(connection, voiceNotes),
  };
}

export async function getBackupStatus(connection: Connection): Promise<BackupStatus> {
  const [first] = await connection
    .select({ value: min(findings.capturedAt) })
    .from(findings)
    .where(IS_LIVE_FINDING);
  const changeTimes: number[] = [];
  for (const table of Object.values(TABLES_BY_ENTITY)) {
    const [row] = await connection.select({ value: max(table.updatedAt) }).from(table);
    if (typeof row?.value === 'number') changeTimes.push(row.value);
  }
  return {
    lastBackupAt: (await getSettings(connection)).lastBackupAt,
    firstWorkAt: first?.value ?? null,
    lastWorkAt: changeTimes.length > 0 ? Math.max(...changeTimes) : null,
  };
}
