/** Recently deleted: the visits and findings whose `trashedAt` is set. */
import { and, desc, eq, isNotNull, lte, ne, not, sql, type SQL } from 'drizzle-orm';

import { getFindingTitle } from '../../domain/findingSummary';
import { groupBy } from '../../domain/groupBy';
import type { PurgeKind } from '../../domain/retention';
import type { TrashItem } from '../../domain/trashItem';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { findings, photos, purgeMarks, reinspectionResults, visits, voiceNotes } from '../schema';
import { getFindingPhotos } from './photos';
import { getVoiceNotes } from './voiceNotes';

const IS_TRASHED_VISIT = and(isNotNull(visits.deletedAt), isNotNull(visits.trashedAt));
const IS_TRASHED_FINDING = and(isNotNull(findings.deletedAt), isNotNull(findings.trashedAt));

/** For `findings` joined with `visits`. Such a finding is listed, restored and purged as part of its visit. */
const IS_DELETED_WITH_VISIT: SQL = sql`(${IS_TRASHED_VISIT} and ${findings.deletedAt} is ${visits.deletedAt})`;

const IS_FINDING_VISIT = eq(visits.id, findings.visitId);

function isMarkOf(kind: PurgeKind, table: typeof visits | typeof findings): SQL | undefined {
  return and(eq(purgeMarks.kind, kind), eq(purgeMarks.id, table.id));
}

async function getTrashedVisits(connection: Connection, limit: number): Promise<TrashItem[]> {
  const rows = await connection
    .select({
      id: visits.id,
      visitName: visits.name,
      trashedAt: sql<number>`${visits.trashedAt}`,
      markedAt: purgeMarks.markedAt,
      findingCount: sql<number>`(select count(*) from ${findings} where ${IS_FINDING_VISIT} and ${IS_TRASHED_FINDING} and ${IS_DELETED_WITH_VISIT})`,
    })
    .from(visits)
    .leftJoin(purgeMarks, isMarkOf('visit', visits))
    .where(IS_TRASHED_VISIT)
    .orderBy(desc(visits.trashedAt), visits.id)
    .limit(limit);
  return rows.map((row) => ({ ...row, entity: 'visit' }));
}

async function getTrashedFindings(connection: Connection, limit: number): Promise<TrashItem[]> {
  const rows = await connection
    .select({
      id: findings.id,
      sequenceNumber: findings.sequenceNumber,
      text: findings.text,
      transcript: findings.transcript,
      visitName: visits.name,
      visitDeletedAt: visits.deletedAt,
      trashedAt: sql<number>`${findings.trashedAt}`,
      markedAt: purgeMarks.markedAt,
    })
    .from(findings)
    .innerJoin(visits, IS_FINDING_VISIT)
    .leftJoin(purgeMarks, isMarkOf('finding', findings))
    .where(and(IS_TRASHED_FINDING, not(IS_DELETED_WITH_VISIT)))
    .orderBy(desc(findings.trashedAt), desc(findings.sequenceNumber), findings.id)
    .limit(limit);
  const findingIds = rows.map(({ id }) => id);
  const photosByFinding = groupBy(
    await getFindingPhotos(connection, findingIds),
    ({ findingId }) => findingId,
  );
  const voiceNotesByFinding = groupBy(
    await getVoiceNotes(connection, findingIds),
    ({ findingId }) => findingId,
  );
  return rows.map(({ text, transcript, visitDeletedAt, ...row }) => ({
    ...row,
    entity: 'finding',
    title: getFindingTitle({
      text,
      transcript,
      photoCount: photosByFinding.get(row.id)?.length ?? 0,
      voiceNoteSeconds: voiceNotesByFinding.get(row.id)?.[0]?.durationSec ?? null,
    }),
    isVisitDeleted: visitDeletedAt !== null,
    firstPhoto: photosByFinding.get(row.id)?.[0] ?? null,
  }));
}

/** Returns the `limit` most recently deleted items. */
export async function getTrashItems(connection: Connection, limit: number): Promise<TrashItem[]> {
  const items = [
    ...(await getTrashedVisits(connection, limit)),
    ...(await getTrashedFindings(connection, limit)),
  ];
  return items.sort((first, second) => second.trashedAt - first.trashedAt).slice(0, limit);
}

export async function getFindingIdsDeletedWithVisits(
  connection: Connection,
  visitIds: readonly string[],
): Promise<string[]> {
  const rows = await connection
    .select({ id: findings.id })
    .from(findings)
    .innerJoin(visits, IS_FINDING_VISIT)
    .where(and(isOneOf(visits.id, visitIds), IS_TRASHED_FINDING, IS_DELETED_WITH_VISIT));
  return rows.map(({ id }) => id);
}

export interface Deletion {
  id: string;
  /** The start of the retention period. */
  deletedAt: number;
}

/** Returns the records of `entity` that still have content and were deleted at or before `cutoff`. */
export function getDeletions(
  connection: Connection,
  entity: Exclude<PurgeKind, 'file'>,
  cutoff: number,
): Promise<Deletion[]> {
  switch (entity) {
    case 'visit':
      return connection
        .select({ id: visits.id, deletedAt: sql<number>`${visits.trashedAt}` })
        .from(visits)
        .where(and(IS_TRASHED_VISIT, lte(visits.trashedAt, cutoff)));
    case 'finding':
      return connection
        .select({ id: findings.id, deletedAt: sql<number>`${findings.trashedAt}` })
        .from(findings)
        .innerJoin(visits, IS_FINDING_VISIT)
        .where(and(IS_TRASHED_FINDING, not(IS_DELETED_WITH_VISIT), lte(findings.trashedAt, cutoff)));
    case 'photo':
      // A re-inspection's photos come back with it, so they last as long as it is in Recently deleted.
      return connection
        .select({ id: photos.id, deletedAt: sql<number>`${photos.deletedAt}` })
        .from(photos)
        .leftJoin(reinspectionResults, eq(reinspectionResults.id, photos.reinspectionResultId))
        .leftJoin(visits, eq(visits.id, reinspectionResults.visitId))
        .where(and(lte(photos.deletedAt, cutoff), ne(photos.filePath, ''), sql`${visits.trashedAt} is null`));
    case 'voiceNote':
      return connection
        .select({ id: voiceNotes.id, deletedAt: sql<number>`${voiceNotes.deletedAt}` })
        .from(voiceNotes)
        .where(and(lte(voiceNotes.deletedAt, cutoff), ne(voiceNotes.filePath, '')));
  }
}
