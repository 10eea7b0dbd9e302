import { act, screen, waitFor } from '@testing-library/react-native';

import { grantPro } from '../../../dev/billing.fake';
import { getDraft } from '../../../src/db/queries/drafts';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';
import { holdTalkButton, openCapture, recordVoiceNote } from './captureActions';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
  await grantPro(context);
  await changeSettings(context, { appLockOn: true });
  await renderApp({ context });
  await screen.findByRole('tab', { name: 'Settings' });
  await openCapture();
});

async function lockApp(): Promise<void> {
  context.appLock.setAuthenticationSucceeds(false);
  act(() => context.appLifecycle.setState('background'));
  await waitFor(() => expect(context.recorder.isRecording()).toBe(false));
  context.clock.advanceTime(120_000);
  act(() => context.appLifecycle.setState('active'));
  await screen.findByText('Couldn’t confirm it’s you. Try again.');
}

test('dropped audio: under App Lock the recording is kept and the camera is off', async () => {
  await holdTalkButton(context, 7);

  await lockApp();

  await waitFor(async () => expect((await context.database.read(getDraft)).voiceNote?.durationSec).toBe(7));
  expect(context.camera.props).toBeNull();
});

test('under App Lock nothing plays', async () => {
  await recordVoiceNote(context, 300);
  await pressButton(/^Play voice note/);
  await waitFor(() => expect(context.audioPlayer.getPlayingUri()).not.toBeNull());

  await lockApp();

  expect(context.audioPlayer.getPlayingUri()).toBeNull();
});
