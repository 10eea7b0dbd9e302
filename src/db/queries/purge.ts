import { and, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Entity } from '../../domain/records';
import type { PurgeKind } from '../../domain/retention';
import { TOMBSTONE_FIELDS } from '../../domain/tombstones';
import { isOneOf } from '../conditions';
import type { Connection } from '../Database';
import { annotations, findings, photos, reinspectionResults, visits, voiceNotes } from '../schema';
import { TABLES_BY_ENTITY } from './records';
import { getFindingIdsDeletedWithVisits } from './trash';

export type PurgeTargets = Record<Exclude<PurgeKind, 'file'>, readonly string[]>;

/** `updatedAt` stays: a purge is local to this phone, and must not beat an edit on another phone. */
async function stripRecords(
  connection: Connection,
  entity: Entity,
  where: SQL | undefined,
  now: number,
  localChanges: object = {},
): Promise<void> {
  const table = TABLES_BY_ENTITY[entity];
  await connection
    .update(table as SQLiteTable)
    .set({
      ...TOMBSTONE_FIELDS[entity],
      ...localChanges,
      deletedAt: sql`coalesce(${table.deletedAt}, ${now})`,
    })
    .where(where);
}

function getMedia(
  connection: Connection,
  table: typeof photos | typeof voiceNotes,
  where: SQL | undefined,
): Promise<{ id: string; filePath: string }[]> {
  return connection.select({ id: table.id, filePath: table.filePath }).from(table).where(where);
}

/** Strips `targets` and what belongs to them to bare tombstones. Returns the media paths that they named. */
export async function purgeRecords(
  connection: Connection,
  targets: PurgeTargets,
  now: number,
): Promise<string[]> {
  const findingIds = [
    ...targets.finding,
    ...(await getFindingIdsDeletedWithVisits(connection, targets.visit)),
  ];
  // A live result or photo in a deleted visit is another phone's work, for which sync restores the visit.
  const isPurgedResult = or(
    isOneOf(reinspectionResults.findingId, findingIds),
    and(isOneOf(reinspectionResults.visitId, targets.visit), isNotNull(reinspectionResults.deletedAt)),
  );
  const results = await connection
    .select({ id: reinspectionResults.id })
    .from(reinspectionResults)
    .where(isPurgedResult);
  const resultIds = results.map(({ id }) => id);
  const isPurgedPhoto = or(
    isOneOf(photos.id, targets.photo),
    isOneOf(photos.findingId, findingIds),
    and(isOneOf(photos.reinspectionResultId, resultIds), isNotNull(photos.deletedAt)),
  );
  const isPurgedVoiceNote = or(
    isOneOf(voiceNotes.id, targets.voiceNote),
    isOneOf(voiceNotes.findingId, findingIds),
  );
  const purgedPhotos = await getMedia(connection, photos, isPurgedPhoto);
  const purgedVoiceNotes = await getMedia(connection, voiceNotes, isPurgedVoiceNote);

  await stripRecords(
    connection,
    'annotation',
    isOneOf(
      annotations.photoId,
      purgedPhotos.map(({ id }) => id),
    ),
    now,
  );
  await stripRecords(connection, 'photo', isPurgedPhoto, now);
  await stripRecords(connection, 'voiceNote', isPurgedVoiceNote, now);
  await stripRecords(connection, 'reinspectionResult', isPurgedResult, now);
  await stripRecords(connection, 'finding', isOneOf(findings.id, findingIds), now, {
    trashedAt: null,
    searchText: '',
  });
  await stripRecords(connection, 'visit', isOneOf(visits.id, targets.visit), now, { trashedAt: null });
  return [...purgedPhotos, ...purgedVoiceNotes].map(({ filePath }) => filePath).filter((path) => path !== '');
}
