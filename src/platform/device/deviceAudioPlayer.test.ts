import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { deviceAudioPlayer } from './deviceAudioPlayer';

const mockPlayer = {
  addListener: jest.fn<undefined, [string, (status: Partial<AudioStatus>) => void]>(),
  removeAllListeners: jest.fn(),
  seekTo: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));

function playWithStatuses(
  statuses: Partial<AudioStatus>[],
  controller = new AbortController(),
  onProgress = jest.fn(),
) {
  mockPlayer.play.mockImplementation(() =>
    statuses.forEach((status) => mockPlayer.addListener.mock.lastCall?.[1](status)),
  );
  return deviceAudioPlayer.playAudio({
    uri: 'file:///a.m4a',
    startSec: 3,
    signal: controller.signal,
    onProgress,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('it plays from startSec to the end, and keeps the audio session active', async () => {
  const outcome = await playWithStatuses([{ playing: false }, { playing: true }, { didJustFinish: true }]);

  expect(outcome).toBe('finished');
  expect(mockPlayer.seekTo).toHaveBeenCalledWith(3);
  expect(jest.mocked(createAudioPlayer).mock.lastCall?.[1]).toMatchObject({ keepAudioSessionActive: true });
});

test('a pause by the system releases the player, so that it cannot resume', async () => {
  expect(await playWithStatuses([{ playing: true }, { playing: false }])).toBe('stopped');
  expect(mockPlayer.release).toHaveBeenCalled();
});

test('aborting stops the sound', async () => {
  const controller = new AbortController();

  expect(
    await playWithStatuses(
      [{ playing: true }],
      controller,
      jest.fn(() => controller.abort()),
    ),
  ).toBe('stopped');
  expect(mockPlayer.pause).toHaveBeenCalled();
});

test('a playback error rejects', async () => {
  await expect(playWithStatuses([{ error: 'bad file' }])).rejects.toThrow('bad file');
});
