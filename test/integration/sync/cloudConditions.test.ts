import { readdirSync } from 'node:fs';

import { syncHeldChanges } from '../../../src/db/schema';
import { RECORD_FORMAT_VERSION } from '../../../src/domain/recordFormat';
import type { Finding } from '../../../src/domain/records';
import type { SyncStatus } from '../../../src/domain/sync/syncStatus';
import { refreshEntitlement } from '../../../src/services/billing/subscription';
import { editNote } from '../../../src/services/findings/editNote';
import { acceptCloudAccount, turnSyncOff, turnSyncOn } from '../../../src/services/sync/syncSettings';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import {
  createPhonePair,
  createSyncingPhone,
  findRecord,
  readRecords,
  readStatus,
  syncInOrder,
} from './phones';

let phoneA: TestContext;
let phoneB: TestContext;
let finding: Finding;

beforeEach(async () => {
  ({ phoneA, phoneB } = await createPhonePair());
  finding = await captureFinding(phoneA, { text: 'Original' });
  await syncInOrder(phoneA, phoneB);
});

function writeForeignLog(changes: unknown[]): Promise<void> {
  return phoneA.cloudFiles.writeText('log-other.1/0001-a.json', JSON.stringify(changes));
}

function createFindingChange(changes: object, formatVersion = RECORD_FORMAT_VERSION): object {
  return {
    formatVersion,
    entity: 'finding',
    record: { ...finding, updatedAt: finding.updatedAt + 5, ...changes },
  };
}

test.each([
  ['signedOut', 'signedOut'],
  ['unreachable', 'unreachable'],
  ['full', 'storageFull'],
] as const)(
  'while the cloud is %s, the change stays queued and is sent afterwards',
  async (condition, type) => {
    await editNote(phoneA, finding.id, 'Edited');
    phoneA.cloud.setCondition(condition);
    await syncInOrder(phoneA);
    expect(await readStatus(phoneA)).toMatchObject({ type, outgoingCount: 1 });
    phoneA.cloud.setCondition('available');
    await syncInOrder(phoneA, phoneB);
    expect(await findRecord(phoneB, 'finding', finding.id)).toMatchObject({ text: 'Edited' });
  },
);

test('an offline phone makes no storage call', async () => {
  phoneA.network.setConnected(false);
  phoneA.cloud.calls.length = 0;
  await syncInOrder(phoneA);
  expect(phoneA.cloud.calls).toEqual([]);
  expect(await readStatus(phoneA)).toMatchObject({ type: 'unreachable' });
});

test('Save completes while a storage call hangs', async () => {
  let saved: Finding | undefined;
  phoneA.cloud.beforeCall = async () => {
    saved ??= await captureFinding(phoneA, { text: 'Saved meanwhile' });
  };
  await syncInOrder(phoneA);
  expect(saved).toMatchObject({ text: 'Saved meanwhile' });
});

test('damaged changes are counted and block no others', async () => {
  await writeForeignLog([
    null,
    createFindingChange({ priority: 'urgent' }),
    {
      formatVersion: 1,
      entity: 'media',
      record: { path: '../snagwren.db', version: 1, cloudId: 'media-a/b', size: 1 },
    },
    createFindingChange({ text: 'Valid' }),
  ]);
  await syncInOrder(phoneB, phoneB);
  expect(await findRecord(phoneB, 'finding', finding.id)).toMatchObject({ text: 'Valid' });
  expect(await readStatus(phoneB)).toMatchObject({ type: 'upToDate', damagedCount: 3 });
});

test('a change from a newer version is kept, and applied once the app knows its format', async () => {
  await writeForeignLog([createFindingChange({ text: 'From the future' }, RECORD_FORMAT_VERSION + 1)]);
  await syncInOrder(phoneB);
  expect(await findRecord(phoneB, 'finding', finding.id)).toMatchObject({ text: 'Original' });
  expect(await readStatus(phoneB)).toMatchObject({ type: 'updateRequired' });

  // Lowering the held version stands for raising the app's.
  const json = JSON.stringify(createFindingChange({ text: 'From the future' }));
  await phoneB.database.write(async (connection) => {
    await connection.update(syncHeldChanges).set({ formatVersion: RECORD_FORMAT_VERSION, json });
  });
  await syncInOrder(phoneB);

  expect(await findRecord(phoneB, 'finding', finding.id)).toMatchObject({ text: 'From the future' });
  expect(await readStatus(phoneB)).toMatchObject({ type: 'upToDate' });
});

