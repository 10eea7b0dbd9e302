import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { FindingSummary } from '../../domain/findingSummary';
import { groupBy } from '../../domain/groupBy';
import { parseSearchTerms } from '../../domain/search';
import type { Connection, TableName } from '../Database';
import { findings } from '../schema';
import { IS_LIVE_FINDING, matchesSearch } from './findingConditions';
import { getFindingPhotos } from './photos';
import { getRecords, selectRecords } from './records';
import { getVoiceNotes } from './voiceNotes';

/** The tables that a list of summaries depends on. */
export const FINDING_SUMMARY_TABLES: readonly TableName[] = [
  'findings',
  'visits',
  'photos',
  'annotations',
  'voice_notes',
  'list_items',
  'reinspection_results',
];

interface SummaryQuery {
  where: SQL | undefined;
  orderBy: (SQL | SQLiteColumn)[];
  limit: number;
}

/** Returns the first `limit` live findings that meet `where`, with what a list row shows of each. */
export async function getFindingSummaries(
  connection: Connection,
  { where, orderBy, limit }: SummaryQuery,
): Promise<FindingSummary[]> {
  const records = await selectRecords(connection, 'finding', {
    where: and(IS_LIVE_FINDING, where),
    orderBy,
    limit,
  });
  if (records.length === 0) return [];

  const findingIds = records.map((finding) => finding.id);
  const visitIds = [...new Set(records.map((finding) => finding.visitId))];
  const photos = groupBy(await getFindingPhotos(connection, findingIds), (photo) => photo.findingId);
  const voiceNotes = groupBy(await getVoiceNotes(connection, findingIds), (voiceNote) => voiceNote.findingId);
  const visits = new Map((await getRecords(connection, 'visit', visitIds)).map((visit) => [visit.id, visit]));

  return records.map((finding) => ({
    ...finding,
    visitName: visits.get(finding.visitId)?.name ?? '',
    visitSite: visits.get(finding.visitId)?.site ?? null,
    firstPhoto: photos.get(finding.id)?.[0] ?? null,
    photoCount: photos.get(finding.id)?.length ?? 0,
    voiceNoteSeconds: voiceNotes.get(finding.id)?.[0]?.durationSec ?? null,
  }));
}

/** Searches every visit. Findings with a searched number come first, then the newest. */
export function searchFindings(
  connection: Connection,
  searchQuery: string,
  limit: number,
): Promise<FindingSummary[]> {
  const numbers = parseSearchTerms(searchQuery).flatMap((term) => term.sequenceNumber ?? []);
  const numberOrder = numbers.length > 0 ? [desc(sql`${findings.sequenceNumber} in ${numbers}`)] : [];
  return getFindingSummaries(connection, {
    where: matchesSearch(searchQuery),
    orderBy: [...numberOrder, desc(findings.capturedAt)],
    limit,
  });
}

/** Returns null when the finding has been deleted. */
export async function getFindingSummary(
  connection: Connection,
  findingId: string,
): Promise<FindingSummary | null> {
  const [summary] = await getFindingSummaries(connection, {
    where: eq(findings.id, findingId),
    orderBy: [],
    limit: 1,
  });
  return summary ?? null;
}
