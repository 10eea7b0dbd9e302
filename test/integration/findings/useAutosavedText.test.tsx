import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createTestContext } from '../../support/createTestContext';
import { createStores } from '../../../src/store/Stores';
import { useAutosavedText } from '../../../src/hooks/useAutosavedText';
import { ServiceContextProvider } from '../../../src/hooks/useServiceContext';
import { StoresProvider } from '../../../src/hooks/useStores';

/** `setStoredText` stands for the query, which delivers each save some time after its commit. */
async function renderField(storedText: string) {
  const context = await createTestContext();
  const stores = createStores();
  const { result, rerender } = renderHook((text: string) => useAutosavedText(text, () => Promise.resolve()), {
    initialProps: storedText,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServiceContextProvider value={context}>
        <StoresProvider value={stores}>{children}</StoresProvider>
      </ServiceContextProvider>
    ),
  });
  return {
    getValue: () => result.current.value,
    typeText: (text: string) => act(() => result.current.onChangeText(text)),
    saveText: () => act(async () => result.current.onBlur()),
    setStoredText: rerender,
  };
}

test('an earlier save does not replace later typing', async () => {
  const field = await renderField('Crack');
  field.typeText('Crack in');
  await field.saveText();
  field.typeText('Crack in wall');
  field.setStoredText('Crack in');

  await field.saveText();

  expect(field.getValue()).toBe('Crack in wall');
});

test('a change back to the original text replaces the saved text', async () => {
  const field = await renderField('Crack');
  field.typeText('Crack in wall');
  await field.saveText();
  field.setStoredText('Crack in wall');

  field.setStoredText('Crack');

  expect(field.getValue()).toBe('Crack');
});
