import { setItemAsync } from 'expo-secure-store';

import { deviceSecureStore } from './deviceSecureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('stores values for this device only', async () => {
  await deviceSecureStore.setItem('entitlement', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('entitlement', '{}', { keychainAccessible: 'thisDeviceOnly' });
});
