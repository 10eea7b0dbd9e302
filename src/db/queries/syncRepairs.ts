/** Finds the inconsistencies that result from merging two phones' individually valid edits. */
import { and, eq, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { LIST_FIELDS, type ListItem, type ReinspectionResult, type Visit } from '../../domain/records';
import type { Connection } from '../Database';
import { annotations, findings, listItems, photos, reinspectionResults, visits, voiceNotes } from '../schema';
import { selectRecords } from './records';

/** For a query over `reinspectionResults`. */
const HAS_LIVE_FINDING = sql`exists (
  select 1 from ${findings} as finding
  where finding.id = ${reinspectionResults}.finding_id and finding.deleted_at is null
)`;

/** For a query over `reinspectionResults`. */
const HAS_LIVE_PHOTO = sql`exists (
  select 1 from ${photos} as photo
  where photo.finding_id = ${reinspectionResults}.finding_id and photo.deleted_at is null
    and photo.reinspection_result_id = ${reinspectionResults}.id
)`;

/** Returns the deleted visits that hold a live finding, or a live result or result photo of one. */
export function getDeletedVisitsInUse(connection: Connection): Promise<Visit[]> {
  const hasOwnFinding = sql`exists (
    select 1 from ${findings} as finding where finding.visit_id = ${visits}.id and finding.deleted_at is null
  )`;
  const hasResult = sql`exists (
    select 1 from ${reinspectionResults}
    where ${reinspectionResults}.visit_id = ${visits}.id
      and (${reinspectionResults}.deleted_at is null or ${HAS_LIVE_PHOTO}) and ${HAS_LIVE_FINDING}
  )`;
  return selectRecords(connection, 'visit', {
    where: and(isNotNull(visits.deletedAt), or(hasOwnFinding, hasResult)),
  });
}

export function getDeletedResultsWithPhotos(connection: Connection): Promise<ReinspectionResult[]> {
  return selectRecords(connection, 'reinspectionResult', {
    where: and(isNotNull(reinspectionResults.deletedAt), HAS_LIVE_PHOTO, HAS_LIVE_FINDING),
  });
}

export async function getDeletedListItemsInUse(connection: Connection): Promise<ListItem[]> {
  const isInUse = LIST_FIELDS.map((field) =>
    inArray(listItems.id, connection.select({ id: findings[field] }).from(findings)),
  );
  return selectRecords(connection, 'listItem', {
    where: and(isNotNull(listItems.deletedAt), or(...isInUse)),
  });
}

/**
 * Returns each finding that shares its number with an earlier capture in its chain of visits, oldest first.
 * A purged finding has no capture time and takes no part.
 */
export async function getDuplicateNumberIds(connection: Connection): Promise<string[]> {
  const isNotPurged = or(isNull(findings.deletedAt), isNotNull(findings.trashedAt));
  const rows = await connection.values<[string]>(sql`
    with recursive chains(visit_id, root_id) as (
      select id, id from ${visits}
        where previous_visit_id is null or previous_visit_id not in (select id from ${visits})
      union all
      select ${visits.id}, root_id from ${visits} join chains on ${visits.previousVisitId} = chains.visit_id
    ),
    ranked as (
      select ${findings.id} as id, ${findings.capturedAt} as captured_at, row_number() over (
        partition by root_id, ${findings.sequenceNumber} order by ${findings.capturedAt}, ${findings.id}
      ) as capture_rank
      from ${findings} join chains on ${findings.visitId} = chains.visit_id
      where ${isNotPurged}
    )
    select id from ranked where capture_rank > 1 order by captured_at, id`);
  return rows.map(([id]) => id);
}

/** Removes the tombstones that a purge made of a record's children, so that the cloud's versions replace them. */
export async function deletePurgedChildren(
  connection: Connection,
  entity: 'finding' | 'photo',
  id: string,
): Promise<void> {
  if (entity === 'photo') {
    await connection.delete(annotations).where(eq(annotations.photoId, id));
    return;
  }
  const photoIds = connection.select({ id: photos.id }).from(photos).where(eq(photos.findingId, id));
  await connection.delete(annotations).where(inArray(annotations.photoId, photoIds));
  for (const table of [photos, voiceNotes, reinspectionResults]) {
    await connection.delete(table).where(eq(table.findingId, id));
  }
}

/** Returns the `trashedAt` of findings or visits, or the `isLocal` of voice notes, by ID. */
export async function getLocalColumns(
  connection: Connection,
  entity: 'finding' | 'visit' | 'voiceNote',
  ids: string[],
): Promise<Map<string, { trashedAt?: number | null; isLocal?: boolean }>> {
  const table = entity === 'visit' ? visits : findings;
  const rows =
    entity === 'voiceNote'
      ? await connection
          .select({ id: voiceNotes.id, isLocal: voiceNotes.isLocal })
          .from(voiceNotes)
          .where(inArray(voiceNotes.id, ids))
      : await connection
          .select({ id: table.id, trashedAt: table.trashedAt })
          .from(table)
          .where(inArray(table.id, ids));
  return new Map(rows.map(({ id, ...columns }) => [id, columns]));
}
