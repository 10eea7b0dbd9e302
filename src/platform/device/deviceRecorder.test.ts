import { setAudioModeAsync } from 'expo-audio';

import { createDeviceRecorder } from './deviceRecorder';

const releaseWakeLock = jest.fn();
const acquireWakeLock = jest.fn(() => releaseWakeLock);
const deviceRecorder = createDeviceRecorder({ acquire: acquireWakeLock });

const mockRecorder = {
  uri: 'file:///cache/a.m4a',
  isRecording: true,
  addListener: jest.fn<{ remove: () => void }, [string, (status: object) => void]>(),
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  setAudioModeAsync: jest.fn(),
}));

/** Like the library, it resets the duration and reports the outcome in a later event. */
function mockStopOutcome(hasError: boolean): void {
  mockRecorder.stop.mockImplementation(() => {
    mockRecorder.getStatus.mockReturnValue({ isRecording: false, durationMillis: 0 });
    setTimeout(() =>
      mockRecorder.addListener.mock.lastCall?.[1]({ isFinished: true, hasError, error: null }),
    );
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder.isRecording = true;
  mockRecorder.addListener.mockReturnValue({ remove: jest.fn() });
  mockRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 8200, metering: -27.5 });
});

test('it records 16 kHz mono AAC, with options passed to prepareToRecordAsync', async () => {
  await deviceRecorder.startRecording();

  expect(jest.mocked(setAudioModeAsync).mock.calls).toMatchObject([
    [{ allowsRecording: true, playsInSilentMode: true }],
  ]);
  expect(mockRecorder.prepareToRecordAsync.mock.calls).toMatchObject([
    [{ extension: '.m4a', sampleRate: 16_000, numberOfChannels: 1, android: { audioEncoder: 'aac' } }],
  ]);
});

test('decibels become a level from 0 to 1', async () => {
  const recording = await deviceRecorder.startRecording();

  expect(recording.getStatus()).toEqual({ isRecording: true, durationSec: 8.2, level: 0.5 });
});

test('the duration is read before stopping', async () => {
  mockStopOutcome(false);
  const recording = await deviceRecorder.startRecording();

  expect(await recording.stopRecording()).toEqual({ uri: mockRecorder.uri, durationSec: 8.2 });
});

test('an error that is reported after stopping rejects, and releases the recorder', async () => {
  mockStopOutcome(true);
  const recording = await deviceRecorder.startRecording();

  await expect(recording.stopRecording()).rejects.toThrow('failed');
  expect(mockRecorder.release).toHaveBeenCalled();
});

test('a failure to prepare releases the recorder', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('session in use'));

  await expect(deviceRecorder.startRecording()).rejects.toThrow('session in use');
  expect(mockRecorder.release).toHaveBeenCalled();
});

test('dropped audio: a recorder that the system paused is reported as not recording', async () => {
  const recording = await deviceRecorder.startRecording();

  mockRecorder.isRecording = false;

  expect(recording.getStatus().isRecording).toBe(false);
});

test('dropped audio: a file that is finished after an error in mid-recording is kept', async () => {
  mockStopOutcome(false);
  const recording = await deviceRecorder.startRecording();
  mockRecorder.addListener.mock.lastCall?.[1]({ isFinished: true, hasError: true, error: 'unknown' });

  expect(await recording.stopRecording()).toMatchObject({ uri: mockRecorder.uri });
});

test('a recorder that does not start rejects', async () => {
  mockRecorder.isRecording = false;

  await expect(deviceRecorder.startRecording()).rejects.toThrow('did not start');
});

test('the screen stays on until the recording stops', async () => {
  mockStopOutcome(false);
  const recording = await deviceRecorder.startRecording();
  expect(acquireWakeLock).toHaveBeenCalledTimes(1);
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await recording.stopRecording();

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});
