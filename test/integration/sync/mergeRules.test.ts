import { getQueuedVoiceNotes } from '../../../src/db/queries/voiceNotes';
import { ENTITIES, type Finding } from '../../../src/domain/records';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editFindings } from '../../../src/services/findings/editFindings';
import { editNote } from '../../../src/services/findings/editNote';
import { deleteListItem } from '../../../src/services/lists/deleteListItem';
import { createListItem } from '../../../src/services/lists/editListItems';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { deletePermanently } from '../../../src/services/trash/purgeTrash';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { captureFinding } from '../../support/captureFinding';
import type { TestContext } from '../../support/createTestContext';
import { seedContent } from '../backup/support/seedContent';
import { readState } from '../backup/support/readState';
import {
  createPhonePair,
  createSyncingPhone,
  readPhotoChecksums,
  findRecord,
  readRecords,
  readStatus,
  syncInOrder,
} from './phones';

let phoneA: TestContext;
let phoneB: TestContext;
let account: string;
let finding: Finding;

beforeEach(async () => {
  ({ phoneA, phoneB, account } = await createPhonePair());
  finding = await captureFinding(phoneA, { text: 'Original', photos: 1 });
  await syncInOrder(phoneA, phoneB);
  // What B does in a test is later than what A does.
  phoneA.clock.advanceTime(1_000);
  phoneB.clock.advanceTime(2_000);
});

test('every entity and every media file is mirrored', async () => {
  await seedContent(phoneA);
  await syncInOrder(phoneA, phoneB, phoneA);
  for (const entity of ENTITIES) expect(await readRecords(phoneB, entity)).not.toEqual([]);
  const expectedState = await readState(phoneA);
  // The photos of a finding that was purged before it synced are never sent.
  expectedState.records.photo = expectedState.records.photo.filter((photo) => photo.filePath !== '');
  expect(await readState(phoneB)).toEqual(expectedState);
});

test('the later edit wins, whichever is uploaded last', async () => {
  await editNote(phoneA, finding.id, 'Earlier');
  await editNote(phoneB, finding.id, 'Later');
  await syncInOrder(phoneB, phoneA, phoneB);
  for (const phone of [phoneA, phoneB]) {
    expect(await findRecord(phone, 'finding', finding.id)).toMatchObject({ text: 'Later' });
  }
});

test('an edit made during an upload stays queued', async () => {
  await editNote(phoneA, finding.id, 'First');
  phoneA.cloud.beforeCall = async (operation) => {
    if (operation === 'writeText') await editNote(phoneA, finding.id, 'Second');
  };
  await syncInOrder(phoneA, phoneB);
  expect(await findRecord(phoneB, 'finding', finding.id)).toMatchObject({ text: 'Second' });
});

test('records that arrive before their parents wait for them', async () => {
  phoneA.cloud.setCondition('late');
  const visit = await startReinspection(phoneA, finding.visitId);
  await syncInOrder(phoneA);
  phoneA.cloud.setCondition('available');
  const { id } = await captureFinding(phoneA, { visitId: visit.id, photos: 1 });
  await syncInOrder(phoneA, phoneB);
  expect(await findRecord(phoneB, 'finding', id)).toBeUndefined();
  expect(await readStatus(phoneB)).toMatchObject({ type: 'syncing' });

  await phoneA.cloudFiles.showLateFiles();
  await syncInOrder(phoneB);

  expect(await readPhotoChecksums(phoneB)).toEqual(await readPhotoChecksums(phoneA));
  expect(await readStatus(phoneB)).toMatchObject({ type: 'upToDate' });
});

