import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { SheetProvider } from '../../components/ui/SheetProvider';
import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <SheetProvider>
      <DeviceDatePicker mode="datetime" title="Reminder" value={1000} {...callbacks} />
    </SheetProvider>,
  );
  return callbacks;
}

test('Done confirms the initial value when the wheel was not turned', () => {
  const { onConfirm } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[1000]]);
});

test('only the value shown when Done is pressed is confirmed', () => {
  const { onConfirm } = renderPicker();

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2000));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[2000]]);
});

test('closing the sheet cancels', () => {
  const { onCancel } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
