import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_TRANSCRIPT } from '../../../dev/standIns/transcriber';
import { LIMITS } from '../../../src/constants/limits';
import { getDraft } from '../../../src/db/queries/drafts';
import { captureFinding } from '../../support/captureFinding';
import type { TestContext } from '../../support/createTestContext';
import { navigateTo, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';
import {
  holdTalkButton,
  openCapture,
  readRecords,
  recordVoiceNote,
  releaseTalkButton,
} from './captureActions';

let context: TestContext;
beforeEach(async () => {
  context = await renderApp();
});

const readDraftDuration = async () => (await context.database.read(getDraft)).voiceNote?.durationSec;

describe('on Capture', () => {
  test.each<[string, () => unknown]>([
    ['closing the screen', () => pressButton('Close')],
    ['opening another screen', () => navigateTo('About')],
    ['a call', () => context.recorder.interruptRecording()],
    ['leaving the app', () => act(() => context.appLifecycle.setState('background'))],
  ])('dropped audio: recording stops on %s, and is kept', async (_name, interrupt) => {
    await openCapture();
    await holdTalkButton(context, 7);

    await interrupt();

    await waitFor(async () => expect(await readDraftDuration()).toBe(7));
    expect(context.recorder.isRecording()).toBe(false);
  });

  test('dropped audio: Save while recording puts the recording so far in the finding', async () => {
    await openCapture();
    await holdTalkButton(context, 7);

    await pressButton('Save');

    await screen.findByText('Saved as #1');
    expect(await readRecords(context, 'voiceNote')).toMatchObject([{ durationSec: 7 }]);
  });

  test('recording stops at the limit, and is kept', async () => {
    await openCapture();

    await holdTalkButton(context, LIMITS.voiceNoteSeconds);

    await screen.findByText(/^Recording stopped at 10 minutes/);
    expect(await screen.findByLabelText('Play voice note, 10:00')).toBeOnTheScreen();
  });

  test('a screen reader starts and stops with two activations', async () => {
    const activation = { nativeEvent: { actionName: 'activate' } };
    await openCapture();

    fireEvent(screen.getByLabelText('Record voice note'), 'accessibilityAction', activation);
    act(() => context.clock.advanceTime(4000));
    fireEvent(screen.getByLabelText('Stop recording'), 'accessibilityAction', activation);

    expect(await screen.findByLabelText('Play voice note, 0:04')).toBeOnTheScreen();
  });

  test('a tap explains the button and stores nothing', async () => {
    await openCapture();
    await holdTalkButton(context, 0.1);

    releaseTalkButton();

    await screen.findByText(/^Hold the button while you talk/);
    expect(await readDraftDuration()).toBeUndefined();
  });

  test('a second recording asks before the first is removed', async () => {
    await openCapture();
    await recordVoiceNote(context, 5);

    fireEvent(screen.getByLabelText('Record voice note'), 'pressIn');

    await screen.findByText('This finding has a voice note');
    expect(context.recorder.isRecording()).toBe(false);
    expect(await readDraftDuration()).toBe(5);
  });

  test('playback stops on Save', async () => {
    await openCapture();
    await recordVoiceNote(context, 5);
    await pressButton(/^Play voice note/);
    await waitFor(() => expect(context.audioPlayer.getPlayingUri()).not.toBeNull());

    await pressButton('Save');

    await waitFor(() => expect(context.audioPlayer.getPlayingUri()).toBeNull());
  });

  test('a first press asks for the microphone, then for speech recognition', async () => {
    context.permissions.setStatus('microphone', 'askable');
    context.permissions.setStatus('speech', 'askable');
    await openCapture();
    await screen.findByRole('button', { name: 'Take photo', disabled: false });

    fireEvent(screen.getByLabelText('Record voice note'), 'pressIn');

    await waitFor(() => expect(context.permissions.promptedNames).toEqual(['microphone', 'speech']));
  });

  test('a denied microphone explains itself, and links to the system settings', async () => {
    context.permissions.setStatus('microphone', 'denied');
    await openCapture();
    await screen.findByText('Mic is off');

    fireEvent(screen.getByLabelText('Record voice note'), 'pressIn');
    await pressButton('Open settings');

    await waitFor(() => expect(context.permissions.getSettingsOpenCount()).toBe(1));
    expect(context.recorder.isRecording()).toBe(false);
  });
});

describe('on Finding Detail', () => {
  async function openFinding(voiceNoteSeconds?: number): Promise<void> {
    const { id } = await captureFinding(context, { text: 'Crack', voiceNoteSeconds });
    navigateTo('FindingDetail', { findingId: id });
  }

  test('a voice note is recorded and transcribed', async () => {
    await openFinding();
    await pressButton('Record voice note');
    act(() => context.clock.advanceTime(4000));

    await pressButton('Stop recording');

    expect(await screen.findByDisplayValue(DEFAULT_TRANSCRIPT)).toBeOnTheScreen();
  });

  test('dropped audio: leaving the finding keeps the recording so far', async () => {
    await openFinding();
    await pressButton('Record voice note');
    act(() => context.clock.advanceTime(4000));

    await pressButton('Back');

    await waitFor(async () =>
      expect(await readRecords(context, 'voiceNote')).toMatchObject([{ durationSec: 4 }]),
    );
  });

  test('full disk: leaving with a voice note that is not stored asks first', async () => {
    await openFinding();
    await pressButton('Record voice note');
    act(() => context.clock.advanceTime(4000));
    context.disk.setFileWritesFailing(true);
    await pressButton('Stop recording');
    await screen.findByRole('button', { name: 'Try again' });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(context.takeLoggedErrors()).toHaveLength(1);
  });

  test('an edited transcript saves by itself', async () => {
    await openFinding(5);

    fireEvent.changeText(await screen.findByDisplayValue(DEFAULT_TRANSCRIPT), 'Corrected');

    await waitFor(async () =>
      expect(await readRecords(context, 'finding')).toMatchObject([
        { transcript: 'Corrected', manualFields: ['transcript'] },
      ]),
    );
  });

  test('a missing speech model is offered, and the transcript follows its download', async () => {
    context.transcriber.setAvailability('modelMissing');
    await openFinding(5);

    await pressButton('Download');

    expect(await screen.findByDisplayValue(DEFAULT_TRANSCRIPT)).toBeOnTheScreen();
  });

  test('a phone that cannot transcribe says so', async () => {
    context.transcriber.setAvailability('unsupportedDevice');

    await openFinding(5);

    expect(await screen.findByText(/^This phone can’t transcribe offline/)).toBeOnTheScreen();
  });

  test('playback stops when the app leaves the foreground', async () => {
    await openFinding(5);
    await pressButton('Play voice note');
    await waitFor(() => expect(context.audioPlayer.getPlayingUri()).not.toBeNull());

    act(() => context.appLifecycle.setState('inactive'));

    expect(context.audioPlayer.getPlayingUri()).toBeNull();
    await screen.findByLabelText('Play voice note');
  });

  test('removing the voice note removes its transcript', async () => {
    await openFinding(5);
    await screen.findByDisplayValue(DEFAULT_TRANSCRIPT);

    await pressButton('Remove voice note');
    await screen.findByText('Its transcript is removed too.');
    await pressButton('Remove voice note');

    await screen.findByLabelText('Record voice note');
    expect(await readRecords(context, 'finding')).toMatchObject([
      { transcript: null, transcriptState: 'none' },
    ]);
  });
});
