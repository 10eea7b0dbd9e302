import type { Connection } from '../../db/Database';
import { getListItems } from '../../db/queries/listItems';
import { getFindingPhotos } from '../../db/queries/photos';
import { getLiveRecord, getRecords } from '../../db/queries/records';
import { getReportedResults, getSelectedFindingIds } from '../../db/queries/reportFindings';
import { getVoiceNotes } from '../../db/queries/voiceNotes';
import { groupBy } from '../../domain/groupBy';
import { REPORT_PROFILE_ID, type ListItem } from '../../domain/records';
import type { ReportRequest, ReportScope } from '../../domain/report/reportRequest';
import {
  compareFindings,
  NO_AREA_NAME,
  NO_OWNER_NAME,
  type ReportSource,
  type SourceFinding,
} from '../../domain/report/reportSource';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';
import type { ReportTask } from './ReportTask';

/** Mapping one batch of rows is a short block of the JavaScript thread. */
const BATCH_SIZE = 200;

interface BatchOptions {
  scope: ReportScope;
  now: number;
  getListItem: (id: string | null) => ListItem | null;
}

async function loadFindings(
  connection: Connection,
  ids: readonly string[],
  { scope, now, getListItem }: BatchOptions,
): Promise<SourceFinding[]> {
  const findings = await getRecords(connection, 'finding', ids);
  const visitIds = [...new Set(findings.map((finding) => finding.visitId))];
  const visits = new Map((await getRecords(connection, 'visit', visitIds)).map((visit) => [visit.id, visit]));
  const photos = groupBy(
    await getFindingPhotos(connection, ids),
    (photo) => photo.reinspectionResultId ?? photo.findingId,
  );
  const results = groupBy(await getReportedResults(connection, scope, ids), (result) => result.findingId);
  const voiceNotes = groupBy(await getVoiceNotes(connection, ids), (voiceNote) => voiceNote.findingId);

  return findings.map((finding) => {
    const visit = visits.get(finding.visitId);
    if (!visit) throw new Error(`Finding "${finding.id}" names the absent visit "${finding.visitId}"`);
    const status = getListItem(finding.statusId);
    return {
      ...finding,
      visit,
      area: getListItem(finding.areaId),
      status,
      owner: getListItem(finding.ownerId),
      category: getListItem(finding.categoryId),
      isCritical: finding.priority === 'critical',
      isDone: status?.isDone ?? false,
      isDueInFuture: finding.dueAt !== null && finding.dueAt > now,
      photos: photos.get(finding.id) ?? [],
      results: (results.get(finding.id) ?? []).map((result) => ({
        ...result,
        photos: photos.get(result.id) ?? [],
      })),
      voiceNoteSeconds: voiceNotes.get(finding.id)?.[0]?.durationSec ?? null,
    };
  });
}

/** Reads everything in one database lock, so that sync cannot change a report halfway. */
export function loadReportSource(
  context: ServiceContext,
  request: ReportRequest,
  task: ReportTask,
): Promise<ReportSource> {
  const { scope } = request;
  const now = context.clock.getTime();
  return context.database.read(async (connection) => {
    const visit = scope.type === 'visit' ? await requireRecord(connection, 'visit', scope.visitId) : null;
    const listItems = new Map((await getListItems(connection)).map((item) => [item.id, item]));
    const getListItem = (id: string | null): ListItem | null => listItems.get(id ?? '') ?? null;

    const ids = await getSelectedFindingIds(connection, request);
    const findings: SourceFinding[] = [];
    for (let start = 0; start < ids.length; start += BATCH_SIZE) {
      await task.checkpoint(start / ids.length);
      findings.push(
        ...(await loadFindings(connection, ids.slice(start, start + BATCH_SIZE), {
          scope,
          now,
          getListItem,
        })),
      );
    }
    return {
      request,
      createdAt: now,
      visit,
      profile: await getLiveRecord(connection, 'reportProfile', REPORT_PROFILE_ID),
      areaNames: request.areaIds.map((id) => getListItem(id)?.name ?? NO_AREA_NAME),
      ownerNames: request.ownerIds.map((id) => getListItem(id)?.name ?? NO_OWNER_NAME),
      findings: findings.sort(compareFindings),
    };
  });
}
