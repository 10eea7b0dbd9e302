import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import { DIRECTORIES } from '../../../src/constants/directories';
import { SNAGGING } from '../../../src/constants/templates/snagging';
import { putRecords } from '../../../src/db/queries/records';
import { getTemplateItemId } from '../../../src/domain/lists/planTemplate';
import type { Finding, ListKind, Shape, Visit } from '../../../src/domain/records';
import { storePhotoFile } from '../../../src/services/media/storeMediaFiles';
import { completeOnboarding } from '../../../src/services/onboarding/completeOnboarding';
import type { ServiceContext } from '../../../src/services/ServiceContext';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { setActiveVisit } from '../../../src/services/visits/activeVisit';
import { getSamplePhoto } from '../samplePhotos';
import { createToneWav } from './createToneWav';

const CAPTURE_INTERVAL_MS = 3 * 60_000;
const VOICE_NOTE_SECONDS = 8;

/** Each list field holds an item's name. */
export interface FindingSeed extends Partial<Record<ListKind, string>> {
  text?: string;
  /** Adds a voice note. */
  transcript?: string;
  isCritical?: boolean;
  dueInDays?: number;
  photoIndexes?: number[];
  /** Markup on the first photo. */
  shapes?: Shape[];
}

export interface VisitSeed
  extends Pick<Visit, 'id' | 'name'>, Partial<Pick<Visit, 'site' | 'clientName' | 'summary'>> {
  /** 0 makes it the active visit. An earlier visit is finished. */
  daysAgo: number;
  findings: FindingSeed[];
}

function createFinding(seed: FindingSeed, visit: Visit, sequenceNumber: number, now: number): Finding {
  const getItemId = (kind: ListKind): string | null => {
    const name = seed[kind];
    return name === undefined ? null : getTemplateItemId({ kind, name });
  };
  const listFields = {
    areaId: getItemId('area'),
    statusId: getItemId('status'),
    ownerId: getItemId('owner'),
    categoryId: getItemId('category'),
  };
  const needsReview = Object.values(listFields).includes(null);
  const capturedAt = visit.startedAt + sequenceNumber * CAPTURE_INTERVAL_MS;
  return {
    ...listFields,
    id: `${visit.id}-${sequenceNumber}`,
    visitId: visit.id,
    sequenceNumber,
    text: seed.text ?? null,
    transcript: seed.transcript ?? null,
    transcriptState: seed.transcript === undefined ? 'none' : 'done',
    transcriptAttemptCount: 0,
    manualFields: needsReview ? [] : ['statusId'],
    priority: seed.isCritical ? 'critical' : 'normal',
    dueAt: seed.dueInDays === undefined ? null : endOfDay(addDays(now, seed.dueInDays)).getTime(),
    reminderAt: null,
    snoozedUntil: null,
    needsReview,
    reviewedAt: null,
    capturedAt,
    updatedAt: capturedAt,
    deletedAt: null,
  };
}

async function seedFinding(context: ServiceContext, finding: Finding, seed: FindingSeed): Promise<void> {
  const { id: findingId, capturedAt } = finding;
  const sharedFields = { findingId, createdAt: capturedAt, updatedAt: capturedAt, deletedAt: null };
  const photos = await Promise.all(
    (seed.photoIndexes ?? []).map(async (photoIndex, order) => {
      const { filePath, width, height } = await storePhotoFile(context, await getSamplePhoto(photoIndex));
      return {
        ...sharedFields,
        id: `${findingId}-photo-${order + 1}`,
        reinspectionResultId: null,
        filePath,
        width,
        height,
        order,
      };
    }),
  );
  const audioPath = `${DIRECTORIES.audio}/${findingId}.wav`;
  if (seed.transcript !== undefined)
    await context.fileStore.writeFile(audioPath, createToneWav(VOICE_NOTE_SECONDS));

  await context.database.write(async (connection) => {
    await putRecords(connection, 'finding', [finding]);
    await putRecords(connection, 'photo', photos);
    const photoId = photos[0]?.id;
    if (photoId && seed.shapes) {
      await putRecords(connection, 'annotation', [
        { id: photoId, photoId, shapes: seed.shapes, updatedAt: capturedAt, deletedAt: null },
      ]);
    }
    if (seed.transcript !== undefined) {
      const levels = Array.from(
        { length: 40 },
        (_, index) => 0.15 + 0.8 * Math.abs(Math.sin(index * 1.7) * Math.cos(index / 3)),
      );
      await putRecords(connection, 'voiceNote', [
        {
          ...sharedFields,
          id: `${findingId}-voice`,
          filePath: audioPath,
          durationSec: VOICE_NOTE_SECONDS,
          levels,
        },
      ]);
    }
  });
}

/** Leaves the phone as onboarding does when the user picks Snagging. */
export function seedOnboarding(context: ServiceContext): Promise<void> {
  return completeOnboarding(context, SNAGGING);
}

/** IDs are predictable: finding 7 of visit `plot-14` is `plot-14-7`, and its first photo `plot-14-7-photo-1`. */
export async function seedVisits(context: ServiceContext, seeds: VisitSeed[]): Promise<void> {
  const now = context.clock.getTime();
  for (const { daysAgo, findings, ...details } of seeds) {
    const endTime = addDays(now, -daysAgo).getTime();
    const startedAt = endTime - (findings.length + 1) * CAPTURE_INTERVAL_MS;
    const visit: Visit = {
      site: null,
      clientName: null,
      summary: null,
      ...details,
      previousVisitId: null,
      startedAt,
      closedAt: daysAgo === 0 ? null : endTime,
      createdAt: startedAt,
      updatedAt: endTime,
      deletedAt: null,
    };
    await context.database.write(async (connection) => {
      await putRecords(connection, 'visit', [visit]);
      if (daysAgo === 0) await setActiveVisit(connection, visit.id, now);
    });
    for (const [index, seed] of findings.entries()) {
      await seedFinding(context, createFinding(seed, visit, index + 1, now), seed);
    }
  }
  const captureCount = seeds.flatMap((seed) => seed.findings).length;
  await changeSettings(context, { captureCount });
}
