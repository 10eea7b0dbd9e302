import { evictFile, finishRequestedDownloads, iCloudState } from '../../support/cloud/iCloudModuleMock';

import {
  connectDevice,
  createChange,
  createContractFileStore,
  describeCloudStoreContract,
  type ContractAccount,
} from '../../support/cloud/describeCloudStoreContract';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { createDeviceCloudFiles } from '../../../src/platform/device/cloud/createDeviceCloudFiles';
import { createICloudFiles } from '../../../src/platform/device/cloud/iCloudFiles';

const PHOTO_PATH = 'media/photos/crack.jpg';

function createAccount(): ContractAccount {
  Object.assign(iCloudState, {
    containerDirectory: createTemporaryDirectory(),
    isSignedIn: true,
    requestedPaths: [],
  });
  return {
    connect: (fileStore) => createICloudFiles(fileStore, true),
    signOut() {
      iCloudState.isSignedIn = false;
    },
  };
}

describeCloudStoreContract(createAccount);

test('a placeholder is listed by its real name, requested, and read once it has arrived', async () => {
  const { cloudFiles } = connectDevice(createAccount(), 'phone');
  const text = JSON.stringify([createChange('first')]);
  await cloudFiles.writeText('log/1.json', text);
  evictFile('log/1.json');
  expect(await cloudFiles.listDirectory('log')).toEqual(['1.json']);
  expect(await cloudFiles.readText('log/1.json')).toBeNull();
  finishRequestedDownloads();
  expect(await cloudFiles.readText('log/1.json')).toBe(text);
});

test('media behind a placeholder is requested and downloaded later', async () => {
  const { store, fileStore } = connectDevice(createAccount(), 'phone');
  await fileStore.writeFile(PHOTO_PATH, 'photo');
  const media = await store.putMedia(PHOTO_PATH, 1);
  evictFile(media.cloudId);
  expect(await store.getMedia(PHOTO_PATH, media)).toBe(false);
  finishRequestedDownloads();
  expect(await store.getMedia(PHOTO_PATH, media)).toBe(true);
});

test('deleting a file removes its placeholder', async () => {
  const { cloudFiles } = connectDevice(createAccount(), 'phone');
  await cloudFiles.writeText('media/1.jpg', 'photo');
  evictFile('media/1.jpg');
  await cloudFiles.deleteFile('media/1.jpg');
  expect(await cloudFiles.listDirectory('media')).toEqual([]);
});

test('iCloud Drive turned off for the app counts as signed out', async () => {
  const { cloudFiles } = connectDevice(createAccount(), 'phone');
  iCloudState.containerDirectory = null;
  await expect(cloudFiles.listDirectory('')).rejects.toMatchObject({ code: 'signedOut' });
});

test('an iOS build without a container is not set up', () => {
  const cloudFiles = createDeviceCloudFiles(createContractFileStore());
  expect([cloudFiles.providerName, cloudFiles.isConfigured()]).toEqual(['iCloud', false]);
});