test('of two findings with one number in linked visits, the later takes the next and enters the Inbox', async () => {
  const visit = await startReinspection(phoneA, finding.visitId);
  const earlier = await captureFinding(phoneA, { visitId: visit.id, text: 'Earlier' });
  const later = await captureFinding(phoneB, { visitId: finding.visitId, text: 'Later' });
  await editFindings(phoneB, [later.id], { needsReview: false, reviewedAt: 1 });
  await syncInOrder(phoneB, phoneA, phoneB);
  for (const phone of [phoneA, phoneB]) {
    expect(await findRecord(phone, 'finding', earlier.id)).toMatchObject({ sequenceNumber: 2 });
    expect(await findRecord(phone, 'finding', later.id)).toMatchObject({
      sequenceNumber: 3,
      needsReview: true,
    });
  }
});

test.each([
  ['deleted', false],
  ['purged', true],
])(
  'a finding captured into a %s visit brings the visit back, without its deleted findings',
  async (_name, isPurged) => {
    await deleteVisit(phoneA, finding.visitId);
    if (isPurged) await deletePermanently(phoneA, { entity: 'visit', id: finding.visitId });
    const { id } = await captureFinding(phoneB, { visitId: finding.visitId, text: 'New' });
    await syncInOrder(phoneB, phoneA, phoneB);
    for (const phone of [phoneA, phoneB]) {
      const liveFindings = (await readRecords(phone, 'finding')).filter(
        ({ deletedAt }) => deletedAt === null,
      );
      expect(liveFindings).toMatchObject([{ id }]);
      expect(await findRecord(phone, 'visit', finding.visitId)).toMatchObject({
        deletedAt: null,
        name: expect.stringMatching(/./) as string,
      });
    }
  },
);

test('a finding that names a deleted list item loses the field and enters the Inbox', async () => {
  const owner = await createListItem(phoneA, 'owner', { name: 'Tiler' });
  await syncInOrder(phoneA, phoneB);
  await deleteListItem(phoneA, owner.id);
  await editFindings(phoneB, [finding.id], { ownerId: owner.id, needsReview: false, reviewedAt: 1 });
  await syncInOrder(phoneA, phoneB, phoneA);
  expect(await findRecord(phoneA, 'finding', finding.id)).toMatchObject({ ownerId: null, needsReview: true });
});

test('an edit that beats a purged deletion brings back the photos too', async () => {
  await deleteFinding(phoneA, finding.id);
  await deletePermanently(phoneA, { entity: 'finding', id: finding.id });
  await editNote(phoneB, finding.id, 'Still open');
  await syncInOrder(phoneA, phoneB, phoneA);
  expect(await findRecord(phoneA, 'finding', finding.id)).toMatchObject({
    text: 'Still open',
    deletedAt: null,
  });
  expect(Object.values(await readPhotoChecksums(phoneA))).toEqual([expect.any(String)]);
});

test('only the phone that recorded a voice note queues it for transcription', async () => {
  const { id } = await captureFinding(phoneA, { voiceNoteSeconds: 4 });
  await syncInOrder(phoneA, phoneB, phoneA);
  const getQueue = (phone: TestContext) =>
    phone.database.read((connection) => getQueuedVoiceNotes(connection, id));
  expect([(await getQueue(phoneA)).length, (await getQueue(phoneB)).length]).toEqual([1, 0]);
});

test('two phones restored from one platform backup, with one device ID, lose nothing', async () => {
  const twins = [];
  for (const text of ['First twin', 'Second twin']) {
    let idCount = 0;
    const twin = await createSyncingPhone(account, {
      createId: () => (idCount++ === 0 ? 'twin' : crypto.randomUUID()),
    });
    await syncInOrder(twin);
    twin.cloud.setCondition('late');
    await captureFinding(twin, { text });
    await syncInOrder(twin);
    twin.cloud.setCondition('available');
    twins.push(twin);
  }
  await phoneA.cloudFiles.showLateFiles();
  await syncInOrder(phoneA, ...twins);
  for (const phone of [phoneA, ...twins]) {
    expect((await readRecords(phone, 'finding')).map(({ text }) => text).sort()).toEqual([
      'First twin',
      'Original',
      'Second twin',
    ]);
  }
});
