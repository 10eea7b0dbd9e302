import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from './deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

test('switches off the reachability request', () => {
  createDeviceNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createDeviceNetwork().isConnected()).toBe(expected);
});
