import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { Layer } from './Layer';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { TextField } from './TextField';

/** A menu that opens a form, whose field drops digits. */
function Example(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);
  const [name, setName] = useState('');
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <SheetProvider>
      <Button label="Menu" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title="Actions"
          actions={[{ label: 'Rename', onPress: () => setOpenSheet('form') }]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'form' && (
        <Sheet title="New name" onClose={closeSheet}>
          <TextField label="Name" value={name} onChangeText={(text) => setName(text.replace(/\d/g, ''))} />
        </Sheet>
      )}
    </SheetProvider>
  );
}

function renderHiddenSheet(): void {
  render(
    <Layer state="hidden">
      <SheetProvider>
        <ActionSheet title="Plot 14" actions={[]} onClose={jest.fn()} />
      </SheetProvider>
    </Layer>,
  );
}

function openMenu(): void {
  render(<Example />);
  fireEvent.press(screen.getByRole('button', { name: 'Menu' }));
}

test('the screen below a sheet is hidden from screen readers', () => {
  openMenu();

  expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();
});

test('one sheet opens as another closes', () => {
  openMenu();

  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(screen.getByRole('heading', { name: 'New name' })).toBeVisible();
  expect(screen.queryByText('Actions', { includeHiddenElements: true })).toBeNull();
});

test('a tap on the scrim closes the sheet', () => {
  openMenu();

  fireEvent.press(screen.getByTestId('sheet-scrim', { includeHiddenElements: true }));

  expect(screen.getByRole('button', { name: 'Menu' })).toBeVisible();
});

test('the back button closes the sheet and goes no further', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  openMenu();

  act(() => {
    expect(addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  });

  expect(screen.getByRole('button', { name: 'Menu' })).toBeVisible();
});

test('a field in a sheet shows the value that its owner holds', () => {
  openMenu();
  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  fireEvent.changeText(screen.getByLabelText('Name'), 'Plot7');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Plot');
});

test('a sheet that opens in a hidden layer is not announced', () => {
  renderHiddenSheet();

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Plot 14');
});

test('a sheet that opens in a hidden layer does not take the back button', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();

  renderHiddenSheet();

  expect(addListener).not.toHaveBeenCalled();
});
