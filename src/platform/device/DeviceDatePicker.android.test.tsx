import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import { StoresProvider } from '../../hooks/useStores';
import { createStores } from '../../store/Stores';
import type { DatePickerProps } from '../DatePicker';
import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => {
  jest.clearAllMocks();
});

function renderPicker(mode: DatePickerProps['mode']) {
  const stores = createStores();
  stores.lock.getState().unlock();
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <StoresProvider value={stores}>
      <DeviceDatePicker mode={mode} title="Reminder" value={1000} {...callbacks} />
    </StoresProvider>,
  );
  return { ...callbacks, lockStore: stores.lock };
}

function chooseTime(timestamp: number): void {
  act(() =>
    openDialog.mock.lastCall?.[0].onValueChange?.(
      { nativeEvent: { timestamp, utcOffset: 0 } },
      new Date(timestamp),
    ),
  );
}

function dismissDialog(): void {
  act(() => openDialog.mock.lastCall?.[0].onDismiss?.());
}

test.each(['date', 'time'] as const)('%s takes one dialog', (mode) => {
  const { onConfirm } = renderPicker(mode);

  chooseTime(2000);

  expect(openDialog.mock.calls).toMatchObject([[{ mode }]]);
  expect(onConfirm.mock.calls).toEqual([[2000]]);
});

test('datetime asks for the time on the chosen date', () => {
  const { onConfirm } = renderPicker('datetime');

  chooseTime(2000);
  chooseTime(3000);

  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: 'date' }],
    [{ mode: 'time', value: new Date(2000) }],
  ]);
  expect(onConfirm.mock.calls).toEqual([[3000]]);
});

test('dismissing the time dialog cancels the whole choice', () => {
  const { onConfirm, onCancel } = renderPicker('datetime');

  chooseTime(2000);
  dismissDialog();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('App Lock closes the dialog without cancelling, and unlocking reopens it', () => {
  const { onCancel, lockStore } = renderPicker('date');

  act(() => lockStore.setState({ isLocked: true }));
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  dismissDialog();
  act(() => lockStore.getState().unlock());

  expect(openDialog).toHaveBeenCalledTimes(2);
  expect(onCancel).not.toHaveBeenCalled();
});
