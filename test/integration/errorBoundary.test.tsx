import { screen } from '@testing-library/react-native';

import { getDraft } from '../../src/db/queries/drafts';
import * as wrenMarkModule from '../../src/components/ui/WrenMark';
import { fillDraft } from '../support/captureFinding';
import { navigateTo, renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

test('after a screen fails to render, the user gets back to the tabs with the draft whole', async () => {
  const context = await renderApp();
  await fillDraft(context, { text: 'Gutter leaking', photos: 1 });
  const expectedDraft = await context.database.read(getDraft);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(wrenMarkModule, 'WrenMark').mockImplementation(() => {
    throw new Error('Render failure');
  });

  navigateTo('About');
  await pressButton('Back to Visits');

  expect(await screen.findByRole('tab', { name: 'Visits' })).toBeVisible();
  expect(await context.database.read(getDraft)).toEqual(expectedDraft);
  expect(context.takeLoggedErrors()).toEqual([new Error('Render failure')]);
});
