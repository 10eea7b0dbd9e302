/** Writes to the preview's cloud as a second device would. */
import { RECORD_FORMAT_VERSION } from '../../../src/domain/recordFormat';
import type { Change } from '../../../src/domain/sync/changes';
import { createFinding } from '../../../src/domain/createFinding';
import { EMPTY_DRAFT } from '../../../src/domain/draft';
import { INITIAL_CURSOR } from '../../../src/services/sync/cloud/CloudStore';
import { createCloudStore } from '../../../src/services/sync/cloud/createCloudStore';
import type { PreviewDependencies } from '../createPreviewDependencies';

async function putChanges(dependencies: PreviewDependencies, changes: Change[]): Promise<void> {
  await createCloudStore(dependencies, 'tablet').put(changes, INITIAL_CURSOR);
}

/** Sends a visit with one finding, whose photo and voice note are never uploaded. */
export function sendUnfinishedFinding(dependencies: PreviewDependencies): Promise<void> {
  const now = dependencies.clock.getTime();
  const formatVersion = RECORD_FORMAT_VERSION;
  const stamps = { createdAt: now, updatedAt: now, deletedAt: null };
  const visit = {
    ...stamps,
    id: 'tablet-visit',
    name: 'Plot 15 snagging',
    site: null,
    clientName: null,
    summary: null,
    previousVisitId: null,
    startedAt: now,
    closedAt: null,
  };
  const draft = { ...EMPTY_DRAFT, text: 'Sealant missing behind the sink' };
  const finding = createFinding(
    { id: 'tablet-finding', visitId: visit.id, sequenceNumber: 1, capturedAt: now, draft, pinnedValues: {} },
    [],
  );
  const media = { ...stamps, id: 'tablet-media', findingId: finding.id };
  const photo = {
    ...media,
    reinspectionResultId: null,
    filePath: 'media/photos/tablet.jpg',
    width: 1600,
    height: 1200,
    order: 0,
  };
  const voiceNote = { ...media, filePath: 'media/audio/tablet.m4a', durationSec: 8, levels: [] };
  return putChanges(dependencies, [
    { formatVersion, entity: 'visit', record: visit },
    { formatVersion, entity: 'finding', record: finding },
    { formatVersion, entity: 'photo', record: photo },
    { formatVersion, entity: 'voiceNote', record: voiceNote },
  ]);
}

/** The record's path is invalid, so it is damaged unless its format is newer. */
export function sendUnreadableChange(
  dependencies: PreviewDependencies,
  kind: 'damaged' | 'newer',
): Promise<void> {
  const formatVersion = RECORD_FORMAT_VERSION + (kind === 'newer' ? 1 : 0);
  return putChanges(dependencies, [
    { formatVersion, entity: 'media', record: { path: '', version: 1, cloudId: null, size: 0 } },
  ]);
}
