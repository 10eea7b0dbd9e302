import { AppState } from 'react-native';

import { deviceAppLifecycle } from './deviceAppLifecycle';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('status %s is reported as %s', (status, expectedState) => {
  const listener = jest.fn();
  deviceAppLifecycle.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  deviceAppLifecycle.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
