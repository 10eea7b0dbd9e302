import { createStandInCloud } from '../../../dev/standIns/cloud';
import { createMemoryStorage } from '../../../dev/standIns/keyValueStorage';
import { INITIAL_CURSOR, type CloudStore } from '../../../src/services/sync/cloud/CloudStore';
import { createFakeCloudFiles } from '../../cloudstore.fake';
import {
  connectDevice,
  createChange,
  describeCloudStoreContract,
} from '../../support/cloud/describeCloudStoreContract';
import type { FileStore } from '../../../src/platform/FileStore';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const SEGMENT_SIZE = 2;

function createAccount() {
  const cloud = createStandInCloud(createMemoryStorage());
  const directory = createTemporaryDirectory();
  return {
    cloud,
    connect: (fileStore: FileStore) => createFakeCloudFiles(cloud, fileStore, directory),
    signOut: () => cloud.setCondition('signedOut'),
  };
}

async function putFiles(store: CloudStore, fileCount: number): Promise<void> {
  let cursor = INITIAL_CURSOR;
  for (let index = 0; index < fileCount; index += 1)
    cursor = await store.put([createChange(`${index}`)], cursor);
}

describeCloudStoreContract(createAccount);

test.each([5, 41])('a list with nothing new makes three calls after %i log files', async (fileCount) => {
  const account = createAccount();
  await putFiles(connectDevice(account, 'writer', SEGMENT_SIZE).store, fileCount);
  const { store } = connectDevice(account, 'reader', SEGMENT_SIZE);
  const { cursor, changes } = await store.list(INITIAL_CURSOR);
  expect(changes).toHaveLength(fileCount);
  account.cloud.calls.length = 0;
  await store.list(cursor);
  expect(account.cloud.calls).toHaveLength(3);
});

test('a file added to a finished directory is found within one rotation', async () => {
  const account = createAccount();
  const writer = connectDevice(account, 'writer', SEGMENT_SIZE);
  await putFiles(writer.store, 3 * SEGMENT_SIZE);
  const { store } = connectDevice(account, 'reader', SEGMENT_SIZE);
  let { cursor } = await store.list(INITIAL_CURSOR);
  await writer.cloudFiles.writeText(
    'log-writer.3/0001-restored.json',
    JSON.stringify([createChange('restored')]),
  );
  const contents = [];
  for (let listIndex = 0; listIndex < 3; listIndex += 1) {
    const page = await store.list(cursor);
    contents.push(...page.changes.map((change) => change.content));
    cursor = page.cursor;
  }
  expect(contents).toContainEqual(createChange('restored'));
});

test('a gap in the sequence counts as a waiting file', async () => {
  const account = createAccount();
  const { store } = connectDevice(account, 'writer');
  account.cloud.setCondition('late');
  const cursor = await store.put([createChange('first')], INITIAL_CURSOR);
  account.cloud.setCondition('available');
  await store.put([createChange('second')], cursor);
  expect(await connectDevice(account, 'reader').store.list(INITIAL_CURSOR)).toMatchObject({
    waitingFileCount: 1,
  });
});

test('a long log arrives in pages', async () => {
  const account = createAccount();
  const changes = Array.from({ length: 2_000 }, (_, index) => createChange(`${index}`));
  const writer = connectDevice(account, 'writer').store;
  await writer.put([createChange('last')], await writer.put(changes, INITIAL_CURSOR));
  const { store } = connectDevice(account, 'reader');
  const firstPage = await store.list(INITIAL_CURSOR);
  expect(firstPage.hasMore).toBe(true);
  expect(await store.list(firstPage.cursor)).toMatchObject({
    hasMore: false,
    changes: [{ content: createChange('last') }],
  });
});
