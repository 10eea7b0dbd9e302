import { millisecondsInHour } from 'date-fns/constants';

import { grantPro } from '../../../dev/billing.fake';
import { LIMITS } from '../../../src/constants/limits';
import { getDraft } from '../../../src/db/queries/drafts';
import { getFindingPhotos } from '../../../src/db/queries/photos';
import { selectRecords } from '../../../src/db/queries/records';
import { getSettings } from '../../../src/db/queries/settings';
import { getVoiceNotes } from '../../../src/db/queries/voiceNotes';
import { EMPTY_DRAFT } from '../../../src/domain/draft';
import type { Entity, Shape } from '../../../src/domain/records';
import { setPinnedField } from '../../../src/services/capture/captureTarget';
import { removeDraftPhoto, setDraftPhotoShapes } from '../../../src/services/capture/editDraft';
import { saveDraft } from '../../../src/services/capture/saveDraft';
import { deleteListItem } from '../../../src/services/lists/deleteListItem';
import { createListItem } from '../../../src/services/lists/editListItems';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createVisit } from '../../../src/services/visits/createVisit';
import { captureFinding, fillDraft } from '../../support/captureFinding';
import { createTestContext, relaunchTestContext, type TestContext } from '../../support/createTestContext';
import { readRecord } from '../../support/readRecord';

const ARROW: Shape = { type: 'arrow', points: [0.1, 0.1, 0.5, 0.5], color: '#F02B2B', strokeWidth: 0.009 };

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

const readDraft = () => context.database.read(getDraft);
const readCaptureCount = async () => (await context.database.read(getSettings)).captureCount;
const countRecords = async (entity: Entity) =>
  (await context.database.read((connection) => selectRecords(connection, entity))).length;

describe('the draft', () => {
  test('keeps markup through Save', async () => {
    await fillDraft(context, { photos: 2 });
    const [, secondPhoto] = (await readDraft()).photos;
    await setDraftPhotoShapes(context, secondPhoto?.id ?? '', [ARROW]);

    const finding = await saveDraft(context);

    const photos = await context.database.read((connection) =>
      getFindingPhotos(connection, [finding?.id ?? '']),
    );
    expect(photos.map(({ shapes }) => shapes)).toEqual([[], [ARROW]]);
  });

  test('deletes the file of a removed photo', async () => {
    await fillDraft(context, { photos: 1 });
    const [photo] = (await readDraft()).photos;

    await removeDraftPhoto(context, photo?.id ?? '');

    expect(await context.fileStore.listDirectory('media/photos')).toEqual([]);
  });

  test('refuses a second voice note and keeps the first', async () => {
    await fillDraft(context, { voiceNoteSeconds: 5 });

    await expect(fillDraft(context, { voiceNoteSeconds: 9 })).rejects.toMatchObject({
      code: 'voiceNoteExists',
    });

    expect((await readDraft()).voiceNote?.durationSec).toBe(5);
  });

  test('refuses a photo past the limit', async () => {
    const addition = fillDraft(context, { photos: LIMITS.photosPerFinding + 1 });

    await expect(addition).rejects.toMatchObject({ code: 'tooManyPhotos' });
    expect((await readDraft()).photos).toHaveLength(LIMITS.photosPerFinding);
  });
});

