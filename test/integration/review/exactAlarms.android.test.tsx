import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigateTo, renderApp } from '../../support/renderApp';
import { createReviewContext } from './seedFindings';

async function openSettings(openExactAlarmSettings: (() => Promise<void>) | null): Promise<void> {
  const context = await createReviewContext();
  context.notifications.openExactAlarmSettings = openExactAlarmSettings;
  await renderApp({ context });
  navigateTo('Tabs', { screen: 'Settings' });
  await screen.findByLabelText(/^Daily review, /);
}

test('On-time reminders opens the exact alarm settings', async () => {
  const openExactAlarmSettings = jest.fn().mockResolvedValue(undefined);
  await openSettings(openExactAlarmSettings);

  fireEvent.press(screen.getByLabelText(/^On-time reminders/));

  await waitFor(() => expect(openExactAlarmSettings).toHaveBeenCalledTimes(1));
});

test('a system without the exact alarm permission has no On-time reminders row', async () => {
  await openSettings(null);

  expect(screen.queryByLabelText(/^On-time reminders/)).toBeNull();
});