test.each(['writeText', 'uploadFile'] as const)(
  'a run uploads nothing to an account that is signed in after its first %s call',
  async (method) => {
    const secondAccount = createTemporaryDirectory();
    await captureFinding(phoneA, { photos: 2 });
    const { cloudFiles } = phoneA;
    const write = async (path: string, content: string): Promise<void> => {
      await cloudFiles[method](path, content);
      phoneA.cloud.setAccount(secondAccount);
    };
    await syncInOrder({ ...phoneA, cloudFiles: { ...cloudFiles, [method]: write } });
    expect(readdirSync(secondAccount)).toEqual([]);
    expect(await readStatus(phoneA)).toMatchObject({ type: 'accountChanged' });
  },
);

test('the status is not up to date while received changes are being applied', async () => {
  await editNote(phoneA, finding.id, 'Resealed');
  await syncInOrder(phoneA);
  const pendingStatuses: Promise<SyncStatus>[] = [];
  phoneB.database.subscribe(['findings'], () => pendingStatuses.push(readStatus(phoneB)));
  await syncInOrder(phoneB);
  expect(await Promise.all(pendingStatuses)).toMatchObject([{ type: 'syncing' }]);
});

describe('when the account changes', () => {
  let firstAccount: string;
  let secondAccount: string;

  beforeEach(async () => {
    firstAccount = phoneA.cloud.getAccount();
    secondAccount = createTemporaryDirectory();
    phoneA.cloud.setAccount(secondAccount);
    await captureFinding(phoneA, { photos: 1 });
    await syncInOrder(phoneA);
  });

  test('nothing is uploaded, even after sync is turned off and on', async () => {
    await turnSyncOff(phoneA);
    await turnSyncOn(phoneA);
    await syncInOrder(phoneA);
    expect(await readStatus(phoneA)).toMatchObject({ type: 'accountChanged' });
    expect(readdirSync(secondAccount)).toEqual([]);
  });

  test('consent uploads everything', async () => {
    await acceptCloudAccount(phoneA);
    const newPhone = await createSyncingPhone(secondAccount);
    await syncInOrder(phoneA, newPhone);
    expect(await readRecords(newPhone, 'finding')).toHaveLength(2);
  });

  test('returning to the first account needs no consent', async () => {
    phoneA.cloud.setAccount(firstAccount);
    await syncInOrder(phoneA);
    expect(await readStatus(phoneA)).toMatchObject({ type: 'upToDate' });
  });
});

test('turning sync off deletes nothing, and edits made meanwhile are sent later', async () => {
  await turnSyncOff(phoneA);
  await editNote(phoneA, finding.id, 'Edited while off');
  phoneA.cloud.calls.length = 0;
  await syncInOrder(phoneA);
  expect(phoneA.cloud.calls).toEqual([]);
  await turnSyncOn(phoneA);
  await syncInOrder(phoneA, phoneB);
  expect(await readRecords(phoneB, 'finding')).toMatchObject([{ text: 'Edited while off' }]);
});

test('sync cannot be turned on without Pro', async () => {
  await expect(turnSyncOn(await createTestContext())).rejects.toMatchObject({ code: 'planRequired' });
});

test('sync cannot be turned on in a build that is not set up', async () => {
  phoneA.cloud.setCondition('notConfigured');
  await expect(turnSyncOn(phoneA)).rejects.toMatchObject({ code: 'syncNotConfigured' });
});

test('cancelling the account chooser leaves sync off', async () => {
  await turnSyncOff(phoneA);
  await turnSyncOn({ ...phoneA, cloudFiles: { ...phoneA.cloudFiles, signIn: async () => false } });
  expect(await readStatus(phoneA)).toMatchObject({ type: 'off' });
});

test('a lapse of Pro pauses sync', async () => {
  phoneA.billing.setSubscription('expired');
  await refreshEntitlement(phoneA);
  phoneA.cloud.calls.length = 0;
  await syncInOrder(phoneA);
  expect(phoneA.cloud.calls).toEqual([]);
  expect(await readStatus(phoneA)).toMatchObject({ type: 'paused' });
});
