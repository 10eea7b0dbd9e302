import { driveState, fetchFromDrive, resetDrive } from '../../support/cloud/driveMock';

import { GoogleSignin } from '@react-native-google-signin/google-signin';

import {
  connectDevice,
  createContractFileStore,
  describeCloudStoreContract,
  type ContractAccount,
} from '../../support/cloud/describeCloudStoreContract';
import { createDeviceCloudFiles } from '../../../src/platform/device/cloud/createDeviceCloudFiles';
import { createDriveFiles } from '../../../src/platform/device/cloud/driveFiles';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

jest.mock('@react-native-google-signin/google-signin', () => ({
  isErrorWithCode: (error: object) => 'code' in error,
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signInSilently: jest.fn(),
    signOut: jest.fn(),
    getTokens: jest.fn(),
    clearCachedAccessToken: jest.fn(),
  },
}));

const google = GoogleSignin as unknown as Record<keyof typeof GoogleSignin, jest.Mock>;

beforeEach(() => {
  // The library never clears its request timeouts.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  globalThis.fetch = fetchFromDrive;
  resetDrive();
  for (const mock of Object.values(google)) mock.mockReset();
  google.signInSilently.mockResolvedValue({ type: 'success', data: { scopes: [APP_DATA_SCOPE] } });
  google.getTokens.mockImplementation(async () => ({ accessToken: driveState.validToken }));
});

const account: ContractAccount = {
  connect: (fileStore) => createDriveFiles(fileStore, 'client-id'),
  signOut: () => google.signInSilently.mockResolvedValue({ type: 'noSavedCredentialFound' }),
};

async function connectWithPhoto() {
  const device = connectDevice(account, 'phone');
  await device.fileStore.writeFile('photo.jpg', 'photo');
  return device.cloudFiles;
}

describeCloudStoreContract(() => account);

test('an expired token is discarded and the request repeated', async () => {
  const cloudFiles = await connectWithPhoto();
  await cloudFiles.writeText('log/1.json', '[]');
  driveState.validToken = 'token-2';
  expect(await cloudFiles.readText('log/1.json')).toBe('[]');
  expect(google.clearCachedAccessToken.mock.calls).toEqual([['token-1']]);
});

test('a fresh token that Drive also refuses counts as signed out', async () => {
  google.getTokens.mockResolvedValue({ accessToken: 'revoked' });
  await expect((await connectWithPhoto()).listDirectory('')).rejects.toMatchObject({ code: 'signedOut' });
});

test('an account that withheld the Drive scope counts as signed out, with no consent screen', async () => {
  google.signInSilently.mockResolvedValue({ type: 'success', data: { scopes: [] } });
  await expect((await connectWithPhoto()).listDirectory('')).rejects.toMatchObject({ code: 'signedOut' });
  expect(google.getTokens).not.toHaveBeenCalled();
});

test('a silent sign-in without a network is unreachable, not signed out', async () => {
  google.signInSilently.mockRejectedValue(Object.assign(new Error('NETWORK_ERROR'), { code: '7' }));
  await expect((await connectWithPhoto()).listDirectory('')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a full account rejects text and binary uploads with storageFull', async () => {
  const cloudFiles = await connectWithPhoto();
  driveState.isFull = true;
  await expect(cloudFiles.writeText('log/1.json', '[]')).rejects.toMatchObject({ code: 'storageFull' });
  await expect(cloudFiles.uploadFile('media/1.jpg', 'photo.jpg')).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test.each([0, 429, 503])('status %i is unreachable, never a missing file', async (status) => {
  const cloudFiles = await connectWithPhoto();
  driveState.forcedStatus = status;
  await expect(cloudFiles.listDirectory('')).rejects.toMatchObject({ code: 'unreachable' });
  await expect(cloudFiles.readText('log/1.json')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a 403 with space left is not reported as full', async () => {
  driveState.forcedStatus = 403;
  await expect((await connectWithPhoto()).listDirectory('')).rejects.not.toMatchObject({
    code: 'storageFull',
  });
});

test.each([
  ['a dropped connection', 'ERR_WRITE_ERROR', 'Could not write file'],
  ['a rate limit', 'ERR_NETWORK_ERROR', 'Download error for path https://example.test: HTTP 403: '],
])('%s during a download is unreachable', async (_name, code, message) => {
  const cloudFiles = await connectWithPhoto();
  await cloudFiles.uploadFile('media/1.jpg', 'photo.jpg');
  driveState.transferError = Object.assign(new Error(message), { code });
  await expect(cloudFiles.downloadFile('media/1.jpg', 'copy.jpg')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('sign-in asks for the app data scope alone, and reports a cancel', async () => {
  google.signIn.mockResolvedValue({ type: 'cancelled' });
  expect(await (await connectWithPhoto()).signIn?.()).toBe(false);
  expect(google.configure).toHaveBeenCalledWith({ webClientId: 'client-id', scopes: [APP_DATA_SCOPE] });
});

test('an Android build without a client ID is not set up', () => {
  const cloudFiles = createDeviceCloudFiles(createContractFileStore());
  expect([cloudFiles.providerName, cloudFiles.isConfigured()]).toEqual(['Google Drive', false]);
});
