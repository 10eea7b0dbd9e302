import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { grantPro } from '../../../dev/billing.fake';
import { getSettings } from '../../../src/db/queries/settings';
import { getTrashItems } from '../../../src/db/queries/trash';
import { createCloudError } from '../../../src/domain/sync/cloudErrors';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editNote } from '../../../src/services/findings/editNote';
import { turnSyncOn } from '../../../src/services/sync/syncSettings';
import { deletePermanently } from '../../../src/services/trash/purgeTrash';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { exportBackupFile, restoreBackupFile } from '../../support/backupFiles';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';
import {
  createPhonePair,
  createSyncingPhone,
  readPhotoChecksums,
  findRecord,
  readStatus,
  syncInOrder,
} from './phones';

test('late upload: yesterday’s edit arrives after the other phone has synced today', async () => {
  const { phoneA, phoneB } = await createPhonePair();
  const { id } = await captureFinding(phoneA, { text: 'Original' });
  await syncInOrder(phoneA, phoneB);
  phoneB.clock.advanceTime(millisecondsInHour);
  await editNote(phoneB, id, 'Edited yesterday');
  for (const phone of [phoneA, phoneB]) phone.clock.advanceTime(millisecondsInDay);
  await captureFinding(phoneA, { text: 'Captured today' });

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(await findRecord(phoneA, 'finding', id)).toMatchObject({ text: 'Edited yesterday' });
});

test('wrong clock: an edit from a phone that is a day behind wins on both', async () => {
  const { phoneA, phoneB } = await createPhonePair();
  phoneB.clock.advanceTime(-millisecondsInDay);
  const { id } = await captureFinding(phoneA, { text: 'Original' });
  await syncInOrder(phoneA, phoneB);
  await editNote(phoneB, id, 'Edited on B');

  await syncInOrder(phoneB, phoneA, phoneB);

  for (const phone of [phoneA, phoneB]) {
    expect(await findRecord(phone, 'finding', id)).toMatchObject({ text: 'Edited on B' });
  }
});

test('false success: an upload that fails halfway is shown as waiting, and the retry completes it', async () => {
  const { phoneA, phoneB } = await createPhonePair();
  await captureFinding(phoneA, { photos: 1 });
  phoneA.cloud.beforeCall = (operation) => {
    if (operation === 'uploadFile') throw createCloudError('unreachable', 'The connection dropped');
  };
  await syncInOrder(phoneA, phoneB);
  expect(await readStatus(phoneA)).toMatchObject({
    type: 'unreachable',
    outgoingCount: 1,
    lastSyncedAt: null,
  });
  expect(await readStatus(phoneB)).toMatchObject({ type: 'waitingForDevice', incomingCount: 1 });
  expect(Object.values(await readPhotoChecksums(phoneB))).toEqual([null]);

  phoneA.cloud.beforeCall = null;
  await syncInOrder(phoneA, phoneB);

  expect(await readPhotoChecksums(phoneB)).toEqual(await readPhotoChecksums(phoneA));
  expect([(await readStatus(phoneA)).type, (await readStatus(phoneB)).type]).toEqual([
    'upToDate',
    'upToDate',
  ]);
});

describe('restoring a backup and then turning sync on', () => {
  test.each([
    ['deleted', false],
    ['deleted and purged before it synced', true],
  ])('a finding that the cloud holds as %s goes whole to Recently deleted', async (_name, isPurged) => {
    const { phoneA, phoneB } = await createPhonePair();
    const { id } = await captureFinding(phoneA, { text: 'Cracked tile', photos: 2 });
    const expectedChecksums = await readPhotoChecksums(phoneA);
    await syncInOrder(phoneA, phoneB);
    const archivePath = await exportBackupFile(phoneA);
    await deleteFinding(phoneB, id);
    if (isPurged) await deletePermanently(phoneB, { entity: 'finding', id });
    await syncInOrder(phoneB);
    await restoreBackupFile(phoneA, archivePath);

    await turnSyncOn(phoneA);
    await syncInOrder(phoneA);

    expect(await readStatus(phoneA)).toMatchObject({ type: 'upToDate', trashedCount: 1 });
    expect(await phoneA.database.read((connection) => getTrashItems(connection, 10))).toMatchObject([{ id }]);
    await restoreFromTrash(phoneA, { entity: 'finding', id });
    await syncInOrder(phoneA, phoneB);
    for (const phone of [phoneA, phoneB]) {
      expect(await findRecord(phone, 'finding', id)).toMatchObject({ text: 'Cracked tile', deletedAt: null });
      expect(await readPhotoChecksums(phone)).toEqual(expectedChecksums);
    }
  });

  test('an old backup neither overwrites newer work nor uploads what the cloud has', async () => {
    const { phoneA, account } = await createPhonePair();
    const { id } = await captureFinding(phoneA, { text: 'Old', photos: 1 });
    const archivePath = await exportBackupFile(phoneA);
    await editNote(phoneA, id, 'New');
    await syncInOrder(phoneA);
    const newPhone = await createTestContext();
    newPhone.cloud.setAccount(account);
    await restoreBackupFile(newPhone, archivePath);
    await grantPro(newPhone);

    await turnSyncOn(newPhone);
    await syncInOrder(newPhone);

    expect(await findRecord(newPhone, 'finding', id)).toMatchObject({ text: 'New' });
    expect(newPhone.cloud.calls.filter(({ operation }) => /write|upload/.test(operation))).toEqual([]);
  });

  test('a restore in the middle of a run ends the run, with sync off under a new device ID', async () => {
    const { phoneA, phoneB } = await createPhonePair();
    const archivePath = await exportBackupFile(phoneB);
    const { deviceId } = await phoneB.database.read(getSettings);
    const { id } = await captureFinding(phoneA, { text: 'Crack' });
    phoneB.cloud.beforeCall = async (operation) => {
      if (operation === 'readText') await restoreBackupFile(phoneB, archivePath);
    };

    await syncInOrder(phoneA, phoneB);

    expect(await findRecord(phoneB, 'finding', id)).toBeUndefined();
    expect((await phoneB.database.read(getSettings)).deviceId).not.toBe(deviceId);
    expect(await readStatus(phoneB)).toMatchObject({ type: 'off' });
  });

  test('a new phone is not told about findings that it never had', async () => {
    const { phoneA, account } = await createPhonePair();
    const { id } = await captureFinding(phoneA, { text: 'Crack' });
    await syncInOrder(phoneA);
    await deleteFinding(phoneA, id);
    const newPhone = await createSyncingPhone(account);

    await syncInOrder(phoneA, newPhone);

    expect(await readStatus(newPhone)).toMatchObject({ trashedCount: 0 });
  });
});
