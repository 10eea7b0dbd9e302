import { millisecondsInDay } from 'date-fns/constants';

import { DIRECTORIES } from '../../src/constants/directories';
import { GENERAL_BUILDING } from '../../src/constants/templates/generalBuilding';
import { getListItems } from '../../src/db/queries/listItems';
import { putRecords } from '../../src/db/queries/records';
import { createFinding } from '../../src/domain/createFinding';
import { EMPTY_DRAFT } from '../../src/domain/draft';
import type { Finding, Photo, Visit } from '../../src/domain/records';
import { applyListTemplate } from '../../src/services/lists/applyListTemplate';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { createVisit } from '../../src/services/visits/createVisit';

const FILLER_WORDS =
  'the a near above below behind along beside again slightly badly north south left right 2 14 50 mm see photo'.split(
    ' ',
  );

export const SEED_KEYWORDS = GENERAL_BUILDING.items.flatMap((item) => item.keywords);

/** A Lehmer generator, so that one `seed` always gives the same data. It returns integers below `limit`. */
export function createRandomIntegers(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** Returns a note of 4 to 40 words, about a third of which are keywords. */
export function createNote(getRandomInteger: (limit: number) => number): string {
  return Array.from({ length: 4 + getRandomInteger(37) }, () => {
    const words = getRandomInteger(3) === 0 ? SEED_KEYWORDS : FILLER_WORDS;
    return words[getRandomInteger(words.length)];
  }).join(' ');
}

function createPhoto(context: ServiceContext, { id: findingId, capturedAt }: Finding, order: number): Photo {
  const id = context.createId();
  const filePath = `${DIRECTORIES.photos}/${id}.jpg`;
  const times = { createdAt: capturedAt, updatedAt: capturedAt, deletedAt: null };
  return { id, findingId, reinspectionResultId: null, filePath, width: 4032, height: 3024, order, ...times };
}

interface SeedOptions {
  /** The finding count of each visit, oldest first. The last visit becomes the active one. */
  visitSizes: readonly number[];
  photosPerFinding: number;
  seed?: number;
}

/** Fills the database with matched findings of varied text, one visit a day. It writes no media files. */
export async function seedFindings(
  context: ServiceContext,
  { visitSizes, photosPerFinding, seed = 1 }: SeedOptions,
): Promise<{ visits: Visit[]; photos: Photo[] }> {
  const getRandomInteger = createRandomIntegers(seed);
  await applyListTemplate(context, GENERAL_BUILDING);
  const listItems = await context.database.read(getListItems);
  const visits: Visit[] = [];
  const photos: Photo[] = [];

  for (const [visitIndex, visitSize] of visitSizes.entries()) {
    const startedAt = context.clock.getTime() - (visitSizes.length - 1 - visitIndex) * millisecondsInDay;
    const visit = { ...(await createVisit(context, { name: `Plot ${visitIndex + 1}` })), startedAt };
    const findings = Array.from({ length: visitSize }, (_, index): Finding => {
      const priority = getRandomInteger(10) === 0 ? 'critical' : 'normal';
      const draft = { ...EMPTY_DRAFT, text: createNote(getRandomInteger), priority } as const;
      const identity = { id: context.createId(), visitId: visit.id, sequenceNumber: index + 1 };
      const finding = createFinding(
        { ...identity, capturedAt: startedAt + index, draft, pinnedValues: {} },
        listItems,
      );
      return { ...finding, dueAt: getRandomInteger(5) === 0 ? startedAt + 14 * millisecondsInDay : null };
    });
    const visitPhotos = findings.flatMap((finding) =>
      Array.from({ length: photosPerFinding }, (_, order) => createPhoto(context, finding, order)),
    );
    await context.database.write(async (connection) => {
      await putRecords(connection, 'visit', [visit]);
      await putRecords(connection, 'finding', findings);
      await putRecords(connection, 'photo', visitPhotos);
    });
    visits.push(visit);
    photos.push(...visitPhotos);
  }
  return { visits, photos };
}