describe('saveDraft', () => {
  test('matches the note, numbers the finding and clears the draft', async () => {
    const roof = await createListItem(context, 'area', { name: 'Roof', keywords: ['gutter'] });
    await captureFinding(context, { photos: 1 });

    const finding = await captureFinding(context, { text: ' gutter leaking ', priority: 'critical' });

    expect(finding).toMatchObject({
      sequenceNumber: 2,
      text: 'gutter leaking',
      areaId: roof.id,
      priority: 'critical',
      needsReview: true,
    });
    expect(await readDraft()).toEqual(EMPTY_DRAFT);
  });

  test('saves nothing for a blank note', async () => {
    await fillDraft(context, { text: ' \n' });

    expect(await saveDraft(context)).toBeNull();
    expect(await countRecords('visit')).toBe(0);
  });

  test('starts a visit for today once the active one has been idle for 12 hours', async () => {
    await createVisit(context, { name: 'Plot 14' });
    context.clock.advanceTime(24 * millisecondsInHour);

    const { visitId } = await captureFinding(context, { text: 'Crack' });

    expect((await readRecord(context, 'visit', visitId)).name).toBe('Site visit 14 Oct');
  });

  test('makes the selected visit the active one', async () => {
    const selectedVisit = await createVisit(context, { name: 'Plot 14' });
    await createVisit(context, { name: 'Plot 15' });
    await captureFinding(context, { text: 'Crack', visitId: selectedVisit.id });

    expect((await captureFinding(context, { text: 'Leak' })).visitId).toBe(selectedVisit.id);
  });

  test('refuses a note past the limit and keeps it', async () => {
    const text = 'x'.repeat(LIMITS.noteLength + 1);

    await expect(captureFinding(context, { text })).rejects.toMatchObject({ code: 'textTooLong' });

    expect((await readDraft()).text).toBe(text);
  });

  test('refuses capture 31 and keeps the draft until Pro', async () => {
    await changeSettings(context, { captureCount: LIMITS.freeCaptures });
    await expect(captureFinding(context, { text: 'Crack' })).rejects.toMatchObject({ code: 'planRequired' });

    await grantPro(context);

    expect(await saveDraft(context)).toMatchObject({ text: 'Crack' });
  });

  test('double save: two saves as capture 30 make one finding', async () => {
    await changeSettings(context, { captureCount: LIMITS.freeCaptures - 1 });
    await fillDraft(context, { text: 'Crack', photos: 1 });

    await Promise.all([saveDraft(context), saveDraft(context)]);

    expect(await countRecords('finding')).toBe(1);
    expect(await readCaptureCount()).toBe(LIMITS.freeCaptures);
  });

  test('full disk: a failure in the last statement leaves the draft and no part of the finding', async () => {
    await fillDraft(context, { text: 'Crack', photos: 2, voiceNoteSeconds: 4 });
    const draft = await readDraft();
    await context.database.write((connection) =>
      connection.run(
        `create trigger fail_draft before update on drafts begin select raise(abort, 'disk is full'); end`,
      ),
    );

    await expect(saveDraft(context)).rejects.toThrow();

    expect(await readDraft()).toEqual(draft);
    expect(await readCaptureCount()).toBe(0);
    expect(
      await Promise.all((['visit', 'finding', 'photo', 'voiceNote'] as const).map(countRecords)),
    ).toEqual([0, 0, 0, 0]);
  });

  test('moved container: every photo and voice note opens at the new path', async () => {
    const finding = await captureFinding(context, { photos: 2, voiceNoteSeconds: 4 });
    await fillDraft(context, { photos: 1 });

    context = await relaunchTestContext(context, { moveContainer: true });

    const media = await context.database.read(async (connection) => [
      ...(await getFindingPhotos(connection, [finding.id])),
      ...(await getVoiceNotes(connection, [finding.id])),
      ...(await getDraft(connection)).photos,
    ]);
    const contents = await Promise.all(media.map(({ filePath }) => context.fileStore.readBytes(filePath)));
    expect(contents.map((bytes) => bytes.length > 0)).toEqual([true, true, true, true]);
  });
});

describe('a pinned area', () => {
  async function pinHallway(): Promise<string> {
    const { id } = await createListItem(context, 'area', { name: 'Hallway' });
    await setPinnedField(context, { field: 'areaId', itemId: id });
    return id;
  }

  test('set before any visit exists applies to each following finding, as set by hand', async () => {
    const areaId = await pinHallway();
    await captureFinding(context, { text: 'Crack' });

    expect(await captureFinding(context, { text: 'Leak' })).toMatchObject({
      areaId,
      manualFields: ['areaId'],
    });
  });

  test('does not apply to another visit', async () => {
    await createVisit(context, { name: 'Plot 14' });
    await pinHallway();
    await createVisit(context, { name: 'Plot 15' });

    expect((await captureFinding(context, { text: 'Crack' })).areaId).toBeNull();
  });

  test('ends when its item is deleted', async () => {
    await deleteListItem(context, await pinHallway());

    expect(await captureFinding(context, { text: 'Crack' })).toMatchObject({
      areaId: null,
      manualFields: [],
    });
  });
});
